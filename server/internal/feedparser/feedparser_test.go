package feedparser_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/feedparser"
)

func TestParseReadsAnRSSItem(t *testing.T) {
	elements := titleXML + linkXML + `<guid isPermaLink="false"> 512 </guid><pubDate>Mon, 02 Nov 2026 10:15:00 +0200</pubDate>
		<description>Коротко про подію.</description><category> Місто </category><category/><outlet:tags>міст, ремонт</outlet:tags>
		<enclosure url="/photos/bridge.jpg" type="image/jpeg"/>` + buildElement("content:encoded", "<p>Опори вже замінили.</p>")

	actual := parseItem(t, elements)

	assert.Equal(t, feedparser.Item{
		GUID: "512", Link: articleLink, Title: "Міст відкриють у грудні", Summary: "Коротко про подію.",
		BodyHTML: "<p>Опори вже замінили.</p>", ImageURL: "https://visnyk.example.com/photos/bridge.jpg",
		PublishedAt: time.Date(2026, time.November, 2, 8, 15, 0, 0, time.UTC),
		Categories:  []string{"Місто"}, Tags: []string{"міст", "ремонт"},
	}, actual)
}

func TestParseReadsAnAtomEntry(t *testing.T) {
	document := `<feed xmlns="http://www.w3.org/2005/Atom"><entry>
		<id>tag:example.com,2026:7</id><title type="html">Ferry &lt;em&gt;returns&lt;/em&gt;</title>
		<link href="/news/ferry"/><link rel="enclosure" type="image/png" href="/ferry.png"/>
		<updated>2026-11-02T10:15:00+02:00</updated><category term="Transport"/>
		<content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><p>It sails <b>hourly</b>.</p></div></content>
	</entry></feed>`

	actual := parseFeed(t, document)

	assert.Equal(t, []feedparser.Item{{
		GUID: "tag:example.com,2026:7", Link: "https://visnyk.example.com/news/ferry", Title: "Ferry returns", Summary: "It sails hourly.",
		BodyHTML: "<p>It sails <strong>hourly</strong>.</p>", ImageURL: "https://visnyk.example.com/ferry.png",
		PublishedAt: time.Date(2026, time.November, 2, 8, 15, 0, 0, time.UTC), Categories: []string{"Transport"},
	}}, actual)
}

func TestParseReturnsPlainTextTitles(t *testing.T) {
	tests := []struct{ name, content, expected string }{
		{"entities", "Прем&#39;єра &laquo;Лісової пісні&raquo;", "Прем'єра «Лісової пісні»"},
		{"entities in CDATA", "<![CDATA[R&D &quot;Верба&quot;]]>", `R&D "Верба"`},
		{"entities escaped twice", "Хліб &amp;amp; сіль", "Хліб & сіль"},
		{"bare ampersand", "Q&A з мером", "Q&A з мером"},
		{"escaped comparison", "Інфляція &lt;5%, зростання &gt;3%", "Інфляція <5%, зростання >3%"},
		{"unescaped comparison", "Інфляція <5%, попит < пропозиція", "Інфляція <5%, попит < пропозиція"},
		{"comparison in CDATA", "<![CDATA[Інфляція <5%]]>", "Інфляція <5%"},
		{"name in angle brackets", "&lt;Dynamo&gt; перемогло", "<Dynamo> перемогло"},
		{"formatting tags", "<![CDATA[<b>Терміново:</b> міст<br>закрито]]>", "Терміново: міст закрито"},
		{"line breaks", "\n  Міст\n\tзакрито\u00a0", "Міст закрито"},
		{"forbidden characters", "Міст\x0b за&#11;кри&#x1F;то&#0;", "Міст закрито"},
		{"truncated UTF-8 sequence", "Міст закри\xd1", "Міст закри"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			item := parseItem(t, "<title>"+test.content+"</title>"+linkXML)

			assert.Equal(t, test.expected, item.Title)
		})
	}
}

func TestParseTakesAMissingTitleFromTheSummary(t *testing.T) {
	item := parseItem(t, linkXML+"<description>Міст закрили до ранку.</description>")

	assert.Equal(t, "Міст закрили до ранку.", item.Title)
}

