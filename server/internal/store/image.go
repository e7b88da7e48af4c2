package store

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const expiredImageCondition = "published_at < ? AND NOT EXISTS (SELECT FROM publishers WHERE logo_id = images.id)"

// Image is a row of the images table.
type Image struct {
	ID          string
	PublisherID string
	SourceURL   string
	// PublishedAt is the publication time of the newest article that shows the image.
	PublishedAt time.Time
	// RetryAt is the earliest time of the next download after a failed one.
	RetryAt    *time.Time
	IsNotFound bool
}

// NewImage returns the record of the image at sourceURL, with an id derived from that URL.
func NewImage(publisherID, sourceURL string, publishedAt time.Time) Image {
	return Image{ID: DeriveID(sourceURL), PublisherID: publisherID, SourceURL: sourceURL, PublishedAt: publishedAt}
}

// RecordImage stores an image that belongs to no article.
func (s *Store) RecordImage(ctx context.Context, image Image) error {
	if err := upsertImages(s.db.WithContext(ctx), []Image{image}); err != nil {
		return fmt.Errorf("record image %s: %w", image.ID, err)
	}
	return nil
}

// FindImage returns the image with id, and false if none was recorded.
func (s *Store) FindImage(ctx context.Context, id string) (Image, bool, error) {
	var image Image
	result := s.db.WithContext(ctx).Where("id = ?", id).Find(&image)
	if result.Error != nil {
		return Image{}, false, fmt.Errorf("find image %s: %w", id, result.Error)
	}
	return image, result.RowsAffected == 1, nil
}

// SaveImageFailure records a failed download of the image with id.
func (s *Store) SaveImageFailure(ctx context.Context, id string, retryAt time.Time, isNotFound bool) error {
	err := s.db.WithContext(ctx).Model(&Image{ID: id}).
		Updates(map[string]any{"retry_at": retryAt, "is_not_found": isNotFound}).Error
	if err != nil {
		return fmt.Errorf("save failure of image %s: %w", id, err)
	}
	return nil
}

// ListExpiredImageIDs returns at most rowLimit images that no logo and no article published since cutoff shows.
func (s *Store) ListExpiredImageIDs(ctx context.Context, cutoff time.Time, rowLimit int) ([]string, error) {
	var ids []string
	if err := s.db.WithContext(ctx).Model(&Image{}).Where(expiredImageCondition, cutoff).Limit(rowLimit).Pluck("id", &ids).Error; err != nil {
		return nil, fmt.Errorf("list expired images: %w", err)
	}
	return ids, nil
}

// DeleteExpiredImages deletes the images among ids that are still expired at cutoff.
func (s *Store) DeleteExpiredImages(ctx context.Context, ids []string, cutoff time.Time) error {
	err := s.db.WithContext(ctx).Where("id = ANY (?)", pq.StringArray(ids)).Where(expiredImageCondition, cutoff).Delete(&Image{}).Error
	if err != nil {
		return fmt.Errorf("delete expired images: %w", err)
	}
	return nil
}

func upsertImages(tx *gorm.DB, images []Image) error {
	images = slices.SortedFunc(slices.Values(images), func(first, second Image) int {
		return cmp.Or(strings.Compare(first.ID, second.ID), second.PublishedAt.Compare(first.PublishedAt))
	})
	// ON CONFLICT rejects a statement that names one row twice.
	images = slices.CompactFunc(images, func(first, second Image) bool { return first.ID == second.ID })
	keepNewest := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"published_at"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("images.published_at < excluded.published_at")}},
	}
	return insertRows(tx.Clauses(keepNewest).Session(&gorm.Session{}), images)
}
