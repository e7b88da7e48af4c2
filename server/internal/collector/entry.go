package collector

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"hortai/server/catalog"
	"hortai/server/internal/feedparser"
	"hortai/server/internal/media"
	"hortai/server/internal/sanitizer"
	"hortai/server/internal/store"
	"hortai/server/internal/taxonomy"
)

// newEntry returns the parts of an article that are assigned once and survive every edit.
func newEntry(articleID, publisherID string, publishedAt, now time.Time) store.Entry {
	return store.Entry{
		Article: store.Article{ID: articleID, PublisherID: publisherID, PublishedAt: publishedAt, FetchedAt: now},
		Item:    store.FeedItem{ArticleID: articleID, PublisherID: publisherID},
	}
}

// computeFingerprint changes when item must be processed again. It omits the date, which an edit
// does not change and which is the fetch time for an undated item.
func computeFingerprint(item feedparser.Item, settingsHash string) string {
	return store.DeriveID(settingsHash, item.Link, item.Title, item.Summary, item.BodyHTML, item.ImageURL,
		strings.Join(item.Categories, "\n"), strings.Join(item.Tags, "\n"))
}

// applyFeedItem copies the content of item into entry. A stored body stays until another replaces it.
func applyFeedItem(entry *store.Entry, item feedparser.Item, bodyMode catalog.BodyMode, now time.Time) {
	entry.Article.Title = item.Title
	entry.Article.Summary = item.Summary
	entry.Article.Link = item.Link
	entry.Item.FeedMetadata = store.ItemMetadata{Categories: item.Categories, Tags: item.Tags, ImageURL: item.ImageURL}
	entry.Item.PageDueAt = nil
	entry.Item.PageAttemptCount = 0

	switch {
	case bodyMode == catalog.BodyModeSummary:
		entry.Article.BodyHTML = nil
	case item.BodyHTML != "":
		entry.Article.BodyHTML = &item.BodyHTML
		entry.Item.IsBodyFromPage = false
	case bodyMode == catalog.BodyModePage:
		entry.Item.PageDueAt = &now
	}
}

// deriveFields sets the fields that follow from the rest of entry: the body status, the rubric and the tags.
func deriveFields(entry *store.Entry, publisher catalog.Publisher, classifier *taxonomy.Taxonomy) {
	article, item := &entry.Article, entry.Item
	var bodyText string
	switch {
	case article.BodyHTML != nil:
		article.BodyStatus = store.BodyReady
		bodyText = sanitizer.ConvertToText(*article.BodyHTML)
	case item.PageDueAt != nil:
		article.BodyStatus = store.BodyPending
	default:
		article.BodyStatus = store.BodyUnavailable
	}

	result := classifier.Classify(taxonomy.Input{
		Title:           article.Title,
		Summary:         article.Summary,
		BodyText:        bodyText,
		Link:            article.Link,
		DefaultRubricID: publisher.DefaultRubricID,
		Categories:      slices.Concat(item.FeedMetadata.Categories, item.PageMetadata.Categories),
		Tags:            slices.Concat(item.FeedMetadata.Tags, item.PageMetadata.Tags),
	})
	article.RubricID, article.Tags = result.RubricID, result.Tags
}

func getLeadImageURL(item store.FeedItem) string {
	return cmp.Or(item.FeedMetadata.ImageURL, item.PageMetadata.ImageURL)
}

// redirectImages points the images of entry to the media route, and returns the records that it needs there.
func redirectImages(entry *store.Entry) []store.Image {
	article := &entry.Article
	var images []store.Image
	recordImage := func(sourceURL string) string {
		image := store.NewImage(article.PublisherID, sourceURL, article.PublishedAt)
		images = append(images, image)
		return image.ID
	}

	article.ImageID = nil
	if leadImageURL := getLeadImageURL(entry.Item); leadImageURL != "" {
		article.ImageID = new(recordImage(leadImageURL))
	}
	if article.BodyHTML != nil {
		article.BodyHTML = new(sanitizer.RewriteImageURLs(*article.BodyHTML, func(imageURL string) string {
			if strings.HasPrefix(imageURL, store.MediaPathPrefix) {
				return imageURL
			}
			return media.FormatPath(recordImage(imageURL), media.WidthLead)
		}))
	}
	return images
}
