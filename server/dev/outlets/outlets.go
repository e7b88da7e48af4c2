// Package outlets simulates the web sites of fictional news outlets for the real collector.
// Every place, person and event in the content directory is invented.
package outlets

import (
	"net/http"
	"slices"
	"sync"
	"time"

	"hortai/server/catalog"
	"hortai/server/dev/inprocess"
	"hortai/server/internal/taxonomy"
)

// Options configure Load.
type Options struct {
	// StartedAt is the time from which the articles' ages are counted.
	StartedAt time.Time
	// HasArrivals publishes the articles with a negative age when their time comes.
	HasArrivals bool
}

// Sites is the set of fictional outlets. It is safe for concurrent use.
type Sites struct {
	taxonomy *taxonomy.Taxonomy
	outlets  []*outlet
	// articlesMutex guards the Articles of every outlet.
	articlesMutex sync.RWMutex
}

// Load reads the embedded content.
func Load(rubrics *taxonomy.Taxonomy, options Options) (*Sites, error) {
	outlets, err := loadOutlets(rubrics.Rubrics(), options.StartedAt)
	if err != nil {
		return nil, err
	}
	if !options.HasArrivals {
		for _, site := range outlets {
			site.Articles = slices.DeleteFunc(site.Articles, func(item article) bool { return item.Age < 0 })
		}
	}
	return &Sites{taxonomy: rubrics, outlets: outlets}, nil
}

// BuildCatalog returns the catalog of the fictional outlets and sponsors.
func (s *Sites) BuildCatalog() *catalog.Catalog {
	publishers := make([]catalog.Publisher, len(s.outlets))
	for index, site := range s.outlets {
		publishers[index] = catalog.Publisher{
			ID:       site.ID,
			Name:     site.Name,
			Language: site.Language,
			SiteURL:  site.SiteURL(),
			FeedURL:  site.SiteURL() + "feed.xml",
			BodyMode: catalog.BodyModePage,
		}
	}
	return &catalog.Catalog{Publishers: publishers, Sponsors: sponsors, Taxonomy: s.taxonomy}
}

// CountLogos returns the number of outlets that have a logo.
func (s *Sites) CountLogos() int {
	logoCount := 0
	for _, site := range s.outlets {
		if site.Logo != "" {
			logoCount++
		}
	}
	return logoCount
}

// NewTransport returns a transport that serves the outlets' hosts and refuses all others.
func (s *Sites) NewTransport() http.RoundTripper {
	handlersByHost := make(map[string]http.Handler, len(s.outlets))
	for _, site := range s.outlets {
		handlersByHost[site.getHost()] = siteHandler{sites: s, outlet: site}.buildRoutes()
	}
	return inprocess.Transport(func(request *http.Request) http.Handler {
		return handlersByHost[request.URL.Host]
	})
}

// listPublished returns a copy of the articles that site has published by now, newest first.
func (s *Sites) listPublished(site *outlet, now time.Time) []article {
	s.articlesMutex.RLock()
	defer s.articlesMutex.RUnlock()
	articles := slices.DeleteFunc(slices.Clone(site.Articles), func(item article) bool { return item.PublishedAt.After(now) })
	slices.SortStableFunc(articles, func(a, b article) int { return b.PublishedAt.Compare(a.PublishedAt) })
	return articles
}
