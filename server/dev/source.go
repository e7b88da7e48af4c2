package main

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"hortai/server/catalog"
	"hortai/server/dev/captures"
	"hortai/server/dev/outlets"
	"hortai/server/internal/collector"
)

// localSchedule collects within seconds. A shorter ScanInterval keeps the in-process Redis busy while idle.
var localSchedule = collector.Schedule{
	PollInterval: 15 * time.Second,
	ScanInterval: 500 * time.Millisecond,
	Lease:        collector.DefaultSchedule.Lease,
}

// source is where the collector's articles come from.
type source struct {
	catalog *catalog.Catalog
	// transport is nil for the real network.
	transport http.RoundTripper
	schedule  collector.Schedule
	// logLevel is above warnings for local outlets, where missing logos are intended.
	logLevel slog.Level
	// sites is nil unless the outlets are the fictional ones.
	sites *outlets.Sites
	// logoCount is the number of logos that the collector is certain to find.
	logoCount int
}

func loadSource(settings options, now time.Time) (source, error) {
	realCatalog, err := catalog.Load(catalog.Files)
	if err != nil {
		return source{}, err
	}
	if settings.isLive {
		return source{catalog: realCatalog, schedule: collector.DefaultSchedule, logLevel: slog.LevelWarn}, nil
	}

	local := source{schedule: localSchedule, logLevel: slog.LevelError}
	if settings.feedsDirectory != "" {
		feeds, err := captures.Load(settings.feedsDirectory, realCatalog, now)
		if err != nil {
			return source{}, fmt.Errorf("--feeds: %w", err)
		}
		local.catalog, local.transport = feeds.Catalog, feeds.NewTransport()
		return local, nil
	}

	sites, err := outlets.Load(realCatalog.Taxonomy, outlets.Options{StartedAt: now, HasArrivals: !settings.disablesArrivals})
	if err != nil {
		return source{}, err
	}
	local.catalog, local.transport = sites.BuildCatalog(), sites.NewTransport()
	local.sites, local.logoCount = sites, sites.CountLogos()
	return local, nil
}
