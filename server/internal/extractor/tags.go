package extractor

import (
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
)

const (
	maxKeywordCount = 20
	// maxKeywordLength drops the headlines and search phrases that some sites put among their keywords.
	maxKeywordLength = 50
)

// listTags uses the most specific source that the page has; the keywords element is often site-wide.
func (m metadata) listTags() []string {
	sources := [][]string{
		m.metaValues["article:tag"], m.tagLinkTexts, m.metaValues["news_keywords"], m.article.listStrings("keywords", "name"), m.metaValues["keywords"],
	}
	for _, values := range sources {
		if tags := selectTags(plaintext.SplitKeywords(strings.Join(values, ","))); len(tags) > 0 {
			return tags
		}
	}
	return nil
}

func selectTags(keywords []string) []string {
	var tags []string
	for _, keyword := range keywords {
		tag := strings.TrimLeft(keyword, "# ")
		isRepeated := slices.ContainsFunc(tags, func(other string) bool { return strings.EqualFold(tag, other) })
		if tag != "" && !isRepeated && utf8.RuneCountInString(tag) <= maxKeywordLength && len(tags) < maxKeywordCount {
			tags = append(tags, tag)
		}
	}
	return tags
}

// listTagLinkTexts returns the first list of tag links after the headline. Earlier lists are the
// site's trending topics, and later ones belong to other articles.
func listTagLinkTexts(root *html.Node) []string {
	isAfterHeadline := false
	for node := range root.Descendants() {
		isAfterHeadline = isAfterHeadline || node.DataAtom == atom.H1
		if !isAfterHeadline || node.DataAtom == atom.A {
			continue
		}
		if nameWords := htmlnode.GetNameWords(node); !strings.Contains(nameWords, "-tags-") || plaintext.ContainsAny(nameWords, []string{"-popular-", "-cloud-", "-top-", "-hot-"}) {
			continue
		}
		var texts []string
		for _, link := range findOutermost(node, func(node *html.Node) bool { return node.DataAtom == atom.A }) {
			texts = append(texts, htmlnode.GetText(link))
		}
		if len(texts) > 0 && len(texts) <= maxKeywordCount {
			return texts
		}
	}
	return nil
}
