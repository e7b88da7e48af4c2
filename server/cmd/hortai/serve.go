package main

import (
	"github.com/spf13/cobra"

	"hortai/server/internal/app"
	"hortai/server/internal/config"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Migrate the database, then serve the API, collect feeds and mail feedback",
		Long: "Migrate the database, then serve the API, collect feeds and mail feedback.\n\n" +
			"DATABASE_URL, REDIS_URL and PUBLIC_URL are required. docs/server.md lists the other settings.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load()
			if err != nil {
				return err
			}
			return app.Run(command.Context(), settings, app.Dependencies{})
		},
	}
}
