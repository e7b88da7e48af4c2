package store

import (
	"time"

	"github.com/lib/pq"
)

// BodyStatus tells whether an article has, or may still get, its full text.
type BodyStatus string

// The values of BodyStatus.
const (
	BodyPending     BodyStatus = "pending"
	BodyReady       BodyStatus = "ready"
	BodyUnavailable BodyStatus = "unavailable"
)

// MediaPathPrefix starts the src of every image in Article.BodyHTML. Rows hold paths, never the
// server's address, which the API adds when it responds.
const MediaPathPrefix = "/v1/media/"

// Article is a row of the articles table. Times have millisecond precision.
type Article struct {
	ID          string
	PublisherID string
	RubricID    string
	Title       string
	Summary     string
	BodyHTML    *string
	BodyStatus  BodyStatus
	// ImageID is the media id of the lead image.
	ImageID *string
	Link    string
	// Tags must not be nil, which would be stored as NULL.
	Tags        pq.StringArray `gorm:"type:text[]"`
	PublishedAt time.Time
	FetchedAt   time.Time
	// UpdatedAt is issued by WriteArticles.
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}
