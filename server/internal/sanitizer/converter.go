package sanitizer

import (
	"net/url"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
	"hortai/server/internal/weburl"
)

// newlineMode is the meaning of a newline character in a text node.
type newlineMode int

const (
	newlineIsSpace       newlineMode = iota // HTML
	newlineEndsLine                         // <pre>
	newlineEndsParagraph                    // Plain text, or HTML with inline markup only.
)

var screenReaderClasses = []string{"sr-only", "screen-reader-text", "visually-hidden", "visuallyhidden"}

// converter flattens a DOM tree into blocks. Text accumulates in spans and lines until a
// block-level element or an empty line ends the paragraph.
type converter struct {
	baseURL     *url.URL
	newlineMode newlineMode
	style       style

	blocks []block
	lines  []line
	spans  line
}

func (c *converter) convertChildren(parent *html.Node) {
	for child := range parent.ChildNodes() {
		c.convertNode(child)
	}
}

// convertSubtree returns the blocks under parent without adding them to the output.
func (c *converter) convertSubtree(parent *html.Node) []block {
	nested := converter{baseURL: c.baseURL, style: c.style}
	nested.convertChildren(parent)
	nested.endParagraph()
	return nested.blocks
}

func (c *converter) convertNode(node *html.Node) {
	if node.Type == html.TextNode {
		c.convertText(plaintext.DecodeEntities(node.Data))
		return
	}
	if node.Type != html.ElementNode || IsHidden(node) {
		return
	}
	nameWords := htmlnode.GetNameWords(node)
	switch embedURL := FindEmbedURL(node, c.baseURL); {
	case embedURL != "":
		c.addEmbed(embedURL)
	case isCaption(node, nameWords):
		c.convertCaption(node)
	case isBoilerplateBox(node, nameWords):
		// Dropped with its content.
	case isFigure(node, nameWords):
		c.convertFigure(node)
	default:
		c.convertElement(node)
	}
}

func (c *converter) convertElement(node *html.Node) {
	switch node.DataAtom {
	case atom.Script, atom.Style, atom.Template, atom.Head, atom.Title, atom.Svg, atom.Canvas, atom.Iframe,
		atom.Object, atom.Video, atom.Audio, atom.Noembed, atom.Noframes, atom.Nav, atom.Dialog,
		atom.Button, atom.Select, atom.Textarea, atom.Label, atom.Rt, atom.Rp:
		// These hold no article text.
	case atom.Br:
		c.endLine()
	case atom.A, atom.B, atom.Strong, atom.I, atom.Em, atom.Cite:
		c.convertStyledElement(node)
	case atom.Img:
		c.convertImage(node)
	case atom.Noscript:
		c.convertNoscript(node)
	case atom.H1, atom.H2:
		c.addBlocks(buildHeading(atom.H2, c.convertSubtree(node))...)
	case atom.H3, atom.H4, atom.H5, atom.H6:
		c.addBlocks(buildHeading(atom.H3, c.convertSubtree(node))...)
	case atom.Blockquote:
		c.addBlocks(buildQuote(c.convertSubtree(node))...)
	case atom.Ul, atom.Ol:
		c.convertList(node)
	case atom.Table:
		c.convertTable(node)
	case atom.Pre:
		outerMode := c.newlineMode
		c.newlineMode = newlineEndsLine
		c.convertContainer(node)
		c.newlineMode = outerMode
	case atom.P, atom.Div, atom.Section, atom.Article, atom.Main, atom.Header, atom.Footer, atom.Aside, atom.Center,
		atom.Address, atom.Details, atom.Summary, atom.Dl, atom.Dt, atom.Dd, atom.Li, atom.Hr, atom.Form,
		atom.Fieldset, atom.Caption, atom.Tr, atom.Td, atom.Th, atom.Figcaption:
		c.convertContainer(node)
	default:
		c.convertChildren(node)
	}
}

func (c *converter) convertContainer(node *html.Node) {
	c.endParagraph()
	c.convertChildren(node)
	c.endParagraph()
}

func (c *converter) convertStyledElement(node *html.Node) {
	outerStyle := c.style
	switch node.DataAtom {
	case atom.A:
		// The app renders no anchors, so a link within the page would only leave the article.
		if href := htmlnode.GetAttribute(node, "href"); !strings.HasPrefix(href, "#") {
			c.style.linkURL = weburl.ResolveLink(c.baseURL, href)
		}
	case atom.B, atom.Strong:
		c.style.isStrong = true
	default:
		c.style.isEmphasized = true
	}
	c.convertChildren(node)
	c.style = outerStyle
}

func (c *converter) convertText(text string) {
	for c.newlineMode != newlineIsSpace {
		before, after, hasNewline := strings.Cut(text, "\n")
		if !hasNewline {
			break
		}
		c.addText(before)
		switch {
		case c.newlineMode == newlineEndsLine:
			c.endLine()
		case isWrappedLine(after):
			c.addText(" ")
		default:
			c.endParagraph()
		}
		text = after
	}
	c.addText(text)
}

// isWrappedLine reports whether text continues the sentence of the previous line.
func isWrappedLine(text string) bool {
	first, _ := utf8.DecodeRuneInString(strings.TrimLeft(text, " \t"))
	return unicode.IsLower(first)
}

func (c *converter) addText(text string) {
	text = plaintext.CollapseWhitespace(text)
	if len(c.spans) == 0 || strings.HasSuffix(c.spans[len(c.spans)-1].text, " ") {
		text = strings.TrimPrefix(text, " ")
	}
	if text != "" {
		c.spans = append(c.spans, span{text, c.style})
	}
}

// endLine handles a line break. Two in a row separate paragraphs.
func (c *converter) endLine() {
	if len(c.spans) == 0 {
		c.endParagraph()
		return
	}
	c.lines = append(c.lines, mergeSpans(c.spans.trimEnd()))
	c.spans = nil
}

func (c *converter) endParagraph() {
	if len(c.spans) > 0 {
		c.endLine()
	}
	if len(c.lines) > 0 {
		c.blocks = append(c.blocks, block{element: atom.P, lines: c.lines})
		c.lines = nil
	}
}

func (c *converter) addBlocks(blocks ...block) {
	c.endParagraph()
	c.blocks = append(c.blocks, blocks...)
}

// mergeSpans joins adjacent spans of one style.
func mergeSpans(spans line) line {
	merged := spans[:0]
	for start := 0; start < len(spans); {
		end := start + 1
		for end < len(spans) && spans[end].style == spans[start].style {
			end++
		}
		merged = append(merged, span{spans[start:end].getText(), spans[start].style})
		start = end
	}
	return merged
}

// IsHidden reports whether the attributes of node hide it from readers.
func IsHidden(node *html.Node) bool {
	if htmlnode.HasAttribute(node, "hidden") {
		return true
	}
	if plaintext.ContainsAny(htmlnode.GetAttribute(node, "class"), screenReaderClasses) {
		return true
	}
	inlineStyle := strings.ToLower(strings.ReplaceAll(htmlnode.GetAttribute(node, "style"), " ", ""))
	return strings.Contains(inlineStyle, "display:none") || strings.Contains(inlineStyle, "visibility:hidden")
}
