package taxonomy

import (
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"math"
	"slices"
	"strings"
)

// Hyperparameters of the training, chosen by cross-validation.
const (
	iterationCount = 40
	learningRate   = 0.1
	l2Penalty      = 1.0
	// minStemCount omits stems seen in fewer examples, which are mostly names from one story.
	minStemCount = 2
	// minStoredWeight omits weights too small to matter, which keeps the file short.
	minStoredWeight = 0.05
)

// Example is one labelled article.
type Example struct {
	Title    string
	Summary  string
	RubricID string
}

// trainingRow is an Example as numbers.
type trainingRow struct {
	rubricIndex   int
	keywordScores []float64
	stems         []stemFeature
}

// Trainer derives stem weights by multinomial logistic regression. The keyword scores are a fixed offset,
// so the weights learn only what the keywords miss or get wrong, and text in a language absent from the
// examples still classifies by its keywords.
type Trainer struct {
	classifier *classifier
}

// NewTrainer reads the rubrics and keywords from the taxonomy directory.
func NewTrainer(files fs.FS) (*Trainer, error) {
	rubrics, err := loadRubrics(files)
	if err != nil {
		return nil, err
	}
	keywordClassifier, err := loadKeywordClassifier(files, rubrics)
	if err != nil {
		return nil, err
	}
	return &Trainer{classifier: keywordClassifier}, nil
}

// TrainWeights returns the content of WeightsPath. The same examples and keywords give the same content.
func (t *Trainer) TrainWeights(examples []Example) (string, error) {
	rows, err := t.buildRows(examples)
	if err != nil {
		return "", err
	}
	return t.classifier.formatWeights(t.fitWeights(rows), chooseSpellings(rows)), nil
}

// CrossValidate returns the rubric predicted for each example by weights trained on the other folds.
func (t *Trainer) CrossValidate(examples []Example, foldCount int) ([]string, error) {
	if foldCount < 2 || foldCount > len(examples) {
		return nil, fmt.Errorf("fold count %d must be from 2 to the number of examples, %d", foldCount, len(examples))
	}
	rows, err := t.buildRows(examples)
	if err != nil {
		return nil, err
	}
	predictions := make([]string, 0, len(examples))
	for fold := range foldCount {
		start, end := fold*len(rows)/foldCount, (fold+1)*len(rows)/foldCount
		foldClassifier := *t.classifier
		foldClassifier.weightsByStem = t.fitWeights(slices.Concat(rows[:start], rows[end:]))
		for _, example := range examples[start:end] {
			predictions = append(predictions, foldClassifier.predictRubric(tokenizeArticle(example.Title, example.Summary, "")))
		}
	}
	return predictions, nil
}

func (t *Trainer) buildRows(examples []Example) ([]trainingRow, error) {
	if len(examples) == 0 {
		return nil, errors.New("no examples to train on")
	}
	rows := make([]trainingRow, len(examples))
	for index, example := range examples {
		rubricIndex, err := t.classifier.resolveRubricIndex(example.RubricID)
		if err != nil {
			return nil, fmt.Errorf("example %d: %w", index+1, err)
		}
		text := tokenizeArticle(example.Title, example.Summary, "")
		rows[index] = trainingRow{rubricIndex, t.classifier.scoreKeywords(text), extractStems(text)}
	}
	return rows, nil
}

// fitWeights minimizes the L2-regularized cross-entropy by stochastic gradient descent, in the rows' order.
func (t *Trainer) fitWeights(rows []trainingRow) map[string][]rubricWeight {
	stemCounts := countStems(rows)
	weightsByStem := map[string][]float64{}
	for stem, count := range stemCounts {
		if count >= minStemCount {
			weightsByStem[stem] = make([]float64, len(t.classifier.rubrics))
		}
	}
	for iteration := range iterationCount {
		stepSize := learningRate * (1 - float64(iteration)/iterationCount)
		for _, row := range rows {
			residuals := computeResiduals(row, weightsByStem)
			for _, feature := range row.stems {
				// Each of a stem's rows applies an equal share of its penalty.
				penalty := l2Penalty / float64(stemCounts[feature.stem])
				weights := weightsByStem[feature.stem]
				for index := range weights {
					weights[index] -= stepSize * (residuals[index]*feature.factor + penalty*weights[index])
				}
			}
		}
	}
	return pruneWeights(weightsByStem)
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

// computeResiduals returns each rubric's softmax probability, minus 1 for the row's own rubric.
func computeResiduals(row trainingRow, weightsByStem map[string][]float64) []float64 {
	values := slices.Clone(row.keywordScores)
	for _, feature := range row.stems {
		for index, weight := range weightsByStem[feature.stem] {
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

func pruneWeights(weightsByStem map[string][]float64) map[string][]rubricWeight {
	pruned := map[string][]rubricWeight{}
	for stem, weights := range weightsByStem {
		for rubricIndex, weight := range weights {
			if math.Abs(weight) >= minStoredWeight {
				pruned[stem] = append(pruned[stem], rubricWeight{rubricIndex, weight})
			}
		}
	}
	return pruned
}

// chooseSpellings maps each folded stem to its most frequent written form, so that the file reads «війна», not «вийна».
func chooseSpellings(rows []trainingRow) map[string]string {
	spellingByStem := map[string]string{}
	countBySpelling := map[string]int{}
	for _, row := range rows {
		for _, feature := range row.stems {
			spelling := cutSpelling(feature.word.source, feature.stem)
			countBySpelling[spelling]++
			if countBySpelling[spelling] > countBySpelling[spellingByStem[feature.stem]] {
				spellingByStem[feature.stem] = spelling
			}
		}
	}
	return spellingByStem
}

// cutSpelling returns the shortest prefix of word that folds to stem.
func cutSpelling(word, stem string) string {
	word = NormalizeTag(word)
	for offset := range word {
		if foldWord(word[:offset]) == stem {
			return word[:offset]
		}
	}
	return word
}

func (c *classifier) formatWeights(weightsByStem map[string][]rubricWeight, spellingByStem map[string]string) string {
	lines := []string{"# Generated by cmd/train-rubrics; see docs/taxonomy.md. Each line: stem rubric:weight ..."}
	for _, stem := range slices.Sorted(maps.Keys(weightsByStem)) {
		fields := []string{spellingByStem[stem]}
		for _, entry := range weightsByStem[stem] {
			fields = append(fields, fmt.Sprintf("%s:%.2f", c.rubrics[entry.rubricIndex].ID, entry.weight))
		}
		lines = append(lines, strings.Join(fields, " "))
	}
	return strings.Join(lines, "\n") + "\n"
}
