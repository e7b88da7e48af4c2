package taxonomy

import (
	"fmt"
	"io/fs"
	"math"
	"strconv"
	"strings"
)

// WeightsPath is the file of stem weights, relative to the taxonomy directory.
const WeightsPath = "weights.txt"

// loadWeights reads lines of the form "stem rubric:weight rubric:weight".
func (c *classifier) loadWeights(files fs.FS) error {
	content, err := fs.ReadFile(files, WeightsPath)
	if err != nil {
		return err
	}
	lines := strings.Split(strings.TrimPrefix(string(content), "\ufeff"), "\n")
	c.weightsByStem = make(map[string][]rubricWeight, len(lines))
	for index, line := range lines {
		fields := strings.Fields(line)
		if len(fields) == 0 || strings.HasPrefix(fields[0], "#") {
			continue
		}
		if err := c.addStemWeights(fields[0], fields[1:]); err != nil {
			return fmt.Errorf("%s: line %d: %w", WeightsPath, index+1, err)
		}
	}
	return nil
}

func (c *classifier) addStemWeights(word string, fields []string) error {
	stem := cutStem(foldWord(word))
	if !isWeightedStem(stem) {
		return fmt.Errorf("stem %q must be a Cyrillic word of at least %d letters", word, minStemLength)
	}
	if _, isDefined := c.weightsByStem[stem]; isDefined {
		return fmt.Errorf("stem %q has the same first %d letters as an earlier line", word, stemLength)
	}
	if len(fields) == 0 {
		return fmt.Errorf("stem %q has no rubric:weight field", word)
	}
	weights := make([]rubricWeight, len(fields))
	for index, field := range fields {
		rubricID, number, _ := strings.Cut(field, ":")
		weight, err := strconv.ParseFloat(number, 64)
		if err != nil || math.IsNaN(weight) || math.IsInf(weight, 0) {
			return fmt.Errorf("field %q must be rubric:weight, with a finite weight", field)
		}
		rubricIndex, err := c.resolveRubricIndex(rubricID)
		if err != nil {
			return err
		}
		weights[index] = rubricWeight{rubricIndex, weight}
	}
	c.weightsByStem[stem] = weights
	return nil
}
