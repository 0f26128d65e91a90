// Package httpapi implements the HTTP API defined in api/openapi.yaml.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/rs/cors"

	"ashiba/server/internal/config"
	"ashiba/server/internal/database"
	"ashiba/server/internal/ratelimit"
)

const (
	// databaseTimeout is below the app's 10 s request timeout, so that the app receives the 503.
	databaseTimeout         = 5 * time.Second
	maxRateLimitClientCount = 10_000
)

// Store is the database access that the handlers require.
type Store interface {
	CreateReport(ctx context.Context, report database.Report) (created bool, err error)
	Ping(ctx context.Context) error
}

type handlers struct {
	store  Store
	logger *slog.Logger
}

// NewRouter returns the handler for all routes.
func NewRouter(settings config.Config, store Store, logger *slog.Logger) (http.Handler, error) {
	limiter, err := ratelimit.New(settings.RateLimitPerMinute, maxRateLimitClientCount)
	if err != nil {
		return nil, fmt.Errorf("create rate limiter: %w", err)
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	api := handlers{store: store, logger: logger}
	router.Use(logRequests(logger), recoverPanics(logger))
	router.POST("/reports", limitRate(limiter), api.createReport)
	router.GET("/healthz", api.getHealth)
	router.NoRoute(func(c *gin.Context) { writeError(c, notFoundResponse) })
	router.NoMethod(func(c *gin.Context) { writeError(c, methodNotAllowedResponse) })

	return allowOrigins(settings.CORSAllowedOrigins, router), nil
}

func allowOrigins(origins []string, next http.Handler) http.Handler {
	// cors.New treats an empty list as "allow every origin".
	if len(origins) == 0 {
		return next
	}
	return cors.New(cors.Options{AllowedOrigins: origins, ExposedHeaders: []string{"Retry-After"}}).Handler(next)
}
