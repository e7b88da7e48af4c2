package outlets

import (
	"cmp"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"
)

// DraftPublisherID is the outlet that publishes every Draft. Its feed carries full text, and
// times in milliseconds, which keep consecutive drafts in order.
const DraftPublisherID = "tsyfra"

const defaultDraftRubricID = "society"

// Draft is an article that a test adds at run time. Only Title is required.
type Draft struct {
	// GUID selects an existing article to replace.
	GUID     string `json:"guid"`
	Title    string `json:"title"`
	Summary  string `json:"summary"`
	RubricID string `json:"rubricId"`
	// BodyHTML goes into the feed. Without it and PageHTML, the article is summary-only.
	BodyHTML string `json:"bodyHtml"`
	// PageHTML is served as the article's page.
	PageHTML string `json:"pageHtml"`
}

// Publish adds draft to the feed of DraftPublisherID, or replaces the article that has its GUID.
// It returns the article's link. An error names the field of draft that is invalid.
func (s *Sites) Publish(draft Draft, now time.Time) (string, error) {
	if strings.TrimSpace(draft.Title) == "" {
		return "", errors.New("title is required")
	}
	site := s.outlets[slices.IndexFunc(s.outlets, func(site *outlet) bool { return site.ID == DraftPublisherID })]
	rubricID := cmp.Or(draft.RubricID, defaultDraftRubricID)
	section, err := findSection(s.taxonomy.Rubrics(), rubricID, site.Language)
	if err != nil {
		return "", fmt.Errorf("rubricId: %w", err)
	}
	published := article{
		Slug:        url.PathEscape(cmp.Or(draft.GUID, strings.ToLower(rand.Text()))),
		RubricID:    rubricID,
		Section:     section,
		Title:       draft.Title,
		Summary:     draft.Summary,
		BodyHTML:    draft.BodyHTML,
		PageHTML:    draft.PageHTML,
		PublishedAt: now,
	}

	s.articlesMutex.Lock()
	defer s.articlesMutex.Unlock()
	site.Articles = slices.DeleteFunc(site.Articles, func(item article) bool { return item.Slug == published.Slug })
	site.Articles = append(site.Articles, published)
	return site.BuildLink(published.Slug), nil
}
