package collector

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/store"
)

const pageMetadata = `<meta property="og:image" content="https://cdn.example/stadium.png">
	<meta property="article:section" content="Спорт"><meta property="article:tag" content="Вербоград">`

var (
	pagePublisher = buildPublisher("visnyk", catalog.BodyModePage)
	pageItem      = buildItem(pagePublisher, "1")
)

// newPendingFixture returns a fixture that has stored pageItem and has not yet requested its page.
func newPendingFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t, pagePublisher)
	f.pollItems(pagePublisher, pageItem)
	return f
}

// newExtractedFixture returns a fixture that has extracted the page of pageItem.
func newExtractedFixture(t *testing.T) *fixture {
	t.Helper()
	f := newPendingFixture(t)
	f.servePage(pageItem, "Перша версія.")
	f.extractPages()
	return f
}

func (f *fixture) servePage(item feedItem, firstSentence string) {
	f.outlets.SetBody(item.link, "text/html", renderPage(pageMetadata, buildBody(firstSentence)))
}

func (f *fixture) editPageItem() {
	edited := pageItem
	edited.title = "Оновлено"
	f.pollItems(pagePublisher, edited)
}

func TestExtractionDeliversTheBodyAsALaterChange(t *testing.T) {
	f := newPendingFixture(t)
	listed := f.getOnlyArticle()
	f.servePage(pageItem, "Текст зі сторінки.")

	f.extractPages()

	article := f.getOnlyArticle()
	require.Equal(t, store.BodyReady, article.BodyStatus)
	assert.Contains(t, *article.BodyHTML, "Текст зі сторінки.")
	assert.True(t, article.UpdatedAt.After(listed.UpdatedAt))
}

func TestExtractionTakesTagsSectionAndImageFromThePage(t *testing.T) {
	f := newExtractedFixture(t)

	article := f.getOnlyArticle()

	assert.Contains(t, article.Tags, "вербоград")
	assert.Equal(t, "sport", article.RubricID)
	assert.Equal(t, "https://cdn.example/stadium.png", getSourceURL(f, *article.ImageID))
}

func TestExtractionKeepsTheFeedsImage(t *testing.T) {
	f := newFixture(t, pagePublisher)
	item := pageItem
	item.imageURL = "https://cdn.example/lead.png"
	f.pollItems(pagePublisher, item)
	f.servePage(item, "Текст.")

	f.extractPages()

	assert.Equal(t, item.imageURL, getSourceURL(f, *f.getOnlyArticle().ImageID))
}

func TestExtractionAppliesTheCatalogsSelectors(t *testing.T) {
	publisher := pagePublisher
	publisher.RemoveSelectors = []string{"p:first-child"}
	f := newFixture(t, publisher)
	f.pollItems(publisher, pageItem)
	f.servePage(pageItem, "Зайвий абзац.")

	f.extractPages()

	assert.NotContains(t, *f.getOnlyArticle().BodyHTML, "Зайвий абзац.")
}

func TestExtractionStartsWithTheNewestArticle(t *testing.T) {
	f := newFixture(t, pagePublisher)
	older, newer := buildItem(pagePublisher, "older"), buildItem(pagePublisher, "newer")
	older.publishedAt = newer.publishedAt.Add(-time.Hour)
	f.pollItems(pagePublisher, older, newer)

	articleID, _, err := f.store.ClaimPage(t.Context(), pagePublisher.ID, f.now, f.now.Add(time.Minute))

	require.NoError(t, err)
	assert.Equal(t, f.listArticles()[0].ID, articleID)
}

func TestExtractionLeavesTheSummaryAfterARefusal(t *testing.T) {
	t.Parallel()
	refusals := map[string]func(f *fixture){
		"403": func(f *fixture) { f.outlets.SetResponse(pageItem.link, http.StatusForbidden, nil, nil) },
		"challenge page": func(f *fixture) {
			f.outlets.SetBody(pageItem.link, "text/html", renderPage("", "<p>Enable JavaScript and cookies to continue</p>"))
		},
		"robots.txt": func(f *fixture) {
			f.servePage(pageItem, "Текст.")
			f.outlets.SetBody(pagePublisher.SiteURL+"robots.txt", "text/plain", []byte("User-agent: *\nDisallow: /news/"))
		},
	}
	for name, refuse := range refusals {
		t.Run(name, func(t *testing.T) {
			f := newPendingFixture(t)
			refuse(f)

			f.extractPages()

			article := f.getOnlyArticle()
			assert.Equal(t, store.BodyUnavailable, article.BodyStatus)
			assert.Nil(t, article.BodyHTML)
		})
	}
}

