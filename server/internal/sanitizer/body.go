// Package sanitizer converts an outlet's HTML to the small, regular subset that the app renders.
//
// Input is read into typed blocks and written out again, so no element or attribute of the
// source reaches the output. The output is a sequence of:
//
//	p, h2, h3     text with a[href], strong, em and br
//	blockquote    p, ul and ol
//	ul, ol        li, each with text followed by any nested lists
//	figure        one img[src, alt] and an optional figcaption
//	table         tr of equal length, with th and td that hold text
//
// Every URL is absolute http(s).
package sanitizer

import (
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/plaintext"
	"hortai/server/internal/weburl"
)

// maxLeadingBlockCount is how far into a body a repeated title or lead image is looked for.
const maxLeadingBlockCount = 3

// Body is sanitized article content. The zero value is an empty body.
type Body struct {
	blocks              []block
	hasContinuationLink bool
}

// ConvertNodes sanitizes the nodes that hold an article and removes the boilerplate within them.
// Relative URLs are resolved against baseURL.
func ConvertNodes(nodes []*html.Node, baseURL *url.URL) Body {
	converter := converter{baseURL: baseURL}
	for _, node := range nodes {
		converter.convertSelectedNode(node)
		converter.endParagraph()
	}
	return converter.buildBody()
}

// convertSelectedNode keeps a block element as such. Any other node is a wrapper, whose name and style mean nothing.
func (c *converter) convertSelectedNode(node *html.Node) {
	switch node.DataAtom {
	case atom.H2, atom.H3, atom.Blockquote, atom.Ul, atom.Ol, atom.Table, atom.Figure, atom.Img, atom.Iframe:
		c.convertNode(node)
	default:
		c.convertChildren(node)
	}
}

func (c *converter) buildBody() Body {
	c.endParagraph()
	return Body{blocks: trimTrailingHeadings(removeTeasers(removeBoilerplate(c.blocks), c.baseURL))}
}

// RemoveRepeats returns the body without the title and lead image, which the app shows above it.
// A captioned copy of the lead image further down is kept, because the text refers to it there.
func (body Body) RemoveRepeats(title, leadImageURL string) Body {
	var kept []block
	for _, current := range body.blocks {
		isLeading := len(kept) < maxLeadingBlockCount
		switch {
		case current.element == atom.Figure:
			// A CMS describes the lead image with the title, whatever it names the file.
			hasLeadImageAlt := isLeading && leadImageURL != "" && plaintext.IsSameText(current.imageAlt, title)
			if hasLeadImageAlt || ((isLeading || len(current.lines) == 0) && weburl.IsSameImage(current.imageURL, leadImageURL)) {
				continue
			}
		case isLeading && plaintext.IsSameText(current.getText(), title):
			kept = slices.DeleteFunc(kept, isSectionLabel)
			continue
		}
		kept = append(kept, current)
	}
	body.blocks = trimTrailingHeadings(kept)
	return body
}

// isSectionLabel reports whether a block above the title is short enough to be a section name or a date.
func isSectionLabel(current block) bool {
	return current.element != atom.Figure && !current.isEmbed && utf8.RuneCountInString(current.getText()) <= maxLabelLength
}

// IsExcerpt reports whether the source had a "read more" link to the article's own page.
func (body Body) IsExcerpt() bool {
	return body.hasContinuationLink
}

// GetText returns the text without captions, one line per block.
func (body Body) GetText() string {
	var text strings.Builder
	writeText(&text, body.blocks)
	return strings.TrimSuffix(text.String(), "\n")
}

// GetFirstImageURL returns the URL of the first image, or "" when the body has none.
func (body Body) GetFirstImageURL() string {
	index := slices.IndexFunc(body.blocks, func(current block) bool { return current.element == atom.Figure })
	if index < 0 {
		return ""
	}
	return body.blocks[index].imageURL
}

// RenderHTML returns the body as HTML, or "" when it is empty.
func (body Body) RenderHTML() string {
	var output strings.Builder
	for _, current := range body.blocks {
		writeBlock(&output, current)
	}
	return output.String()
}

func trimTrailingHeadings(blocks []block) []block {
	for len(blocks) > 0 && blocks[len(blocks)-1].isHeading() {
		blocks = blocks[:len(blocks)-1]
	}
	return blocks
}
