package feedparser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"hortai/server/internal/feedparser"
)

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) []byte {
	t.Helper()
	encoded, err := textEncoding.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return encoded
}

func TestParseDecodesCharsets(t *testing.T) {
	const title = "Ґанок і їдальня музею"
	tests := []struct {
		name, declaration, contentType string
		encoding                       encoding.Encoding
	}{
		{"declaration only", `<?xml version="1.0" encoding="windows-1251"?>`, "text/xml", charmap.Windows1251},
		{"header only", "", "text/xml; charset=windows-1251", charmap.Windows1251},
		{"both", `<?xml version="1.0" encoding="KOI8-U"?>`, "text/xml; charset=koi8-u", charmap.KOI8U},
		{"header over declaration", `<?xml version="1.0" encoding="windows-1251"?>`, "text/xml; charset=UTF-8", unicode.UTF8},
		{"unknown header charset", `<?xml version="1.0" encoding="windows-1251"?>`, "text/xml; charset=none", charmap.Windows1251},
		{"byte order mark over header", "", "text/xml; charset=windows-1251", unicode.UTF8BOM},
		{"UTF-16", `<?xml version="1.0" encoding="UTF-16"?>`, "", unicode.UTF16(unicode.BigEndian, unicode.UseBOM)},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			document := encodeText(t, test.encoding, test.declaration+buildFeed("<title>"+title+"</title>"+linkXML))

			items, err := feedparser.Parse(document, feedparser.Options{FeedURL: feedURL, ContentType: test.contentType, Now: fetchTime})

			require.NoError(t, err)
			require.Len(t, items, 1)
			assert.Equal(t, title, items[0].Title)
		})
	}
}

func TestParseNamesTheCauseOfAFailure(t *testing.T) {
	feed := buildFeed(titleXML + linkXML)
	tests := []struct{ name, document, feedURL, expectedMessage string }{
		{"empty document", " \n", feedURL, "empty"},
		{"HTML page", "<!DOCTYPE html><html><body>Технічні роботи</body></html>", feedURL, "HTML document"},
		{"truncated document", feed[:len(feed)-40], feedURL, "EOF"},
		{"undeclared legacy charset", string(encodeText(t, charmap.Windows1251, feed)), feedURL, "charset"},
		{"relative feed URL", feed, "/rss", `"/rss" is not an absolute`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := feedparser.Parse([]byte(test.document), feedparser.Options{FeedURL: test.feedURL, Now: fetchTime})

			assert.ErrorContains(t, err, test.expectedMessage)
		})
	}
}

func TestParseIgnoresOutputBeforeTheFeed(t *testing.T) {
	preamblesByName := map[string]string{
		"white space":                 "\r\n  ",
		"two byte order marks":        "\ufeff\ufeff",
		"byte order mark after space": "\n\ufeff",
		"PHP warning":                 "<br />\n<b>Warning</b>: Undefined variable $page in <b>feed.php</b><br />\n",
	}
	for name, preamble := range preamblesByName {
		t.Run(name, func(t *testing.T) {
			items := parseFeed(t, preamble+`<?xml version="1.0" encoding="UTF-8"?>`+buildFeed(titleXML+linkXML))

			assert.Len(t, items, 1)
		})
	}
}

func TestParseKeepsUnescapedAngleBracketsInATitle(t *testing.T) {
	for _, expected := range []string{"Фільм <Мавка> вийшов", "Гра <Stalker 2> вийшла", "Чому a<b"} {
		t.Run(expected, func(t *testing.T) {
			item := parseItem(t, "<title>"+expected+"</title>"+linkXML)

			assert.Equal(t, expected, item.Title)
		})
	}
}

func TestParseKeepsACyrillicWordInUnescapedAngleBracketsInASummary(t *testing.T) {
	const expected = "Фільм <Мавка> вийшов у прокат."

	item := parseItem(t, titleXML+linkXML+"<description>"+expected+"</description>")

	assert.Equal(t, expected, item.Summary)
}
