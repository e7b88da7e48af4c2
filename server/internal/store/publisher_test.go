package store_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

func syncAndListPublishers(t *testing.T, database *store.Store, publishers ...store.Publisher) []store.Publisher {
	t.Helper()
	require.NoError(t, database.SyncPublishers(t.Context(), publishers))
	stored, err := database.ListPublishers(t.Context())
	require.NoError(t, err)
	return stored
}

func TestSyncPublishersUpdatesNameAndKeepsLogoAndAddedAt(t *testing.T) {
	database := storetest.NewStore(t)
	original := storetest.BuildPublisher("north")
	original.LogoID = new("logo")
	syncAndListPublishers(t, database, original)
	renamed := storetest.BuildPublisher("north")
	renamed.Name, renamed.AddedAt = "Північ", time.Now()

	actual := syncAndListPublishers(t, database, renamed)

	require.Len(t, actual, 1)
	assert.Equal(t, "Північ", actual[0].Name)
	assert.Equal(t, original.LogoID, actual[0].LogoID)
	assert.Equal(t, original.AddedAt, actual[0].AddedAt.UTC())
}

func TestSyncPublishersDisablesAbsentPublisher(t *testing.T) {
	database := storetest.NewStore(t)
	syncAndListPublishers(t, database, storetest.BuildPublisher("north"), storetest.BuildPublisher("south"))

	actual := syncAndListPublishers(t, database, storetest.BuildPublisher("south"))

	require.Len(t, actual, 2)
	assert.Equal(t, []bool{false, true}, []bool{actual[0].Enabled, actual[1].Enabled})
}
