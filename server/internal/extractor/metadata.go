package extractor

import (
	"cmp"
	"net/url"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
	"hortai/server/internal/weburl"
)

// metadata is what a page declares about itself, outside its article text.
type metadata struct {
	metaValues    map[string][]string // By the lower-case property, name or itemprop of a meta element.
	article       jsonObject          // The schema.org article, or nil.
	linkedData    []jsonObject
	documentTitle string
	headings      []string
	tagLinkTexts  []string
}

func readMetadata(root *html.Node) metadata {
	result := metadata{metaValues: map[string][]string{}, tagLinkTexts: listTagLinkTexts(root)}
	for node := range root.Descendants() {
		switch node.DataAtom {
		case atom.Meta:
			key := cmp.Or(htmlnode.GetAttribute(node, "property"), htmlnode.GetAttribute(node, "name"), htmlnode.GetAttribute(node, "itemprop"))
			if value := htmlnode.GetAttribute(node, "content"); value != "" {
				key = strings.ToLower(key)
				result.metaValues[key] = append(result.metaValues[key], value)
			}
		case atom.Script:
			if strings.EqualFold(htmlnode.GetAttribute(node, "type"), "application/ld+json") {
				result.linkedData = append(result.linkedData, parseLinkedData(htmlnode.GetText(node))...)
			}
		case atom.Title:
			result.documentTitle = cmp.Or(result.documentTitle, plaintext.Clean(htmlnode.GetText(node)))
		case atom.H1:
			result.headings = append(result.headings, plaintext.Clean(htmlnode.GetText(node)))
		}
	}
	result.article = findArticle(result.linkedData)
	return result
}

func (m metadata) getMetaValue(key string) string {
	if values := m.metaValues[key]; len(values) > 0 {
		return values[0]
	}
	return ""
}

// findTitle prefers a heading that a declared title contains, since declared titles often add the outlet's name.
func (m metadata) findTitle() string {
	declaredTitle := plaintext.Clean(cmp.Or(m.getMetaValue("og:title"), m.article.getString("headline"), m.documentTitle))
	declaredKey := plaintext.GetComparisonKey(declaredTitle)
	for _, heading := range m.headings {
		key := plaintext.GetComparisonKey(heading)
		if declaredKey == "" || (2*len(key) > len(declaredKey) && strings.Contains(declaredKey, key)) {
			return heading
		}
	}
	return declaredTitle
}

func (m metadata) findImageURL(baseURL *url.URL) string {
	references := slices.Concat(m.metaValues["og:image"], m.article.listStrings("image", "url"), m.metaValues["twitter:image"], m.metaValues["twitter:image:src"])
	for _, reference := range references {
		if imageURL := weburl.Resolve(baseURL, plaintext.DecodeEntities(reference)); weburl.IsContentImage(imageURL) {
			return imageURL
		}
	}
	return ""
}

func (m metadata) findSection() string {
	return plaintext.Clean(cmp.Or(m.getMetaValue("article:section"), m.article.getString("articleSection"), m.getMetaValue("articlesection")))
}

// isRestricted reports whether the page declares that its article is for subscribers.
func (m metadata) isRestricted() bool {
	return strings.EqualFold(m.article.getString("isAccessibleForFree"), "false") || m.getMetaValue("article:content_tier") == "locked"
}