func TestParseFindsTheCanonicalLink(t *testing.T) {
	tests := []struct{ name, elements string }{
		{"relative link", "<link>../news/bridge</link>"},
		{"tracking parameters", "<link>" + articleLink + "?utm_source=rss&amp;fbclid=1#comments</link>"},
		{"permalink guid in place of a link", "<guid>" + articleLink + "</guid>"},
		{"original link behind a redirect", "<link>https://proxy.example.org/1</link><outlet:origLink>" + articleLink + "</outlet:origLink>"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, articleLink, parseItem(t, titleXML+test.elements).Link)
		})
	}
}

func TestParseDropsItemsThatAreNotArticles(t *testing.T) {
	tests := []struct{ name, elements string }{
		{"no link", titleXML + "<guid>601</guid>"},
		{"script link", titleXML + "<link>javascript:alert(1)</link>"},
		{"no text", linkXML},
		{"press release category", titleXML + linkXML + "<category>Пресрелізи</category>"},
		{"promoted category", titleXML + linkXML + "<category>Місто</category><category>PROMOTED</category>"},
		{"paid URL section", titleXML + "<link>/news/promo/12.html</link>"},
		{"mark in the title", "<title>Нові тарифи банку (реклама)</title>" + linkXML},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Empty(t, parseFeed(t, buildFeed(test.elements)))
		})
	}
}

func TestParseKeepsReportingAboutAdvertising(t *testing.T) {
	elements := "<title>Реклама казино зникне з вулиць</title><link>/news/promo-ban</link><category>реклама</category>"

	assert.Len(t, parseFeed(t, buildFeed(elements)), 1)
}

func TestParseKeepsTheEarliestOfItemsWithOneLink(t *testing.T) {
	document := buildFeed(
		"<title>Пізніша</title><link>/a?utm_source=x</link><guid>1</guid><pubDate>2026-11-02T10:00:00Z</pubDate>",
		"<title>Раніша</title><link>/a</link><guid>1</guid><pubDate>2026-11-02T09:00:00Z</pubDate>",
	)

	items := parseFeed(t, document)

	require.Len(t, items, 1)
	assert.Equal(t, "Раніша", items[0].Title)
	assert.Equal(t, "1", items[0].GUID)
}

func TestParseDoesNotMergeItemsOnTitle(t *testing.T) {
	assert.Len(t, parseFeed(t, buildFeed(titleXML+"<link>/a</link>", titleXML+"<link>/b</link>")), 2)
}

func TestParseClearsAGUIDThatDifferentLinksShare(t *testing.T) {
	document := buildFeed(titleXML+"<link>/a</link><guid>0</guid>", titleXML+"<link>/b</link><guid>0</guid>", titleXML+"<link>/c</link><guid>7</guid>")

	items := parseFeed(t, document)

	require.Len(t, items, 3)
	assert.Equal(t, []string{"", "", "7"}, []string{items[0].GUID, items[1].GUID, items[2].GUID})
}

