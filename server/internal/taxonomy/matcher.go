package taxonomy

import "unicode/utf8"

// matcher finds many patterns in one pass. Patterns are indexed by their first stem,
// so the cost of a search depends on the text's length and not on the number of patterns.
type matcher[Value any] struct {
	entriesByStem map[string][]matcherEntry[Value]
	maxStemLength int
}

type matcherEntry[Value any] struct {
	pattern pattern
	value   Value
}

// match is one occurrence of a pattern, over the token indexes from start up to but excluding end.
type match[Value any] struct {
	value      Value
	start, end int
}

func newMatcher[Value any]() *matcher[Value] {
	return &matcher[Value]{entriesByStem: map[string][]matcherEntry[Value]{}}
}

func (m *matcher[Value]) addPatterns(sources []string, value Value) error {
	for _, source := range sources {
		parsed, err := parsePattern(source)
		if err != nil {
			return err
		}
		stem := parsed[0].stem
		m.entriesByStem[stem] = append(m.entriesByStem[stem], matcherEntry[Value]{pattern: parsed, value: value})
		m.maxStemLength = max(m.maxStemLength, len(stem))
	}
	return nil
}

// findMatches returns every match, overlapping ones included, ordered by start.
func (m *matcher[Value]) findMatches(tokens []token) []match[Value] {
	var matches []match[Value]
	for start, word := range tokens {
		for offset, letter := range word.folded {
			if offset >= m.maxStemLength {
				break
			}
			for _, entry := range m.entriesByStem[word.folded[:offset+utf8.RuneLen(letter)]] {
				if entry.pattern.matchesPrefix(tokens[start:]) {
					matches = append(matches, match[Value]{value: entry.value, start: start, end: start + len(entry.pattern)})
				}
			}
		}
	}
	return matches
}

func (m match[Value]) contains(other match[Value]) bool {
	return m.start <= other.start && other.end <= m.end
}
