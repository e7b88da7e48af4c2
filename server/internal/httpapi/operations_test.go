package httpapi_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

func newFixtureWithProxy(t *testing.T) (*fixture, *storetest.Proxy) {
	t.Helper()
	proxy := storetest.StartProxy(t, storetest.CreateDatabase(t))
	return newFixtureOnStore(t, storetest.OpenStore(t, proxy.DatabaseURL)), proxy
}

func TestRoutesReturn503WhileTheDatabaseIsDown(t *testing.T) {
	f, proxy := newFixtureWithProxy(t)
	f.listArticles("")

	proxy.Stop()

	for _, path := range []string{"/healthz", "/v1/articles", "/v1/sources"} {
		assert.Equal(t, http.StatusServiceUnavailable, f.sendGet(path).status, path)
	}
	assert.Equal(t, http.StatusServiceUnavailable, f.postFeedback(buildFeedbackBody("a", "Sent during an outage")).status)
}

func TestServiceResumesAfterADatabaseRestart(t *testing.T) {
	f, proxy := newFixtureWithProxy(t)
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("a"))
	proxy.Stop()
	f.postFeedback(buildFeedbackBody("a", "Retried after the outage"))

	proxy.Start(t)

	assert.Equal(t, http.StatusOK, f.sendGet("/healthz").status)
	assert.Equal(t, []any{"a"}, f.listArticles("").listIDs())
	assert.Equal(t, http.StatusCreated, f.postFeedback(buildFeedbackBody("a", "Retried after the outage")).status)
	assert.Equal(t, []string{"Retried after the outage"}, f.listStoredFeedbackTexts())
}

func TestMetricsShowFeedFreshness(t *testing.T) {
	f := newFixture(t)
	publishers := []store.Publisher{storetest.BuildPublisher("polled"), storetest.BuildPublisher("new")}
	require.NoError(t, f.database.SyncPublishers(t.Context(), publishers))
	require.NoError(t, f.database.SyncFeeds(t.Context(), []store.Feed{
		{PublisherID: "polled", LastSuccessAt: &storetest.BaseTime, FailureCount: 2},
		{PublisherID: "new"},
	}))

	actual := strings.Split(string(f.sendGet("/metrics").body), "\n")

	assert.Subset(t, actual, []string{
		`hortai_feed_last_success_timestamp_seconds{publisher="polled"} 1.772442e+09`,
		`hortai_feed_last_success_timestamp_seconds{publisher="new"} 0`,
		`hortai_feed_consecutive_failures{publisher="polled"} 2`,
	})
}

func TestMetricsShowRequestsAndUnmailedFeedback(t *testing.T) {
	f := newFixture(t)
	f.postFeedback(buildFeedbackBody("a", "Waits for the mailer"))

	actual := strings.Split(string(f.sendGet("/metrics").body), "\n")

	assert.Subset(t, actual, []string{
		`hortai_http_request_duration_seconds_count{route="/v1/feedback",status="201"} 1`,
		`hortai_feedback_unmailed_messages 1`,
		`hortai_database_up 1`,
	})
}

func TestAbandonedRequestIsNotCountedAsAServerError(t *testing.T) {
	f := newFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	f.sendUndocumentedRequest(httptest.NewRequestWithContext(ctx, http.MethodGet, "/healthz", nil))

	assert.Contains(t, string(f.sendGet("/metrics").body), `_count{route="/healthz",status="499"} 1`)
}

func TestMetricsReportADatabaseOutage(t *testing.T) {
	f, proxy := newFixtureWithProxy(t)

	proxy.Stop()

	assert.Contains(t, string(f.sendGet("/metrics").body), "\nhortai_database_up 0\n")
}

func TestLogsAreJSONWithoutReaderAddressOrQuery(t *testing.T) {
	f, proxy := newFixtureWithProxy(t)
	sendRequests := func() {
		f.sendGet("/v1/articles?tags=private")
		f.sendGet("/v1/articles?limit=private")
		f.sendGet("/v1/media/private")
		f.postFeedback(buildFeedbackBody("a", "A private text"))
		f.sendUndocumentedRequest(httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/private", nil))
		f.sendUndocumentedRequest(httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/v1/media/panic?private", nil))
	}

	sendRequests()
	proxy.Stop()
	sendRequests()

	assert.Contains(t, f.logs.String(), `"route":"/v1/articles","status":200`)
	assert.NotContains(t, f.logs.String(), "private")
	assert.NotContains(t, f.logs.String(), "192.0.2.1")
	for line := range strings.Lines(f.logs.String()) {
		assert.True(t, json.Valid([]byte(line)), line)
	}
}

func TestErrorsOutsideTheContractAreProblems(t *testing.T) {
	f := newFixture(t)
	expectedStatuses := map[string]int{
		"/v2/articles":    http.StatusNotFound,
		"/v1/feedback":    http.StatusMethodNotAllowed,
		"/v1/media/panic": http.StatusInternalServerError,
	}

	for path, expectedStatus := range expectedStatuses {
		actual := f.sendUndocumentedRequest(httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil))

		assert.Equal(t, expectedStatus, actual.status)
		assert.Equal(t, "application/problem+json", actual.header.Get("Content-Type"))
	}
}
