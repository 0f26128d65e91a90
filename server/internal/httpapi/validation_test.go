package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashiba/server/internal/testdb"
)

var invalidFieldCases = map[string]struct {
	field           string
	value           any
	expectedMessage string
}{
	"missing id":             {"id", nil, "id is required"},
	"malformed id":           {"id", "report-1", "id must be a UUID"},
	"missing itemId":         {"itemId", nil, "itemId is required"},
	"unknown itemId prefix":  {"itemId", "X-001", `itemId must match ^(T|Q|TF)-\d{3}$`},
	"four-digit itemId":      {"itemId", "Q-1000", `itemId must match ^(T|Q|TF)-\d{3}$`},
	"missing category":       {"category", nil, "category is required"},
	"unknown category":       {"category", "spam", "category must be one of: wrong_answer typo translation source other"},
	"missing note":           {"note", nil, "note is required"},
	"note of 501 characters": {"note", strings.Repeat("a", 501), "note must have at most 500 code points"},
	"note with NUL":          {"note", "a\x00b", `note must not contain "\x00"`},
	"numeric note":           {"note", 7, "note must be of type string"},
	"missing lang":           {"lang", nil, "lang is required"},
	"unknown lang":           {"lang", "ja", "lang must be one of: vi id en fil"},
	"empty appVersion":       {"appVersion", "", "appVersion is required"},
	"long appVersion":        {"appVersion", strings.Repeat("1", 65), "appVersion must have at most 64 code points"},
	"appVersion with NUL":    {"appVersion", "1\x00", "appVersion must be printable ASCII"},
	"missing createdAt":      {"createdAt", nil, "createdAt is required"},
	"createdAt without zone": {"createdAt", "2026-04-01T09:30:00", "createdAt must be an RFC 3339 timestamp"},
	"createdAt in month 13":  {"createdAt", "2026-13-01T09:30:00Z", "createdAt must be an RFC 3339 timestamp"},
}

func TestInvalidFieldReturns400WithFieldName(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	for name, testCase := range invalidFieldCases {
		t.Run(name, func(t *testing.T) {
			response := api.postReport(t, fields{testCase.field: testCase.value})

			expectedBody := errorBody{Code: "invalid_field", Message: testCase.expectedMessage, Field: testCase.field}
			assert.Equal(t, http.StatusBadRequest, response.Code)
			assert.Equal(t, expectedBody, decodeError(t, response))
			assert.Empty(t, testdb.ListReports(t, api.schema))
		})
	}
}

func TestBodyOtherThanJSONObjectReturns400(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	bodies := map[string]string{"empty": "", "truncated": `{"id":`, "array": "[]", "form": "id=1"}
	for name, body := range bodies {
		t.Run(name, func(t *testing.T) {
			assertError(t, api.sendRequest(newPostRequest(body)), http.StatusBadRequest, "invalid_json")
		})
	}
}

func TestBodyIsLimitedTo16KiB(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	body := encodeReport(t, nil)
	largestBody := body + strings.Repeat(" ", 16*1024-len(body))

	assert.Equal(t, http.StatusCreated, api.sendRequest(newPostRequest(largestBody)).Code)
	assertError(t, api.sendRequest(newPostRequest(largestBody+" ")), http.StatusRequestEntityTooLarge, "body_too_large")
}
