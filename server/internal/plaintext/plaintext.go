// Package plaintext normalizes the text of titles, summaries and paragraphs.
package plaintext

import (
	"html"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// maxEscapeDepth covers a CMS that escapes text which an editor had already pasted escaped.
const maxEscapeDepth = 2

const minCutLineLength = 40

var (
	// Only terminated references are decoded: html.UnescapeString alone turns "a&copy=1" into "a©=1".
	entityPattern        = regexp.MustCompile(`&(#\d+|#[xX][0-9a-fA-F]+|[a-zA-Z][a-zA-Z0-9]+);`)
	closingTagPattern    = regexp.MustCompile(`(?i)</[a-z][a-z0-9]*>|<br\s*/?>|<img\s`)
	separatingTagPattern = regexp.MustCompile(`(?i)</?(br|p|div|h[1-6])(\s[^<>]*)?/?>`)
	inlineTagPattern     = regexp.MustCompile(
		`(?i)</?(a|b|i|u|s|em|strong|span|font|mark|small|big|sub|sup|nobr|img|code|cite|abbr)(\s[^<>]*)?/?>`)
)

// Clean converts a title-like value to one line of text. It decodes entities and removes
// formatting tags, but keeps angle brackets that are part of the text, as in "<Dynamo> won".
func Clean(value string) string {
	value = DecodeEntities(value)
	if strings.Contains(value, "<") && closingTagPattern.MatchString(value) {
		value = inlineTagPattern.ReplaceAllString(separatingTagPattern.ReplaceAllString(value, " "), "")
	}
	return norm.NFC.String(strings.Trim(CollapseWhitespace(value), " "))
}

// DecodeEntities replaces character references, including ones that were escaped twice.
func DecodeEntities(text string) string {
	for depth := 0; depth < maxEscapeDepth && strings.Contains(text, "&"); depth++ {
		text = entityPattern.ReplaceAllStringFunc(text, html.UnescapeString)
	}
	return text
}

// CollapseWhitespace replaces each run of whitespace, no-break spaces included, with one space.
// It drops invalid bytes and invisible characters.
func CollapseWhitespace(text string) string {
	isAfterSpace := false
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			if isAfterSpace {
				return -1
			}
			isAfterSpace = true
			return ' '
		case isInvisible(character):
			return -1
		default:
			isAfterSpace = false
			return character
		}
	}, text)
}

func isInvisible(character rune) bool {
	switch character {
	case utf8.RuneError, '\u00ad', '\u200b', '\u2060', '\ufeff', '\ufffc', '\ufffe', '\uffff':
		return true
	}
	return unicode.IsControl(character)
}

// Truncate shortens text to at most maxLength characters. It cuts after a sentence when one ends
// in the second half, and otherwise after a word, adding an ellipsis.
func Truncate(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	head := string([]rune(text)[:maxLength-1])
	for _, offset := range slices.Backward(FindSentenceStarts(head)) {
		if offset > len(head)/2 {
			return strings.TrimSpace(head[:offset])
		}
	}
	if offset := strings.LastIndexByte(head, ' '); offset > len(head)/2 {
		head = head[:offset]
	}
	return strings.TrimRight(head, " ,;:-–—") + "…"
}

// FindSentenceStarts returns the byte offset of each sentence of text, starting with 0.
func FindSentenceStarts(text string) []int {
	offsets := []int{0}
	for index := 1; index+2 < len(text); index++ {
		if text[index+1] != ' ' || (text[index] != '.' && text[index] != '!' && text[index] != '?') {
			continue
		}
		previous, _ := utf8.DecodeLastRuneInString(text[:index])
		next, _ := utf8.DecodeRuneInString(text[index+2:])
		isInitial := text[index] == '.' && unicode.IsUpper(previous) && endsWithOneLetterWord(text[:index])
		if !isInitial && !unicode.IsLower(next) && !unicode.IsDigit(next) {
			offsets = append(offsets, index+2)
		}
	}
	return offsets
}

func endsWithOneLetterWord(text string) bool {
	return utf8.RuneCountInString(text[len(strings.TrimRightFunc(text, unicode.IsLetter)):]) == 1
}

// EndsWithPunctuation reports whether text ends like a sentence or a lead-in, which headlines and labels do not.
func EndsWithPunctuation(text string) bool {
	last, _ := utf8.DecodeLastRuneInString(strings.TrimRight(text, `"'»”’) `))
	return strings.ContainsRune(".!?…:;。！？", last)
}

// EndsWithCut reports whether the last line of text is running text that stops at an ellipsis. A
// short line such as "The story is being updated…" is complete.
func EndsWithCut(text string) bool {
	lastLine := text[strings.LastIndexByte(text, '\n')+1:]
	return (strings.HasSuffix(text, "…") || strings.HasSuffix(text, "...")) &&
		(lastLine == text || utf8.RuneCountInString(lastLine) >= minCutLineLength)
}

// IsSameText reports whether two texts have the same, non-empty comparison key.
func IsSameText(first, second string) bool {
	// Most calls compare a title with a paragraph, which their lengths alone tell apart.
	if len(first) > 2*len(second) || len(second) > 2*len(first) {
		return false
	}
	key := GetComparisonKey(first)
	return key != "" && key == GetComparisonKey(second)
}

// GetComparisonKey returns the lower-case letters and digits of text, so that two spellings of
// one sentence compare equal whatever their quotation marks, dashes and spacing.
func GetComparisonKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

// SplitKeywords splits a comma-separated list into its cleaned, non-empty entries.
func SplitKeywords(list string) []string {
	var keywords []string
	for entry := range strings.FieldsFuncSeq(Clean(list), func(character rune) bool { return character == ',' || character == ';' }) {
		if keyword := strings.TrimSpace(entry); keyword != "" {
			keywords = append(keywords, keyword)
		}
	}
	return keywords
}

// ContainsAny reports whether text contains one of parts.
func ContainsAny(text string, parts []string) bool {
	return text != "" && slices.ContainsFunc(parts, func(part string) bool { return strings.Contains(text, part) })
}
