package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"hortai/server/internal/store"
)

const defaultFeedbackLimit = 100

type feedbackJSON struct {
	ID         string     `json:"id"`
	Type       string     `json:"type"`
	Text       string     `json:"text"`
	SourceURL  *string    `json:"sourceUrl"`
	ReceivedAt time.Time  `json:"receivedAt"`
	MailedAt   *time.Time `json:"mailedAt"`
}

func newListFeedbackCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "list-feedback",
		Short: "Print the stored feedback messages as a JSON array, newest first",
		Args:  cobra.NoArgs,
	}
	limit := command.Flags().Int("limit", defaultFeedbackLimit, "maximum number of messages")
	command.PreRunE = func(*cobra.Command, []string) error {
		if *limit < 1 {
			return fmt.Errorf("--limit must be at least 1, not %d", *limit)
		}
		return nil
	}
	command.RunE = runWithStore(func(command *cobra.Command, database *store.Store) error {
		return listFeedback(command, database, *limit)
	})
	return command
}

func listFeedback(command *cobra.Command, database *store.Store, limit int) error {
	messages, err := database.ListFeedback(command.Context(), limit)
	if err != nil {
		return err
	}

	output := make([]feedbackJSON, len(messages))
	for index, message := range messages {
		output[index] = feedbackJSON{
			ID: message.ID, Type: message.Type, Text: message.Text, SourceURL: message.SourceURL, ReceivedAt: message.ReceivedAt.UTC(),
		}
		if message.MailedAt != nil {
			output[index].MailedAt = new(message.MailedAt.UTC())
		}
	}
	// JSON escapes the control characters of a reader's text, which a terminal would interpret.
	return writeJSON(command.OutOrStdout(), output)
}
