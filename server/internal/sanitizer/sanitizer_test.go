package sanitizer_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/sanitizer"
	"hortai/server/internal/sanitizer/sanitizertest"
)

var articleURL = &url.URL{Scheme: "https", Host: "example.com", Path: "/news/bridge"}

type conversionTest struct{ name, input, expected string }

func runConversionTests(t *testing.T, tests []conversionTest) {
	t.Helper()
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := sanitizer.ParseFragment(test.input, articleURL).RenderHTML()

			assert.Equal(t, test.expected, actual)
			sanitizertest.RequireAllowedHTML(t, actual)
		})
	}
}

func buildFigure(path, caption string) string {
	if caption != "" {
		caption = "<figcaption>" + caption + "</figcaption>"
	}
	return `<figure><img src="https://example.com` + path + `">` + caption + "</figure>"
}

func TestParseFragmentKeepsOnlyTheAllowlist(t *testing.T) {
	runConversionTests(t, []conversionTest{
		{"attributes", `<p class="x" style="color:red" onclick="run()">Текст</p>`, "<p>Текст</p>"},
		{"scripts and styles", `<p>Текст<script>run()</script><style>p{}</style><svg><text>x</text></svg></p>`, "<p>Текст</p>"},
		{"hidden elements", `<p>Текст<span style="display: none">x</span><span class="sr-only">y</span></p><p hidden>z</p>`, "<p>Текст</p>"},
		{"unknown inline elements", `<p><span>Те</span><font>кст</font></p>`, "<p>Текст</p>"},
		{"presentational styles", `<b>а <i>б</i></b>`, "<p><strong>а </strong><strong><em>б</em></strong></p>"},
		{"other URL schemes", `<a href=" JavaScript:run()">а</a> <a href="mailto:a@example.com">б</a><img src="data:image/png;base64,AA">`, "<p>а б</p>"},
		{"relative link", `<a href="../plan?a=1&utm_source=x&b=2" target="_blank">План</a>`, `<p><a href="https://example.com/plan?a=1&amp;b=2">План</a></p>`},
		{"link within the page", `<p>Текст<a href="#note">1</a></p>`, "<p>Текст1</p>"},
		{"link around styles", `<a href="/a">а <b>б</b></a>`, `<p><a href="https://example.com/a">а <strong>б</strong></a></p>`},
		{"text that looks like markup", `<p>&lt;script&gt; &amp; прем'єр</p>`, "<p>&lt;script&gt; &amp; прем'єр</p>"},
		{"quotation mark in an attribute", `<img src="/a.jpg" alt='" onerror="x'>`, `<figure><img src="https://example.com/a.jpg" alt="&quot; onerror=&quot;x"></figure>`},
	})
}

func TestParseFragmentNormalizesBlocks(t *testing.T) {
	runConversionTests(t, []conversionTest{
		{"top-level text", `Один <div>Два</div> три`, "<p>Один</p><p>Два</p><p>три</p>"},
		{"empty blocks", `<p>&nbsp;</p><p><br></p><h2> </h2><ul><li></li></ul><blockquote></blockquote><p>Текст</p>`, "<p>Текст</p>"},
		{"whitespace", "<p>\n Один <b> два </b>\n три </p>", "<p>Один <strong>два </strong>три</p>"},
		{"line breaks", `<br>Один<br>два<br> <br>Три<br>`, "<p>Один<br>два</p><p>Три</p>"},
		{"heading levels", `<h1>А</h1><h5>Б</h5><p>Текст</p>`, "<h2>А</h2><h3>Б</h3><p>Текст</p>"},
		{"paragraph styled as a heading", "<h2>" + strings.Repeat("а", 120) + ".</h2>", "<p>" + strings.Repeat("а", 120) + ".</p>"},
		{"trailing heading", `<p>Текст</p><h2>Відео</h2>`, "<p>Текст</p>"},
		{"nested quotes", `<blockquote>А<blockquote><h2>Б</h2></blockquote></blockquote>`, "<blockquote><p>А</p><p>Б</p></blockquote>"},
		{"image in a quote", `<blockquote>А<img src="/a.jpg"></blockquote>`, "<blockquote><p>А</p></blockquote>" + buildFigure("/a.jpg", "")},
		{"paragraphs in a list item", `<ol><li><p>А</p><p>Б</p></li></ol>`, "<ol><li>А<br>Б</li></ol>"},
		{"list directly in a list", `<ul><li>А</li><ul><li>Б</li></ul></ul>`, "<ul><li>А<ul><li>Б</li></ul></li></ul>"},
		{"list item outside a list", `<li>А</li>`, "<p>А</p>"},
		{"preformatted text", "<pre>а\nб</pre>", "<p>а<br>б</p>"},
		{"data table", `<table><caption>Курс</caption><thead><tr><th>А<th>Б</thead><tr><td><p>1</p></table>`,
			"<p>Курс</p><table><tr><th>А</th><th>Б</th></tr><tr><td>1</td><td></td></tr></table>"},
		{"spanning cells", `<table><tr><td rowspan="2">А<td colspan="2">Б<tr><td>1<td>2</table>`,
			"<table><tr><td>А</td><td>Б</td><td></td></tr><tr><td></td><td>1</td><td>2</td></tr></table>"},
		{"layout table", `<table><tr><td><img src="/a.jpg"><td>Текст</table>`, buildFigure("/a.jpg", "") + "<p>Текст</p>"},
	})
}

