// Package httpapi serves the routes that api/openapi.yaml describes.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/singleflight"

	"hortai/server/catalog"
	"hortai/server/internal/metrics"
	"hortai/server/internal/store"
)

const (
	// requestTimeout is below the app's own 10 s, so that the app gets a response.
	requestTimeout = 8 * time.Second
	healthTimeout  = 2 * time.Second
	// mediaTimeout covers the download of an image on its first request.
	mediaTimeout = 35 * time.Second
)

// ImageSource returns encoded images. *media.Service implements it.
type ImageSource interface {
	GetImage(ctx context.Context, id string, width int) ([]byte, error)
}

// Options holds the dependencies and settings of the handler.
type Options struct {
	Store   *store.Store
	Catalog *catalog.Catalog
	Images  ImageSource
	Metrics *metrics.Metrics
	Logger  *slog.Logger
	// ResolveBaseURL returns the address, without a trailing slash, at which the client reaches the server.
	ResolveBaseURL func(*http.Request) string
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// ResponseCacheBytes bounds the cache of JSON responses. Zero turns it off.
	ResponseCacheBytes uint64
}

type api struct {
	Options
	responses       *responseCache
	clockReads      singleflight.Group
	feedbackLimiter *rateLimiter
}

// Gin's mode is global, and its default prints unstructured debug output.
func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of every route.
func NewHandler(options Options) (http.Handler, error) {
	a := &api{Options: options, responses: newResponseCache(options.ResponseCacheBytes), feedbackLimiter: newRateLimiter()}

	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES is invalid: %w", err)
	}
	// Gin's own panic report dumps the request, so it gets no writer.
	router.Use(a.recordRequest, gin.CustomRecoveryWithWriter(nil, a.reportPanic), forbidContentSniffing)

	router.GET("/v1/articles", a.handle(requestTimeout, a.listArticles))
	router.GET("/v1/sources", a.handle(requestTimeout, a.getSources))
	router.POST("/v1/feedback", a.handle(requestTimeout, a.sendFeedback))
	router.GET("/v1/media/:id", a.handle(mediaTimeout, a.getMedia))
	router.GET("/healthz", a.handle(healthTimeout, a.getHealth))
	router.GET("/metrics", gin.WrapH(options.Metrics.NewHandler()))
	router.NoRoute(func(c *gin.Context) {
		writeProblem(c, newProblem(http.StatusNotFound, "no route has this path"))
	})
	router.NoMethod(func(c *gin.Context) {
		writeProblem(c, newProblem(http.StatusMethodNotAllowed, "the Allow header lists the methods of this route"))
	})
	return router, nil
}

func (a *api) getHealth(c *gin.Context) error {
	if err := a.Store.Ping(c.Request.Context()); err != nil {
		return fmt.Errorf("ping database: %w", err)
	}
	c.Header("Cache-Control", "no-store")
	c.String(http.StatusOK, "ok\n")
	return nil
}
