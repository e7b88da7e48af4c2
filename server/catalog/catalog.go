// Package catalog loads the data files that operators edit: publishers, sponsors and the taxonomy.
package catalog

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/url"
	"os"
	"regexp"

	"go.yaml.in/yaml/v3"

	"hortai/server/internal/taxonomy"
)

const (
	publishersFileName    = "publishers.yaml"
	sponsorsFileName      = "sponsors.yaml"
	taxonomyDirectoryName = "taxonomy"
)

// Files is the catalog that ships in the binary.
//
//go:embed publishers.yaml sponsors.yaml taxonomy
var Files embed.FS

var (
	idPattern      = regexp.MustCompile(`^[a-z0-9][a-z0-9_-]{0,63}$`)
	httpURLPattern = regexp.MustCompile(`^https?://\S+$`)
)

// Catalog is the validated content of a catalog directory.
type Catalog struct {
	Publishers []Publisher
	Sponsors   []Sponsor
	Taxonomy   *taxonomy.Taxonomy
}

// LoadDirectory loads the catalog in directory, or Files if directory is empty.
func LoadDirectory(directory string) (*Catalog, error) {
	if directory == "" {
		return Load(Files)
	}
	loaded, err := Load(os.DirFS(directory))
	if err != nil {
		return nil, fmt.Errorf("CATALOG_DIRECTORY %s: %w", directory, err)
	}
	return loaded, nil
}

// Load reads and validates the catalog at the root of files. Its error names the file and the entry at fault.
func Load(files fs.FS) (*Catalog, error) {
	taxonomyFiles, err := fs.Sub(files, taxonomyDirectoryName)
	if err != nil {
		return nil, fmt.Errorf("catalog %s: %w", taxonomyDirectoryName, err)
	}
	loadedTaxonomy, err := taxonomy.Load(taxonomyFiles)
	if err != nil {
		return nil, fmt.Errorf("catalog %s: %w", taxonomyDirectoryName, err)
	}
	publishers, err := loadPublishers(files, loadedTaxonomy)
	if err != nil {
		return nil, fmt.Errorf("catalog %s: %w", publishersFileName, err)
	}
	sponsors, err := loadSponsors(files)
	if err != nil {
		return nil, fmt.Errorf("catalog %s: %w", sponsorsFileName, err)
	}
	return &Catalog{Publishers: publishers, Sponsors: sponsors, Taxonomy: loadedTaxonomy}, nil
}

// FindPublisher returns the publisher with id, and false if the catalog has none.
func (c *Catalog) FindPublisher(id string) (Publisher, bool) {
	for _, publisher := range c.Publishers {
		if publisher.ID == id {
			return publisher, true
		}
	}
	return Publisher{}, false
}

func readList[Entry any](files fs.FS, fileName string) ([]Entry, error) {
	content, err := fs.ReadFile(files, fileName)
	if err != nil {
		return nil, err
	}
	var entries []Entry
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	if err := decoder.Decode(&entries); err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	return entries, nil
}

func validateID(id string) error {
	if !idPattern.MatchString(id) {
		return fmt.Errorf("id must be 1 to 64 lower-case letters, digits, - or _, not %q", id)
	}
	return nil
}

func validateURL(fieldName, rawURL string) error {
	parsedURL, err := url.Parse(rawURL)
	if err != nil || !httpURLPattern.MatchString(rawURL) || parsedURL.Hostname() == "" {
		return fmt.Errorf("%s must be an http or https URL, not %q", fieldName, rawURL)
	}
	// Catalog URLs are published through the API.
	if parsedURL.User != nil {
		return fmt.Errorf("%s must not contain credentials", fieldName)
	}
	return nil
}
