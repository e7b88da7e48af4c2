package taxonomy_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/taxonomy"
)

func TestPatternSyntax(t *testing.T) {
	cases := []struct {
		name, fields, title string
		isMatchExpected     bool
	}{
		{"a word matches itself", "match: [спорт]", "Про спорт", true},
		{"a word rejects an ending", "match: [спорт]", "Про спорту", false},
		{"a stem never matches inside a word", "match: [спорт*]", "Міський транспорт", false},
		{"a tilde accepts an ending", "match: [дрон~]", "Атака дронами", true},
		{"a tilde accepts an English plural", "match: [drone~]", "Two drones", true},
		{"a tilde rejects a suffix", "match: [Київ~]", "Київстар", false},
		{"an asterisk accepts a suffix", "match: [футбол*]", "Футболістки", true},
		{"a lower-case pattern accepts capitals", "match: [погода]", "ПОГОДА", true},
		{"a capital requires a capital", "match: [Сум]", "Виплата сум", false},
		{"an acronym requires all capitals", "match: [US]", "Tell Us More", false},
		{"a Ukrainian stem matches Russian spelling", "match: [санкці~]", "Новые санкции", true},
		{"an exclamation mark keeps spellings apart", "match: [Крим!]", "Крім того", false},
		{"an exclamation mark accepts its own spelling", "match: [Крим!]", "КРИМ", true},
		{"apostrophes are interchangeable", "match: [здоров'я]", "Здоровʼя", true},
		{"a Latin homoglyph is repaired", "match: [Київ]", "Kиїв", true},
		{"a decomposed letter is composed", "match: [Китай]", "Китаи\u0306", true},
		{"a soft hyphen is ignored", "match: [погода]", "пого\u00adда", true},
		{"a possessive is ignored", "match: [Poland]", "Poland’s budget", true},
		{"quotation marks are ignored", "match: [Poland]", "About 'Poland' and ‘more’", true},
		{"a closing quotation mark does not hide a possessive", "match: [Poland]", "‘It is Poland’s’", true},
		{"a phrase matches consecutive words", "match: [повітрян~ тривог~]", "Повітряну тривогу скасовано", true},
		{"a phrase matches across a hyphen", "match: [air raid]", "An air-raid alert", true},
		{"a phrase stops at a comma", "match: [без світла]", "Хто без, світла не бачить", false},
		{"a phrase stops at the end of a sentence", "match: [без світла]", "Лишилися «без». Світла немає", false},
		{"a phrase matches a dotted abbreviation", "match: [U S]", "The U.S. Senate", true},
		{"an exception hides the words inside it", "match: [Рад~], except: [Рад~ Європи]", "Рада Європи", false},
		{"an exception leaves other mentions", "match: [Рад~], except: [Рад~ Європи]", "Рада Європи відповіла Раді", true},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			subject := loadTaxonomy(t, map[string]string{"tags/topics.yaml": buildTagFile(testCase.fields)})

			tags := subject.Classify(taxonomy.Input{Title: testCase.title}).Tags

			assert.Equal(t, testCase.isMatchExpected, slices.Contains(tags, "sample"))
		})
	}
}
