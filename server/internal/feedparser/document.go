package feedparser

import (
	"bytes"
	"fmt"
	"mime"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/mmcdole/gofeed"
	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	utf8ByteOrderMark = "\ufeff"
	// maxPreambleLength is how many bytes may precede a feed.
	maxPreambleLength = 8 << 10
)

var feedStartPattern = regexp.MustCompile(`<(\?xml|rss|feed|rdf:RDF)[\s>]`)

// forbiddenReferencePattern matches references to the control characters and noncharacters that XML 1.0 excludes.
var forbiddenReferencePattern = regexp.MustCompile(
	`&#(0*([0-8]|1[124-9]|2\d|3[01]|6553[45])|[xX]0*([0-8bBcCeEfF]|1[0-9a-fA-F]|[fF]{3}[eEfF]));`)

// removePreamble removes what a CMS printed before its feed: a PHP warning, or the byte order marks of included files.
func removePreamble(document []byte) []byte {
	match := feedStartPattern.FindIndex(document[:min(len(document), maxPreambleLength)])
	if match == nil || match[0] == 0 || gofeed.DetectFeedType(bytes.NewReader(document)) != gofeed.FeedTypeUnknown {
		return document
	}
	return document[match[0]:]
}

// decodeDocument converts document to UTF-8 when a byte order mark or contentType gives its
// charset. The result then starts with a byte order mark, which keeps gofeed from decoding it
// again by the XML declaration. Any other document is left for gofeed to decode.
func decodeDocument(document []byte, contentType string) ([]byte, error) {
	_, parameters, _ := mime.ParseMediaType(contentType)
	declaredEncoding, _ := charset.Lookup(parameters["charset"])
	if declaredEncoding == nil {
		if !bytes.HasPrefix(document, []byte("\xff\xfe")) && !bytes.HasPrefix(document, []byte("\xfe\xff")) {
			return document, nil
		}
		declaredEncoding = encoding.Nop
	}
	decoded, _, err := transform.Append(unicode.BOMOverride(declaredEncoding.NewDecoder()), []byte(utf8ByteOrderMark), document)
	if err != nil {
		return nil, fmt.Errorf("decode feed with Content-Type %q: %w", contentType, err)
	}
	return decoded, nil
}

// repairXML fixes the two faults for which the XML decoder rejects a whole feed: a reference to a
// forbidden character, and a bare "<" in text. Escaping is harmless inside CDATA too, because
// every text value is entity-decoded later.
func repairXML(document []byte) []byte {
	if forbiddenReferencePattern.Match(document) {
		document = forbiddenReferencePattern.ReplaceAll(document, nil)
	}
	var repaired []byte
	copiedLength := 0
	for index := 0; index+1 < len(document); index++ {
		if document[index] == '<' && !canStartMarkup(document[index+1]) {
			repaired = append(append(repaired, document[copiedLength:index]...), "&lt;"...)
			copiedLength = index + 1
		}
	}
	if repaired == nil {
		return document
	}
	return append(repaired, document[copiedLength:]...)
}

// canStartMarkup is false for every non-ASCII byte: no feed format has such an element name, whereas text has «<Мавка>».
func canStartMarkup(character byte) bool {
	return character < utf8.RuneSelf && strings.IndexByte(" =-.$0123456789", character) < 0
}

// escapeTitles makes text of every "<" in a title element, as in "<Stalker 2> released", which
// the XML decoder would read as a tag. Formatting tags are removed from the text later.
func escapeTitles(document []byte) []byte {
	var escaped []byte
	copiedLength := 0
	for offset := 0; ; {
		_, rest, _ := bytes.Cut(document[offset:], []byte("<title>"))
		title, _, isClosed := bytes.Cut(rest, []byte("</title>"))
		if !isClosed {
			break
		}
		start := len(document) - len(rest)
		offset = start + len(title)
		// A second start tag means that the first was text, inside another element.
		if bytes.Contains(title, []byte("<")) && !bytes.Contains(title, []byte("<![CDATA[")) && !bytes.Contains(title, []byte("<title")) {
			escaped = append(append(escaped, document[copiedLength:start]...), bytes.ReplaceAll(title, []byte("<"), []byte("&lt;"))...)
			copiedLength = offset
		}
	}
	if escaped == nil {
		return document
	}
	return append(escaped, document[copiedLength:]...)
}

// removeFullTextNamespace makes gofeed return the inner markup of yandex:full-text. For an element
// in a namespace it keeps only the direct text, which loses unescaped HTML.
func removeFullTextNamespace(document []byte) []byte {
	const qualifiedName = "yandex:full-text>"
	if !bytes.Contains(document, []byte(qualifiedName)) {
		return document
	}
	return bytes.ReplaceAll(document, []byte(qualifiedName), []byte("full-text>"))
}

// hasUndecodableTitles tells a wrong charset, which would leave every title without its letters,
// from the single invalid byte of a truncated string.
func hasUndecodableTitles(feed *gofeed.Feed) bool {
	undecodableCount := 0
	for _, item := range feed.Items {
		if strings.Contains(item.Title, "\uFFFD\uFFFD\uFFFD\uFFFD") {
			undecodableCount++
		}
	}
	return undecodableCount > len(feed.Items)/2
}
