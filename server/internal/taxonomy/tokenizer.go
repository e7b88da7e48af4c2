package taxonomy

import (
	"math"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// letterCase is ordered: a word satisfies a pattern whose letterCase is not greater than its own.
type letterCase int

const (
	lowerCase letterCase = iota
	titleCase
	upperCase
)

// token is one word of a text.
type token struct {
	// source is the word as written.
	source string
	// folded is the spelling in which words are compared; see foldWord.
	folded     string
	letterCase letterCase
	// isAfterPunctuation prevents a phrase from matching across a clause or sentence boundary.
	isAfterPunctuation bool
}

// articleText is the part of an article that the classifier and the dictionary read.
type articleText struct {
	title []token
	lead  []token
}

func tokenizeArticle(title, summary, bodyText string) articleText {
	lead := tokenize(summary, maxWordCount)
	return articleText{
		title: tokenize(title, maxWordCount),
		lead:  append(lead, tokenize(bodyText, maxWordCount-len(lead))...),
	}
}

// tokenize returns the first wordLimit words of text. A hyphen separates words; an apostrophe does not.
func tokenize(text string, wordLimit int) []token {
	var tokens []token
	for len(tokens) < wordLimit {
		start := strings.IndexFunc(text, isAlphanumeric)
		if start < 0 {
			break
		}
		end := len(text)
		if length := strings.IndexFunc(text[start:], isWordBoundary); length >= 0 {
			end = start + length
		}
		word := trimPossessive(text[start:end])
		tokens = append(tokens, token{
			source:             word,
			folded:             foldWord(word),
			letterCase:         detectLetterCase(word),
			isAfterPunctuation: len(tokens) == 0 || isClauseBoundary(text[:start]),
		})
		text = text[end:]
	}
	return tokens
}

// foldPhrase returns the folded words of text, separated by single spaces.
func foldPhrase(text string) string {
	var words []string
	for _, word := range tokenize(text, math.MaxInt) {
		words = append(words, word.folded)
	}
	return strings.Join(words, " ")
}

// foldWord lower-cases word and merges the letters that distinguish Ukrainian from Russian spelling,
// so that one stem («політи») serves both languages («политика»).
func foldWord(word string) string {
	word = strings.ToLower(norm.NFC.String(word))
	if strings.ContainsFunc(word, isCyrillic) {
		word = strings.Map(replaceLatinHomoglyph, word)
	}
	return strings.Map(foldLetter, word)
}

func foldLetter(letter rune) rune {
	switch letter {
	case 'і', 'ї', 'ы':
		return 'и'
	case 'є', 'э', 'ё':
		return 'е'
	case 'ґ':
		return 'г'
	case 'ь', 'ъ', '\'', '’', 'ʼ', softHyphen, stressMark:
		return -1
	}
	return letter
}

const (
	softHyphen = '\u00ad'
	stressMark = '\u0301'
)

// cyrillicByLatinHomoglyph repairs mixed-script words, such as «Суспільство» typed with a Latin c.
// The letters b, h, m and t are homoglyphs in upper case only.
var cyrillicByLatinHomoglyph = map[rune]rune{
	'a': 'а', 'b': 'в', 'c': 'с', 'e': 'е', 'h': 'н', 'i': 'і', 'ï': 'ї', 'k': 'к',
	'm': 'м', 'o': 'о', 'p': 'р', 't': 'т', 'x': 'х', 'y': 'у',
}

func replaceLatinHomoglyph(letter rune) rune {
	if isCyrillic(letter) {
		return letter
	}
	if cyrillic, isHomoglyph := cyrillicByLatinHomoglyph[letter]; isHomoglyph {
		return cyrillic
	}
	return letter
}

// trimPossessive removes an English possessive and a closing single quotation mark.
func trimPossessive(word string) string {
	word = strings.TrimRight(word, "'’")
	return strings.TrimSuffix(strings.TrimSuffix(word, "'s"), "’s")
}

func detectLetterCase(word string) letterCase {
	firstLetter, _ := utf8.DecodeRuneInString(word)
	switch {
	case !unicode.IsUpper(firstLetter):
		return lowerCase
	case strings.ContainsFunc(word, unicode.IsLower):
		return titleCase
	default:
		return upperCase
	}
}

// isClauseBoundary reports whether the text between two words ends a clause. The period inside "U.S" does not.
func isClauseBoundary(separator string) bool {
	return strings.ContainsAny(separator, ",;:!?—") || strings.Contains(separator, ". ")
}

func isCyrillic(character rune) bool {
	return 'Ѐ' <= character && character <= 'ӿ'
}

func isAlphanumeric(character rune) bool {
	return isCyrillic(character) || unicode.IsLetter(character) || unicode.IsDigit(character)
}

func isWordBoundary(character rune) bool {
	return !isAlphanumeric(character) &&
		character != '\'' && character != '’' && character != softHyphen && !unicode.Is(unicode.Mn, character)
}
