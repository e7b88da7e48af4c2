package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"

	"hortai/server/internal/taxonomy"
)

const trainingSplit = "train"

type exampleLine struct {
	Title  string `json:"title"`
	Text   string `json:"text"`
	Rubric string `json:"rubric"`
	Split  string `json:"split"`
}

// readExamples skips lines of any split but trainingSplit, so that held-out data stays held out.
func readExamples(path string) ([]taxonomy.Example, error) {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	var examples []taxonomy.Example
	for index, lineBytes := range bytes.Split(content, []byte("\n")) {
		if len(bytes.TrimSpace(lineBytes)) == 0 {
			continue
		}
		var line exampleLine
		if err := json.Unmarshal(lineBytes, &line); err != nil {
			return nil, fmt.Errorf("%s: line %d: %w", path, index+1, err)
		}
		if line.Split == "" || line.Split == trainingSplit {
			examples = append(examples, taxonomy.Example{Title: line.Title, Summary: line.Text, RubricID: line.Rubric})
		}
	}
	return examples, nil
}