func TestParseReadsDates(t *testing.T) {
	tests := []struct{ name, date, expected string }{
		{"numeric offset", "Sun, 01 Nov 2026 10:15:00 -0500", "2026-11-01T15:15:00Z"},
		{"GMT", "Sun, 01 Nov 2026 10:15:00 GMT", "2026-11-01T10:15:00Z"},
		{"EET", "Sun, 01 Nov 2026 10:15:00 EET", "2026-11-01T08:15:00Z"},
		{"EEST", "Thu, 01 Oct 2026 10:15:00 EEST", "2026-10-01T07:15:00Z"},
		{"MSK", "Sun, 01 Nov 2026 10:15:00 MSK", "2026-11-01T07:15:00Z"},
		{"GMT with hours", "Sun, 01 Nov 2026 10:15:00 GMT+2", "2026-11-01T08:15:00Z"},
		{"two-digit year", "Sun, 01 Nov 26 10:15:00 +0200", "2026-11-01T08:15:00Z"},
		{"ISO 8601 in UTC", "2026-11-01T10:15:00Z", "2026-11-01T10:15:00Z"},
		{"ISO 8601 with a zero offset", "2026-11-01T10:15:00.000+00:00", "2026-11-01T10:15:00Z"},
		{"no zone in winter", "2026-11-01 10:15:00", "2026-11-01T08:15:00Z"},
		{"no zone in summer", "Thu, 01 Oct 2026 10:15:00", "2026-10-01T07:15:00Z"},
		{"no zone, day first", "01.11.2026 10:15", "2026-11-01T08:15:00Z"},
		{"no zone, 12-hour clock", "November 1, 2026 3:04 PM", "2026-11-01T13:04:00Z"},
		{"no time", "2026-11-01", "2026-10-31T22:00:00Z"},
		{"no time, day first", "01.11.2026", "2026-10-31T22:00:00Z"},
		{"time before the day", "10:15, 01.11.2026", "2026-11-01T08:15:00Z"},
		{"offset of hours only", "2026-11-01 10:15:00 +02", "2026-11-01T08:15:00Z"},
		{"UTC with hours", "Sun, 01 Nov 2026 10:15:00 UTC+3", "2026-11-01T07:15:00Z"},
		{"two-digit year in MSK", "Sun, 01 Nov 26 10:15:00 MSK", "2026-11-01T07:15:00Z"},
		{"zone name", "Thu, 01 Oct 2026 10:15:00 Europe/Kyiv", "2026-10-01T07:15:00Z"},
		{"lower-case 12-hour clock", "November 1, 2026 12:30 am", "2026-10-31T22:30:00Z"},
		{"Ukrainian month", "1 листопада 2026 року, 10:15", "2026-11-01T08:15:00Z"},
		{"Ukrainian abbreviations", "Нд, 01 Лис 2026 10:15:00 +0000", "2026-11-01T10:15:00Z"},
		{"Ukrainian month first", "Жовтень 1, 2026 10:15", "2026-10-01T07:15:00Z"},
		{"Russian month", "9 мая 2026 г. в 10:15", "2026-05-09T07:15:00Z"},
		{"Russian abbreviations", "Вс, 01 нояб. 2026 10:15:00 -0330", "2026-11-01T13:45:00Z"},
		{"impossible day", "31 лютого 2026, 10:15", "2026-11-02T12:00:00Z"},
		{"future", "Thu, 02 Nov 2062 10:00:00 +0200", "2026-11-02T12:00:00Z"},
		{"Unix epoch", "Thu, 01 Jan 1970 03:00:00 +0300", "2026-11-02T12:00:00Z"},
		{"unreadable", "щойно", "2026-11-02T12:00:00Z"},
		{"missing", "", "2026-11-02T12:00:00Z"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			item := parseItem(t, titleXML+linkXML+"<pubDate>"+test.date+"</pubDate>")

			assert.Equal(t, test.expected, item.PublishedAt.Format(time.RFC3339))
		})
	}
}

func TestParseFindsTheLeadImage(t *testing.T) {
	tests := []struct{ name, elements, expectedPath string }{
		{"poster of a video", `<media:content url="/clip.mp4" type="video/mp4"><media:thumbnail url="/a.jpg"/></media:content>`, "/a.jpg"},
		{"image element with a url element", `<image><url>/a.jpg</url><title>Міст</title></image>`, "/a.jpg"},
		{"enclosure with a wrong type", `<enclosure url="/a.jpg" type="audio/mpeg"/>`, "/a.jpg"},
		{"enclosure without an extension", `<enclosure url="/photo?id=7" type="image/jpeg"/>`, "/photo?id=7"},
		{"video labelled as an image", `<enclosure url="/a.mp4" type="image/jpeg"/>`, ""},
		{"widest media content", `<media:group><media:content url="/s.jpg" width="200"/><media:content url="/l.jpg" width="900"/></media:group>`, "/l.jpg"},
		{"enclosure before thumbnail", `<media:thumbnail url="/s.jpg"/><enclosure url="/l.jpg" type="image/jpeg"/>`, "/l.jpg"},
		{"image element", `<image>/a.jpg</image>`, "/a.jpg"},
		{"lazy image in the description", buildElement("description", `<img src="/blank.gif" data-src="/a.jpg">`), "/a.jpg"},
		{"noscript image in the body", buildElement("content:encoded", `<noscript><img src="/a.jpg"></noscript><p>Текст.</p>`), "/a.jpg"},
		{"placeholder", `<enclosure url="/images/default.jpg" type="image/jpeg"/>`, ""},
		{"feed logo", `<enclosure url="/masthead.png" type="image/png"/>`, ""},
		{"tracking pixel", buildElement("description", `Текст.<img src="/hit.gif" width="1" height="1">`), ""},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			item := parseItem(t, titleXML+linkXML+test.elements)

			assert.Equal(t, test.expectedPath, strings.TrimPrefix(item.ImageURL, "https://visnyk.example.com"))
		})
	}
}
