// Package migrations holds the versioned SQL files that define the database schema.
package migrations

import (
	"embed"
	"fmt"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

// advisoryLockKey is arbitrary, but must be the same in every server version.
const advisoryLockKey = 1_804_219_631

//go:embed *.sql
var sqlFiles embed.FS

// Apply runs the pending SQL files in file name order, in one transaction.
// An advisory lock serializes concurrent callers.
func Apply(db *gorm.DB) error {
	migrations, err := loadMigrations()
	if err != nil {
		return fmt.Errorf("load SQL files: %w", err)
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", advisoryLockKey).Error; err != nil {
			return fmt.Errorf("acquire advisory lock %d: %w", advisoryLockKey, err)
		}
		return gormigrate.New(tx, gormigrate.DefaultOptions, migrations).Migrate()
	})
}

func loadMigrations() ([]*gormigrate.Migration, error) {
	entries, err := sqlFiles.ReadDir(".")
	if err != nil {
		return nil, err
	}
	var migrations []*gormigrate.Migration
	for _, entry := range entries {
		statements, err := sqlFiles.ReadFile(entry.Name())
		if err != nil {
			return nil, err
		}
		migrations = append(migrations, &gormigrate.Migration{
			ID:      entry.Name(),
			Migrate: func(tx *gorm.DB) error { return tx.Exec(string(statements)).Error },
		})
	}
	return migrations, nil
}
