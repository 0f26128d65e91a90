// Package database stores reports in PostgreSQL.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"ashiba/server/migrations"
)

const (
	connectTimeout        = 5 * time.Second
	maxConnectionCount    = 16
	maxConnectionIdleTime = 5 * time.Minute
)

// Store is a connection pool for a migrated database. It is safe for concurrent use.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	pool, err := createPool(databaseURL)
	if err != nil {
		return nil, err
	}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// The default logger prints SQL parameters, which include notes.
		Logger: logger.Discard,
		// Every write is a single statement, which is already atomic.
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	if err := migrations.Apply(db.WithContext(ctx)); err != nil {
		return nil, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool}, nil
}

func createPool(databaseURL string) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// err is omitted because pgx cannot always redact the password in a malformed URL.
		return nil, errors.New("DATABASE_URL is invalid; check its syntax, parameters and certificate paths")
	}
	connectionConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	return pool, nil
}

// Ping returns an error if the database is unreachable.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}
