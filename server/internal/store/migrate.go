package store

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"hortai/server/migrations"
)

const (
	migrationLockRetrySeconds = 1
	migrationLockAttemptCount = 600
	undefinedTableCode        = "42P01"
)

// Migrate applies the pending migrations and returns their number. An advisory lock lets
// several instances call it at the same time.
func (s *Store) Migrate(ctx context.Context) (int, error) {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockAttemptCount))
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, s.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("load migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// ExplainMissingSchema replaces the error of a query on a database that has not been migrated.
func ExplainMissingSchema(err error) error {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == undefinedTableCode {
		return errors.New("the database at DATABASE_URL has no Hortai tables: check the URL, or run `hortai migrate`")
	}
	return err
}
