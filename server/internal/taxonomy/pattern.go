package taxonomy

import (
	"fmt"
	"math"
	"strings"
	"unicode/utf8"
)

const (
	// inflectionMarker after a stem accepts one grammatical ending, or none.
	inflectionMarker = '~'
	// wildcardMarker after a stem accepts any letters.
	wildcardMarker = '*'
	// literalMarker after a word disables letter merging, for a word such as «Крим» that folds like «крім».
	literalMarker = '!'
	// minWildcardStemLength rejects stems that would match a large share of all words.
	minWildcardStemLength = 3
)

// inflectionalEndings holds the folded noun and adjective endings of Ukrainian and Russian, and English plurals.
var inflectionalEndings = buildEndingSet(`
	а я у ю е о і й ою ею ом ем ові еві ів ей ам ям ами ями ах ях ов ев ой
	ий ого ому им ім их ими ая ую ое ые его ему ьої ої
	s es`)

func buildEndingSet(endings string) map[string]bool {
	endingSet := map[string]bool{"": true}
	for ending := range strings.FieldsSeq(endings) {
		endingSet[foldWord(ending)] = true
	}
	return endingSet
}

// wordPattern matches one word.
type wordPattern struct {
	source        string
	stem          string
	marker        rune
	minLetterCase letterCase
}

// pattern matches consecutive words. docs/taxonomy.md describes the syntax.
type pattern []wordPattern

func parsePattern(source string) (pattern, error) {
	var words pattern
	for _, field := range strings.Fields(strings.ReplaceAll(source, "-", " ")) {
		word, err := parseWordPattern(field)
		if err != nil {
			return nil, fmt.Errorf("pattern %q: %w", source, err)
		}
		words = append(words, word)
	}
	if len(words) == 0 {
		return nil, fmt.Errorf("pattern %q has no word", source)
	}
	return words, nil
}

func parseWordPattern(source string) (wordPattern, error) {
	stem, marker := source, rune(0)
	if last := rune(source[len(source)-1]); last == inflectionMarker || last == wildcardMarker || last == literalMarker {
		stem, marker = source[:len(source)-1], last
	}
	tokens := tokenize(stem, math.MaxInt)
	if len(tokens) != 1 || tokens[0].source != trimPossessive(stem) || tokens[0].folded == "" {
		return wordPattern{}, fmt.Errorf("word %q must be letters and digits, with an optional ~, * or ! marker", source)
	}
	if marker == wildcardMarker && utf8.RuneCountInString(stem) < minWildcardStemLength {
		return wordPattern{}, fmt.Errorf("stem %q needs at least %d characters before *", stem, minWildcardStemLength)
	}
	return wordPattern{source: tokens[0].source, stem: tokens[0].folded, marker: marker, minLetterCase: tokens[0].letterCase}, nil
}

func (p wordPattern) matchesToken(word token) bool {
	ending, hasStem := strings.CutPrefix(word.folded, p.stem)
	if !hasStem || word.letterCase < p.minLetterCase {
		return false
	}
	switch p.marker {
	case wildcardMarker:
		return true
	case inflectionMarker:
		return inflectionalEndings[ending]
	case literalMarker:
		return strings.EqualFold(word.source, p.source)
	default:
		return ending == ""
	}
}

// matchesPrefix reports whether tokens start with the pattern.
func (p pattern) matchesPrefix(tokens []token) bool {
	if len(tokens) < len(p) {
		return false
	}
	for index, word := range p {
		if !word.matchesToken(tokens[index]) || (index > 0 && tokens[index].isAfterPunctuation) {
			return false
		}
	}
	return true
}
