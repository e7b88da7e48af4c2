package collector

import (
	"compress/gzip"
	"io"
	"net/http"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

func hangRequest(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}

func redirectToSelf(writer http.ResponseWriter, request *http.Request) {
	http.Redirect(writer, request, request.URL.Path, http.StatusFound)
}

func sendEndlessBody(writer http.ResponseWriter, _ *http.Request) {
	writeUntilError(writer)
}

func sendEndlessCompressedBody(writer http.ResponseWriter, _ *http.Request) {
	writer.Header().Set("Content-Encoding", "gzip")
	writeUntilError(gzip.NewWriter(writer))
}

func writeUntilError(writer io.Writer) {
	chunk := []byte(strings.Repeat(" ", 64<<10))
	for {
		if _, err := writer.Write(chunk); err != nil {
			return
		}
	}
}

func (d *deployment) waitForPollError(publisherID string) string {
	d.t.Helper()
	var lastError string
	d.waitUntil("the poll has failed", func() bool {
		feeds, err := d.store.ListFeeds(d.t.Context())
		require.NoError(d.t, err)
		for _, feed := range feeds {
			if feed.PublisherID == publisherID {
				lastError = feed.LastError
			}
		}
		return lastError != ""
	})
	return lastError
}

func TestCollectionResumesAfterAKillInsideATransaction(t *testing.T) {
	d := newDeployment(t, recoverySchedule)
	first, second := d.addOutlet("first"), d.addOutlet("second")
	waitUntilBlocked, unblock := d.blockIngestion()
	kill := d.startInstance()
	waitUntilBlocked()

	kill()
	unblock()
	require.Empty(t, listArticles(t, d.store))
	d.startInstance()

	d.assertCollected(first, second)
}

func TestCollectionResumesAfterAKillDuringAPageDownload(t *testing.T) {
	d := newDeployment(t, recoverySchedule)
	o := d.addOutlet("visnyk")
	o.setFault("/news/", hangRequest)
	kill := d.startInstance()
	d.waitUntil("a page is requested", func() bool { return o.countRequests("/news/") > 0 })

	kill()
	o.setFault("", nil)
	d.startInstance()

	d.assertCollected(o)
}

func TestCollectionResumesAfterPostgreSQLRestartsInsideATransaction(t *testing.T) {
	d := newDeployment(t, recoverySchedule)
	first, second := d.addOutlet("first"), d.addOutlet("second")
	proxy := storetest.StartProxy(t, d.databaseURL)
	d.settings.DatabaseURL = proxy.DatabaseURL
	waitUntilBlocked, unblock := d.blockIngestion()
	d.startInstance()
	waitUntilBlocked()

	proxy.Stop()
	unblock()
	d.waitUntil("the instance has noticed the outage", func() bool { return strings.Contains(d.readLog(), "job failed") })
	proxy.Start(t)

	d.assertCollected(first, second)
}

func TestCollectionResumesAfterRedisIsEmptied(t *testing.T) {
	d := newDeployment(t, recoverySchedule)
	// With more outlets than page workers, Redis holds both running and waiting tasks.
	released := make(chan struct{})
	var outlets []*outlet
	for index := range pageWorkerCount + 2 {
		o := d.addOutlet("outlet-" + strconv.Itoa(index))
		o.items = o.items[:2]
		o.setFault("/news/", func(writer http.ResponseWriter, request *http.Request) {
			select {
			case <-released:
				_, _ = writer.Write(renderPage("", buildBody("Текст.")))
			case <-request.Context().Done():
			}
		})
		outlets = append(outlets, o)
	}
	d.startInstance()
	d.waitUntil("a page task is waiting", func() bool {
		queue := "asynq:{" + d.queues.Prefix + "extract-pages}:"
		return d.queues.Client.LLen(t.Context(), queue+"active").Val() >= pageWorkerCount &&
			d.queues.Client.LLen(t.Context(), queue+"pending").Val() > 0
	})

	d.queues.DeleteAll(t)
	close(released)

	d.assertCollected(outlets...)
}

func TestTwoInstancesFetchEachDocumentOnce(t *testing.T) {
	d := newDeployment(t, singlePassSchedule)
	outlets := []*outlet{d.addOutlet("first"), d.addOutlet("second"), d.addOutlet("third")}

	d.startInstance()
	// On separate queues every task is delivered twice, which leaves only PostgreSQL to prevent double work.
	d.settings.QueuePrefix += "other-"
	d.startInstance()

	d.assertCollected(outlets...)
	for _, o := range outlets {
		assert.Equal(t, 1, o.countRequests("/feed.xml"))
		assert.Equal(t, itemsPerOutlet, o.countRequests("/news/"))
	}
}

func TestSecondInstanceTakesOverFromAKilledOne(t *testing.T) {
	d := newDeployment(t, recoverySchedule)
	o := d.addOutlet("visnyk")
	o.setFault("/feed.xml", hangRequest)
	kill := d.startInstance()
	d.waitUntil("the feed is requested", func() bool { return o.countRequests("/feed.xml") > 0 })
	d.startInstance()

	o.setFault("", nil)
	kill()

	d.assertCollected(o)
}

func TestHangingOutletsDelayNoOther(t *testing.T) {
	d := newDeployment(t, singlePassSchedule)
	d.addOutlet("hanging-feed").setFault("/feed.xml", hangRequest)
	hangingPages := d.addOutlet("hanging-pages")
	hangingPages.setFault("/news/", hangRequest)
	healthy := d.addOutlet("healthy")

	d.startInstance()

	d.assertCollected(healthy)
	assert.LessOrEqual(t, hangingPages.countRequests("/news/"), 1, "the first page request has not timed out yet")
}

func TestHundredsOfHangingFeedsDelayNoOther(t *testing.T) {
	const hangingCount = 400
	d := newDeployment(t, singlePassSchedule)
	var openRequestCount atomic.Int64
	for index := range hangingCount {
		d.addOutlet("hanging-"+strconv.Itoa(index)).setFault("/feed.xml", func(writer http.ResponseWriter, request *http.Request) {
			openRequestCount.Add(1)
			defer openRequestCount.Add(-1)
			hangRequest(writer, request)
		})
	}
	healthy := d.addOutlet("healthy")
	healthy.setFault("/feed.xml", func(writer http.ResponseWriter, request *http.Request) {
		// The feed answers only while all the others hang.
		for openRequestCount.Load() < hangingCount && request.Context().Err() == nil {
			time.Sleep(waitInterval)
		}
		_, _ = writer.Write(renderFeed(time.Now(), healthy.items...))
	})

	d.startInstance()

	d.assertCollected(healthy)
}

func TestHangingFeedIsRecordedAndPolledAgain(t *testing.T) {
	d := newDeployment(t, recoverySchedule)
	o := d.addOutlet("visnyk")
	o.setFault("/feed.xml", hangRequest)
	d.startInstance()

	lastError := d.waitForPollError("visnyk")
	o.setFault("", nil)

	assert.Contains(t, lastError, "deadline exceeded")
	d.assertCollected(o)
}

var refusedResponses = map[string]struct {
	fault         http.HandlerFunc
	expectedError string
}{
	"redirect loop":           {redirectToSelf, "more than 5 redirects"},
	"endless body":            {sendEndlessBody, "too large"},
	"endless compressed body": {sendEndlessCompressedBody, "too large"},
}

func TestFeedPastALimitIsRefusedAndDelaysNoOther(t *testing.T) {
	t.Parallel()
	for name, response := range refusedResponses {
		t.Run(name, func(t *testing.T) {
			d := newDeployment(t, singlePassSchedule)
			d.addOutlet("faulty").setFault("/feed.xml", response.fault)
			healthy := d.addOutlet("healthy")

			d.startInstance()

			assert.Contains(t, d.waitForPollError("faulty"), response.expectedError)
			d.assertCollected(healthy)
		})
	}
}

func TestPagePastALimitLeavesTheSummary(t *testing.T) {
	t.Parallel()
	for name, response := range refusedResponses {
		t.Run(name, func(t *testing.T) {
			d := newDeployment(t, singlePassSchedule)
			o := d.addOutlet("visnyk")
			o.items = o.items[:1]
			o.setFault("/news/", response.fault)

			d.startInstance()

			d.waitUntil("the extraction has ended", func() bool {
				articles := listArticles(t, d.store)
				return len(articles) == 1 && articles[0].BodyStatus != store.BodyPending
			})
			assert.Equal(t, store.BodyUnavailable, listArticles(t, d.store)[0].BodyStatus)
		})
	}
}
