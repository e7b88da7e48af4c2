package collector

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/catalog"
	"hortai/server/internal/store"
)

func TestRestartKeepsAFeedsSchedule(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.pollItems(feedPublisher)
	expected := f.getOnlyFeed()

	f.restart(feedPublisher)

	assert.Equal(t, expected, f.getOnlyFeed())
}

func TestChangedFeedURLIsPolledAtOnceWithoutOldValidators(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.outlets.SetResponse(feedPublisher.FeedURL, http.StatusOK, map[string]string{"ETag": `"v1"`}, renderFeed(f.now))
	f.pollFeeds()
	moved := feedPublisher
	moved.FeedURL += "?moved"

	f.restart(moved)
	f.pollFeeds()

	if requests := f.outlets.ListRequests(moved.FeedURL); assert.Len(t, requests, 1) {
		assert.Empty(t, requests[0].Header.Get("If-None-Match"))
	}
}

func TestDisabledPublisherIsNotContacted(t *testing.T) {
	f := newPendingFixture(t)
	disabled := pagePublisher
	disabled.IsDisabled = true

	f.restart(disabled)
	f.pollItems(disabled, pageItem)
	f.extractPages()
	f.findLogos()

	assert.Len(t, f.outlets.ListRequests(disabled.FeedURL), 1)
	assert.Empty(t, f.outlets.ListRequests(pageItem.link))
	assert.Empty(t, f.outlets.ListRequests(disabled.SiteURL))
}

func TestRemovedPublisherKeepsItsArticles(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.pollItems(feedPublisher, buildItem(feedPublisher, "1"))

	f.restart(otherPublisher)

	assert.Len(t, f.listArticles(), 1)
}

func TestNarrowerBodyModeRemovesStoredBodies(t *testing.T) {
	t.Parallel()
	expectedByBodyMode := map[catalog.BodyMode]map[string]store.BodyStatus{
		catalog.BodyModePage:    {"Новина feed": store.BodyReady, "Новина page": store.BodyReady, "Новина pending": store.BodyPending},
		catalog.BodyModeFeed:    {"Новина feed": store.BodyReady, "Новина page": store.BodyUnavailable, "Новина pending": store.BodyUnavailable},
		catalog.BodyModeSummary: {"Новина feed": store.BodyUnavailable, "Новина page": store.BodyUnavailable, "Новина pending": store.BodyUnavailable},
	}
	for bodyMode, expected := range expectedByBodyMode {
		t.Run(string(bodyMode), func(t *testing.T) {
			f := newFixture(t, pagePublisher)
			f.servePage(buildItem(pagePublisher, "page"), "Текст.")
			f.pollItems(pagePublisher, buildItem(pagePublisher, "feed").withBody(buildBody("Текст.")),
				buildItem(pagePublisher, "page"), buildItem(pagePublisher, "pending"))
			f.extractPages()

			f.restart(buildPublisher(pagePublisher.ID, bodyMode))

			actual := map[string]store.BodyStatus{}
			for _, article := range f.listArticles() {
				actual[article.Title] = article.BodyStatus
				assert.Equal(t, article.BodyStatus == store.BodyReady, article.BodyHTML != nil)
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestWiderBodyModeExtractsTheListedArticles(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.pollItems(feedPublisher, pageItem)
	f.servePage(pageItem, "Текст.")

	f.restart(pagePublisher)
	f.pollFeeds()
	f.extractPages()

	assert.Equal(t, store.BodyReady, f.getOnlyArticle().BodyStatus)
}
