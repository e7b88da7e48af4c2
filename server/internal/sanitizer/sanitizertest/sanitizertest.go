// Package sanitizertest checks body HTML against the allowlist, independently of the code that writes it.
package sanitizertest

import (
	"net/url"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/html"
)

const textContent = "#text a strong em br"

var (
	// allowedChildren is keyed by the parent element; "" is the top level.
	allowedChildren = map[string]string{
		"": "p h2 h3 blockquote ul ol figure table", "blockquote": "p ul ol", "ul": "li", "ol": "li", "li": textContent + " ul ol",
		"figure": "img figcaption", "table": "tr", "tr": "th td",
		"p": textContent, "h2": textContent, "h3": textContent, "figcaption": textContent, "th": textContent, "td": textContent,
		"a": "#text strong em", "strong": "#text em", "em": "#text",
	}
	allowedAttributes = map[string][]string{"a": {"href"}, "img": {"src", "alt"}}
)

// RequireAllowedHTML fails the test unless bodyHTML is well-formed, has no empty block, and has
// only allowed elements, nesting, attributes and URL schemes.
func RequireAllowedHTML(t *testing.T, bodyHTML string) {
	t.Helper()
	require.True(t, utf8.ValidString(bodyHTML), "invalid UTF-8 in %q", bodyHTML)
	require.NotContains(t, bodyHTML, "\x00")

	openElements := []string{""}
	isEmpty := false
	tokenizer := html.NewTokenizer(strings.NewReader(bodyHTML))
	for tokenizer.Next() != html.ErrorToken {
		token, parent := tokenizer.Token(), openElements[len(openElements)-1]
		children := strings.Fields(allowedChildren[parent])
		switch token.Type {
		case html.TextToken:
			require.Contains(t, children, "#text", "text in <%s> in %q", parent, bodyHTML)
			isEmpty = isEmpty && strings.TrimSpace(token.Data) == ""
		case html.StartTagToken:
			require.Contains(t, children, token.Data, "child of <%s> in %q", parent, bodyHTML)
			requireAllowedAttributes(t, token)
			if isEmpty = token.Data != "img" && token.Data != "br"; isEmpty {
				openElements = append(openElements, token.Data)
			}
		case html.EndTagToken:
			require.Equal(t, parent, token.Data, "end tag in %q", bodyHTML)
			require.False(t, isEmpty && parent != "td" && parent != "th" && parent != "a", "empty <%s> in %q", parent, bodyHTML)
			openElements, isEmpty = openElements[:len(openElements)-1], false
		default:
			require.Failf(t, "unexpected token", "%s in %q", token, bodyHTML)
		}
	}
	require.Len(t, openElements, 1, "unclosed element in %q", bodyHTML)
}

func requireAllowedAttributes(t *testing.T, token html.Token) {
	t.Helper()
	for _, attribute := range token.Attr {
		require.Contains(t, allowedAttributes[token.Data], attribute.Key, "attribute of <%s>", token.Data)
		if attribute.Key != "alt" {
			RequireWebURL(t, attribute.Val)
		}
	}
}

// RequireWebURL fails the test unless rawURL is an absolute http(s) URL.
func RequireWebURL(t *testing.T, rawURL string) {
	t.Helper()
	parsedURL, err := url.Parse(rawURL)
	require.NoError(t, err)
	require.Contains(t, []string{"http", "https"}, parsedURL.Scheme, rawURL)
	require.NotEmpty(t, parsedURL.Host, rawURL)
}
