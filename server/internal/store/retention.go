package store

import (
	"context"
	"fmt"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"
)

// purgeBatchSize bounds the time for which one purge keeps other article writers waiting.
const purgeBatchSize = 1000

// PurgeArticles deletes the articles published before cutoff and leaves their items as tombstones.
func (s *Store) PurgeArticles(ctx context.Context, cutoff, now time.Time) error {
	for {
		var purgedCount int
		err := s.WriteArticles(ctx, func(tx *gorm.DB, _ time.Time) (bool, error) {
			err := tx.Raw(`
				WITH purged AS (
					DELETE FROM articles WHERE id IN (SELECT id FROM articles WHERE published_at < ? LIMIT ?)
					RETURNING id
				), tombstones AS (
					UPDATE feed_items SET last_listed_at = ?, page_due_at = NULL, feed_metadata = '{}', page_metadata = '{}'
					WHERE article_id IN (SELECT id FROM purged)
				)
				SELECT count(*) FROM purged`, cutoff, purgeBatchSize, now).Scan(&purgedCount).Error
			return purgedCount > 0, err
		})
		if err != nil {
			return fmt.Errorf("purge articles: %w", err)
		}
		if purgedCount < purgeBatchSize {
			return nil
		}
	}
}

// RenewTombstones records that a feed still listed the purged articleIDs at now.
func (s *Store) RenewTombstones(ctx context.Context, articleIDs []string, now time.Time) error {
	if len(articleIDs) == 0 {
		return nil
	}
	err := s.db.WithContext(ctx).Model(&FeedItem{}).
		Where("article_id = ANY (?)", pq.StringArray(articleIDs)).Update("last_listed_at", now).Error
	if err != nil {
		return fmt.Errorf("renew tombstones: %w", err)
	}
	return nil
}

// DeleteTombstones forgets the purged items that their feed has omitted for longer than lifetime.
// It measures up to the feed's last parsed document, not to the present, because a feed that is
// down or unchanged may still list them.
func (s *Store) DeleteTombstones(ctx context.Context, lifetime time.Duration) error {
	err := s.db.WithContext(ctx).Exec(`
		DELETE FROM feed_items USING feeds
		WHERE feeds.publisher_id = feed_items.publisher_id
			AND last_listed_at < feeds.last_parsed_at - make_interval(secs => ?)`, lifetime.Seconds()).Error
	if err != nil {
		return fmt.Errorf("delete tombstones: %w", err)
	}
	return nil
}
