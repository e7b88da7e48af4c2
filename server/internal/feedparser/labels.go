package feedparser

import (
	"net/url"
	"slices"
	"strings"

	"github.com/mmcdole/gofeed"

	"hortai/server/internal/plaintext"
)

// How outlets mark paid items. A bare «Реклама» category is absent on purpose: media and business
// outlets file their own reporting about advertising under it.
var (
	paidCategories = []string{
		"пресрелізи", "прес-релізи", "пресреліз", "прес-реліз", "промо", "новини компаній", "матеріали партнерів",
		"партнерський матеріал", "партнерські матеріали", "новини партнерів", "на правах реклами",
		"пресс-релизы", "пресс-релиз", "новости компаний", "материалы партнеров", "партнерский материал",
		"новости партнеров", "на правах рекламы",
		"press releases", "press release", "promo", "promoted", "sponsored", "sponsored content", "partner content", "advertorial",
	}
	paidPathSegments = []string{"promo", "promoted", "press-release", "press-releases", "sponsored", "advertorial"}
	paidTitleMarks   = []string{"реклама", "промо", "на правах реклами", "на правах рекламы", "sponsored", "promo"}
)

func listCategories(source *gofeed.Item) []string {
	var categories []string
	for _, category := range source.Categories {
		if category = plaintext.Clean(category); category != "" {
			categories = append(categories, category)
		}
	}
	return categories
}

func listTags(source *gofeed.Item) []string {
	var tags []string
	for _, list := range listElementValues(source, "tags", "tag", "keywords") {
		tags = append(tags, plaintext.SplitKeywords(list)...)
	}
	return tags
}

func isPaid(item Item, link *url.URL) bool {
	for _, label := range slices.Concat(item.Categories, item.Tags) {
		if slices.Contains(paidCategories, strings.ToLower(label)) {
			return true
		}
	}
	// The last segment is the article's own slug, not a section.
	segments := strings.Split(strings.Trim(link.Path, "/"), "/")
	for _, section := range segments[:len(segments)-1] {
		if slices.Contains(paidPathSegments, section) {
			return true
		}
	}
	return hasPaidTitleMark(item.Title)
}

// hasPaidTitleMark finds a mark in brackets, as in "[Sponsored] …" or "… (реклама)".
func hasPaidTitleMark(title string) bool {
	if !strings.ContainsAny(title, "([") {
		return false
	}
	title = strings.ToLower(title)
	return slices.ContainsFunc(paidTitleMarks, func(mark string) bool {
		return strings.Contains(title, "("+mark+")") || strings.Contains(title, "["+mark+"]")
	})
}
