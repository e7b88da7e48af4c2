package taxonomy

import (
	"fmt"
	"io/fs"
	"slices"
)

const rubricsPath = "rubrics.yaml"

// LocalizedText is one text in each interface language.
type LocalizedText struct {
	UK string `json:"uk" yaml:"uk"`
	EN string `json:"en" yaml:"en"`
	RU string `json:"ru" yaml:"ru"`
}

// Rubric is a section of the feed. Its ID is also the key of a dictionary tag.
type Rubric struct {
	ID     string        `yaml:"id"`
	Titles LocalizedText `yaml:"titles"`
	// Aliases are the aliases of the rubric's tag.
	Aliases []string `yaml:"aliases"`
	// IsOutletOnly marks a rubric that describes an article's origin or genre, which its words do not show.
	IsOutletOnly bool `yaml:"outletOnly"`
}

func loadRubrics(files fs.FS) ([]Rubric, error) {
	var rubrics []Rubric
	if err := decodeFile(files, rubricsPath, &rubrics); err != nil {
		return nil, err
	}
	if findRubricIndex(rubrics, fallbackRubricID) < 0 {
		return nil, fmt.Errorf("%s: fallback rubric %q is missing", rubricsPath, fallbackRubricID)
	}
	// Ids and titles are validated by the dictionary, as tag keys and labels.
	return rubrics, nil
}

func findRubricIndex(rubrics []Rubric, rubricID string) int {
	return slices.IndexFunc(rubrics, func(rubric Rubric) bool { return rubric.ID == rubricID })
}
