package collector

import (
	"time"

	"hortai/server/catalog"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/store"
	"hortai/server/internal/taxonomy"
)

// Preview is an article as a first poll would store it, but with the outlet's own image URLs.
type Preview struct {
	ID          string    `json:"id"`
	Title       string    `json:"title"`
	Summary     string    `json:"summary"`
	Link        string    `json:"link"`
	PublishedAt time.Time `json:"publishedAt"`
	ImageURL    *string   `json:"imageUrl"`
	RubricID    string    `json:"rubricId"`
	Tags        []string  `json:"tags"`
	BodyHTML    *string   `json:"bodyHtml"`
}

// PreviewFeed runs the steps of a poll on the feed in response, without a database, article pages
// or an age limit.
func PreviewFeed(response fetcher.Response, publisher catalog.Publisher, classifier *taxonomy.Taxonomy, now time.Time) ([]Preview, error) {
	items, err := parseFeed(response, now)
	if err != nil {
		return nil, err
	}
	previews := []Preview{}
	listings := buildListings(publisher.ID, items)
	for _, resolved := range resolveListings(publisher.ID, listings, map[string]store.KeyMatch{}, time.Time{}) {
		entry := newEntry(resolved.match.ArticleID, publisher.ID, resolved.item.PublishedAt, now)
		applyFeedItem(&entry, resolved.item, publisher.BodyMode, now)
		deriveFields(&entry, publisher, classifier)
		previews = append(previews, buildPreview(entry))
	}
	return previews, nil
}

func buildPreview(entry store.Entry) Preview {
	article := entry.Article
	preview := Preview{
		ID:          article.ID,
		Title:       article.Title,
		Summary:     article.Summary,
		Link:        article.Link,
		PublishedAt: article.PublishedAt.UTC(),
		RubricID:    article.RubricID,
		Tags:        article.Tags,
		BodyHTML:    article.BodyHTML,
	}
	if imageURL := getLeadImageURL(entry.Item); imageURL != "" {
		preview.ImageURL = &imageURL
	}
	return preview
}
