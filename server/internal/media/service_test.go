package media

import (
	"context"
	"errors"
	"io/fs"
	"net/http"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/fetcher"
	"hortai/server/internal/fetcher/fetchertest"
	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

const photoURL = "https://cdn.example/bridge.png"

type fixture struct {
	t       *testing.T
	outlets *fetchertest.Transport
	service *Service
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	storage, err := NewDirectoryStorage(t.TempDir())
	require.NoError(t, err)
	outlets := &fetchertest.Transport{}
	return fixture{t: t, outlets: outlets, service: NewService(storetest.NewStore(t), fetcher.New(outlets), storage)}
}

// recordImage records a valid image at sourceURL and returns its id.
func (f fixture) recordImage(publisherID, sourceURL string) string {
	f.t.Helper()
	image := store.NewImage(publisherID, sourceURL, storetest.BaseTime)
	require.NoError(f.t, f.service.store.RecordImage(f.t.Context(), image))
	f.outlets.SetBody(sourceURL, "application/octet-stream", buildPNG(f.t, 300, 200))
	return image.ID
}

func (f fixture) getThumbnail(id string) ([]byte, error) {
	return f.service.GetImage(f.t.Context(), id, WidthThumbnail)
}

func TestGetImageServesAStoredFileWithoutTheOutlet(t *testing.T) {
	f := newFixture(t)
	id := f.recordImage("visnyk", photoURL)
	expected, err := f.getThumbnail(id)
	require.NoError(t, err)
	f.outlets.SetResponse(photoURL, http.StatusGone, nil, nil)

	actual, err := f.getThumbnail(id)

	require.NoError(t, err)
	assert.Equal(t, ContentType, http.DetectContentType(actual))
	assert.Equal(t, expected, actual)
}

func TestGetImageSharesOneDownloadAmongConcurrentRequests(t *testing.T) {
	f := newFixture(t)
	id := f.recordImage("visnyk", photoURL)

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() {
			_, err := f.getThumbnail(id)
			assert.NoError(t, err)
		})
	}
	requests.Wait()

	assert.Len(t, f.outlets.ListRequests(photoURL), 1)
}

func TestOneDownloadServesEveryWidth(t *testing.T) {
	f := newFixture(t)
	id := f.recordImage("visnyk", photoURL)

	for width := range variantsByWidth {
		_, err := f.service.GetImage(t.Context(), id, width)
		require.NoError(t, err)
	}

	assert.Len(t, f.outlets.ListRequests(photoURL), 1)
}

// failDownloads makes enough downloads from host fail with statusCode to count as an outage.
func (f fixture) failDownloads(host string, statusCode int) {
	f.t.Helper()
	for index := range minOutageFailureCount {
		sourceURL := "https://" + host + "/" + strconv.Itoa(index)
		id := f.recordImage("visnyk", sourceURL)
		f.outlets.SetResponse(sourceURL, statusCode, nil, nil)
		_, err := f.getThumbnail(id)
		require.Error(f.t, err)
	}
}

func TestOutageOfAHostSuspendsTheDownloadOfItsOtherImages(t *testing.T) {
	f := newFixture(t)
	f.failDownloads("cdn.example", http.StatusBadGateway)

	_, err := f.getThumbnail(f.recordImage("visnyk", photoURL))

	require.ErrorContains(t, err, "suspended")
	assert.Empty(t, f.outlets.ListRequests(photoURL))
}

func TestOutageOfAHostEndsAfterTheFailureDelay(t *testing.T) {
	f := newFixture(t)

	f.failDownloads("cdn.example", http.StatusBadGateway)

	assert.False(t, f.service.outages.isSuspended(photoURL, time.Now().Add(temporaryFailureDelay)))
}

func TestOutageOfAHostDoesNotSuspendAnother(t *testing.T) {
	f := newFixture(t)
	f.failDownloads("other.example", http.StatusBadGateway)

	_, err := f.getThumbnail(f.recordImage("visnyk", photoURL))

	assert.NoError(t, err)
}

func TestMissingImagesAreNotAnOutage(t *testing.T) {
	f := newFixture(t)
	f.failDownloads("cdn.example", http.StatusNotFound)

	_, err := f.getThumbnail(f.recordImage("visnyk", photoURL))

	assert.NoError(t, err)
}

