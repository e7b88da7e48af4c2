// Package media serves the images recorded during collection, re-encoded at a few fixed widths,
// so that phones never contact an outlet. Each width is made on its first request and then stored.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"regexp"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"

	"hortai/server/internal/fetcher"
	"hortai/server/internal/store"
)

const (
	// These bound the memory held by downloads, and the share of it that one slow outlet can take.
	maxDownloadCount          = 12
	maxPublisherDownloadCount = 2

	creationTimeout       = 30 * time.Second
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

	creations     singleflight.Group
	downloadSlots *semaphore.Weighted
	// slotsByPublisherID holds a *semaphore.Weighted for each publisher.
	slotsByPublisherID sync.Map
}

// NewService returns a Service that keeps its files in storage.
func NewService(database *store.Store, client *fetcher.Fetcher, storage Storage) *Service {
	return &Service{
		store:         database,
		fetcher:       client,
		storage:       storage,
		encoder:       newEncoder(),
		downloadSlots: semaphore.NewWeighted(maxDownloadCount),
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

	// Concurrent requests share one creation. It outlives them, so that a retry finds the file.
	results := s.creations.DoChan(fileName, func() (any, error) {
		creationCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), creationTimeout)
		defer cancel()
		// Another creation may have finished since the read above.
		if content, err := s.storage.ReadFile(creationCtx, fileName); !errors.Is(err, fs.ErrNotExist) {
			return content, err
		}
		return s.createFile(creationCtx, id, width)
	})
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case result := <-results:
		content, _ := result.Val.([]byte)
		return content, result.Err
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

func (s *Service) createFile(ctx context.Context, id string, width int) ([]byte, error) {
	image, isRecorded, err := s.store.FindImage(ctx, id)
	if err != nil {
		return nil, err
	}
	if !isRecorded {
		return nil, ErrNotFound
	}
	if image.RetryAt != nil && time.Now().Before(*image.RetryAt) {
		return nil, wrapFailure(fmt.Errorf("download of image %s failed recently", id), image.IsNotFound)
	}

	releaseSlots, err := s.acquireDownloadSlots(ctx, image.PublisherID)
	if err != nil {
		return nil, fmt.Errorf("wait to download image %s: %w", id, err)
	}
	defer releaseSlots()
	content, err := s.downloadVariant(ctx, image.SourceURL, width)
	if err != nil {
		return nil, s.recordFailure(ctx, id, err)
	}
	if err := s.storage.WriteFile(ctx, formatFileName(id, width), content); err != nil {
		return nil, fmt.Errorf("store image %s: %w", id, err)
	}
	return content, nil
}

func (s *Service) acquireDownloadSlots(ctx context.Context, publisherID string) (release func(), err error) {
	value, _ := s.slotsByPublisherID.LoadOrStore(publisherID, semaphore.NewWeighted(maxPublisherDownloadCount))
	publisherSlots := value.(*semaphore.Weighted)
	if err := publisherSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	if err := s.downloadSlots.Acquire(ctx, 1); err != nil {
		publisherSlots.Release(1)
		return nil, err
	}
	return func() {
		s.downloadSlots.Release(1)
		publisherSlots.Release(1)
	}, nil
}

func (s *Service) downloadVariant(ctx context.Context, sourceURL string, width int) ([]byte, error) {
	response, err := s.fetcher.FetchImage(ctx, sourceURL)
	if err != nil {
		return nil, err
	}
	return s.encoder.encodeVariant(ctx, response.Body, width)
}

// recordFailure keeps readers' requests for a broken image from reaching the outlet again and again.
func (s *Service) recordFailure(ctx context.Context, id string, cause error) error {
	statusError, hasStatus := errors.AsType[*fetcher.StatusError](cause)
	isMissing := hasStatus && statusError.StatusCode == http.StatusNotFound
	isPermanent := fetcher.IsPermanent(cause) || errors.Is(cause, errUnusableImage)

	now := time.Now()
	delay := max(temporaryFailureDelay, fetcher.GetRetryAfter(cause, now))
	if isPermanent {
		delay = permanentFailureDelay
	}
	if err := s.store.SaveImageFailure(ctx, id, now.Add(delay), isPermanent || isMissing); err != nil {
		return errors.Join(cause, err)
	}
	return wrapFailure(cause, isPermanent || isMissing)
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
