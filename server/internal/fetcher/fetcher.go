// Package fetcher is the one HTTP client for third-party URLs. It enforces the limits on
// addresses, redirects, time and size, and obeys robots.txt for pages.
package fetcher

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"golang.org/x/sync/semaphore"
)

// Limits on a response body, in bytes after decompression.
const (
	MaxFeedSize  = 16 << 20
	MaxPageSize  = 5 << 20
	MaxImageSize = 10 << 20
)

const (
	requestTimeout   = 20 * time.Second
	maxRedirectCount = 5

	// productToken is the name that a robots.txt group uses to address this client.
	productToken = "HortaiBot"
	userAgent    = "Mozilla/5.0 (compatible; " + productToken + "/1.0)"

	feedMediaTypes  = "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8"
	pageMediaTypes  = "text/html, application/xhtml+xml, */*;q=0.5"
	imageMediaTypes = "image/jpeg, image/png, image/webp, image/gif"
)

// Validators identify the version of a feed for a conditional request.
type Validators struct {
	ETag         string
	LastModified string
}

// Response is a completely read response.
type Response struct {
	// URL is the address after redirects.
	URL         string
	ContentType string
	Body        []byte
	Validators  Validators
	// IsNotModified is set, and Body is empty, when the request's validators are still current.
	IsNotModified bool

	release func()
}

// Fetcher downloads feeds, pages and images. It is safe for concurrent use.
type Fetcher struct {
	client     *http.Client
	pageClient *http.Client
	robots     *robotsCache

	documentBytes *semaphore.Weighted
}

// New returns a Fetcher that sends its requests through transport.
// In production that is NewTransport(IsPublicAddress).
func New(transport http.RoundTripper) *Fetcher {
	client := &http.Client{Transport: transport, Timeout: requestTimeout, CheckRedirect: limitRedirects}
	robots := newRobotsCache(client)
	pageClient := *client
	pageClient.CheckRedirect = func(request *http.Request, via []*http.Request) error {
		if err := limitRedirects(request, via); err != nil {
			return err
		}
		return robots.checkURL(request.Context(), request.URL)
	}
	return &Fetcher{client: client, pageClient: &pageClient, robots: robots, documentBytes: semaphore.NewWeighted(documentBudget)}
}

// FetchFeed downloads a feed, unless validators show that it has not changed.
// The caller must release the response.
func (f *Fetcher) FetchFeed(ctx context.Context, feedURL string, validators Validators) (Response, error) {
	request, err := newRequest(ctx, feedURL, feedMediaTypes)
	if err != nil {
		return Response{}, err
	}
	if validators.ETag != "" {
		request.Header.Set("If-None-Match", validators.ETag)
	}
	if validators.LastModified != "" {
		request.Header.Set("If-Modified-Since", validators.LastModified)
	}
	return f.fetchDocument(f.client, request, MaxFeedSize)
}

// FetchPage downloads an HTML page, if robots.txt allows pageURL and every redirect target.
// The caller must release the response.
func (f *Fetcher) FetchPage(ctx context.Context, pageURL string) (Response, error) {
	request, err := newRequest(ctx, pageURL, pageMediaTypes)
	if err != nil {
		return Response{}, err
	}
	if err := f.robots.checkURL(ctx, request.URL); err != nil {
		return Response{}, err
	}
	return f.fetchDocument(f.pageClient, request, MaxPageSize)
}

// FetchImage downloads an image file.
func (f *Fetcher) FetchImage(ctx context.Context, imageURL string) (Response, error) {
	request, err := newRequest(ctx, imageURL, imageMediaTypes)
	if err != nil {
		return Response{}, err
	}
	return fetchToMemory(f.client, request, MaxImageSize)
}

func limitRedirects(_ *http.Request, via []*http.Request) error {
	if len(via) > maxRedirectCount {
		return ErrTooManyRedirects
	}
	return nil
}

func newRequest(ctx context.Context, rawURL, mediaTypes string) (*http.Request, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, rawURL, nil) //nolint:gosec // The transport refuses addresses that are not public.
	if err != nil {
		return nil, fmt.Errorf("build request: %w", err)
	}
	// Accept-Encoding stays unset so that net/http decompresses the body before the size limit applies.
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", mediaTypes)
	return request, nil
}

func fetchToMemory(client *http.Client, request *http.Request, maxSize int64) (Response, error) {
	var body bytes.Buffer
	response, err := sendRequest(client, request, maxSize, &body)
	if err != nil {
		return Response{}, err
	}
	response.Body = body.Bytes()
	return response, nil
}

// sendRequest writes the body to destination, and returns the rest of the response.
func sendRequest(client *http.Client, request *http.Request, maxSize int64, destination io.Writer) (Response, error) {
	response, err := client.Do(request) //nolint:gosec // The transport refuses addresses that are not public.
	if err != nil {
		return Response{}, err
	}
	defer func() { _ = response.Body.Close() }()

	result := Response{
		URL:           response.Request.URL.String(),
		ContentType:   response.Header.Get("Content-Type"),
		Validators:    Validators{ETag: response.Header.Get("ETag"), LastModified: response.Header.Get("Last-Modified")},
		IsNotModified: response.StatusCode == http.StatusNotModified && isConditional(request),
	}
	if result.IsNotModified {
		return result, nil
	}
	if err := copyBody(destination, response, maxSize); err != nil {
		return Response{}, fmt.Errorf("fetch %s: %w", request.URL.Redacted(), err)
	}
	return result, nil
}

func isConditional(request *http.Request) bool {
	return request.Header.Get("If-None-Match") != "" || request.Header.Get("If-Modified-Since") != ""
}

func copyBody(destination io.Writer, response *http.Response, maxSize int64) error {
	if response.StatusCode != http.StatusOK && response.StatusCode != http.StatusNonAuthoritativeInfo {
		return &StatusError{StatusCode: response.StatusCode, retryAfter: response.Header.Get("Retry-After")}
	}
	if response.ContentLength > maxSize {
		return fmt.Errorf("%w: Content-Length is %d, the limit is %d bytes", ErrTooLarge, response.ContentLength, maxSize)
	}
	return copyLimited(destination, response.Body, maxSize)
}

func copyLimited(destination io.Writer, source io.Reader, maxSize int64) error {
	size, err := io.Copy(destination, io.LimitReader(source, maxSize+1))
	if err != nil {
		return fmt.Errorf("copy body: %w", err)
	}
	if size > maxSize {
		return fmt.Errorf("%w: the limit is %d bytes", ErrTooLarge, maxSize)
	}
	return nil
}
