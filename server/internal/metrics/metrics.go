// Package metrics exposes the server's state to Prometheus.
package metrics

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"hortai/server/internal/store"
)

// Metrics is the registry of one server instance.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// New returns the process, request and database metrics.
func New(database *store.Store, logger *slog.Logger) *Metrics {
	requestDurations := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name: "hortai_http_request_duration_seconds",
		Help: "Duration of HTTP requests, by route pattern and status code.",
	}, []string{"route", "status"})
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		requestDurations,
		databaseCollector{database: database, logger: logger},
	)
	return &Metrics{registry: registry, requestDurations: requestDurations}
}

// ObserveRequest records one finished request. route is a pattern, or empty for an unknown path.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler returns the handler that Prometheus scrapes.
func (m *Metrics) NewHandler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}
