package fetcher

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"
)

const (
	// maxRetryAfter keeps one wrong Retry-After header from suspending an outlet indefinitely.
	maxRetryAfter = 24 * time.Hour
	// defaultRetryAfter applies to a 429 without a readable Retry-After header.
	defaultRetryAfter = time.Minute
)

var (
	// ErrTooLarge reports a response body past its size limit.
	ErrTooLarge = errors.New("response body is too large")
	// ErrTooManyRedirects reports a redirect loop or an overlong redirect chain.
	ErrTooManyRedirects = fmt.Errorf("more than %d redirects", maxRedirectCount)
	// ErrOverloaded reports a downloaded document that waited too long for its turn. It is no fault of the outlet.
	ErrOverloaded = errors.New("too many documents are waiting to be processed")
	// ErrDisallowed reports a page that the outlet's robots.txt excludes.
	ErrDisallowed = errors.New("disallowed by robots.txt")
)

// StatusError reports a response with an unexpected HTTP status.
type StatusError struct {
	StatusCode int
	retryAfter string
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("HTTP %d %s", e.StatusCode, http.StatusText(e.StatusCode))
}

// IsPermanent reports whether err is a refusal that repeating the request would not change.
// A 404 is not one: a feed can list a page before the outlet's CDN serves it.
func IsPermanent(err error) bool {
	if statusError, ok := errors.AsType[*StatusError](err); ok {
		switch statusError.StatusCode {
		case http.StatusNotFound, http.StatusRequestTimeout, http.StatusTooManyRequests:
			return false
		default:
			return statusError.StatusCode < http.StatusInternalServerError
		}
	}
	return errors.Is(err, ErrTooLarge) || errors.Is(err, ErrTooManyRedirects) ||
		errors.Is(err, ErrDisallowed) || errors.Is(err, ErrAddressForbidden)
}

// GetRetryAfter returns the delay from now that the response behind err asked for, or zero.
func GetRetryAfter(err error, now time.Time) time.Duration {
	statusError, ok := errors.AsType[*StatusError](err)
	if !ok {
		return 0
	}
	if seconds, err := strconv.ParseUint(statusError.retryAfter, 10, 32); err == nil {
		return min(time.Duration(seconds)*time.Second, maxRetryAfter)
	}
	if retryAt, err := http.ParseTime(statusError.retryAfter); err == nil {
		return min(max(retryAt.Sub(now), 0), maxRetryAfter)
	}
	if statusError.StatusCode == http.StatusTooManyRequests {
		return defaultRetryAfter
	}
	return 0
}
