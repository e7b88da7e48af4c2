package collector

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"math/rand/v2"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"hortai/server/catalog"
	"hortai/server/internal/feedparser"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/store"
)

const (
	// A failing feed is never given up, because outlets block and unblock clients for days at a time.
	maxPollBackoff     = time.Hour
	maxErrorTextLength = 300
	pollSaveTimeout    = 10 * time.Second
)

// pollFeed ingests the feed of publisher if it is due, and schedules its next poll.
func (c *Collector) pollFeed(ctx context.Context, publisher catalog.Publisher) error {
	now := c.now()
	feed, isClaimed, err := c.store.ClaimPoll(ctx, publisher.ID, hashSettings(publisher), now, now.Add(c.schedule.Lease))
	if err != nil || !isClaimed {
		return err
	}

	updatedFeed, err := c.readFeed(ctx, publisher, feed)
	switch {
	case errors.Is(ctx.Err(), context.Canceled):
		// A shutdown is not the feed's failure. The poll is repeated when its lease ends.
		return ctx.Err()
	case errors.Is(err, fetcher.ErrOverloaded):
		// Neither is the backlog of a first start, when every feed is due at once.
		return err
	case err != nil:
		c.logger.Warn("feed poll failed", "publisherId", publisher.ID, "error", err)
		feed = c.markFailure(feed, err)
	default:
		feed = c.markSuccess(updatedFeed)
	}

	// A poll that ran out of time must be recorded too.
	saveCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pollSaveTimeout)
	defer cancel()
	return c.store.SavePoll(saveCtx, feed)
}

// readFeed returns feed with the validators of the document only after its items are stored.
// Saved any earlier, they would hide the items of an interrupted poll behind a 304.
func (c *Collector) readFeed(ctx context.Context, publisher catalog.Publisher, feed store.Feed) (store.Feed, error) {
	validators := fetcher.Validators{ETag: feed.ETag, LastModified: feed.LastModified}
	response, err := c.fetcher.FetchFeed(ctx, publisher.FeedURL, validators)
	if err != nil || response.IsNotModified {
		return feed, err
	}
	defer response.Release()

	if documentHash := hashDocument(response); documentHash != feed.DocumentHash {
		now := c.now()
		if err := c.ingestDocument(ctx, publisher, response, now); err != nil {
			if ctx.Err() != nil {
				// The outlet has answered in time, so the lease was spent behind other feeds.
				err = fmt.Errorf("%w: %w", fetcher.ErrOverloaded, err)
			}
			return feed, err
		}
		feed.DocumentHash, feed.LastParsedAt = documentHash, &now
	}
	feed.ETag = omitInvalidText(response.Validators.ETag)
	feed.LastModified = omitInvalidText(response.Validators.LastModified)
	return feed, nil
}

func (c *Collector) ingestDocument(ctx context.Context, publisher catalog.Publisher, response fetcher.Response, now time.Time) error {
	// The slot is taken after the download, so a slow outlet holds none.
	if err := c.parseSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer c.parseSlots.Release(1)
	items, err := parseFeed(response, now)
	if err != nil {
		return err
	}
	return c.ingestItems(ctx, publisher, items, now)
}

func parseFeed(response fetcher.Response, now time.Time) ([]feedparser.Item, error) {
	return feedparser.Parse(response.Body, feedparser.Options{FeedURL: response.URL, ContentType: response.ContentType, Now: now})
}

// hashDocument covers every input of parseFeed but the time.
func hashDocument(response fetcher.Response) string {
	bodyDigest := sha256.Sum256(response.Body)
	return store.DeriveID(response.URL, response.ContentType, hex.EncodeToString(bodyDigest[:]))
}

func (c *Collector) markSuccess(feed store.Feed) store.Feed {
	now := c.now()
	// The jitter spreads the polls of feeds that were added together.
	jitter := rand.N(c.schedule.PollInterval/10 + 1) //nolint:gosec // The value protects nothing.
	feed.PollDueAt = now.Add(c.schedule.PollInterval + jitter)
	feed.FailureCount = 0
	feed.LastSuccessAt = &now
	return feed
}

func (c *Collector) markFailure(feed store.Feed, cause error) store.Feed {
	now := c.now()
	feed.FailureCount++
	backoff := computeBackoff(c.schedule.PollInterval, feed.FailureCount)
	feed.PollDueAt = now.Add(max(backoff, fetcher.GetRetryAfter(cause, now)))
	feed.LastError = formatErrorText(cause)
	feed.LastErrorAt = &now
	return feed
}

// computeBackoff doubles interval for each failure after the first.
func computeBackoff(interval time.Duration, failureCount int) time.Duration {
	backoff := interval
	for range failureCount - 1 {
		if backoff *= 2; backoff >= maxPollBackoff {
			return max(interval, maxPollBackoff)
		}
	}
	return backoff
}

// formatErrorText returns one bounded, printable line, although an error may quote an outlet's bytes.
func formatErrorText(err error) string {
	characters := []rune(strings.Join(strings.FieldsFunc(err.Error(), isSeparator), " "))
	return string(characters[:min(len(characters), maxErrorTextLength)])
}

func isSeparator(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character)
}

// omitInvalidText drops a header value that PostgreSQL would reject.
func omitInvalidText(value string) string {
	if !utf8.ValidString(value) {
		return ""
	}
	return value
}
