package database

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm/clause"
)

// Report is a row of the reports table.
type Report struct {
	ID              string
	ItemID          string
	Category        string
	Note            string
	Lang            string
	AppVersion      string
	ClientCreatedAt time.Time
	ReceivedAt      time.Time `gorm:"autoCreateTime"`
}

// CreateReport inserts report and returns true once the row is committed.
// If report.ID already exists, it returns false and leaves that row unchanged.
func (s *Store) CreateReport(ctx context.Context, report Report) (created bool, err error) {
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&report)
	if result.Error != nil {
		return false, fmt.Errorf("insert report %s: %w", report.ID, result.Error)
	}
	return result.RowsAffected == 1, nil
}
