// Package media serves the images recorded during collection, re-encoded at a few fixed widths,
// so that phones never contact an outlet. The first request for an image downloads it and stores every width.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"regexp"
	"time"

	"golang.org/x/sync/singleflight"

	"hortai/server/internal/fetcher"
	"hortai/server/internal/store"
)

const (
	// creationTimeout exceeds the wait for a slot plus the fetcher's timeout, so that a timeout is still recorded.
	creationTimeout       = time.Minute
	temporaryFailureDelay = time.Minute
	permanentFailureDelay = time.Hour
	deletionBatchSize     = 200
)

// ErrNotFound reports an image that was not recorded, has expired, or is not usable at its outlet.
var ErrNotFound = errors.New("image not found")

// An id becomes part of a file name, so it must have the form that store.DeriveID gives it.
var idPattern = regexp.MustCompile(`^[a-z2-7]{20}$`)

// Service returns and expires images. It is safe for concurrent use.
type Service struct {
	store   *store.Store
	fetcher *fetcher.Fetcher
	storage Storage
	encoder encoder

	creations singleflight.Group
	slots     *downloadSlots
	outages   outages
}

// NewService returns a Service that keeps its files in storage.
func NewService(database *store.Store, client *fetcher.Fetcher, storage Storage) *Service {
	return &Service{
		store:   database,
		fetcher: client,
		storage: storage,
		encoder: newEncoder(),
		slots:   newDownloadSlots(),
	}
}

// GetImage returns image id, at most width pixels wide, encoded as ContentType.
// An error other than ErrNotFound is temporary.
func (s *Service) GetImage(ctx context.Context, id string, width int) ([]byte, error) {
	if !idPattern.MatchString(id) || !IsSupportedWidth(width) {
		return nil, ErrNotFound
	}
	fileName := formatFileName(id, width)
	if content, err := s.storage.ReadFile(ctx, fileName); !errors.Is(err, fs.ErrNotExist) {
		return content, err
	}

	// Concurrent requests for any width share one creation. It outlives them, so that a retry finds the file.
	results := s.creations.DoChan(id, func() (any, error) {
		creationCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), creationTimeout)
		defer cancel()
		// Another creation may have finished since the read above.
		if _, err := s.storage.ReadFile(creationCtx, fileName); !errors.Is(err, fs.ErrNotExist) {
			return nil, err
		}
		return nil, s.createFiles(creationCtx, id)
	})
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case result := <-results:
		if result.Err != nil {
			return nil, result.Err
		}
		return s.storage.ReadFile(ctx, fileName)
	}
}

// DeleteExpired deletes the images, other than logos, that no article published since cutoff shows.
func (s *Service) DeleteExpired(ctx context.Context, cutoff time.Time) error {
	for {
		ids, err := s.store.ListExpiredImageIDs(ctx, cutoff, deletionBatchSize)
		if err != nil || len(ids) == 0 {
			return err
		}
		// Files go first: after an interruption, the remaining rows name what is left to delete.
		for _, id := range ids {
			for width := range variantsByWidth {
				if err := s.storage.DeleteFile(ctx, formatFileName(id, width)); err != nil {
					return fmt.Errorf("delete image %s: %w", id, err)
				}
			}
		}
		if err := s.store.DeleteExpiredImages(ctx, ids, cutoff); err != nil {
			return err
		}
	}
}

func (s *Service) createFiles(ctx context.Context, id string) error {
	image, isRecorded, err := s.store.FindImage(ctx, id)
	if err != nil {
		return err
	}
	if !isRecorded {
		return ErrNotFound
	}
	if image.RetryAt != nil && time.Now().Before(*image.RetryAt) {
		return wrapFailure(fmt.Errorf("download of image %s failed recently", id), image.IsNotFound)
	}

	contentsByWidth, err := s.downloadVariants(ctx, image)
	if err != nil {
		return err
	}
	for width, content := range contentsByWidth {
		if err := s.storage.WriteFile(ctx, formatFileName(id, width), content); err != nil {
			return fmt.Errorf("store image %s: %w", id, err)
		}
	}
	return nil
}

func (s *Service) downloadVariants(ctx context.Context, image store.Image) (map[int][]byte, error) {
	releaseSlots, err := s.slots.acquire(ctx, image.PublisherID)
	if err != nil {
		return nil, fmt.Errorf("wait to download image %s: %w", image.ID, err)
	}
	defer releaseSlots()
	// The check follows the wait, during which the outage may have begun.
	if s.outages.isSuspended(image.SourceURL, time.Now()) {
		return nil, fmt.Errorf("downloads from the host of image %s are suspended after repeated failures", image.ID)
	}

	response, err := s.fetcher.FetchImage(ctx, image.SourceURL)
	if err != nil {
		return nil, s.recordFailure(ctx, image, err)
	}
	s.outages.clearFailures(image.SourceURL)
	contentsByWidth, err := s.encoder.encodeVariants(ctx, response.Body)
	if errors.Is(err, errUnusableImage) {
		return nil, s.recordFailure(ctx, image, err)
	}
	return contentsByWidth, err
}

// recordFailure keeps readers' requests for a broken image from reaching the outlet again and again.
func (s *Service) recordFailure(ctx context.Context, image store.Image, cause error) error {
	statusError, hasStatus := errors.AsType[*fetcher.StatusError](cause)
	isPermanent := fetcher.IsPermanent(cause) || errors.Is(cause, errUnusableImage)
	isNotFound := isPermanent || (hasStatus && statusError.StatusCode == http.StatusNotFound)

	now := time.Now()
	retryAt := now.Add(max(temporaryFailureDelay, fetcher.GetRetryAfter(cause, now)))
	if isPermanent {
		retryAt = now.Add(permanentFailureDelay)
	}
	if !isNotFound {
		s.outages.addFailure(image.SourceURL, retryAt)
	}
	if err := s.store.SaveImageFailure(ctx, image.ID, retryAt, isNotFound); err != nil {
		return errors.Join(cause, err)
	}
	return wrapFailure(cause, isNotFound)
}

func wrapFailure(cause error, isNotFound bool) error {
	if isNotFound {
		return fmt.Errorf("%w: %w", ErrNotFound, cause)
	}
	return cause
}

// formatFileName spreads the files over 1,024 subdirectories.
func formatFileName(id string, width int) string {
	return fmt.Sprintf("%s/%s-%d.jpg", id[:2], id, width)
}
