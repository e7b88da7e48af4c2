package main

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func runInspectPage(t *testing.T, document, pageURL string) (output string, err error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "page.html")
	require.NoError(t, os.WriteFile(path, []byte(document), 0o600))
	var buffer bytes.Buffer
	command := newRootCommand()
	command.SetOut(&buffer)
	command.SetArgs([]string{"inspect-page", "--url", pageURL, "--file", path})
	err = command.ExecuteContext(t.Context())
	return buffer.String(), err
}

func TestInspectPagePrintsTheArticle(t *testing.T) {
	const paragraph = "<p>The bridge over the Verbka, closed since spring, reopens to cars, buses and pedestrians in December.</p>"
	document := `<meta property="og:image" content="/bridge.jpg"><meta name="keywords" content="bridge"><h1>Bridge reopens</h1>` + paragraph

	output, err := runInspectPage(t, document, "https://example.com/news/bridge")

	require.NoError(t, err)
	assert.JSONEq(t, `{"title": "Bridge reopens", "imageUrl": "https://example.com/bridge.jpg", "tags": ["bridge"], "bodyHtml": "`+paragraph+`"}`, output)
}

func TestInspectPagePrintsANullBodyOnFailure(t *testing.T) {
	output, err := runInspectPage(t, "<title>Just a moment</title>", "https://example.com/news/bridge")

	require.NoError(t, err)
	assert.JSONEq(t, `{"title": "Just a moment", "imageUrl": null, "tags": [], "bodyHtml": null}`, output)
}

func TestInspectPageRejectsARelativeURL(t *testing.T) {
	_, err := runInspectPage(t, "", "/news/bridge")

	assert.ErrorContains(t, err, "--url")
}
