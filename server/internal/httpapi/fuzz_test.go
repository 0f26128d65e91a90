package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

// FuzzReportBody mutates the raw request body, which mostly exercises JSON decoding.
func FuzzReportBody(f *testing.F) {
	api := newFixture(f, unlimitedSettings)
	f.Add(encodeReport(f, fields{"id": reportID}))
	f.Add(`{"note":"\ud800"}`)
	f.Add("null")

	f.Fuzz(func(t *testing.T, body string) {
		assertNoServerError(t, api, body)
	})
}

// FuzzReportFields mutates the free-form fields of well-formed JSON, so that more inputs reach PostgreSQL.
func FuzzReportFields(f *testing.F) {
	api := newFixture(f, unlimitedSettings)
	f.Add(reportID, "Đáp án 👷", "1.0.0", "2026-04-01T09:30:00.000Z")
	f.Add(reportID, "\x00", "1.0.0", "2026-04-01T09:30:00+09:00")
	f.Add(reportID, "", "~", "0001-01-01T00:00:00Z")

	f.Fuzz(func(t *testing.T, id, note, appVersion, createdAt string) {
		body := encodeReport(t, fields{"id": id, "note": note, "appVersion": appVersion, "createdAt": createdAt})
		assertNoServerError(t, api, body)
	})
}

func assertNoServerError(t *testing.T, api fixture, body string) {
	t.Helper()
	api.logs.Reset()

	response := api.sendRequest(newPostRequest(body))

	assert.Less(t, response.Code, http.StatusInternalServerError, "server log: %s", api.logs)
}
