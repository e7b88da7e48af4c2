// Command hortai collects news feeds and serves them to the Hortai app.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "hortai:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "hortai",
		Short:             "Collect news feeds and serve them to the Hortai app",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newInspectPageCommand(),
		newListFeedbackCommand(),
		newInspectFeedCommand(),
		newListFeedsCommand(),
	)
	return root
}
