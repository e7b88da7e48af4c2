package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"hortai/server/internal/store"
)

const (
	maintenanceDatabaseName = "postgres"
	missingDatabaseCode     = "3D000"
	connectTimeout          = 5 * time.Second
)

func parseDatabaseURL(databaseURL string) (*url.URL, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil || (parsedURL.Scheme != "postgres" && parsedURL.Scheme != "postgresql") {
		return nil, errors.New("DATABASE_URL must be a PostgreSQL URL, such as " + defaultDatabaseURL)
	}
	return parsedURL, nil
}

func replaceDatabaseName(serverURL url.URL, databaseName string) string {
	serverURL.Path = "/" + databaseName
	return serverURL.String()
}

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	parsedURL, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	err = executeStatement(ctx, databaseURL, "SELECT 1")
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); !ok || postgresError.Code != missingDatabaseCode {
		return err
	}
	quotedName := pgx.Identifier{strings.TrimPrefix(parsedURL.Path, "/")}.Sanitize()
	return executeStatement(ctx, replaceDatabaseName(*parsedURL, maintenanceDatabaseName), "CREATE DATABASE "+quotedName)
}

// createTemporaryDatabase creates an empty database on the server of databaseURL.
func createTemporaryDatabase(ctx context.Context, databaseURL string) (temporaryURL string, drop func() error, err error) {
	parsedURL, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return "", nil, err
	}
	// A signal must neither leave the creation's outcome unknown nor cancel the removal.
	ctx = context.WithoutCancel(ctx)
	maintenanceURL := replaceDatabaseName(*parsedURL, maintenanceDatabaseName)
	name := "hortai_temporary_" + strings.ToLower(rand.Text())
	if err := executeStatement(ctx, maintenanceURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, err
	}
	drop = func() error { return executeStatement(ctx, maintenanceURL, "DROP DATABASE "+name+" WITH (FORCE)") }
	return replaceDatabaseName(*parsedURL, name), drop, nil
}

func executeStatement(ctx context.Context, databaseURL, statement string) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, databaseURL)
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at DATABASE_URL refused the connection: %w", postgresError)
	}
	if err != nil {
		// pgx gives one line for each address that it tried.
		lastLine := err.Error()[strings.LastIndex(err.Error(), "\n")+1:]
		return fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL (%s)", strings.TrimSpace(lastLine))
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

func migrateDatabase(ctx context.Context, databaseURL string) error {
	database, err := store.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	_, err = database.Migrate(ctx)
	return err
}

// resetCollection deletes what an earlier run collected, unless both runs are live. The collector
// keeps an article's first date, so local articles would otherwise grow old. They return with the
// same ids, and feedback is kept. The dev_runs table marks a database as safe to reset.
func resetCollection(ctx context.Context, pool *pgxpool.Pool, isLive bool) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		var isForeign bool
		err := tx.QueryRow(ctx, `SELECT to_regclass('dev_runs') IS NULL AND EXISTS (SELECT FROM articles)`).Scan(&isForeign)
		if err != nil {
			return fmt.Errorf("inspect database: %w", err)
		}
		if isForeign {
			return errors.New("the database at DATABASE_URL holds articles that another server collected; name a different database")
		}

		if _, err := tx.Exec(ctx, `CREATE TABLE IF NOT EXISTS dev_runs (id serial PRIMARY KEY, is_live boolean NOT NULL)`); err != nil {
			return fmt.Errorf("create dev_runs: %w", err)
		}
		var wasLive bool
		err = tx.QueryRow(ctx, `SELECT coalesce((SELECT is_live FROM dev_runs ORDER BY id DESC LIMIT 1), false)`).Scan(&wasLive)
		if err != nil {
			return fmt.Errorf("read dev_runs: %w", err)
		}
		if !wasLive || !isLive {
			if _, err := tx.Exec(ctx, `TRUNCATE publishers, articles, feeds, feed_items, images CASCADE`); err != nil {
				return fmt.Errorf("delete collected articles: %w", err)
			}
		}
		_, err = tx.Exec(ctx, `INSERT INTO dev_runs (is_live) VALUES ($1)`, isLive)
		return err
	})
}
