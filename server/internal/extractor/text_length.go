package extractor

import (
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const (
	// minSentenceLength separates running text from labels, names and dates.
	minSentenceLength = 50
	// maxLinkTextLength tells a link from an unclosed anchor that swallowed the text after it.
	maxLinkTextLength = 600
)

// textLength counts the characters under a node.
type textLength struct {
	total    int
	link     int // Inside links.
	prose    int // Outside links, in runs of at least minSentenceLength.
	readable int // Outside links, and kept by Readability.
}

type textLengths map[*html.Node]textLength

func (lengths textLengths) getProseShare(node, root *html.Node) float64 {
	return float64(lengths[node].prose) / float64(max(lengths[root].prose, 1))
}

// measureText returns the lengths under every node of root, in one pass.
func measureText(root *html.Node, readableTexts map[string]bool) textLengths {
	lengths := textLengths{}
	var measureNode func(node *html.Node) textLength
	measureNode = func(node *html.Node) (length textLength) {
		if node.Type == html.TextNode {
			length = measureTextNode(strings.TrimSpace(node.Data), readableTexts)
		}
		for child := range node.ChildNodes() {
			childLength := measureNode(child)
			length.total += childLength.total
			length.link += childLength.link
			length.prose += childLength.prose
			length.readable += childLength.readable
		}
		switch node.DataAtom {
		case atom.A:
			if length.prose < maxLinkTextLength {
				length = textLength{total: length.total, link: length.total}
			}
		case atom.Script, atom.Style, atom.Noscript, atom.Iframe, atom.Head:
			length = textLength{}
		}
		if length.total > 0 {
			lengths[node] = length
		}
		return length
	}
	measureNode(root)
	return lengths
}

func measureTextNode(text string, readableTexts map[string]bool) textLength {
	length := textLength{total: utf8.RuneCountInString(text)}
	if length.total >= minSentenceLength {
		length.prose = length.total
	}
	if readableTexts[text] {
		length.readable = length.total
	}
	return length
}
