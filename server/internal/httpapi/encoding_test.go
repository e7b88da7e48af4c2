package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/store/storetest"
)

var jsonPaths = []string{"/v1/articles", "/v1/sources"}

func TestJSONIsCompressedOnlyOnRequest(t *testing.T) {
	f := newFixture(t)
	expectedEncodings := map[string]string{"": "", "br": "", "gzip;q=0": "", "gzip": "gzip", "br;q=1.0, GZIP; q=0.5": "gzip"}

	for _, path := range jsonPaths {
		expectedBody := f.sendGet(path).body
		for acceptEncoding, expectedEncoding := range expectedEncodings {
			actual := f.sendGet(path, withHeader("Accept-Encoding", acceptEncoding))

			assert.Equal(t, expectedEncoding, actual.header.Get("Content-Encoding"), "%s with %q", path, acceptEncoding)
			assert.Equal(t, expectedBody, actual.body)
		}
	}
}

func TestJSONIsCacheableBrieflyPerEncoding(t *testing.T) {
	f := newFixture(t)

	for _, path := range jsonPaths {
		actual := f.sendGet(path)

		assert.Equal(t, "public, max-age=5", actual.header.Get("Cache-Control"))
		assert.Equal(t, "Accept-Encoding", actual.header.Get("Vary"))
	}
}

func TestMatchingETagGivesNotModified(t *testing.T) {
	f := newFixture(t)

	for _, path := range append([]string{"/v1/media/stored"}, jsonPaths...) {
		etag := f.sendGet(path).header.Get("ETag")

		actual := f.sendGet(path, withHeader("If-None-Match", `"other", `+etag), withHeader("Accept-Encoding", "gzip"))

		assert.Equal(t, http.StatusNotModified, actual.status, path)
		assert.Equal(t, etag, actual.header.Get("ETag"))
		assert.Empty(t, actual.body)
	}
}

func TestOutdatedETagGivesTheNewBody(t *testing.T) {
	for _, path := range jsonPaths {
		f := newFixture(t)
		etag := f.sendGet(path).header.Get("ETag")
		storetest.SaveArticles(t, f.database, storetest.BuildArticle("a"))

		actual := f.sendGet(path, withHeader("If-None-Match", etag))

		assert.Equal(t, http.StatusOK, actual.status, path)
	}
}
