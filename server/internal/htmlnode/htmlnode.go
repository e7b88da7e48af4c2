// Package htmlnode reads attributes and text from parsed HTML nodes.
package htmlnode

import (
	"strings"
	"unicode"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const minSlugHyphenCount = 4

// GetAttribute returns the trimmed value of the named attribute, or "" when node lacks it.
func GetAttribute(node *html.Node, name string) string {
	for _, attribute := range node.Attr {
		if attribute.Key == name {
			return strings.TrimSpace(attribute.Val)
		}
	}
	return ""
}

// HasAttribute reports whether node has the named attribute, even an empty one.
func HasAttribute(node *html.Node, name string) bool {
	for _, attribute := range node.Attr {
		if attribute.Key == name {
			return true
		}
	}
	return false
}

// FindDescendant returns the first descendant of node that is the given element, or nil.
func FindDescendant(node *html.Node, element atom.Atom) *html.Node {
	for descendant := range node.Descendants() {
		if descendant.DataAtom == element {
			return descendant
		}
	}
	return nil
}

// GetText concatenates the text nodes under node.
func GetText(node *html.Node) string {
	var text strings.Builder
	for descendant := range node.Descendants() {
		if descendant.Type == html.TextNode {
			text.WriteString(descendant.Data)
		}
	}
	return text.String()
}

// IsInSentence reports whether node is an inline element with text directly before or after it.
func IsInSentence(node *html.Node) bool {
	switch node.DataAtom {
	case atom.A, atom.Span, atom.Strong, atom.B, atom.Em, atom.I, atom.Time:
		return IsVisibleText(node.PrevSibling) || IsVisibleText(node.NextSibling)
	default:
		return false
	}
}

// IsVisibleText reports whether node, which may be nil, is text other than white space.
func IsVisibleText(node *html.Node) bool {
	return node != nil && node.Type == html.TextNode && strings.TrimSpace(node.Data) != ""
}

// GetNameWords returns the lower-case words of node's class and id, each enclosed in hyphens:
// class="readAlso post_item" gives "-read-also--post-item-". A search for "-read-also-" then
// matches every naming convention, and only whole words of one name.
func GetNameWords(node *html.Node) string {
	class, id := GetAttribute(node, "class"), GetAttribute(node, "id")
	// The id of a heading or section is usually its text, as in "time-to-share-the-results".
	if isHeading(node) || strings.Count(id, "-") >= minSlugHyphenCount {
		id = ""
	}
	if class == "" && id == "" {
		return ""
	}
	var words strings.Builder
	for name := range strings.FieldsSeq(class + " " + id) {
		// WordPress copies a post's tags and categories into its classes; they say nothing about the element.
		if strings.HasPrefix(name, "tag-") || strings.HasPrefix(name, "category-") {
			continue
		}
		writeWords(&words, name)
	}
	return words.String()
}

func isHeading(node *html.Node) bool {
	return node.DataAtom == atom.H2 || node.DataAtom == atom.H3 || node.DataAtom == atom.H4
}

func writeWords(words *strings.Builder, name string) {
	previous := '-'
	words.WriteRune(previous)
	for _, character := range name {
		isLetter := unicode.IsLetter(character)
		if (!isLetter && previous != '-') || (unicode.IsUpper(character) && unicode.IsLower(previous)) {
			previous = '-'
			words.WriteRune(previous)
		}
		if isLetter {
			previous = character
			words.WriteRune(unicode.ToLower(character))
		}
	}
	if previous != '-' {
		words.WriteByte('-')
	}
}
