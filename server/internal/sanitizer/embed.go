package sanitizer

import (
	"cmp"
	"net/url"
	"regexp"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
	"hortai/server/internal/plaintext"
	"hortai/server/internal/weburl"
)

var (
	// playerRewrites map the URL of a player to the page that a browser or the service's app opens.
	playerRewrites = []struct {
		pattern  *regexp.Regexp
		template string
	}{
		{regexp.MustCompile(`^https?://(?:www\.)?youtube(?:-nocookie)?\.com/(?:embed|v)/([\w-]{11})(?:[?&#/].*)?$`), "https://www.youtube.com/watch?v=$1"},
		{regexp.MustCompile(`^https?://player\.vimeo\.com/video/(\d+).*`), "https://vimeo.com/$1"},
		{regexp.MustCompile(`^https?://(?:www\.)?instagram\.com/(p|reel)/([\w-]+).*`), "https://www.instagram.com/$1/$2/"},
		{regexp.MustCompile(`^https?://t\.me/(\w+/\d+).*`), "https://t.me/$1"},
		{regexp.MustCompile(`^https?://platform\.twitter\.com/embed/.*[?&]id=(\d+).*`), "https://x.com/i/status/$1"},
	}

	// nonEditorialFrameParts identify advertising, analytics, comment and subscription frames.
	nonEditorialFrameParts = []string{
		"doubleclick.", "googlesyndication.", "googletagmanager.", "adservice", "adsystem.", "mgid.", "/ads/", "//ads.", "banner",
		"disqus.", "/plugins/like", "/plugins/page", "/plugins/share", "/plugins/comments", "/widgets/", "newsletter", "subscribe", "signup",
		// WordPress previews a linked post in a frame, after a quote with the link itself.
		"/embed/#?secret=", "embed=true#?secret=",
	}
)

// FindEmbedURL returns the address of the video, post or other content that node embeds, or ""
// when node is no embed.
func FindEmbedURL(node *html.Node, baseURL *url.URL) string {
	embedURL := weburl.Resolve(baseURL, findEmbedReference(node))
	if embedURL == "" || plaintext.ContainsAny(embedURL, nonEditorialFrameParts) || isIconSize(node, "width") {
		return ""
	}
	if _, query, isPlugin := strings.Cut(embedURL, "facebook.com/plugins/"); isPlugin {
		_, query, _ = strings.Cut(query, "?")
		parameters, _ := url.ParseQuery(query)
		return weburl.ResolveLink(baseURL, parameters.Get("href"))
	}
	for _, rewrite := range playerRewrites {
		if rewrite.pattern.MatchString(embedURL) {
			return rewrite.pattern.ReplaceAllString(embedURL, rewrite.template)
		}
	}
	return embedURL
}

func findEmbedReference(node *html.Node) string {
	switch node.DataAtom {
	case atom.Iframe, atom.Embed:
		return cmp.Or(htmlnode.GetAttribute(node, "data-src"), htmlnode.GetAttribute(node, "data-lazy-src"), htmlnode.GetAttribute(node, "src"))
	case atom.Video, atom.Audio:
		if source := htmlnode.FindDescendant(node, atom.Source); source != nil {
			return htmlnode.GetAttribute(source, "src")
		}
		return htmlnode.GetAttribute(node, "src")
	case atom.Object:
		if embed := htmlnode.FindDescendant(node, atom.Embed); embed != nil {
			return htmlnode.GetAttribute(embed, "src")
		}
		return htmlnode.GetAttribute(node, "data")
	case atom.Script:
		if post := htmlnode.GetAttribute(node, "data-telegram-post"); post != "" {
			return "https://t.me/" + post
		}
	case atom.Blockquote:
		// A tweet carries its text and stays a quote; these two carry only the widget's own labels.
		if htmlnode.HasAttribute(node, "data-video-id") {
			return htmlnode.GetAttribute(node, "cite")
		}
		if link := htmlnode.FindDescendant(node, atom.A); link != nil && htmlnode.HasAttribute(node, "data-instgrm-version") {
			return cmp.Or(htmlnode.GetAttribute(node, "data-instgrm-permalink"), htmlnode.GetAttribute(link, "href"))
		}
		return htmlnode.GetAttribute(node, "data-instgrm-permalink")
	case atom.Div:
		if class := htmlnode.GetAttribute(node, "class"); class == "fb-post" || class == "fb-video" {
			return htmlnode.GetAttribute(node, "data-href")
		}
	}
	return ""
}

// addEmbed labels the link with the site's name, which reads the same in every language.
func (c *converter) addEmbed(embedURL string) {
	link := span{weburl.GetSiteName(embedURL), style{linkURL: embedURL}}
	if link.text != "" {
		c.addBlocks(block{element: atom.P, lines: []line{{link}}, isEmbed: true})
	}
}
