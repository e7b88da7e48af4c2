// Package extractor reads the article, its metadata and the outlet's logo from a web page.
package extractor

import (
	"bytes"
	"cmp"
	"fmt"
	"net/url"
	"unicode/utf8"

	"github.com/andybalholm/cascadia"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
	"golang.org/x/net/html/charset"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/sanitizer"
	"hortai/server/internal/weburl"
)

// maxElementCount is several times the size of a heavy news page. It bounds the time and memory
// that scoring takes.
const maxElementCount = 50_000

// Options describe the response that a document came in and what is known about its article.
type Options struct {
	// PageURL is the address after redirects; relative URLs are resolved against it.
	PageURL string
	// ContentType is the HTTP header, whose charset takes precedence over the page's own.
	ContentType string
	// BodySelector is a CSS selector for the elements that hold the article. When it is empty or
	// matches no text, as after a redesign, the article is located by scoring.
	BodySelector string
	// RemoveSelectors are CSS selectors for elements to leave out of the body.
	RemoveSelectors []string
	// Title and LeadImageURL come from the feed and are not repeated in the body.
	Title        string
	LeadImageURL string
}

// Page is what an article page holds. Its URLs are absolute http(s) and the outlet's own.
type Page struct {
	Title    string
	ImageURL string
	Section  string
	Tags     []string
	// BodyHTML is sanitized. It is empty for a page without a readable article, such as a
	// consent, paywall or challenge page.
	BodyHTML string
}

// Extract reads the article in document. It returns an error only for invalid options and for a
// document past the parser's limits; a page without an article gives an empty BodyHTML.
func Extract(document []byte, options Options) (Page, error) {
	root, baseURL, err := parseDocument(document, options.PageURL, options.ContentType)
	if err != nil {
		return Page{}, err
	}
	pageMetadata := readMetadata(root)
	page := Page{
		Title:    pageMetadata.findTitle(),
		ImageURL: pageMetadata.findImageURL(baseURL),
		Section:  pageMetadata.findSection(),
		Tags:     pageMetadata.listTags(),
	}
	isRestricted := pageMetadata.isRestricted() || hasBarrier(root)

	body, err := extractBody(root, baseURL, options)
	if err != nil {
		return Page{}, err
	}
	imageURL := cmp.Or(page.ImageURL, body.GetFirstImageURL())
	leadImageURL := cmp.Or(options.LeadImageURL, imageURL)
	body = body.RemoveRepeats(page.Title, leadImageURL).RemoveRepeats(options.Title, leadImageURL)
	text, subject := body.GetText(), page.Title+" "+options.Title+" "+pageMetadata.getMetaValue("og:description")
	if isArticleText(text, isRestricted) && !isUnrelated(text, subject) {
		page.ImageURL, page.BodyHTML = imageURL, body.RenderHTML()
	}
	return page, nil
}

// parseDocument returns the DOM tree and the URL that its references are relative to.
func parseDocument(document []byte, pageURL, contentType string) (*html.Node, *url.URL, error) {
	baseURL, err := weburl.Parse(pageURL)
	if err != nil {
		return nil, nil, fmt.Errorf("page URL: %w", err)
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
	if countElements(root) > maxElementCount {
		return nil, nil, fmt.Errorf("parse page: more than %d elements", maxElementCount)
	}
	if base := htmlnode.FindDescendant(root, atom.Base); base != nil {
		if declaredURL := weburl.Canonicalize(baseURL, htmlnode.GetAttribute(base, "href")); declaredURL != nil {
			baseURL = declaredURL
		}
	}
	return root, baseURL, nil
}

func countElements(root *html.Node) int {
	count := 0
	for node := range root.Descendants() {
		if node.Type == html.ElementNode {
			count++
		}
	}
	return count
}

func extractBody(root *html.Node, baseURL *url.URL, options Options) (sanitizer.Body, error) {
	for _, selector := range options.RemoveSelectors {
		nodes, err := selectOutermost(root, selector)
		if err != nil {
			return sanitizer.Body{}, err
		}
		removeNodes(nodes)
	}
	if options.BodySelector != "" {
		nodes, err := selectOutermost(root, options.BodySelector)
		if err != nil {
			return sanitizer.Body{}, err
		}
		if body := sanitizer.ConvertNodes(nodes, baseURL); body.GetText() != "" {
			return body, nil
		}
	}
	return extractByScoring(root, baseURL)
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
