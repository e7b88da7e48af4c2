package taxonomy_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/taxonomy"
)

func buildExamples() []taxonomy.Example {
	return slices.Repeat([]taxonomy.Example{
		{Title: "Вітрильна регата", RubricID: "sport"},
		{Title: "Земельний аукціон", RubricID: "economy"},
		{Title: "Шкільні канікули", RubricID: "society"},
	}, 4)
}

func buildTrainer(t *testing.T) *taxonomy.Trainer {
	t.Helper()
	trainer, err := taxonomy.NewTrainer(buildFiles(nil))
	require.NoError(t, err)
	return trainer
}

func trainWeights(t *testing.T, examples []taxonomy.Example) string {
	t.Helper()
	weights, err := buildTrainer(t).TrainWeights(examples)
	require.NoError(t, err)
	return weights
}

func TestTrainedWeightsClassifyOtherWordForms(t *testing.T) {
	subject := loadTaxonomy(t, map[string]string{taxonomy.WeightsPath: trainWeights(t, buildExamples())})

	actual := subject.Classify(taxonomy.Input{Title: "Підсумки аукціонів"})

	assert.Equal(t, "economy", actual.RubricID)
}

func TestTrainingIsDeterministic(t *testing.T) {
	firstWeights := trainWeights(t, buildExamples())

	assert.Equal(t, firstWeights, trainWeights(t, buildExamples()))
}

func TestTrainedStemsKeepTheirWrittenSpelling(t *testing.T) {
	assert.Contains(t, trainWeights(t, buildExamples()), "\nшкільн society:")
}

func TestTrainingOmitsStemsSeenOnce(t *testing.T) {
	examples := append(buildExamples(), taxonomy.Example{Title: "Марафон", RubricID: "sport"})

	assert.NotContains(t, trainWeights(t, examples), "мараф")
}

func TestTrainingRejectsUnknownRubric(t *testing.T) {
	_, err := buildTrainer(t).TrainWeights([]taxonomy.Example{{Title: "Седан", RubricID: "cars"}})

	assert.ErrorContains(t, err, `example 1: rubric "cars"`)
}

func TestCrossValidationDoesNotTrainOnThePredictedFold(t *testing.T) {
	regatta := taxonomy.Example{Title: "Вітрильна регата", RubricID: "sport"}
	auction := taxonomy.Example{Title: "Земельний аукціон", RubricID: "economy"}

	actual, err := buildTrainer(t).CrossValidate([]taxonomy.Example{regatta, regatta, auction, auction}, 2)

	require.NoError(t, err)
	assert.Equal(t, []string{"society", "society", "society", "society"}, actual)
}
