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

func TestEachResponseIsBuiltOncePerClockValueWhenOnlyCurrentOnesFit(t *testing.T) {
	const clockValueCount, queryCount = 5, 10
	cache := newResponseCache(1 << 20)

	buildCount := 0
	for clockMillis := range int64(clockValueCount) {
		for index := range queryCount {
			buildCount += countBuilds(t, cache, responseKey{input: fmt.Sprint(index), clockMillis: clockMillis}, 30)
		}
	}

	assert.Equal(t, clockValueCount*queryCount, buildCount)
}

func TestFailedBuildIsNotCached(t *testing.T) {
	cache := newResponseCache(1 << 20)
	_, err := cache.getOrBuild(t.Context(), responseKey{}, func(context.Context) (any, error) { return nil, errors.New("outage") })
	require.Error(t, err)

	assert.Equal(t, 1, countBuilds(t, cache, responseKey{}, 1))
}
