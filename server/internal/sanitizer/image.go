package sanitizer

import (
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
	"hortai/server/internal/weburl"
)

const (
	// maxIconSize is the largest declared width or height, in pixels, of an icon or tracking pixel.
	maxIconSize = 64
	// preferredImageWidth is the widest rendition that the media route serves.
	preferredImageWidth      = 1280
	maxCaptionLength         = 600
	maxUnmarkedCaptionLength = 300
	maxAltLength             = 300
)

var (
	// The real URL of a lazy image is in a data attribute, while src holds a placeholder or preview.
	sourceSetAttributes = []string{"data-srcset", "data-lazy-srcset", "srcset"}
	sourceAttributes    = []string{"data-src", "data-lazy-src", "data-original", "data-lazy", "data-url", "src"}

	// A URL in a srcset may itself contain commas, so candidates are matched and not split.
	sourceSetCandidatePattern = regexp.MustCompile(`([^\s,]\S*)\s+(\d+)w`)

	figureNames  = []string{"-image-", "-img-", "-photo-", "-picture-", "-figure-"}
	captionNames = []string{
		"caption-", "-credit-", "-credits-", "-cutline-",
		"-photo-text-", "-photo-author-", "-photo-source-", "-photo-about-", "-photo-description-", "-photo-title-",
		"-image-text-", "-image-author-", "-image-source-", "-image-description-", "-image-title-",
		"-img-text-", "-img-author-", "-img-source-", "-img-description-", "-img-title-",
	}
)

// FindImageURL returns the URL of the picture that an img element shows once loaded, or "" for an
// icon, placeholder or tracking pixel.
func FindImageURL(image *html.Node, baseURL *url.URL) string {
	if isIconSize(image, "width") || isIconSize(image, "height") {
		return ""
	}
	var references []string
	for _, name := range sourceSetAttributes {
		references = append(references, selectSourceSetURL(htmlnode.GetAttribute(image, name)))
	}
	for _, name := range sourceAttributes {
		references = append(references, htmlnode.GetAttribute(image, name))
	}
	references = append(references, listFallbackReferences(image)...)
	for _, reference := range references {
		if imageURL := weburl.Resolve(baseURL, reference); weburl.IsContentImage(imageURL) {
			return imageURL
		}
	}
	return ""
}

func isIconSize(node *html.Node, attributeName string) bool {
	size, err := strconv.Atoi(strings.TrimSuffix(htmlnode.GetAttribute(node, attributeName), "px"))
	return err == nil && size <= maxIconSize
}

// selectSourceSetURL returns the narrowest candidate of at least preferredImageWidth, or else the widest.
func selectSourceSetURL(sourceSet string) string {
	selectedURL, selectedWidth := "", 0
	for _, candidate := range sourceSetCandidatePattern.FindAllStringSubmatch(sourceSet, -1) {
		width, _ := strconv.Atoi(candidate[2])
		isWider := selectedWidth < preferredImageWidth && width > selectedWidth
		if isWider || (width >= preferredImageWidth && width < selectedWidth) {
			selectedURL, selectedWidth = candidate[1], width
		}
	}
	return selectedURL
}

// listFallbackReferences returns the first URL of each srcset of image and of its picture element.
func listFallbackReferences(image *html.Node) []string {
	sources := []*html.Node{image}
	if image.Parent != nil && image.Parent.DataAtom == atom.Picture {
		sources = slices.Collect(image.Parent.ChildNodes())
	}
	var references []string
	for _, source := range sources {
		for _, name := range sourceSetAttributes {
			if fields := strings.Fields(htmlnode.GetAttribute(source, name)); len(fields) > 0 {
				references = append(references, strings.TrimSuffix(fields[0], ","))
			}
		}
	}
	return references
}

