package collector

import (
	"context"

	"hortai/server/catalog"
	"hortai/server/internal/store"
)

// ApplyCatalog makes the database reflect the catalog: it adds and disables publishers, and removes
// the stored bodies that a publisher's bodyMode no longer permits.
func (c *Collector) ApplyCatalog(ctx context.Context) error {
	now := c.now()
	var publishers []store.Publisher
	var feeds []store.Feed
	idsByBodyMode := map[catalog.BodyMode][]string{}
	for _, publisher := range c.catalog.Publishers {
		publishers = append(publishers, store.Publisher{
			ID:       publisher.ID,
			Name:     publisher.Name,
			Language: publisher.Language,
			FeedURL:  publisher.FeedURL,
			Enabled:  !publisher.IsDisabled,
			AddedAt:  now,
		})
		feeds = append(feeds, store.Feed{
			PublisherID:  publisher.ID,
			SettingsHash: hashSettings(publisher),
			PollDueAt:    now,
			LogoDueAt:    now,
		})
		idsByBodyMode[publisher.BodyMode] = append(idsByBodyMode[publisher.BodyMode], publisher.ID)
	}

	if err := c.store.SyncPublishers(ctx, publishers); err != nil {
		return err
	}
	if err := c.store.SyncFeeds(ctx, feeds); err != nil {
		return err
	}
	return c.store.RemoveBodies(ctx, idsByBodyMode[catalog.BodyModeFeed], idsByBodyMode[catalog.BodyModeSummary])
}

// hashSettings covers every setting that affects what is collected.
func hashSettings(publisher catalog.Publisher) string {
	return store.DeriveID(append([]string{
		publisher.FeedURL, publisher.SiteURL, publisher.LogoURL,
		string(publisher.BodyMode), publisher.DefaultRubricID, publisher.BodySelector,
	}, publisher.RemoveSelectors...)...)
}
