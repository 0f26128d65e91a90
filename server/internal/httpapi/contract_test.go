package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashiba/server/internal/config"
)

func init() {
	// kin-openapi does not validate the uuid format by default.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringForUUIDOfRFC4122))
}

func loadContract(t *testing.T) *openapi3.T {
	t.Helper()
	contract, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	require.NoError(t, contract.Validate(t.Context()))
	return contract
}

func newValidationInput(t *testing.T, request *http.Request) *openapi3filter.RequestValidationInput {
	t.Helper()
	contractRouter, err := gorillamux.NewRouter(loadContract(t))
	require.NoError(t, err)
	route, _, err := contractRouter.FindRoute(request)
	require.NoError(t, err)
	return &openapi3filter.RequestValidationInput{Request: request, Route: route}
}

// assertContractResponse sends request and validates the response's status, headers and body against the contract.
func assertContractResponse(t *testing.T, api fixture, request *http.Request, expectedStatus int) {
	t.Helper()
	response := api.sendRequest(request).Result()

	assert.Equal(t, expectedStatus, response.StatusCode)
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: newValidationInput(t, request),
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   response.Body,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
}

func TestContractAndServerAcceptValidFields(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	testCases := map[string]fields{
		"term itemId":        {"itemId": "T-031"},
		"true/false itemId":  {"itemId": "TF-045"},
		"unpublished itemId": {"itemId": "Q-999"},
		"uppercase id":       {"id": strings.ToUpper(reportID)},
		"empty note":         {"note": ""},
		"longest note":       {"note": strings.Repeat("👷", 500)},
		"longest appVersion": {"appVersion": strings.Repeat("1", 64)},
		"earliest createdAt": {"createdAt": "0000-01-01T00:00:00+23:59"},
		"latest createdAt":   {"createdAt": "9999-12-31T23:59:59.999999999-23:59"},
	}
	for name, overrides := range testCases {
		t.Run(name, func(t *testing.T) {
			request := newPostRequest(encodeReport(t, overrides))

			assert.NoError(t, openapi3filter.ValidateRequest(t.Context(), newValidationInput(t, request)))
			assertContractResponse(t, api, request, http.StatusCreated)
		})
	}
}

func TestServerAcceptsEveryEnumValueInContract(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	properties := loadContract(t).Components.Schemas["ReportRequest"].Value.Properties
	for _, field := range []string{"category", "lang"} {
		values := properties[field].Value.Enum
		require.NotEmpty(t, values)
		for _, value := range values {
			assert.Equal(t, http.StatusCreated, api.postReport(t, fields{field: value}).Code, "%s=%s", field, value)
		}
	}
}

func TestContractRejectsFieldsThatServerRejects(t *testing.T) {
	for name, testCase := range invalidFieldCases {
		t.Run(name, func(t *testing.T) {
			request := newPostRequest(encodeReport(t, fields{testCase.field: testCase.value}))

			assert.Error(t, openapi3filter.ValidateRequest(t.Context(), newValidationInput(t, request)))
		})
	}
}

func TestKnownIDResponseMatchesContract(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	body := encodeReport(t, nil)
	api.sendRequest(newPostRequest(body))

	assertContractResponse(t, api, newPostRequest(body), http.StatusOK)
}

func TestInvalidBodyResponsesMatchContract(t *testing.T) {
	api := newFixture(t, unlimitedSettings)

	assertContractResponse(t, api, newPostRequest("{"), http.StatusBadRequest)
	assertContractResponse(t, api, newPostRequest("{}"), http.StatusBadRequest)
	assertContractResponse(t, api, newPostRequest(strings.Repeat(" ", 17*1024)), http.StatusRequestEntityTooLarge)
}

func TestRateLimitResponseMatchesContract(t *testing.T) {
	api := newFixture(t, config.Config{RateLimitPerMinute: 1})
	api.postReport(t, nil)

	assertContractResponse(t, api, newPostRequest(encodeReport(t, nil)), http.StatusTooManyRequests)
}

func TestHealthResponseMatchesContract(t *testing.T) {
	assertContractResponse(t, newFixture(t, unlimitedSettings), newHealthRequest(), http.StatusOK)
}

func TestDatabaseUnavailableResponsesMatchContract(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	require.NoError(t, api.store.Close())

	assertContractResponse(t, api, newPostRequest(encodeReport(t, nil)), http.StatusServiceUnavailable)
	assertContractResponse(t, api, newHealthRequest(), http.StatusServiceUnavailable)
}
