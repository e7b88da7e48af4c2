package collector

import (
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/media"
	"hortai/server/internal/store"
)

var (
	feedPublisher  = buildPublisher("visnyk", catalog.BodyModeFeed)
	otherPublisher = buildPublisher("kurier", catalog.BodyModeFeed)
)

func buildItems(publisher catalog.Publisher, itemCount int) []feedItem {
	items := make([]feedItem, itemCount)
	for index := range items {
		items[index] = buildItem(publisher, strconv.Itoa(index))
	}
	return items
}

func TestIngestStoresAFeedLargerThanOneBatch(t *testing.T) {
	f := newFixture(t, feedPublisher)

	f.pollItems(feedPublisher, buildItems(feedPublisher, 2*ingestBatchSize+1)...)

	assert.Len(t, f.listArticles(), 2*ingestBatchSize+1)
}

func TestIngestDerivesAPermanentIDFromPublisherAndGUID(t *testing.T) {
	f := newFixture(t, feedPublisher)

	f.pollItems(feedPublisher, buildItem(feedPublisher, "512"))

	assert.Equal(t, "36byuxirsbk7txolfxt5", f.getOnlyArticle().ID)
}

func TestIngestSeparatesEqualGUIDsOfTwoPublishers(t *testing.T) {
	f := newFixture(t, feedPublisher, otherPublisher)

	f.pollItems(feedPublisher, buildItem(feedPublisher, "1"))
	f.pollItems(otherPublisher, buildItem(otherPublisher, "1"))

	assert.Len(t, f.listArticles(), 2)
}

func TestIngestNeverMergesOnTitle(t *testing.T) {
	f := newFixture(t, feedPublisher)
	first, second := buildItem(feedPublisher, "1"), buildItem(feedPublisher, "2")
	second.title = first.title

	f.pollItems(feedPublisher, first, second)

	assert.Len(t, f.listArticles(), 2)
}

func TestIngestKeepsTheEarliestCopyOfALinkFromTwoPublishers(t *testing.T) {
	f := newFixture(t, feedPublisher, otherPublisher)
	item := buildItem(feedPublisher, "1")
	f.pollItems(feedPublisher, item)
	expected := f.getOnlyArticle()

	item.title = "Передрук"
	f.pollItems(otherPublisher, item)

	assert.Equal(t, expected, f.getOnlyArticle())
}

func TestIngestStoresASharedLinkOnceWhenPublishersRace(t *testing.T) {
	publishers := []catalog.Publisher{feedPublisher, otherPublisher, buildPublisher("holos", catalog.BodyModeFeed)}
	f := newFixture(t, publishers...)
	sharedItems := buildItems(feedPublisher, 50)

	var polls sync.WaitGroup
	for _, publisher := range publishers {
		f.outlets.SetBody(publisher.FeedURL, "", renderFeed(f.now, append(sharedItems, buildItem(publisher, "own"))...))
		polls.Go(func() { assert.NoError(t, f.collector.pollFeed(t.Context(), publisher)) })
	}
	polls.Wait()

	assert.Len(t, f.listArticles(), len(sharedItems)+len(publishers))
}

func TestIngestRecognizesALinkAfterAMoveToHTTPS(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.pollItems(feedPublisher, feedItem{link: "http://www.visnyk.example/news/1", title: "Новина"})
	expectedID := f.getOnlyArticle().ID

	f.pollItems(feedPublisher, feedItem{link: "https://visnyk.example/news/1", title: "Новина"})

	assert.Equal(t, expectedID, f.getOnlyArticle().ID)
}

func TestIngestFollowsAnArticleWhoseGUIDAndLinkChangeInTurn(t *testing.T) {
	f := newFixture(t, feedPublisher)
	item := buildItem(feedPublisher, "1")
	f.pollItems(feedPublisher, item)
	expectedID := f.getOnlyArticle().ID

	item.guid = "changed"
	f.pollItems(feedPublisher, item)
	item.link += "-changed"
	f.pollItems(feedPublisher, item)

	assert.Equal(t, expectedID, f.getOnlyArticle().ID)
}

func TestIngestKeepsArticlesApartAfterTheirGUIDWasRepeated(t *testing.T) {
	f := newFixture(t, feedPublisher)
	first, second := buildItem(feedPublisher, "1"), buildItem(feedPublisher, "2")
	second.guid = first.guid
	f.pollItems(feedPublisher, first)
	f.pollItems(feedPublisher, second, first)
	expected := f.listArticles()

	f.pollItems(feedPublisher, second)

	require.Len(t, expected, 2)
	assert.Equal(t, expected, f.listArticles())
}

