package storetest

import (
	"context"
	"io"
	"net"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to PostgreSQL. To its clients, Stop and Start look like a restart
// of the database server: open connections break and new ones are refused.
type Proxy struct {
	// DatabaseURL reaches the database through the proxy.
	DatabaseURL string

	address         string
	upstreamNetwork string
	upstreamAddress string
	listener        net.Listener
	cancel          context.CancelFunc
}

// StartProxy starts a proxy to databaseURL on a free loopback port, and stops it when the test ends.
func StartProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	upstream, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	proxy := &Proxy{address: "127.0.0.1:0"}
	proxy.upstreamNetwork, proxy.upstreamAddress = pgconn.NetworkAddress(upstream.Host, upstream.Port)
	proxy.Start(t)
	t.Cleanup(proxy.Stop)

	proxyURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	proxyURL.Host = proxy.address
	proxy.DatabaseURL = proxyURL.String()
	return proxy
}

// Start accepts connections again, on the same port, after Stop.
func (p *Proxy) Start(t testing.TB) {
	t.Helper()
	ctx, cancel := context.WithCancel(context.Background())
	p.cancel = cancel
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", p.address)
	require.NoError(t, err)
	p.listener, p.address = listener, listener.Addr().String()
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forward(ctx, client)
		}
	}()
}

// Stop closes the port and breaks every open connection.
func (p *Proxy) Stop() {
	p.cancel()
	_ = p.listener.Close()
}

func (p *Proxy) forward(ctx context.Context, client net.Conn) {
	defer client.Close()
	upstream, err := new(net.Dialer).DialContext(ctx, p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return
	}
	defer upstream.Close()

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	copyUntilClosed := func(destination io.Writer, source io.Reader) {
		_, _ = io.Copy(stoppableWriter{ctx.Err, destination}, source)
		cancel()
	}
	go copyUntilClosed(upstream, client)
	go copyUntilClosed(client, upstream)
	<-ctx.Done()
}

// stoppableWriter forwards nothing once Stop has returned, although the connections close a moment later.
type stoppableWriter struct {
	getStopError func() error
	destination  io.Writer
}

func (w stoppableWriter) Write(data []byte) (int, error) {
	if err := w.getStopError(); err != nil {
		return 0, err
	}
	return w.destination.Write(data)
}
