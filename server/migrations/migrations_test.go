package migrations_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ashiba/server/internal/testdb"
	"ashiba/server/migrations"
)

func TestApplyCreatesReportsTableInSearchPathSchema(t *testing.T) {
	schema := testdb.CreateSchema(t)

	require.NoError(t, migrations.Apply(schema.DB))

	var columnNames []string
	require.NoError(t, schema.DB.Raw(`
		SELECT column_name FROM information_schema.columns
		WHERE table_schema = ? AND table_name = 'reports'
		ORDER BY ordinal_position`, schema.Name).Scan(&columnNames).Error)
	assert.Equal(t,
		[]string{"id", "item_id", "category", "note", "lang", "app_version", "client_created_at", "received_at"},
		columnNames)
}

func TestApplySkipsAppliedMigrations(t *testing.T) {
	schema := testdb.CreateSchema(t)
	require.NoError(t, migrations.Apply(schema.DB))

	assert.NoError(t, migrations.Apply(schema.DB))
}

func TestApplySucceedsForConcurrentCallers(t *testing.T) {
	schema := testdb.CreateSchema(t)

	var callers errgroup.Group
	for range 8 {
		callers.Go(func() error { return migrations.Apply(schema.DB) })
	}

	assert.NoError(t, callers.Wait())
}
