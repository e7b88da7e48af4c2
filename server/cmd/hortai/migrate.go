package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"hortai/server/internal/store"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: runWithStore(func(command *cobra.Command, database *store.Store) error {
			appliedCount, err := database.Migrate(command.Context())
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "The schema is current. Migrations applied: %d.\n", appliedCount)
			return err
		}),
	}
}
