package captures

import (
	"bytes"
	"cmp"
	"net/url"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/mmcdole/gofeed"

	"hortai/server/catalog"
	"hortai/server/internal/feedparser"
	"hortai/server/internal/plaintext"
	"hortai/server/internal/store"
)

const (
	feedPath      = "/feed.xml"
	maxNameLength = 32
)

func buildHost(publisherID string) string {
	return publisherID + ".example"
}

// buildPublisher describes the outlet of a captured feed. A document that cannot be parsed still
// gets a publisher, so that the collector reports the fault as it would in production.
func buildPublisher(fileName string, document []byte, realCatalog *catalog.Catalog, now time.Time) catalog.Publisher {
	publisherID := "capture-" + store.DeriveID(fileName)
	publisher := catalog.Publisher{
		ID:      publisherID,
		Name:    cmp.Or(readFeedName(document), fileName),
		SiteURL: "https://" + buildHost(publisherID) + "/",
		FeedURL: "https://" + buildHost(publisherID) + feedPath,
		// Article pages are not captured.
		BodyMode: catalog.BodyModeFeed,
	}
	items, _ := feedparser.Parse(document, feedparser.Options{FeedURL: publisher.FeedURL, Now: now})
	publisher.Language = detectLanguage(items)
	if len(items) == 0 {
		return publisher
	}
	// Feed titles are often slogans or just "Latest news", so the catalog's name is preferred.
	for _, known := range realCatalog.Publishers {
		if known.Language == publisher.Language && parseSiteName(known.SiteURL) == parseSiteName(items[0].Link) {
			publisher.Name, publisher.DefaultRubricID = known.Name, known.DefaultRubricID
			break
		}
	}
	return publisher
}

// readFeedName returns the feed's title, or its site's host when the title is too long for a name.
func readFeedName(document []byte) string {
	feed, err := gofeed.NewParser().Parse(bytes.NewReader(document))
	if err != nil {
		return ""
	}
	title := plaintext.Clean(feed.Title)
	if utf8.RuneCountInString(title) > maxNameLength {
		return parseSiteName(feed.Link)
	}
	return title
}

func parseSiteName(rawURL string) string {
	parsedURL, err := url.Parse(rawURL)
	if err != nil {
		return ""
	}
	return strings.TrimPrefix(parsedURL.Hostname(), "www.")
}

// detectLanguage counts the letters of the titles, because <language> is often missing or wrong.
func detectLanguage(items []feedparser.Item) string {
	var latinCount, cyrillicCount, ukrainianCount, russianCount int
	for _, item := range items {
		for _, letter := range strings.ToLower(item.Title) {
			switch {
			case strings.ContainsRune("іїєґ", letter):
				ukrainianCount++
			case strings.ContainsRune("ыэъё", letter):
				russianCount++
			case unicode.Is(unicode.Cyrillic, letter):
				cyrillicCount++
			case unicode.Is(unicode.Latin, letter):
				latinCount++
			}
		}
	}
	switch {
	case latinCount > cyrillicCount:
		return "en"
	case russianCount > ukrainianCount:
		return "ru"
	default:
		return "uk"
	}
}
