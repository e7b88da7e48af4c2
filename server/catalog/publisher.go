package catalog

import (
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"github.com/andybalholm/cascadia"

	"hortai/server/internal/taxonomy"
)

// BodyMode says where a publisher's full text may come from.
type BodyMode string

// The values of BodyMode.
const (
	// BodyModePage takes the text from the feed, or else from the article page.
	BodyModePage BodyMode = "page"
	// BodyModeFeed takes the text from the feed only.
	BodyModeFeed BodyMode = "feed"
	// BodyModeSummary stores no full text.
	BodyModeSummary BodyMode = "summary"
)

// Publisher is one outlet. docs/sources.md describes the fields.
type Publisher struct {
	ID              string   `yaml:"id"`
	Name            string   `yaml:"name"`
	Language        string   `yaml:"language"`
	SiteURL         string   `yaml:"siteUrl"`
	FeedURL         string   `yaml:"feedUrl"`
	LogoURL         string   `yaml:"logoUrl"`
	BodyMode        BodyMode `yaml:"bodyMode"`
	DefaultRubricID string   `yaml:"defaultRubric"`
	BodySelector    string   `yaml:"bodySelector"`
	RemoveSelectors []string `yaml:"removeSelectors"`
	IsDisabled      bool     `yaml:"disabled"`
}

func loadPublishers(files fs.FS, rubrics *taxonomy.Taxonomy) ([]Publisher, error) {
	publishers, err := readList[Publisher](files, publishersFileName)
	if err != nil {
		return nil, err
	}
	// An empty file is more likely an accident than a wish to disable every outlet.
	if len(publishers) == 0 {
		return nil, errors.New("the file lists no publisher")
	}
	for index, publisher := range publishers {
		if err := publisher.validate(rubrics, publishers[:index]); err != nil {
			return nil, fmt.Errorf("entry %d (%s): %w", index+1, publisher.ID, err)
		}
	}
	return publishers, nil
}

func (p Publisher) validate(rubrics *taxonomy.Taxonomy, preceding []Publisher) error {
	if err := validateID(p.ID); err != nil {
		return err
	}
	for _, other := range preceding {
		if other.ID == p.ID {
			return errors.New("id is repeated")
		}
		if other.FeedURL == p.FeedURL {
			return fmt.Errorf("feedUrl is also that of %s", other.ID)
		}
	}
	if strings.TrimSpace(p.Name) == "" {
		return errors.New("name is missing")
	}
	if !slices.Contains([]string{"uk", "en", "ru"}, p.Language) {
		return fmt.Errorf("language must be uk, en or ru, not %q", p.Language)
	}
	if !slices.Contains([]BodyMode{BodyModePage, BodyModeFeed, BodyModeSummary}, p.BodyMode) {
		return fmt.Errorf("bodyMode must be page, feed or summary, not %q", p.BodyMode)
	}
	if p.DefaultRubricID != "" && !rubrics.HasRubric(p.DefaultRubricID) {
		return fmt.Errorf("defaultRubric %q is not a rubric id", p.DefaultRubricID)
	}
	if err := p.validateURLs(); err != nil {
		return err
	}
	return p.validateSelectors()
}

func (p Publisher) validateURLs() error {
	if err := validateURL("siteUrl", p.SiteURL); err != nil {
		return err
	}
	if err := validateURL("feedUrl", p.FeedURL); err != nil {
		return err
	}
	if p.LogoURL == "" {
		return nil
	}
	return validateURL("logoUrl", p.LogoURL)
}

func (p Publisher) validateSelectors() error {
	if _, err := cascadia.ParseGroup(p.BodySelector); p.BodySelector != "" && err != nil {
		return fmt.Errorf("bodySelector %q is not a CSS selector: %w", p.BodySelector, err)
	}
	for _, selector := range p.RemoveSelectors {
		if _, err := cascadia.ParseGroup(selector); err != nil {
			return fmt.Errorf("removeSelectors entry %q is not a CSS selector: %w", selector, err)
		}
	}
	return nil
}
