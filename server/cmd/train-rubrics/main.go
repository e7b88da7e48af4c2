// Command train-rubrics derives the rubric classifier's stem weights from labelled articles.
package main

import (
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/spf13/cobra"

	"hortai/server/internal/taxonomy"
)

const foldCount = 10

func main() {
	if err := newCommand().Execute(); err != nil {
		os.Exit(1)
	}
}

func newCommand() *cobra.Command {
	var taxonomyDirectory string
	command := &cobra.Command{
		Use:          "train-rubrics EXAMPLES.jsonl",
		Short:        "Rewrite " + taxonomy.WeightsPath + " from labelled articles and print cross-validation scores",
		Args:         cobra.ExactArgs(1),
		SilenceUsage: true,
		RunE: func(command *cobra.Command, arguments []string) error {
			return trainRubrics(arguments[0], taxonomyDirectory, command.OutOrStdout())
		},
	}
	command.Flags().StringVar(&taxonomyDirectory, "taxonomy", "catalog/taxonomy", "directory of the taxonomy's data files")
	return command
}

func trainRubrics(examplesPath, taxonomyDirectory string, output io.Writer) error {
	examples, err := readExamples(examplesPath)
	if err != nil {
		return err
	}
	trainer, err := taxonomy.NewTrainer(os.DirFS(taxonomyDirectory))
	if err != nil {
		return fmt.Errorf("%s: %w", taxonomyDirectory, err)
	}
	predictions, err := trainer.CrossValidate(examples, foldCount)
	if err != nil {
		return err
	}
	weights, err := trainer.TrainWeights(examples)
	if err != nil {
		return err
	}
	if err := os.WriteFile(filepath.Join(taxonomyDirectory, taxonomy.WeightsPath), []byte(weights), 0o600); err != nil {
		return err
	}
	_, err = io.WriteString(output, formatScores(examples, predictions))
	return err
}
