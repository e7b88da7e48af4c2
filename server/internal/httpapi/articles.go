package httpapi

import (
	"context"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"hortai/server/internal/media"
	"hortai/server/internal/store"
)

type articleJSON struct {
	ID                  string           `json:"id"`
	PublisherID         string           `json:"publisherId"`
	RubricID            string           `json:"rubricId"`
	Title               string           `json:"title"`
	Summary             string           `json:"summary"`
	BodyHTML            *string          `json:"bodyHtml"`
	BodyStatus          store.BodyStatus `json:"bodyStatus"`
	ImageURL            *string          `json:"imageUrl"`
	ThumbnailURL        *string          `json:"thumbnailUrl"`
	Link                string           `json:"link"`
	Tags                []string         `json:"tags"`
	PublishedAt         string           `json:"publishedAt"`
	FetchedAt           string           `json:"fetchedAt"`
	UpdatedAt           string           `json:"updatedAt"`
	IsExpandedCandidate bool             `json:"isExpandedCandidate"`
}

type articlePageJSON struct {
	Articles   []articleJSON `json:"articles"`
	NextBefore *string       `json:"nextBefore"`
	NextSince  string        `json:"nextSince"`
}

func (a *api) listArticles(c *gin.Context) error {
	values, err := parseQueryString(c.Request)
	if err != nil {
		return err
	}
	query, err := parseArticleQuery(values, a.Catalog.Taxonomy.ResolveTag)
	if err != nil {
		return err
	}
	// Read before the articles: a change that commits in between is sent again, never skipped.
	nextSince, err := a.readArticleClock(c.Request.Context())
	if err != nil {
		return err
	}
	return a.writeCachedJSON(c, nextSince, c.Request.URL.RawQuery, func(ctx context.Context) (any, error) {
		page, err := a.Store.ListArticles(ctx, query)
		if err != nil {
			return nil, err
		}
		return convertArticlePage(page, nextSince, a.ResolveBaseURL(c.Request)), nil
	})
}

func convertArticlePage(page store.ArticlePage, nextSince time.Time, baseURL string) articlePageJSON {
	articles := make([]articleJSON, len(page.Articles))
	for index, article := range page.Articles {
		articles[index] = convertArticle(article, baseURL)
	}
	return articlePageJSON{Articles: articles, NextBefore: formatCursor(page.NextBefore), NextSince: formatTimestamp(nextSince)}
}

func convertArticle(article store.Article, baseURL string) articleJSON {
	return articleJSON{
		ID:                  article.ID,
		PublisherID:         article.PublisherID,
		RubricID:            article.RubricID,
		Title:               article.Title,
		Summary:             article.Summary,
		BodyHTML:            expandImagePaths(article.BodyHTML, baseURL),
		BodyStatus:          article.BodyStatus,
		ImageURL:            buildMediaURL(baseURL, article.ImageID, media.WidthLead),
		ThumbnailURL:        buildMediaURL(baseURL, article.ImageID, media.WidthThumbnail),
		Link:                article.Link,
		Tags:                article.Tags,
		PublishedAt:         formatTimestamp(article.PublishedAt),
		FetchedAt:           formatTimestamp(article.FetchedAt),
		UpdatedAt:           formatTimestamp(article.UpdatedAt),
		IsExpandedCandidate: article.ImageID != nil,
	}
}

// expandImagePaths makes the media paths of a stored body absolute. The sanitizer writes src as an
// image's first attribute and escapes "<" in text, so the pattern matches nothing else.
func expandImagePaths(bodyHTML *string, baseURL string) *string {
	if bodyHTML == nil {
		return nil
	}
	const imageStart = `<img src="`
	return new(strings.ReplaceAll(*bodyHTML, imageStart+store.MediaPathPrefix, imageStart+baseURL+store.MediaPathPrefix))
}
