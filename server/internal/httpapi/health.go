package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
)

func (h handlers) getHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), databaseTimeout)
	defer cancel()
	if err := h.store.Ping(ctx); err != nil {
		h.logger.Error("database ping failed", "error", err)
		writeError(c, databaseUnavailableResponse)
		return
	}
	c.JSON(http.StatusOK, gin.H{"status": "ok"})
}
