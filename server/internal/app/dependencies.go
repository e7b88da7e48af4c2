package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"

	"hortai/server/catalog"
	"hortai/server/internal/collector"
	"hortai/server/internal/config"
	"hortai/server/internal/feedback"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/media"
)

// Dependencies are the parts that an entry point may supply. Each nil field gets its production
// value, which follows from the settings.
type Dependencies struct {
	Catalog *catalog.Catalog
	// Transport carries every request to an outlet.
	Transport  http.RoundTripper
	Schedule   *collector.Schedule
	MailSender feedback.Sender
	Logger     *slog.Logger
	// ResolveBaseURL returns the address, without a trailing slash, at which the client reaches the server.
	ResolveBaseURL func(*http.Request) string
	// WrapHandler adds middleware or routes around the API.
	WrapHandler func(http.Handler) http.Handler
	// Listener accepts the API's connections. Run closes it.
	Listener net.Listener
}

func (d Dependencies) complete(ctx context.Context, settings config.Config) (Dependencies, error) {
	var err error
	if d.Catalog == nil {
		if d.Catalog, err = catalog.LoadDirectory(settings.CatalogDirectory); err != nil {
			return d, err
		}
	}
	if d.Transport == nil {
		d.Transport = fetcher.NewTransport(fetcher.IsPublicAddress)
	}
	if d.Schedule == nil {
		d.Schedule = &collector.DefaultSchedule
	}
	if d.MailSender == nil && settings.Mail.Host != "" {
		if d.MailSender, err = feedback.NewSMTPSender(settings.Mail); err != nil {
			return d, err
		}
	}
	if d.Logger == nil {
		d.Logger = slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	}
	if d.ResolveBaseURL == nil {
		if settings.PublicURL == "" {
			return d, errors.New("PUBLIC_URL is not set: image links need the address at which phones reach this server")
		}
		d.ResolveBaseURL = func(*http.Request) string { return settings.PublicURL }
	}
	if d.WrapHandler == nil {
		d.WrapHandler = func(handler http.Handler) http.Handler { return handler }
	}
	if d.Listener == nil {
		if d.Listener, err = new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress); err != nil {
			return d, fmt.Errorf("cannot listen on LISTEN_ADDRESS: %w", err)
		}
	}
	return d, nil
}

func openMediaStorage(ctx context.Context, settings config.Config) (media.Storage, error) {
	if settings.S3.Endpoint != "" {
		return media.NewS3Storage(ctx, media.S3Config(settings.S3))
	}
	storage, err := media.NewDirectoryStorage(settings.MediaDirectory)
	if err != nil {
		return nil, fmt.Errorf("MEDIA_DIRECTORY is not usable: %w", err)
	}
	return storage, nil
}
