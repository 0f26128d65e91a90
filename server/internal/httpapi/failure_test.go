package httpapi_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashiba/server/internal/database"
	"ashiba/server/internal/httpapi"
	"ashiba/server/internal/testdb"
)

// stubStore implements every Store method by calling itself.
type stubStore func(ctx context.Context) error

func (s stubStore) CreateReport(ctx context.Context, _ database.Report) (bool, error) {
	return false, s(ctx)
}

func (s stubStore) Ping(ctx context.Context) error {
	return s(ctx)
}

func newStubFixture(t *testing.T, store stubStore) fixture {
	t.Helper()
	router, err := httpapi.NewRouter(unlimitedSettings, store, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	return fixture{router: router}
}

func TestUnresponsiveDatabaseReturns503BeforeAppTimeout(t *testing.T) {
	const appTimeout = 10 * time.Second
	api := newStubFixture(t, func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	})
	for _, request := range []*http.Request{newPostRequest(encodeReport(t, nil)), newHealthRequest()} {
		synctest.Test(t, func(t *testing.T) {
			startTime := time.Now()

			response := api.sendRequest(request)

			assertError(t, response, http.StatusServiceUnavailable, "database_unavailable")
			assert.Less(t, time.Since(startTime), appTimeout)
		})
	}
}

func TestPanicReturns500(t *testing.T) {
	api := newStubFixture(t, func(context.Context) error { panic("store defect") })

	assertError(t, api.postReport(t, nil), http.StatusInternalServerError, "internal_error")
}

func TestReportIsStoredAfterClientDisconnects(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	canceledCtx, cancel := context.WithCancel(t.Context())
	cancel()

	api.sendRequest(newPostRequest(encodeReport(t, nil)).WithContext(canceledCtx))

	assert.Len(t, testdb.ListReports(t, api.schema), 1)
}
