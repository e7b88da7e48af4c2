package main

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

func executeRootCommand(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	root := newRootCommand()
	root.SetOut(&output)
	root.SetArgs(arguments)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

func TestCommandsNameAMissingDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	for _, name := range []string{"serve", "migrate", "list-feedback"} {
		_, err := executeRootCommand(t, name)

		assert.EqualError(t, err, "DATABASE_URL is not set", name)
	}
}

func TestListCommandsNameAnUnmigratedDatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", storetest.CreateDatabase(t))

	for _, name := range []string{"list-feedback", "list-feeds"} {
		_, err := executeRootCommand(t, name)

		assert.ErrorContains(t, err, "run `hortai migrate`", name)
	}
}

func TestSecondMigrateAppliesNothing(t *testing.T) {
	t.Setenv("DATABASE_URL", storetest.CreateDatabase(t))
	_, err := executeRootCommand(t, "migrate")
	require.NoError(t, err)

	actual, err := executeRootCommand(t, "migrate")

	require.NoError(t, err)
	assert.Equal(t, "The schema is current. Migrations applied: 0.\n", actual)
}

func TestListFeedbackPrintsTheNewestMessagesAsJSON(t *testing.T) {
	databaseURL := storetest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	database := storetest.OpenStore(t, databaseURL)
	for _, message := range []store.FeedbackMessage{
		{ID: "older", Type: "idea", Text: "Older text", ReceivedAt: storetest.BaseTime.Add(-time.Hour)},
		{ID: "newer", Type: "problem", Text: "Текст \x1b[2J", ReceivedAt: storetest.BaseTime},
	} {
		require.NoError(t, database.SaveFeedback(t.Context(), message))
	}

	actual, err := executeRootCommand(t, "list-feedback", "--limit", "1")

	require.NoError(t, err)
	assert.JSONEq(t, `[{
		"id": "newer", "type": "problem", "text": "Текст \u001b[2J", "sourceUrl": null,
		"receivedAt": "2026-03-02T09:00:00Z", "mailedAt": null
	}]`, actual)
}

func TestListFeedbackNamesAnInvalidLimit(t *testing.T) {
	_, err := executeRootCommand(t, "list-feedback", "--limit", "0")

	assert.EqualError(t, err, "--limit must be at least 1, not 0")
}
