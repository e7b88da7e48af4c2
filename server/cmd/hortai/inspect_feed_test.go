package main

import (
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const inspectedFeedURL = "https://visnyk.example/rss"

const inspectedFeed = `<rss version="2.0"><channel><title>Вісник</title>
	<item>
		<title>Міст відкрили</title><link>/news/1?utm_source=rss</link><description>Коротко.</description>
		<pubDate>Mon, 02 Nov 2015 10:15:00 +0200</pubDate><enclosure url="/bridge.jpg" type="image/jpeg"/>
	</item>
	<item><title>Без дати</title><link>/news/2</link></item>
</channel></rss>`

func runInspectFeed(t *testing.T, document string, arguments ...string) ([]map[string]any, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "feed.xml")
	require.NoError(t, os.WriteFile(path, []byte(document), 0o600))
	var output strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetArgs(append([]string{"inspect-feed", "--url", inspectedFeedURL, "--file", path}, arguments...))
	if err := command.ExecuteContext(t.Context()); err != nil {
		return nil, err
	}
	var articles []map[string]any
	require.NoError(t, json.Unmarshal([]byte(output.String()), &articles))
	return articles, nil
}

func TestInspectFeedPrintsAnOldArticleWithTheOutletsURLs(t *testing.T) {
	articles, err := runInspectFeed(t, inspectedFeed)

	require.NoError(t, err)
	require.Len(t, articles, 2)
	actual := articles[0]
	assert.Equal(t, map[string]any{
		"id": actual["id"], "rubricId": actual["rubricId"], "tags": actual["tags"],
		"title": "Міст відкрили", "summary": "Коротко.", "link": "https://visnyk.example/news/1",
		"publishedAt": "2015-11-02T08:15:00Z", "imageUrl": "https://visnyk.example/bridge.jpg", "bodyHtml": nil,
	}, actual)
}

func TestInspectFeedDatesAnUndatedArticleByTheNowOption(t *testing.T) {
	articles, err := runInspectFeed(t, inspectedFeed, "--now", "2026-11-02T14:00:00+02:00")

	require.NoError(t, err)
	assert.Equal(t, "2026-11-02T12:00:00Z", articles[1]["publishedAt"])
}

func TestInspectFeedAppliesThePublishersDefaultRubric(t *testing.T) {
	articles, err := runInspectFeed(t, inspectedFeed, "--publisher", "champion")

	require.NoError(t, err)
	assert.Equal(t, "sport", articles[1]["rubricId"])
}

func TestInspectFeedPrintsAnEmptyArrayForAnEmptyFeed(t *testing.T) {
	articles, err := runInspectFeed(t, `<rss version="2.0"><channel/></rss>`)

	require.NoError(t, err)
	assert.Equal(t, []map[string]any{}, articles)
}

func TestInspectFeedNamesABadOption(t *testing.T) {
	for option, value := range map[string]string{"--url": "visnyk.example", "--now": "yesterday", "--publisher": "unknown"} {
		_, err := runInspectFeed(t, inspectedFeed, option, value)

		assert.ErrorContains(t, err, option)
	}
}
