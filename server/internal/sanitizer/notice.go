package sanitizer

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"hortai/server/internal/plaintext"
)

const (
	// maxNoticeLength bounds what one phrase can remove, so that it never takes a long editorial passage.
	maxNoticeLength = 400
	// openingLength is at most the length of the shortest word stem among the phrases.
	openingLength = 5
)

var noticeOpenings = collectOpenings(slices.Concat(noticePrefixes, appealVerbs, appealLeadIns, footerPrefixes, relatedLabels))

// removeNotice cuts a line at the first sentence that starts a "read also" link, an appeal or a footer.
func removeNotice(spans line, text string) line {
	for _, offset := range plaintext.FindSentenceStarts(text) {
		if isLongerThan(text[offset:], maxNoticeLength) || !hasNoticeOpening(text[offset:]) || !isNotice(spans, text, offset) {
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

// isLongerThan counts characters only when the size in bytes leaves the answer open.
func isLongerThan(text string, length int) bool {
	return len(text) > length && (len(text) > length*utf8.UTFMax || utf8.RuneCountInString(text) > length)
}

func isLeadIn(text string) bool {
	return !isLongerThan(text, maxHeadlineLength) && (strings.HasSuffix(text, "?") || strings.HasSuffix(text, "!"))
}

// hasNoticeOpening is the fast path that rules out nearly every sentence by its first letters.
func hasNoticeOpening(sentence string) bool {
	return noticeOpenings[getOpening(sentence)]
}

// getOpening returns the first letters of the first word of phrase, in lower case.
func getOpening(phrase string) (opening [openingLength]rune) {
	length := 0
	for _, character := range strings.TrimLeftFunc(phrase, isPhrasePadding) {
		if length == openingLength || isNotLetter(character) {
			break
		}
		opening[length] = unicode.ToLower(character)
		length++
	}
	return opening
}

func collectOpenings(phrases []string) map[[openingLength]rune]bool {
	openings := map[[openingLength]rune]bool{}
	for _, phrase := range phrases {
		openings[getOpening(phrase)] = true
	}
	return openings
}

func isNotice(spans line, text string, offset int) bool {
	if isInsideQuotation(text, offset) {
		return false
	}
	sentence := normalizePhrase(text[offset:])
	if hasAnyPrefix(sentence, noticePrefixes) || isAppeal(sentence) {
		return true
	}
	if hasAnyPrefix(sentence, relatedLabels) {
		_, tail := spans.splitAt(offset)
		return isLabelledTeaser(sentence, tail)
	}
	return hasAnyPrefix(sentence, footerPrefixes) && plaintext.ContainsAny(sentence, footerPhrases)
}

func isAppeal(sentence string) bool {
	words := " " + strings.Map(replaceNonLetter, sentence) + " "
	if plaintext.ContainsAny(words, editorialWords) {
		return false
	}
	return (hasAnyPrefix(sentence, appealVerbs) && plaintext.ContainsAny(words, appealObjects)) ||
		(hasAnyPrefix(sentence, appealLeadIns) && lateAppealPattern.MatchString(sentence))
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

func normalizeLabel(text string) string {
	return strings.TrimRightFunc(normalizePhrase(text), isNotLetter)
}

// normalizePhrase lower-cases text and removes the arrows and emoji that outlets put before a notice.
func normalizePhrase(text string) string {
	return strings.Map(func(character rune) rune {
		if character == '’' || character == 'ʼ' {
			return '\''
		}
		return unicode.ToLower(character)
	}, strings.TrimLeftFunc(text, isPhrasePadding))
}

func isPhrasePadding(character rune) bool {
	return isNotLetter(character) && character != '©'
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