func (c *converter) convertImage(node *html.Node) {
	alt := plaintext.Clean(htmlnode.GetAttribute(node, "alt"))
	if plaintext.ContainsAny(htmlnode.GetNameWords(node), []string{"-emoji-", "-smiley-"}) {
		c.addText(alt)
		return
	}
	imageURL := FindImageURL(node, c.baseURL)
	if imageURL == "" {
		return
	}
	c.endParagraph()
	// A lazy image is usually followed by its own copy in a noscript element.
	if figure := c.getLastFigure(); figure == nil || !weburl.IsSameImage(figure.imageURL, imageURL) {
		c.addBlocks(block{element: atom.Figure, imageURL: imageURL, imageAlt: plaintext.Truncate(alt, maxAltLength)})
	}
}

// convertNoscript keeps only images: the rest asks the reader to enable JavaScript.
func (c *converter) convertNoscript(node *html.Node) {
	for _, image := range ParseNoscriptImages(node) {
		c.convertNode(image)
	}
}

// ParseNoscriptImages returns the img elements in a noscript element, whose content the HTML parser leaves as text.
func ParseNoscriptImages(noscript *html.Node) []*html.Node {
	var images []*html.Node
	tokenizer := html.NewTokenizer(strings.NewReader(htmlnode.GetText(noscript)))
	for tokenizer.Next() != html.ErrorToken {
		if token := tokenizer.Token(); token.DataAtom == atom.Img && token.Type != html.EndTagToken {
			images = append(images, &html.Node{Type: html.ElementNode, DataAtom: atom.Img, Data: token.Data, Attr: token.Attr})
		}
	}
	return images
}

// isFigure also recognizes a div that is named for the image it holds beside a short text.
func isFigure(node *html.Node, nameWords string) bool {
	return node.DataAtom == atom.Figure || (node.DataAtom == atom.Div && plaintext.ContainsAny(nameWords, figureNames) &&
		hasShortText(node, maxUnmarkedCaptionLength) && htmlnode.FindDescendant(node, atom.Img) != nil)
}

// convertFigure treats all text beside an image as its caption, wherever in the figure it stands.
func (c *converter) convertFigure(node *html.Node) {
	nested := converter{baseURL: c.baseURL, style: c.style}
	var caption []line
	for child := range node.ChildNodes() {
		if child.DataAtom == atom.Figcaption {
			caption = append(caption, collectLines(c.convertSubtree(child)...)...)
		} else {
			nested.convertNode(child)
		}
	}
	nested.endParagraph()
	if len(nested.blocks) == 0 {
		return
	}
	if nested.blocks[0].element == atom.Figure {
		nested.mergeTextIntoCaptions()
	}
	if figure := nested.getLastFigure(); figure != nil {
		figure.lines = append(figure.lines, caption...)
	} else if len(caption) > 0 {
		nested.addBlocks(block{element: atom.P, lines: caption})
	}
	c.addBlocks(nested.blocks...)
}

func (c *converter) mergeTextIntoCaptions() {
	blocks := c.blocks
	c.blocks = nil
	for _, current := range blocks {
		figure := c.getLastFigure()
		if figure != nil && current.element == atom.P && utf8.RuneCountInString(current.getText()) <= maxCaptionLength {
			figure.lines = append(figure.lines, current.lines...)
		} else {
			c.blocks = append(c.blocks, current)
		}
	}
}

// IsCaption reports whether node is the caption or credit of an image.
func IsCaption(node *html.Node) bool {
	return isCaption(node, htmlnode.GetNameWords(node))
}

func isCaption(node *html.Node, nameWords string) bool {
	return (node.DataAtom == atom.Figcaption || plaintext.ContainsAny(nameWords, captionNames)) &&
		node.DataAtom != atom.Img && hasShortText(node, maxCaptionLength) && htmlnode.FindDescendant(node, atom.Img) == nil
}

// convertCaption attaches a caption to the preceding image. Without an image it describes nothing and is dropped.
func (c *converter) convertCaption(node *html.Node) {
	if len(c.spans) > 0 {
		c.convertChildren(node)
		return
	}
	c.endParagraph()
	if figure := c.getLastFigure(); figure != nil {
		figure.lines = append(figure.lines, collectLines(c.convertSubtree(node)...)...)
	}
}

func (c *converter) getLastFigure() *block {
	if len(c.blocks) == 0 || c.blocks[len(c.blocks)-1].element != atom.Figure {
		return nil
	}
	return &c.blocks[len(c.blocks)-1]
}
