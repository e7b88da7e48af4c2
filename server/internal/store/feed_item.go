package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"
)

// ItemMetadata is what one source, the feed or the article page, says about an article.
type ItemMetadata struct {
	Categories []string `json:"categories,omitempty"`
	Tags       []string `json:"tags,omitempty"`
	ImageURL   string   `json:"imageUrl,omitempty"`
}

// FeedItem is a row of the feed_items table.
type FeedItem struct {
	ArticleID   string `gorm:"primaryKey"`
	PublisherID string
	// Revision counts the updates of the entry. It detects concurrent writers.
	Revision int
	// Fingerprint is a hash of the item's content in the feed.
	Fingerprint    string
	FeedMetadata   ItemMetadata `gorm:"serializer:json"`
	PageMetadata   ItemMetadata `gorm:"serializer:json"`
	IsBodyFromPage bool
	// PageDueAt is nil when no extraction is scheduled.
	PageDueAt        *time.Time
	PageAttemptCount int
}

// Entry is an article with the collector's state for it.
type Entry struct {
	Article Article
	Item    FeedItem
}

// ItemKey is a row of the item_keys table.
type ItemKey struct {
	Key       string
	ArticleID string
}

// KeyMatch describes the stored item that a key belongs to.
type KeyMatch struct {
	Key         string
	ArticleID   string
	PublisherID string
	Fingerprint string
	IsPurged    bool
}

// MatchKeys returns the stored items that keys belong to, by key.
func (s *Store) MatchKeys(ctx context.Context, keys []string) (map[string]KeyMatch, error) {
	var matches []KeyMatch
	// LIMIT makes each key one index look-up. With `key = ANY`, the planner reads the whole table
	// on every poll until it has tens of thousands of rows.
	err := s.db.WithContext(ctx).Raw(`
		SELECT matched.*
		FROM unnest(?::text[]) AS requested (key), LATERAL (
			SELECT key, article_id, publisher_id, fingerprint, last_listed_at IS NOT NULL AS is_purged
			FROM item_keys JOIN feed_items USING (article_id)
			WHERE key = requested.key LIMIT 1
		) AS matched`, pq.StringArray(keys)).Scan(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("match item keys: %w", err)
	}
	matchesByKey := make(map[string]KeyMatch, len(matches))
	for _, match := range matches {
		matchesByKey[match.Key] = match
	}
	return matchesByKey, nil
}

// GetEntry returns the entry of articleID, or ErrConflict if the article has been purged.
func (s *Store) GetEntry(ctx context.Context, articleID string) (Entry, error) {
	var entry Entry
	// The item is read first: a change between the two reads then shows as an outdated Revision.
	err := s.db.WithContext(ctx).Take(&entry.Item, "article_id = ?", articleID).Error
	if err == nil {
		err = s.db.WithContext(ctx).Take(&entry.Article, "id = ?", articleID).Error
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Entry{}, ErrConflict
	}
	if err != nil {
		return Entry{}, fmt.Errorf("get entry %s: %w", articleID, err)
	}
	return entry, nil
}