func TestIngestDoesNotMoveAnArticleToAnotherPublishersLink(t *testing.T) {
	f := newFixture(t, feedPublisher, otherPublisher)
	item, otherItem := buildItem(feedPublisher, "1"), buildItem(otherPublisher, "2")
	f.pollItems(feedPublisher, item)
	f.pollItems(otherPublisher, otherItem)
	expected := f.listArticles()

	item.link = otherItem.link
	f.pollItems(feedPublisher, item)

	assert.Equal(t, expected, f.listArticles())
}

func TestIngestLeavesTheClockAloneWhenOnlyTheDateChanged(t *testing.T) {
	f := newFixture(t, feedPublisher)
	item := buildItem(feedPublisher, "1")
	f.pollItems(feedPublisher, item)
	expected := f.getOnlyArticle().UpdatedAt

	item.publishedAt = item.publishedAt.Add(time.Minute)
	f.pollItems(feedPublisher, item)

	actual, err := f.store.ReadArticleClock(t.Context())
	require.NoError(t, err)
	assert.WithinDuration(t, expected, actual, 0)
}

func TestIngestReturnsOnlyTheEditedArticleToASinceQuery(t *testing.T) {
	f := newFixture(t, feedPublisher)
	items := buildItems(feedPublisher, 3)
	f.pollItems(feedPublisher, items...)
	since := f.listArticles()[0].UpdatedAt

	items[1].title = "Виправлено"
	f.pollItems(feedPublisher, items...)

	page, err := f.store.ListArticles(t.Context(), store.ArticleQuery{Since: &since, Limit: 10})
	require.NoError(t, err)
	require.Len(t, page.Articles, 1)
	assert.Equal(t, "Виправлено", page.Articles[0].Title)
}

func TestIngestPointsImagesToTheMediaRoute(t *testing.T) {
	f := newFixture(t, feedPublisher)
	const leadURL, photoURL = "https://cdn.example/lead.png", "https://cdn.example/bridge.png"
	item := buildItem(feedPublisher, "1").withBody(buildBody("Початок.") + `<img src="` + photoURL + `">`)
	item.imageURL = leadURL

	f.pollItems(feedPublisher, item)

	article := f.getOnlyArticle()
	assert.Equal(t, leadURL, getSourceURL(f, *article.ImageID))
	assert.Equal(t, photoURL, getSourceURL(f, store.DeriveID(photoURL)))
	assert.Contains(t, *article.BodyHTML, `src="`+media.FormatPath(store.DeriveID(photoURL), media.WidthLead)+`"`)
}

func TestIngestAcceptsOneImageOnSeveralItems(t *testing.T) {
	f := newFixture(t, feedPublisher)
	items := buildItems(feedPublisher, 2)
	items[0].imageURL, items[1].imageURL = "https://cdn.example/siren.png", "https://cdn.example/siren.png"

	f.pollItems(feedPublisher, items...)

	assert.Len(t, f.listArticles(), 2)
}

func TestIngestTakesBodiesAsTheBodyModeAllows(t *testing.T) {
	t.Parallel()
	tests := []struct {
		name     string
		bodyMode catalog.BodyMode
		bodyHTML string
		expected store.BodyStatus
	}{
		{"page mode with text in the feed", catalog.BodyModePage, buildBody("Текст."), store.BodyReady},
		{"page mode without text", catalog.BodyModePage, "", store.BodyPending},
		{"feed mode with text in the feed", catalog.BodyModeFeed, buildBody("Текст."), store.BodyReady},
		{"feed mode without text", catalog.BodyModeFeed, "", store.BodyUnavailable},
		{"summary mode with text in the feed", catalog.BodyModeSummary, buildBody("Текст."), store.BodyUnavailable},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			publisher := buildPublisher("visnyk", test.bodyMode)
			f := newFixture(t, publisher)

			f.pollItems(publisher, buildItem(publisher, "1").withBody(test.bodyHTML))

			article := f.getOnlyArticle()
			assert.Equal(t, test.expected, article.BodyStatus)
			assert.Equal(t, test.expected == store.BodyReady, article.BodyHTML != nil)
		})
	}
}

func TestIngestAppliesThePublishersDefaultRubric(t *testing.T) {
	publisher := feedPublisher
	publisher.DefaultRubricID = "regions"
	f := newFixture(t, publisher)

	f.pollItems(publisher, buildItem(publisher, "1"))

	assert.Equal(t, "regions", f.getOnlyArticle().RubricID)
}
