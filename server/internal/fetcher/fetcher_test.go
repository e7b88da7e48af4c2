package fetcher

import (
	"compress/gzip"
	"context"
	"net/http"
	"strconv"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/fetcher/fetchertest"
)

const feedURL = "https://visnyk.example/feed.xml"

// serveRedirectChain makes feedURL reach a document after redirectCount redirects, and returns its URL.
func serveRedirectChain(outlet *fetchertest.Transport, redirectCount int) string {
	currentURL := feedURL
	for index := range redirectCount {
		nextURL := feedURL + "/" + strconv.Itoa(index)
		outlet.SetResponse(currentURL, http.StatusFound, map[string]string{"Location": nextURL}, nil)
		currentURL = nextURL
	}
	outlet.SetBody(currentURL, "text/xml", []byte("<rss/>"))
	return currentURL
}

func TestFetchFollowsFiveRedirectsAndReportsTheFinalURL(t *testing.T) {
	var outlet fetchertest.Transport
	expectedURL := serveRedirectChain(&outlet, 5)

	response, err := New(&outlet).FetchFeed(t.Context(), feedURL, Validators{})

	require.NoError(t, err)
	assert.EqualExportedValues(t, Response{URL: expectedURL, ContentType: "text/xml", Body: []byte("<rss/>")}, response)
}

func TestFetchRefusesASixthRedirect(t *testing.T) {
	var outlet fetchertest.Transport
	serveRedirectChain(&outlet, 6)

	_, err := New(&outlet).FetchFeed(t.Context(), feedURL, Validators{})

	assert.ErrorIs(t, err, ErrTooManyRedirects)
}

func TestFetchTimesOutAfterTwentySeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var outlet fetchertest.Transport
		outlet.SetHandler(feedURL, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
		startTime := time.Now()

		_, err := New(&outlet).FetchFeed(t.Context(), feedURL, Validators{})

		require.ErrorIs(t, err, context.DeadlineExceeded)
		assert.Equal(t, 20*time.Second, time.Since(startTime))
	})
}

func TestFetchLimitsTheSizeAfterDecompression(t *testing.T) {
	serverURL := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		size, _ := strconv.Atoi(request.URL.RawQuery)
		writer.Header().Set("Content-Encoding", "gzip")
		compressor, _ := gzip.NewWriterLevel(writer, gzip.BestSpeed)
		_, _ = compressor.Write(make([]byte, size))
		_ = compressor.Close()
	})
	fetcher := newLoopbackFetcher()
	fetchFunctionsByLimit := map[int]func(context.Context, string) (Response, error){
		16 << 20: func(ctx context.Context, rawURL string) (Response, error) {
			return fetcher.FetchFeed(ctx, rawURL, Validators{})
		},
		5 << 20:  fetcher.FetchPage,
		10 << 20: fetcher.FetchImage,
	}
	for limit, fetch := range fetchFunctionsByLimit {
		t.Run(strconv.Itoa(limit), func(t *testing.T) {
			response, errorAtLimit := fetch(t.Context(), serverURL+"/?"+strconv.Itoa(limit))
			response.Release()
			_, errorPastLimit := fetch(t.Context(), serverURL+"/?"+strconv.Itoa(limit+1))

			require.NoError(t, errorAtLimit)
			assert.Len(t, response.Body, limit)
			assert.ErrorIs(t, errorPastLimit, ErrTooLarge)
		})
	}
}

func TestFetchRefusesAnAnnouncedSizeWithoutWaitingForTheBody(t *testing.T) {
	serverURL := startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Length", strconv.Itoa(MaxImageSize+1))
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
	})

	_, err := newLoopbackFetcher().FetchImage(t.Context(), serverURL)

	assert.ErrorIs(t, err, ErrTooLarge)
}

func TestFetchRejectsATruncatedBody(t *testing.T) {
	serverURL := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Length", "100")
		_, _ = writer.Write([]byte("<rss>"))
	})

	_, err := newLoopbackFetcher().FetchFeed(t.Context(), serverURL, Validators{})

	assert.ErrorContains(t, err, "unexpected EOF")
}

func TestFetchRejectsA304ToAnUnconditionalRequest(t *testing.T) {
	var outlet fetchertest.Transport
	outlet.SetResponse(feedURL, http.StatusNotModified, nil, nil)

	_, err := New(&outlet).FetchFeed(t.Context(), feedURL, Validators{})

	assert.ErrorContains(t, err, "HTTP 304")
}

func TestGetRetryAfter(t *testing.T) {
	now := time.Date(2026, time.November, 2, 12, 0, 0, 0, time.UTC)
	expectedByHeader := map[string]time.Duration{
		"1800":                          30 * time.Minute,
		"Mon, 02 Nov 2026 12:10:00 GMT": 10 * time.Minute,
		"Mon, 02 Nov 2026 11:00:00 GMT": 0,
		"31536000":                      24 * time.Hour,
		"-5":                            0,
		"soon":                          0,
		"":                              0,
	}
	for header, expected := range expectedByHeader {
		err := &StatusError{StatusCode: http.StatusServiceUnavailable, retryAfter: header}

		assert.Equal(t, expected, GetRetryAfter(err, now), header)
	}
}

func TestGetRetryAfterIsAMinuteForA429WithoutTheHeader(t *testing.T) {
	err := &StatusError{StatusCode: http.StatusTooManyRequests}

	assert.Equal(t, time.Minute, GetRetryAfter(err, time.Now()))
}

func TestIsPermanentByStatus(t *testing.T) {
	expectedByStatus := map[int]bool{401: true, 402: true, 403: true, 410: true, 451: true, 404: false, 408: false, 429: false, 500: false, 503: false}
	for statusCode, expected := range expectedByStatus {
		assert.Equal(t, expected, IsPermanent(&StatusError{StatusCode: statusCode}), statusCode)
	}
}
