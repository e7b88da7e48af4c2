package store

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Feed is a row of the feeds table: the polling state of one publisher.
type Feed struct {
	PublisherID string `gorm:"primaryKey"`
	// SettingsHash identifies the catalog entry under which the rest of the row was recorded.
	SettingsHash string
	ETag         string `gorm:"column:etag"`
	LastModified string
	// DocumentHash identifies the last document that was ingested completely.
	DocumentHash string
	PollDueAt    time.Time
	LogoDueAt    time.Time
	// FailureCount is the number of failed polls since the last success.
	FailureCount  int
	LastParsedAt  *time.Time
	LastSuccessAt *time.Time
	LastError     string
	LastErrorAt   *time.Time
}

// FeedReport is a Feed with counts of its publisher's stored articles.
type FeedReport struct {
	Feed
	ArticleCount  int
	FullTextCount int
}

// SyncFeeds creates the missing feeds. A feed whose SettingsHash differs from the stored one takes
// the new due times and forgets its last document, so a catalog change takes effect at once.
func (s *Store) SyncFeeds(ctx context.Context, feeds []Feed) error {
	resetChanged := clause.OnConflict{
		Columns: []clause.Column{{Name: "publisher_id"}},
		DoUpdates: clause.AssignmentColumns([]string{
			"settings_hash", "etag", "last_modified", "document_hash", "poll_due_at", "logo_due_at", "failure_count",
		}),
		Where: clause.Where{Exprs: []clause.Expression{gorm.Expr("feeds.settings_hash <> excluded.settings_hash")}},
	}
	// Instances that start together must lock the rows in one order.
	feeds = slices.SortedFunc(slices.Values(feeds), func(first, second Feed) int {
		return strings.Compare(first.PublisherID, second.PublisherID)
	})
	if err := insertRows(s.db.WithContext(ctx).Clauses(resetChanged).Session(&gorm.Session{}), feeds); err != nil {
		return fmt.Errorf("sync feeds: %w", err)
	}
	return nil
}

// ListFeeds returns the feeds of enabled publishers, ordered by publisher id.
func (s *Store) ListFeeds(ctx context.Context) ([]Feed, error) {
	var feeds []Feed
	if err := s.selectEnabledFeeds(ctx).Order("publisher_id").Find(&feeds).Error; err != nil {
		return nil, fmt.Errorf("list feeds: %w", err)
	}
	return feeds, nil
}

// ListFeedReports is ListFeeds with article counts. It reads the whole articles table.
func (s *Store) ListFeedReports(ctx context.Context) ([]FeedReport, error) {
	var reports []FeedReport
	err := s.selectEnabledFeeds(ctx).
		Select("feeds.*, coalesce(article_count, 0) AS article_count, coalesce(full_text_count, 0) AS full_text_count").
		Joins(`LEFT JOIN (
			SELECT publisher_id, count(*) AS article_count, count(body_html) AS full_text_count
			FROM articles GROUP BY publisher_id
		) AS counts USING (publisher_id)`).
		Order("publisher_id").Scan(&reports).Error
	if err != nil {
		return nil, fmt.Errorf("list feed reports: %w", err)
	}
	return reports, nil
}

// ListDuePolls returns the ids of the publishers whose feed is due at now, longest overdue first.
func (s *Store) ListDuePolls(ctx context.Context, now time.Time) ([]string, error) {
	var publisherIDs []string
	err := s.selectEnabledFeeds(ctx).Where("poll_due_at <= ?", now).Order("poll_due_at").Pluck("publisher_id", &publisherIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list due polls: %w", err)
	}
	return publisherIDs, nil
}

// ClaimPoll reserves the feed of publisherID until leaseEnd. It returns false if the feed is not
// due at now, as it is for every concurrent caller but one, or if settingsHash is not the current one.
func (s *Store) ClaimPoll(ctx context.Context, publisherID, settingsHash string, now, leaseEnd time.Time) (Feed, bool, error) {
	var feed Feed
	result := s.db.WithContext(ctx).Model(&feed).Clauses(clause.Returning{}).
		Where("publisher_id = ? AND settings_hash = ? AND poll_due_at <= ?", publisherID, settingsHash, now).
		Update("poll_due_at", leaseEnd)
	if result.Error != nil {
		return Feed{}, false, fmt.Errorf("claim poll of %s: %w", publisherID, result.Error)
	}
	return feed, result.RowsAffected == 1, nil
}

// SavePoll records the outcome of a poll, unless the feed's settings have changed meanwhile.
func (s *Store) SavePoll(ctx context.Context, feed Feed) error {
	err := s.db.WithContext(ctx).Model(&feed).Where("settings_hash = ?", feed.SettingsHash).
		Select("*").Omit("publisher_id", "logo_due_at").Updates(feed).Error
	if err != nil {
		return fmt.Errorf("save poll of %s: %w", feed.PublisherID, err)
	}
	return nil
}

// ListDueLogos returns the ids of the publishers whose logo search is due at now.
func (s *Store) ListDueLogos(ctx context.Context, now time.Time) ([]string, error) {
	var publisherIDs []string
	if err := s.selectEnabledFeeds(ctx).Where("logo_due_at <= ?", now).Pluck("publisher_id", &publisherIDs).Error; err != nil {
		return nil, fmt.Errorf("list due logos: %w", err)
	}
	return publisherIDs, nil
}

// ClaimLogoSearch moves a logo search that is due at now to retryAt, and reports whether it was due.
func (s *Store) ClaimLogoSearch(ctx context.Context, publisherID string, now, retryAt time.Time) (bool, error) {
	result := s.db.WithContext(ctx).Model(&Feed{}).
		Where("publisher_id = ? AND logo_due_at <= ?", publisherID, now).Update("logo_due_at", retryAt)
	if result.Error != nil {
		return false, fmt.Errorf("claim logo search of %s: %w", publisherID, result.Error)
	}
	return result.RowsAffected == 1, nil
}

// SaveLogo sets the logo of publisherID and the time of the next search.
func (s *Store) SaveLogo(ctx context.Context, publisherID, imageID string, dueAt time.Time) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&Publisher{ID: publisherID}).Update("logo_id", imageID).Error; err != nil {
			return err
		}
		return tx.Model(&Feed{PublisherID: publisherID}).Update("logo_due_at", dueAt).Error
	})
	if err != nil {
		return fmt.Errorf("save logo of %s: %w", publisherID, err)
	}
	return nil
}

func (s *Store) selectEnabledFeeds(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Feed{}).Where("publisher_id IN (SELECT id FROM publishers WHERE enabled)")
}
