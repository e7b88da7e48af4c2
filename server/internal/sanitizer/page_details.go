package sanitizer

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/html/atom"

	"hortai/server/internal/plaintext"
)

const (
	// maxDetailLength is the longest line that can be a byline, a date or a counter.
	maxDetailLength = 100
	maxTagWordCount = 3
)

var (
	detailPattern = regexp.MustCompile(`(?i)` + strings.Join([]string{
		// A date with a time. A time alone may be a line of a schedule.
		`\b20\d\d\b.{0,10}\d:\d\d|\d:\d\d.{0,35}\b20\d\d\b`,
		// A line that is only a date, a counter, an address or a reading time.
		`^(\pL+,? )?(\d{1,2}[ ./](\pL+,?|\d\d)[ ./]|\pL+\.? \d{1,2}, )20\d\d$|^\d+$|^https?://\S+$|^\d+ (min read|хв читання|мин чтения)`,
		// A date without a year.
		`^\d\d? (січня|лютого|березня|квітня|травня|червня|липня|серпня|вересня|жовтня|листопада|грудня)(,? \d\d?:\d\d)?$`,
		// A label.
		`^(by|written by|posted|published|updated|last updated|filed under|автор|авторка|автори|авторы|опубліковано|опубликовано|оновлено|обновлено)[\s:]`,
		`^(кількість показів|кількість переглядів|переглядів|перегляди|количество показов|просмотров|просмотры|views|post views):? [\d ]+$`,
		`^(tags|topics|текст|теги|теми|темы|мітки):`,
	}, "|"))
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
		return !current.isHeading() && isLongerThan(current.getText(), maxDetailLength)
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
	return isTagList(current) || (!isLongerThan(text, maxDetailLength) && detailPattern.MatchString(text))
}

// isTagList reports whether a block is only links with short names, as tags and sections are.
func isTagList(current block) bool {
	return current.getLinkRatio() >= minTeaserLinkRatio && !slices.ContainsFunc(slices.Concat(collectLines(current)...), func(link span) bool {
		return len(strings.Fields(link.text)) > maxTagWordCount
	})
}
