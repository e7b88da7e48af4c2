package store

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Publisher is a row of the publishers table.
type Publisher struct {
	ID       string
	Name     string
	Language string
	FeedURL  string
	// LogoID is the media id of the logo.
	LogoID  *string
	Enabled bool
	AddedAt time.Time
}

// SyncPublishers makes the table reflect publishers. A known publisher keeps its LogoID and AddedAt.
// One that is absent from publishers is disabled, not deleted, because its articles still name it.
func (s *Store) SyncPublishers(ctx context.Context, publishers []Publisher) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Instances that start together would otherwise lock the rows in different orders.
		if err := tx.Exec(`LOCK TABLE publishers IN SHARE ROW EXCLUSIVE MODE`).Error; err != nil {
			return err
		}
		if err := tx.Model(&Publisher{}).Where("enabled").Update("enabled", false).Error; err != nil {
			return err
		}
		if len(publishers) == 0 {
			return nil
		}
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "id"}},
			DoUpdates: clause.AssignmentColumns([]string{"name", "language", "feed_url", "enabled"}),
		}).Create(&publishers).Error
	})
	if err != nil {
		return fmt.Errorf("sync publishers: %w", err)
	}
	return nil
}

// ListPublishers returns every publisher, disabled ones included, ordered by id.
func (s *Store) ListPublishers(ctx context.Context) ([]Publisher, error) {
	var publishers []Publisher
	if err := s.db.WithContext(ctx).Order("id").Find(&publishers).Error; err != nil {
		return nil, fmt.Errorf("list publishers: %w", err)
	}
	return publishers, nil
}
