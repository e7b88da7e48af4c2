package httpapi

import (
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

func (a *api) getSources(c *gin.Context) error {
	publishers, err := a.Store.ListPublishers(c.Request.Context())
	if err != nil {
		return err
	}
	tags, tagKeys := convertTags(a.Catalog.Taxonomy.Tags())
	frequentTags, err := a.Store.ListFrequentTags(c.Request.Context(), tagKeys, frequentTagSampleSize, frequentTagCount)
	if err != nil {
		return err
	}
	response, err := encodeResponse(sourcesJSON{
		Publishers:   convertPublishers(publishers, a.ResolveBaseURL(c.Request)),
		Rubrics:      convertRubrics(a.Catalog.Taxonomy.Rubrics()),
		Tags:         tags,
		FrequentTags: frequentTags,
		Sponsors:     convertSponsors(a.Catalog.Sponsors),
	}, acceptsGzip(c.Request))
	if err != nil {
		return err
	}
	writeResponse(c, response)
	return nil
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
