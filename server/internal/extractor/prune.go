package extractor

import (
	"net/url"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/sanitizer"
)

// Shares of a page's running text from which an element is taken to wrap the article.
const (
	// minWrapperShare applies to a misleading name, such as class="page has-sidebar".
	minWrapperShare = 0.4
	// minHiddenWrapperShare applies to a page that stays hidden until its scripts have run. It is
	// above one half, because some pages hold a hidden copy of the article for search engines.
	minHiddenWrapperShare = 0.8
)

// Class and id words in the form that htmlnode.GetNameWords returns.
var (
	// layoutNames mark the parts of a page around an article. Feed bodies have none of them, so
	// they are not among the sanitizer's boilerplate names.
	layoutNames = []string{
		"-byline", "-author-", "-authors-", "-bio-", "-dateline-", "-timestamp-", "-date-", "-time-", "-meta-", "-metadata-",
		"-tags-", "-toolbar-", "-tools-", "-nav-", "-navigation-", "-menu-", "-pagination-", "-sidebar-", "-footer-", "-copyright-",
		"-cookie-", "-cookies-", "-consent-", "-gdpr-", "-modal-", "-popup-", "-tooltip-", "-hovercard-",
		"-disclaimer-", "-disclosure-", "-cta-", "-rating-", "-poll-", "-login-", "-rail-", "-nocontent-", "-noprint-", "-no-print-",
	}
	commentNames = []string{"-comment-", "-comments-", "-commentlist-", "-disqus-"}
	layoutRoles  = []string{"navigation", "complementary", "contentinfo", "dialog", "alertdialog", "search", "menu", "toolbar", "tooltip"}
)

// pruneDocument removes what is marked up as something other than article content, so that it
// neither attracts the score nor stays in the body.
func pruneDocument(root *html.Node, baseURL *url.URL) {
	removeNodes(findOutermost(root, func(node *html.Node) bool { return isInvisible(node, baseURL) }))
	// Comments go first, because a long thread would outweigh the article's own wrapper.
	removeNodes(findOutermost(root, func(node *html.Node) bool {
		return containsAny(htmlnode.GetNameWords(node), commentNames) && !hasArticleMarkup(node)
	}))
	removePeripheralElements(root, sanitizer.IsHidden, minHiddenWrapperShare)
	removePeripheralElements(root, func(node *html.Node) bool { return isPeripheral(node, baseURL) }, minWrapperShare)
}

// removePeripheralElements removes the matching elements, except those that wrap the article: they
// hold more than minShare of the page's running text, or its headline or declared body.
func removePeripheralElements(root *html.Node, isMatch func(*html.Node) bool, minShare float64) {
	lengths := measureText(root, nil)
	removeNodes(findOutermost(root, func(node *html.Node) bool {
		if !isMatch(node) {
			return false
		}
		share := float64(lengths[node].prose) / float64(max(lengths[root].prose, 1))
		if share > minShare || (share > 0 && !sanitizer.IsHidden(node) && hasArticleMarkup(node)) {
			// Readability and the sanitizer would reject the wrapper for the same misleading attributes.
			node.Attr = nil
			return false
		}
		return true
	}))
}

func isInvisible(node *html.Node, baseURL *url.URL) bool {
	switch node.DataAtom {
	case atom.Script:
		return sanitizer.FindEmbedURL(node, baseURL) == ""
	case atom.Head, atom.Style, atom.Svg, atom.Template, atom.Select, atom.Textarea:
		return true
	}
	return false
}

func isPeripheral(node *html.Node, baseURL *url.URL) bool {
	switch node.DataAtom {
	case atom.Nav, atom.Footer, atom.Dialog, atom.Aside:
		// A quotation names its author in a footer.
		return node.Parent.DataAtom != atom.Blockquote
	}
	if htmlnode.IsInSentence(node) {
		return isLinkPopup(node)
	}
	nameWords := htmlnode.GetNameWords(node)
	if strings.Contains(nameWords, "-social-") && !hasEmbeddedContent(node, baseURL) {
		return true
	}
	return isLinkPopup(node) || sanitizer.HasBoilerplateName(nameWords) || slices.Contains(layoutRoles, htmlnode.GetAttribute(node, "role")) ||
		(containsAny(nameWords, layoutNames) && !sanitizer.IsCaption(node))
}

// isLinkPopup finds the card that a style sheet shows over a linked name: an inline element
// right after the link, with a picture and further links.
func isLinkPopup(node *html.Node) bool {
	return node.DataAtom == atom.Span && node.PrevSibling != nil && node.PrevSibling.DataAtom == atom.A &&
		htmlnode.FindDescendant(node, atom.Img) != nil && htmlnode.FindDescendant(node, atom.A) != nil
}

func hasArticleMarkup(node *html.Node) bool {
	isArticlePart := func(node *html.Node) bool {
		return node.DataAtom == atom.H1 || node.DataAtom == atom.Main || node.DataAtom == atom.Body ||
			htmlnode.GetAttribute(node, "itemprop") == "articleBody"
	}
	return isArticlePart(node) || len(findOutermost(node, isArticlePart)) > 0
}

func containsAny(text string, parts []string) bool {
	return text != "" && slices.ContainsFunc(parts, func(part string) bool { return strings.Contains(text, part) })
}
