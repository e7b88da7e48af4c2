package sanitizer

import (
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
)

const (
	// maxBoxLength bounds what one class name can remove.
	maxBoxLength = 1200
	// maxLabelLength is the longest line that can be the label of a list of links.
	maxLabelLength = 60
	// maxHeadlineLength is the longest line that can be the headline of another article.
	maxHeadlineLength = 200
	// minTeaserLinkRatio is the share of link text from which a block only points elsewhere.
	minTeaserLinkRatio = 0.7
)

// HasBoilerplateName reports whether nameWords, from htmlnode.GetNameWords, mark an element as an
// advertisement, related links, a subscription form, comments or sharing buttons.
func HasBoilerplateName(nameWords string) bool {
	return plaintext.ContainsAny(nameWords, boilerplateNames)
}

// isBoilerplateBox spares a link within a sentence, and a wrapper of the whole text such as class="post has-share-bar".
func isBoilerplateBox(node *html.Node, nameWords string) bool {
	return HasBoilerplateName(nameWords) && !htmlnode.IsInSentence(node) && hasShortText(node, maxBoxLength)
}

// hasShortText reports whether node holds at most maxLength characters. It stops at the limit,
// since it runs for each of a text's nested wrappers.
func hasShortText(node *html.Node, maxLength int) bool {
	length := 0
	for descendant := range node.Descendants() {
		if descendant.Type != html.TextNode {
			continue
		}
		text := strings.TrimSpace(descendant.Data)
		if isLongerThan(text, maxLength-length) {
			return false
		}
		length += utf8.RuneCountInString(text)
	}
	return true
}

func removeBoilerplate(blocks []block) []block {
	var kept []block
	for index := 0; index < len(blocks); index++ {
		current := blocks[index]
		if current.element == atom.Table || current.element == atom.Figure {
			kept = append(kept, current)
			continue
		}
		if current.element != atom.Li {
			// A one-word list item such as "advertising" is content.
			current.lines = slices.DeleteFunc(current.lines, func(spans line) bool { return isInterfaceLabel(spans.getText()) })
		}
		endsWithLabel := len(current.lines) > 0 && isRelatedLabel(current.lines[len(current.lines)-1].getText())
		current.lines = removeBoilerplateLines(current.lines)
		current.children = removeBoilerplate(current.children)
		if endsWithLabel {
			index += countTeasers(blocks[index+1:])
		}
		if len(current.lines) > 0 || (len(current.children) > 0 && current.element != atom.Li) {
			kept = append(kept, current)
		}
	}
	return kept
}

// countTeasers returns how many of the blocks after a "read also" label belong to it.
func countTeasers(blocks []block) int {
	count := 0
	for index, current := range blocks {
		switch {
		case current.element == atom.Figure:
			// A thumbnail counts only when a teaser follows it.
		case current.getLinkRatio() >= minTeaserLinkRatio && !current.isEmbed:
			count = index + 1
		case index == 0 && !current.isHeading() && isHeadlineList(collectLines(current)):
			// Some feeds strip the links and leave the headlines.
			return 1
		default:
			return count
		}
	}
	return count
}

func isHeadlineList(lines []line) bool {
	return !slices.ContainsFunc(lines, func(spans line) bool {
		text := spans.getText()
		return isLongerThan(text, maxHeadlineLength) || strings.HasSuffix(strings.TrimRight(text, `"»”)`), ".") || strings.HasSuffix(text, ":")
	})
}

func removeBoilerplateLines(lines []line) []line {
	var kept []line
	isAfterLabel := false
	for _, spans := range lines {
		if isAfterLabel && getLinkRatio(spans) >= minTeaserLinkRatio {
			continue
		}
		text := spans.getText()
		isAfterLabel = isRelatedLabel(text)
		if isAfterLabel {
			continue
		}
		if spans = removeNotice(spans, text); len(spans) > 0 {
			kept = append(kept, spans)
		}
	}
	return kept
}

// isRelatedLabel reports whether text is nothing but the label of a "read also" block.
func isRelatedLabel(text string) bool {
	if isLongerThan(text, maxLabelLength) {
		return false
	}
	label := normalizeLabel(text)
	return slices.Contains(relatedLabels, label) || (hasAnyPrefix(label, relatedLabelPrefixes) && strings.HasSuffix(text, ":"))
}

func isInterfaceLabel(text string) bool {
	return !isLongerThan(text, maxLabelLength) && slices.Contains(interfaceLabels, normalizeLabel(text))
}
