package htmlnode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"hortai/server/internal/htmlnode"
)

func TestGetNameWords(t *testing.T) {
	tests := []struct{ name, class, id, expected string }{
		{"no names", "", "", ""},
		{"naming conventions", "readAlso post__item-2", "AD1", "-read-also--post-item--ad-"},
		{"WordPress terms", "post tag-advertising category-comments", "", "-post-"},
		{"slug as id", "section", "how-to-share-a-ride", "-section-"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			node := &html.Node{DataAtom: atom.Div, Attr: []html.Attribute{{Key: "class", Val: test.class}, {Key: "id", Val: test.id}}}

			assert.Equal(t, test.expected, htmlnode.GetNameWords(node))
		})
	}
}
