package outlets

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"path"
	"strings"
	"time"

	"github.com/goccy/go-yaml"
	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/renderer/html"

	"hortai/server/internal/taxonomy"
)

//go:embed content/*.yaml
var contentFiles embed.FS

// WithUnsafe passes through the figures and line breaks that bodies write in HTML.
var markdown = goldmark.New(goldmark.WithExtensions(extension.Table), goldmark.WithRendererOptions(html.WithUnsafe()))

// outlet is one file of the content directory. The file name is its ID.
type outlet struct {
	ID       string `yaml:"-"`
	Name     string `yaml:"name"`
	Language string `yaml:"language"`
	// Logo names a logo of package illustration, and is empty for an outlet without one.
	Logo string `yaml:"logo"`
	// FeedFormat is "rss" or "atom".
	FeedFormat string `yaml:"feedFormat"`
	// HasFullTextInFeed is false when the collector has to extract bodies from article pages.
	HasFullTextInFeed bool      `yaml:"fullTextInFeed"`
	Articles          []article `yaml:"articles"`
}

type article struct {
	Slug string `yaml:"slug"`
	// Age is measured at start-up. An article with a negative age is published later.
	Age      time.Duration `yaml:"age"`
	RubricID string        `yaml:"rubric"`
	// Illustration names a scene of package illustration, and is empty for an image-less article.
	Illustration string   `yaml:"illustration"`
	Tags         []string `yaml:"tags"`
	Title        string   `yaml:"title"`
	Summary      string   `yaml:"summary"`
	// Markdown is empty for a summary-only article, whose page answers 403.
	Markdown string `yaml:"body"`

	PublishedAt time.Time `yaml:"-"`
	// Section is the rubric's title in the outlet's language.
	Section  string `yaml:"-"`
	BodyHTML string `yaml:"-"`
	// PageHTML, when set, is served in place of the generated page.
	PageHTML string `yaml:"-"`
}

// SiteURL is on the .example top-level domain, which RFC 2606 reserves.
func (o *outlet) SiteURL() string {
	return "https://" + o.getHost() + "/"
}

func (o *outlet) getHost() string {
	return o.ID + ".example"
}

// BuildLink returns the URL of the page of the article with slug.
func (o *outlet) BuildLink(slug string) string {
	return o.SiteURL() + "news/" + slug
}

// BuildImageURL returns the URL at which the outlet serves illustrationName.
func (o *outlet) BuildImageURL(illustrationName string) string {
	return o.SiteURL() + "images/" + illustrationName + ".jpg"
}

func loadOutlets(rubrics []taxonomy.Rubric, startedAt time.Time) ([]*outlet, error) {
	filePaths, err := fs.Glob(contentFiles, "content/*.yaml")
	if err != nil {
		return nil, err
	}
	outlets := make([]*outlet, len(filePaths))
	for index, filePath := range filePaths {
		if outlets[index], err = loadOutlet(filePath, rubrics, startedAt); err != nil {
			return nil, fmt.Errorf("load %s: %w", filePath, err)
		}
	}
	return outlets, nil
}

func loadOutlet(filePath string, rubrics []taxonomy.Rubric, startedAt time.Time) (*outlet, error) {
	content, err := contentFiles.ReadFile(filePath)
	if err != nil {
		return nil, err
	}
	var loaded outlet
	if err := yaml.UnmarshalWithOptions(content, &loaded, yaml.Strict()); err != nil {
		return nil, err
	}
	loaded.ID = strings.TrimSuffix(path.Base(filePath), ".yaml")

	for index := range loaded.Articles {
		item := &loaded.Articles[index]
		item.PublishedAt = startedAt.Add(-item.Age)
		if item.Section, err = findSection(rubrics, item.RubricID, loaded.Language); err != nil {
			return nil, fmt.Errorf("article %s: %w", item.Slug, err)
		}
		var body bytes.Buffer
		if err := markdown.Convert([]byte(item.Markdown), &body); err != nil {
			return nil, fmt.Errorf("article %s: %w", item.Slug, err)
		}
		item.BodyHTML = body.String()
	}
	return &loaded, nil
}

func findSection(rubrics []taxonomy.Rubric, rubricID, language string) (string, error) {
	for _, rubric := range rubrics {
		if rubric.ID == rubricID {
			titles := map[string]string{"uk": rubric.Titles.UK, "en": rubric.Titles.EN, "ru": rubric.Titles.RU}
			return titles[language], nil
		}
	}
	return "", fmt.Errorf("%q is not a rubric id", rubricID)
}
