package sanitizer

import (
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/atom"

	"hortai/server/internal/weburl"
)

const (
	minHeadlineWordCount = 4
	// minHeadlineLinkRatio leaves room for a prefix such as "Video:" before the link.
	minHeadlineLinkRatio = 0.9
)

// removeTeasers drops unlabelled "read also" blocks: headlines that link to other articles of
// the same site. A link to another site is a citation and stays.
func removeTeasers(blocks []block, baseURL *url.URL) []block {
	siteName := weburl.GetSiteName(baseURL.String())
	var kept []block
	for _, current := range blocks {
		if !isTeaser(current, siteName) {
			kept = append(kept, current)
		} else if current.isList() && len(kept) > 0 && isListLabel(kept[len(kept)-1]) {
			kept = kept[:len(kept)-1]
		}
	}
	return kept
}

func isTeaser(current block, siteName string) bool {
	if current.element == atom.Figure || current.element == atom.Table || current.isEmbed {
		return false
	}
	return !slices.ContainsFunc(collectLines(current), func(spans line) bool { return !isLinkedHeadline(spans, siteName) })
}

func isLinkedHeadline(spans line, siteName string) bool {
	last := spans[len(spans)-1]
	if last.linkURL == "" || strings.HasSuffix(last.text, ".") || getLinkRatio(spans) < minHeadlineLinkRatio {
		return false
	}
	linkSiteName := weburl.GetSiteName(last.linkURL)
	isSameSite := strings.HasSuffix("."+linkSiteName, "."+siteName) || strings.HasSuffix(siteName, "."+linkSiteName)
	isDocument := strings.HasSuffix(last.linkURL, ".pdf")
	return isSameSite && !isDocument && len(strings.Fields(spans.getText())) >= minHeadlineWordCount
}

func isListLabel(current block) bool {
	text := current.getText()
	return utf8.RuneCountInString(text) <= maxLabelLength && (current.isHeading() || (current.element == atom.P && strings.HasSuffix(text, ":")))
}
