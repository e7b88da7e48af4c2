package feedparser

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/mmcdole/gofeed"
	ext "github.com/mmcdole/gofeed/extensions"

	"hortai/server/internal/plaintext"
	"hortai/server/internal/weburl"
)

var urlElementPattern = regexp.MustCompile(`<url>([^<]+)</url>`)

// findImageURL returns the lead image, or "" when the item has only placeholders or none.
func (c itemConverter) findImageURL(source *gofeed.Item, itemContent content) string {
	references := listMediaImages(source, "content")
	for _, enclosure := range source.Enclosures {
		if isImage(enclosure.URL, enclosure.Type) {
			references = append(references, enclosure.URL)
		}
	}
	references = append(references, listMediaImages(source, "thumbnail")...)
	if source.Image != nil && isImage(source.Image.URL, "image") {
		references = append(references, source.Image.URL)
	}
	for _, value := range listElementValues(source, "image") {
		// Some feeds give an item the structure of the channel's image.
		if match := urlElementPattern.FindStringSubmatch(value); match != nil {
			value = match[1]
		}
		if !strings.Contains(value, "<") && weburl.HasImageExtension(value) {
			references = append(references, value)
		}
	}
	references = append(references, itemContent.description.GetFirstImageURL(), itemContent.fullText.GetFirstImageURL())

	for _, reference := range references {
		imageURL := weburl.Resolve(c.feedURL, plaintext.DecodeEntities(reference))
		if imageURL != c.feedLogoURL && weburl.IsContentImage(imageURL) {
			return imageURL
		}
	}
	return ""
}

// listMediaImages returns the URLs of the item's Media RSS elements of one name, widest first.
func listMediaImages(source *gofeed.Item, elementName string) []string {
	elements := slices.Clone(source.Extensions["media"][elementName])
	for _, parent := range slices.Concat(source.Extensions["media"]["group"], source.Extensions["media"]["content"]) {
		elements = append(elements, parent.Children[elementName]...)
	}
	slices.SortStableFunc(elements, func(first, second ext.Extension) int { return cmp.Compare(getWidth(second), getWidth(first)) })

	var references []string
	for _, element := range elements {
		mediaType := cmp.Or(element.Attrs["medium"], element.Attrs["type"])
		if elementName == "thumbnail" || isImage(element.Attrs["url"], mediaType) {
			references = append(references, element.Attrs["url"])
		}
	}
	return references
}

func getWidth(element ext.Extension) int {
	width, _ := strconv.Atoi(element.Attrs["width"])
	return width
}

// isImage trusts the file extension over mediaType, which outlets often hard-code.
func isImage(reference, mediaType string) bool {
	isOtherMedia := slices.ContainsFunc([]string{".mp3", ".mp4", ".m4a", ".webm", ".pdf"}, func(extension string) bool {
		return strings.HasSuffix(reference, extension)
	})
	return weburl.HasImageExtension(reference) || (strings.HasPrefix(mediaType, "image") && !isOtherMedia)
}