func TestGetImageServesNothingThatWasNotRecorded(t *testing.T) {
	f := newFixture(t)
	f.outlets.SetBody(photoURL, "image/png", buildPNG(t, 10, 10))

	for _, id := range []string{store.DeriveID(photoURL), photoURL, "../" + store.DeriveID(photoURL), "a", ""} {
		_, err := f.getThumbnail(id)

		assert.ErrorIs(t, err, ErrNotFound, id)
	}
}

func TestGetImageServesOnlyTheFixedWidths(t *testing.T) {
	f := newFixture(t)
	id := f.recordImage("visnyk", photoURL)

	_, err := f.service.GetImage(t.Context(), id, 241)

	assert.ErrorIs(t, err, ErrNotFound)
}

func TestGetImageRemembersAFailure(t *testing.T) {
	t.Parallel()
	tests := []struct {
		name       string
		statusCode int
		body       []byte
		isNotFound bool
	}{
		{"missing at the outlet", http.StatusNotFound, nil, true},
		{"refused by the outlet", http.StatusForbidden, nil, true},
		{"not an image", http.StatusOK, []byte("<html></html>"), true},
		{"past the size limit", http.StatusOK, make([]byte, fetcher.MaxImageSize+1), true},
		{"past the pixel limit", http.StatusOK, buildGIFHeader(20000, 20000), true},
		{"outage of the outlet", http.StatusBadGateway, nil, false},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			f := newFixture(t)
			id := f.recordImage("visnyk", photoURL)
			f.outlets.SetResponse(photoURL, test.statusCode, nil, test.body)

			for range 2 {
				_, err := f.getThumbnail(id)

				require.Error(t, err)
				assert.Equal(t, test.isNotFound, errors.Is(err, ErrNotFound), err)
			}
			assert.Len(t, f.outlets.ListRequests(photoURL), 1)
		})
	}
}

func TestGetImageTriesAgainAfterTheFailureDelay(t *testing.T) {
	f := newFixture(t)
	id := f.recordImage("visnyk", photoURL)
	require.NoError(t, f.service.store.SaveImageFailure(t.Context(), id, time.Now().Add(-time.Second), true))

	_, err := f.getThumbnail(id)

	assert.NoError(t, err)
}

func TestHangingOutletDoesNotBlockTheImagesOfAnother(t *testing.T) {
	f := newFixture(t)
	released := make(chan struct{})
	var hangingRequests sync.WaitGroup
	for index := range 2 * maxDownloadCount {
		sourceURL := "https://hanging.example/" + strconv.Itoa(index)
		id := f.recordImage("hanging", sourceURL)
		f.outlets.SetHandler(sourceURL, func(http.ResponseWriter, *http.Request) { <-released })
		hangingRequests.Go(func() { _, _ = f.getThumbnail(id) })
	}

	_, err := f.getThumbnail(f.recordImage("visnyk", photoURL))

	close(released)
	hangingRequests.Wait()
	assert.NoError(t, err)
}

func TestGetImageFinishesADownloadThatItsReaderAbandoned(t *testing.T) {
	f := newFixture(t)
	id := f.recordImage("visnyk", photoURL)
	ctx, abandon := context.WithCancel(t.Context())
	photo := buildPNG(t, 10, 10)
	f.outlets.SetHandler(photoURL, func(writer http.ResponseWriter, _ *http.Request) {
		abandon()
		_, _ = writer.Write(photo)
	})
	_, _ = f.service.GetImage(ctx, id, WidthThumbnail)

	_, err := f.getThumbnail(id)

	require.NoError(t, err)
	assert.Len(t, f.outlets.ListRequests(photoURL), 1)
}

func TestDeleteExpiredRemovesTheFilesOfEveryWidth(t *testing.T) {
	f := newFixture(t)
	id := f.recordImage("visnyk", photoURL)
	for width := range variantsByWidth {
		_, err := f.service.GetImage(t.Context(), id, width)
		require.NoError(t, err)
	}

	require.NoError(t, f.service.DeleteExpired(t.Context(), storetest.BaseTime.Add(time.Second)))

	for width := range variantsByWidth {
		_, err := f.service.storage.ReadFile(t.Context(), formatFileName(id, width))
		assert.ErrorIs(t, err, fs.ErrNotExist, width)
	}
}
