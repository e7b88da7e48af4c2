package extractor

import (
	"bytes"
	"errors"
	"fmt"
	"net/url"
	"unicode/utf8"

	"github.com/andybalholm/cascadia"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
	"golang.org/x/net/html/charset"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/weburl"
)

// These limits are several times what a heavy news page needs. They bound memory and time.
const (
	maxTagCount    = 100_000
	maxScoringCost = 150_000_000
	// nodeCost is the cost of visiting a node, relative to reading a byte of text.
	nodeCost = 64
)

// parseDocument returns the DOM tree and the URL that its references are relative to.
func parseDocument(document []byte, pageURL, contentType string) (*html.Node, *url.URL, error) {
	baseURL, err := weburl.Parse(pageURL)
	if err != nil {
		return nil, nil, fmt.Errorf("page URL: %w", err)
	}
	if bytes.Count(document, []byte("<")) > maxTagCount {
		return nil, nil, fmt.Errorf("parse page: more than %d tags", maxTagCount)
	}
	encoding, name, isCertain := charset.DetermineEncoding(document, contentType)
	// windows-1252 is the library's answer when the first 1,024 bytes name no charset.
	if isCertain || name != "windows-1252" || !utf8.Valid(document) {
		if document, err = encoding.NewDecoder().Bytes(document); err != nil {
			return nil, nil, fmt.Errorf("decode page as %s: %w", name, err)
		}
	}
	root, err := html.Parse(bytes.NewReader(bytes.TrimPrefix(document, []byte("\ufeff"))))
	if err != nil {
		return nil, nil, fmt.Errorf("parse page: %w", err)
	}
	if measureScoringCost(root, 0) > maxScoringCost {
		return nil, nil, errors.New("parse page: too much content is nested too deeply")
	}
	if base := htmlnode.FindDescendant(root, atom.Base); base != nil {
		if declaredURL := weburl.Canonicalize(baseURL, htmlnode.GetAttribute(base, "href")); declaredURL != nil {
			baseURL = declaredURL
		}
	}
	return root, baseURL, nil
}

// measureScoringCost weights content by its depth, because scoring reads it once per ancestor.
func measureScoringCost(node *html.Node, depth int) int {
	if node.DataAtom == atom.Script || node.DataAtom == atom.Style {
		return 0
	}
	cost := depth * (nodeCost + len(node.Data))
	for child := range node.ChildNodes() {
		cost += measureScoringCost(child, depth+1)
	}
	return cost
}

// selectOutermost returns the elements that match selector and are not inside another match.
func selectOutermost(root *html.Node, selector string) ([]*html.Node, error) {
	matcher, err := cascadia.ParseGroup(selector)
	if err != nil {
		return nil, fmt.Errorf("CSS selector %q: %w", selector, err)
	}
	return findOutermost(root, matcher.Match), nil
}

func findOutermost(parent *html.Node, isMatch func(*html.Node) bool) []*html.Node {
	var matches []*html.Node
	for child := range parent.ChildNodes() {
		if child.Type != html.ElementNode {
			continue
		}
		if isMatch(child) {
			matches = append(matches, child)
		} else {
			matches = append(matches, findOutermost(child, isMatch)...)
		}
	}
	return matches
}

func removeNodes(nodes []*html.Node) {
	for _, node := range nodes {
		node.Parent.RemoveChild(node)
	}
}
