package store

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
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

// ChangeSet is a group of changes that commit together.
type ChangeSet struct {
	Inserts []Entry
	// Updates carry the Revision with which they were read.
	Updates []Entry
	Keys    []ItemKey
	Images  []Image
}

// ApplyChanges commits changes, or none of them. Callers compute changes without holding a lock,
// so ErrConflict means that they must read the state again.
func (s *Store) ApplyChanges(ctx context.Context, changes ChangeSet) error {
	if len(changes.Inserts)+len(changes.Updates)+len(changes.Keys) == 0 {
		return nil
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Rows that readers never see are written before the clock is locked, in parallel with other writers.
		// Each table's rows go in id order, so that writers of the same rows wait instead of deadlocking.
		if err := insertItems(tx, changes.Inserts); err != nil {
			return err
		}
		if err := insertKeys(tx, changes.Keys); err != nil {
			return err
		}
		if err := upsertImages(tx, changes.Images); err != nil {
			return err
		}
		return writeUnderClock(tx, changes.writeArticles)
	})
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == uniqueViolationCode {
		return ErrConflict
	}
	if err != nil {
		return fmt.Errorf("apply article changes: %w", err)
	}
	return nil
}

func (changes ChangeSet) writeArticles(tx *gorm.DB, updatedAt time.Time) (hasVisibleChange bool, err error) {
	for _, entry := range changes.Updates {
		isVisible, err := updateEntry(tx, entry, updatedAt)
		if err != nil {
			return false, err
		}
		hasVisibleChange = hasVisibleChange || isVisible
	}
	articles := make([]Article, len(changes.Inserts))
	for index, entry := range changes.Inserts {
		articles[index] = entry.Article
		articles[index].UpdatedAt = updatedAt
	}
	return hasVisibleChange || len(articles) > 0, insertRows(tx, articles)
}

func insertKeys(tx *gorm.DB, itemKeys []ItemKey) error {
	if len(itemKeys) == 0 {
		return nil
	}
	var keys, articleIDs pq.StringArray
	for _, itemKey := range itemKeys {
		keys, articleIDs = append(keys, itemKey.Key), append(articleIDs, itemKey.ArticleID)
	}
	return tx.Exec(`INSERT INTO item_keys (key, article_id) SELECT * FROM unnest(?::text[], ?::text[]) ORDER BY 1`, keys, articleIDs).Error
}

func insertItems(tx *gorm.DB, entries []Entry) error {
	items := make([]FeedItem, len(entries))
	for index, entry := range entries {
		items[index] = entry.Item
	}
	slices.SortFunc(items, func(first, second FeedItem) int { return strings.Compare(first.ArticleID, second.ArticleID) })
	return insertRows(tx, items)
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
