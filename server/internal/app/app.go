// Package app is the composition root: it connects the server's parts and runs them.
package app

import (
	"context"
	"log/slog"
	"time"

	"golang.org/x/sync/errgroup"

	"hortai/server/internal/collector"
	"hortai/server/internal/config"
	"hortai/server/internal/feedback"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/httpapi"
	"hortai/server/internal/jobs"
	"hortai/server/internal/media"
	"hortai/server/internal/metrics"
	"hortai/server/internal/store"
)

// Run migrates the database, then serves the API, collects feeds and mails feedback until ctx is
// cancelled. It fails at once on a wrong setting, and outlasts outages that begin after startup.
func Run(ctx context.Context, settings config.Config, overrides Dependencies) error {
	dependencies, err := overrides.complete(ctx, settings)
	if err != nil {
		return err
	}
	defer dependencies.Listener.Close()
	logger := dependencies.Logger

	database, err := store.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	redisClient, err := connectRedis(ctx, settings.RedisURL)
	if err != nil {
		return err
	}
	defer redisClient.Close()
	mediaStorage, err := openMediaStorage(ctx, settings)
	if err != nil {
		return err
	}
	if _, err := database.Migrate(ctx); err != nil {
		return err
	}

	outletClient := fetcher.New(dependencies.Transport)
	images := media.NewService(database, outletClient, mediaStorage)
	feedCollector := collector.New(collector.Dependencies{
		Store:   database,
		Catalog: dependencies.Catalog,
		Fetcher: outletClient,
		Media:   images,
		Logger:  logger,
		Now:     time.Now,
	}, *dependencies.Schedule)
	if err := feedCollector.ApplyCatalog(ctx); err != nil {
		return err
	}
	handler, err := httpapi.NewHandler(httpapi.Options{
		Store:              database,
		Catalog:            dependencies.Catalog,
		Images:             images,
		Metrics:            metrics.New(database, logger),
		Logger:             logger,
		ResolveBaseURL:     dependencies.ResolveBaseURL,
		TrustedProxies:     settings.TrustedProxies,
		ResponseCacheBytes: uint64(settings.ResponseCacheMegabytes) << 20,
	})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, dependencies.Listener, dependencies.WrapHandler(handler), logger) })
	group.Go(func() error { return jobs.Run(ctx, redisClient, logger, feedCollector.ListJobs()...) })
	group.Go(func() error {
		mailFeedback(ctx, database, dependencies.MailSender, logger)
		return nil
	})
	return group.Wait()
}

func mailFeedback(ctx context.Context, database *store.Store, sender feedback.Sender, logger *slog.Logger) {
	if sender == nil {
		logger.Warn("SMTP_HOST is not set: feedback is stored, and mailed once it is set")
		return
	}
	feedback.Mailer{Store: database, Sender: sender, Logger: logger}.Run(ctx)
}
