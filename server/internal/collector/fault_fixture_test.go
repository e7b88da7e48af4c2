package collector

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/fetcher"
	"hortai/server/internal/jobs"
	"hortai/server/internal/jobs/jobstest"
	"hortai/server/internal/media"
	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

const (
	// instanceVariable makes the test binary run as a collector instance, configured by its JSON value.
	instanceVariable = "HORTAI_TEST_INSTANCE"

	itemsPerOutlet = 10
	// waitTimeout is reached only by a failing test.
	waitTimeout  = 2 * time.Minute
	waitInterval = 50 * time.Millisecond
)

// The lease is short enough to wait for, and the poll interval is what a failed poll waits.
var recoverySchedule = Schedule{PollInterval: time.Second, ScanInterval: 100 * time.Millisecond, Lease: 4 * time.Second}

// With these intervals nothing is repeated or timed out within a test.
var singlePassSchedule = Schedule{PollInterval: time.Hour, ScanInterval: 100 * time.Millisecond, Lease: time.Hour}

type instanceSettings struct {
	DatabaseURL    string
	QueuePrefix    string
	MediaDirectory string
	Publishers     []catalog.Publisher
	Schedule       Schedule
}

func TestMain(m *testing.M) {
	encodedSettings := os.Getenv(instanceVariable)
	if encodedSettings == "" {
		os.Exit(m.Run())
	}
	// Standard input closes with the parent, so an aborted test run leaves no instance behind.
	go func() {
		_, _ = io.Copy(io.Discard, os.Stdin)
		os.Exit(1)
	}()
	fmt.Fprintln(os.Stderr, "collector instance ended:", runInstance(context.Background(), encodedSettings))
	os.Exit(1)
}

// runInstance runs the collector on real PostgreSQL, Redis and sockets. It can reach loopback addresses only.
func runInstance(ctx context.Context, encodedSettings string) error {
	var settings instanceSettings
	if err := json.Unmarshal([]byte(encodedSettings), &settings); err != nil {
		return err
	}
	database, err := store.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	redisClient, err := jobstest.NewClient()
	if err != nil {
		return err
	}
	storage, err := media.NewDirectoryStorage(settings.MediaDirectory)
	if err != nil {
		return err
	}
	dependencies, err := buildDependencies(database, fetcher.NewTransport(netip.Addr.IsLoopback), storage, settings.Publishers)
	if err != nil {
		return err
	}
	dependencies.Logger = slog.New(slog.NewTextHandler(os.Stderr, nil))
	collector := New(dependencies, settings.Schedule)
	if err := collector.ApplyCatalog(ctx); err != nil {
		return err
	}
	queues := jobstest.Queues{Prefix: settings.QueuePrefix}
	return jobs.Run(ctx, redisClient, dependencies.Logger, queues.RenameJobs(collector.ListJobs()...)...)
}

// deployment is a database, queues and outlets, on which a test starts collector processes.
type deployment struct {
	t           *testing.T
	databaseURL string
	store       *store.Store
	queues      jobstest.Queues
	settings    instanceSettings
	// logFile receives the output of every instance.
	logFile *os.File
}

func newDeployment(t *testing.T, schedule Schedule) *deployment {
	t.Helper()
	t.Parallel()
	databaseURL := storetest.CreateDatabase(t)
	queues := jobstest.NewQueues(t)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "instances.log"))
	require.NoError(t, err)
	d := &deployment{
		logFile:     logFile,
		t:           t,
		databaseURL: databaseURL,
		store:       storetest.OpenStore(t, databaseURL),
		queues:      queues,
		settings:    instanceSettings{DatabaseURL: databaseURL, QueuePrefix: queues.Prefix, MediaDirectory: t.TempDir(), Schedule: schedule},
	}
	t.Cleanup(func() {
		require.NoError(t, logFile.Close())
		if t.Failed() {
			t.Log(d.readLog())
		}
	})
	return d
}

func (d *deployment) readLog() string {
	d.t.Helper()
	content, err := os.ReadFile(d.logFile.Name())
	require.NoError(d.t, err)
	return string(content)
}

// startInstance starts a collector process and returns the function that kills it.
func (d *deployment) startInstance() (kill func()) {
	d.t.Helper()
	encodedSettings, err := json.Marshal(d.settings)
	require.NoError(d.t, err)
	executable, err := os.Executable()
	require.NoError(d.t, err)
	process := exec.CommandContext(d.t.Context(), executable)
	process.Env = append(os.Environ(), instanceVariable+"="+string(encodedSettings))
	process.Stderr = d.logFile
	_, err = process.StdinPipe()
	require.NoError(d.t, err)
	require.NoError(d.t, process.Start())
	kill = sync.OnceFunc(func() {
		_ = process.Process.Kill()
		_ = process.Wait()
	})
	d.t.Cleanup(kill)
	return kill
}

