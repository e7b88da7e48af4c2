package feedback

import (
	"context"
	"log/slog"
	"time"

	"hortai/server/internal/store"
)

const (
	pollInterval    = 2 * time.Second
	attemptTimeout  = time.Minute
	firstRetryDelay = 10 * time.Second
	maxRetryDelay   = 15 * time.Minute
)

// Sender delivers one message to the operator's inbox.
type Sender interface {
	Send(ctx context.Context, message store.FeedbackMessage) error
}

// Mailer sends each stored message, and retries until the Sender accepts it.
// Any number of instances may run on one database.
type Mailer struct {
	Store  *store.Store
	Sender Sender
	Logger *slog.Logger
}

// Run sends messages as they become due, until ctx is cancelled.
func (m Mailer) Run(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		if err := m.SendDue(ctx, time.Now()); err != nil {
			m.Logger.Error("feedback queue is unavailable", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// SendDue makes one attempt for each message that is due at now.
func (m Mailer) SendDue(ctx context.Context, now time.Time) error {
	for ctx.Err() == nil {
		// An attempt outlives ctx: a shutdown between sending and recording would send the mail twice.
		attemptCtx := context.WithoutCancel(ctx)
		isFound, err := m.Store.UpdateNextDueFeedback(attemptCtx, now, func(message *store.FeedbackMessage) {
			m.attemptDelivery(attemptCtx, message, now)
		})
		if err != nil || !isFound {
			return err
		}
	}
	return nil
}

func (m Mailer) attemptDelivery(ctx context.Context, message *store.FeedbackMessage, now time.Time) {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	message.MailAttemptCount++
	if err := m.Sender.Send(ctx, *message); err != nil {
		message.MailDueAt = now.Add(computeRetryDelay(message.MailAttemptCount))
		m.Logger.Warn("feedback mail failed", "feedbackId", message.ID, "attemptCount", message.MailAttemptCount, "error", err)
		return
	}
	message.MailedAt = &now
}

// computeRetryDelay doubles the delay with each failed attempt, up to maxRetryDelay.
func computeRetryDelay(attemptCount int) time.Duration {
	delay := firstRetryDelay
	for attempt := 1; attempt < attemptCount && delay < maxRetryDelay; attempt++ {
		delay *= 2
	}
	return min(delay, maxRetryDelay)
}
