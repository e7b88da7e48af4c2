package collector

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/fetcher"
)

func TestPollWaitsForThePollInterval(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.pollItems(feedPublisher)

	f.advanceClock(DefaultSchedule.PollInterval - time.Second)
	f.pollFeeds()

	assert.Len(t, f.outlets.ListRequests(feedPublisher.FeedURL), 1)
}

func TestPollIgnoresARepeatedTask(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.pollItems(feedPublisher)

	require.NoError(t, f.collector.pollFeed(t.Context(), feedPublisher))

	assert.Len(t, f.outlets.ListRequests(feedPublisher.FeedURL), 1)
}

func TestPollBacksOffExponentiallyUpToAnHour(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.outlets.SetResponse(feedPublisher.FeedURL, http.StatusForbidden, nil, nil)

	var actualMinutes []float64
	for range 6 {
		f.pollFeeds()
		delay := f.getOnlyFeed().PollDueAt.Sub(f.now)
		actualMinutes = append(actualMinutes, delay.Minutes())
		f.advanceClock(delay)
	}

	assert.Equal(t, []float64{5, 10, 20, 40, 60, 60}, actualMinutes)
}

func TestPollDoesNotCountABacklogAsTheFeedsFailure(t *testing.T) {
	const largeFeedURL = "https://large.example/feed.xml"
	f := newFixture(t, feedPublisher)
	f.outlets.SetBody(largeFeedURL, "text/xml", make([]byte, fetcher.MaxFeedSize))
	largeFeed, err := f.collector.fetcher.FetchFeed(t.Context(), largeFeedURL, fetcher.Validators{})
	require.NoError(t, err)
	defer largeFeed.Release()
	f.outlets.SetBody(feedPublisher.FeedURL, "text/xml", renderFeed(f.now))
	ctx, cancel := context.WithTimeout(t.Context(), 3*time.Second)
	defer cancel()

	err = f.collector.pollFeed(ctx, feedPublisher)

	require.ErrorIs(t, err, fetcher.ErrOverloaded)
	assert.Zero(t, f.getOnlyFeed().FailureCount)
}

func TestPollDoesNotCountALeaseThatEndsDuringIngestionAsTheFeedsFailure(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.outlets.SetBody(feedPublisher.FeedURL, "text/xml", renderFeed(f.now, buildItem(feedPublisher, "1")))
	require.True(t, f.collector.writeSlots.TryAcquire(maxWriterCount))
	ctx, cancel := context.WithTimeout(t.Context(), 3*time.Second)
	defer cancel()

	err := f.collector.pollFeed(ctx, feedPublisher)

	require.ErrorIs(t, err, fetcher.ErrOverloaded)
	assert.Zero(t, f.getOnlyFeed().FailureCount)
}

func TestPollResetsTheFailureCountAndKeepsTheLastError(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.outlets.SetResponse(feedPublisher.FeedURL, http.StatusForbidden, nil, nil)
	f.pollFeeds()

	f.pollItems(feedPublisher, buildItem(feedPublisher, "1"))

	feed := f.getOnlyFeed()
	assert.Zero(t, feed.FailureCount)
	assert.Contains(t, feed.LastError, "HTTP 403")
}

func TestPollIgnoresTheValidatorsOfAnUnreadableDocument(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.outlets.SetResponse(feedPublisher.FeedURL, http.StatusOK, map[string]string{"ETag": `"v1"`}, []byte("<html></html>"))

	f.pollFeeds()

	assert.Empty(t, f.getOnlyFeed().ETag)
}

func TestPollSucceedsWithAValidatorThatIsNotUTF8(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.outlets.SetResponse(feedPublisher.FeedURL, http.StatusOK, map[string]string{"ETag": "\"\xe2\xe5\""}, renderFeed(f.now))

	f.pollFeeds()

	assert.NotNil(t, f.getOnlyFeed().LastSuccessAt)
}

func TestPollDoesNotCountAShutdownAsAFailure(t *testing.T) {
	f := newFixture(t, feedPublisher)
	ctx, shutDown := context.WithCancel(t.Context())
	f.outlets.SetHandler(feedPublisher.FeedURL, func(http.ResponseWriter, *http.Request) { shutDown() })

	err := f.collector.pollFeed(ctx, feedPublisher)

	require.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, f.getOnlyFeed().FailureCount)
}

func TestFormatErrorTextReturnsOneBoundedPrintableLine(t *testing.T) {
	actual := formatErrorText(errors.New("syntax\x00error\n\x1b[31m\xff" + strings.Repeat("я", 1000)))

	assert.True(t, strings.HasPrefix(actual, "syntax error [31m\ufffdя"), actual)
	assert.Len(t, []rune(actual), maxErrorTextLength)
}
