package extractor_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hortai/server/internal/extractor"
	"hortai/server/internal/sanitizer/sanitizertest"
)

const (
	pageURL  = "https://visnyk.example.com/news/bridge"
	headline = "<h1>Міст через Вербку відкриють у грудні</h1>"

	firstParagraph  = "<p>Міст через Вербку, який ремонтують із весни, відкриють для автомобілів, автобусів і пішоходів у середині грудня.</p>"
	secondParagraph = "<p>Підрядник уже замінив опори, поручні та покриття, а наступного тижня почне випробування, які триватимуть десять днів.</p>"
	thirdParagraph  = "<p>До відкриття, як і раніше, працюватиме пором, що ходить щогодини, з шостої ранку до десятої вечора, без вихідних.</p>"
	otherParagraph  = "<p>Синоптики прогнозують на вихідні снігопад, ожеледицю, сильний вітер і, можливо, хуртовину.</p>"
	articleText     = firstParagraph + secondParagraph + thirdParagraph
)

// buildPage returns a page with the usual navigation, sidebar and footer around content.
func buildPage(head, content string) string {
	return `<!DOCTYPE html><html><head><title>Міст через Вербку відкриють у грудні | Вісник</title>` + head + `</head><body>
		<nav><a href="/">Головна</a> <a href="/sport">Спорт</a></nav><main>` + content + `</main>
		<aside><p>Погода у Вербограді на вихідних буде сухою, вітряною та прохолодною, кажуть синоптики.</p></aside>
		<footer><p>Передрук матеріалів дозволено лише за умови посилання на Вербоградський вісник.</p></footer></body></html>`
}

func buildArticle(text string) string {
	return "<article>" + headline + `<div class="text">` + text + "</div></article>"
}

func extractPage(t *testing.T, document string, options extractor.Options) extractor.Page {
	t.Helper()
	options.PageURL = pageURL
	page, err := extractor.Extract([]byte(document), options)
	require.NoError(t, err)
	sanitizertest.RequireAllowedHTML(t, page.BodyHTML)
	return page
}

func extractBody(t *testing.T, content string) string {
	t.Helper()
	return extractPage(t, buildPage("", content), extractor.Options{}).BodyHTML
}
