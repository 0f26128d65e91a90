package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashiba/server/internal/config"
)

const previewOrigin = "https://preview.example"

func TestReadingReportCollectionReturns405(t *testing.T) {
	response := newFixture(t, unlimitedSettings).sendRequest(httptest.NewRequest(http.MethodGet, "/reports", nil))

	assertError(t, response, http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestReadingStoredReportReturns404(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	api.postReport(t, fields{"id": reportID})

	response := api.sendRequest(httptest.NewRequest(http.MethodGet, "/reports/"+reportID, nil))

	assertError(t, response, http.StatusNotFound, "not_found")
}

func TestPreflightAllowsOnlyConfiguredOrigins(t *testing.T) {
	testCases := map[string]struct {
		allowedOrigins []string
		expectedHeader string
	}{
		"no origin configured":      {nil, ""},
		"other origin configured":   {[]string{"https://other.example"}, ""},
		"request origin configured": {[]string{previewOrigin}, previewOrigin},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			api := newFixture(t, config.Config{RateLimitPerMinute: 1, CORSAllowedOrigins: testCase.allowedOrigins})
			request := httptest.NewRequest(http.MethodOptions, "/reports", nil)
			request.Header.Set("Origin", previewOrigin)
			request.Header.Set("Access-Control-Request-Method", http.MethodPost)
			request.Header.Set("Access-Control-Request-Headers", "content-type")

			response := api.sendRequest(request)

			assert.Equal(t, testCase.expectedHeader, response.Header().Get("Access-Control-Allow-Origin"))
		})
	}
}

func TestAllowedOriginCanReadRateLimitResponse(t *testing.T) {
	api := newFixture(t, config.Config{RateLimitPerMinute: 1, CORSAllowedOrigins: []string{previewOrigin}})
	api.postReport(t, nil)
	request := newPostRequest(encodeReport(t, nil))
	request.Header.Set("Origin", previewOrigin)

	response := api.sendRequest(request)

	assert.Equal(t, http.StatusTooManyRequests, response.Code)
	assert.Equal(t, previewOrigin, response.Header().Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Retry-After", response.Header().Get("Access-Control-Expose-Headers"))
}