// outlet is a loopback server whose feed lists itemsPerOutlet articles with their text on pages.
type outlet struct {
	publisher catalog.Publisher
	items     []feedItem

	mutex               sync.Mutex
	requestCountsByPath map[string]int
	fault               http.HandlerFunc
	faultPathPrefix     string
}

func (d *deployment) addOutlet(id string) *outlet {
	o := &outlet{requestCountsByPath: map[string]int{}}
	server := httptest.NewServer(o)
	d.t.Cleanup(server.Close)
	o.publisher = buildPublisher(id, catalog.BodyModePage)
	o.publisher.SiteURL, o.publisher.FeedURL = server.URL+"/", server.URL+"/feed.xml"
	o.items = buildItems(o.publisher, itemsPerOutlet)
	for index := range o.items {
		o.items[index].publishedAt = time.Now().Add(-time.Hour)
		o.items[index].imageURL = fmt.Sprintf("%s/photos/%d.png", server.URL, index)
	}
	d.settings.Publishers = append(d.settings.Publishers, o.publisher)
	return o
}

func (o *outlet) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	path := request.URL.Path
	o.mutex.Lock()
	o.requestCountsByPath[path]++
	fault, faultPathPrefix := o.fault, o.faultPathPrefix
	o.mutex.Unlock()

	switch {
	case fault != nil && strings.HasPrefix(path, faultPathPrefix):
		fault(writer, request)
	case path == "/feed.xml" && request.Header.Get("If-None-Match") != "":
		writer.WriteHeader(http.StatusNotModified)
	case path == "/feed.xml":
		writer.Header().Set("ETag", `"v1"`)
		_, _ = writer.Write(renderFeed(time.Now(), o.items...))
	case strings.HasPrefix(path, "/news/"):
		_, _ = writer.Write(renderPage("", buildBody("Текст зі сторінки.")))
	default:
		http.NotFound(writer, request)
	}
}

// setFault makes fault answer the paths that start with pathPrefix. A nil fault restores them.
func (o *outlet) setFault(pathPrefix string, fault http.HandlerFunc) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.faultPathPrefix, o.fault = pathPrefix, fault
}

func (o *outlet) countRequests(pathPrefix string) int {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	var total int
	for path, count := range o.requestCountsByPath {
		if strings.HasPrefix(path, pathPrefix) {
			total += count
		}
	}
	return total
}

func (d *deployment) waitUntil(description string, condition func() bool) {
	d.t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(waitInterval) {
		require.True(d.t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// assertCollected waits until every article of outlets has its text, and asserts that each is stored once.
func (d *deployment) assertCollected(outlets ...*outlet) {
	d.t.Helper()
	var expectedLinks, actualLinks []string
	for _, o := range outlets {
		for _, item := range o.items {
			expectedLinks = append(expectedLinks, item.link)
		}
	}
	d.waitUntil("every article has its text", func() bool {
		actualLinks = nil
		for _, article := range listArticles(d.t, d.store) {
			if article.BodyStatus == store.BodyReady {
				actualLinks = append(actualLinks, article.Link)
			}
		}
		return len(actualLinks) >= len(expectedLinks)
	})
	assert.ElementsMatch(d.t, expectedLinks, actualLinks)
}

// blockIngestion stops the next ingestion inside its transaction, after it has inserted its keys and before it inserts its articles.
func (d *deployment) blockIngestion() (waitUntilBlocked, unblock func()) {
	d.t.Helper()
	ctx := d.t.Context()
	connection, err := pgx.Connect(ctx, d.databaseURL)
	require.NoError(d.t, err)
	_, err = connection.Exec(ctx, "BEGIN; SELECT FROM article_clock FOR UPDATE")
	require.NoError(d.t, err)
	waitUntilBlocked = func() {
		d.waitUntil("an ingestion is blocked", func() bool {
			var isBlocked bool
			require.NoError(d.t, connection.QueryRow(ctx, `
				SELECT EXISTS (
					SELECT FROM pg_locks WHERE relation = 'item_keys'::regclass AND mode = 'RowExclusiveLock'
						AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
				)`).Scan(&isBlocked))
			return isBlocked
		})
	}
	return waitUntilBlocked, func() { require.NoError(d.t, connection.Close(ctx)) }
}
