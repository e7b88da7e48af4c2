package sanitizer

import (
	"net/url"
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
	"hortai/server/internal/weburl"
)

var (
	// tagPattern matches markup but not a word in angle brackets, such as "<Reuters>".
	tagPattern      = regexp.MustCompile(`(?i)<(/[a-z][a-z0-9]*\s*>|(p|br|hr|li|div)\s*/?>|[a-z][a-z0-9]*\s[^<>]*=|!--)`)
	blockTagPattern = regexp.MustCompile(`(?i)<(p|br|div|h[1-6]|li|table)[\s/>]`)
)

// ParseFragment sanitizes a feed element, which may hold HTML, escaped HTML or plain text, and
// removes its boilerplate. Relative URLs are resolved against articleURL. A fragment that
// htmlnode.CheckSize refuses, or one nested deeper than the HTML parser allows, gives an empty body.
func ParseFragment(fragment string, articleURL *url.URL) Body {
	converter := converter{baseURL: articleURL, newlineMode: newlineEndsParagraph}
	if !containsTag(fragment) {
		fragment = plaintext.DecodeEntities(fragment)
		if !containsTag(fragment) {
			converter.convertText(separateJoinedParagraphs(fragment))
			return converter.buildBody()
		}
	}
	if htmlnode.CheckSize(fragment) != nil {
		return Body{}
	}
	if blockTagPattern.MatchString(fragment) {
		converter.newlineMode = newlineIsSpace
	}
	root := &html.Node{Type: html.ElementNode, Data: "div", DataAtom: atom.Div}
	// The only error is nesting deeper than the parser's limit, which leaves no nodes and so no body.
	nodes, _ := html.ParseFragment(strings.NewReader(fragment), root)
	for _, node := range nodes {
		root.AppendChild(node)
	}
	converter.convertChildren(root)
	body := converter.buildBody()
	body.hasContinuationLink = hasContinuationLink(root, articleURL)
	return body
}

func containsTag(fragment string) bool {
	offset := strings.IndexByte(fragment, '<')
	return offset >= 0 && tagPattern.MatchString(fragment[offset:])
}

// hasContinuationLink reports whether root has a "read more" link to the article's own page.
func hasContinuationLink(root *html.Node, articleURL *url.URL) bool {
	for node := range root.Descendants() {
		if node.DataAtom != atom.A || !hasAnyPrefix(normalizeLabel(htmlnode.GetText(node))+" ", continuationLabels) {
			continue
		}
		if link := weburl.Canonicalize(articleURL, htmlnode.GetAttribute(node, "href")); link != nil && link.RequestURI() == articleURL.RequestURI() {
			return true
		}
	}
	return false
}