func TestParseFragmentFindsParagraphsInPlainText(t *testing.T) {
	runConversionTests(t, []conversionTest{
		{"blank lines", "Один.\r\n\r\nДва.", "<p>Один.</p><p>Два.</p>"},
		{"wrapped line", "Міст закрили\nдо ранку.\nРух обмежено.", "<p>Міст закрили до ранку.</p><p>Рух обмежено.</p>"},
		{"inline markup only", "Міст <b>закрили</b>.\n\nРух обмежено.", "<p>Міст <strong>закрили</strong>.</p><p>Рух обмежено.</p>"},
		{"stripped tags", `Міст закрили.Що кажуть у радіРемонт оплатить ПриватБанк."Це ненадовго."Так каже В.Верба.3 травня дадуть 5.5 кВт.`,
			`<p>Міст закрили.</p><p>Що кажуть у раді</p><p>Ремонт оплатить ПриватБанк.</p><p>"Це ненадовго."</p><p>Так каже В.Верба.</p><p>3 травня дадуть 5.5 кВт.</p>`},
		{"one missing space", "Пише Вісник.Онлайн. Міст закрили.", "<p>Пише Вісник.Онлайн. Міст закрили.</p>"},
	})
}

func TestParseFragmentConvertsImagesToFigures(t *testing.T) {
	photo := buildFigure("/a.jpg", "")
	runConversionTests(t, []conversionTest{
		{"image in a paragraph", `<p>До <a href="/b"><img src="/a.jpg"></a> після</p>`, "<p>До</p>" + photo + "<p>після</p>"},
		{"lazy image", `<img src="/preview.jpg" data-lazy-src="/a.jpg">`, photo},
		{"lazy image with a noscript copy", `<img data-src="/a.jpg"><noscript><img src="/a.jpg">Enable scripts</noscript>`, photo},
		{"noscript image", `<img src="/placeholder.png"><noscript><img src="/a.jpg"></noscript>`, photo},
		{"srcset", `<img src="/s.jpg" srcset="/s,1.jpg 400w, /xl.jpg 3000w,/a.jpg 1400w">`, photo},
		{"picture", `<picture><source srcset="/a.jpg 2x"><img></picture>`, photo},
		{"tracking pixels", `<img src="/a.gif" width="1" height="1"><img src="https://pixel.wp.com/b.gif?v=1">`, ""},
		{"emoji", `<p>Так <img class="wp-smiley" src="/1f642.png" alt="🙂"></p>`, "<p>Так 🙂</p>"},
		{"caption before the image", `<figure><figcaption>Міст</figcaption><img src="/a.jpg"></figure>`, buildFigure("/a.jpg", "Міст")},
		{"caption by class", `<div class="wp-caption"><img src="/a.jpg"><p class="wp-caption-text">© Міст</p></div>`, buildFigure("/a.jpg", "© Міст")},
		{"text beside a named image", `<div class="article-photo"><img src="/a.jpg"><p>Міст</p></div>`, buildFigure("/a.jpg", "Міст")},
		{"caption of a dropped image", `<figure><img src="/default.jpg"><figcaption>Міст</figcaption></figure>`, ""},
	})
}

func TestParseFragmentConvertsEmbedsToLinks(t *testing.T) {
	buildLink := func(href, text string) string { return `<p><a href="` + href + `">` + text + "</a></p>" }
	runConversionTests(t, []conversionTest{
		{"YouTube", `<iframe src="//www.youtube.com/embed/abcdefghijk?rel=0"></iframe>`, buildLink("https://www.youtube.com/watch?v=abcdefghijk", "youtube.com")},
		{"Telegram", `<script src="https://telegram.org/w.js" data-telegram-post="rada/12"></script>`, buildLink("https://t.me/rada/12", "t.me")},
		{"Facebook", `<iframe src="https://www.facebook.com/plugins/post.php?href=https%3A%2F%2Ffacebook.com%2Frada%2F1"></iframe>`,
			buildLink("https://facebook.com/rada/1", "facebook.com")},
		{"Instagram", `<blockquote data-instgrm-permalink="https://www.instagram.com/p/Ab1/?x=1">View this post</blockquote>`,
			buildLink("https://www.instagram.com/p/Ab1/", "instagram.com")},
		{"video file", `<video><source src="/a.mp4">No video support</video>`, buildLink("https://example.com/a.mp4", "example.com")},
		{"advertising frame", `<iframe src="https://ad.doubleclick.net/a"></iframe>`, ""},
		{"script frame", `<iframe src="javascript:run()"></iframe>`, ""},
	})
}

