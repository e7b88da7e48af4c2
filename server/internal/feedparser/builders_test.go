package feedparser_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hortai/server/internal/feedparser"
)

const (
	feedURL     = "https://visnyk.example.com/rss/all.xml"
	articleLink = "https://visnyk.example.com/news/bridge"
	titleXML    = "<title>Міст відкриють у грудні</title>"
	linkXML     = "<link>" + articleLink + "</link>"
)

var fetchTime = time.Date(2026, time.November, 2, 12, 0, 0, 0, time.UTC)

// buildFeed returns an RSS document with one item for each string of child elements.
func buildFeed(items ...string) string {
	return `<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/" xmlns:media="http://search.yahoo.com/mrss/"
		xmlns:yandex="http://news.yandex.ru" xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:outlet="https://visnyk.example.com/ns">
		<channel><title>Вісник</title><image><url>https://visnyk.example.com/masthead.png</url></image>
		<item>` + strings.Join(items, "</item><item>") + `</item></channel></rss>`
}

func buildElement(name, content string) string {
	return "<" + name + "><![CDATA[" + content + "]]></" + name + ">"
}

func parseFeed(t *testing.T, document string) []feedparser.Item {
	t.Helper()
	items, err := feedparser.Parse([]byte(document), feedparser.Options{FeedURL: feedURL, Now: fetchTime})
	require.NoError(t, err)
	return items
}

// parseItem parses a feed whose only item has the given child elements.
func parseItem(t *testing.T, elements string) feedparser.Item {
	t.Helper()
	items := parseFeed(t, buildFeed(elements))
	require.Len(t, items, 1)
	return items[0]
}
