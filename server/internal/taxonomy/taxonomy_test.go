package taxonomy_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/taxonomy"
)

func TestCatalogListsRubricsInOrder(t *testing.T) {
	var actual []string
	for _, rubric := range loadCatalogTaxonomy(t).Rubrics() {
		actual = append(actual, rubric.ID)
	}

	assert.Equal(t, strings.Fields("war politics economy world society regions technology sport culture health lifestyle opinion"), actual)
}

func TestLoadRejectsInvalidFiles(t *testing.T) {
	const tagsPath, keywordsPath = "tags/topics.yaml", "keywords/sport.yaml"
	cases := []struct{ name, path, content, expected string }{
		{"missing fallback rubric", "rubrics.yaml", "[]", `fallback rubric "society" is missing`},
		{"malformed YAML", tagsPath, "- key: [", "line 1"},
		{"second YAML document", tagsPath, "[]\n---\n[]", "more than one YAML document"},
		{"unknown field", tagsPath, buildTagFile("matches: [a]"), "field matches not found"},
		{"malformed key", tagsPath, "- key: Sample Key", "key must be lower-case Latin"},
		{"missing key", tagsPath, "- labels: {uk: а, en: b, ru: в}", "key must be lower-case Latin"},
		{"repeated key", tagsPath, buildTagFile("") + buildTagFile(""), "key is defined twice"},
		{"missing label", tagsPath, "- {key: sample, labels: {uk: Зразок}}", "required in each of uk, en and ru"},
		{"alias of another tag", tagsPath, buildTagFile("aliases: [СПОРТ]"), `"спорт" already stands for tag "sport"`},
		{"alias with a comma", tagsPath, buildTagFile(`aliases: ["a, b"]`), "no comma"},
		{"long alias", tagsPath, buildTagFile("aliases: [" + strings.Repeat("я", 41) + "]"), "1 to 40 characters"},
		{"unknown parent", tagsPath, buildTagFile("parent: missing"), `parent "missing" must be the key`},
		{"tag as its own parent", tagsPath, buildTagFile("parent: sample"), `parent "sample" must be the key`},
		{"empty pattern", tagsPath, buildTagFile(`match: [""]`), "has no word"},
		{"marker inside a word", tagsPath, buildTagFile("match: [фут*бол]"), "must be letters and digits"},
		{"short wildcard stem", keywordsPath, "rubric: sport\nweak: [го*]", "at least 3 characters"},
		{"keywords of an outlet-only rubric", keywordsPath, "rubric: regions", "must not be outletOnly"},
		{"category of an unknown rubric", "categories.yaml", "rubrics: [{rubric: cars}]", `rubric "cars" is not in rubrics.yaml`},
		{"category with three levels", "categories.yaml", "rubrics: [{rubric: sport, categories: [a/b/c]}]", "one or two"},
		{
			"category in two rubrics", "categories.yaml",
			"rubrics: [{rubric: sport, categories: [Ігри]}, {rubric: economy, categories: [ІГРИ]}]", `already mapped to rubric "sport"`,
		},
		{"weight that is not a number", taxonomy.WeightsPath, "\nматч sport:NaN", `line 2: field "sport:NaN"`},
		{"weight of an unknown rubric", taxonomy.WeightsPath, "матч cars:1", `rubric "cars" must be in`},
		{"stem without weights", taxonomy.WeightsPath, "матч", "has no rubric:weight field"},
		{"stem that no word yields", taxonomy.WeightsPath, "match sport:1", "Cyrillic word"},
		{"repeated stem", taxonomy.WeightsPath, "футбол sport:1\nфутболка sport:1", "same first 5 letters"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := taxonomy.Load(buildFiles(map[string]string{testCase.path: testCase.content}))

			require.ErrorContains(t, err, testCase.expected)
			assert.ErrorContains(t, err, testCase.path)
		})
	}
}

func TestLoadNamesMissingFiles(t *testing.T) {
	for path := range buildFiles(nil) {
		t.Run(path, func(t *testing.T) {
			files := buildFiles(nil)
			delete(files, path)

			_, err := taxonomy.Load(files)

			topLevelName, _, _ := strings.Cut(path, "/")
			assert.ErrorContains(t, err, topLevelName)
		})
	}
}

func FuzzClassifyReturnsValidTags(f *testing.F) {
	f.Add("У Києві вимкнули світло", "https://example.com/kyiv/1", "Київ, Здоров’я")
	f.Add("ь ъ ’ \u0301", "://", strings.Repeat("İ ", 30))
	f.Add("\xff's", "/", "\xff,,")
	subject := loadCatalogTaxonomy(f)

	f.Fuzz(func(t *testing.T, text, link, label string) {
		actual := subject.Classify(taxonomy.Input{Title: text, Link: link, Categories: []string{label}, Tags: []string{label}})

		require.True(t, subject.HasRubric(actual.RubricID))
		require.Equal(t, actual.RubricID, actual.Tags[0])
		for _, tag := range actual.Tags {
			require.NotEmpty(t, tag)
			require.NotContains(t, tag, ",")
			require.LessOrEqual(t, utf8.RuneCountInString(tag), 40)
		}
	})
}

func BenchmarkClassify(b *testing.B) {
	subject := loadCatalogTaxonomy(b)
	input := taxonomy.Input{
		Title:      "У Львові та області після нічної атаки дронів запровадили графіки відключень",
		Summary:    "Енергетики обіцяють повернути світло до вечора, а міська рада відкрила додаткові пункти обігріву.",
		BodyText:   strings.Repeat("Ремонтні бригади працюють на підстанціях, школи перейшли на дистанційне навчання. ", 40),
		Link:       "https://example.com/news/2027/01/11/1234567/",
		Categories: []string{"Новини"},
		Tags:       []string{"Львів", "Енергетика"},
	}
	b.ReportAllocs()
	for b.Loop() {
		subject.Classify(input)
	}
}

func BenchmarkLoad(b *testing.B) {
	for b.Loop() {
		loadCatalogTaxonomy(b)
	}
}
