// Package tempschema creates temporary PostgreSQL schemas for tests and the benchmark.
package tempschema

import (
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"
)

// Schema is a PostgreSQL schema with a random name.
type Schema struct {
	Name string
	// URL is a connection URL whose search_path is Name.
	URL string
	// DB is a connection pool for URL.
	DB *gorm.DB
}

// Create adds an empty schema to the database at databaseURL. The caller must call Drop.
func Create(databaseURL string) (*Schema, error) {
	schemaURL, err := url.Parse(databaseURL)
	if err != nil || !schemaURL.IsAbs() {
		return nil, errors.New("DATABASE_URL must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	name := "ashiba_temp_" + strings.ToLower(rand.Text())
	query := schemaURL.Query()
	query.Set("search_path", name)
	schemaURL.RawQuery = query.Encode()

	db, err := gorm.Open(postgres.Open(schemaURL.String()), &gorm.Config{Logger: logger.Discard})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	if err := db.Exec("CREATE SCHEMA ?", clause.Table{Name: name}).Error; err != nil {
		return nil, errors.Join(fmt.Errorf("create schema %s: %w", name, err), closePool(db))
	}
	return &Schema{Name: name, URL: schemaURL.String(), DB: db}, nil
}

// Drop deletes the schema with its tables and closes DB.
func (s *Schema) Drop() error {
	err := s.DB.Exec("DROP SCHEMA ? CASCADE", clause.Table{Name: s.Name}).Error
	return errors.Join(err, closePool(s.DB))
}

func closePool(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
