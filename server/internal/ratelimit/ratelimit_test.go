package ratelimit_test

import (
	"net/netip"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashiba/server/internal/ratelimit"
)

const (
	requestsPerMinute = 3
	maxClientCount    = 2
	clientAddress     = "192.0.2.1"
)

func newLimiter(t *testing.T) *ratelimit.Limiter {
	t.Helper()
	limiter, err := ratelimit.New(requestsPerMinute, maxClientCount)
	require.NoError(t, err)
	return limiter
}

// consumeTokens empties the bucket of address and returns the number of tokens it held.
func consumeTokens(limiter *ratelimit.Limiter, address string) int {
	tokenCount := 0
	for limiter.Allow(netip.MustParseAddr(address)) {
		tokenCount++
	}
	return tokenCount
}

func TestBurstSizeEqualsRequestsPerMinute(t *testing.T) {
	assert.Equal(t, requestsPerMinute, consumeTokens(newLimiter(t), clientAddress))
}

func TestBucketGainsOneTokenPerRefillInterval(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := newLimiter(t)
		consumeTokens(limiter, clientAddress)

		time.Sleep(limiter.RefillInterval())

		assert.Equal(t, 1, consumeTokens(limiter, clientAddress))
	})
}

func TestBucketsAreKeyedByIPv4AddressOrIPv6Subnet(t *testing.T) {
	testCases := map[string]struct {
		firstAddress, secondAddress string
		expectedTokenCount          int
	}{
		"different IPv4 addresses": {"192.0.2.1", "192.0.2.2", requestsPerMinute},
		"different IPv6 subnets":   {"2001:db8:0:1::1", "2001:db8:0:2::1", requestsPerMinute},
		"same IPv6 subnet":         {"2001:db8:0:1::1", "2001:db8:0:1::2", 0},
		"IPv4-mapped address":      {"192.0.2.1", "::ffff:192.0.2.1", 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			limiter := newLimiter(t)
			consumeTokens(limiter, testCase.firstAddress)

			assert.Equal(t, testCase.expectedTokenCount, consumeTokens(limiter, testCase.secondAddress))
		})
	}
}

func TestLeastRecentlyUsedBucketIsEvictedAboveMaxClientCount(t *testing.T) {
	limiter := newLimiter(t)
	consumeTokens(limiter, clientAddress)

	consumeTokens(limiter, "192.0.2.2")
	consumeTokens(limiter, "192.0.2.3")

	assert.Equal(t, requestsPerMinute, consumeTokens(limiter, clientAddress))
}
