package store

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

const (
	insertBatchSize     = 200
	uniqueViolationCode = "23505"
)

// ErrConflict reports that another writer changed the rows on which a ChangeSet was based.
var ErrConflict = errors.New("concurrent change of a feed item")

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

// ChangeSet is a group of changes that commit together.
type ChangeSet struct {
	Inserts []Entry
	// Updates carry the Revision with which they were read.
	Updates []Entry
	Keys    []ItemKey
	Images  []Image
}

// MatchKeys returns the stored items that keys belong to, by key.
func (s *Store) MatchKeys(ctx context.Context, keys []string) (map[string]KeyMatch, error) {
	var matches []KeyMatch
	err := s.db.WithContext(ctx).Raw(`
		SELECT key, article_id, publisher_id, fingerprint, last_listed_at IS NOT NULL AS is_purged
		FROM item_keys JOIN feed_items USING (article_id)
		WHERE key = ANY (?)`, pq.StringArray(keys)).Scan(&matches).Error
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

// ApplyChanges commits changes, or none of them. Callers compute changes without holding a lock,
// so ErrConflict means that they must read the state again.
func (s *Store) ApplyChanges(ctx context.Context, changes ChangeSet) error {
	if len(changes.Inserts)+len(changes.Updates)+len(changes.Keys) == 0 {
		return nil
	}
	err := s.WriteArticles(ctx, func(tx *gorm.DB, updatedAt time.Time) (bool, error) {
		if err := insertEntries(tx, changes.Inserts, updatedAt); err != nil {
			return false, err
		}
		hasVisibleChange := len(changes.Inserts) > 0
		for _, entry := range changes.Updates {
			isVisible, err := updateEntry(tx, entry, updatedAt)
			if err != nil {
				return false, err
			}
			hasVisibleChange = hasVisibleChange || isVisible
		}
		if err := insertRows(tx, changes.Keys); err != nil {
			return false, err
		}
		return hasVisibleChange, upsertImages(tx, changes.Images)
	})
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == uniqueViolationCode {
		return ErrConflict
	}
	if err != nil {
		return fmt.Errorf("apply article changes: %w", err)
	}
	return nil
}

func insertEntries(tx *gorm.DB, entries []Entry, updatedAt time.Time) error {
	articles := make([]Article, len(entries))
	items := make([]FeedItem, len(entries))
	for index, entry := range entries {
		entry.Article.UpdatedAt = updatedAt
		articles[index], items[index] = entry.Article, entry.Item
	}
	if err := insertRows(tx, items); err != nil {
		return err
	}
	return insertRows(tx, articles)
}

func insertRows[Row any](tx *gorm.DB, rows []Row) error {
	for batch := range slices.Chunk(rows, insertBatchSize) {
		if err := tx.Create(&batch).Error; err != nil {
			return err
		}
	}
	return nil
}

// updateEntry writes entry and reports whether readers see a difference.
func updateEntry(tx *gorm.DB, entry Entry, updatedAt time.Time) (bool, error) {
	item := entry.Item
	item.Revision++
	result := tx.Model(&item).Where("revision = ? AND last_listed_at IS NULL", entry.Item.Revision).
		Select("*").Omit("article_id").Updates(item)
	if result.Error != nil {
		return false, result.Error
	}
	if result.RowsAffected == 0 {
		return false, ErrConflict
	}

	const visibleColumns = "(rubric_id, title, summary, body_html, body_status, image_id, link, tags)"
	article := entry.Article
	visibleValues := []any{
		article.RubricID, article.Title, article.Summary, article.BodyHTML,
		article.BodyStatus, article.ImageID, article.Link, article.Tags,
	}
	result = tx.Exec("UPDATE articles SET updated_at = ?, "+visibleColumns+" = ? WHERE id = ? AND "+visibleColumns+" IS DISTINCT FROM ?",
		updatedAt, visibleValues, article.ID, visibleValues)
	return result.RowsAffected > 0, result.Error
}
