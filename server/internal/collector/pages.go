package collector

import (
	"context"
	"errors"
	"time"

	"hortai/server/catalog"
	"hortai/server/internal/extractor"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/store"
)

// pageRetryDelays are the delays after the first, second and third failed download of a page.
var pageRetryDelays = []time.Duration{time.Minute, 5 * time.Minute, 25 * time.Minute}

// extractPages extracts the due pages of publisher one at a time, newest first.
func (c *Collector) extractPages(ctx context.Context, publisher catalog.Publisher) error {
	if publisher.BodyMode != catalog.BodyModePage {
		return nil
	}
	// The last page needs the rest of the lease for two slow requests: robots.txt and itself.
	// Pages that remain get a new task, behind those of other publishers.
	lastStart := time.Now().Add(c.schedule.Lease / 4)
	for time.Now().Before(lastStart) {
		now := c.now()
		articleID, isClaimed, err := c.store.ClaimPage(ctx, publisher.ID, now, now.Add(c.schedule.Lease))
		if err != nil || !isClaimed {
			return err
		}
		// After a conflict the result is obsolete: an edit has scheduled the page again, or the article is gone.
		if err := c.extractPage(ctx, publisher, articleID); err != nil && !errors.Is(err, store.ErrConflict) {
			return err
		}
	}
	return nil
}

func (c *Collector) extractPage(ctx context.Context, publisher catalog.Publisher, articleID string) error {
	entry, err := c.store.GetEntry(ctx, articleID)
	if err != nil || entry.Item.PageDueAt == nil {
		return err
	}
	entry.Item.PageDueAt = nil
	// The count passes the limit when the last attempt ended without recording its outcome.
	if entry.Item.PageAttemptCount <= len(pageRetryDelays)+1 {
		if err := c.attemptPage(ctx, publisher, &entry); err != nil {
			return err
		}
	}
	deriveFields(&entry, publisher, c.catalog.Taxonomy)
	images := redirectImages(&entry)
	return c.applyChanges(ctx, store.ChangeSet{Updates: []store.Entry{entry}, Images: images})
}

// attemptPage updates entry with the page's content, or with the time of another attempt.
func (c *Collector) attemptPage(ctx context.Context, publisher catalog.Publisher, entry *store.Entry) error {
	response, err := c.fetcher.FetchPage(ctx, entry.Article.Link)
	if err != nil {
		c.logger.Info("page download failed", "publisherId", publisher.ID, "articleId", entry.Article.ID, "error", err)
		return c.scheduleRetry(ctx, &entry.Item, err)
	}
	defer response.Release()
	page, err := extractor.Extract(response.Body, extractor.Options{
		PageURL:         response.URL,
		ContentType:     response.ContentType,
		BodySelector:    publisher.BodySelector,
		RemoveSelectors: publisher.RemoveSelectors,
		Title:           entry.Article.Title,
		LeadImageURL:    entry.Item.FeedMetadata.ImageURL,
	})
	if err != nil || page.BodyHTML == "" {
		c.logger.Info("page has no article text", "publisherId", publisher.ID, "articleId", entry.Article.ID, "error", err)
	}
	applyPage(entry, page)
	return nil
}

func (c *Collector) scheduleRetry(ctx context.Context, item *store.FeedItem, cause error) error {
	now := c.now()
	if attemptIndex := item.PageAttemptCount - 1; !fetcher.IsPermanent(cause) && attemptIndex < len(pageRetryDelays) {
		item.PageDueAt = new(now.Add(pageRetryDelays[max(attemptIndex, 0)]))
	}
	// Retry-After speaks for the whole site, not for one page.
	if delay := fetcher.GetRetryAfter(cause, now); delay > 0 {
		return c.store.PausePages(ctx, item.PublisherID, now.Add(delay))
	}
	return nil
}

// applyPage copies page into entry. A failed extraction does not replace the results of an earlier one.
func applyPage(entry *store.Entry, page extractor.Page) {
	if page.BodyHTML != "" {
		entry.Article.BodyHTML = &page.BodyHTML
		entry.Item.IsBodyFromPage = true
	} else if entry.Item.IsBodyFromPage {
		return
	}
	entry.Item.PageMetadata = store.ItemMetadata{Tags: page.Tags, ImageURL: page.ImageURL}
	if page.Section != "" {
		entry.Item.PageMetadata.Categories = []string{page.Section}
	}
}
