package feedparser

import (
	"cmp"
	"net/url"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/mmcdole/gofeed"
	"golang.org/x/text/unicode/norm"

	"hortai/server/internal/plaintext"
	"hortai/server/internal/sanitizer"
)

const (
	maxSummaryLength = 400
	// minFullTextLength is the length from which a description is the article and not its summary,
	// and from which a final ellipsis is the author's and not a cut.
	minFullTextLength = 1000
	// excerptSuffixLength is how many final bytes can hold an excerpt marker.
	excerptSuffixLength = 64
)

var (
	fullTextElementNames = []string{"full-text", "fulltext", "full_text", "fullText", "encoded"}

	// excerptMarkerPattern matches what a CMS appends to text that it cut.
	excerptMarkerPattern = regexp.MustCompile(`(?i)\s*(\[(…|\.\.\.)\]|(…|\.\.\.)\s*` +
		`(читати далі|читати більше|детальніше|докладніше|читать далее|подробнее|read more|continue reading)[\s.…»→>]*)$`)
)

// content holds the two text fields of an item, each parsed once.
type content struct {
	description sanitizer.Body
	fullText    sanitizer.Body
}

func parseContent(source *gofeed.Item, link *url.URL) content {
	// Some feeds fill content:encoded with the lead and keep the article in an element of their own.
	fullText := source.Content
	for _, value := range listElementValues(source, fullTextElementNames...) {
		if len(value) > len(fullText) {
			fullText = value
		}
	}
	description := sanitizer.ParseFragment(source.Description, link)
	if fullText == source.Description {
		return content{description: description}
	}
	return content{description: description, fullText: sanitizer.ParseFragment(fullText, link)}
}

// render returns the summary, and the body when the feed has the full text.
func (c content) render(title, leadImageURL string) (summary, bodyHTML string) {
	description, body := c.description.RemoveRepeats(title, leadImageURL), c.fullText.RemoveRepeats(title, leadImageURL)
	descriptionText, bodyText := description.GetText(), body.GetText()
	summary = buildSummary(cmp.Or(descriptionText, bodyText))

	if bodyText == "" || bodyText == descriptionText {
		if utf8.RuneCountInString(descriptionText) < minFullTextLength || plaintext.EndsWithCut(descriptionText) {
			return summary, ""
		}
		body, bodyText = description, descriptionText
	}
	isShortAndCut := plaintext.EndsWithCut(bodyText) && utf8.RuneCountInString(bodyText) < minFullTextLength
	if isShortAndCut || body.IsExcerpt() || findExcerptMarker(bodyText) < len(bodyText) {
		return summary, ""
	}
	return summary, body.RenderHTML()
}

// findExcerptMarker returns the byte offset of the marker, or len(text) when text has none.
func findExcerptMarker(text string) int {
	start := max(len(text)-excerptSuffixLength, 0)
	if suffix := text[start:]; strings.Contains(suffix, "…") || strings.Contains(suffix, "...") {
		if match := excerptMarkerPattern.FindStringIndex(suffix); match != nil {
			return start + match[0]
		}
	}
	return len(text)
}

// buildSummary joins the lines of text that fit whole and precede any subheading, or shortens the first one.
func buildSummary(text string) string {
	if offset := findExcerptMarker(text); offset < len(text) {
		text = text[:offset] + "…"
	}
	summary := ""
	for line := range strings.SplitSeq(text, "\n") {
		isSubheading := plaintext.EndsWithPunctuation(summary) && !strings.HasSuffix(summary, ":") && !plaintext.EndsWithPunctuation(line)
		if isSubheading {
			break
		}
		joined := strings.TrimSpace(summary + " " + line)
		if utf8.RuneCountInString(joined) > maxSummaryLength {
			if !plaintext.EndsWithPunctuation(summary) {
				summary = plaintext.Truncate(joined, maxSummaryLength)
			}
			break
		}
		summary = joined
	}
	return norm.NFC.String(summary)
}
