package catalog

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const validPublisher = `
- id: visnyk
  name: Вісник
  language: uk
  siteUrl: https://visnyk.example/
  feedUrl: https://visnyk.example/rss
  bodyMode: page
`

const validSponsor = `
- id: bookshop
  advertiser: Книгарня
  title: { uk: Книжки, en: Books, ru: Книги }
  text: { uk: Знижки, en: Discounts, ru: Скидки }
  link: https://books.example/
`

// loadWithFile loads a copy of the shipped catalog in which fileName has content.
func loadWithFile(t *testing.T, fileName, content string) (*Catalog, error) {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, Files))
	require.NoError(t, os.WriteFile(filepath.Join(directory, fileName), []byte(content), 0o600))
	return LoadDirectory(directory)
}

func TestShippedCatalogHasFortyFeedsAndNoSponsors(t *testing.T) {
	shipped, err := LoadDirectory("")

	require.NoError(t, err)
	assert.GreaterOrEqual(t, len(shipped.Publishers), 40)
	assert.Empty(t, shipped.Sponsors)
}

func TestLoadReadsEveryPublisherField(t *testing.T) {
	loaded, err := loadWithFile(t, publishersFileName, validPublisher+`  logoUrl: https://visnyk.example/logo.png
  defaultRubric: regions
  bodySelector: article .text
  removeSelectors: [.poll, "aside, .banner"]
  disabled: true
`)

	require.NoError(t, err)
	assert.Equal(t, []Publisher{{
		ID: "visnyk", Name: "Вісник", Language: "uk",
		SiteURL: "https://visnyk.example/", FeedURL: "https://visnyk.example/rss", LogoURL: "https://visnyk.example/logo.png",
		BodyMode: BodyModePage, DefaultRubricID: "regions",
		BodySelector: "article .text", RemoveSelectors: []string{".poll", "aside, .banner"}, IsDisabled: true,
	}}, loaded.Publishers)
}

func TestLoadReadsASponsor(t *testing.T) {
	loaded, err := loadWithFile(t, sponsorsFileName, validSponsor)

	require.NoError(t, err)
	require.Len(t, loaded.Sponsors, 1)
	assert.Equal(t, "Discounts", loaded.Sponsors[0].Text.EN)
}

func TestLoadNamesTheFaultInThePublishersFile(t *testing.T) {
	replace := func(original, replacement string) string {
		return strings.Replace(validPublisher, original, replacement, 1)
	}
	contentByExpectedError := map[string]string{
		"the file lists no publisher":          "# Nothing yet.",
		"entry 1 (My Outlet): id must be":      replace("id: visnyk", "id: My Outlet"),
		"entry 2 (visnyk): id is repeated":     validPublisher + validPublisher,
		"feedUrl is also that of visnyk":       validPublisher + replace("id: visnyk", "id: copy"),
		"name is missing":                      replace("Вісник", `" "`),
		`language must be uk, en or ru`:        replace("language: uk", "language: ua"),
		"bodyMode must be":                     replace("  bodyMode: page\n", ""),
		"feedUrl must be an http or https URL": replace("https://visnyk.example/rss", "visnyk.example/rss"),
		"siteUrl must not contain credentials": replace("https://", "https://user:secret@"),
		`defaultRubric "sports" is not`:        validPublisher + "  defaultRubric: sports",
		`bodySelector "div[" is not`:           validPublisher + `  bodySelector: "div["`,
		`removeSelectors entry "" is not`:      validPublisher + `  removeSelectors: [""]`,
		"line 6: field feedURL not found":      replace("feedUrl", "feedURL"),
	}
	for expectedError, content := range contentByExpectedError {
		t.Run(expectedError, func(t *testing.T) {
			t.Parallel()

			_, err := loadWithFile(t, publishersFileName, content)

			require.ErrorContains(t, err, publishersFileName)
			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestLoadNamesTheFaultInTheSponsorsFile(t *testing.T) {
	contentByExpectedError := map[string]string{
		"entry 2 (bookshop): id is repeated": validSponsor + validSponsor,
		"advertiser is missing":              strings.Replace(validSponsor, "Книгарня", "", 1),
		"title needs uk, en and ru":          strings.Replace(validSponsor, "en: Books, ", "", 1),
		"link must be an http or https URL":  strings.Replace(validSponsor, "https://", "app://", 1),
	}
	for expectedError, content := range contentByExpectedError {
		t.Run(expectedError, func(t *testing.T) {
			t.Parallel()

			_, err := loadWithFile(t, sponsorsFileName, content)

			require.ErrorContains(t, err, sponsorsFileName)
			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestLoadDirectoryNamesAMissingDirectory(t *testing.T) {
	directory := filepath.Join(t.TempDir(), "missing")

	_, err := LoadDirectory(directory)

	assert.ErrorContains(t, err, "CATALOG_DIRECTORY "+directory)
}
