package extractor_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"

	"hortai/server/internal/extractor"
	"hortai/server/internal/sanitizer/sanitizertest"
)

func TestExtractFindsTheArticleText(t *testing.T) {
	comments := `<div id="comments">` + strings.Repeat("<p>Нарешті, а то вже набридло, чесно кажучи, щодня, і в дощ, і в сніг, чекати на той пором.</p>", 20) + "</div>"
	tests := []struct{ name, content string }{
		{"plain article", buildArticle(articleText)},
		{"comments longer than the article", buildArticle(articleText) + comments},
		{"byline, date and tags", buildArticle(`<p>Автор: Ольга Верба</p><p>2 листопада 2026, 10:15</p>` + articleText + `<p><a href="/t/1">міст</a> <a href="/t/2">ремонт</a></p>`)},
		{"author's note", buildArticle(articleText + `<div class="author-box"><p>Ольга Верба пише про транспорт, будівництво та міський бюджет із 2019 року.</p></div>`)},
		{"unnamed box of links", buildArticle(firstParagraph + `<div><b>Тема дня</b><a href="https://other.example.org/">Пором змінить розклад</a></div>` + secondParagraph + thirdParagraph)},
		{"sharing icons", buildArticle(`<div class="socBlock"><a href="https://share.example.org/"><img src="/f.png"></a></div>` + articleText)},
		{"text split around an advertisement", headline + `<div class="part">` + firstParagraph + secondParagraph + `</div><div class="ad">Вікна</div><div class="part">` + thirdParagraph + "</div>"},
		{"wrapper with a misleading name", `<div class="layout has-sidebar">` + buildArticle(articleText) + "</div>"},
		{"page hidden until scripts run", `<div style="display:none">` + buildArticle(articleText) + "</div>"},
		{"hidden copy for search engines", buildArticle(articleText) + `<div style="display:none" itemprop="articleBody">` + articleText + "</div>"},
		{"body named for its comments", headline + `<div class="post-body has-comments">` + articleText + "</div>"},
		{"date without a year", buildArticle("<p>2 листопада, 10:15</p>" + articleText)},
		{"inline date and view counter", buildArticle(`<p><span class="news-date-time">02.11.2026</span>` + strings.TrimPrefix(articleText, "<p>") + "Кількість показів: 12")},
		{"article appended by an endless page", buildArticle(articleText) + "<article><h1>Прогноз погоди</h1>" + strings.Repeat(otherParagraph, 6) + "</article>"},
		{"cookie banner", buildArticle(articleText) + `<div class="cookie-bar"><p>Ми використовуємо файли cookie. Залишаючись на сайті, ви погоджуєтеся з цим.</p></div>`},
		{"subscription banner", buildArticle(articleText) + `<div class="subscribe">Оформіть передплату</div>`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, articleText, extractBody(t, test.content))
		})
	}
}

func TestExtractFindsANewsFlashBesideLongerText(t *testing.T) {
	const teaser = `<div><a href="/news/weather">На вихідних до області прийде перший сніг</a>` + otherParagraph + "</div>"
	tests := []struct{ name, otherContent string }{
		{"unnamed list of teasers", "<div>" + strings.Repeat(teaser, 8) + "</div>"},
		{"unnamed footer", "<div>Редакція може не поділяти думку авторів, дописувачів, читачів і не відповідає за зміст оголошень.</div>"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, firstParagraph, extractBody(t, buildArticle(firstParagraph)+test.otherContent))
		})
	}
}

func TestExtractKeepsAListWhoseItemsLinkToOtherSites(t *testing.T) {
	const item = `<div><h3><a href="https://other.example.org/">Порадник для водіїв і пасажирів порома</a></h3>` + otherParagraph + secondParagraph + thirdParagraph + "</div>"

	actual := extractBody(t, buildArticle(articleText+strings.Repeat(item, 3)))

	assert.Equal(t, 3, strings.Count(actual, otherParagraph))
}

func TestExtractReadsTheDeclaredTextOfAPageThatScriptsFillIn(t *testing.T) {
	const text = "Міст через Вербку відкриють у середині грудня. Підрядник уже замінив опори, поручні та покриття."
	tests := []struct{ name, isFree, expected string }{
		{"free article", "true", "<p>" + text + "</p>"},
		{"paid article", "false", ""},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			document := `<script type="application/ld+json">{"@type":"NewsArticle","isAccessibleForFree":` + test.isFree + `,"articleBody":"` + text + `"}</script>`

			assert.Equal(t, test.expected, extractPage(t, document, extractor.Options{}).BodyHTML)
		})
	}
}

