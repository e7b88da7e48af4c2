package extractor

import (
	"regexp"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/sanitizer"
)

// backReferencePattern matches the attribution that follows the lead of a Ukrainian news item:
// «Про це повідомляє…». Without the lead it refers to nothing.
var backReferencePattern = regexp.MustCompile(`^(Про це|Про таке|Об этом|This was|This is|That's according|That’s according)|` +
	`^(Як|Как|As) (передає|повідомляє|пише|передает|сообщает|пишет|reported)|^[^.\n]{0,80}, (про це|об этом) `)

// findDetachedLead returns the lead when the page sets it apart from the container, or nil. A
// standfirst that the text does not depend on is left out, as it repeats the feed's summary.
func findDetachedLead(container *html.Node, text string, lengths textLengths) *html.Node {
	if !backReferencePattern.MatchString(text) {
		return nil
	}
	for ancestor := container; ancestor != nil; ancestor = ancestor.Parent {
		for sibling := ancestor.PrevSibling; sibling != nil; sibling = sibling.PrevSibling {
			if lead := findLastProse(sibling, lengths); lead != nil {
				return lead
			}
			if hasElement(sibling, isHeadlineOrMain) {
				return nil
			}
		}
	}
	return nil
}

// findLastProse returns the last element under node that directly holds running text.
func findLastProse(node *html.Node, lengths textLengths) *html.Node {
	if lengths[node].prose == 0 || node.Type != html.ElementNode || node.DataAtom == atom.H1 || node.DataAtom == atom.Figure || sanitizer.IsCaption(node) {
		return nil
	}
	for child := node.LastChild; child != nil; child = child.PrevSibling {
		if child.Type == html.TextNode && lengths[child].prose > 0 {
			return node
		}
		if prose := findLastProse(child, lengths); prose != nil {
			return prose
		}
	}
	return nil
}
