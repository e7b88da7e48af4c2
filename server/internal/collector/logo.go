package collector

import (
	"context"
	"errors"
	"time"

	"hortai/server/catalog"
	"hortai/server/internal/extractor"
	"hortai/server/internal/media"
	"hortai/server/internal/store"
)

const (
	logoRetryDelay        = time.Hour
	logoRefreshInterval   = 30 * day
	maxLogoCandidateCount = 5
)

// findLogo sets the logo of publisher to the first usable candidate, if a search is due.
// A failed search leaves the previous logo.
func (c *Collector) findLogo(ctx context.Context, publisher catalog.Publisher) error {
	now := c.now()
	isClaimed, err := c.store.ClaimLogoSearch(ctx, publisher.ID, now, now.Add(logoRetryDelay))
	if err != nil || !isClaimed {
		return err
	}

	candidateURLs, err := c.listLogoURLs(ctx, publisher)
	failures := []error{err}
	for _, candidateURL := range candidateURLs[:min(len(candidateURLs), maxLogoCandidateCount)] {
		image := store.NewImage(publisher.ID, candidateURL, now)
		if err := c.store.RecordImage(ctx, image); err != nil {
			return err
		}
		_, err := c.media.GetImage(ctx, image.ID, media.WidthLogo)
		if err == nil {
			return c.store.SaveLogo(ctx, publisher.ID, image.ID, now.Add(logoRefreshInterval))
		}
		failures = append(failures, err)
	}
	c.logger.Warn("no usable logo found", "publisherId", publisher.ID, "error", errors.Join(failures...))
	return nil
}

func (c *Collector) listLogoURLs(ctx context.Context, publisher catalog.Publisher) ([]string, error) {
	if publisher.LogoURL != "" {
		return []string{publisher.LogoURL}, nil
	}
	response, err := c.fetcher.FetchPage(ctx, publisher.SiteURL)
	if err != nil {
		return nil, err
	}
	defer response.Release()
	return extractor.FindLogoURLs(response.Body, response.URL, response.ContentType), nil
}
