package feedparser_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"hortai/server/internal/feedparser"
	"hortai/server/internal/sanitizer/sanitizertest"
)

func FuzzParse(f *testing.F) {
	f.Add(buildFeed(titleXML+linkXML+summaryXML+buildElement("content:encoded", `<p onclick="x">Текст <a href="javascript:x">тут</a></p>`)), "")
	f.Add(buildFeed("<title>a <5 &#11;\xd1</title><link>/a%</link><pubDate>2026-11-01 10:15</pubDate><enclosure url='//b/c.jpg'/>"), "text/xml; charset=utf-8")
	f.Add(buildFeed(titleXML+linkXML+"<category>a</category><yandex:full-text>Раз.Два.Три.Чотири</yandex:full-text>"), "text/xml; charset=cp1251")
	f.Add(`<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>a</title><link href="b"/><content type="html">&lt;li&gt;c</content></entry></feed>`, "")
	f.Add(`{"version":"https://jsonfeed.org/version/1","items":[{"id":"1","url":"/a","title":"b\u0000","content_html":"<p>c</p>"}]}`, "application/json")

	f.Fuzz(func(t *testing.T, document, contentType string) {
		items, err := feedparser.Parse([]byte(document), feedparser.Options{FeedURL: feedURL, ContentType: contentType, Now: fetchTime})
		if err != nil {
			require.Empty(t, items)
		}
		for _, item := range items {
			require.NotEmpty(t, item.Title)
			require.False(t, item.PublishedAt.After(fetchTime))
			sanitizertest.RequireWebURL(t, item.Link)
			if item.ImageURL != "" {
				sanitizertest.RequireWebURL(t, item.ImageURL)
			}
			sanitizertest.RequireAllowedHTML(t, item.BodyHTML)
			// PostgreSQL rejects invalid UTF-8 and NUL.
			for _, text := range append(append(item.Categories, item.Tags...), item.GUID, item.Link, item.ImageURL, item.Title, item.Summary) {
				require.True(t, utf8.ValidString(text), "invalid UTF-8 in %q", text)
				require.NotContains(t, text, "\x00")
			}
		}
	})
}
