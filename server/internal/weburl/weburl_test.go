package weburl_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/weburl"
)

var baseURL = &url.URL{Scheme: "https", Host: "example.com", Path: "/rss/all.xml"}

func TestCanonicalize(t *testing.T) {
	tests := []struct{ name, reference, expected string }{
		{"relative path", "../news/1", "https://example.com/news/1"},
		{"scheme-relative URL", "//cdn.example.com", "https://cdn.example.com/"},
		{"case, port and credentials", "HTTP://user:secret@Example.COM:80/News", "http://example.com/News"},
		{"tracking parameters", "/a?utm_source=x&z=1&FBCLID=2&amp;utm_medium=y&from=rss&a=%20", "https://example.com/a?z=1&a=%20"},
		{"only tracking parameters", "/a?utm_source=x", "https://example.com/a"},
		{"parameter with another value", "/a?from=2026", "https://example.com/a?from=2026"},
		{"fragment", "/a#comments", "https://example.com/a"},
		{"client-side route", "/#!/news/1", "https://example.com/#!/news/1"},
		{"whitespace", " /a b\n?c=d e ", "https://example.com/a%20b?c=d%20e"},
		{"bare percent sign", "/100%-result", "https://example.com/100%25-result"},
		{"Cyrillic path", "/я", "https://example.com/%D1%8F"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			link := weburl.Canonicalize(baseURL, test.reference)

			require.NotNil(t, link)
			assert.Equal(t, test.expected, link.String())
		})
	}
}

func TestResolveRejectsWhatIsNotAWebURL(t *testing.T) {
	references := []string{"", " ", "javascript:run()", "java\tscript:run()", "data:text/html,a", "ftp://example.com/a", "http://", "/" + strings.Repeat("a", 3000)}
	for _, reference := range references {
		assert.Empty(t, weburl.Resolve(baseURL, reference), "reference %q", reference)
	}
}

func TestIsContentImage(t *testing.T) {
	expectedByPath := map[string]bool{
		"/photos/bridge.jpg": true, "/default-on-debt.jpg": true, "/sites/default/files/a.jpg": true, "/vi/a/hqdefault.jpg": true,
		"/new-logo-unveiled.png": true, "/photo?id=1": true, "/image-12.jpg": true,
		"/images/default.jpg": false, "/no-photo_600x400.png": false, "/og-image.png": false, "/logo_ua.png?v=2": false, "/arrow.svg": false,
	}
	for path, expected := range expectedByPath {
		assert.Equal(t, expected, weburl.IsContentImage("https://example.com"+path), path)
	}
}

func TestIsSameImage(t *testing.T) {
	tests := []struct {
		firstPath, secondPath string
		expected              bool
	}{
		{"/bridge.jpg", "/thumbs/bridge-300x200.jpg.webp?q=80", true},
		{"/630_360_1646906564.jpg", "/1646906564.jpg", true},
		{"/c22dc71d/528x330.jpg", "/c22dc71d/1200x750.jpg", true},
		{"/c22dc71d/original.jpg", "/9fff66d0/original.jpg", false},
		{"/bridge-1.jpg", "/bridge-2.jpg", false},
		{"/photo?id=1", "/photo?id=2", false},
	}
	for _, test := range tests {
		actual := weburl.IsSameImage("https://example.com"+test.firstPath, "https://example.com"+test.secondPath)

		assert.Equal(t, test.expected, actual, "%s and %s", test.firstPath, test.secondPath)
	}
}
