package main

import (
	"context"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store/storetest"
)

const readinessTimeout = time.Minute

type listedArticle struct {
	ID          string    `json:"id"`
	Title       string    `json:"title"`
	BodyStatus  string    `json:"bodyStatus"`
	PublishedAt time.Time `json:"publishedAt"`
}

type testServer struct {
	baseURL string
	stop    func()
}

// startServer serves with settings until stop is called or the test ends, and returns when it is ready.
func startServer(t *testing.T, settings options, startedAt time.Time) testServer {
	t.Helper()
	settings.redisURL = "redis://" + miniredis.RunT(t).Addr()
	settings.mediaDirectory = t.TempDir()
	settings.disablesArrivals = true
	articleSource, err := loadSource(settings, startedAt)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() {
		result <- serveSource(ctx, settings, articleSource, listener, io.Discard)
		_ = listener.Close()
	}()
	server := testServer{baseURL: "http://" + listener.Addr().String(), stop: sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-result)
	})}
	t.Cleanup(server.stop)

	readinessCtx, cancelReadiness := context.WithTimeout(ctx, readinessTimeout)
	defer cancelReadiness()
	require.NoError(t, waitUntil(readinessCtx, func() (bool, error) {
		statusCode, _ := server.sendRequest(t, http.MethodGet, "/dev/ready", "")
		return statusCode == http.StatusOK, nil
	}))
	return server
}

func (s testServer) sendRequest(t *testing.T, method, path, body string) (statusCode int, responseBody []byte) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, s.baseURL+path, strings.NewReader(body))
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, responseBody
}

func (s testServer) listArticles(t *testing.T) []listedArticle {
	t.Helper()
	_, body := s.sendRequest(t, http.MethodGet, "/v1/articles", "")
	var page struct {
		Articles []listedArticle `json:"articles"`
	}
	require.NoError(t, json.Unmarshal(body, &page))
	require.NotEmpty(t, page.Articles)
	return page.Articles
}

func TestNoBodyIsPendingOnceReady(t *testing.T) {
	server := startServer(t, options{databaseURL: storetest.CreateDatabase(t)}, time.Now())

	articles := server.listArticles(t)

	for _, article := range articles {
		assert.NotEqual(t, "pending", article.BodyStatus, article.Title)
	}
}

func TestRestartDaysLaterRenewsDatesAndKeepsIDs(t *testing.T) {
	settings := options{databaseURL: storetest.CreateDatabase(t)}
	earlierServer := startServer(t, settings, time.Now().AddDate(0, 0, -5))
	earlierNewest := earlierServer.listArticles(t)[0]
	earlierServer.stop()

	newest := startServer(t, settings, time.Now()).listArticles(t)[0]

	assert.Equal(t, earlierNewest.ID, newest.ID)
	assert.WithinDuration(t, time.Now(), newest.PublishedAt, time.Hour)
}

func TestCapturedFeedsReplaceFictionalArticles(t *testing.T) {
	settings := options{databaseURL: storetest.CreateDatabase(t)}
	startServer(t, settings, time.Now()).stop()
	settings.feedsDirectory = t.TempDir()
	feed := "<rss><channel><item><title>Captured</title><link>https://news.example/1</link></item></channel></rss>"
	require.NoError(t, os.WriteFile(filepath.Join(settings.feedsDirectory, "news.xml"), []byte(feed), 0o600))

	articles := startServer(t, settings, time.Now()).listArticles(t)

	require.Len(t, articles, 1)
	assert.Equal(t, "Captured", articles[0].Title)
}

func TestDatabaseOfAnotherServerIsRefused(t *testing.T) {
	settings := options{databaseURL: storetest.CreateDatabase(t), address: "127.0.0.1:0", mediaDirectory: t.TempDir()}
	startServer(t, settings, time.Now()).stop()
	require.NoError(t, storetest.ExecuteSQL(t.Context(), settings.databaseURL, "DROP TABLE dev_runs"))

	err := runServer(t.Context(), settings, io.Discard)

	assert.ErrorContains(t, err, "holds articles that another server collected")
}

func TestDraftWithKnownGUIDEditsTheArticle(t *testing.T) {
	server := startServer(t, options{databaseURL: storetest.CreateDatabase(t)}, time.Now())
	server.sendRequest(t, http.MethodPost, "/dev/articles", `{"guid": "story", "title": "Original"}`)
	original := server.listArticles(t)[0]

	server.sendRequest(t, http.MethodPost, "/dev/articles", `{"guid": "story", "title": "Corrected"}`)

	edited := server.listArticles(t)[0]
	assert.Equal(t, original.ID, edited.ID)
	assert.Equal(t, "Corrected", edited.Title)
}

func TestProductionCommandImportsNoDevPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", "hortai/server/cmd/hortai").Output()

	require.NoError(t, err)
	assert.NotContains(t, string(output), "hortai/server/dev")
}
