package httpapi

import (
	"context"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/sync/semaphore"
)

const (
	// buildSlotCount bounds memory, at about 4 MB a build, and leaves database connections for other work.
	buildSlotCount = 6
	// pageLifetime frees the pages of past clock values, which no request can ask for again.
	pageLifetime = time.Minute
	// entryOverheadBytes keeps many tiny pages from using more memory than their weight.
	entryOverheadBytes = 256
)

// pageKey holds everything that a page of articles depends on. Each change to articles advances
// the clock, so a cached page is never stale, on any instance.
type pageKey struct {
	baseURL     string
	queryString string
	clockMillis int64
	useGzip     bool
}

type pageBuilder func(context.Context) (encodedResponse, error)

// pageCache keeps encoded pages, and bounds the memory of those being built.
type pageCache struct {
	// entries is nil if caching is off.
	entries    *otter.Cache[pageKey, encodedResponse]
	buildSlots *semaphore.Weighted
}

func newPageCache(maxBytes uint64) *pageCache {
	cache := &pageCache{buildSlots: semaphore.NewWeighted(buildSlotCount)}
	if maxBytes > 0 {
		cache.entries = otter.Must(&otter.Options[pageKey, encodedResponse]{
			MaximumWeight: maxBytes,
			Weigher: func(key pageKey, response encodedResponse) uint32 {
				return uint32(entryOverheadBytes + len(key.queryString) + len(response.body))
			},
			ExpiryCalculator: otter.ExpiryCreating[pageKey, encodedResponse](pageLifetime),
		})
	}
	return cache
}

// getOrBuild returns the page of key. Concurrent requests for a missing page share one build.
func (p *pageCache) getOrBuild(ctx context.Context, key pageKey, build pageBuilder) (encodedResponse, error) {
	if p.entries == nil {
		return p.buildInSlot(ctx, build)
	}
	return p.entries.Get(ctx, key, otter.LoaderFunc[pageKey, encodedResponse](
		func(ctx context.Context, _ pageKey) (encodedResponse, error) {
			// The client that started a shared build must not fail the others by disconnecting.
			ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
			defer cancel()
			return p.buildInSlot(ctx, build)
		}))
}

func (p *pageCache) buildInSlot(ctx context.Context, build pageBuilder) (encodedResponse, error) {
	if err := p.buildSlots.Acquire(ctx, 1); err != nil {
		return encodedResponse{}, err
	}
	defer p.buildSlots.Release(1)
	return build(ctx)
}
