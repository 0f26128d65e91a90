package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashiba/server/internal/database"
	"ashiba/server/internal/testdb"
)

const reportID = "0b8f6c1e-5d0a-4c53-9a41-7f2e3d6b9c10"

func requireSingleReport(t *testing.T, api fixture) database.Report {
	t.Helper()
	reports := testdb.ListReports(t, api.schema)
	require.Len(t, reports, 1)
	return reports[0]
}

func TestNewReportReturns201WithID(t *testing.T) {
	response := newFixture(t, unlimitedSettings).postReport(t, fields{"id": reportID})

	assert.Equal(t, http.StatusCreated, response.Code)
	assert.JSONEq(t, `{"id":"`+reportID+`"}`, response.Body.String())
}

func TestEveryFieldIsStored(t *testing.T) {
	api := newFixture(t, unlimitedSettings)

	api.postReport(t, fields{
		"id": reportID, "itemId": "TF-045", "category": "typo", "note": "Mali ang baybay.", "lang": "fil",
		"appVersion": "1.2.3", "createdAt": "2026-04-01T18:30:00.250+09:00",
	})

	report := requireSingleReport(t, api)
	assert.Equal(t, reportID, report.ID)
	assert.Equal(t, "TF-045", report.ItemID)
	assert.Equal(t, "typo", report.Category)
	assert.Equal(t, "Mali ang baybay.", report.Note)
	assert.Equal(t, "fil", report.Lang)
	assert.Equal(t, "1.2.3", report.AppVersion)
	assert.Equal(t, "2026-04-01T09:30:00.25Z", report.ClientCreatedAt.UTC().Format(time.RFC3339Nano))
}

func TestReceivedAtIsIndependentOfClientClock(t *testing.T) {
	api := newFixture(t, unlimitedSettings)

	api.postReport(t, fields{"createdAt": "2099-01-01T00:00:00Z"})

	assert.WithinDuration(t, time.Now(), requireSingleReport(t, api).ReceivedAt, time.Minute)
}

func TestKnownIDReturns200WithoutChangingRow(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	api.postReport(t, fields{"id": reportID, "note": "first"})
	originalReport := requireSingleReport(t, api)

	response := api.postReport(t, fields{"id": reportID, "note": "second"})

	assert.Equal(t, http.StatusOK, response.Code)
	assert.JSONEq(t, `{"id":"`+reportID+`"}`, response.Body.String())
	assert.Equal(t, originalReport, requireSingleReport(t, api))
}

func TestConcurrentPostsOfOneIDCreateOneRow(t *testing.T) {
	const requestCount = 100
	api := newFixture(t, unlimitedSettings)
	body := encodeReport(t, nil)
	startSignal := make(chan struct{})
	statuses := make(chan int)
	for range requestCount {
		go func() {
			<-startSignal
			statuses <- api.sendRequest(newPostRequest(body)).Code
		}()
	}

	close(startSignal)

	countByStatus := map[int]int{}
	for range requestCount {
		countByStatus[<-statuses]++
	}
	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: requestCount - 1}, countByStatus)
	assert.Len(t, testdb.ListReports(t, api.schema), 1)
}

func TestNoteIsStoredUnchanged(t *testing.T) {
	notes := map[string]string{
		"empty":                 "",
		"500 emoji":             strings.Repeat("👷", 500),
		"composed Vietnamese":   "Đáp án bị sai, giàn giáo phải có lan can",
		"decomposed Vietnamese": "Vie\u0323\u0302t",
		"Japanese":              "「足場」の読み方が違います",
		"quotes":                `'single' "double" \backslash\`,
		"SQL":                   "'); DROP TABLE reports; --",
		"SQL placeholders":      "? $1 @note %s",
		"HTML":                  `<script>alert("1")</script> &amp;`,
		"whitespace":            " first\n\tsecond\r\n ",
	}
	for name, note := range notes {
		t.Run(name, func(t *testing.T) {
			api := newFixture(t, unlimitedSettings)

			api.postReport(t, fields{"note": note})

			assert.Equal(t, note, requireSingleReport(t, api).Note)
		})
	}
}
