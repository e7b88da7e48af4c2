package fetcher

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// The policy is a pure function here: no connection is made to any of these addresses.
func TestIsPublicAddress(t *testing.T) {
	addressesByExpected := map[bool][]string{
		true: {"91.198.36.14", "100.128.0.1", "172.32.0.1", "::ffff:91.198.36.14", "2a02:27d0::1"},
		false: {
			"0.0.0.0", "0.1.2.3", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.1.1", "172.16.0.1", "192.0.0.8",
			"192.168.1.1", "198.18.0.1", "203.0.113.1", "224.0.0.1", "240.0.0.1", "255.255.255.255",
			"::", "::1", "::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::a00:1", "2001::1", "2001:db8::1", "2002:a00:1::",
			"fc00::1", "fe80::1", "fe80::1%eth0", "fec0::1", "ff02::1",
		},
	}
	for expected, addresses := range addressesByExpected {
		for _, address := range addresses {
			assert.Equal(t, expected, IsPublicAddress(netip.MustParseAddr(address)), address)
		}
	}
}

func startServer(t *testing.T, handler http.HandlerFunc) string {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func newLoopbackFetcher() *Fetcher {
	return New(NewTransport(netip.Addr.IsLoopback))
}

func TestTransportDoesNotConnectToARejectedAddress(t *testing.T) {
	serverURL := startServer(t, func(http.ResponseWriter, *http.Request) { t.Error("the server received a request") })

	_, err := New(NewTransport(IsPublicAddress)).FetchImage(t.Context(), serverURL)

	assert.ErrorIs(t, err, ErrAddressForbidden)
}

func TestTransportAppliesThePolicyToARedirectTarget(t *testing.T) {
	targetURL := startServer(t, func(http.ResponseWriter, *http.Request) { t.Error("the target received a request") })
	serverURL := startServer(t, http.RedirectHandler(targetURL, http.StatusFound).ServeHTTP)
	var dialCount atomic.Int32
	allowFirstDial := func(netip.Addr) bool { return dialCount.Add(1) == 1 }

	_, err := New(NewTransport(allowFirstDial)).FetchImage(t.Context(), serverURL)

	assert.ErrorIs(t, err, ErrAddressForbidden)
}

func TestTransportOpensAtMostTwoConnectionsPerHost(t *testing.T) {
	var clientAddresses sync.Map
	serverURL := startServer(t, func(_ http.ResponseWriter, request *http.Request) {
		clientAddresses.Store(request.RemoteAddr, true)
	})
	fetcher := newLoopbackFetcher()

	var requests sync.WaitGroup
	for range 50 {
		requests.Go(func() {
			_, err := fetcher.FetchImage(t.Context(), serverURL)
			assert.NoError(t, err)
		})
	}
	requests.Wait()

	var connectionCount int
	for range clientAddresses.Range {
		connectionCount++
	}
	require.Positive(t, connectionCount)
	assert.LessOrEqual(t, connectionCount, 2)
}
