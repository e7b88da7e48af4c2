package taxonomy

import (
	"fmt"
	"io/fs"
	"slices"
	"strings"
	"unicode/utf8"
)

const keywordsDirectory = "keywords"

const (
	strongKeywordWeight = 2.0
	weakKeywordWeight   = 0.7
	// leadFactor discounts evidence that occurs only after the title.
	leadFactor = 0.8
	// minRubricScore is the evidence below which the fallback rubric is safer than the best guess.
	minRubricScore = 0.4
	// stemLength is the number of letters that a word is cut to, which removes most endings.
	stemLength    = 5
	minStemLength = 3
)

// keywordsFile is a file in keywordsDirectory.
type keywordsFile struct {
	RubricID string   `yaml:"rubric"`
	Strong   []string `yaml:"strong"`
	Weak     []string `yaml:"weak"`
}

// rubricWeight is evidence for one rubric, or against it when negative.
type rubricWeight struct {
	rubricIndex int
	weight      float64
}

// classifier is a linear model: a rubric's score is the sum of the weights of the text's keywords and stems.
type classifier struct {
	// rubrics excludes the outlet-only ones.
	rubrics       []Rubric
	keywords      *matcher[rubricWeight]
	weightsByStem map[string][]rubricWeight
}

// stemFeature is a distinct stem of a text.
type stemFeature struct {
	stem   string
	word   token
	factor float64
}

func loadClassifier(files fs.FS, rubrics []Rubric) (*classifier, error) {
	c, err := loadKeywordClassifier(files, rubrics)
	if err != nil {
		return nil, err
	}
	if err := c.loadWeights(files); err != nil {
		return nil, err
	}
	return c, nil
}

// loadKeywordClassifier returns a classifier without stem weights.
func loadKeywordClassifier(files fs.FS, rubrics []Rubric) (*classifier, error) {
	c := &classifier{
		rubrics:  slices.DeleteFunc(slices.Clone(rubrics), func(rubric Rubric) bool { return rubric.IsOutletOnly }),
		keywords: newMatcher[rubricWeight](),
	}
	paths, err := listDataFiles(files, keywordsDirectory)
	if err != nil {
		return nil, err
	}
	for _, path := range paths {
		var file keywordsFile
		if err := decodeFile(files, path, &file); err != nil {
			return nil, err
		}
		if err := c.addKeywords(file); err != nil {
			return nil, fmt.Errorf("%s: %w", path, err)
		}
	}
	return c, nil
}

func (c *classifier) addKeywords(file keywordsFile) error {
	rubricIndex, err := c.resolveRubricIndex(file.RubricID)
	if err != nil {
		return err
	}
	if err := c.keywords.addPatterns(file.Strong, rubricWeight{rubricIndex, strongKeywordWeight}); err != nil {
		return err
	}
	return c.keywords.addPatterns(file.Weak, rubricWeight{rubricIndex, weakKeywordWeight})
}

func (c *classifier) resolveRubricIndex(rubricID string) (int, error) {
	rubricIndex := findRubricIndex(c.rubrics, rubricID)
	if rubricIndex < 0 {
		return 0, fmt.Errorf("rubric %q must be in %s and must not be outletOnly", rubricID, rubricsPath)
	}
	return rubricIndex, nil
}

func (c *classifier) predictRubric(text articleText) string {
	scores := c.scoreKeywords(text)
	for _, feature := range extractStems(text) {
		for _, entry := range c.weightsByStem[feature.stem] {
			scores[entry.rubricIndex] += entry.weight * feature.factor
		}
	}
	bestScore := slices.Max(scores)
	if bestScore < minRubricScore {
		return fallbackRubricID
	}
	return c.rubrics[slices.Index(scores, bestScore)].ID
}

// scoreKeywords returns one score for each of c.rubrics.
func (c *classifier) scoreKeywords(text articleText) []float64 {
	type occurrence struct {
		stem        string
		rubricIndex int
	}
	scores := make([]float64, len(c.rubrics))
	countedWeights := map[occurrence]float64{}
	addMatches := func(tokens []token, factor float64) {
		for _, found := range c.keywords.findMatches(tokens) {
			// A repeated word counts once for a rubric, at its greatest weight.
			key := occurrence{cutStem(tokens[found.start].folded), found.value.rubricIndex}
			if weight := found.value.weight * factor; weight > countedWeights[key] {
				scores[key.rubricIndex] += weight - countedWeights[key]
				countedWeights[key] = weight
			}
		}
	}
	addMatches(text.title, 1)
	addMatches(text.lead, leadFactor)
	return scores
}

func extractStems(text articleText) []stemFeature {
	features := make([]stemFeature, 0, len(text.title)+len(text.lead))
	isSeen := make(map[string]bool, cap(features))
	addWords := func(tokens []token, factor float64) {
		for _, word := range tokens {
			stem := cutStem(word.folded)
			if !isSeen[stem] && isWeightedStem(stem) {
				isSeen[stem] = true
				features = append(features, stemFeature{stem: stem, word: word, factor: factor})
			}
		}
	}
	addWords(text.title, 1)
	addWords(text.lead, leadFactor)
	return features
}

// isWeightedStem rejects Latin words: the weights come from Ukrainian text, where "the" occurs only in
// the titles of films and songs, and would file every English article under culture.
func isWeightedStem(stem string) bool {
	return strings.ContainsFunc(stem, isCyrillic) && utf8.RuneCountInString(stem) >= minStemLength
}

func cutStem(foldedWord string) string {
	letterCount := 0
	for offset := range foldedWord {
		if letterCount == stemLength {
			return foldedWord[:offset]
		}
		letterCount++
	}
	return foldedWord
}
