package store

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// ArticleWriter changes articles inside transaction tx. It sets updated_at to updatedAt on each row
// whose visible content it changes, and reports whether it inserted, changed or deleted any such row.
// It must do no network I/O other than through tx, because every other writer waits for it.
type ArticleWriter func(tx *gorm.DB, updatedAt time.Time) (hasVisibleChange bool, err error)

// WriteArticles is the only way to change articles. It locks the clock row until the commit, so
// updated_at values are in commit order and a reader that polls with `since` misses no row.
// A sequence or now() would not do: both are assigned before the commit, in another order.
func (s *Store) WriteArticles(ctx context.Context, write ArticleWriter) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return writeUnderClock(tx, write) })
}

// writeUnderClock is WriteArticles as the last step of transaction tx.
func writeUnderClock(tx *gorm.DB, write ArticleWriter) error {
	var updatedAt time.Time
	err := tx.Raw(`
		SELECT greatest(date_trunc('milliseconds', clock_timestamp()), issued_at + interval '1 millisecond')
		FROM article_clock FOR UPDATE`).Scan(&updatedAt).Error
	if err != nil {
		return fmt.Errorf("lock article clock: %w", err)
	}
	hasVisibleChange, err := write(tx, updatedAt.UTC())
	if err != nil || !hasVisibleChange {
		return err
	}
	return tx.Exec(`UPDATE article_clock SET issued_at = ?`, updatedAt).Error
}

// ReadArticleClock returns the time of the latest committed change. Every later commit has a
// greater updated_at, so a value read before a query is a safe `since` for the next one.
func (s *Store) ReadArticleClock(ctx context.Context) (time.Time, error) {
	var issuedAt time.Time
	if err := s.db.WithContext(ctx).Raw(`SELECT issued_at FROM article_clock`).Scan(&issuedAt).Error; err != nil {
		return time.Time{}, fmt.Errorf("read article clock: %w", err)
	}
	return issuedAt.UTC(), nil
}
