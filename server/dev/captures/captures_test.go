package captures

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/feedparser"
	"hortai/server/internal/fetcher"
)

var now = time.Date(2030, time.March, 1, 12, 0, 0, 0, time.UTC)

func buildFeed(itemTitle string, dates ...string) string {
	document := "<rss><channel><title>Вісник</title>"
	for index, date := range dates {
		document += fmt.Sprintf("<item><title>%s</title><link>https://visnyk.example/%d</link><pubDate>%s</pubDate></item>", itemTitle, index, date)
	}
	return document + "</channel></rss>"
}

func loadFeed(t *testing.T, document string, knownPublishers ...catalog.Publisher) *Feeds {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "capture.xml"), []byte(document), 0o600))
	feeds, err := Load(directory, &catalog.Catalog{Publishers: knownPublishers}, now)
	require.NoError(t, err)
	return feeds
}

func TestDatesShiftToThePresentAndKeepTheirIntervals(t *testing.T) {
	feeds := loadFeed(t, buildFeed("Новина", "Fri, 20 Jan 2017 14:00:00 +0200", "\n<![CDATA[2017-01-20 11:00:00]]>\n"))

	response, err := fetcher.New(feeds.NewTransport()).FetchFeed(t.Context(), feeds.Catalog.Publishers[0].FeedURL, fetcher.Validators{})

	require.NoError(t, err)
	items, err := feedparser.Parse(response.Body, feedparser.Options{FeedURL: response.URL, Now: now})
	require.NoError(t, err)
	require.Len(t, items, 2)
	assert.Equal(t, now.Add(-time.Minute), items[0].PublishedAt)
	assert.Equal(t, now.Add(-time.Minute-3*time.Hour), items[1].PublishedAt)
}

func TestOutletIsNamedAfterItsFeed(t *testing.T) {
	feeds := loadFeed(t, buildFeed("Новина", ""))

	assert.Equal(t, "Вісник", feeds.Catalog.Publishers[0].Name)
}

func TestKnownOutletGetsItsCatalogName(t *testing.T) {
	known := catalog.Publisher{Name: "Міський вісник", Language: "uk", SiteURL: "https://www.visnyk.example/"}

	feeds := loadFeed(t, buildFeed("Новина", ""), known)

	assert.Equal(t, known.Name, feeds.Catalog.Publishers[0].Name)
}

func TestLanguageFollowsTheTitles(t *testing.T) {
	for expected, title := range map[string]string{"uk": "Міст відкрили", "ru": "Мост открыли", "en": "Bridge opens"} {
		feeds := loadFeed(t, buildFeed(title, ""))

		assert.Equal(t, expected, feeds.Catalog.Publishers[0].Language)
	}
}

func TestPageOfCapturedArticleIsRefused(t *testing.T) {
	feeds := loadFeed(t, buildFeed("Новина", ""))

	_, err := fetcher.New(feeds.NewTransport()).FetchPage(t.Context(), "https://visnyk.example/0")

	assert.ErrorContains(t, err, "is refused")
}

func TestDirectoryWithoutFeedsIsRejected(t *testing.T) {
	_, err := Load(t.TempDir(), &catalog.Catalog{}, now)

	assert.ErrorContains(t, err, "has no *.xml file")
}
