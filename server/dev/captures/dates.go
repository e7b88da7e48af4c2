package captures

import (
	"fmt"
	"regexp"
	"time"

	"hortai/server/internal/feedparser"
)

// itemDatePattern captures the start tag and the content of a date element. It works on bytes,
// so the document keeps its charset and every fault that the collector should meet.
var itemDatePattern = regexp.MustCompile(`(?i)(<(?:pubDate|published|updated|dc:date)(?:\s[^>]*)?>)(\s*<!\[CDATA\[[^\]]*\]\]>\s*|[^<]*)`)

// shiftDates moves every date of document by one offset, after which the newest item is newestAge
// old at now. Dates that are unreadable or later than now stay as they are.
func shiftDates(document []byte, now time.Time, newestAge time.Duration) []byte {
	newest, isFound := findNewestDate(document, now)
	if !isFound {
		return document
	}
	offset := now.Add(-newestAge).Sub(newest)
	return itemDatePattern.ReplaceAllFunc(document, func(element []byte) []byte {
		groups := itemDatePattern.FindSubmatch(element)
		// A one-item feed makes the collector's own parser read the date, with its rules for zones.
		singleItemFeed := fmt.Appendf(nil, "<rss><channel><item><title>date</title><link>/date</link><pubDate>%s</pubDate></item></channel></rss>", groups[2])
		date, isFound := findNewestDate(singleItemFeed, now)
		if !isFound {
			return element
		}
		return fmt.Appendf(nil, "%s%s", groups[1], date.Add(offset).Format(time.RFC3339))
	})
}

func findNewestDate(document []byte, now time.Time) (newest time.Time, isFound bool) {
	items, err := feedparser.Parse(document, feedparser.Options{FeedURL: "https://capture.example/", Now: now})
	if err != nil {
		return time.Time{}, false
	}
	for _, item := range items {
		// The parser returns now for a date that is missing, unreadable or in the future.
		if item.PublishedAt.Before(now) && item.PublishedAt.After(newest) {
			newest = item.PublishedAt
		}
	}
	return newest, !newest.IsZero()
}
