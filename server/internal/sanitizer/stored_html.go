package sanitizer

import (
	"html"
	"regexp"
	"strings"
)

// These patterns are exact because RenderHTML escapes every angle bracket and quotation mark
// that is not markup, and writes each element in one form.
var (
	figurePattern    = regexp.MustCompile(`<figure><img src=".*?</figure>`)
	inlineTagPattern = regexp.MustCompile(`^/?(a|strong|em)\b`)
)

// RewriteImageURLs replaces each image URL in bodyHTML, the output of RenderHTML, with the result
// of rewrite. An empty result removes the image and its caption.
func RewriteImageURLs(bodyHTML string, rewrite func(imageURL string) string) string {
	if !strings.Contains(bodyHTML, "<figure>") {
		return bodyHTML
	}
	return figurePattern.ReplaceAllStringFunc(bodyHTML, func(figure string) string {
		escapedURL, remainder, _ := strings.Cut(strings.TrimPrefix(figure, `<figure><img src="`), `"`)
		imageURL := rewrite(html.UnescapeString(escapedURL))
		if imageURL == "" {
			return ""
		}
		return `<figure><img src="` + attributeEscaper.Replace(imageURL) + `"` + remainder
	})
}

// ConvertToText returns the text of bodyHTML, the output of RenderHTML, one line per block.
func ConvertToText(bodyHTML string) string {
	var text strings.Builder
	text.Grow(len(bodyHTML))
	for bodyHTML != "" {
		var content, tag string
		content, bodyHTML, _ = strings.Cut(bodyHTML, "<")
		tag, bodyHTML, _ = strings.Cut(bodyHTML, ">")
		text.WriteString(content)
		if text.Len() > 0 && !strings.HasSuffix(text.String(), "\n") && !inlineTagPattern.MatchString(tag) {
			text.WriteByte('\n')
		}
	}
	return html.UnescapeString(strings.TrimSuffix(text.String(), "\n"))
}
