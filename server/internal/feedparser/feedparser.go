// Package feedparser reads an RSS, Atom or JSON feed into normalized, sanitized items.
package feedparser

import (
	"bytes"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/mmcdole/gofeed"

	"hortai/server/internal/plaintext"
	"hortai/server/internal/weburl"
)

const (
	maxTitleLength = 300
	// maxDerivedTitleLength applies to a title taken from the summary of an item that has none.
	maxDerivedTitleLength = 120
)

// Options describe the response that a document came in.
type Options struct {
	// FeedURL is the address after redirects; relative links are resolved against it.
	FeedURL string
	// ContentType is the HTTP header, whose charset takes precedence over the XML declaration.
	ContentType string
	// Now is the fetch time.
	Now time.Time
}

// Item is one article of a feed. Its URLs are absolute http(s) and the outlet's own.
type Item struct {
	// GUID is empty when the feed omits it or repeats it for different links.
	GUID string
	// Link is canonical, and unique within the feed.
	Link string
	// Title and Summary are single lines of plain text. Title is never empty.
	Title   string
	Summary string
	// BodyHTML is sanitized, and empty when the feed has no full text.
	BodyHTML string
	ImageURL string
	// PublishedAt is in UTC. It is Options.Now when the date is missing, unreadable or later.
	PublishedAt time.Time
	// Categories and Tags are plain text, otherwise as the outlet spells them.
	Categories []string
	Tags       []string
}

// Parse returns the items of document in feed order. Paid items and items without a link or any
// text are dropped, and of items with one link the earliest is kept.
func Parse(document []byte, options Options) ([]Item, error) {
	feedURL, err := weburl.Parse(options.FeedURL)
	if err != nil {
		return nil, fmt.Errorf("feed URL: %w", err)
	}
	feed, err := parseDocument(document, options.ContentType)
	if err != nil {
		return nil, err
	}
	converter := itemConverter{feedURL: feedURL, now: options.Now.UTC()}
	if feed.Image != nil {
		converter.feedLogoURL = weburl.Resolve(feedURL, feed.Image.URL)
	}
	items := make([]Item, 0, len(feed.Items))
	for _, source := range feed.Items {
		if item, isArticle := converter.convertItem(source); isArticle {
			items = append(items, item)
		}
	}
	items = mergeDuplicates(items)
	clearRepeatedGUIDs(items)
	return items, nil
}

func parseDocument(document []byte, contentType string) (*gofeed.Feed, error) {
	if len(bytes.TrimSpace(document)) == 0 {
		return nil, errors.New("parse feed: the document is empty")
	}
	document, err := decodeDocument(removePreamble(document), contentType)
	if err != nil {
		return nil, err
	}
	parser := gofeed.NewParser()
	// The scan would parse every body a second time, and it misses lazy images.
	parser.RSSTranslator = &gofeed.DefaultRSSTranslator{DisableContentImageScan: true}
	feed, err := parser.Parse(bytes.NewReader(removeFullTextNamespace(repairXML(escapeTitles(document)))))
	if err != nil {
		return nil, fmt.Errorf("parse feed: %w", err)
	}
	if hasUndecodableTitles(feed) {
		return nil, fmt.Errorf("parse feed: the text is not in the charset that Content-Type %q or the XML declaration names", contentType)
	}
	return feed, nil
}

type itemConverter struct {
	feedURL     *url.URL
	feedLogoURL string
	now         time.Time
}

func (c itemConverter) convertItem(source *gofeed.Item) (item Item, isArticle bool) {
	link := c.findLink(source)
	if link == nil {
		return Item{}, false
	}
	item = Item{
		GUID:        plaintext.Clean(source.GUID),
		Link:        link.String(),
		Title:       plaintext.Truncate(plaintext.Clean(source.Title), maxTitleLength),
		PublishedAt: findPublicationTime(source, c.now),
		Categories:  listCategories(source),
		Tags:        listTags(source),
	}
	if isPaid(item, link) {
		return Item{}, false
	}
	content := parseContent(source, link)
	item.ImageURL = c.findImageURL(source, content)
	item.Summary, item.BodyHTML = content.render(item.Title, item.ImageURL)
	if item.Title == "" {
		item.Title = plaintext.Truncate(item.Summary, maxDerivedTitleLength)
	}
	return item, item.Title != ""
}

func (c itemConverter) findLink(source *gofeed.Item) *url.URL {
	// FeedBurner replaces the link with its own redirect and keeps the outlet's in origLink.
	for _, reference := range slices.Concat(listElementValues(source, "origLink"), []string{source.Link}) {
		if link := weburl.Canonicalize(c.feedURL, plaintext.DecodeEntities(reference)); link != nil {
			return link
		}
	}
	// A guid is a permalink only when it is absolute: "601" is not a relative link.
	return weburl.Canonicalize(&url.URL{}, source.GUID)
}

// listElementValues returns the text of the item's non-standard elements with one of the local
// names, in the order of names. The namespace is ignored, because outlets invent their own.
func listElementValues(source *gofeed.Item, names ...string) []string {
	var values []string
	for _, name := range names {
		start := len(values)
		for customName, value := range source.Custom {
			if strings.EqualFold(customName, name) {
				values = append(values, value)
			}
		}
		for _, elements := range source.Extensions {
			for _, element := range elements[name] {
				values = append(values, element.Value)
			}
		}
		// Map order is random, and one document must always give one result.
		slices.Sort(values[start:])
	}
	return slices.DeleteFunc(values, func(value string) bool { return value == "" })
}

func mergeDuplicates(items []Item) []Item {
	merged := items[:0]
	indexByLink := make(map[string]int, len(items))
	for _, item := range items {
		index, isDuplicate := indexByLink[item.Link]
		if !isDuplicate {
			indexByLink[item.Link] = len(merged)
			merged = append(merged, item)
		} else if item.PublishedAt.Before(merged[index].PublishedAt) {
			merged[index] = item
		}
	}
	return merged
}

func clearRepeatedGUIDs(items []Item) {
	countByGUID := make(map[string]int, len(items))
	for _, item := range items {
		countByGUID[item.GUID]++
	}
	for index, item := range items {
		if countByGUID[item.GUID] > 1 {
			items[index].GUID = ""
		}
	}
}
