package store_test

import (
	"io/fs"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
	"hortai/server/migrations"
)

func TestConcurrentInstancesApplyEachMigrationOnce(t *testing.T) {
	databaseURL := storetest.CreateDatabase(t)
	migrationFiles, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	var totalAppliedCount atomic.Int64
	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error {
			database, err := store.Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			defer database.Close()
			appliedCount, err := database.Migrate(t.Context())
			totalAppliedCount.Add(int64(appliedCount))
			return err
		})
	}

	require.NoError(t, instances.Wait())
	assert.EqualValues(t, len(migrationFiles), totalAppliedCount.Load())
}
