package fetcher

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

const (
	maxConnectionsPerHost = 2
	// maxIdleConnectionCount keeps the buffers of idle connections from growing with the catalog.
	maxIdleConnectionCount = 64
)

// ErrAddressForbidden reports a host that resolves to an address which the AddressPolicy rejects.
var ErrAddressForbidden = errors.New("address is not public")

// AddressPolicy reports whether the fetcher may connect to address.
type AddressPolicy func(address netip.Addr) bool

// Of IPv6, only this block is assigned to hosts on the internet.
var globalIPv6Prefix = netip.MustParsePrefix("2000::/3")

// The special-purpose blocks that netip's own predicates count as global unicast.
var reservedPrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // this network
	netip.MustParsePrefix("100.64.0.0/10"),   // carrier-grade NAT
	netip.MustParsePrefix("192.0.0.0/24"),    // protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),    // documentation
	netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
	netip.MustParsePrefix("198.18.0.0/15"),   // benchmarking
	netip.MustParsePrefix("198.51.100.0/24"), // documentation
	netip.MustParsePrefix("203.0.113.0/24"),  // documentation
	netip.MustParsePrefix("240.0.0.0/4"),     // reserved
	netip.MustParsePrefix("2001::/23"),       // protocol assignments, including Teredo
	netip.MustParsePrefix("2001:db8::/32"),   // documentation
	netip.MustParsePrefix("2002::/16"),       // 6to4, which embeds any IPv4 address
	netip.MustParsePrefix("3fff::/20"),       // documentation
}

// IsPublicAddress is the production AddressPolicy: it accepts only addresses routed on the internet.
func IsPublicAddress(address netip.Addr) bool {
	address = address.Unmap()
	if !address.IsGlobalUnicast() || address.IsPrivate() {
		return false
	}
	if address.Is6() && !globalIPv6Prefix.Contains(address) {
		return false
	}
	return !slices.ContainsFunc(reservedPrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// NewTransport returns a network transport that connects only to addresses which isAllowed accepts.
//
// The check runs in the dialer, after name resolution, so neither a redirect nor a changed DNS
// record avoids it. For the same reason the transport ignores proxy settings.
func NewTransport(isAllowed AddressPolicy) *http.Transport {
	dialer := &net.Dialer{
		Timeout: 10 * time.Second,
		Control: func(_, hostPort string, _ syscall.RawConn) error {
			endpoint, err := netip.ParseAddrPort(hostPort)
			if err != nil {
				return fmt.Errorf("parse dial address %q: %w", hostPort, err)
			}
			if !isAllowed(endpoint.Addr()) {
				return ErrAddressForbidden
			}
			return nil
		},
	}
	return &http.Transport{
		DialContext:            dialer.DialContext,
		ForceAttemptHTTP2:      true,
		MaxConnsPerHost:        maxConnectionsPerHost,
		MaxIdleConns:           maxIdleConnectionCount,
		MaxIdleConnsPerHost:    maxConnectionsPerHost,
		IdleConnTimeout:        90 * time.Second,
		TLSHandshakeTimeout:    10 * time.Second,
		MaxResponseHeaderBytes: 256 << 10,
	}
}
