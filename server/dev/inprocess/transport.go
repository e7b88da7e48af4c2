// Package inprocess answers an HTTP client's requests without a network.
package inprocess

import (
	"fmt"
	"net/http"
	"net/http/httptest"
)

// Transport is an http.RoundTripper that calls the handler returned for each request.
// A request with a nil handler is refused. It never opens a connection.
type Transport func(*http.Request) http.Handler

// RoundTrip implements http.RoundTripper.
func (findHandler Transport) RoundTrip(request *http.Request) (*http.Response, error) {
	handler := findHandler(request)
	if handler == nil {
		return nil, fmt.Errorf("host %q is refused: the development server makes no outside request", request.URL.Host)
	}
	recorder := httptest.NewRecorder()
	// ServeMux writes to the request, which a RoundTripper must not modify.
	handler.ServeHTTP(recorder, request.Clone(request.Context()))
	response := recorder.Result()
	response.Request = request
	return response, nil
}
