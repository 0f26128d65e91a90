package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashiba/server/internal/config"
	"ashiba/server/internal/testdb"
)

const proxyAddress = "192.0.2.1"

func newForwardedRequest(t *testing.T, clientAddress string) *http.Request {
	t.Helper()
	request := newPostRequest(encodeReport(t, nil))
	request.RemoteAddr = proxyAddress + ":40000"
	request.Header.Set("X-Forwarded-For", clientAddress)
	return request
}

func TestRequestAboveRateLimitReturns429WithRetryAfter(t *testing.T) {
	api := newFixture(t, config.Config{RateLimitPerMinute: 2})
	api.postReport(t, nil)
	api.postReport(t, nil)

	response := api.postReport(t, nil)

	assertError(t, response, http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "30", response.Header().Get("Retry-After"))
	assert.Len(t, testdb.ListReports(t, api.schema), 2)
}

func TestHealthCheckIsNotRateLimited(t *testing.T) {
	api := newFixture(t, config.Config{RateLimitPerMinute: 1})
	api.postReport(t, nil)

	assert.Equal(t, http.StatusOK, api.sendRequest(newHealthRequest()).Code)
}

func TestRateLimitUsesForwardedAddressOnlyFromTrustedProxy(t *testing.T) {
	testCases := map[string]struct {
		trustedProxies []string
		expectedStatus int
	}{
		"no proxy trusted":    {nil, http.StatusTooManyRequests},
		"other proxy trusted": {[]string{"192.0.2.2"}, http.StatusTooManyRequests},
		"proxy trusted":       {[]string{proxyAddress}, http.StatusCreated},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			api := newFixture(t, config.Config{RateLimitPerMinute: 1, TrustedProxies: testCase.trustedProxies})
			api.sendRequest(newForwardedRequest(t, "203.0.113.1"))

			response := api.sendRequest(newForwardedRequest(t, "203.0.113.2"))

			assert.Equal(t, testCase.expectedStatus, response.Code)
		})
	}
}
