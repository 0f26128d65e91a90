package httpapi_test

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashiba/server/internal/config"
	"ashiba/server/internal/database"
	"ashiba/server/internal/httpapi"
	"ashiba/server/internal/tempschema"
	"ashiba/server/internal/testdb"
)

var unlimitedSettings = config.Config{RateLimitPerMinute: 100_000_000}

// fixture is the router on a real store in its own schema.
type fixture struct {
	router http.Handler
	store  *database.Store
	schema *tempschema.Schema
	logs   *bytes.Buffer
}

func newFixture(tb testing.TB, settings config.Config) fixture {
	tb.Helper()
	schema := testdb.CreateSchema(tb)
	store := testdb.OpenStore(tb, schema)
	logs := &bytes.Buffer{}
	router, err := httpapi.NewRouter(settings, store, slog.New(slog.NewTextHandler(logs, nil)))
	require.NoError(tb, err)
	return fixture{router: router, store: store, schema: schema, logs: logs}
}

func (f fixture) sendRequest(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	f.router.ServeHTTP(response, request)
	return response
}

func (f fixture) postReport(tb testing.TB, overrides fields) *httptest.ResponseRecorder {
	tb.Helper()
	return f.sendRequest(newPostRequest(encodeReport(tb, overrides)))
}

// fields maps JSON property names to values.
type fields map[string]any

// encodeReport returns a valid report with a new id and with overrides applied. A nil override omits the field.
func encodeReport(tb testing.TB, overrides fields) string {
	tb.Helper()
	report := fields{
		"id":         uuid.NewString(),
		"itemId":     "Q-102",
		"category":   "wrong_answer",
		"note":       "Choice 2 is correct.",
		"lang":       "en",
		"appVersion": "1.0.0",
		"createdAt":  "2026-04-01T09:30:00.000Z",
	}
	for name, value := range overrides {
		if value == nil {
			delete(report, name)
		} else {
			report[name] = value
		}
	}
	body, err := json.Marshal(report)
	require.NoError(tb, err)
	return string(body)
}

func newPostRequest(body string) *http.Request {
	request := httptest.NewRequest(http.MethodPost, "/reports", strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	return request
}

func newHealthRequest() *http.Request {
	return httptest.NewRequest(http.MethodGet, "/healthz", nil)
}

type errorBody struct{ Code, Message, Field string }

func decodeError(t *testing.T, response *httptest.ResponseRecorder) errorBody {
	t.Helper()
	var body errorBody
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func assertError(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode string) {
	t.Helper()
	assert.Equal(t, expectedStatus, response.Code)
	assert.Equal(t, expectedCode, decodeError(t, response).Code)
}
