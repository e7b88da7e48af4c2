package collector

import (
	"cmp"
	"encoding/json"
	"html"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/sanitizer"
	"hortai/server/internal/store"
)

const feedCaseDirectory = "testdata/feed-cases"

// feedCase is an entry of expected.json. The files are model-written and reproduce faults of real feeds.
type feedCase struct {
	ContentType string
	FeedURL     string
	Now         time.Time
	// PollAfter names the case to ingest first.
	PollAfter string
	Polls     []feedCasePoll
	Redirect  *struct {
		Status   int
		Location string
	}
	ExpectedSourceError bool
	Articles            []feedCaseArticle
}

type feedCasePoll struct {
	Now                    time.Time
	Status                 int
	Headers                map[string]string
	ServeFile              bool
	ExpectedRequestHeaders map[string]string
	ExpectedRequestCount   *int
}

type feedCaseArticle struct {
	Title        string
	Summary      *string
	Link         string
	PublishedAt  time.Time
	ImageURL     string
	Tags         []string
	BodyContains []string
	BodyExcludes []string
	IDUnchanged  bool
}

func TestFeedCases(t *testing.T) {
	t.Parallel()
	var casesByName map[string]feedCase
	require.NoError(t, json.Unmarshal(readCaseFile(t, "expected.json"), &casesByName))
	require.NotEmpty(t, casesByName)

	for name, testCase := range casesByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			publisher := buildPublisher("visnyk", catalog.BodyModeFeed)
			publisher.FeedURL = testCase.FeedURL
			f := newFixtureAt(t, testCase.Now.Add(-time.Hour), publisher)
			if testCase.PollAfter != "" {
				playCase(f, casesByName[testCase.PollAfter], readCaseFile(t, testCase.PollAfter))
			}
			earlierArticles := f.listArticles()

			playCase(f, testCase, readCaseFile(t, name))

			assertCaseOutcome(f, testCase, earlierArticles)
			assertRepeatChangesNothing(f, testCase, readCaseFile(t, name))
		})
	}
}

func readCaseFile(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(feedCaseDirectory, name))
	require.NoError(t, err)
	return content
}

func playCase(f *fixture, testCase feedCase, document []byte) {
	polls := testCase.Polls
	if polls == nil {
		polls = []feedCasePoll{{Now: testCase.Now, Status: http.StatusOK, ServeFile: true}}
	}
	for _, poll := range polls {
		playPoll(f, testCase, poll, document)
	}
}

func playPoll(f *fixture, testCase feedCase, poll feedCasePoll, document []byte) {
	documentURL := testCase.FeedURL
	if redirect := testCase.Redirect; redirect != nil {
		f.outlets.SetResponse(testCase.FeedURL, redirect.Status, map[string]string{"Location": redirect.Location}, nil)
		documentURL = redirect.Location
	}
	if !poll.ServeFile {
		document = nil
	}
	headers := map[string]string{"Content-Type": testCase.ContentType}
	maps.Copy(headers, poll.Headers)
	f.outlets.SetResponse(documentURL, cmp.Or(poll.Status, http.StatusOK), headers, document)
	earlierRequestCount := len(f.outlets.ListRequests(documentURL))

	f.now = poll.Now
	f.pollFeeds()

	requests := f.outlets.ListRequests(documentURL)[earlierRequestCount:]
	require.Len(f.t, requests, *cmp.Or(poll.ExpectedRequestCount, new(1)), "requests at %s", poll.Now)
	for name, expected := range poll.ExpectedRequestHeaders {
		assert.Equal(f.t, expected, requests[0].Header.Get(name), "%s at %s", name, poll.Now)
	}
	if poll.Status == http.StatusNotModified {
		assert.WithinDuration(f.t, poll.Now, *f.getOnlyFeed().LastSuccessAt, 0)
	}
}

func assertCaseOutcome(f *fixture, testCase feedCase, earlierArticles []store.Article) {
	feed := f.getOnlyFeed()
	assert.Equal(f.t, testCase.ExpectedSourceError, feed.FailureCount > 0, "last error: %s", feed.LastError)
	articles := f.listArticles()
	require.Len(f.t, articles, len(testCase.Articles))
	for _, expected := range testCase.Articles {
		index := slices.IndexFunc(articles, func(article store.Article) bool { return article.Link == expected.Link })
		require.GreaterOrEqual(f.t, index, 0, "no article has link %s", expected.Link)
		assertCaseArticle(f, expected, articles[index])
		if expected.IDUnchanged {
			assertSameArticle(f.t, earlierArticles[index], articles[index])
		}
	}
}

// assertSameArticle also checks that a `since` query returns the article again exactly when it was edited.
func assertSameArticle(t *testing.T, earlier, actual store.Article) {
	t.Helper()
	assert.Equal(t, earlier.ID, actual.ID)
	assert.Equal(t, earlier.Title != actual.Title, actual.UpdatedAt.After(earlier.UpdatedAt))
}

func assertCaseArticle(f *fixture, expected feedCaseArticle, actual store.Article) {
	assert.Equal(f.t, expected.Title, actual.Title)
	if expected.Summary != nil {
		assert.Equal(f.t, *expected.Summary, actual.Summary)
	}
	assert.WithinDuration(f.t, expected.PublishedAt, actual.PublishedAt, 0)
	assert.Subset(f.t, actual.Tags, expected.Tags)
	var imageURL string
	if actual.ImageID != nil {
		imageURL = getSourceURL(f, *actual.ImageID)
	}
	assert.Equal(f.t, expected.ImageURL, imageURL)

	require.NotNil(f.t, actual.BodyHTML)
	bodyHTML := sanitizer.RewriteImageURLs(*actual.BodyHTML, func(path string) string {
		imageID, _, _ := strings.Cut(strings.TrimPrefix(path, store.MediaPathPrefix), "?")
		return getSourceURL(f, imageID)
	})
	for _, text := range expected.BodyContains {
		assert.Contains(f.t, html.UnescapeString(bodyHTML), text)
	}
	for _, text := range expected.BodyExcludes {
		assert.NotContains(f.t, bodyHTML, text)
	}
}

func getSourceURL(f *fixture, imageID string) string {
	image, isRecorded, err := f.store.FindImage(f.t.Context(), imageID)
	require.NoError(f.t, err)
	require.True(f.t, isRecorded, "image %s is not recorded", imageID)
	return image.SourceURL
}

// The second repeat differs by a trailing newline, so it is parsed rather than skipped by its hash.
func assertRepeatChangesNothing(f *fixture, testCase feedCase, document []byte) {
	expected := f.listArticles()
	for _, repeated := range [][]byte{document, append(slices.Clone(document), '\n')} {
		playPoll(f, testCase, feedCasePoll{Now: f.now.Add(15 * time.Minute), ServeFile: true}, repeated)
		assert.Equal(f.t, expected, f.listArticles())
	}
}
