package fetcher

import (
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/fetcher/fetchertest"
)

const (
	robotsURL = "https://visnyk.example/robots.txt"
	pageURL   = "https://visnyk.example/news/%D0%BC%D1%96%D1%81%D1%82?print=1"
)

func newOutletWithRobots(statusCode int, robots string) *fetchertest.Transport {
	outlet := &fetchertest.Transport{}
	outlet.SetResponse(robotsURL, statusCode, nil, []byte(robots))
	outlet.SetBody(pageURL, "text/html", []byte("<p>Текст</p>"))
	return outlet
}

func TestFetchPageSkipsADisallowedPage(t *testing.T) {
	robotsByName := map[string]string{
		"for every client":     "User-agent: *\nDisallow: /news/",
		"for this client":      "User-agent: *\nAllow: /\n\nUser-agent: hortaibot\nDisallow: /",
		"by query":             "User-agent: *\nDisallow: /*?print=",
		"by literal path":      "User-agent: *\nDisallow: /news/міст",
		"by encoded path":      "User-agent: *\nDisallow: /news/%D0%BC",
		"with BOM and CRLF":    "\ufeffUser-agent: *\r\nDisallow: /news/\r\n",
		"beside a stray rule":  "Disallow: /admin/\nUser-agent: *\nDisallow: /news/",
		"beside a broken line": "User-agent: *\nCrawl-delay: 0,5\nDisallow: /news/",
	}
	for name, robots := range robotsByName {
		t.Run(name, func(t *testing.T) {
			outlet := newOutletWithRobots(http.StatusOK, robots)

			_, err := New(outlet).FetchPage(t.Context(), pageURL)

			require.ErrorIs(t, err, ErrDisallowed)
			assert.Empty(t, outlet.ListRequests(pageURL))
		})
	}
}

func TestFetchPageDownloadsAnAllowedPage(t *testing.T) {
	outletsByName := map[string]*fetchertest.Transport{
		"no robots.txt":        newOutletWithRobots(http.StatusNotFound, ""),
		"HTML as robots.txt":   newOutletWithRobots(http.StatusOK, "<!doctype html><html><body>Головна</body></html>"),
		"other paths":          newOutletWithRobots(http.StatusOK, "User-agent: *\nDisallow: /search"),
		"other clients":        newOutletWithRobots(http.StatusOK, "User-agent: OtherBot\nDisallow: /"),
		"empty rule":           newOutletWithRobots(http.StatusOK, "User-agent: *\nDisallow:\n"),
		"longer allow rule":    newOutletWithRobots(http.StatusOK, "User-agent: *\nDisallow: /\nAllow: /news/"),
		"beside a stray rule":  newOutletWithRobots(http.StatusOK, "Disallow: /admin/\nUser-agent: *\nDisallow: /search"),
		"beside a broken line": newOutletWithRobots(http.StatusOK, "User-agent: *\nCrawl-delay: 0,5\nDisallow: /search"),
	}
	for name, outlet := range outletsByName {
		t.Run(name, func(t *testing.T) {
			response, err := New(outlet).FetchPage(t.Context(), pageURL)

			require.NoError(t, err)
			assert.Equal(t, "<p>Текст</p>", string(response.Body))
		})
	}
}

func TestFetchPageWaitsWhileRobotsIsUnreachable(t *testing.T) {
	outlet := newOutletWithRobots(http.StatusServiceUnavailable, "")

	_, err := New(outlet).FetchPage(t.Context(), pageURL)

	require.Error(t, err)
	assert.False(t, IsPermanent(err))
	assert.Empty(t, outlet.ListRequests(pageURL))
}

func TestFetchPageChecksTheRobotsOfARedirectTarget(t *testing.T) {
	const shortURL = "https://short.example/1"
	outlet := newOutletWithRobots(http.StatusOK, "User-agent: *\nDisallow: /")
	outlet.SetResponse(shortURL, http.StatusFound, map[string]string{"Location": pageURL}, nil)

	_, err := New(outlet).FetchPage(t.Context(), shortURL)

	require.ErrorIs(t, err, ErrDisallowed)
	assert.Empty(t, outlet.ListRequests(pageURL))
}

func TestFetchPageReadsRobotsOncePerLifetime(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		outlet := newOutletWithRobots(http.StatusOK, "")
		fetcher := New(outlet)

		for _, delay := range []time.Duration{0, robotsLifetime - time.Second, time.Second} {
			time.Sleep(delay)
			_, err := fetcher.FetchPage(t.Context(), pageURL)
			require.NoError(t, err)
		}

		assert.Len(t, outlet.ListRequests(robotsURL), 2)
	})
}
