// Package captures serves a directory of captured feed files to the real collector.
package captures

import (
	"fmt"
	"hash/crc32"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"time"

	"hortai/server/catalog"
	"hortai/server/dev/illustration"
	"hortai/server/dev/inprocess"
)

// Feeds is the set of captured feeds.
type Feeds struct {
	// Catalog has one publisher for each file.
	Catalog         *catalog.Catalog
	documentsByHost map[string][]byte
}

// Load reads every *.xml file in directory and shifts its dates to end shortly before now.
// realCatalog supplies the taxonomy, and the names of the outlets that it knows.
func Load(directory string, realCatalog *catalog.Catalog, now time.Time) (*Feeds, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, err
	}
	feeds := &Feeds{Catalog: &catalog.Catalog{Taxonomy: realCatalog.Taxonomy}, documentsByHost: map[string][]byte{}}
	for _, entry := range entries {
		if entry.IsDir() || !strings.EqualFold(filepath.Ext(entry.Name()), ".xml") {
			continue
		}
		document, err := os.ReadFile(filepath.Join(directory, entry.Name()))
		if err != nil {
			return nil, err
		}
		publisher := buildPublisher(entry.Name(), document, realCatalog, now)
		// A different age for each feed interleaves the outlets at the top of the list.
		newestAge := time.Duration(len(feeds.Catalog.Publishers)+1) * time.Minute
		feeds.documentsByHost[buildHost(publisher.ID)] = shiftDates(document, now, newestAge)
		feeds.Catalog.Publishers = append(feeds.Catalog.Publishers, publisher)
	}
	if len(feeds.Catalog.Publishers) == 0 {
		return nil, fmt.Errorf("directory %s has no *.xml file", directory)
	}
	return feeds, nil
}

// NewTransport returns a transport that serves the captured feeds, answers a request for an
// outlet's image with an illustration, and refuses all other requests.
func (f *Feeds) NewTransport() http.RoundTripper {
	return inprocess.Transport(func(request *http.Request) http.Handler {
		if document, isCaptured := f.documentsByHost[request.URL.Host]; isCaptured {
			return buildFeedHandler(document)
		}
		if strings.HasPrefix(request.Header.Get("Accept"), "image/") {
			return http.HandlerFunc(serveSubstituteImage)
		}
		return nil
	})
}

func buildFeedHandler(document []byte) http.Handler {
	routes := http.NewServeMux()
	routes.HandleFunc("GET "+feedPath, func(writer http.ResponseWriter, _ *http.Request) {
		// Without a charset parameter, the document's XML declaration applies.
		writer.Header().Set("Content-Type", "application/xml")
		_, _ = writer.Write(document)
	})
	return routes
}

func serveSubstituteImage(writer http.ResponseWriter, request *http.Request) {
	names := illustration.ListNames()
	index := int(crc32.ChecksumIEEE([]byte(request.URL.String()))) % len(names)
	image, err := illustration.RenderJPEG(names[index])
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "image/jpeg")
	_, _ = writer.Write(image)
}
