package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"hortai/server/internal/app"
	"hortai/server/internal/config"
)

// runServer prepares the stand-ins, then serves until ctx is cancelled.
func runServer(ctx context.Context, settings options, output io.Writer) (err error) {
	articleSource, err := loadSource(settings, time.Now())
	if err != nil {
		return err
	}
	// Listening comes first, so that a second start fails before it resets the first one's database.
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.address)
	if err != nil {
		return fmt.Errorf("cannot listen on --address: %w", err)
	}
	defer listener.Close()

	if settings.isTemporary {
		var dropDatabase func() error
		if settings.databaseURL, dropDatabase, err = createTemporaryDatabase(ctx, settings.databaseURL); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, dropDatabase()) }()
		if settings.mediaDirectory, err = os.MkdirTemp("", "hortai-media-"); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, os.RemoveAll(settings.mediaDirectory)) }()
	} else if err := createDatabaseIfMissing(ctx, settings.databaseURL); err != nil {
		return err
	}

	if settings.redisURL == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start in-process Redis: %w", err)
		}
		defer redisServer.Close()
		settings.redisURL = "redis://" + redisServer.Addr()
	}
	return serveSource(ctx, settings, articleSource, listener, output)
}

func serveSource(ctx context.Context, settings options, articleSource source, listener net.Listener, output io.Writer) error {
	serverConfig, err := config.Parse(map[string]string{
		"DATABASE_URL":    settings.databaseURL,
		"REDIS_URL":       settings.redisURL,
		"MEDIA_DIRECTORY": settings.mediaDirectory,
	})
	if err != nil {
		return err
	}
	if err := migrateDatabase(ctx, settings.databaseURL); err != nil {
		return err
	}
	pool, err := pgxpool.New(ctx, settings.databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := resetCollection(ctx, pool, settings.isLive); err != nil {
		return err
	}

	control := &controller{pool: pool, source: articleSource}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return app.Run(ctx, serverConfig, app.Dependencies{
			Catalog:        articleSource.catalog,
			Transport:      articleSource.transport,
			Schedule:       &articleSource.schedule,
			MailSender:     mailPrinter{output},
			Logger:         slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: articleSource.logLevel})),
			ResolveBaseURL: func(request *http.Request) string { return "http://" + request.Host },
			WrapHandler:    func(api http.Handler) http.Handler { return allowCrossOrigin(control.addRoutes(api)) },
			Listener:       listener,
		})
	})
	group.Go(func() error {
		if err := control.announceReadiness(ctx, listener.Addr(), output); err != nil && ctx.Err() == nil {
			return fmt.Errorf("wait for the first collection: %w", err)
		}
		return nil
	})
	return group.Wait()
}
