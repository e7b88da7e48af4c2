package main

import (
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"

	"hortai/server/internal/store"
)

func newListFeedsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list-feeds",
		Short: "Show each feed's last success, last error and share of articles with full text",
		Args:  cobra.NoArgs,
		RunE: runWithStore(func(command *cobra.Command, database *store.Store) error {
			reports, err := database.ListFeedReports(command.Context())
			if err != nil {
				return err
			}
			return writeFeedTable(command.OutOrStdout(), reports)
		}),
	}
}

func writeFeedTable(output io.Writer, reports []store.FeedReport) error {
	var rows strings.Builder
	rows.WriteString("PUBLISHER\tLAST SUCCESS\tFAILURES SINCE\tARTICLES\tFULL TEXT\tLAST ERROR\n")
	for _, report := range reports {
		fmt.Fprintf(&rows, "%s\t%s\t%d\t%d\t%s\t%s\n", report.PublisherID, formatPollTime(report.LastSuccessAt),
			report.FailureCount, report.ArticleCount, formatFullTextShare(report),
			strings.TrimSpace(formatPollTime(report.LastErrorAt)+" "+report.LastError))
	}
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	if _, err := io.WriteString(table, rows.String()); err != nil {
		return err
	}
	return table.Flush()
}

func formatPollTime(pollTime *time.Time) string {
	if pollTime == nil {
		return "never"
	}
	return pollTime.UTC().Format(time.RFC3339)
}

func formatFullTextShare(report store.FeedReport) string {
	if report.ArticleCount == 0 {
		return "-"
	}
	return fmt.Sprintf("%d%%", 100*report.FullTextCount/report.ArticleCount)
}