func TestExtractKeepsEditorialBlocks(t *testing.T) {
	const figure = `<figure><img src="https://visnyk.example.com/piers.jpg"><figcaption>Нові опори</figcaption></figure>`
	const table = "<table><tr><th>Етап</th><th>Днів</th></tr><tr><td>Випробування</td><td>10</td></tr></table>"
	tests := []struct{ name, block, expected string }{
		{"subheading", "<h2>Що зробили</h2>", "<h2>Що зробили</h2>"},
		{"short list", "<ul><li>опори</li><li>поручні</li></ul>", "<ul><li>опори</li><li>поручні</li></ul>"},
		{"quote with its author", "<blockquote><p>Встигнемо.</p><footer>Мер</footer></blockquote>", "<blockquote><p>Встигнемо.</p><p>Мер</p></blockquote>"},
		{"table", "<div>" + table + "</div>", table},
		{"lazy image with a caption", `<div><img data-src="/piers.jpg"><div class="photo-caption">Нові опори</div></div>`, figure},
		{"AMP image", `<figure><amp-img src="/piers.jpg"></amp-img><figcaption>Нові опори</figcaption></figure>`, figure},
		{"AMP video", `<amp-youtube data-videoid="abcdefghijk"></amp-youtube>`, `<p><a href="https://www.youtube.com/watch?v=abcdefghijk">youtube.com</a></p>`},
		{"Telegram post", `<div class="social-embed"><script data-telegram-post="rada/12"></script></div>`, `<p><a href="https://t.me/rada/12">t.me</a></p>`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			document := buildPage(`<meta property="og:image" content="/bridge.jpg">`, buildArticle(firstParagraph+test.block+secondParagraph+thirdParagraph))

			page := extractPage(t, document, extractor.Options{})

			assert.Equal(t, firstParagraph+test.expected+secondParagraph+thirdParagraph, page.BodyHTML)
		})
	}
}

func TestExtractKeepsShortClosingLines(t *testing.T) {
	tests := []struct{ name, lines string }{
		{"schedule", "<p>10:00 відкриття</p><p>12:30 перший автобус</p>"},
		{"labelled source", `<p>Джерело: <a href="https://rada.example.org/">міська рада Вербограда</a></p>`},
		{"cited document", `<p><a href="https://rada.example.org/plan">Повний план робіт на 2027 рік</a></p>`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, articleText+test.lines, extractBody(t, buildArticle(articleText+test.lines)))
		})
	}
}

func TestExtractKeepsTheLeadThatTheTextRefersTo(t *testing.T) {
	const lead = "Рух мостом через Вербку відновлять раніше, ніж планувала міська рада."
	text := "<p>Про це повідомила пресслужба ради.</p>" + articleText + articleText

	actual := extractBody(t, "<article><header>"+headline+"<div>"+lead+"</div></header><section><div>"+text+"</div></section></article>")

	assert.Equal(t, "<p>"+lead+"</p>"+text, actual)
}

func TestExtractDoesNotRepeatTheFeedTitleOrImage(t *testing.T) {
	document := buildPage(`<meta property="og:image" content="/card.jpg">`, buildArticle(`<h2>Міст майже готовий</h2><img src="/bridge-640x480.jpg">`+articleText))

	page := extractPage(t, document, extractor.Options{Title: "Міст майже готовий", LeadImageURL: "https://cdn.example.com/bridge.jpg"})

	assert.Equal(t, articleText, page.BodyHTML)
}

func TestExtractAppliesPublisherSelectors(t *testing.T) {
	document := buildPage("", buildArticle(firstParagraph+`<p class="x7">Зайвий абзац.</p>`+secondParagraph)+`<div class="note">`+thirdParagraph+"</div>")
	tests := []struct {
		name     string
		options  extractor.Options
		expected string
	}{
		{"body selector", extractor.Options{BodySelector: ".note"}, thirdParagraph},
		{"several matches in document order", extractor.Options{BodySelector: ".note, .note p, .text p:first-child"}, firstParagraph + thirdParagraph},
		{"remove selector", extractor.Options{BodySelector: ".text", RemoveSelectors: []string{".x7"}}, firstParagraph + secondParagraph},
		{"stale body selector", extractor.Options{BodySelector: ".old", RemoveSelectors: []string{".x7", ".note"}}, firstParagraph + secondParagraph},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, extractPage(t, document, test.options).BodyHTML)
		})
	}
}

