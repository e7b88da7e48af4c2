package sanitizer

import (
	"slices"
	"strings"
	"unicode"
)

const (
	// minJoinedSentenceCount is how many missing spaces after a sentence show that tags were stripped.
	minJoinedSentenceCount = 3
	// A name such as "ПриватБанк" is two capitalized words of middling length. A subheading joined
	// to the next paragraph usually ends in a longer word or is followed by a shorter one.
	maxNamePrefixLength = 8
	minNameSuffixLength = 4
	// maxUnitPrefixLength covers "кВт" and "єВідновлення".
	maxUnitPrefixLength = 2
)

// separateJoinedParagraphs restores the paragraphs of text whose tags an outlet stripped without
// leaving a space, as in "…у Стамбулі.Під час переговорів…".
func separateJoinedParagraphs(text string) string {
	if strings.Count(text, ".")-strings.Count(text, ". ") < minJoinedSentenceCount {
		return text
	}
	characters := []rune(text)
	var separated strings.Builder
	joinedSentenceCount, isQuoteOpen := 0, false
	for index, character := range characters {
		if before, after := characters[:index], characters[index:]; isSentenceJoin(before, after, isQuoteOpen) {
			joinedSentenceCount++
			separated.WriteString("\n\n")
			isQuoteOpen = false
		} else if isWordJoin(before, after) {
			separated.WriteString("\n\n")
		}
		separated.WriteRune(character)
		isQuoteOpen = isQuoteOpen != (character == '"')
	}
	if joinedSentenceCount < minJoinedSentenceCount {
		return text
	}
	return separated.String()
}

// isSentenceJoin reports whether before ends a sentence and after starts one. A straight quotation
// mark between the two belongs to the first if it closes a quotation, and otherwise to the second.
func isSentenceJoin(before, after []rune, isQuoteOpen bool) bool {
	if len(before) < 3 || len(after) < 2 {
		return false
	}
	if last := before[len(before)-1]; last == '»' || last == '”' || (last == '"' && !isQuoteOpen) {
		before = before[:len(before)-1]
	}
	if first := after[0]; first == '«' || first == '“' || (first == '"' && !isQuoteOpen) {
		after = after[1:]
	}
	// An upper-case letter or a space before the full stop means an initial, as in "В.Іваненко".
	mark, previous := before[len(before)-1], before[len(before)-2]
	if !strings.ContainsRune(".!?…:", mark) || previous == ' ' || (unicode.IsUpper(previous) && countTrailingLetters(before[:len(before)-1]) == 1) {
		return false
	}
	return unicode.IsUpper(after[0]) || (unicode.IsDigit(after[0]) && !unicode.IsDigit(previous) && mark == '.')
}

// isWordJoin reports whether a subheading without final punctuation ends between before and after.
func isWordJoin(before, after []rune) bool {
	if len(before) == 0 || !unicode.IsUpper(after[0]) || !unicode.IsLower(before[len(before)-1]) || !unicode.Is(unicode.Cyrillic, before[len(before)-1]) {
		return false
	}
	prefixLength := countTrailingLetters(before)
	hasLongSuffix := len(after) >= minNameSuffixLength && !slices.ContainsFunc(after[:minNameSuffixLength], isNotLetter)
	isName := prefixLength <= maxNamePrefixLength && unicode.IsUpper(before[len(before)-prefixLength]) && hasLongSuffix
	return prefixLength > maxUnitPrefixLength && !isName
}

// countTrailingLetters stops counting past maxNamePrefixLength, the longest length that is compared.
func countTrailingLetters(characters []rune) int {
	count := 0
	for count < len(characters) && count <= maxNamePrefixLength && unicode.IsLetter(characters[len(characters)-1-count]) {
		count++
	}
	return count
}
