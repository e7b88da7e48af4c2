// Package fetchertest provides a transport that keeps a test's requests off the internet.
package fetchertest

import (
	"net/http"
	"net/http/httptest"
	"sync"
)

// Transport answers requests from memory. A URL without a handler gets 404.
// The zero value is ready for use, and it is safe for concurrent use.
type Transport struct {
	mutex         sync.Mutex
	handlersByURL map[string]http.HandlerFunc
	requestsByURL map[string][]*http.Request
}

// SetHandler makes handler answer rawURL.
func (t *Transport) SetHandler(rawURL string, handler http.HandlerFunc) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.handlersByURL == nil {
		t.handlersByURL = map[string]http.HandlerFunc{}
	}
	t.handlersByURL[rawURL] = handler
}

// SetBody makes rawURL answer 200 with body.
func (t *Transport) SetBody(rawURL, contentType string, body []byte) {
	t.SetResponse(rawURL, http.StatusOK, map[string]string{"Content-Type": contentType}, body)
}

// SetResponse makes rawURL answer with the given response.
func (t *Transport) SetResponse(rawURL string, statusCode int, headers map[string]string, body []byte) {
	t.SetHandler(rawURL, func(writer http.ResponseWriter, _ *http.Request) {
		for name, value := range headers {
			writer.Header().Set(name, value)
		}
		writer.WriteHeader(statusCode)
		_, _ = writer.Write(body)
	})
}

// ListRequests returns the requests for rawURL, oldest first.
func (t *Transport) ListRequests(rawURL string) []*http.Request {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return t.requestsByURL[rawURL]
}

// RoundTrip implements http.RoundTripper.
func (t *Transport) RoundTrip(request *http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	t.recordRequest(request)(recorder, request)
	if err := request.Context().Err(); err != nil {
		return nil, err
	}
	response := recorder.Result()
	response.Request = request
	return response, nil
}

func (t *Transport) recordRequest(request *http.Request) http.HandlerFunc {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.requestsByURL == nil {
		t.requestsByURL = map[string][]*http.Request{}
	}
	rawURL := request.URL.String()
	t.requestsByURL[rawURL] = append(t.requestsByURL[rawURL], request)
	if handler, isSet := t.handlersByURL[rawURL]; isSet {
		return handler
	}
	return http.NotFound
}