func TestExtractGivesNoBodyForAPageWithoutAnArticle(t *testing.T) {
	tests := []struct{ name, document string }{
		{"empty document", ""},
		{"script shell", `<div id="app">Loading…</div><script>start()</script>`},
		{"challenge text", "<h1>visnyk.example.com</h1><p>Verifying you are human. This may take a few seconds, after which you will be sent on to the site.</p>"},
		{"challenge markup", `<form id="challenge-form"></form>` + firstParagraph},
		{"English consent", "<p>We and our partners store cookies on your device to measure audiences and to select advertising. Choose Accept all to go on.</p>"},
		{"Ukrainian consent", "<p>Ми використовуємо файли cookie, щоб показувати вам доречну рекламу. Натискаючи кнопку, ви погоджуєтеся на обробку даних.</p>"},
		{"video page with only a legal notice", "<div>" + headline + "<p>Передрук матеріалів дозволено лише за умови посилання на наше видання, а фотографій — за письмовою згодою.</p></div>"},
		{"missing page", "<p>Сторінку не знайдено. Можливо, її перемістили або видалили, тож скористайтеся пошуком чи поверніться на головну.</p>"},
		{"missing page in other words", "<h1>404</h1><p>На жаль, сторінка, яку ви шукаєте, не існує або була видалена. Перейдіть на головну.</p>"},
		{"paywall notice", buildPage("", buildArticle(firstParagraph)+`<div class="subscribe">Передплатіть Вісник, щоб читати далі</div>`)},
		{"paywall markup", buildPage("", buildArticle(firstParagraph+`<div class="paywall"></div>`))},
		{"declared paywall", buildPage(`<script type="application/ld+json">{"@type":"NewsArticle","isAccessibleForFree":false}</script>`, buildArticle(firstParagraph))},
		{"cut text", buildPage("", buildArticle(firstParagraph+"<p>Підрядник уже замінив опори, поручні та покриття, а наступного…</p>"))},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Empty(t, extractPage(t, test.document, extractor.Options{}).BodyHTML)
		})
	}
}

func TestExtractKeepsAnArticleAboutCookies(t *testing.T) {
	const text = "<p>The regulator fined three shops that set cookies without consent, and told them to offer a Reject all button by March.</p>"

	assert.Equal(t, text, extractPage(t, "<h1>Shops fined over cookies</h1>"+text, extractor.Options{}).BodyHTML)
}

func TestExtractDecodesCharsets(t *testing.T) {
	legacyDocument, err := charmap.Windows1251.NewEncoder().String(buildPage(`<meta charset="windows-1251">`, buildArticle(articleText)))
	require.NoError(t, err)
	tests := []struct{ name, document, contentType string }{
		{"meta element", legacyDocument, "text/html"},
		{"header over meta element", buildPage(`<meta charset="windows-1251">`, buildArticle(articleText)), "text/html; charset=utf-8"},
		{"meta element after a long head", "<!--" + strings.Repeat("x", 2000) + "-->" + legacyDocument, "text/html"},
		{"undeclared UTF-8 with one invalid byte", buildPage("", buildArticle(articleText)) + "\xd0", ""},
		{"undeclared UTF-8 after a long ASCII head", "<!--" + strings.Repeat("x", 2000) + "-->" + buildPage("", buildArticle(articleText)), ""},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, articleText, extractPage(t, test.document, extractor.Options{ContentType: test.contentType}).BodyHTML)
		})
	}
}

func TestExtractNamesTheCauseOfAnError(t *testing.T) {
	tests := []struct {
		name, document  string
		options         extractor.Options
		expectedMessage string
	}{
		{"relative page URL", "", extractor.Options{PageURL: "/news"}, `"/news" is not an absolute`},
		{"malformed selector", "", extractor.Options{PageURL: pageURL, BodySelector: "div["}, `CSS selector "div["`},
		{"too many tags", strings.Repeat("<br>", 50_001), extractor.Options{PageURL: pageURL}, "more than 50000 tags"},
		{"too much nesting", strings.Repeat("<div>", 400) + strings.Repeat("a", 500_000), extractor.Options{PageURL: pageURL}, "nested too deeply"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := extractor.Extract([]byte(test.document), test.options)

			assert.ErrorContains(t, err, test.expectedMessage)
		})
	}
}

func FuzzExtract(f *testing.F) {
	f.Add(buildPage(`<base href="javascript:x"><meta property="og:image" content="data:x"><link rel="icon" href="//h/i.png">`, buildArticle(articleText)))
	f.Add(`<script type="application/ld+json">[{"@graph":[{"@type":["Article"],"image":[{"url":"/a.jpg"}],"keywords":1}]}]</script>` + articleText)
	f.Add(`<body hidden class="comments"><table><tr><td><a href="vbscript:x">` + articleText + `<noscript><img src=a.jpg></noscript><iframe src="//h">`)

	f.Fuzz(func(t *testing.T, document string) {
		page, _ := extractor.Extract([]byte(document), extractor.Options{PageURL: pageURL})

		sanitizertest.RequireAllowedHTML(t, page.BodyHTML)
		for _, imageURL := range append(extractor.FindLogoURLs([]byte(document), pageURL, ""), page.ImageURL) {
			if imageURL != "" {
				sanitizertest.RequireWebURL(t, imageURL)
			}
		}
	})
}

func BenchmarkExtract(b *testing.B) {
	teasers := strings.Repeat(`<div class="card"><a href="/a"><img src="/a.jpg">Пором змінить розклад</a><time>10:15</time></div>`, 300)
	document := []byte(buildPage("", buildArticle(strings.Repeat(articleText, 8))+teasers))
	b.SetBytes(int64(len(document)))
	b.ReportAllocs()
	for b.Loop() {
		_, err := extractor.Extract(document, extractor.Options{PageURL: pageURL})
		require.NoError(b, err)
	}
}
