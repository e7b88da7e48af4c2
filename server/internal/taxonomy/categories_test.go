package taxonomy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/taxonomy"
)

const sportTitle = "Футболісти збірної виграли матч"

func TestCategoryDecidesRubric(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	cases := []struct {
		name       string
		categories []string
		expected   string
	}{
		{"Ukrainian", []string{"Економіка"}, "economy"},
		{"Russian", []string{"Экономика"}, "economy"},
		{"English in capitals", []string{" BUSINESS "}, "economy"},
		{"Latin c in a Cyrillic word", []string{"Суcпільcтво"}, "society"},
		{"typographic apostrophe", []string{"Здоров’я"}, "health"},
		{"outer level", []string{"Світ/Країни"}, "world"},
		{"inner level of an unmapped outer level", []string{"Новини | Політика"}, "politics"},
		{"inner level that overrides the outer level", []string{"Техно/Медицина"}, "health"},
		{"first mapped category", []string{"Новини", "Культура", "Світ"}, "culture"},
		{"generic category leaves the text to decide", []string{"Новини"}, "sport"},
		{"place name leaves the text to decide", []string{"Київ"}, "sport"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := subject.Classify(taxonomy.Input{Title: sportTitle, Categories: testCase.categories})

			assert.Equal(t, testCase.expected, actual.RubricID)
		})
	}
}

func TestLinkSectionDecidesRubric(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	cases := []struct{ name, link, expected string }{
		{"first segment", "https://example.com/rubric-economy/1-story.html", "economy"},
		{"segment after a language", "https://example.com/ukr/WORLD/story.html", "world"},
		{"city", "https://example.com/lviv/1-story/", "regions"},
		{"genre before subject", "https://example.com/2027/01/05/pogljad/ekonomika/story", "opinion"},
		{"percent-encoded segment", "https://example.com/%68ealth/story", "health"},
		{"subdomain", "https://biz.example.com/ukr/story.html", "economy"},
		{"path before subdomain", "https://life.example.com/health/story", "health"},
		{"the article's own segment is not a section", "https://example.com/news/war/", "sport"},
		{"malformed link", "https://exa mple.com/%zz/war/story", "sport"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := subject.Classify(taxonomy.Input{Title: sportTitle, Link: testCase.link})

			assert.Equal(t, testCase.expected, actual.RubricID)
		})
	}
}

func TestOrderOfEvidence(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	const worldLink = "https://example.com/world/story"
	cases := []struct {
		name     string
		input    taxonomy.Input
		expected string
	}{
		{"category before section", taxonomy.Input{Categories: []string{"Культура"}, Link: worldLink}, "culture"},
		{"section before default", taxonomy.Input{Link: worldLink, DefaultRubricID: "economy"}, "world"},
		{"default before text", taxonomy.Input{Title: sportTitle, DefaultRubricID: "economy"}, "economy"},
		{"text before an unknown default", taxonomy.Input{Title: sportTitle, DefaultRubricID: "unknown"}, "sport"},
		{"body when the title says nothing", taxonomy.Input{Title: "1:0", BodyText: sportTitle}, "sport"},
		{"society without evidence", taxonomy.Input{}, "society"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, subject.Classify(testCase.input).RubricID)
		})
	}
}

func TestIgnoredCategoryHasNoEffectOnItsHost(t *testing.T) {
	subject := loadCatalogTaxonomy(t)

	actual := subject.Classify(taxonomy.Input{Categories: []string{"Политика"}, Link: "https://www.texty.org.ua/fragments/1/story/"})

	assert.Equal(t, taxonomy.Result{RubricID: "society", Tags: []string{"society"}}, actual)
}
