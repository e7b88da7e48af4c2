package htmlnode

import (
	"fmt"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

const (
	// maxTagCount is several times what a heavy news page needs.
	maxTagCount = 50_000
	// maxCopyCount limits the elements that the parser adds to those that the markup spells out.
	maxCopyCount = 200_000
)

// formattingElements are those that the HTML parser reopens in every later block until they are
// closed. It reopens a link too, but never more than one.
var formattingElements = []atom.Atom{
	atom.B, atom.Big, atom.Code, atom.Em, atom.Font, atom.I, atom.S, atom.Small, atom.Strike, atom.Strong, atom.Tt, atom.U,
}

// CheckSize returns an error for markup whose tree would take too much memory. It builds no tree.
func CheckSize(markup string) error {
	tagCount := strings.Count(markup, "<")
	if tagCount > maxTagCount {
		return fmt.Errorf("more than %d tags", maxTagCount)
	}
	// Most markup has too few tags to reach the limit, even if each were copied at every other.
	if tagCount*tagCount/2 > maxCopyCount && hasTooManyCopies(markup) {
		return fmt.Errorf("unclosed formatting tags would be copied more than %d times", maxCopyCount)
	}
	return nil
}

// hasTooManyCopies counts identical unclosed tags once, since the parser keeps only three of them.
func hasTooManyCopies(markup string) bool {
	unclosedTags := map[atom.Atom][]string{}
	unclosedCount, copyCount := 0, 0
	tokenizer := html.NewTokenizer(strings.NewReader(markup))
	for copyCount <= maxCopyCount {
		tokenType := tokenizer.Next()
		if tokenType == html.ErrorToken {
			return false
		}
		name, _ := tokenizer.TagName()
		if name == nil {
			continue
		}
		copyCount += unclosedCount
		element := atom.Lookup(name)
		if !slices.Contains(formattingElements, element) {
			continue
		}
		tags, tag := unclosedTags[element], string(tokenizer.Raw())
		switch {
		case tokenType != html.EndTagToken && !slices.Contains(tags, tag):
			unclosedTags[element] = append(tags, tag)
			unclosedCount++
		case tokenType == html.EndTagToken && len(tags) > 0:
			unclosedTags[element] = tags[:len(tags)-1]
			unclosedCount--
		}
	}
	return true
}
