package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"hortai/server/dev/outlets"
)

const (
	conditionPollInterval = 50 * time.Millisecond
	publishTimeout        = 20 * time.Second
	maxDraftBytes         = 5 << 20
)

// controller serves the /dev routes, through which end-to-end tests observe and drive collection.
type controller struct {
	pool    *pgxpool.Pool
	source  source
	isReady atomic.Bool
}

func (c *controller) addRoutes(api http.Handler) http.Handler {
	routes := http.NewServeMux()
	routes.HandleFunc("GET /dev/ready", c.serveReadiness)
	if c.source.sites != nil {
		routes.HandleFunc("POST /dev/articles", c.publishArticle)
	}
	routes.Handle("/", api)
	return routes
}

func (c *controller) serveReadiness(writer http.ResponseWriter, _ *http.Request) {
	if !c.isReady.Load() {
		http.Error(writer, "the first collection has not finished", http.StatusServiceUnavailable)
	}
}

// announceReadiness waits for the first collection, then prints its result and opens /dev/ready.
func (c *controller) announceReadiness(ctx context.Context, address net.Addr, output io.Writer) error {
	err := waitUntil(ctx, func() (bool, error) {
		return c.queryCondition(ctx, `
			SELECT count(*) > 0
				AND bool_and(last_success_at IS NOT NULL OR last_error_at IS NOT NULL)
				AND count(logo_id) >= $1
				AND NOT EXISTS (SELECT FROM articles WHERE body_status = 'pending')
			FROM publishers LEFT JOIN feeds ON publisher_id = id WHERE enabled`, c.source.logoCount)
	})
	if err != nil {
		return err
	}
	var articleCount, outletCount int
	var failureLines string
	err = c.pool.QueryRow(ctx, `
		SELECT (SELECT count(*) FROM articles), count(*),
			coalesce(string_agg(format(E'The feed of %s failed: %s\n', name, last_error), '') FILTER (WHERE failure_count > 0), '')
		FROM publishers JOIN feeds ON publisher_id = id WHERE enabled`).Scan(&articleCount, &outletCount, &failureLines)
	if err != nil {
		return err
	}
	c.isReady.Store(true)
	_, err = fmt.Fprintf(output, "%sServer ready on %s with %d articles from %d outlets\n", failureLines, address, articleCount, outletCount)
	return err
}

func (c *controller) publishArticle(writer http.ResponseWriter, request *http.Request) {
	decoder := json.NewDecoder(http.MaxBytesReader(writer, request.Body, maxDraftBytes))
	decoder.DisallowUnknownFields()
	var draft outlets.Draft
	if err := decoder.Decode(&draft); err != nil {
		http.Error(writer, "invalid request body: "+err.Error(), http.StatusBadRequest)
		return
	}
	link, err := c.source.sites.Publish(draft, time.Now())
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}

	ctx, cancel := context.WithTimeout(request.Context(), publishTimeout)
	defer cancel()
	articleID, err := c.collectArticle(ctx, link)
	if err != nil {
		http.Error(writer, fmt.Sprintf("the collector did not list %s: %v", link, err), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(map[string]string{"id": articleID, "publisherId": outlets.DraftPublisherID, "link": link})
}

// collectArticle returns the id of the article at link, once its current version is stored.
func (c *controller) collectArticle(ctx context.Context, link string) (string, error) {
	// The first poll to finish may have read the feed before the article changed.
	for range 2 {
		if err := c.forcePoll(ctx); err != nil {
			return "", err
		}
	}
	var articleID string
	if err := c.pool.QueryRow(ctx, `SELECT id FROM articles WHERE link = $1`, link).Scan(&articleID); err != nil {
		return "", err
	}
	return articleID, waitUntil(ctx, func() (bool, error) {
		return c.queryCondition(ctx, `SELECT page_due_at IS NULL FROM feed_items WHERE article_id = $1`, articleID)
	})
}

// forcePoll keeps the drafts' feed due until a poll of it has succeeded.
func (c *controller) forcePoll(ctx context.Context) error {
	requestedAt := time.Now()
	return waitUntil(ctx, func() (bool, error) {
		return c.queryCondition(ctx, `
			UPDATE feeds SET poll_due_at = CASE WHEN last_success_at > $2 THEN poll_due_at ELSE $2 END
			WHERE publisher_id = $1 RETURNING coalesce(last_success_at > $2, false)`, outlets.DraftPublisherID, requestedAt)
	})
}

func (c *controller) queryCondition(ctx context.Context, statement string, arguments ...any) (bool, error) {
	var isTrue bool
	err := c.pool.QueryRow(ctx, statement, arguments...).Scan(&isTrue)
	return isTrue, err
}

func waitUntil(ctx context.Context, checkCondition func() (bool, error)) error {
	for {
		if isMet, err := checkCondition(); isMet || err != nil {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(conditionPollInterval):
		}
	}
}
