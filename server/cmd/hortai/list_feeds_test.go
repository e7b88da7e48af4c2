package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

func TestListFeedsShowsTheLastOutcomesAndTheFullTextShare(t *testing.T) {
	databaseURL := storetest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	database := storetest.OpenStore(t, databaseURL)
	require.NoError(t, database.SyncPublishers(t.Context(), []store.Publisher{
		storetest.BuildPublisher(storetest.DefaultPublisherID), storetest.BuildPublisher("failing"),
	}))
	require.NoError(t, database.SyncFeeds(t.Context(), []store.Feed{
		{PublisherID: storetest.DefaultPublisherID, LastSuccessAt: &storetest.BaseTime},
		{PublisherID: "failing", FailureCount: 3, LastError: "HTTP 403 Forbidden", LastErrorAt: &storetest.BaseTime},
	}))
	withoutBody := func(article *store.Article) { article.BodyHTML, article.BodyStatus = nil, store.BodyUnavailable }
	storetest.SaveArticles(t, database, storetest.BuildArticle("a"), storetest.BuildArticle("b", withoutBody))
	var output strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetArgs([]string{"list-feeds"})

	require.NoError(t, command.ExecuteContext(t.Context()))

	assert.Equal(t, `PUBLISHER  LAST SUCCESS          FAILURES SINCE  ARTICLES  FULL TEXT  LAST ERROR
example    2026-03-02T09:00:00Z  0               2         50%        never
failing    never                 3               0         -          2026-03-02T09:00:00Z HTTP 403 Forbidden
`, output.String())
}
