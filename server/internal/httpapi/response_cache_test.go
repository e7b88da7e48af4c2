package httpapi

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// countBuilds requests the response of key requestCount times, and returns how often it was built.
func countBuilds(t *testing.T, cache *responseCache, key responseKey, requestCount int) int {
	t.Helper()
	buildCount := 0
	for range requestCount {
		_, err := cache.getOrBuild(t.Context(), key, func(context.Context) (any, error) {
			buildCount++
			return strings.Repeat("a", 100_000), nil
		})
		require.NoError(t, err)
		cache.entries.CleanUp()
	}
	return buildCount
}

func TestPopularResponsesOfAPastClockValueDoNotKeepANewOneOut(t *testing.T) {
	cache := newResponseCache(1 << 20)
	for index := range 10 {
		countBuilds(t, cache, responseKey{input: fmt.Sprint(index), clockMillis: 1}, 20)
	}

	buildCount := countBuilds(t, cache, responseKey{clockMillis: 2}, 20)

	assert.Equal(t, 1, buildCount)
}

func TestFailedBuildIsNotCached(t *testing.T) {
	cache := newResponseCache(1 << 20)
	_, err := cache.getOrBuild(t.Context(), responseKey{}, func(context.Context) (any, error) { return nil, errors.New("outage") })
	require.Error(t, err)

	assert.Equal(t, 1, countBuilds(t, cache, responseKey{}, 1))
}
