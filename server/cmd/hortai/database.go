package main

import (
	"github.com/spf13/cobra"

	"hortai/server/internal/config"
	"hortai/server/internal/store"
)

// runWithStore adapts a command that needs DATABASE_URL and no other setting.
func runWithStore(run func(*cobra.Command, *store.Store) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, _ []string) error {
		databaseURL, err := config.LoadDatabaseURL()
		if err != nil {
			return err
		}
		database, err := store.Open(command.Context(), databaseURL)
		if err != nil {
			return err
		}
		defer database.Close()
		return store.ExplainMissingSchema(run(command, database))
	}
}
