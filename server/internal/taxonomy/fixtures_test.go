package taxonomy_test

import (
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"hortai/server/internal/taxonomy"
)

const catalogDirectory = "../../catalog/taxonomy"

// loadCatalogTaxonomy loads the data files that ship with the server.
func loadCatalogTaxonomy(tb testing.TB) *taxonomy.Taxonomy {
	tb.Helper()
	loaded, err := taxonomy.Load(os.DirFS(catalogDirectory))
	require.NoError(tb, err)
	return loaded
}

// buildFiles returns a minimal valid taxonomy directory, with overrides added or replacing files by path.
func buildFiles(overrides map[string]string) fstest.MapFS {
	files := fstest.MapFS{
		"rubrics.yaml": {Data: []byte(`
- {id: society, titles: {uk: Суспільство, en: Society, ru: Общество}}
- {id: sport, titles: {uk: Спорт, en: Sport, ru: Спорт}}
- {id: economy, titles: {uk: Економіка, en: Economy, ru: Экономика}}
- {id: regions, titles: {uk: Регіони, en: Regions, ru: Регионы}, outletOnly: true}`)},
		"categories.yaml":     {},
		"keywords/sport.yaml": {Data: []byte("rubric: sport\nstrong: [футбол*]")},
		"tags/topics.yaml":    {},
		taxonomy.WeightsPath:  {},
	}
	for path, content := range overrides {
		files[path] = &fstest.MapFile{Data: []byte(content)}
	}
	return files
}

func loadTaxonomy(t *testing.T, overrides map[string]string) *taxonomy.Taxonomy {
	t.Helper()
	loaded, err := taxonomy.Load(buildFiles(overrides))
	require.NoError(t, err)
	return loaded
}

// buildTagFile returns a file with one tag, keyed "sample", that has the given extra fields.
func buildTagFile(fields string) string {
	return "- {key: sample, labels: {uk: Зразок, en: Sample, ru: Образец}, " + fields + "}\n"
}
