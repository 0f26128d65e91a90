package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRequestLogHoldsOnlyMethodRouteStatusAndDuration(t *testing.T) {
	api := newFixture(t, unlimitedSettings)

	api.postReport(t, nil)

	assert.Regexp(t,
		`^time=\S+ level=INFO msg=request method=POST route=/reports status=201 duration=\S+\n$`,
		api.logs.String())
}

func TestRequestLogOmitsUnknownURL(t *testing.T) {
	api := newFixture(t, unlimitedSettings)

	api.sendRequest(httptest.NewRequest(http.MethodGet, "/private?note=private", nil))

	assert.Contains(t, api.logs.String(), "status=404")
	assert.NotContains(t, api.logs.String(), "private")
}

func TestInsertErrorLogOmitsNote(t *testing.T) {
	api := newFixture(t, unlimitedSettings)
	// PostgreSQL includes the rejected row in the detail of a check violation.
	require.NoError(t, api.schema.DB.Exec("ALTER TABLE reports ADD CONSTRAINT reject_all CHECK (false)").Error)

	api.postReport(t, fields{"note": "private"})

	assert.Contains(t, api.logs.String(), "reject_all")
	assert.NotContains(t, api.logs.String(), "private")
}
