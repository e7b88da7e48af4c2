package httpapi_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/httpapi"
	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
	"hortai/server/internal/taxonomy"
)

func (f *fixture) getSourcesField(name string) string {
	f.t.Helper()
	return string(decodeBody[map[string]json.RawMessage](f.t, f.sendGet("/v1/sources"))[name])
}

func TestSourcesListPublishersWithLogoURLs(t *testing.T) {
	f := newFixture(t)
	publisher := storetest.BuildPublisher("north")
	publisher.LogoID = new("logo")
	require.NoError(t, f.database.SyncPublishers(t.Context(), []store.Publisher{publisher}))

	assert.JSONEq(t, `[{
		"id": "north", "name": "Publisher north", "language": "uk", "enabled": true, "addedAt": "2026-03-02T09:00:00.000Z",
		"feedUrl": "https://north.example/feed.xml", "logoUrl": "https://api.hortai.example/v1/media/logo?width=120"
	}]`, f.getSourcesField("publishers"))
}

func TestRepeatedRequestShowsANewPublisher(t *testing.T) {
	f := newFixture(t)
	f.sendGet("/v1/sources")

	require.NoError(t, f.database.SyncPublishers(t.Context(), []store.Publisher{storetest.BuildPublisher("north")}))

	assert.Contains(t, f.getSourcesField("publishers"), `"north"`)
}

func TestSourcesKeepTheirETagAfterAnArticleOfTheSameHour(t *testing.T) {
	f := newFixture(t)
	storetest.SaveArticles(t, f.database, storetest.BuildArticle("a", storetest.WithTags("sport")))
	expected := f.sendGet("/v1/sources").header.Get("ETag")

	storetest.SaveArticles(t, f.database, storetest.BuildArticle("b", storetest.WithTags("economy"), storetest.WithAge(-time.Minute)))

	assert.Equal(t, expected, f.sendGet("/v1/sources").header.Get("ETag"))
}

func TestSourcesListRubricsInCatalogOrder(t *testing.T) {
	type rubric struct {
		ID, Title string
		Position  int
		Enabled   bool
	}

	actual := decodeBody[struct{ Rubrics []rubric }](t, newFixture(t).sendGet("/v1/sources")).Rubrics

	require.Len(t, actual, 12)
	assert.Equal(t, rubric{ID: "economy", Title: "Економіка", Position: 2, Enabled: true}, actual[2])
}

func TestFrequentTagsAreDictionaryKeys(t *testing.T) {
	f := newFixture(t)
	storetest.SaveArticles(t, f.database,
		storetest.BuildArticle("a", storetest.WithTags("sport", "economy", "власний тег")),
		storetest.BuildArticle("b", storetest.WithTags("sport", "власний тег")))

	assert.JSONEq(t, `["sport", "economy"]`, f.getSourcesField("frequentTags"))
}

func TestSourcesListSponsors(t *testing.T) {
	text := taxonomy.LocalizedText{UK: "Кава", EN: "Coffee", RU: "Кофе"}
	f := newFixture(t, func(options *httpapi.Options) {
		options.Catalog.Sponsors = []catalog.Sponsor{{ID: "cafe", Advertiser: "Cafe", Title: text, Text: text, Link: "https://cafe.example"}}
	})

	assert.JSONEq(t, `[{
		"id": "cafe", "advertiser": "Cafe", "link": "https://cafe.example",
		"title": {"uk": "Кава", "en": "Coffee", "ru": "Кофе"}, "text": {"uk": "Кава", "en": "Coffee", "ru": "Кофе"}
	}]`, f.getSourcesField("sponsors"))
}
