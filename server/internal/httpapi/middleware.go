package httpapi

import (
	"log/slog"
	"math"
	"net/netip"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"ashiba/server/internal/ratelimit"
)

// logRequests logs one line per request. It omits the client address, URL, headers and body,
// which can hold personal data.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		logger.Info("request",
			"method", c.Request.Method,
			"route", c.FullPath(),
			"status", c.Writer.Status(),
			"duration", time.Since(startTime))
	}
}

func recoverPanics(logger *slog.Logger) gin.HandlerFunc {
	// The nil writer disables Gin's own panic log, which can include request headers.
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, panicValue any) {
		logger.Error("handler panicked", "panic", panicValue, "stack", string(debug.Stack()))
		writeError(c, internalErrorResponse)
	})
}

func limitRate(limiter *ratelimit.Limiter) gin.HandlerFunc {
	retryAfterSeconds := int(math.Ceil(limiter.RefillInterval().Seconds()))
	return func(c *gin.Context) {
		// Clients with an unparsable address share the bucket of the zero netip.Addr.
		clientAddress, _ := netip.ParseAddr(c.ClientIP())
		if !limiter.Allow(clientAddress) {
			c.Header("Retry-After", strconv.Itoa(retryAfterSeconds))
			writeError(c, rateLimitedResponse)
		}
	}
}
