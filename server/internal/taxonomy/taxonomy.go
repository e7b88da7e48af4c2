// Package taxonomy assigns a rubric and tags to an article, using the data files in catalog/taxonomy.
package taxonomy

import (
	"io/fs"
	"slices"
)

// fallbackRubricID is the rubric of an article that offers no evidence.
const fallbackRubricID = "society"

// maxWordCount limits the title and the lead that follows it. News states its subject first, and later
// paragraphs add background that would produce unrelated tags.
const maxWordCount = 50

// Taxonomy is immutable after Load and safe for concurrent use.
type Taxonomy struct {
	rubrics    []Rubric
	categories *categoryMap
	classifier *classifier
	dictionary *dictionary
}

// Input is the evidence about one article. Every field is optional and is plain text.
type Input struct {
	Title    string
	Summary  string
	BodyText string
	Link     string
	// DefaultRubricID is the publisher's default rubric. An unknown id is ignored.
	DefaultRubricID string
	// Categories and Tags are spelled as the outlet sent them.
	Categories []string
	Tags       []string
}

// Result is the rubric and the tags of one article.
type Result struct {
	RubricID string
	// Tags holds the rubric's key, the other dictionary keys, then the outlet's tags and categories, without duplicates.
	Tags []string
}

// Load reads and validates the data files. The root of files is the taxonomy directory.
func Load(files fs.FS) (*Taxonomy, error) {
	rubrics, err := loadRubrics(files)
	if err != nil {
		return nil, err
	}
	categories, err := loadCategoryMap(files, rubrics)
	if err != nil {
		return nil, err
	}
	classifier, err := loadClassifier(files, rubrics)
	if err != nil {
		return nil, err
	}
	dictionary, err := loadDictionary(files, rubrics)
	if err != nil {
		return nil, err
	}
	return &Taxonomy{rubrics: rubrics, categories: categories, classifier: classifier, dictionary: dictionary}, nil
}

// Rubrics returns the rubrics in their default order.
func (t *Taxonomy) Rubrics() []Rubric {
	return slices.Clone(t.rubrics)
}

// HasRubric reports whether rubricID names a rubric.
func (t *Taxonomy) HasRubric(rubricID string) bool {
	return findRubricIndex(t.rubrics, rubricID) >= 0
}

// Tags returns the tag dictionary, starting with the rubrics' tags.
func (t *Taxonomy) Tags() []Tag {
	return slices.Clone(t.dictionary.tags)
}

// ResolveTag returns the dictionary key that text stands for, or else the normalized text.
func (t *Taxonomy) ResolveTag(text string) string {
	if key, isKnown := t.dictionary.findKey(text); isKnown {
		return key
	}
	return NormalizeTag(text)
}

// Classify chooses the article's rubric and tags.
func (t *Taxonomy) Classify(input Input) Result {
	text := tokenizeArticle(input.Title, input.Summary, input.BodyText)
	outlet := t.categories.findEvidence(input.Categories, input.Link)
	rubricID := t.chooseRubric(outlet.rubricID, input.DefaultRubricID, text)
	ownTags := normalizeOwnTags(slices.Concat(input.Tags, outlet.categories))

	tags := slices.Concat(
		[]string{rubricID},
		t.dictionary.matchKeys(text.title),
		t.dictionary.findKeys(ownTags),
		t.dictionary.findSectionKeys(outlet.sections),
		t.dictionary.matchKeys(text.lead),
	)
	tags = slices.Concat(tags, t.dictionary.findParentKeys(tags), ownTags)
	return Result{RubricID: rubricID, Tags: removeDuplicates(tags)}
}

func (t *Taxonomy) chooseRubric(outletRubricID, defaultRubricID string, text articleText) string {
	if outletRubricID != "" {
		return outletRubricID
	}
	if t.HasRubric(defaultRubricID) {
		return defaultRubricID
	}
	return t.classifier.predictRubric(text)
}

// removeDuplicates keeps the first occurrence of each value.
func removeDuplicates(values []string) []string {
	isSeen := make(map[string]bool, len(values))
	unique := make([]string, 0, len(values))
	for _, value := range values {
		if !isSeen[value] {
			isSeen[value] = true
			unique = append(unique, value)
		}
	}
	return unique
}
