// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings described in docs/server.md.
type Config struct {
	DatabaseURL        string   `env:"DATABASE_URL,notEmpty"`
	Port               uint16   `env:"PORT" envDefault:"8080"`
	CORSAllowedOrigins []string `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	RateLimitPerMinute int      `env:"RATE_LIMIT_PER_MINUTE" envDefault:"120"`
}

// Parse reads a Config from environment, a list of KEY=value entries as returned by os.Environ.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	if config.RateLimitPerMinute < 1 {
		return Config{}, fmt.Errorf("RATE_LIMIT_PER_MINUTE is %d; expected at least 1", config.RateLimitPerMinute)
	}
	trimEntries(config.CORSAllowedOrigins)
	trimEntries(config.TrustedProxies)
	return config, nil
}

func trimEntries(entries []string) {
	for index, entry := range entries {
		entries[index] = strings.TrimSpace(entry)
	}
}