func TestExtractionHidesATemporaryFailureFromReaders(t *testing.T) {
	f := newPendingFixture(t)
	expected := f.getOnlyArticle()
	f.outlets.SetResponse(pageItem.link, http.StatusBadGateway, nil, nil)

	f.extractPages()

	assert.Equal(t, expected, f.getOnlyArticle())
}

func TestExtractionRetriesAfterATemporaryFailure(t *testing.T) {
	f := newPendingFixture(t)
	f.outlets.SetResponse(pageItem.link, http.StatusBadGateway, nil, nil)
	f.extractPages()
	f.servePage(pageItem, "Текст.")

	f.advanceClock(time.Minute)
	f.extractPages()

	assert.Equal(t, store.BodyReady, f.getOnlyArticle().BodyStatus)
}

func TestExtractionGivesUpAfterFourAttempts(t *testing.T) {
	f := newPendingFixture(t)
	f.outlets.SetResponse(pageItem.link, http.StatusBadGateway, nil, nil)

	for range 6 {
		f.extractPages()
		f.advanceClock(time.Hour)
	}

	assert.Len(t, f.outlets.ListRequests(pageItem.link), 4)
	assert.Equal(t, store.BodyUnavailable, f.getOnlyArticle().BodyStatus)
}

func TestExtractionGivesUpOnAPageWhoseAttemptsNeverFinish(t *testing.T) {
	f := newPendingFixture(t)
	for range 4 {
		_, isClaimed, err := f.store.ClaimPage(t.Context(), pagePublisher.ID, f.now, f.now)
		require.NoError(t, err)
		require.True(t, isClaimed)
	}

	f.extractPages()

	assert.Empty(t, f.outlets.ListRequests(pageItem.link))
	assert.Equal(t, store.BodyUnavailable, f.getOnlyArticle().BodyStatus)
}

func TestExtractionPausesTheWholeSiteUntilRetryAfter(t *testing.T) {
	f := newPendingFixture(t)
	f.outlets.SetResponse(pageItem.link, http.StatusTooManyRequests, map[string]string{"Retry-After": "3600"}, nil)
	f.extractPages()
	laterItem := buildItem(pagePublisher, "2")
	f.servePage(pageItem, "Текст.")
	f.servePage(laterItem, "Текст.")

	f.pollItems(pagePublisher, pageItem, laterItem)
	f.extractPages()
	requestsDuringPause := f.outlets.ListRequests(laterItem.link)
	f.advanceClock(time.Hour)
	f.extractPages()

	assert.Empty(t, requestsDuringPause)
	assert.Len(t, f.outlets.ListRequests(laterItem.link), 1)
}

func TestEditKeepsWhatCameFromThePage(t *testing.T) {
	f := newExtractedFixture(t)
	expected := f.getOnlyArticle()

	f.editPageItem()

	actual := f.getOnlyArticle()
	expected.Title, expected.UpdatedAt = "Оновлено", actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestEditExtractsThePageAgain(t *testing.T) {
	f := newExtractedFixture(t)
	f.servePage(pageItem, "Друга версія.")

	f.editPageItem()
	f.extractPages()

	assert.Contains(t, *f.getOnlyArticle().BodyHTML, "Друга версія.")
}

func TestRepeatedExtractionChangesNothingWithoutNewText(t *testing.T) {
	t.Parallel()
	pages := map[string][]byte{
		"same page":      renderPage(pageMetadata, buildBody("Перша версія.")),
		"challenge page": renderPage("", "<p>Enable JavaScript and cookies to continue</p>"),
	}
	for name, page := range pages {
		t.Run(name, func(t *testing.T) {
			f := newExtractedFixture(t)
			f.editPageItem()
			expected := f.getOnlyArticle()
			f.outlets.SetBody(pageItem.link, "text/html", page)

			f.extractPages()

			require.Len(t, f.outlets.ListRequests(pageItem.link), 2)
			assert.Equal(t, expected, f.getOnlyArticle())
		})
	}
}

func TestExtractionDoesNotUndoAnEditMadeDuringTheDownload(t *testing.T) {
	f := newPendingFixture(t)
	f.outlets.SetHandler(pageItem.link, func(writer http.ResponseWriter, _ *http.Request) {
		f.editPageItem()
		f.servePage(pageItem, "Друга версія.")
		_, _ = writer.Write(renderPage("", buildBody("Перша версія.")))
	})

	f.extractPages()
	f.extractPages()

	article := f.getOnlyArticle()
	assert.Equal(t, "Оновлено", article.Title)
	assert.Contains(t, *article.BodyHTML, "Друга версія.")
}
