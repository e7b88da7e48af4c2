package main

import (
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/taxonomy"
)

func writeExamples(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "examples.jsonl")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func copyTaxonomy(t *testing.T) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS("../../catalog/taxonomy")))
	return directory
}

func readWeights(t *testing.T, directory string) string {
	t.Helper()
	content, err := fs.ReadFile(os.DirFS(directory), taxonomy.WeightsPath)
	require.NoError(t, err)
	return string(content)
}

func TestTrainRubricsRewritesWeights(t *testing.T) {
	directory := copyTaxonomy(t)
	path := writeExamples(t, strings.Repeat(`{"title":"Регата","rubric":"sport"}`+"\n"+`{"title":"Канікули","rubric":"society"}`+"\n", 5))

	require.NoError(t, trainRubrics(path, directory, io.Discard))

	assert.Regexp(t, `^#.*\nканік .*\nрегат .*sport:.*\n$`, readWeights(t, directory))
}

func TestTrainRubricsKeepsWeightsAfterInvalidExamples(t *testing.T) {
	directory := copyTaxonomy(t)
	expected := readWeights(t, directory)

	err := trainRubrics(writeExamples(t, "{}\nnot JSON"), directory, io.Discard)

	require.ErrorContains(t, err, "line 2")
	assert.Equal(t, expected, readWeights(t, directory))
}

func TestReadExamplesSkipsHeldOutSplits(t *testing.T) {
	path := writeExamples(t, `{"title":"A","split":"train"}`+"\n"+`{"title":"B","split":"test"}`+"\n"+`{"title":"C"}`)

	actual, err := readExamples(path)

	require.NoError(t, err)
	assert.Equal(t, []taxonomy.Example{{Title: "A"}, {Title: "C"}}, actual)
}

func TestFormatScoresReportsAccuracyAndF1(t *testing.T) {
	examples := []taxonomy.Example{{RubricID: "sport"}, {RubricID: "sport"}, {RubricID: "war"}, {RubricID: "war"}}

	actual := formatScores(examples, []string{"sport", "war", "war", "war"})

	assert.Equal(t, "accuracy 0.750 on 4 examples, 10-fold cross-validation\nsport        F1 0.667\nwar          F1 0.800\n", actual)
}
