package main

import (
	"fmt"
	"maps"
	"slices"

	"hortai/server/internal/taxonomy"
)

// formatScores reports the accuracy of predictions, and the F1 of each rubric that examples contain.
func formatScores(examples []taxonomy.Example, predictions []string) string {
	expectedCounts, predictedCounts, correctCounts := map[string]int{}, map[string]int{}, map[string]int{}
	correctTotal := 0
	for index, example := range examples {
		expectedCounts[example.RubricID]++
		predictedCounts[predictions[index]]++
		if predictions[index] == example.RubricID {
			correctCounts[example.RubricID]++
			correctTotal++
		}
	}
	accuracy := float64(correctTotal) / float64(len(examples))
	report := fmt.Sprintf("accuracy %.3f on %d examples, %d-fold cross-validation\n", accuracy, len(examples), foldCount)
	for _, rubricID := range slices.Sorted(maps.Keys(expectedCounts)) {
		f1 := 2 * float64(correctCounts[rubricID]) / float64(expectedCounts[rubricID]+predictedCounts[rubricID])
		report += fmt.Sprintf("%-12s F1 %.3f\n", rubricID, f1)
	}
	return report
}