func TestParseFragmentGivesNoBodyPastItsLimits(t *testing.T) {
	runConversionTests(t, []conversionTest{
		{"too many tags", strings.Repeat("<p>a", 50_001), ""},
		{"too much nesting", strings.Repeat("<div>", 1000) + "a", ""},
	})
}

func TestRemoveRepeats(t *testing.T) {
	const text = "<p>Один.</p><p>Два.</p><p>Три.</p>"
	tests := []conversionTest{
		{"title in another spelling", `<p><b>"Верба" - чемпіон!</b></p>` + text, text},
		{"section name above the title", `<p>Спорт</p><h1>«Верба» — чемпіон</h1>` + text, text},
		{"resized lead image", `<figure><img src="/thumbs/trophy-300x200.webp"><figcaption>Кубок</figcaption></figure>` + text, text},
		{"image described by the title", `<img src="/i75_1.webp" alt="«Верба» — чемпіон">` + text, text},
		{"another image", buildFigure("/team.jpg", "") + text, buildFigure("/team.jpg", "") + text},
		{"captioned lead image further down", text + buildFigure("/trophy.jpg", "Кубок"), text + buildFigure("/trophy.jpg", "Кубок")},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			body := sanitizer.ParseFragment(test.input, articleURL).RemoveRepeats("«Верба» — чемпіон", "https://example.com/trophy.jpg")

			assert.Equal(t, test.expected, body.RenderHTML())
		})
	}
}

func TestRewriteImageURLsPassesUnescapedURLs(t *testing.T) {
	bodyHTML := "<p>Текст</p>" + buildFigure("/a.jpg?w=1&amp;h=2", "Міст")

	actual := sanitizer.RewriteImageURLs(bodyHTML, func(imageURL string) string { return strings.Replace(imageURL, "&h=2", "&v=3", 1) })

	assert.Equal(t, "<p>Текст</p>"+buildFigure("/a.jpg?w=1&amp;v=3", "Міст"), actual)
}

func TestRewriteImageURLsRemovesAFigureForAnEmptyURL(t *testing.T) {
	actual := sanitizer.RewriteImageURLs(buildFigure("/a.jpg", "Міст")+"<p>Текст</p>", func(string) string { return "" })

	assert.Equal(t, "<p>Текст</p>", actual)
}

func TestConvertToTextGivesOneLinePerBlock(t *testing.T) {
	actual := sanitizer.ConvertToText(`<p>Хліб &amp; <a href="https://example.com/">с</a><em>іль</em></p><ul><li>А</li><li>Б</li></ul>`)

	assert.Equal(t, "Хліб & сіль\nА\nБ", actual)
}

func FuzzParseFragment(f *testing.F) {
	for _, seed := range []string{
		`<p onclick="x">а<script>б</script><a href="java&#9;script:x">в</a><br><br><b><i>г</b></i></p>`,
		`<ul><li>Читайте також:<ul><li><a href="/a">а</a></ul><li><img src=x.jpg></ul><blockquote><h1>б</h1><ol><ol><li>в</ol></ol></blockquote>`,
		`<table><caption>а</caption><tr><td colspan=99 rowspan=-1>б<td><table><tr><th>в<td>г<tr><td>ґ</table></table>`,
		`<figure><figcaption>а</figcaption><noscript><img src="//h/a.jpg" alt="&quot;>"></noscript><iframe src="//h/e"></iframe></figure>`,
		`<math><mtext><table><mglyph><style><img src=x onerror=y></style><svg><a xlink:href="javascript:x">а</a></svg>`,
		"Раз.Два.\"Три.\"Чотири\x00\xd1\n\nП'ять. Підписуйтесь на наш Telegram &amp;lt;p&amp;gt;",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, fragment string) {
		bodyHTML := sanitizer.ParseFragment(fragment, articleURL).RemoveRepeats("а", "https://h/a.jpg").TrimPageDetails().RenderHTML()

		sanitizertest.RequireAllowedHTML(t, bodyHTML)
		assert.Equal(t, bodyHTML, sanitizer.RewriteImageURLs(bodyHTML, func(imageURL string) string { return imageURL }))
	})
}
