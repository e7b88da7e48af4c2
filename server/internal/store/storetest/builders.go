package storetest

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hortai/server/internal/store"
)

// DefaultPublisherID is the publisher of an article from BuildArticle.
const DefaultPublisherID = "example"

// BaseTime is the publication time of an article from BuildArticle.
var BaseTime = time.Date(2026, time.March, 2, 9, 0, 0, 0, time.UTC)

// BuildPublisher returns a valid, enabled publisher.
func BuildPublisher(id string) store.Publisher {
	return store.Publisher{
		ID:       id,
		Name:     "Publisher " + id,
		Language: "uk",
		FeedURL:  "https://" + id + ".example/feed.xml",
		Enabled:  true,
		AddedAt:  BaseTime,
	}
}

// BuildArticle returns a valid article with a body, changed by each of modifiers.
func BuildArticle(id string, modifiers ...func(*store.Article)) store.Article {
	article := store.Article{
		ID:          id,
		PublisherID: DefaultPublisherID,
		RubricID:    "society",
		Title:       "Заголовок " + id,
		Summary:     "Короткий зміст.",
		BodyHTML:    new("<p>Повний текст.</p>"),
		BodyStatus:  store.BodyReady,
		Link:        "https://news.example/" + id,
		Tags:        []string{},
		PublishedAt: BaseTime,
		FetchedAt:   BaseTime,
	}
	for _, modify := range modifiers {
		modify(&article)
	}
	return article
}

// WithAge returns a modifier that publishes the article age before BaseTime.
func WithAge(age time.Duration) func(*store.Article) {
	return func(article *store.Article) { article.PublishedAt = BaseTime.Add(-age) }
}

// WithTags returns a modifier that sets the article's tags.
func WithTags(tags ...string) func(*store.Article) {
	return func(article *store.Article) { article.Tags = tags }
}

// SaveArticles inserts or replaces articles, and their missing publishers, in one commit.
func SaveArticles(t testing.TB, database *store.Store, articles ...store.Article) {
	t.Helper()
	require.NoError(t, WriteArticles(t.Context(), database, articles...))
}

// WriteArticles is SaveArticles for a goroutine other than the test's own.
func WriteArticles(ctx context.Context, database *store.Store, articles ...store.Article) error {
	return database.WriteArticles(ctx, func(tx *gorm.DB, updatedAt time.Time) (bool, error) {
		for _, article := range articles {
			article.UpdatedAt = updatedAt
			if err := tx.FirstOrCreate(new(BuildPublisher(article.PublisherID))).Error; err != nil {
				return false, err
			}
			if err := tx.Save(&article).Error; err != nil {
				return false, err
			}
		}
		return true, nil
	})
}
