package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"hortai/server/internal/config"
	"hortai/server/internal/store"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			database, err := openStore(command.Context())
			if err != nil {
				return err
			}
			defer database.Close()
			appliedCount, err := database.Migrate(command.Context())
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "The schema is current. Migrations applied: %d.\n", appliedCount)
			return err
		},
	}
}

// openStore connects to DATABASE_URL, for commands that need no other setting.
func openStore(ctx context.Context) (*store.Store, error) {
	databaseURL, err := config.LoadDatabaseURL()
	if err != nil {
		return nil, err
	}
	return store.Open(ctx, databaseURL)
}
