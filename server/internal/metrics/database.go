package metrics

import (
	"context"
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"hortai/server/internal/store"
)

const scrapeTimeout = 3 * time.Second

var (
	databaseUp = prometheus.NewDesc("hortai_database_up",
		"1 if the database answered the queries of this scrape, else 0.", nil, nil)
	feedLastSuccess = prometheus.NewDesc("hortai_feed_last_success_timestamp_seconds",
		"Unix time of the feed's last successful poll, or 0 before the first.", []string{"publisher"}, nil)
	feedFailureCount = prometheus.NewDesc("hortai_feed_consecutive_failures",
		"Failed polls of the feed since its last successful one.", []string{"publisher"}, nil)
	unmailedFeedbackCount = prometheus.NewDesc("hortai_feedback_unmailed_messages",
		"Stored feedback messages that the mail server has not accepted yet.", nil, nil)
)

// databaseCollector queries the database on each scrape, so every instance reports the same values.
type databaseCollector struct {
	database *store.Store
	logger   *slog.Logger
}

func (c databaseCollector) Describe(descriptions chan<- *prometheus.Desc) {
	for _, description := range []*prometheus.Desc{databaseUp, feedLastSuccess, feedFailureCount, unmailedFeedbackCount} {
		descriptions <- description
	}
}

// Collect reports a database fault as a value, so that the other metrics stay available during it.
func (c databaseCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), scrapeTimeout)
	defer cancel()
	if err := c.collectRows(ctx, samples); err != nil {
		c.logger.Error("database metrics are unavailable", "error", err)
		samples <- newGauge(databaseUp, 0)
		return
	}
	samples <- newGauge(databaseUp, 1)
}

func (c databaseCollector) collectRows(ctx context.Context, samples chan<- prometheus.Metric) error {
	feeds, err := c.database.ListFeeds(ctx)
	if err != nil {
		return err
	}
	for _, feed := range feeds {
		var lastSuccessSeconds float64
		if feed.LastSuccessAt != nil {
			lastSuccessSeconds = float64(feed.LastSuccessAt.Unix())
		}
		samples <- newGauge(feedLastSuccess, lastSuccessSeconds, feed.PublisherID)
		samples <- newGauge(feedFailureCount, float64(feed.FailureCount), feed.PublisherID)
	}

	unmailedCount, err := c.database.CountUnmailedFeedback(ctx)
	if err != nil {
		return err
	}
	samples <- newGauge(unmailedFeedbackCount, float64(unmailedCount))
	return nil
}

func newGauge(description *prometheus.Desc, value float64, labelValues ...string) prometheus.Metric {
	return prometheus.MustNewConstMetric(description, prometheus.GaugeValue, value, labelValues...)
}
