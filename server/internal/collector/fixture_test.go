package collector

import (
	"bytes"
	"fmt"
	"html"
	"image"
	"image/png"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/fetcher/fetchertest"
	"hortai/server/internal/media"
	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

var (
	startTime          = time.Date(2026, time.November, 2, 12, 0, 0, 0, time.UTC)
	loadDefaultCatalog = sync.OnceValues(func() (*catalog.Catalog, error) { return catalog.Load(catalog.Files) })
)

// fixture is a collector on its own database, with a manual clock and outlets in memory.
// Its jobs run synchronously, without Redis.
type fixture struct {
	t         *testing.T
	store     *store.Store
	outlets   *fetchertest.Transport
	storage   media.Storage
	collector *Collector
	now       time.Time
}

func newFixture(t *testing.T, publishers ...catalog.Publisher) *fixture {
	t.Helper()
	t.Parallel()
	return newFixtureAt(t, startTime, publishers...)
}

func newFixtureAt(t *testing.T, now time.Time, publishers ...catalog.Publisher) *fixture {
	t.Helper()
	storage, err := media.NewDirectoryStorage(t.TempDir())
	require.NoError(t, err)
	f := &fixture{t: t, store: storetest.NewStore(t), outlets: &fetchertest.Transport{}, storage: storage, now: now}
	f.restart(publishers...)
	return f
}

// restart replaces the collector with one whose catalog holds publishers.
func (f *fixture) restart(publishers ...catalog.Publisher) {
	f.t.Helper()
	dependencies, err := buildDependencies(f.store, f.outlets, f.storage, publishers)
	require.NoError(f.t, err)
	dependencies.Now = func() time.Time { return f.now }
	f.collector = New(dependencies, DefaultSchedule)
	require.NoError(f.t, f.collector.ApplyCatalog(f.t.Context()))
}

func buildDependencies(database *store.Store, transport http.RoundTripper, storage media.Storage, publishers []catalog.Publisher) (Dependencies, error) {
	defaultCatalog, err := loadDefaultCatalog()
	if err != nil {
		return Dependencies{}, err
	}
	client := fetcher.New(transport)
	return Dependencies{
		Store:   database,
		Catalog: &catalog.Catalog{Publishers: publishers, Taxonomy: defaultCatalog.Taxonomy},
		Fetcher: client,
		Media:   media.NewService(database, client, storage),
		Logger:  slog.New(slog.DiscardHandler),
		Now:     time.Now,
	}, nil
}

// runJob does the due work of the job with name.
func (f *fixture) runJob(name string) {
	f.t.Helper()
	for _, job := range f.collector.ListJobs() {
		if job.Name != name {
			continue
		}
		keys, err := job.ListDue(f.t.Context())
		require.NoError(f.t, err)
		for _, key := range keys {
			require.NoError(f.t, job.Run(f.t.Context(), key))
		}
		return
	}
	f.t.Fatalf("no job is named %q", name)
}

func (f *fixture) pollFeeds()    { f.runJob("poll-feed") }
func (f *fixture) extractPages() { f.runJob("extract-pages") }
func (f *fixture) findLogos()    { f.runJob("find-logo") }
func (f *fixture) purgeExpired() { f.runJob("purge-expired") }

func (f *fixture) advanceClock(duration time.Duration) { f.now = f.now.Add(duration) }

// pollItems serves items as the feed of publisher and polls it, at a time when it is due.
func (f *fixture) pollItems(publisher catalog.Publisher, items ...feedItem) {
	f.t.Helper()
	f.advanceClock(15 * time.Minute)
	f.outlets.SetBody(publisher.FeedURL, "application/rss+xml", renderFeed(f.now, items...))
	f.pollFeeds()
}

func (f *fixture) listArticles() []store.Article {
	f.t.Helper()
	return listArticles(f.t, f.store)
}

func (f *fixture) getOnlyArticle() store.Article {
	f.t.Helper()
	articles := f.listArticles()
	require.Len(f.t, articles, 1)
	return articles[0]
}

func (f *fixture) getOnlyFeed() store.Feed {
	f.t.Helper()
	feeds, err := f.store.ListFeeds(f.t.Context())
	require.NoError(f.t, err)
	require.Len(f.t, feeds, 1)
	return feeds[0]
}

func listArticles(t *testing.T, database *store.Store) []store.Article {
	t.Helper()
	page, err := database.ListArticles(t.Context(), store.ArticleQuery{Limit: 10_000})
	require.NoError(t, err)
	return page.Articles
}

func buildPublisher(id string, bodyMode catalog.BodyMode) catalog.Publisher {
	siteURL := "https://" + id + ".example/"
	return catalog.Publisher{ID: id, Name: id, Language: "uk", SiteURL: siteURL, FeedURL: siteURL + "feed.xml", BodyMode: bodyMode}
}

// feedItem is one item of a generated feed. Empty fields are omitted.
type feedItem struct {
	guid        string
	link        string
	title       string
	bodyHTML    string
	imageURL    string
	publishedAt time.Time
}

func buildItem(publisher catalog.Publisher, slug string) feedItem {
	return feedItem{guid: slug, link: publisher.SiteURL + "news/" + slug, title: "Новина " + slug, publishedAt: startTime}
}

func (i feedItem) withBody(bodyHTML string) feedItem {
	i.bodyHTML = bodyHTML
	return i
}

// renderFeed includes buildTime, so that two polls of the same items differ in their bytes, as real feeds do.
func renderFeed(buildTime time.Time, items ...feedItem) []byte {
	document := fmt.Appendf(nil, `<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
		<channel><title>Вісник</title><lastBuildDate>%s</lastBuildDate>`, buildTime.Format(time.RFC1123Z))
	for _, item := range items {
		document = fmt.Appendf(document, `<item><title>%s</title><link>%s</link><guid isPermaLink="false">%s</guid>`,
			html.EscapeString(item.title), html.EscapeString(item.link), html.EscapeString(item.guid))
		document = append(document, "<description>Короткий зміст.</description>"...)
		if !item.publishedAt.IsZero() {
			document = fmt.Appendf(document, "<pubDate>%s</pubDate>", item.publishedAt.Format(time.RFC1123Z))
		}
		if item.bodyHTML != "" {
			document = fmt.Appendf(document, "<content:encoded>%s</content:encoded>", html.EscapeString(item.bodyHTML))
		}
		if item.imageURL != "" {
			document = fmt.Appendf(document, `<enclosure url="%s" type="image/png"/>`, item.imageURL)
		}
		document = append(document, "</item>"...)
	}
	return append(document, "</channel></rss>"...)
}

// buildBody returns an article text that starts with sentence and is long enough to count as one.
func buildBody(sentence string) string {
	var body strings.Builder
	fmt.Fprintf(&body, "<p>%s</p>", sentence)
	for number := range 4 {
		fmt.Fprintf(&body, "<p>На ділянці номер %d фахівці вже замінили труби, відновили покриття, висадили дерева "+
			"й перевірили освітлення, тож мешканці сусідніх будинків можуть користуватися нею без обмежень.</p>", number+1)
	}
	return body.String()
}

func renderPage(headHTML, bodyHTML string) []byte {
	return fmt.Appendf(nil, `<!doctype html><html lang="uk"><head><meta charset="utf-8"><title>Вісник</title>%s</head>
		<body><nav><a href="/">Головна</a></nav><article>%s</article></body></html>`, headHTML, bodyHTML)
}

func encodePNG(t *testing.T) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 180, 180))))
	return encoded.Bytes()
}
