package outlets

import (
	"io"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/dev/illustration"
)

func loadSites(t *testing.T, options Options) *Sites {
	t.Helper()
	realCatalog, err := catalog.Load(catalog.Files)
	require.NoError(t, err)
	sites, err := Load(realCatalog.Taxonomy, options)
	require.NoError(t, err)
	return sites
}

func listArticles(sites *Sites, now time.Time) []article {
	var articles []article
	for _, site := range sites.outlets {
		articles = append(articles, sites.listPublished(site, now)...)
	}
	return articles
}

func sendRequest(t *testing.T, sites *Sites, requestURL string) (statusCode int, err error) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, requestURL, nil)
	require.NoError(t, err)
	response, err := sites.NewTransport().RoundTrip(request)
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	_, err = io.Copy(io.Discard, response.Body)
	return response.StatusCode, err
}

func TestMoreThanAHundredArticlesArePublishedAtStartUp(t *testing.T) {
	now := time.Now()

	articles := listArticles(loadSites(t, Options{StartedAt: now}), now)

	assert.Greater(t, len(articles), 100)
}

func TestEveryArticleIsValid(t *testing.T) {
	now := time.Now()
	sites := loadSites(t, Options{StartedAt: now, HasArrivals: true})
	illustrationNames := append(illustration.ListNames(), "")
	isSlugUsed := map[string]bool{}

	for _, item := range listArticles(sites, now.Add(24*time.Hour)) {
		assert.NotEmpty(t, item.Title, item.Slug)
		assert.NotEmpty(t, item.Summary, item.Slug)
		assert.NotEmpty(t, item.Tags, item.Slug)
		assert.Contains(t, illustrationNames, item.Illustration, item.Slug)
		assert.False(t, isSlugUsed[item.Slug], "slug %s is repeated", item.Slug)
		isSlugUsed[item.Slug] = true
	}
}

func TestUkrainianOutletsCoverEveryRubric(t *testing.T) {
	sites := loadSites(t, Options{StartedAt: time.Now()})
	var expected []string
	for _, rubric := range sites.taxonomy.Rubrics() {
		expected = append(expected, rubric.ID)
	}

	isCovered := map[string]bool{}
	for _, site := range sites.outlets {
		for _, item := range site.Articles {
			if site.Language == "uk" {
				isCovered[item.RubricID] = true
			}
		}
	}

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(isCovered)))
}

func TestArticlesArriveOverTime(t *testing.T) {
	now := time.Now()

	sites := loadSites(t, Options{StartedAt: now, HasArrivals: true})

	assert.Greater(t, len(listArticles(sites, now.Add(10*time.Minute))), len(listArticles(sites, now)))
}

func TestNoArticleArrivesWhenArrivalsAreOff(t *testing.T) {
	now := time.Now()

	sites := loadSites(t, Options{StartedAt: now})

	assert.Equal(t, listArticles(sites, now), listArticles(sites, now.Add(24*time.Hour)))
}

func TestTransportRefusesOtherHosts(t *testing.T) {
	sites := loadSites(t, Options{StartedAt: time.Now()})

	_, err := sendRequest(t, sites, "https://unknown.example/feed.xml")

	assert.ErrorContains(t, err, `host "unknown.example" is refused`)
}

func TestPageOfSummaryOnlyArticleIsForbidden(t *testing.T) {
	sites := loadSites(t, Options{StartedAt: time.Now()})

	statusCode, err := sendRequest(t, sites, "https://pershyi-obrii.example/news/hryp")

	require.NoError(t, err)
	assert.Equal(t, http.StatusForbidden, statusCode)
}
