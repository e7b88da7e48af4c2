package extractor_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/extractor"
)

func TestExtractReadsOpenGraphMetadata(t *testing.T) {
	head := `<meta property="og:title" content="Міст через Вербку відкриють у грудні — Вісник"><meta property="og:image" content="/bridge.jpg">
		<meta property="article:section" content="Місто"><meta property="article:tag" content="міст"><meta property="article:tag" content="Ремонт">
		<meta name="keywords" content="новини, Україна">`

	actual := extractPage(t, buildPage(head, buildArticle(articleText)), extractor.Options{})

	assert.Equal(t, extractor.Page{
		Title: "Міст через Вербку відкриють у грудні", ImageURL: "https://visnyk.example.com/bridge.jpg",
		Section: "Місто", Tags: []string{"міст", "Ремонт"}, BodyHTML: articleText,
	}, actual)
}

func TestExtractReadsLinkedDataEvenWithoutABody(t *testing.T) {
	head := `<script type="application/ld+json">{"@graph":[{"@type":"WebSite"},{"@type":["NewsArticle"],"headline":"Міст
		&quot;Верба&quot;","image":[{"url":"/bridge.jpg"}],"articleSection":["Місто"],"keywords":"міст, Міст; ремонт"}]}</script>`

	actual := extractPage(t, head, extractor.Options{})

	assert.Equal(t, extractor.Page{
		Title: `Міст "Верба"`, ImageURL: "https://visnyk.example.com/bridge.jpg", Section: "Місто", Tags: []string{"міст", "ремонт"},
	}, actual)
}

func TestExtractReadsTheTagLinksAfterTheHeadline(t *testing.T) {
	content := `<div class="tags"><a href="/t/0">вибори</a></div>` + buildArticle(articleText) +
		`<div class="post_tags">Теми: <a href="/t/1">#міст</a><a href="/t/2">ремонт</a></div>`

	assert.Equal(t, []string{"міст", "ремонт"}, extractPage(t, buildPage("", content), extractor.Options{}).Tags)
}

func TestExtractTakesTheFirstBodyImageInPlaceOfAPlaceholder(t *testing.T) {
	document := buildPage(`<meta property="og:image" content="/og-default.png">`, buildArticle(`<img src="/piers.jpg">`+articleText))

	assert.Equal(t, "https://visnyk.example.com/piers.jpg", extractPage(t, document, extractor.Options{}).ImageURL)
}

func TestExtractResolvesURLsAgainstTheBaseElement(t *testing.T) {
	document := buildPage(`<base href="https://cdn.example.com/media/"><meta property="og:image" content="bridge.jpg">`, "")

	assert.Equal(t, "https://cdn.example.com/media/bridge.jpg", extractPage(t, document, extractor.Options{}).ImageURL)
}

func TestFindLogoURLsRanksCandidates(t *testing.T) {
	head := `<link rel="shortcut icon" href="/favicon.ico"><link rel="icon" href="/i.svg?v=2"><link rel="icon" sizes="32x32" href="/32.png">
		<link rel="apple-touch-icon" href="/touch.png"><link rel="icon" sizes="192x192" href="/192.png"><link rel="stylesheet" href="/a.css">
		<script type="application/ld+json">{"@type":"WebSite","publisher":{"logo":{"url":"/wordmark.png"}}}</script>`

	logoURLs := extractor.FindLogoURLs([]byte(buildPage(head, "")), pageURL, "text/html")

	actualPaths := strings.Fields(strings.ReplaceAll(strings.Join(logoURLs, " "), "https://visnyk.example.com", ""))
	assert.Equal(t, []string{"/192.png", "/touch.png", "/apple-touch-icon.png", "/wordmark.png", "/32.png"}, actualPaths)
}
