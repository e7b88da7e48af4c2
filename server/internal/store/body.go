package store

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"
)

// ListPublishersWithDuePages returns the ids of the enabled publishers that have an extraction due at now.
func (s *Store) ListPublishersWithDuePages(ctx context.Context, now time.Time) ([]string, error) {
	var publisherIDs []string
	err := s.selectEnabledFeeds(ctx).
		Where("pages_resume_at IS NULL OR pages_resume_at <= ?", now).
		Where("EXISTS (SELECT FROM feed_items WHERE feed_items.publisher_id = feeds.publisher_id AND page_due_at <= ?)", now).
		Pluck("publisher_id", &publisherIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list publishers with due pages: %w", err)
	}
	return publisherIDs, nil
}

// ClaimPage reserves until leaseEnd the newest article of publisherID whose extraction is due at now.
// It returns false if there is none. The attempt is counted here, so a page that kills the process
// is not tried for ever.
func (s *Store) ClaimPage(ctx context.Context, publisherID string, now, leaseEnd time.Time) (articleID string, isClaimed bool, err error) {
	result := s.db.WithContext(ctx).Raw(`
		UPDATE feed_items SET page_due_at = ?, page_attempt_count = page_attempt_count + 1
		WHERE article_id = (
			SELECT article_id FROM feed_items JOIN articles ON articles.id = article_id
			WHERE feed_items.publisher_id = ? AND page_due_at <= ?
				AND NOT EXISTS (SELECT FROM feeds WHERE feeds.publisher_id = feed_items.publisher_id AND pages_resume_at > ?)
			ORDER BY published_at DESC LIMIT 1
			FOR NO KEY UPDATE OF feed_items SKIP LOCKED
		)
		RETURNING article_id`, leaseEnd, publisherID, now, now).Scan(&articleID)
	if result.Error != nil {
		return "", false, fmt.Errorf("claim page of %s: %w", publisherID, result.Error)
	}
	return articleID, result.RowsAffected == 1, nil
}

// PausePages lets no extraction of publisherID start before resumeAt.
func (s *Store) PausePages(ctx context.Context, publisherID string, resumeAt time.Time) error {
	err := s.db.WithContext(ctx).Model(&Feed{PublisherID: publisherID}).Update("pages_resume_at", resumeAt).Error
	if err != nil {
		return fmt.Errorf("pause pages of %s: %w", publisherID, err)
	}
	return nil
}

// RemoveBodies cancels the extractions of the publishers in both lists. It removes the bodies that
// came from pages for feedOnlyIDs, and all bodies for summaryOnlyIDs.
func (s *Store) RemoveBodies(ctx context.Context, feedOnlyIDs, summaryOnlyIDs []string) error {
	if len(feedOnlyIDs)+len(summaryOnlyIDs) == 0 {
		return nil
	}
	err := s.WriteArticles(ctx, func(tx *gorm.DB, updatedAt time.Time) (bool, error) {
		result := tx.Exec(`
			WITH affected AS (
				UPDATE feed_items SET page_due_at = NULL, is_body_from_page = false, revision = revision + 1
				FROM articles
				WHERE articles.id = article_id AND articles.publisher_id = ANY (?)
					AND (is_body_from_page OR page_due_at IS NOT NULL OR (articles.publisher_id = ANY (?) AND body_html IS NOT NULL))
				RETURNING article_id
			)
			UPDATE articles SET body_html = NULL, body_status = 'unavailable', updated_at = ?
			WHERE id IN (SELECT article_id FROM affected) AND body_status <> 'unavailable'`,
			pq.StringArray(slices.Concat(feedOnlyIDs, summaryOnlyIDs)), pq.StringArray(summaryOnlyIDs), updatedAt)
		return result.RowsAffected > 0, result.Error
	})
	if err != nil {
		return fmt.Errorf("remove bodies: %w", err)
	}
	return nil
}
