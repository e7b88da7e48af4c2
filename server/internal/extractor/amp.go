package extractor

import (
	"slices"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
)

// convertAMPElements replaces the custom elements of an AMP page with their HTML equivalents.
func convertAMPElements(root *html.Node) {
	for _, node := range findOutermost(root, isAMPElement) {
		// The children are placeholders and fallback messages.
		removeNodes(slices.Collect(node.ChildNodes()))
		switch node.Data {
		case "amp-img":
			node.DataAtom = atom.Img
		case "amp-iframe":
			node.DataAtom = atom.Iframe
		case "amp-youtube":
			node.DataAtom = atom.Iframe
			node.Attr = []html.Attribute{{Key: "src", Val: "https://www.youtube.com/embed/" + htmlnode.GetAttribute(node, "data-videoid")}}
		default:
			node.DataAtom = atom.Div
		}
		node.Data = node.DataAtom.String()
	}
}

func isAMPElement(node *html.Node) bool {
	return slices.Contains([]string{"amp-img", "amp-iframe", "amp-youtube", "amp-ad", "amp-embed", "amp-consent", "amp-sidebar"}, node.Data)
}
