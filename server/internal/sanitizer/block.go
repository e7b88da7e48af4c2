package sanitizer

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/net/html/atom"
)

// block is one block-level element of the output.
type block struct {
	element  atom.Atom
	lines    []line  // The text of a paragraph, heading, list item, cell or caption.
	children []block // The content of a quote, list, list item, table or row.
	imageURL string
	imageAlt string
	isEmbed  bool // The paragraph is a link that stands for an embedded player or post.
}

// line is the text between two line breaks. It is never empty and has no outer whitespace.
type line []span

// span is a run of text in one style.
type span struct {
	text string
	style
}

type style struct {
	linkURL      string
	isStrong     bool
	isEmphasized bool
}

func (current block) isHeading() bool {
	return current.element == atom.H2 || current.element == atom.H3
}

func (current block) isList() bool {
	return current.element == atom.Ul || current.element == atom.Ol
}

func (current block) getText() string {
	var text strings.Builder
	writeText(&text, []block{current})
	return strings.TrimSuffix(text.String(), "\n")
}

// collectLines returns the lines of blocks and of their descendants, without captions.
func collectLines(blocks ...block) []line {
	var lines []line
	for _, current := range blocks {
		if current.element != atom.Figure {
			lines = append(lines, current.lines...)
			lines = append(lines, collectLines(current.children...)...)
		}
	}
	return lines
}

// getLinkRatio returns the share of the block's letters that are link text.
func (current block) getLinkRatio() float64 {
	return getLinkRatio(slices.Concat(collectLines(current)...))
}

func getLinkRatio(spans []span) float64 {
	var letterCount, linkLetterCount int
	for _, current := range spans {
		for _, character := range current.text {
			if !unicode.IsLetter(character) {
				continue
			}
			letterCount++
			if current.linkURL != "" {
				linkLetterCount++
			}
		}
	}
	return float64(linkLetterCount) / float64(max(letterCount, 1))
}

func (spans line) getText() string {
	if len(spans) == 1 {
		return spans[0].text
	}
	var text strings.Builder
	for _, current := range spans {
		text.WriteString(current.text)
	}
	return text.String()
}

// splitAt divides the line at a byte offset of its text.
func (spans line) splitAt(offset int) (head, tail line) {
	for _, current := range spans {
		headLength := min(max(offset, 0), len(current.text))
		if headLength > 0 {
			head = append(head, span{current.text[:headLength], current.style})
		}
		if headLength < len(current.text) {
			tail = append(tail, span{current.text[headLength:], current.style})
		}
		offset -= len(current.text)
	}
	return head.trimEnd(), tail
}

func (spans line) trimEnd() line {
	for len(spans) > 0 {
		last := &spans[len(spans)-1]
		if last.text = strings.TrimSuffix(last.text, " "); last.text != "" {
			break
		}
		spans = spans[:len(spans)-1]
	}
	return spans
}
