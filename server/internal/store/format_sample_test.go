package store_test

import (
	"os"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

// restoreVersion1Sample returns the URL of a new database with the sample's content, not yet migrated.
func restoreVersion1Sample(t *testing.T) string {
	t.Helper()
	dump, err := os.ReadFile("testdata/format_version_1.sql")
	require.NoError(t, err)
	databaseURL := storetest.CreateDatabase(t)
	require.NoError(t, storetest.ExecuteSQL(t.Context(), databaseURL, string(dump)))
	return databaseURL
}

// describeMigratedSchema migrates the database and returns one line per column, index and constraint.
func describeMigratedSchema(t *testing.T, databaseURL string) []string {
	t.Helper()
	storetest.OpenStore(t, databaseURL)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	rows, err := connection.Query(t.Context(), `
		SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default, collation_name)
		FROM information_schema.columns WHERE table_schema = 'public'
		UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
		UNION SELECT conrelid::regclass || ' ' || pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = 'public'::regnamespace`)
	require.NoError(t, err)
	lines, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return lines
}

func TestVersion1DatabaseMigratesToTheSchemaOfANewOne(t *testing.T) {
	expected := describeMigratedSchema(t, storetest.CreateDatabase(t))

	actual := describeMigratedSchema(t, restoreVersion1Sample(t))

	assert.ElementsMatch(t, expected, actual)
}

func TestVersion1DatabaseKeepsItsArticles(t *testing.T) {
	database := storetest.OpenStore(t, restoreVersion1Sample(t))

	page, err := database.ListArticles(t.Context(), store.ArticleQuery{Tags: []string{"economy"}, Limit: 10})

	require.NoError(t, err)
	require.Len(t, page.Articles, 1)
	actual := page.Articles[0]
	assert.Equal(t, "Порт збільшив експорт зерна", actual.Title)
	assert.Equal(t, time.Date(2027, time.January, 10, 9, 30, 0, 0, time.UTC), actual.PublishedAt.UTC())
	require.NotNil(t, actual.BodyHTML)
	assert.Contains(t, *actual.BodyHTML, "<p>Річковий порт відвантажив")
}

func TestVersion1DatabaseKeepsItsFeedState(t *testing.T) {
	database := storetest.OpenStore(t, restoreVersion1Sample(t))

	feeds, err := database.ListFeeds(t.Context())

	require.NoError(t, err)
	require.Len(t, feeds, 1)
	assert.Equal(t, `"sample"`, feeds[0].ETag)
}

func TestVersion1DatabaseKeepsItsUnmailedFeedback(t *testing.T) {
	database := storetest.OpenStore(t, restoreVersion1Sample(t))

	messages, err := database.ListFeedback(t.Context(), 10)

	require.NoError(t, err)
	require.Len(t, messages, 1)
	assert.Equal(t, "Додайте, будь ласка, це видання.", messages[0].Text)
	assert.Nil(t, messages[0].MailedAt)
}

func TestVersion1DatabaseContinuesItsClock(t *testing.T) {
	database := storetest.OpenStore(t, restoreVersion1Sample(t))
	since := readClock(t, database)

	storetest.SaveArticles(t, database, storetest.BuildArticle("new"))

	assert.Equal(t, []string{"new"}, listAllPages(t, database, store.ArticleQuery{Since: &since, Limit: 10}))
}
