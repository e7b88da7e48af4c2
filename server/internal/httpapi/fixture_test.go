package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/catalog"
	"hortai/server/internal/httpapi"
	"hortai/server/internal/media"
	"hortai/server/internal/metrics"
	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

const baseURL = "https://api.hortai.example"

var (
	loadCatalog  = sync.OnceValues(func() (*catalog.Catalog, error) { return catalog.Load(catalog.Files) })
	loadContract = sync.OnceValues(func() (routers.Router, error) {
		openapi3filter.RegisterBodyDecoder(media.ContentType, openapi3filter.FileBodyDecoder)
		document, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
		if err != nil {
			return nil, err
		}
		return legacy.NewRouter(document)
	})
)

// fakeImages has one image, "stored", whose size in bytes equals the requested width.
type fakeImages struct{}

func (fakeImages) GetImage(_ context.Context, id string, width int) ([]byte, error) {
	switch id {
	case "stored":
		return make([]byte, width), nil
	case "outage":
		return nil, errors.New("outlet is unreachable")
	case "panic":
		panic("decoder defect")
	default:
		return nil, media.ErrNotFound
	}
}

type fixture struct {
	t        *testing.T
	database *store.Store
	handler  http.Handler
	logs     *bytes.Buffer
}

func newFixture(t *testing.T, modifiers ...func(*httpapi.Options)) *fixture {
	t.Helper()
	return newFixtureOnStore(t, storetest.NewStore(t), modifiers...)
}

func newFixtureOnStore(t *testing.T, database *store.Store, modifiers ...func(*httpapi.Options)) *fixture {
	t.Helper()
	defaultCatalog, err := loadCatalog()
	require.NoError(t, err)
	logs := &bytes.Buffer{}
	logger := slog.New(slog.NewJSONHandler(logs, nil))
	options := httpapi.Options{
		Store:              database,
		Catalog:            &catalog.Catalog{Taxonomy: defaultCatalog.Taxonomy},
		Images:             fakeImages{},
		Metrics:            metrics.New(database, logger),
		Logger:             logger,
		ResolveBaseURL:     func(*http.Request) string { return baseURL },
		ResponseCacheBytes: 1 << 20,
	}
	for _, modify := range modifiers {
		modify(&options)
	}
	handler, err := httpapi.NewHandler(options)
	require.NoError(t, err)
	return &fixture{t: t, database: database, handler: handler, logs: logs}
}

// response has a decompressed body.
type response struct {
	status int
	header http.Header
	body   []byte
}

func withHeader(name, value string) func(*http.Request) {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

func (f *fixture) sendGet(target string, modifiers ...func(*http.Request)) response {
	f.t.Helper()
	return f.sendRequest(http.MethodGet, target, nil, modifiers...)
}

// sendRequest fails the test unless the response conforms to api/openapi.yaml.
func (f *fixture) sendRequest(method, target string, body io.Reader, modifiers ...func(*http.Request)) response {
	f.t.Helper()
	request := httptest.NewRequestWithContext(f.t.Context(), method, target, body)
	for _, modify := range modifiers {
		modify(request)
	}
	actual := f.sendUndocumentedRequest(request)

	contract, err := loadContract()
	require.NoError(f.t, err)
	route, pathParameters, err := contract.FindRoute(request)
	require.NoError(f.t, err)
	require.NotNil(f.t, route.Operation.Responses.Status(actual.status), "status %d is not documented", actual.status)
	require.NoError(f.t, openapi3filter.ValidateResponse(f.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 actual.status,
		Header:                 actual.header,
		Body:                   io.NopCloser(bytes.NewReader(actual.body)),
	}))
	return actual
}

func (f *fixture) sendUndocumentedRequest(request *http.Request) response {
	f.t.Helper()
	recorder := httptest.NewRecorder()
	f.handler.ServeHTTP(recorder, request)
	actual := response{status: recorder.Code, header: recorder.Header(), body: recorder.Body.Bytes()}
	if actual.header.Get("Content-Encoding") == "gzip" {
		reader, err := gzip.NewReader(recorder.Body)
		require.NoError(f.t, err)
		actual.body, err = io.ReadAll(reader)
		require.NoError(f.t, err)
	}
	return actual
}

func decodeBody[Body any](t *testing.T, actual response) Body {
	t.Helper()
	var body Body
	require.NoError(t, json.Unmarshal(actual.body, &body))
	return body
}

func assertParameterProblem(t *testing.T, expectedParameter string, actual response) {
	t.Helper()
	require.Equal(t, http.StatusBadRequest, actual.status)
	problem := decodeBody[struct{ Parameter, Detail string }](t, actual)
	assert.Equal(t, expectedParameter, problem.Parameter)
	assert.Contains(t, problem.Detail, expectedParameter)
}
