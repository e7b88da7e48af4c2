package sanitizer

import (
	"regexp"
	"slices"
	"unicode/utf8"

	"golang.org/x/net/html/atom"

	"hortai/server/internal/plaintext"
)

// maxDetailLength is the longest line that can be a byline, a date or a counter.
const maxDetailLength = 100

var (
	// detailPattern matches a time, a date, a byline, a reading time or a list of tags.
	detailPattern = regexp.MustCompile(`(?i)\d:\d\d|\b20\d\d\b|^\d+$|^https?://|` +
		`^(by|written by|posted|published|updated|last updated|tags|topics|filed under|автор|авторка|автори|авторы|текст|` +
		`теги|теми|темы|мітки|опубліковано|опубликовано|оновлено|обновлено)[\s:]|\d+ (min|хв|мин)`)
	// sourcePattern matches the label of a citation.
	sourcePattern = regexp.MustCompile(`(?i)^(джерел|источник|source|за матеріалами|по материалам)`)
)

// TrimPageDetails returns the body without the lines that a page prints before and after its
// article: byline, date, section, counters and tags.
func (body Body) TrimPageDetails() Body {
	blocks := trimLeadingDetails(slices.Clone(body.blocks))
	for len(blocks) > 0 && (isPageDetail(blocks[len(blocks)-1]) || blocks[len(blocks)-1].isHeading()) {
		blocks = blocks[:len(blocks)-1]
	}
	return Body{blocks: blocks}
}

// trimLeadingDetails removes the details among the blocks before the first running text.
func trimLeadingDetails(blocks []block) []block {
	textIndex := slices.IndexFunc(blocks, func(current block) bool {
		return !current.isHeading() && utf8.RuneCountInString(current.getText()) > maxDetailLength
	})
	if textIndex < 0 {
		return blocks
	}
	return slices.Concat(slices.DeleteFunc(blocks[:textIndex:textIndex], isPageDetail), blocks[textIndex:])
}

func isPageDetail(current block) bool {
	if (current.element != atom.P && !current.isList()) || current.isEmbed {
		return false
	}
	text := current.getText()
	if sourcePattern.MatchString(text) || plaintext.EndsWithPunctuation(text) {
		return false
	}
	return current.getLinkRatio() >= minTeaserLinkRatio || (utf8.RuneCountInString(text) <= maxDetailLength && detailPattern.MatchString(text))
}
