package store

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// FeedbackMessage is a row of the feedback_messages table.
type FeedbackMessage struct {
	ID         string
	Type       string
	Text       string
	SourceURL  *string
	ReceivedAt time.Time
	// MailedAt is nil until the mail server has accepted the message.
	MailedAt         *time.Time
	MailAttemptCount int
	MailDueAt        time.Time
}

// SaveFeedback stores message, unless its ID is already stored.
func (s *Store) SaveFeedback(ctx context.Context, message FeedbackMessage) error {
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&message).Error; err != nil {
		return fmt.Errorf("save feedback: %w", err)
	}
	return nil
}

// ListFeedback returns at most limit messages, newest first.
func (s *Store) ListFeedback(ctx context.Context, limit int) ([]FeedbackMessage, error) {
	var messages []FeedbackMessage
	if err := s.db.WithContext(ctx).Order("received_at DESC, id").Limit(limit).Find(&messages).Error; err != nil {
		return nil, fmt.Errorf("list feedback: %w", err)
	}
	return messages, nil
}

// CountUnmailedFeedback returns the number of messages that the mail server has not accepted yet.
func (s *Store) CountUnmailedFeedback(ctx context.Context) (int64, error) {
	var count int64
	if err := s.db.WithContext(ctx).Model(&FeedbackMessage{}).Where("mailed_at IS NULL").Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count unmailed feedback: %w", err)
	}
	return count, nil
}

// UpdateNextDueFeedback passes the unmailed message that has been due longest to update, and saves
// the changes it makes. The row stays locked meanwhile, so no other instance gets the same message,
// and a crash releases it. The result is false if no message is due at now.
func (s *Store) UpdateNextDueFeedback(ctx context.Context, now time.Time, update func(*FeedbackMessage)) (bool, error) {
	var messages []FeedbackMessage
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Where("mailed_at IS NULL AND mail_due_at <= ?", now).Order("mail_due_at").Limit(1).Find(&messages).Error
		if err != nil || len(messages) == 0 {
			return err
		}
		update(&messages[0])
		return tx.Save(&messages[0]).Error
	})
	if err != nil {
		return false, fmt.Errorf("update due feedback: %w", err)
	}
	return len(messages) > 0, nil
}
