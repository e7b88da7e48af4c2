package htmlnode_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/htmlnode"
)

func buildFontTags(count int, suffix string) string {
	var markup strings.Builder
	for index := range count {
		fmt.Fprintf(&markup, `<font color="#%06d">%s`, index, suffix)
	}
	return markup.String()
}

func TestCheckSizeRefusesMarkupThatTheParserWouldMultiply(t *testing.T) {
	markup := "<p>" + buildFontTags(400, "") + strings.Repeat("<p>a", 4000)

	assert.ErrorContains(t, htmlnode.CheckSize(markup), "unclosed formatting tags")
}

func TestCheckSizeAcceptsCarelessMarkup(t *testing.T) {
	markupByName := map[string]string{
		"many closed tags":        buildFontTags(4000, "a</font><br>"),
		"identical unclosed tags": strings.Repeat(`<p><i class="icon"/>a`, 4000),
		"a few unclosed tags":     buildFontTags(10, "") + strings.Repeat("<p>a</p>", 4000),
	}
	for name, markup := range markupByName {
		t.Run(name, func(t *testing.T) {
			assert.NoError(t, htmlnode.CheckSize(markup))
		})
	}
}
