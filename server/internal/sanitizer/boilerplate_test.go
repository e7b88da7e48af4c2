package sanitizer_test

import (
	"strings"
	"testing"
)

const (
	before = "<p>Міст закрили.</p>"
	after  = "<p>Ремонт триватиме місяць.</p>"
)

func TestParseFragmentRemovesBoilerplate(t *testing.T) {
	blocks := map[string]string{
		"read also with a link":                  `<p><b>Читайте також:</b> <a href="/a">Пором відновив рейси</a></p>`,
		"read also without a link":               `<p>👉 ЧИТАЙТЕ ТАКОЖ: Пором відновив рейси</p>`,
		"label before a list":                    `<h3>Новини за темою</h3><ul><li><a href="https://other.example.org/a">Пором</a></li></ul>`,
		"label before thumbnails":                `<p>Читайте также:</p><a href="/a"><img src="/a.jpg">Паром</a>`,
		"label before a stripped headline":       `<p>Читайте ще</p><p>Пором відновив рейси</p>`,
		"label with the outlet's name":           `<p>Читайте на Віснику:</p><p><a href="/a">Пором</a></p>`,
		"English label":                          `<blockquote>Related: <a href="/a">The ferry is back</a></blockquote>`,
		"unlabelled headline":                    `<p><a href="/a">Пором відновив рейси через Вербку</a></p>`,
		"headlines under any label":              `<p>Не проґавте:</p><ul><li><a href="/a">Пором відновив рейси через Вербку</a></li></ul>`,
		"related class":                          `<div class="post_readAlso"><span>Пором відновив рейси.</span></div>`,
		"advertisement class":                    `<div class="ad-slot">Купуйте вікна.</div>`,
		"advertisement label":                    `<p>— Реклама —</p>`,
		"Ukrainian appeal":                       `<p>Підписуйтесь на новини міста в <a href="https://t.me/v">Telegram</a></p>`,
		"appeal after a question":                `<p>Хочете знати більше? Читайте нас у Viber.</p>`,
		"Russian appeal":                         `<p>Подписывайтесь на наш канал.</p>`,
		"English appeal":                         `<blockquote><p><b>Support the Herald on</b> <a href="https://patreon.com/h">Patreon</a>!</p></blockquote>`,
		"label with the outlet's name in a line": `<p>► Читайте на Віснику: <a href="/a">Пором відновив рейси</a></p>`,
		"appeal after a purpose":                 `<p>Щоб не пропустити головне, підписуйтесь на наш Telegram-канал.</p>`,
		"appeal after its object":                `<p>Усі новини міста читайте у нашому телеграм-каналі</p>`,
		"terms of reuse":                         `<p>Використання матеріалів сайту дозволено за умови посилання.</p>`,
		"Drupal's author and date":               `<span class="field field--name-uid">admin</span> <span class="field field--name-created">пн, 11/02/2026</span>`,
		"WordPress post preview":                 `<p><iframe class="wp-embedded-content" src="/a/embed/#?secret=x"></iframe></p>`,
		"typo notice":                            `<p>Якщо ви помітили помилку, натисніть Ctrl+Enter.</p>`,
		"English WordPress footer":               `<p>The post <a href="/a">Bridge</a> appeared first on <a href="/">Herald</a>.</p>`,
		"Ukrainian WordPress footer":             `<p>Запис <a href="/a">Міст</a> спершу з’явиться на <a href="/">Вісник</a>.</p>`,
		"Russian WordPress footer":               `<p>Сообщение <a href="/a">Мост</a> появились сначала на <a href="/">Вестник</a>.</p>`,
	}
	var tests []conversionTest
	for name, block := range blocks {
		tests = append(tests, conversionTest{name, before + block + after, before + after})
	}
	runConversionTests(t, tests)
}

func TestParseFragmentRemovesOnlyTheBoilerplatePartOfAParagraph(t *testing.T) {
	runConversionTests(t, []conversionTest{
		{"last sentence", `<p>Міст закрили. <b>Читайте також:</b> <a href="/a">Пором</a></p>`, before},
		{"label whose links are gone", `<p>Related:</p><p>He said: "It is closed."</p>`, `<p>He said: "It is closed."</p>`},
		{"middle lines", `<p>Один.<br>Читайте також:<br><a href="/a">Пором</a><br>Два.</p>`, "<p>Один.<br>Два.</p>"},
	})
}

func TestParseFragmentKeepsEditorialText(t *testing.T) {
	blocks := map[string]string{
		"reminder":                    `<p>Нагадаємо, <a href="https://example.com/a">пором відновив рейси через Вербку</a>.</p>`,
		"background":                  `<p><strong>Background:</strong></p><ul><li><a href="https://example.com/a">The ferry resumed its service in May</a>.</li></ul>`,
		"Telegram citation":           `<p>Про це мер написав у <a href="https://t.me/mer/1">Telegram</a>.</p>`,
		"link to another site":        `<p><a href="https://rada.example.org/plan">Повний план робіт на сайті ради</a></p>`,
		"link to a document":          `<p><a href="https://example.com/plan.pdf">Повний план робіт на 2027 рік</a></p>`,
		"quoted appeal":               `<p>«Міст закрито. Стежте за нами у Facebook», — сказав мер.</p>`,
		"reported appeal":             `<p>Також мер написав: «Підписуйтесь на наш канал».</p>`,
		"pointer to a longer report":  `<p>Більше про ремонт читайте у нашому репортажі.</p>`,
		"advice to follow officials":  `<p>Стежте за офіційним каналом ДСНС у Telegram.</p>`,
		"sentence starting as a verb": `<p>Support for local journalism has fallen.</p>`,
		"sentence starting as label":  `<p>More than 40 people came.</p><p>Related work starts in May.</p>`,
		"sentence about a post":       `<p>The post office reopened.</p>`,
		"list item like a label":      `<ul><li>оренда;</li><li>реклама.</li></ul>`,
		"long passage":                "<p>Читайте також" + strings.Repeat(" довге", 80) + ".</p>",
	}
	var tests []conversionTest
	for name, block := range blocks {
		tests = append(tests, conversionTest{name, before + block + after, before + block + after})
	}
	runConversionTests(t, tests)
}

func TestParseFragmentKeepsTextWithAMisleadingName(t *testing.T) {
	article := strings.Repeat(after, 60)
	runConversionTests(t, []conversionTest{
		{"wrapper of the whole text", `<div class="post has-share-bar">` + article + "</div>", article},
		{"part of a sentence", `<p>Міст <span class="related-term">закрили</span>.</p>`, before},
		{"heading with a slug", `<h2 id="related-work">Роботи</h2>` + after, "<h2>Роботи</h2>" + after},
		{"word that contains a name", `<p class="lead shadow">Міст закрили.</p>`, before},
	})
}
