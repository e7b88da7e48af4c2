package extractor

import (
	"net/url"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
	"hortai/server/internal/sanitizer"
)

const (
	// minWrapperShare and minDominantShare are shares of a page's running text: an element with
	// the first may wrap the article, and one with the second does.
	minWrapperShare  = 0.4
	minDominantShare = 0.8
	// maxPeripheralProseLength is the most running text that a box beside an article usually has.
	maxPeripheralProseLength = 2000
)

// Class and id words in the form that htmlnode.GetNameWords returns.
var (
	// layoutNames mark the parts of a page around an article. Feed bodies have none of them, so
	// they are not among the sanitizer's boilerplate names.
	layoutNames = []string{
		"-byline", "-author-", "-authors-", "-bio-", "-dateline-", "-timestamp-", "-date-", "-time-", "-meta-", "-metadata-",
		"-tags-", "-toolbar-", "-tools-", "-nav-", "-navigation-", "-menu-", "-pagination-", "-sidebar-", "-footer-", "-copyright-",
		"-cookie-", "-cookies-", "-consent-", "-gdpr-", "-modal-", "-popup-", "-tooltip-", "-hovercard-", "-vjs-", "-controls-",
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
		return plaintext.ContainsAny(htmlnode.GetNameWords(node), commentNames) && !isDeclaredBody(node) && !hasElement(node, isHeadlineOrMain)
	}))
	removeHiddenElements(root)
	removePeripheralElements(root, baseURL)
	removeOtherArticles(root, baseURL)
}

// removeHiddenElements reveals an article that stays hidden until scripts have run, and removes
// everything else that is hidden, such as a copy of the article for search engines.
func removeHiddenElements(root *html.Node) {
	lengths := measureText(root, nil)
	headline := htmlnode.FindDescendant(root, atom.H1)
	removeNodes(findOutermost(root, func(node *html.Node) bool {
		if !sanitizer.IsHidden(node) {
			return false
		}
		share := lengths.getProseShare(node, root)
		if share > minDominantShare || (share > minWrapperShare && headline != nil && htmlnode.FindDescendant(node, atom.H1) == headline) {
			node.Attr = nil
			return false
		}
		return true
	}))
}

func removePeripheralElements(root *html.Node, baseURL *url.URL) {
	lengths := measureText(root, nil)
	removeNodes(findOutermost(root, func(node *html.Node) bool {
		if !isPeripheral(node, baseURL) {
			return false
		}
		share := lengths.getProseShare(node, root)
		if (share > 0 && hasElement(node, isHeadlineOrMain)) || (share > minWrapperShare && hasElement(node, isDeclaredBody)) {
			// It wraps the article, as class="page has-sidebar" does, and Readability would reject it for that name.
			node.Attr = nil
			return false
		}
		// A long passage is left for Readability to judge by more than its name.
		isLongPassage := share > minWrapperShare || lengths[node].prose > maxPeripheralProseLength
		return !isLongPassage || isLandmark(node)
	}))
}

func isLandmark(node *html.Node) bool {
	return slices.Contains([]atom.Atom{atom.Nav, atom.Footer, atom.Dialog, atom.Aside}, node.DataAtom)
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
	if isLandmark(node) {
		// A quotation names its author in a footer.
		return node.Parent.DataAtom != atom.Blockquote
	}
	if htmlnode.IsInSentence(node) {
		return isLinkPopup(node) || isLeadingDate(node)
	}
	nameWords := htmlnode.GetNameWords(node)
	if strings.Contains(nameWords, "-social-") && !hasEmbeddedContent(node, baseURL) {
		return true
	}
	return isLinkPopup(node) || sanitizer.HasBoilerplateName(nameWords) || slices.Contains(layoutRoles, htmlnode.GetAttribute(node, "role")) ||
		(plaintext.ContainsAny(nameWords, layoutNames) && !sanitizer.IsCaption(node))
}

// isLinkPopup finds the card that a style sheet shows over a linked name: an inline element
// right after the link, with a picture and further links.
func isLinkPopup(node *html.Node) bool {
	return node.DataAtom == atom.Span && node.PrevSibling != nil && node.PrevSibling.DataAtom == atom.A &&
		htmlnode.FindDescendant(node, atom.Img) != nil && htmlnode.FindDescendant(node, atom.A) != nil
}

// isLeadingDate finds the date that Bitrix prints inline, right before the first sentence.
func isLeadingDate(node *html.Node) bool {
	if node.NextSibling == nil || node.NextSibling.Type != html.TextNode || !strings.Contains(htmlnode.GetNameWords(node), "-date-") {
		return false
	}
	first, _ := utf8.DecodeRuneInString(strings.TrimSpace(node.NextSibling.Data))
	return unicode.IsUpper(first) && !htmlnode.IsVisibleText(node.PrevSibling)
}

func isHeadlineOrMain(node *html.Node) bool {
	return node.DataAtom == atom.H1 || node.DataAtom == atom.Main || node.DataAtom == atom.Body ||
		htmlnode.GetAttribute(node, "itemprop") == "articleBody"
}

// hasElement reports whether node or one of its descendants matches.
func hasElement(node *html.Node, isMatch func(*html.Node) bool) bool {
	return isMatch(node) || len(findOutermost(node, isMatch)) > 0
}
