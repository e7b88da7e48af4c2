package collector

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/media"
	"hortai/server/internal/store"
)

var undatedItem = feedItem{guid: "1", link: feedPublisher.SiteURL + "news/1", title: "Новина без дати"}

// newPurgedFixture returns a fixture in which undatedItem has been stored and purged.
func newPurgedFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t, feedPublisher, otherPublisher)
	f.pollItems(feedPublisher, undatedItem)
	require.Len(t, f.listArticles(), 1)
	f.advanceClock(retentionPeriod + time.Minute)
	f.purgeExpired()
	return f
}

func TestPurgeDeletesOnlyArticlesOlderThanThirtyDays(t *testing.T) {
	f := newFixture(t, feedPublisher)
	older, newer := buildItem(feedPublisher, "older"), buildItem(feedPublisher, "newer")
	older.publishedAt = startTime.Add(-time.Second)
	f.pollItems(feedPublisher, older, newer)

	f.now = startTime.Add(30 * day)
	f.purgeExpired()

	assert.Equal(t, newer.link, f.getOnlyArticle().Link)
}

func TestPurgeDeletesMoreArticlesThanOneBatch(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.pollItems(feedPublisher, buildItems(feedPublisher, 1001)...)

	f.advanceClock(retentionPeriod)
	f.purgeExpired()

	assert.Empty(t, f.listArticles())
}

func TestIngestSkipsAnItemThatHasAlreadyExpired(t *testing.T) {
	f := newFixture(t, feedPublisher)
	item := buildItem(feedPublisher, "1")
	item.publishedAt = startTime.Add(-retentionPeriod)

	f.pollItems(feedPublisher, item)

	assert.Empty(t, f.listArticles())
}

func TestPurgedItemDoesNotReturnWhileItsFeedListsIt(t *testing.T) {
	f := newPurgedFixture(t)

	for range 6 {
		f.pollItems(feedPublisher, undatedItem)
		require.Empty(t, f.listArticles())
		f.advanceClock(tombstoneLifetime / 2)
		f.purgeExpired()
	}
}

func TestPurgedItemDoesNotReturnAfterAnEdit(t *testing.T) {
	f := newPurgedFixture(t)
	edited := undatedItem
	edited.title, edited.publishedAt = "Оновлено", f.now

	f.pollItems(feedPublisher, edited)

	assert.Empty(t, f.listArticles())
}

func TestPurgedItemDoesNotReturnThroughAnotherPublisher(t *testing.T) {
	f := newPurgedFixture(t)

	f.pollItems(otherPublisher, undatedItem)

	assert.Empty(t, f.listArticles())
}

func TestPurgedItemDoesNotReturnAfterALongOutageOfItsFeed(t *testing.T) {
	f := newPurgedFixture(t)
	f.advanceClock(3 * tombstoneLifetime)
	f.purgeExpired()

	f.pollItems(feedPublisher, undatedItem)

	assert.Empty(t, f.listArticles())
}

func TestPurgeForgetsAnItemThatItsFeedHasLongOmitted(t *testing.T) {
	f := newPurgedFixture(t)
	f.advanceClock(tombstoneLifetime)
	f.pollItems(feedPublisher)

	f.purgeExpired()

	matches, err := f.store.MatchKeys(t.Context(), []string{deriveLinkKey(undatedItem.link)})
	require.NoError(t, err)
	assert.Empty(t, matches)
}

func TestImageExpiresWithTheLastArticleThatShowsIt(t *testing.T) {
	f := newFixture(t, feedPublisher)
	const imageURL = "https://cdn.example/siren.png"
	f.outlets.SetBody(imageURL, "image/png", encodePNG(t))
	getImage := func() error {
		_, err := f.collector.media.GetImage(t.Context(), store.DeriveID(imageURL), media.WidthThumbnail)
		return err
	}
	for _, slug := range []string{"first", "second"} {
		f.pollItems(feedPublisher, feedItem{link: feedPublisher.SiteURL + slug, title: slug, imageURL: imageURL})
		f.advanceClock(20 * day)
	}

	f.purgeExpired()
	errorWithOneArticle := getImage()
	f.advanceClock(20 * day)
	f.purgeExpired()

	require.NoError(t, errorWithOneArticle)
	assert.ErrorIs(t, getImage(), media.ErrNotFound)
}
