package httpapi

import (
	"net/netip"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/time/rate"
)

const (
	// feedbackBurst leaves room for an offline queue and for readers who share a carrier's address.
	feedbackBurst    = 20
	feedbackInterval = 30 * time.Second
	maxClientCount   = 20_000
	ipv6PrefixBits   = 64
)

// rateLimiter keeps one token bucket per client network, in memory only.
type rateLimiter struct {
	buckets *otter.Cache[netip.Prefix, *rate.Limiter]
}

func newRateLimiter() *rateLimiter {
	return &rateLimiter{buckets: otter.Must(&otter.Options[netip.Prefix, *rate.Limiter]{
		MaximumSize: maxClientCount,
		// A bucket that is idle for this long is full, and so equal to a new one.
		ExpiryCalculator: otter.ExpiryAccessing[netip.Prefix, *rate.Limiter](feedbackBurst * feedbackInterval),
	})}
}

func (l *rateLimiter) allowRequest(clientIP string) bool {
	bucket, _ := l.buckets.ComputeIfAbsent(findClientNetwork(clientIP), func() (bucket *rate.Limiter, cancel bool) {
		return rate.NewLimiter(rate.Every(feedbackInterval), feedbackBurst), false
	})
	return bucket.Allow()
}

// findClientNetwork groups IPv6 addresses by their /64, all of which one client controls.
func findClientNetwork(clientIP string) netip.Prefix {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return netip.Prefix{}
	}
	address = address.Unmap()
	return netip.PrefixFrom(address, min(address.BitLen(), ipv6PrefixBits)).Masked()
}
