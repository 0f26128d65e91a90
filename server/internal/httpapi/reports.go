package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"ashiba/server/internal/database"
)

const maxBodyBytes = 16 * 1024

// reportRequest is the ReportRequest schema.
// Note is a pointer so that "required" rejects a missing note but accepts an empty one.
type reportRequest struct {
	ID         string  `json:"id" binding:"required,uuid"`
	ItemID     string  `json:"itemId" binding:"required,item_id"`
	Category   string  `json:"category" binding:"required,oneof=wrong_answer typo translation source other"`
	Note       *string `json:"note" binding:"required,max=500,excludesrune=\x00"`
	Lang       string  `json:"lang" binding:"required,oneof=vi id en fil"`
	AppVersion string  `json:"appVersion" binding:"required,max=64,printascii"`
	CreatedAt  string  `json:"createdAt" binding:"required"`
}

// reportReceipt is the ReportReceipt schema.
type reportReceipt struct {
	ID string `json:"id"`
}

func (h handlers) createReport(c *gin.Context) {
	report, ok := bindReport(c)
	if !ok {
		return
	}

	// The insert continues if the client disconnects, because the client may never retry.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), databaseTimeout)
	defer cancel()
	created, err := h.store.CreateReport(ctx, report)

	switch {
	case err != nil:
		h.logger.Error("report insert failed", "error", err)
		writeError(c, databaseUnavailableResponse)
	case created:
		c.JSON(http.StatusCreated, reportReceipt{ID: report.ID})
	default:
		c.JSON(http.StatusOK, reportReceipt{ID: report.ID})
	}
}

// bindReport parses the request body. If the body is invalid, it writes the error response and returns false.
func bindReport(c *gin.Context) (report database.Report, ok bool) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	var request reportRequest
	// Unlike ShouldBindJSON, this reads the whole body, so maxBodyBytes also covers trailing bytes.
	if err := c.ShouldBindBodyWithJSON(&request); err != nil {
		writeError(c, convertBindingError(err))
		return database.Report{}, false
	}
	createdAt, err := time.Parse(time.RFC3339, request.CreatedAt)
	if err != nil {
		writeError(c, newInvalidFieldResponse("createdAt", "must be an RFC 3339 timestamp"))
		return database.Report{}, false
	}
	return database.Report{
		ID:              request.ID,
		ItemID:          request.ItemID,
		Category:        request.Category,
		Note:            *request.Note,
		Lang:            request.Lang,
		AppVersion:      request.AppVersion,
		ClientCreatedAt: createdAt,
	}, true
}
