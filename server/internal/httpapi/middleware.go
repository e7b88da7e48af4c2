package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// statusClientClosedRequest, nginx's convention, keeps abandoned requests out of the 5xx metrics.
// Phones abandon an image whenever it scrolls out of view.
const statusClientClosedRequest = 499

// handle adapts a handler that returns an error. A *problem is sent as it is. Any other error is a
// fault of a dependency: it is logged, and sent as 503 so that the client retries.
func (a *api) handle(timeout time.Duration, handler func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		clientCtx := c.Request.Context()
		ctx, cancel := context.WithTimeout(clientCtx, timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		err := handler(c)
		if err == nil {
			return
		}
		if failure, ok := errors.AsType[*problem](err); ok {
			writeProblem(c, failure)
			return
		}
		if clientCtx.Err() != nil {
			c.AbortWithStatus(statusClientClosedRequest)
			return
		}
		a.Logger.Error("request failed", "route", c.FullPath(), "error", err)
		writeProblem(c, newProblem(http.StatusServiceUnavailable, "the service is temporarily unavailable; retry later"))
	}
}

// recordRequest logs and counts each request by its route pattern. The client's address, the
// path and the query are left out, because they tell who reads what.
func (a *api) recordRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	duration := time.Since(startTime)
	a.Metrics.ObserveRequest(c.FullPath(), c.Writer.Status(), duration)
	a.Logger.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", duration.Milliseconds()),
		slog.Int("byteCount", max(c.Writer.Size(), 0)),
	)
}

func (a *api) reportPanic(c *gin.Context, value any) {
	a.Logger.Error("request panicked", "route", c.FullPath(), "error", fmt.Sprint(value), "stack", string(debug.Stack()))
	writeProblem(c, newProblem(http.StatusInternalServerError, "the server failed to handle the request"))
}

func forbidContentSniffing(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
}
