// Package ratelimit limits requests per client address in bounded memory.
package ratelimit

import (
	"net/netip"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"
)

// ipv6PrefixLength groups IPv6 addresses by subnet, because one host can use any address in its /64.
const ipv6PrefixLength = 64

// Limiter keeps one token bucket per client. It is safe for concurrent use.
type Limiter struct {
	requestsPerMinute int

	mutex   sync.Mutex
	buckets *simplelru.LRU[netip.Addr, *rate.Limiter]
}

// New returns a Limiter that tracks at most maxClientCount clients and evicts the least recently used.
// requestsPerMinute is both the refill rate and the burst size, and must be positive.
func New(requestsPerMinute, maxClientCount int) (*Limiter, error) {
	buckets, err := simplelru.NewLRU[netip.Addr, *rate.Limiter](maxClientCount, nil)
	if err != nil {
		return nil, err
	}
	return &Limiter{requestsPerMinute: requestsPerMinute, buckets: buckets}, nil
}

// Allow consumes one token for address and reports whether one was available.
func (l *Limiter) Allow(address netip.Addr) bool {
	key := deriveBucketKey(address)

	l.mutex.Lock()
	defer l.mutex.Unlock()
	bucket, found := l.buckets.Get(key)
	if !found {
		bucket = rate.NewLimiter(rate.Every(l.RefillInterval()), l.requestsPerMinute)
		l.buckets.Add(key, bucket)
	}
	return bucket.Allow()
}

// RefillInterval returns the time in which a bucket gains one token.
func (l *Limiter) RefillInterval() time.Duration {
	return time.Minute / time.Duration(l.requestsPerMinute)
}

func deriveBucketKey(address netip.Addr) netip.Addr {
	address = address.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().Addr()
	}
	return address
}
