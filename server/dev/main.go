// Command dev runs the real server and collector with stand-ins for the outlets, Redis and mail.
package main

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

const defaultDatabaseURL = "postgres://localhost:5432/hortai_dev?sslmode=disable"

type options struct {
	databaseURL      string
	redisURL         string
	address          string
	feedsDirectory   string
	mediaDirectory   string
	isLive           bool
	isTemporary      bool
	disablesArrivals bool
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func newCommand() *cobra.Command {
	settings := options{
		databaseURL: cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL),
		redisURL:    os.Getenv("REDIS_URL"),
	}
	command := &cobra.Command{
		Use: "dev",
		Long: "Runs the server and the collector on fictional outlets, without a network.\n" +
			"DATABASE_URL defaults to " + defaultDatabaseURL + ". Without REDIS_URL, Redis runs in the process.",
		Args:          cobra.NoArgs,
		SilenceUsage:  true,
		SilenceErrors: true,
		RunE: func(command *cobra.Command, _ []string) error {
			return runServer(command.Context(), settings, command.OutOrStdout())
		},
	}
	flags := command.Flags()
	flags.StringVar(&settings.address, "address", ":8080", "host:port to listen on")
	flags.StringVar(&settings.feedsDirectory, "feeds", "", "collect the captured *.xml feeds in this `directory` instead")
	flags.BoolVar(&settings.isLive, "live", false, "collect the real catalog from the network instead")
	flags.BoolVar(&settings.disablesArrivals, "no-arrivals", false, "publish no further fictional articles after start-up")
	flags.StringVar(&settings.mediaDirectory, "media-directory", "data/dev-media", "`directory` for resized images")
	flags.BoolVar(&settings.isTemporary, "temporary", false, "use a new database and media directory, and remove both on exit")
	command.MarkFlagsMutuallyExclusive("feeds", "live")
	command.MarkFlagsMutuallyExclusive("media-directory", "temporary")
	return command
}
