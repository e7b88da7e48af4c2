package taxonomy

import (
	"math"
	"slices"
)

// Hyperparameters, chosen by cross-validation.
const (
	epochCount   = 30
	learningRate = 0.1
	l2Penalty    = 3.0
	// bayesFactor scales the naive Bayes weights before they are added to the regression's.
	bayesFactor    = 0.7
	bayesSmoothing = 0.7
	// minStemCount omits stems seen in fewer examples, which are mostly names from one story.
	minStemCount = 2
	// minStoredWeight omits weights too small to matter, which keeps the file short.
	minStoredWeight = 0.1
)

// weightTable holds one weight for each rubric, by stem.
type weightTable map[string][]float64

// fitWeights sums two linear models. Logistic regression corrects the keywords' errors on frequent stems,
// and complement naive Bayes learns from rare stems, which the regression's penalty keeps near zero.
func fitWeights(rows []trainingRow, rubricCount int) map[string][]rubricWeight {
	stemCounts := countStems(rows)
	bayesTable := fitComplementBayes(rows, stemCounts, rubricCount)
	weightsByStem := map[string][]rubricWeight{}
	for stem, weights := range fitLogisticRegression(rows, stemCounts, rubricCount) {
		for index := range weights {
			weights[index] += bayesFactor * bayesTable[stem][index]
		}
		// Only differences between rubrics matter, and subtracting the median brings most weights near zero.
		median := slices.Sorted(slices.Values(weights))[rubricCount/2]
		for index, weight := range weights {
			if math.Abs(weight-median) >= minStoredWeight {
				weightsByStem[stem] = append(weightsByStem[stem], rubricWeight{index, weight - median})
			}
		}
	}
	return weightsByStem
}

func countStems(rows []trainingRow) map[string]int {
	counts := map[string]int{}
	for _, row := range rows {
		for _, feature := range row.stems {
			counts[feature.stem]++
		}
	}
	return counts
}

func newWeightTable(stemCounts map[string]int, rubricCount int, initialWeight float64) weightTable {
	table := weightTable{}
	for stem, count := range stemCounts {
		if count >= minStemCount {
			table[stem] = slices.Repeat([]float64{initialWeight}, rubricCount)
		}
	}
	return table
}

// fitComplementBayes weighs a stem for a rubric by how rare the stem is in all other rubrics.
func fitComplementBayes(rows []trainingRow, stemCounts map[string]int, rubricCount int) weightTable {
	table := newWeightTable(stemCounts, rubricCount, bayesSmoothing)
	totals := slices.Repeat([]float64{bayesSmoothing * float64(len(table))}, rubricCount)
	for _, row := range rows {
		for _, feature := range row.stems {
			counts := table[feature.stem]
			for index := range counts {
				if index != row.rubricIndex {
					counts[index] += feature.factor
					totals[index] += feature.factor
				}
			}
		}
	}
	for _, counts := range table {
		for index, count := range counts {
			counts[index] = -math.Log(count / totals[index])
		}
	}
	return table
}

// fitLogisticRegression minimizes the L2-regularized cross-entropy by stochastic gradient descent,
// with the keyword scores as a fixed offset.
func fitLogisticRegression(rows []trainingRow, stemCounts map[string]int, rubricCount int) weightTable {
	table := newWeightTable(stemCounts, rubricCount, 0)
	for epoch := range epochCount {
		stepSize := learningRate * (1 - float64(epoch)/epochCount)
		for _, row := range rows {
			residuals := computeResiduals(row, table)
			for _, feature := range row.stems {
				// Each of a stem's rows applies an equal share of its penalty.
				penalty := l2Penalty / float64(stemCounts[feature.stem])
				weights := table[feature.stem]
				for index := range weights {
					weights[index] -= stepSize * (residuals[index]*feature.factor + penalty*weights[index])
				}
			}
		}
	}
	return table
}

// computeResiduals returns each rubric's softmax probability, minus 1 for the row's own rubric.
func computeResiduals(row trainingRow, table weightTable) []float64 {
	values := slices.Clone(row.keywordScores)
	for _, feature := range row.stems {
		for index, weight := range table[feature.stem] {
			values[index] += weight * feature.factor
		}
	}
	maxScore, total := slices.Max(values), 0.0
	for index, score := range values {
		values[index] = math.Exp(score - maxScore)
		total += values[index]
	}
	for index := range values {
		values[index] /= total
	}
	values[row.rubricIndex]--
	return values
}
