package httpapi

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/maypok86/otter/v2"
	"golang.org/x/sync/semaphore"
)

const (
	// buildSlotCount bounds memory, at about 4 MB a build, and leaves database connections for other work.
	buildSlotCount = 6
	// entryOverheadBytes keeps many tiny responses from using more memory than their weight.
	entryOverheadBytes = 256
)

// responseKey holds everything that a response depends on. Each change to articles advances
// the clock, so a cached response is never stale, on any instance.
type responseKey struct {
	route   string
	baseURL string
	// input stands for whatever else the route's response depends on.
	input       string
	clockMillis int64
	useGzip     bool
}

// responseBuilder returns the value to send as JSON.
type responseBuilder func(context.Context) (any, error)

// responseCache keeps encoded responses, and bounds the memory of those being built.
type responseCache struct {
	// entries is nil if caching is off.
	entries         *otter.Cache[responseKey, encodedResponse]
	lastClockMillis atomic.Int64
	buildSlots      *semaphore.Weighted
}

func newResponseCache(maxBytes uint64) *responseCache {
	cache := &responseCache{buildSlots: semaphore.NewWeighted(buildSlotCount)}
	if maxBytes > 0 {
		cache.entries = otter.Must(&otter.Options[responseKey, encodedResponse]{
			MaximumWeight: maxBytes,
			Weigher: func(key responseKey, response encodedResponse) uint32 {
				return uint32(entryOverheadBytes + len(key.input) + len(response.body))
			},
		})
	}
	return cache
}

// getOrBuild returns the response of key. Concurrent requests for a missing one share one build.
func (r *responseCache) getOrBuild(ctx context.Context, key responseKey, build responseBuilder) (encodedResponse, error) {
	if r.entries == nil {
		return r.buildInSlot(ctx, key, build)
	}
	// No request can ask for a past clock value again, and its popular entries would displace new ones.
	if r.lastClockMillis.Swap(key.clockMillis) < key.clockMillis {
		r.entries.InvalidateAll()
	}
	return r.entries.Get(ctx, key, otter.LoaderFunc[responseKey, encodedResponse](
		func(ctx context.Context, _ responseKey) (encodedResponse, error) {
			ctx, cancel := detachContext(ctx)
			defer cancel()
			return r.buildInSlot(ctx, key, build)
		}))
}

func (r *responseCache) buildInSlot(ctx context.Context, key responseKey, build responseBuilder) (encodedResponse, error) {
	if err := r.buildSlots.Acquire(ctx, 1); err != nil {
		return encodedResponse{}, err
	}
	defer r.buildSlots.Release(1)
	value, err := build(ctx)
	if err != nil {
		return encodedResponse{}, err
	}
	return encodeResponse(value, key.useGzip)
}

// writeCachedJSON responds with the value of build, which may depend on the route, the base URL,
// input, and the articles as of clockTime or later.
func (a *api) writeCachedJSON(c *gin.Context, clockTime time.Time, input string, build responseBuilder) error {
	response, err := a.responses.getOrBuild(c.Request.Context(), responseKey{
		route:       c.FullPath(),
		baseURL:     a.ResolveBaseURL(c.Request),
		input:       input,
		clockMillis: clockTime.UnixMilli(),
		useGzip:     acceptsGzip(c.Request),
	}, build)
	if err != nil {
		return err
	}
	writeResponse(c, response)
	return nil
}

// readArticleClock lets concurrent requests share one query. The value can be one query's duration
// old, which is safe: a client that gets an earlier nextSince receives a change again, and skips none.
func (a *api) readArticleClock(ctx context.Context) (time.Time, error) {
	clockTime, err, _ := a.clockReads.Do("", func() (any, error) {
		ctx, cancel := detachContext(ctx)
		defer cancel()
		return a.Store.ReadArticleClock(ctx)
	})
	return clockTime.(time.Time), err
}

// detachContext is for work that requests share: the client that started it must not fail the others by disconnecting.
func detachContext(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
}
