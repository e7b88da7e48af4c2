package media

import (
	"context"
	"fmt"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
)

const (
	// These bound the memory held by downloads, and the share of it that one slow outlet can take.
	maxDownloadCount          = 12
	maxPublisherDownloadCount = 2
	// These bound the requests that wait behind a slow outlet.
	maxPublisherQueueLength = 100
	slotTimeout             = 10 * time.Second
)

// downloadSlots limits concurrent downloads, in total and for each publisher.
type downloadSlots struct {
	total *semaphore.Weighted
	// byPublisherID holds a publisherSlots for each publisher.
	byPublisherID sync.Map
}

type publisherSlots struct {
	queued  *semaphore.Weighted
	running *semaphore.Weighted
}

func newDownloadSlots() *downloadSlots {
	return &downloadSlots{total: semaphore.NewWeighted(maxDownloadCount)}
}

func (d *downloadSlots) acquire(ctx context.Context, publisherID string) (release func(), err error) {
	value, _ := d.byPublisherID.LoadOrStore(publisherID, publisherSlots{
		queued:  semaphore.NewWeighted(maxPublisherQueueLength),
		running: semaphore.NewWeighted(maxPublisherDownloadCount),
	})
	publisher := value.(publisherSlots)
	if !publisher.queued.TryAcquire(1) {
		return nil, fmt.Errorf("%d images of publisher %s are already waiting", maxPublisherQueueLength, publisherID)
	}
	defer publisher.queued.Release(1)

	ctx, cancel := context.WithTimeout(ctx, slotTimeout)
	defer cancel()
	if err := publisher.running.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	if err := d.total.Acquire(ctx, 1); err != nil {
		publisher.running.Release(1)
		return nil, err
	}
	return func() {
		d.total.Release(1)
		publisher.running.Release(1)
	}, nil
}
