package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/httpapi"
	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

type articlePage struct {
	Articles   []map[string]any
	NextBefore *string
	NextSince  string
}

func (p articlePage) listIDs() []any {
	ids := []any{}
	for _, article := range p.Articles {
		ids = append(ids, article["id"])
	}
	return ids
}

func (f *fixture) listArticles(queryString string) articlePage {
	f.t.Helper()
	actual := f.sendGet("/v1/articles?" + queryString)
	require.Equal(f.t, http.StatusOK, actual.status, "%s", actual.body)
	return decodeBody[articlePage](f.t, actual)
}

func TestArticleHasAbsoluteImageURLsAndMillisecondTimes(t *testing.T) {
	f := newFixture(t)
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("a", storetest.WithTags("economy"), func(article *store.Article) {
		article.ImageID = new("lead")
		article.BodyHTML = new(`<figure><img src="/v1/media/inline?width=720"></figure><p>src="/v1/media/text"</p>`)
	}))

	page := f.listArticles("")

	actual, err := json.Marshal(page.Articles)
	require.NoError(t, err)
	assert.JSONEq(t, `[{
		"id": "a", "publisherId": "example", "rubricId": "society", "title": "Заголовок a", "summary": "Короткий зміст.",
		"bodyHtml": "<figure><img src=\"https://api.hortai.example/v1/media/inline?width=720\"></figure><p>src=\"/v1/media/text\"</p>",
		"bodyStatus": "ready",
		"imageUrl": "https://api.hortai.example/v1/media/lead?width=720",
		"thumbnailUrl": "https://api.hortai.example/v1/media/lead?width=240",
		"link": "https://news.example/a", "tags": ["economy"], "isExpandedCandidate": true,
		"publishedAt": "2026-03-02T09:00:00.000Z", "fetchedAt": "2026-03-02T09:00:00.000Z", "updatedAt": "`+page.NextSince+`"
	}]`, string(actual))
}

func TestArticleWithoutBodyImageOrTagsHasNullsAndAnEmptyList(t *testing.T) {
	f := newFixture(t)
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("a", func(article *store.Article) {
		article.BodyHTML, article.BodyStatus = nil, store.BodyPending
	}))

	actual := f.listArticles("").Articles[0]

	assert.Subset(t, actual, map[string]any{"bodyHtml": nil, "imageUrl": nil, "thumbnailUrl": nil, "tags": []any{}, "isExpandedCandidate": false})
}

func TestEveryCharacterSurvivesJSONEncoding(t *testing.T) {
	const title = "\"Лапки\" \\ <b> & \t\n\x01\x7f\u2028 😀"
	f := newFixture(t)
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("a", func(article *store.Article) { article.Title = title }))

	assert.Equal(t, title, f.listArticles("").Articles[0]["title"])
}

func TestDefaultPageHas100Articles(t *testing.T) {
	f := newFixture(t)
	var articles []store.Article
	for index := range 101 {
		articles = append(articles, storetest.BuildArticle(fmt.Sprint(index)))
	}
	storetest.SaveArticles(t, f.database, articles...)

	assert.Len(t, f.listArticles("").Articles, 100)
}

func TestNextBeforeLeadsToTheLastPage(t *testing.T) {
	f := newFixture(t)
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("a_1"), storetest.BuildArticle("a_2"))
	firstPage := f.listArticles("limit=1")
	require.Equal(t, new("2026-03-02T09:00:00.000Z_a_1"), firstPage.NextBefore)

	lastPage := f.listArticles("limit=1&before=" + *firstPage.NextBefore)

	assert.Equal(t, []any{"a_2"}, lastPage.listIDs())
	assert.Nil(t, lastPage.NextBefore)
}

func TestNextSinceSelectsOnlyLaterChanges(t *testing.T) {
	f := newFixture(t)
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("known"))
	since := f.listArticles("").NextSince
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("late", storetest.WithAge(time.Hour)))

	assert.Equal(t, []any{"late"}, f.listArticles("since="+since).listIDs())
}

func TestEquivalentQueriesFindTheSameArticle(t *testing.T) {
	f := newFixture(t)
	storetest.SaveArticles(t, f.database,
		storetest.BuildArticle("newer", func(article *store.Article) { article.PublisherID, article.RubricID = "other", "sport" }),
		storetest.BuildArticle("match", storetest.WithAge(time.Hour), storetest.WithTags("economy", "м'яка посадка")))

	for _, queryString := range []string{
		"tags=economy",
		"tags=" + url.QueryEscape("ЕКОНОМІКА"),
		"tags=" + url.QueryEscape(" Экономика "),
		"tags=" + url.QueryEscape("М’яка  посадка"),
		"tags=absent,economy",
		"tags=absent&tags=economy",
		"rubricIds=society&tags=",
		"publisherIds=example",
		"ids=match,absent",
		"before=2026-03-02T08:00:00.000Z_",
		"before=2026-03-02T09:00:00.000Z_newer",
		"before=" + url.QueryEscape("2026-03-02T10:00:00+02:00_"),
	} {
		assert.Equal(t, []any{"match"}, f.listArticles(queryString).listIDs(), queryString)
	}
}

func TestExtremeTimesAreValid(t *testing.T) {
	f := newFixture(t)
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("a"))

	assert.Len(t, f.listArticles("since=0000-01-01T00:00:00Z").Articles, 1)
	assert.Empty(t, f.listArticles("since=9999-12-31T23:59:59.999999999Z").Articles)
}

func TestInvalidArticleParameterIsNamed(t *testing.T) {
	f := newFixture(t)
	invalidValues := map[string][]string{
		"since":        {"", "yesterday", "2027-01-11"},
		"before":       {"", "2027-01-11T07:41:00.000Z", "now_a", "2027-01-11T07:41:00.000Z_a b"},
		"limit":        {"", "0", "101", "1.5"},
		"tags":         {strings.Repeat("я", 41), "a\x00", "\xff", strings.Repeat("a,", 101)},
		"rubricIds":    {"war politics"},
		"publisherIds": {strings.Repeat("a", 65)},
		"ids":          {strings.Repeat("a,", 201)},
	}
	for parameter, values := range invalidValues {
		for _, value := range values {
			assertParameterProblem(t, parameter, f.sendGet("/v1/articles?"+parameter+"="+url.QueryEscape(value)))
		}
	}
}

func TestMalformedQueryStringIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, newFixture(t).sendGet("/v1/articles?tags=%zz").status)
}

func TestRepeatedQueryShowsAnEdit(t *testing.T) {
	for _, cacheBytes := range []uint64{0, 1 << 20} {
		f := newFixture(t, func(options *httpapi.Options) { options.ResponseCacheBytes = cacheBytes })
		storetest.SaveArticles(t, f.database, storetest.BuildArticle("a"))
		f.listArticles("")

		storetest.SaveArticles(t, f.database, storetest.BuildArticle("a", func(article *store.Article) { article.Title = "Виправлено" }))

		assert.Equal(t, "Виправлено", f.listArticles("").Articles[0]["title"], "cache of %d bytes", cacheBytes)
	}
}

func TestCachedPageIsNotSharedBetweenBaseURLs(t *testing.T) {
	f := newFixture(t, func(options *httpapi.Options) {
		options.ResolveBaseURL = func(request *http.Request) string { return "http://" + request.Host }
	})
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("a", func(article *store.Article) { article.ImageID = new("lead") }))
	f.sendGet("/v1/articles")

	actual := f.sendGet("/v1/articles", func(request *http.Request) { request.Host = "second.example" })

	assert.Contains(t, string(actual.body), "http://second.example/v1/media/lead")
}
