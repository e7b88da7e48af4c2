package feedparser_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

const summaryXML = "<description>Коротко про подію.</description>"

var longText = strings.TrimSpace(strings.Repeat("Підрядник замінив опори мосту через Вербку. ", 30))

func TestParseFindsTheFullText(t *testing.T) {
	const expected = "<p>Перший абзац.</p><p>Другий абзац.</p>"
	tests := []struct{ name, element string }{
		{"content:encoded", buildElement("content:encoded", expected)},
		{"full-text", buildElement("full-text", expected)},
		{"fulltext", buildElement("fulltext", expected)},
		{"yandex:full-text with escaped HTML", "<yandex:full-text>&lt;p&gt;Перший абзац.&lt;/p&gt;&lt;p&gt;Другий абзац.&lt;/p&gt;</yandex:full-text>"},
		{"yandex:full-text with unescaped HTML", "<yandex:full-text>" + expected + "</yandex:full-text>"},
		{"fulltext with unescaped HTML", "<fulltext>" + expected + "</fulltext>"},
		{"plain text with blank lines", "<yandex:full-text>Перший абзац.\n\nДругий абзац.</yandex:full-text>"},
		{"escaped HTML in CDATA", buildElement("fulltext", "&lt;p&gt;Перший абзац.&lt;/p&gt;&lt;p&gt;Другий абзац.&lt;/p&gt;")},
		{"longest of two elements", buildElement("content:encoded", "<p>Перший абзац.</p>") + buildElement("fulltext", expected)},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, expected, parseItem(t, titleXML+linkXML+summaryXML+test.element).BodyHTML)
		})
	}
}

func TestParseUsesALongDescriptionAsTheFullText(t *testing.T) {
	item := parseItem(t, titleXML+linkXML+buildElement("description", longText))

	assert.Equal(t, "<p>"+longText+"</p>", item.BodyHTML)
}

func TestParseLeavesTheBodyEmptyWithoutFullText(t *testing.T) {
	tests := []struct{ name, elements string }{
		{"summary only", summaryXML},
		{"copy of the summary", summaryXML + buildElement("content:encoded", "<p>Коротко про подію.</p>")},
		{"image only", summaryXML + buildElement("content:encoded", `<img src="/a.jpg">`)},
		{"excerpt marker", buildElement("content:encoded", "<p>"+longText+" [&#8230;]</p>")},
		{"text cut at an ellipsis", buildElement("content:encoded", "<p>Підрядник замінив опори та…</p>")},
		{"long description cut at an ellipsis", buildElement("description", longText+" Далі він...")},
		{"link to the rest", buildElement("content:encoded", `<p>Опори замінили.</p><a class="read-more" href="`+articleLink+`#more-1">Читати далі →</a>`)},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Empty(t, parseItem(t, titleXML+linkXML+test.elements).BodyHTML)
		})
	}
}

func TestParseKeepsADevelopingStory(t *testing.T) {
	const body = "<p>Міст закрили.</p><p>Новина доповнюється...</p>"

	assert.Equal(t, body, parseItem(t, titleXML+linkXML+summaryXML+buildElement("fulltext", body)).BodyHTML)
}

func TestParseRemovesTheTitleAndLeadImageFromTheBody(t *testing.T) {
	body := `<h1>Міст відкриють у грудні</h1><img src="/photos/bridge-300x200.jpg"><p>Опори замінили.</p>`

	item := parseItem(t, titleXML+linkXML+`<enclosure url="/photos/bridge.jpg"/>`+buildElement("content:encoded", body))

	assert.Equal(t, "<p>Опори замінили.</p>", item.BodyHTML)
}

func TestParseBuildsAPlainTextSummary(t *testing.T) {
	tests := []struct{ name, elements, expected string }{
		{"markup", buildElement("description", "<p>Міст <b>закрили</b>.</p><p>Об&#39;їзд є.</p>"), "Міст закрили. Об'їзд є."},
		{"angle brackets", "<description>За даними &lt;Reuters&gt;, ціна &lt;5 євро.</description>", "За даними <Reuters>, ціна <5 євро."},
		{"excerpt marker", buildElement("description", "Міст закрили до [&#8230;]"), "Міст закрили до…"},
		{"footer", buildElement("description", "<p>It is closed.</p><p>The post <a href='/a'>Bridge</a> appeared first on Herald.</p>"), "It is closed."},
		{"copy of the title", "<description>Міст відкриють у грудні.</description>", ""},
		{"no description", buildElement("fulltext", "<p>Міст закрили.</p><h2>Що далі</h2><p>Ремонт.</p>"), "Міст закрили."},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, parseItem(t, titleXML+linkXML+test.elements).Summary)
		})
	}
}

func TestParseShortensALongSummaryAtASentence(t *testing.T) {
	summary := parseItem(t, titleXML+linkXML+buildElement("description", longText)).Summary

	assert.LessOrEqual(t, utf8.RuneCountInString(summary), 400)
	assert.True(t, strings.HasSuffix(summary, "через Вербку."), summary)
}
