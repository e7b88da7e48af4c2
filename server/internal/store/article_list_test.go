package store_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

// listAllPages follows NextBefore to the last page and returns the article ids in order.
func listAllPages(t *testing.T, database *store.Store, query store.ArticleQuery) []string {
	t.Helper()
	ids := []string{}
	for {
		page, err := database.ListArticles(t.Context(), query)
		require.NoError(t, err)
		for _, article := range page.Articles {
			ids = append(ids, article.ID)
		}
		if page.NextBefore == nil {
			return ids
		}
		query.Before = page.NextBefore
	}
}

func TestListArticlesOrdersByTimeDescendingThenIDBytes(t *testing.T) {
	database := storetest.NewStore(t)
	storetest.SaveArticles(t, database,
		storetest.BuildArticle("0-older", storetest.WithAge(time.Millisecond)),
		storetest.BuildArticle("a"), storetest.BuildArticle("_"), storetest.BuildArticle("B"), storetest.BuildArticle("-"))

	for _, limit := range []int{1, 2, 5, 100} {
		actual := listAllPages(t, database, store.ArticleQuery{Limit: limit})

		assert.Equal(t, []string{"-", "B", "_", "a", "0-older"}, actual, "limit %d", limit)
	}
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	database := storetest.NewStore(t)
	storetest.SaveArticles(t, database, storetest.BuildArticle("a"), storetest.BuildArticle("b"))

	page, err := database.ListArticles(t.Context(), store.ArticleQuery{Limit: 2})

	require.NoError(t, err)
	assert.Len(t, page.Articles, 2)
	assert.Nil(t, page.NextBefore)
}

func TestCursorWithEmptyIDStartsAtItsTime(t *testing.T) {
	database := storetest.NewStore(t)
	storetest.SaveArticles(t, database,
		storetest.BuildArticle("newer", storetest.WithAge(-time.Millisecond)),
		storetest.BuildArticle("equal"),
		storetest.BuildArticle("older", storetest.WithAge(time.Hour)))

	actual := listAllPages(t, database, store.ArticleQuery{Limit: 10, Before: &store.Cursor{PublishedAt: storetest.BaseTime}})

	assert.Equal(t, []string{"equal", "older"}, actual)
}

func TestListArticlesFilters(t *testing.T) {
	database := storetest.NewStore(t)
	buildArticle := func(id, publisherID, rubricID string, tags ...string) store.Article {
		return storetest.BuildArticle(id, storetest.WithTags(tags...), func(article *store.Article) {
			article.PublisherID, article.RubricID = publisherID, rubricID
		})
	}
	storetest.SaveArticles(t, database,
		buildArticle("a", "north", "sport", "football", "kyiv"),
		buildArticle("b", "north", "war", "kyiv"),
		buildArticle("c", "south", "sport", `гра "{x}"\`))

	testCases := map[string]struct {
		query    store.ArticleQuery
		expected []string
	}{
		"any of the tags":            {store.ArticleQuery{Tags: []string{"football", "kyiv"}}, []string{"a", "b"}},
		"tag with array punctuation": {store.ArticleQuery{Tags: []string{`гра "{x}"\`}}, []string{"c"}},
		"rubric":                     {store.ArticleQuery{RubricIDs: []string{"sport"}}, []string{"a", "c"}},
		"publisher":                  {store.ArticleQuery{PublisherIDs: []string{"south", "unknown"}}, []string{"c"}},
		"ids":                        {store.ArticleQuery{IDs: []string{"c", "a"}}, []string{"a", "c"}},
		"all conditions together":    {store.ArticleQuery{Tags: []string{"kyiv"}, RubricIDs: []string{"sport"}}, []string{"a"}},
		"no match":                   {store.ArticleQuery{Tags: []string{"foot"}}, []string{}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			testCase.query.Limit = 1

			assert.Equal(t, testCase.expected, listAllPages(t, database, testCase.query))
		})
	}
}

func TestFilteredListContinuesPastTheOrderedScan(t *testing.T) {
	database := storetest.NewStore(t)
	const day = 24 * time.Hour
	for id, age := range map[string]time.Duration{"a": 0, "b": day - time.Millisecond, "c": day, "d": day, "e": day + time.Millisecond, "f": 20 * day} {
		storetest.SaveArticles(t, database,
			storetest.BuildArticle(id, storetest.WithAge(age), storetest.WithTags("kyiv")),
			storetest.BuildArticle(id+"-untagged", storetest.WithAge(age)))
	}

	for limit := 1; limit <= 7; limit++ {
		query := store.ArticleQuery{Tags: []string{"kyiv"}, Before: &store.Cursor{PublishedAt: storetest.BaseTime}, Limit: limit}

		assert.Equal(t, []string{"a", "b", "c", "d", "e", "f"}, listAllPages(t, database, query), "limit %d", limit)
	}
}

func TestSinceListsNewLateAndEditedArticlesInOrder(t *testing.T) {
	database := storetest.NewStore(t)
	storetest.SaveArticles(t, database, storetest.BuildArticle("unchanged"), storetest.BuildArticle("edited"))
	since, err := database.ReadArticleClock(t.Context())
	require.NoError(t, err)
	publishAfterSince := func(offset time.Duration) func(*store.Article) {
		return func(article *store.Article) { article.PublishedAt = since.Add(offset) }
	}
	storetest.SaveArticles(t, database,
		storetest.BuildArticle("late", storetest.WithAge(time.Hour)),
		storetest.BuildArticle("edited"),
		storetest.BuildArticle("at-since", publishAfterSince(0)),
		storetest.BuildArticle("new-2", publishAfterSince(time.Millisecond)),
		storetest.BuildArticle("new-1", publishAfterSince(time.Millisecond)))

	for limit := 1; limit <= 6; limit++ {
		actual := listAllPages(t, database, store.ArticleQuery{Since: &since, Limit: limit})

		assert.Equal(t, []string{"new-1", "new-2", "at-since", "edited", "late"}, actual, "limit %d", limit)
	}
}

func TestSinceCombinesWithFilters(t *testing.T) {
	database := storetest.NewStore(t)
	since, err := database.ReadArticleClock(t.Context())
	require.NoError(t, err)
	storetest.SaveArticles(t, database, storetest.BuildArticle("tagged", storetest.WithTags("kyiv")), storetest.BuildArticle("untagged"))

	actual := listAllPages(t, database, store.ArticleQuery{Since: &since, Tags: []string{"kyiv"}, Limit: 10})

	assert.Equal(t, []string{"tagged"}, actual)
}

func TestListFrequentTagsCountsCandidatesOnTheNewestArticles(t *testing.T) {
	database := storetest.NewStore(t)
	for index, tags := range [][]string{{"war", "own"}, {"kyiv", "war", "own"}, {"sport"}} {
		storetest.SaveArticles(t, database,
			storetest.BuildArticle(fmt.Sprint(index), storetest.WithTags(tags...), storetest.WithAge(time.Duration(index)*time.Hour)))
	}

	actual, err := database.ListFrequentTags(t.Context(), []string{"kyiv", "sport", "war"}, 2, 10)

	require.NoError(t, err)
	assert.Equal(t, []string{"war", "kyiv"}, actual)
}
