package sanitizer

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
)

const (
	// maxNoticeLength bounds what one phrase can remove, so that it never takes a long editorial passage.
	maxNoticeLength = 400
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
	return containsAny(nameWords, boilerplateNames)
}

// isBoilerplateBox spares a link within a sentence, and a wrapper of the whole text such as class="post has-share-bar".
func isBoilerplateBox(node *html.Node, nameWords string) bool {
	return HasBoilerplateName(nameWords) && !htmlnode.IsInSentence(node) &&
		utf8.RuneCountInString(plaintext.CollapseWhitespace(htmlnode.GetText(node))) <= maxBoxLength
}

func removeBoilerplate(blocks []block) []block {
	var kept []block
	for index := 0; index < len(blocks); index++ {
		current := blocks[index]
		if current.element == atom.Table || current.element == atom.Figure {
			kept = append(kept, current)
			continue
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
		return utf8.RuneCountInString(text) > maxHeadlineLength || strings.HasSuffix(text, ".") || strings.HasSuffix(text, ":")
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
		if isAfterLabel || isInterfaceLabel(text) {
			continue
		}
		if spans = removeNotice(spans, text); len(spans) > 0 {
			kept = append(kept, spans)
		}
	}
	return kept
}

// removeNotice cuts a line at the first sentence that starts a "read also" link, an appeal or a footer.
func removeNotice(spans line, text string) line {
	for _, offset := range plaintext.FindSentenceStarts(text) {
		if utf8.RuneCountInString(text[offset:]) > maxNoticeLength || !isNotice(spans, text, offset) {
			continue
		}
		head, _ := spans.splitAt(offset)
		// "Want more news? Subscribe…": the question belongs to the appeal.
		if headText := head.getText(); isLeadIn(headText) {
			return nil
		}
		return head
	}
	return spans
}

func isLeadIn(text string) bool {
	return utf8.RuneCountInString(text) <= maxHeadlineLength && (strings.HasSuffix(text, "?") || strings.HasSuffix(text, "!"))
}

func isNotice(spans line, text string, offset int) bool {
	if isInsideQuotation(text, offset) {
		return false
	}
	sentence := normalizePhrase(text[offset:])
	switch {
	case hasAnyPrefix(sentence, noticePrefixes):
		return true
	case hasAnyPrefix(sentence, appealVerbs):
		words := " " + strings.Map(replaceNonLetter, sentence) + " "
		return containsAny(words, appealObjects) && !containsAny(words, editorialWords)
	case hasAnyPrefix(sentence, footerPrefixes):
		return containsAny(sentence, footerPhrases)
	case hasAnyPrefix(sentence, relatedLabels):
		_, tail := spans.splitAt(offset)
		return isLabelledTeaser(sentence, tail)
	}
	return false
}

// isInsideQuotation protects reported speech: an official may well say "Follow us on Telegram".
func isInsideQuotation(text string, offset int) bool {
	first, _ := utf8.DecodeRuneInString(text[offset:])
	before := text[:offset]
	return strings.ContainsRune(`"«“„`, first) || strings.Count(before, `"`)%2 == 1 ||
		strings.Count(before, "«") > strings.Count(before, "»") || strings.Count(before, "“") > strings.Count(before, "”")
}

// isLabelledTeaser reports whether a related label is followed by a colon and a headline, or is itself a link.
func isLabelledTeaser(sentence string, spans line) bool {
	label, headline, _ := strings.Cut(sentence, ":")
	if !slices.Contains(relatedLabels, normalizeLabel(label)) && !hasAnyPrefix(label, relatedLabelPrefixes) {
		return false
	}
	isHeadline := headline != "" && !strings.HasSuffix(headline, ".")
	return isHeadline || getLinkRatio(spans) >= minTeaserLinkRatio
}

// isRelatedLabel reports whether text is nothing but the label of a "read also" block.
func isRelatedLabel(text string) bool {
	if utf8.RuneCountInString(text) > maxLabelLength {
		return false
	}
	label := normalizeLabel(text)
	return slices.Contains(relatedLabels, label) || (hasAnyPrefix(label, relatedLabelPrefixes) && strings.HasSuffix(text, ":"))
}

func isInterfaceLabel(text string) bool {
	return utf8.RuneCountInString(text) <= maxLabelLength && slices.Contains(interfaceLabels, normalizeLabel(text))
}

func normalizeLabel(text string) string {
	return strings.TrimRightFunc(normalizePhrase(text), isNotLetter)
}

// normalizePhrase lower-cases text and removes the arrows and emoji that outlets put before a notice.
func normalizePhrase(text string) string {
	return strings.Map(func(character rune) rune {
		switch character {
		case '’', 'ʼ':
			return '\''
		case '\u00a0':
			return ' '
		}
		return unicode.ToLower(character)
	}, strings.TrimLeftFunc(text, func(character rune) bool { return isNotLetter(character) && character != '©' }))
}

func isNotLetter(character rune) bool {
	return !unicode.IsLetter(character) && !unicode.IsDigit(character)
}

func replaceNonLetter(character rune) rune {
	if isNotLetter(character) {
		return ' '
	}
	return character
}

func hasAnyPrefix(text string, prefixes []string) bool {
	return slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(text, prefix) })
}

func containsAny(text string, parts []string) bool {
	return text != "" && slices.ContainsFunc(parts, func(part string) bool { return strings.Contains(text, part) })
}
