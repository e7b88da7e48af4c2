package app_test

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/app"
	"hortai/server/internal/config"
	"hortai/server/internal/feedback/feedbacktest"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/store/storetest"
)

const (
	waitTimeout  = time.Minute
	waitInterval = 50 * time.Millisecond
	feedbackBody = `{"id": "a", "type": "problem", "text": "The widget is empty"}`
)

// buildSettings gives the server a Redis of its own, because Run uses fixed queue names.
func buildSettings(t *testing.T) config.Config {
	t.Helper()
	return config.Config{
		DatabaseURL:    storetest.CreateDatabase(t),
		RedisURL:       "redis://" + miniredis.RunT(t).Addr(),
		PublicURL:      "https://api.hortai.example",
		ListenAddress:  "127.0.0.1:0",
		MediaDirectory: t.TempDir(),
	}
}

func buildDependencies(t *testing.T, publishers ...catalog.Publisher) app.Dependencies {
	t.Helper()
	testCatalog, err := catalog.Load(catalog.Files)
	require.NoError(t, err)
	testCatalog.Publishers = publishers
	return app.Dependencies{Catalog: testCatalog, Transport: fetcher.NewTransport(netip.Addr.IsLoopback), Logger: slog.New(slog.DiscardHandler)}
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

// startServer returns the server's URL and a function that stops it, which also runs when the test ends.
func startServer(t *testing.T, settings config.Config, dependencies app.Dependencies) (serverURL string, stop func()) {
	t.Helper()
	dependencies.Listener = listenOnLoopback(t)
	ctx, cancel := context.WithCancel(t.Context())
	runResult := make(chan error, 1)
	go func() { runResult <- app.Run(ctx, settings, dependencies) }()
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-runResult)
	})
	t.Cleanup(stop)
	return "http://" + dependencies.Listener.Addr().String(), stop
}

func sendRequest(t require.TestingT, method, url, body string) (status int, responseBody string) {
	request, err := http.NewRequestWithContext(context.Background(), method, url, strings.NewReader(body))
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func TestCollectedArticleIsServedWithPublicImageURLs(t *testing.T) {
	outlet := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprintf(writer, `<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"><channel><item>
			<title>Міст відкрили</title><link>https://news.example/bridge</link>
			<content:encoded><![CDATA[<p>%[1]s</p><img src="/first.jpg"><p>Далі. %[1]s</p><img src="/second.jpg">]]></content:encoded>
		</item></channel></rss>`, strings.Repeat("Рух мостом відновили після ремонту. ", 20))
	}))
	t.Cleanup(outlet.Close)
	publisher := catalog.Publisher{ID: "north", Name: "Північ", Language: "uk", SiteURL: outlet.URL, FeedURL: outlet.URL, BodyMode: catalog.BodyModeFeed}

	serverURL, _ := startServer(t, buildSettings(t), buildDependencies(t, publisher))

	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		_, body := sendRequest(attempt, http.MethodGet, serverURL+"/v1/articles", "")
		assert.Contains(attempt, body, `<img src=\"https://api.hortai.example/v1/media/`)
	}, waitTimeout, waitInterval)
}

func TestFeedbackStoredWithoutMailSettingsIsMailedAfterARestartWithThem(t *testing.T) {
	settings, mailServer := buildSettings(t), feedbacktest.StartSMTPServer(t)
	serverURL, stop := startServer(t, settings, buildDependencies(t))
	status, _ := sendRequest(t, http.MethodPost, serverURL+"/v1/feedback", feedbackBody)
	require.Equal(t, http.StatusCreated, status)
	stop()

	settings.Mail = mailServer.BuildSettings()
	startServer(t, settings, buildDependencies(t))

	require.Eventually(t, func() bool { return len(mailServer.ListMessages()) == 1 }, waitTimeout, waitInterval)
	assert.Contains(t, mailServer.ListMessages()[0], "The widget is empty")
}

func TestServerAcceptsAndMailsFeedbackAfterADatabaseRestart(t *testing.T) {
	settings, mailServer := buildSettings(t), feedbacktest.StartSMTPServer(t)
	proxy := storetest.StartProxy(t, settings.DatabaseURL)
	settings.DatabaseURL, settings.Mail = proxy.DatabaseURL, mailServer.BuildSettings()
	serverURL, _ := startServer(t, settings, buildDependencies(t))
	sendRequest(t, http.MethodGet, serverURL+"/healthz", "")

	proxy.Stop()
	outageStatus, _ := sendRequest(t, http.MethodPost, serverURL+"/v1/feedback", feedbackBody)
	proxy.Start(t)

	require.Equal(t, http.StatusServiceUnavailable, outageStatus)
	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		sendRequest(attempt, http.MethodPost, serverURL+"/v1/feedback", feedbackBody)
		assert.Len(attempt, mailServer.ListMessages(), 1)
	}, waitTimeout, time.Second)
}

func TestStartupErrorNamesTheSetting(t *testing.T) {
	stoppedProxy := storetest.StartProxy(t, storetest.CreateDatabase(t))
	stoppedProxy.Stop()
	stoppedRedis := miniredis.RunT(t)
	stoppedRedisURL := "redis://" + stoppedRedis.Addr()
	stoppedRedis.Close()
	busyAddress := listenOnLoopback(t).Addr().String()
	testCases := map[string]func(*config.Config){
		"PUBLIC_URL is not set":                        func(c *config.Config) { c.PublicURL = "" },
		"DATABASE_URL is not a valid":                  func(c *config.Config) { c.DatabaseURL = "postgres://user:secret@host:port" },
		"cannot connect to PostgreSQL at DATABASE_URL": func(c *config.Config) { c.DatabaseURL = stoppedProxy.DatabaseURL },
		"REDIS_URL is not a valid":                     func(c *config.Config) { c.RedisURL = "redis://:secret@host:port" },
		"cannot connect to Redis at REDIS_URL":         func(c *config.Config) { c.RedisURL = stoppedRedisURL },
		"cannot listen on LISTEN_ADDRESS":              func(c *config.Config) { c.ListenAddress = busyAddress },
		"MEDIA_DIRECTORY is not usable":                func(c *config.Config) { c.MediaDirectory = "app_test.go/media" },
	}
	for expectedMessage, modify := range testCases {
		t.Run(expectedMessage, func(t *testing.T) {
			settings := buildSettings(t)
			modify(&settings)

			err := app.Run(t.Context(), settings, buildDependencies(t))

			require.ErrorContains(t, err, expectedMessage)
			assert.NotContains(t, err.Error(), "secret")
			assert.NotContains(t, err.Error(), "\n")
		})
	}
}
