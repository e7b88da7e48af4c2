package collector

import (
	"context"
	"errors"
	"slices"
	"time"

	"hortai/server/catalog"
	"hortai/server/internal/feedparser"
	"hortai/server/internal/store"
)

const (
	// ingestBatchSize bounds the time for which one feed keeps other article writers waiting.
	ingestBatchSize = 200
	// Each conflict means that another writer made progress, so few attempts are enough.
	maxIngestAttemptCount = 5
)

// ingestItems stores the new and the edited among items. It writes nothing for an unchanged item.
func (c *Collector) ingestItems(ctx context.Context, publisher catalog.Publisher, items []feedparser.Item, now time.Time) error {
	listings := buildListings(publisher.ID, items)
	var err error
	for range maxIngestAttemptCount {
		if err = c.ingestListings(ctx, publisher, listings, now); !errors.Is(err, store.ErrConflict) {
			break
		}
	}
	return err
}

func (c *Collector) ingestListings(ctx context.Context, publisher catalog.Publisher, listings []listing, now time.Time) error {
	matchesByKey, err := c.store.MatchKeys(ctx, listKeys(listings))
	if err != nil {
		return err
	}
	if err := c.store.RenewTombstones(ctx, listPurgedIDs(matchesByKey), now); err != nil {
		return err
	}
	resolutions := resolveListings(publisher.ID, listings, matchesByKey, now.Add(-retentionPeriod))
	for batch := range slices.Chunk(resolutions, ingestBatchSize) {
		changes, err := c.planChanges(ctx, publisher, batch, now)
		if err != nil {
			return err
		}
		if err := c.applyChanges(ctx, changes); err != nil {
			return err
		}
	}
	return nil
}

func (c *Collector) planChanges(ctx context.Context, publisher catalog.Publisher, resolutions []resolution, now time.Time) (store.ChangeSet, error) {
	var changes store.ChangeSet
	settingsHash := hashSettings(publisher)
	for _, resolved := range resolutions {
		changes.Keys = append(changes.Keys, resolved.newKeys...)
		fingerprint := computeFingerprint(resolved.item, settingsHash)
		if resolved.match.IsPurged || fingerprint == resolved.match.Fingerprint {
			continue
		}

		entry, err := c.getOrCreateEntry(ctx, resolved, now)
		if err != nil {
			return store.ChangeSet{}, err
		}
		if resolved.isLinkTaken {
			resolved.item.Link = entry.Article.Link
		}
		entry.Item.Fingerprint = fingerprint
		applyFeedItem(&entry, resolved.item, publisher.BodyMode, now)
		deriveFields(&entry, publisher, c.catalog.Taxonomy)
		changes.Images = append(changes.Images, redirectImages(&entry)...)
		if resolved.isNew {
			changes.Inserts = append(changes.Inserts, entry)
		} else {
			changes.Updates = append(changes.Updates, entry)
		}
	}
	return changes, nil
}

func (c *Collector) getOrCreateEntry(ctx context.Context, resolved resolution, now time.Time) (store.Entry, error) {
	if resolved.isNew {
		return newEntry(resolved.match.ArticleID, resolved.match.PublisherID, resolved.item.PublishedAt, now), nil
	}
	return c.store.GetEntry(ctx, resolved.match.ArticleID)
}

func listPurgedIDs(matchesByKey map[string]store.KeyMatch) []string {
	var articleIDs []string
	for _, match := range matchesByKey {
		if match.IsPurged {
			articleIDs = append(articleIDs, match.ArticleID)
		}
	}
	return articleIDs
}
