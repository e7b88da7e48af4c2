package collector

import (
	"context"
	"time"
)

const (
	day = 24 * time.Hour

	// retentionPeriod counts from an article's publication.
	retentionPeriod = 30 * day
	// tombstoneLifetime counts from the last time that a feed listed the purged item.
	tombstoneLifetime = 60 * day

	purgeInterval = time.Hour
	purgeTimeout  = 30 * time.Minute
)

// purgeExpired deletes expired articles, their images, and tombstones that are no longer needed.
func (c *Collector) purgeExpired(ctx context.Context) error {
	now := c.now()
	cutoff := now.Add(-retentionPeriod)
	if err := c.store.PurgeArticles(ctx, cutoff, now); err != nil {
		return err
	}
	if err := c.store.DeleteTombstones(ctx, tombstoneLifetime); err != nil {
		return err
	}
	return c.media.DeleteExpired(ctx, cutoff)
}
