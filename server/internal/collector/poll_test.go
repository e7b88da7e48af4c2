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
