package extractor

import (
	"cmp"
	"path"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/weburl"
)

const (
	// touchIconSize is the conventional size of an apple-touch-icon that declares none.
	touchIconSize = 180
	// minSharpIconSize is the size from which an icon is sharp in the app's logo circle.
	minSharpIconSize = 96
)

type icon struct {
	reference string
	size      int
}

// FindLogoURLs returns candidates for the outlet's logo, best first: large square icons, the
// conventional touch icon path, the schema.org logo (often a wide wordmark) and small icons.
// SVG and ICO files are left out, since the media route cannot decode them.
func FindLogoURLs(document []byte, pageURL, contentType string) []string {
	root, baseURL, err := parseDocument(document, pageURL, contentType)
	if err != nil {
		return nil
	}
	var largeIcons, smallIcons []string
	for _, candidate := range listIcons(root) {
		if candidate.size >= minSharpIconSize {
			largeIcons = append(largeIcons, candidate.reference)
		} else {
			smallIcons = append(smallIcons, candidate.reference)
		}
	}
	var logoURLs []string
	for _, reference := range slices.Concat(largeIcons, []string{"/apple-touch-icon.png"}, listDeclaredLogos(root), smallIcons) {
		logoURL := weburl.Resolve(baseURL, reference)
		if logoURL != "" && !hasUnsupportedFormat(logoURL) && !slices.Contains(logoURLs, logoURL) {
			logoURLs = append(logoURLs, logoURL)
		}
	}
	return logoURLs
}

// listIcons returns the icons that the page links to, largest first.
func listIcons(root *html.Node) []icon {
	var icons []icon
	for node := range root.Descendants() {
		if node.DataAtom != atom.Link {
			continue
		}
		relation := strings.ToLower(htmlnode.GetAttribute(node, "rel"))
		width, _, _ := strings.Cut(strings.ToLower(htmlnode.GetAttribute(node, "sizes")), "x")
		size, _ := strconv.Atoi(width)
		if strings.Contains(relation, "apple-touch-icon") {
			size = cmp.Or(size, touchIconSize)
		} else if !slices.Contains(strings.Fields(relation), "icon") {
			continue
		}
		icons = append(icons, icon{htmlnode.GetAttribute(node, "href"), size})
	}
	slices.SortStableFunc(icons, func(first, second icon) int { return cmp.Compare(second.size, first.size) })
	return icons
}

func listDeclaredLogos(root *html.Node) []string {
	var references []string
	for _, entity := range readMetadata(root).linkedData {
		for _, organization := range append(listObjects(entity["publisher"]), entity) {
			references = append(references, organization.listStrings("logo", "url")...)
		}
	}
	return references
}

func hasUnsupportedFormat(logoURL string) bool {
	withoutQuery, _, _ := strings.Cut(strings.ToLower(logoURL), "?")
	extension := path.Ext(withoutQuery)
	return extension == ".svg" || extension == ".ico"
}
