package extractor

import (
	"net/url"
	"slices"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/weburl"
)

const (
	// minTeaserCount tells a list of teasers from a part of an article that starts with a link.
	minTeaserCount = 3
	// minTeaserTitleLength tells a headline from the name of a section or an author.
	minTeaserTitleLength = 30
	// maxTeaserCardLength holds a headline, a date and a summary.
	maxTeaserCardLength = 500
)

// removeOtherArticles removes the text of other articles, which would outweigh a short news item:
// lists of teasers, and the articles that an endless page appends.
func removeOtherArticles(root *html.Node, baseURL *url.URL) {
	lengths := measureText(root, nil)
	removeAppendedArticles(root, lengths)
	removeTeaserCards(root, lengths, baseURL)
}

// removeAppendedArticles removes the siblings of the article element that have a headline of their own.
func removeAppendedArticles(root *html.Node, lengths textLengths) {
	articles := findOutermost(root, func(node *html.Node) bool {
		return node.DataAtom == atom.Article && lengths[node].prose > 0 && htmlnode.FindDescendant(node, atom.H1) != nil
	})
	if len(articles) < 2 {
		return
	}
	first := articles[0]
	removeNodes(slices.DeleteFunc(articles[1:], func(article *html.Node) bool { return article.Parent != first.Parent }))
}

func removeTeaserCards(parent *html.Node, lengths textLengths, baseURL *url.URL) {
	if isDeclaredBody(parent) {
		return
	}
	cards := slices.DeleteFunc(slices.Collect(parent.ChildNodes()), func(child *html.Node) bool { return !isTeaserCard(child, lengths, baseURL) })
	if len(cards) >= minTeaserCount {
		removeNodes(cards)
	}
	for child := range parent.ChildNodes() {
		removeTeaserCards(child, lengths, baseURL)
	}
}

// isTeaserCard reports whether node is a short box whose text follows a linked headline of the same site.
func isTeaserCard(node *html.Node, lengths textLengths, baseURL *url.URL) bool {
	isBox := node.DataAtom == atom.Div || node.DataAtom == atom.Article || node.DataAtom == atom.Li
	if !isBox || lengths[node].prose == 0 || lengths[node].total > maxTeaserCardLength {
		return false
	}
	for descendant := range node.Descendants() {
		if descendant.Type == html.TextNode && lengths[descendant].prose > 0 {
			return false
		}
		if descendant.DataAtom == atom.A && lengths[descendant].total >= minTeaserTitleLength {
			link := weburl.Resolve(baseURL, htmlnode.GetAttribute(descendant, "href"))
			return !htmlnode.IsInSentence(descendant) && weburl.GetSiteName(link) == weburl.GetSiteName(baseURL.String())
		}
	}
	return false
}
