package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashiba/server/internal/config"
)

const databaseURL = "postgres:///ashiba?sslmode=disable"

func TestParseAppliesDefaults(t *testing.T) {
	actual, err := config.Parse([]string{"DATABASE_URL=" + databaseURL})

	require.NoError(t, err)
	assert.Equal(t, config.Config{DatabaseURL: databaseURL, Port: 8080, RateLimitPerMinute: 120}, actual)
}

func TestParseReadsEveryVariable(t *testing.T) {
	actual, err := config.Parse([]string{
		"DATABASE_URL=" + databaseURL,
		"PORT=9000",
		"CORS_ALLOWED_ORIGINS=https://a.example, https://b.example",
		"TRUSTED_PROXIES=192.0.2.1, 198.51.100.0/24",
		"RATE_LIMIT_PER_MINUTE=30",
	})

	require.NoError(t, err)
	assert.Equal(t, config.Config{
		DatabaseURL:        databaseURL,
		Port:               9000,
		CORSAllowedOrigins: []string{"https://a.example", "https://b.example"},
		TrustedProxies:     []string{"192.0.2.1", "198.51.100.0/24"},
		RateLimitPerMinute: 30,
	}, actual)
}

func TestParseNamesInvalidSetting(t *testing.T) {
	expectedErrorByEntry := map[string]string{
		"DATABASE_URL=":           "DATABASE_URL",
		"PORT=http":               "Port",
		"PORT=65536":              "Port",
		"RATE_LIMIT_PER_MINUTE=0": "RATE_LIMIT_PER_MINUTE is 0",
	}
	for entry, expectedError := range expectedErrorByEntry {
		t.Run(entry, func(t *testing.T) {
			_, err := config.Parse([]string{"DATABASE_URL=" + databaseURL, entry})

			assert.ErrorContains(t, err, expectedError)
		})
	}
}
