// Package extractor reads the article, its metadata and the outlet's logo from a web page.
package extractor

import (
	"cmp"
	"net/url"

	"golang.org/x/net/html"

	"hortai/server/internal/sanitizer"
)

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
	// A page that scripts fill in may declare its text. Behind a barrier that text is not the collector's to take.
	if body.GetText() == "" && !isRestricted {
		body = sanitizer.ParseFragment(pageMetadata.article.getString("articleBody"), baseURL)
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
