// Package collector turns the catalog's feeds into stored articles: it polls the feeds, extracts
// full text from article pages, finds logos and purges what has expired.
//
// All state, due times included, is in PostgreSQL. Work is claimed with a lease and is idempotent,
// so any number of instances may run, and any of them may be killed at any moment.
package collector

import (
	"context"
	"log/slog"
	"time"

	"golang.org/x/sync/semaphore"

	"hortai/server/catalog"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/jobs"
	"hortai/server/internal/media"
	"hortai/server/internal/store"
)

// A worker serves one publisher at a time and is cheap while it waits for the network: the fetcher
// limits how many hold a document in memory. With a worker for every feed, hanging ones delay no other.
const (
	pollWorkerCount = 1000
	pageWorkerCount = 64
	logoWorkerCount = 4
)

// Writers hold a database connection while they wait for the article clock. The API needs the others.
const maxWriterCount = 4

// A feed takes several times its size in memory from parsing until it is stored.
const maxParsedFeedCount = 6

// Schedule holds the collector's intervals.
type Schedule struct {
	// PollInterval is the time between polls of a healthy feed.
	PollInterval time.Duration
	// ScanInterval is the time between searches for due work.
	ScanInterval time.Duration
	// Lease limits one poll or one run of extractions. After it, unfinished work is due again.
	Lease time.Duration
}

// DefaultSchedule is the production Schedule.
var DefaultSchedule = Schedule{PollInterval: 5 * time.Minute, ScanInterval: time.Second, Lease: time.Minute}

// Dependencies are the services that a Collector uses. All are required.
type Dependencies struct {
	Store   *store.Store
	Catalog *catalog.Catalog
	Fetcher *fetcher.Fetcher
	Media   *media.Service
	Logger  *slog.Logger
	Now     func() time.Time
}

// Collector provides the collection jobs.
type Collector struct {
	store    *store.Store
	catalog  *catalog.Catalog
	fetcher  *fetcher.Fetcher
	media    *media.Service
	logger   *slog.Logger
	now      func() time.Time
	schedule Schedule

	parseSlots *semaphore.Weighted
	writeSlots *semaphore.Weighted
}

// New returns a Collector. Call ApplyCatalog before running its jobs.
func New(dependencies Dependencies, schedule Schedule) *Collector {
	return &Collector{
		store:    dependencies.Store,
		catalog:  dependencies.Catalog,
		fetcher:  dependencies.Fetcher,
		media:    dependencies.Media,
		logger:   dependencies.Logger,
		now:      func() time.Time { return dependencies.Now().UTC().Truncate(time.Millisecond) },
		schedule: schedule,

		parseSlots: semaphore.NewWeighted(maxParsedFeedCount),
		writeSlots: semaphore.NewWeighted(maxWriterCount),
	}
}

// ListJobs returns the collector's work, for jobs.Run.
func (c *Collector) ListJobs() []jobs.Job {
	return []jobs.Job{
		c.newPublisherJob("poll-feed", pollWorkerCount, c.store.ListDuePolls, c.pollFeed),
		c.newPublisherJob("extract-pages", pageWorkerCount, c.store.ListPublishersWithDuePages, c.extractPages),
		c.newPublisherJob("find-logo", logoWorkerCount, c.store.ListDueLogos, c.findLogo),
		{
			Name:         "purge-expired",
			Concurrency:  1,
			ScanInterval: purgeInterval,
			Timeout:      purgeTimeout,
			ListDue:      func(context.Context) ([]string, error) { return []string{"all"}, nil },
			Run:          func(ctx context.Context, _ string) error { return c.purgeExpired(ctx) },
		},
	}
}

func (c *Collector) applyChanges(ctx context.Context, changes store.ChangeSet) error {
	if err := c.writeSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer c.writeSlots.Release(1)
	return c.store.ApplyChanges(ctx, changes)
}

// newPublisherJob returns a job with one task per publisher, so a slow outlet occupies one worker.
func (c *Collector) newPublisherJob(
	name string,
	workerCount int,
	listDue func(ctx context.Context, now time.Time) ([]string, error),
	run func(ctx context.Context, publisher catalog.Publisher) error,
) jobs.Job {
	return jobs.Job{
		Name:         name,
		Concurrency:  workerCount,
		ScanInterval: c.schedule.ScanInterval,
		Timeout:      c.schedule.Lease,
		ListDue:      func(ctx context.Context) ([]string, error) { return listDue(ctx, c.now()) },
		Run: func(ctx context.Context, publisherID string) error {
			publisher, isKnown := c.catalog.FindPublisher(publisherID)
			if !isKnown {
				// During a deployment the work stays due for an instance that has the newer catalog.
				return nil
			}
			return run(ctx, publisher)
		},
	}
}
