package extractor

import (
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/andybalholm/cascadia"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
	"golang.org/x/net/html/charset"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/weburl"
)

// The limit is several times what a heavy news page needs. It bounds the time of scoring.
const (
	maxScoringCost = 150_000_000
	// nodeCost is the cost of visiting a node, relative to reading a byte of text.
	nodeCost = 64
)

// charsetMetaPattern searches the whole page, because many put scripts before the declaration and
// the charset package reads only the first 1,024 bytes.
var charsetMetaPattern = regexp.MustCompile(`(?i)<meta\s[^<>]*charset\s*=[^<>]*>`)

// parseDocument returns the DOM tree and the URL that its references are relative to.
func parseDocument(document []byte, pageURL, contentType string) (*html.Node, *url.URL, error) {
	baseURL, err := weburl.Parse(pageURL)
	if err != nil {
		return nil, nil, fmt.Errorf("page URL: %w", err)
	}
	markup, err := decodeDocument(document, contentType)
	if err != nil {
		return nil, nil, err
	}
	if err := htmlnode.CheckSize(markup); err != nil {
		return nil, nil, fmt.Errorf("parse page: %w", err)
	}
	root, err := html.Parse(strings.NewReader(markup))
	if err != nil {
		return nil, nil, fmt.Errorf("parse page: %w", err)
	}
	if measureScoringCost(root, 0) > maxScoringCost {
		return nil, nil, errors.New("parse page: too much content is nested too deeply")
	}
	convertAMPElements(root)
	if base := htmlnode.FindDescendant(root, atom.Base); base != nil {
		if declaredURL := weburl.Canonicalize(baseURL, htmlnode.GetAttribute(base, "href")); declaredURL != nil {
			baseURL = declaredURL
		}
	}
	return root, baseURL, nil
}

// decodeDocument takes the charset from a byte order mark, contentType or a meta element, in that order. The default is UTF-8.
func decodeDocument(document []byte, contentType string) (string, error) {
	encoding, name, isCertain := charset.DetermineEncoding(document, contentType)
	if !isCertain {
		encoding, name, _ = charset.DetermineEncoding(slices.Concat(charsetMetaPattern.Find(document), []byte(`<meta charset="utf-8">`)), "")
	}
	decoded, err := encoding.NewDecoder().Bytes(document)
	if err != nil {
		return "", fmt.Errorf("decode page as %s: %w", name, err)
	}
	return strings.TrimPrefix(string(decoded), "\ufeff"), nil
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
