package main

import (
	"context"
	"fmt"
	"io"

	"hortai/server/internal/store"
)

// mailPrinter is a feedback.Sender that prints each message in place of mailing it.
type mailPrinter struct {
	output io.Writer
}

func (p mailPrinter) Send(_ context.Context, message store.FeedbackMessage) error {
	line := fmt.Sprintf("Feedback mail: id=%q type=%s text=%q", message.ID, message.Type, message.Text)
	if message.SourceURL != nil {
		line += fmt.Sprintf(" sourceUrl=%q", *message.SourceURL)
	}
	_, err := fmt.Fprintln(p.output, line)
	return err
}
