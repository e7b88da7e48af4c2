package fetcher

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"sync"
	"time"

	"github.com/temoto/robotstxt"
)

const (
	maxRobotsSize  = 512 << 10
	robotsLifetime = 6 * time.Hour
)

var groupLinePattern = regexp.MustCompile(`(?i)(?:^\x{FEFF}?|[\r\n])[ \t]*((?:(user-agent)|allow|disallow)[ \t]*:[^\r\n]*)`)

type robotsEntry struct {
	rules     *robotstxt.RobotsData
	expiresAt time.Time
}

// robotsCache holds the robots.txt rules of each origin.
type robotsCache struct {
	client          *http.Client
	mutex           sync.Mutex
	entriesByOrigin map[string]robotsEntry
}

func newRobotsCache(client *http.Client) *robotsCache {
	return &robotsCache{client: client, entriesByOrigin: map[string]robotsEntry{}}
}

func (c *robotsCache) checkURL(ctx context.Context, pageURL *url.URL) error {
	rules, err := c.getRules(ctx, pageURL.Scheme+"://"+pageURL.Host)
	if err != nil {
		return err
	}
	// A rule may spell a Cyrillic path either literally or percent-encoded.
	if !rules.TestAgent(pageURL.RequestURI(), productToken) || !rules.TestAgent(decodeRequestURI(pageURL), productToken) {
		return fmt.Errorf("fetch %s: %w", pageURL.Redacted(), ErrDisallowed)
	}
	return nil
}

func decodeRequestURI(pageURL *url.URL) string {
	decoded, err := url.PathUnescape(pageURL.RequestURI())
	if err != nil {
		return pageURL.RequestURI()
	}
	return decoded
}

func (c *robotsCache) getRules(ctx context.Context, origin string) (*robotstxt.RobotsData, error) {
	now := time.Now()
	c.mutex.Lock()
	entry := c.entriesByOrigin[origin]
	c.mutex.Unlock()
	if now.Before(entry.expiresAt) {
		return entry.rules, nil
	}

	rules, err := c.fetchRules(ctx, origin)
	if err != nil {
		return nil, err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	maps.DeleteFunc(c.entriesByOrigin, func(_ string, entry robotsEntry) bool { return now.After(entry.expiresAt) })
	c.entriesByOrigin[origin] = robotsEntry{rules: rules, expiresAt: now.Add(robotsLifetime)}
	return rules, nil
}

func (c *robotsCache) fetchRules(ctx context.Context, origin string) (*robotstxt.RobotsData, error) {
	request, err := newRequest(ctx, origin+"/robots.txt", "text/plain")
	if err != nil {
		return nil, err
	}
	response, err := fetchToMemory(c.client, request, maxRobotsSize)
	if err != nil && !isRobotsAbsent(err) {
		return nil, err
	}
	rules, err := robotstxt.FromBytes(selectGroupLines(response.Body))
	if err != nil {
		return nil, fmt.Errorf("parse %s/robots.txt: %w", origin, err)
	}
	return rules, nil
}

// selectGroupLines keeps the User-agent lines and the rules that follow one. RFC 9309 has a crawler
// ignore the rest, whereas the parser rejects a whole file for one stray rule or malformed extension.
func selectGroupLines(document []byte) []byte {
	var selected []byte
	for _, match := range groupLinePattern.FindAllSubmatch(document, -1) {
		if line, userAgentKey := match[1], match[2]; userAgentKey != nil || selected != nil {
			selected = fmt.Appendf(selected, "%s\n", line)
		}
	}
	return selected
}

// isRobotsAbsent reports whether err means that the origin has no rules.
// After any other failure the rules are unknown, and no page may be fetched.
func isRobotsAbsent(err error) bool {
	statusError, ok := errors.AsType[*StatusError](err)
	return ok && statusError.StatusCode < http.StatusInternalServerError && statusError.StatusCode != http.StatusTooManyRequests
}
