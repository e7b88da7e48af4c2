// Package storetest gives each test its own PostgreSQL database, and builds rows for it.
package storetest

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store"
)

const defaultServerURL = "postgres://localhost:5432/postgres?sslmode=disable"

// NewStore returns a store on a new, migrated database that is dropped when the test ends.
func NewStore(t testing.TB) *store.Store {
	t.Helper()
	return OpenStore(t, CreateDatabase(t))
}

// OpenStore opens and migrates the database at databaseURL, and closes it when the test ends.
func OpenStore(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	_, err = database.Migrate(t.Context())
	require.NoError(t, err)
	return database
}

// CreateDatabase creates an empty database that is dropped when the test ends, and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, drop, err := CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop()) })
	return databaseURL
}

// CreateTemporaryDatabase creates an empty database on the server at TEST_DATABASE_URL, and returns
// its URL and the function that drops it.
func CreateTemporaryDatabase(ctx context.Context) (databaseURL string, drop func() error, err error) {
	serverURL := os.Getenv("TEST_DATABASE_URL")
	if serverURL == "" {
		serverURL = defaultServerURL
	}
	parsedURL, err := url.Parse(serverURL)
	if err != nil {
		return "", nil, fmt.Errorf("TEST_DATABASE_URL is not a URL: %w", err)
	}
	name := "hortai_test_" + strings.ToLower(rand.Text())
	if err := ExecuteSQL(ctx, serverURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, fmt.Errorf("tests need PostgreSQL at TEST_DATABASE_URL (default %s) and a role that may create databases: %w",
			defaultServerURL, err)
	}
	parsedURL.Path = "/" + name
	drop = func() error {
		return ExecuteSQL(context.WithoutCancel(ctx), serverURL, "DROP DATABASE "+name+" WITH (FORCE)")
	}
	return parsedURL.String(), drop, nil
}

// ExecuteSQL runs one or more statements on a connection of their own.
func ExecuteSQL(ctx context.Context, databaseURL, statements string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statements)
	return err
}
