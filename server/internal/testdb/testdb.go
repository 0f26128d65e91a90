// Package testdb gives each test its own schema in the database at DATABASE_URL.
package testdb

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashiba/server/internal/database"
	"ashiba/server/internal/tempschema"
)

// CreateSchema returns an empty schema that is dropped when the test ends.
func CreateSchema(tb testing.TB) *tempschema.Schema {
	tb.Helper()
	schema, err := tempschema.Create(os.Getenv("DATABASE_URL"))
	if err != nil {
		tb.Fatalf("this test requires a running PostgreSQL server: %v", err)
	}
	tb.Cleanup(func() { assert.NoError(tb, schema.Drop()) })
	return schema
}

// OpenStore migrates schema and returns a store that is closed when the test ends.
func OpenStore(tb testing.TB, schema *tempschema.Schema) *database.Store {
	tb.Helper()
	store, err := database.Open(tb.Context(), schema.URL)
	require.NoError(tb, err)
	tb.Cleanup(func() { assert.NoError(tb, store.Close()) })
	return store
}

// ListReports returns every row of the reports table in schema.
func ListReports(tb testing.TB, schema *tempschema.Schema) []database.Report {
	tb.Helper()
	var reports []database.Report
	require.NoError(tb, schema.DB.Find(&reports).Error)
	return reports
}
