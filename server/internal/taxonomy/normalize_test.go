package taxonomy_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/taxonomy"
)

func TestNormalizeTagMatchesSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../api/tag-normalization.json")
	require.NoError(t, err)
	var vectors []struct{ Name, Input, Expected string }
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			assert.Equal(t, vector.Expected, taxonomy.NormalizeTag(vector.Input))
		})
	}
}

func TestClassifyNormalizesOwnTags(t *testing.T) {
	subject := loadTaxonomy(t, nil)
	cases := []struct {
		name           string
		tags, expected []string
	}{
		{"splits on commas", []string{"Мости, Дороги"}, []string{"мости", "дороги"}},
		{"merges spellings of one tag", []string{"П’ятниця", "п'ятниця"}, []string{"п'ятниця"}},
		{"drops blank tags", []string{" ", ",", "мости"}, []string{"мости"}},
		{"keeps 40 characters", []string{strings.Repeat("я", 40)}, []string{strings.Repeat("я", 40)}},
		{"truncates one long word", []string{strings.Repeat("я", 41)}, []string{strings.Repeat("я", 40)}},
		{"truncates at a word boundary", []string{"довгий тег " + strings.Repeat("я", 35)}, []string{"довгий тег"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := subject.Classify(taxonomy.Input{Tags: testCase.tags}).Tags

			assert.Equal(t, append([]string{"society"}, testCase.expected...), actual)
		})
	}
}
