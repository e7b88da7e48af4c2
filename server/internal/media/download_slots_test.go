package media

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func occupySlots(t *testing.T, publisherID string) *downloadSlots {
	t.Helper()
	slots := newDownloadSlots()
	for range maxPublisherDownloadCount {
		_, err := slots.acquire(t.Context(), publisherID)
		require.NoError(t, err)
	}
	return slots
}

func TestWaitForASlotTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		slots := occupySlots(t, "slow")
		startTime := time.Now()

		_, err := slots.acquire(t.Context(), "slow")

		require.ErrorIs(t, err, context.DeadlineExceeded)
		assert.Equal(t, slotTimeout, time.Since(startTime))
	})
}

func TestFullQueueRefusesWithoutWaiting(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		slots := occupySlots(t, "slow")
		for range maxPublisherQueueLength {
			go func() { _, _ = slots.acquire(t.Context(), "slow") }()
		}
		synctest.Wait()

		_, err := slots.acquire(t.Context(), "slow")

		assert.ErrorContains(t, err, "already waiting")
	})
}
