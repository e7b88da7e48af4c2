package httpapi

import (
	"context"
	"encoding/json"

	"github.com/gin-gonic/gin"

	"hortai/server/catalog"
	"hortai/server/internal/media"
	"hortai/server/internal/store"
	"hortai/server/internal/taxonomy"
)

const (
	frequentTagCount = 30
	// frequentTagSampleSize is the number of newest articles whose tags are counted.
	frequentTagSampleSize = 1000
)

type sourcesJSON struct {
	Publishers   []publisherJSON `json:"publishers"`
	Rubrics      []rubricJSON    `json:"rubrics"`
	Tags         []tagJSON       `json:"tags"`
	FrequentTags []string        `json:"frequentTags"`
	Sponsors     []sponsorJSON   `json:"sponsors"`
}

type publisherJSON struct {
	ID       string  `json:"id"`
	Name     string  `json:"name"`
	LogoURL  *string `json:"logoUrl"`
	FeedURL  string  `json:"feedUrl"`
	Language string  `json:"language"`
	Enabled  bool    `json:"enabled"`
	AddedAt  string  `json:"addedAt"`
}

type rubricJSON struct {
	ID       string                 `json:"id"`
	Title    string                 `json:"title"`
	Titles   taxonomy.LocalizedText `json:"titles"`
	Position int                    `json:"position"`
	Enabled  bool                   `json:"enabled"`
}

type tagJSON struct {
	Key     string                 `json:"key"`
	Labels  taxonomy.LocalizedText `json:"labels"`
	Aliases []string               `json:"aliases"`
}

type sponsorJSON struct {
	ID         string                 `json:"id"`
	Advertiser string                 `json:"advertiser"`
	Title      taxonomy.LocalizedText `json:"title"`
	Text       taxonomy.LocalizedText `json:"text"`
	Link       string                 `json:"link"`
}

// getSources is part of every refresh, and nearly always ends in 304.
func (a *api) getSources(c *gin.Context) error {
	clockTime, err := a.readArticleClock(c.Request.Context())
	if err != nil {
		return err
	}
	storedPublishers, err := a.Store.ListPublishers(c.Request.Context())
	if err != nil {
		return err
	}
	publishers := convertPublishers(storedPublishers, a.ResolveBaseURL(c.Request))
	// Publishers change without advancing the clock, so they are part of the cache key.
	encodedPublishers, err := json.Marshal(publishers)
	if err != nil {
		return err
	}
	return a.writeCachedJSON(c, clockTime, string(encodedPublishers), func(ctx context.Context) (any, error) {
		return a.buildSources(ctx, publishers)
	})
}

func (a *api) buildSources(ctx context.Context, publishers []publisherJSON) (sourcesJSON, error) {
	tags, tagKeys := convertTags(a.Catalog.Taxonomy.Tags())
	frequentTags, err := a.Store.ListFrequentTags(ctx, tagKeys, frequentTagSampleSize, frequentTagCount)
	if err != nil {
		return sourcesJSON{}, err
	}
	return sourcesJSON{
		Publishers:   publishers,
		Rubrics:      convertRubrics(a.Catalog.Taxonomy.Rubrics()),
		Tags:         tags,
		FrequentTags: frequentTags,
		Sponsors:     convertSponsors(a.Catalog.Sponsors),
	}, nil
}

func convertPublishers(publishers []store.Publisher, baseURL string) []publisherJSON {
	converted := make([]publisherJSON, len(publishers))
	for index, publisher := range publishers {
		converted[index] = publisherJSON{
			ID:       publisher.ID,
			Name:     publisher.Name,
			LogoURL:  buildMediaURL(baseURL, publisher.LogoID, media.WidthLogo),
			FeedURL:  publisher.FeedURL,
			Language: publisher.Language,
			Enabled:  publisher.Enabled,
			AddedAt:  formatTimestamp(publisher.AddedAt),
		}
	}
	return converted
}

func convertRubrics(rubrics []taxonomy.Rubric) []rubricJSON {
	converted := make([]rubricJSON, len(rubrics))
	for index, rubric := range rubrics {
		converted[index] = rubricJSON{ID: rubric.ID, Title: rubric.Titles.UK, Titles: rubric.Titles, Position: index, Enabled: true}
	}
	return converted
}

func convertTags(tags []taxonomy.Tag) (converted []tagJSON, keys []string) {
	converted, keys = make([]tagJSON, len(tags)), make([]string, len(tags))
	for index, tag := range tags {
		converted[index] = tagJSON{Key: tag.Key, Labels: tag.Labels, Aliases: tag.Aliases}
		keys[index] = tag.Key
	}
	return converted, keys
}

func convertSponsors(sponsors []catalog.Sponsor) []sponsorJSON {
	converted := make([]sponsorJSON, len(sponsors))
	for index, sponsor := range sponsors {
		converted[index] = sponsorJSON(sponsor)
	}
	return converted
}
