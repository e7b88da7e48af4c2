package sanitizer

import (
	"net/url"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/plaintext"
)

const (
	// minJoinedSentenceCount is how many missing spaces after a full stop show that tags were stripped.
	minJoinedSentenceCount = 3
	// A brand such as "ПриватБанк" is two capitalized words of middling length; a subheading joined
	// to the next paragraph usually ends in a longer word or is followed by a shorter one.
	maxBrandPrefixLength = 8
	minBrandSuffixLength = 4
)

var (
	tagPattern      = regexp.MustCompile(`(?i)<(/[a-z][a-z0-9]*\s*>|(p|br|hr|li|div)\s*/?>|[a-z][a-z0-9]*\s[^<>]*=|!--)`)
	blockTagPattern = regexp.MustCompile(`(?i)<(p|br|div)[\s/>]`)

	joinedSentencePattern = regexp.MustCompile(`([\p{L}\d)"»”]{2}[.!?…]["»”]?|\p{Ll}:)(["«“]?\p{Lu}[\p{Ll} ]|\p{Lu}{2}|\d{1,2} \p{Ll})`)
	joinedWordPattern     = regexp.MustCompile(`\p{Cyrillic}+\p{Ll}\p{Lu}\p{Cyrillic}*`)
)

// parseBlocks reads a feed element, which may hold HTML, escaped HTML or plain text.
func parseBlocks(fragment string, baseURL *url.URL) []block {
	if !containsTag(fragment) {
		fragment = plaintext.DecodeEntities(fragment)
	}
	converter := converter{baseURL: baseURL}
	if containsTag(fragment) {
		converter.newlineMode = newlineIsSpace
		if !blockTagPattern.MatchString(fragment) {
			converter.newlineMode = newlineEndsParagraph
		}
		// The only error is nesting deeper than the parser's limit, which leaves no nodes and so no body.
		nodes, _ := html.ParseFragment(strings.NewReader(fragment), &html.Node{Type: html.ElementNode, Data: "div", DataAtom: atom.Div})
		for _, node := range nodes {
			converter.convertNode(node)
		}
	} else {
		converter.newlineMode = newlineEndsParagraph
		converter.convertText(separateJoinedParagraphs(fragment))
	}
	converter.endParagraph()
	return converter.blocks
}

func containsTag(fragment string) bool {
	offset := strings.IndexByte(fragment, '<')
	return offset >= 0 && tagPattern.MatchString(fragment[offset:])
}

// separateJoinedParagraphs restores the paragraphs of text whose tags an outlet stripped without
// leaving a space, as in "…у Стамбулі.Під час переговорів…".
func separateJoinedParagraphs(text string) string {
	if countJoinedSentences(text) < minJoinedSentenceCount {
		return text
	}
	text = joinedSentencePattern.ReplaceAllString(text, "$1\n\n$2")
	return joinedWordPattern.ReplaceAllStringFunc(text, separateJoinedWords)
}

func countJoinedSentences(text string) int {
	count := 0
	for {
		before, after, isFound := strings.Cut(text, ".")
		if !isFound {
			return count
		}
		previous, _ := utf8.DecodeLastRuneInString(before)
		next, _ := utf8.DecodeRuneInString(after)
		if unicode.IsLower(previous) && unicode.IsUpper(next) {
			count++
		}
		text = after
	}
}

func separateJoinedWords(word string) string {
	letters := []rune(word)
	for index := 1; index < len(letters); index++ {
		if !unicode.IsLower(letters[index-1]) || !unicode.IsUpper(letters[index]) {
			continue
		}
		isUnit := index < 3 // "кВт", "єВідновлення"
		isBrand := unicode.IsUpper(letters[0]) && index <= maxBrandPrefixLength && len(letters)-index >= minBrandSuffixLength
		if !isUnit && !isBrand {
			return string(letters[:index]) + "\n\n" + string(letters[index:])
		}
	}
	return word
}
