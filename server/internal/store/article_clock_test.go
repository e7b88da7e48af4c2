package store_test

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

func readClock(t *testing.T, database *store.Store) time.Time {
	t.Helper()
	clockTime, err := database.ReadArticleClock(t.Context())
	require.NoError(t, err)
	return clockTime
}

func TestPollingWithSinceMissesNoRowOfConcurrentWriters(t *testing.T) {
	const writerCount, rowsPerWriter = 4, 250
	database := storetest.NewStore(t)
	require.NoError(t, database.SyncPublishers(t.Context(), []store.Publisher{storetest.BuildPublisher(storetest.DefaultPublisherID)}))
	since := readClock(t, database)
	insertSlowly := func(id string) error {
		return database.WriteArticles(t.Context(), func(tx *gorm.DB, updatedAt time.Time) (bool, error) {
			// Uneven delays would reorder the commits if the clock row were not locked.
			time.Sleep(rand.N(2 * time.Millisecond))
			article := storetest.BuildArticle(id)
			article.UpdatedAt = updatedAt
			return true, tx.Create(&article).Error
		})
	}
	var writers errgroup.Group
	for writerIndex := range writerCount {
		writers.Go(func() error {
			for rowIndex := range rowsPerWriter {
				if err := insertSlowly(fmt.Sprintf("%d-%d", writerIndex, rowIndex)); err != nil {
					return err
				}
			}
			return nil
		})
	}
	writeResult := make(chan error, 1)
	go func() { writeResult <- writers.Wait() }()

	seenIDs := map[string]bool{}
	for isLastPoll := false; !isLastPoll; {
		isLastPoll = len(writeResult) > 0
		nextSince := readClock(t, database)
		for _, id := range listAllPages(t, database, store.ArticleQuery{Since: &since, Limit: 100}) {
			seenIDs[id] = true
		}
		since = nextSince
	}

	require.NoError(t, <-writeResult)
	assert.Equal(t, writerCount*rowsPerWriter, len(seenIDs)) //nolint:testifylint // Len would print every id.
}

func TestClockAdvancesWhenSystemTimeIsBehindIt(t *testing.T) {
	databaseURL := storetest.CreateDatabase(t)
	database := storetest.OpenStore(t, databaseURL)
	require.NoError(t, storetest.ExecuteSQL(t.Context(), databaseURL, `UPDATE article_clock SET issued_at = now() + interval '1 hour'`))
	previous := readClock(t, database)

	storetest.SaveArticles(t, database, storetest.BuildArticle("a"))

	assert.Equal(t, previous.Add(time.Millisecond), readClock(t, database))
}

func TestClockStaysWithoutVisibleChange(t *testing.T) {
	database := storetest.NewStore(t)
	expected := readClock(t, database)

	err := database.WriteArticles(t.Context(), func(*gorm.DB, time.Time) (bool, error) { return false, nil })

	require.NoError(t, err)
	assert.Equal(t, expected, readClock(t, database))
}

func TestFailedWriteIsRolledBack(t *testing.T) {
	database := storetest.NewStore(t)
	storetest.SaveArticles(t, database, storetest.BuildArticle("a"))
	writeError := errors.New("write failed")

	err := database.WriteArticles(t.Context(), func(tx *gorm.DB, _ time.Time) (bool, error) {
		return true, errors.Join(tx.Exec(`DELETE FROM articles`).Error, writeError)
	})

	require.ErrorIs(t, err, writeError)
	assert.Equal(t, []string{"a"}, listAllPages(t, database, store.ArticleQuery{Limit: 10}))
}
