package fetcher

import (
	"context"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/fetcher/fetchertest"
)

// spendBudget returns a Fetcher and the response that holds its whole budget.
func spendBudget(t *testing.T) (*Fetcher, Response) {
	t.Helper()
	var outlet fetchertest.Transport
	outlet.SetBody(feedURL, "text/xml", make([]byte, documentBudget+1))
	fetcher := New(&outlet)
	response, err := fetcher.FetchFeed(t.Context(), feedURL, Validators{})
	require.NoError(t, err)
	return fetcher, response
}

func TestFetchLoadsNoDocumentWhileTheBudgetIsSpent(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fetcher, _ := spendBudget(t)
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()

		_, err := fetcher.FetchFeed(ctx, feedURL, Validators{})

		assert.ErrorIs(t, err, ErrOverloaded)
	})
}

func TestReleaseLetsTheNextDocumentLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fetcher, first := spendBudget(t)

		first.Release()
		second, err := fetcher.FetchFeed(t.Context(), feedURL, Validators{})

		require.NoError(t, err)
		assert.Len(t, second.Body, documentBudget+1)
	})
}

func TestFetchLeavesNoTemporaryFile(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)

	spendBudget(t)

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
