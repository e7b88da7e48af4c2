package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestImageHasTheRequestedWidthOr720(t *testing.T) {
	f := newFixture(t)

	assert.Len(t, f.sendGet("/v1/media/stored?width=240").body, 240)
	assert.Len(t, f.sendGet("/v1/media/stored").body, 720)
}

func TestImageIsCacheableForEver(t *testing.T) {
	actual := newFixture(t).sendGet("/v1/media/stored")

	assert.Equal(t, "public, max-age=31536000, immutable", actual.header.Get("Cache-Control"))
}

func TestImageFailureIsNotCacheable(t *testing.T) {
	f := newFixture(t)

	for id, expectedStatus := range map[string]int{"unknown": http.StatusNotFound, "outage": http.StatusServiceUnavailable} {
		actual := f.sendGet("/v1/media/" + id)

		assert.Equal(t, expectedStatus, actual.status)
		assert.Equal(t, "no-store", actual.header.Get("Cache-Control"))
	}
}

func TestInvalidMediaParameterIsNamed(t *testing.T) {
	f := newFixture(t)

	assertParameterProblem(t, "width", f.sendGet("/v1/media/stored?width=500"))
	assertParameterProblem(t, "id", f.sendGet("/v1/media/stored.jpg"))
}
