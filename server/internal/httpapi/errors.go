package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
)

// errorResponse is the ErrorResponse schema together with its HTTP status code.
type errorResponse struct {
	Status  int    `json:"-"`
	Code    string `json:"code"`
	Message string `json:"message"`
	Field   string `json:"field,omitempty"`
}

var (
	invalidJSONResponse = errorResponse{
		Status: http.StatusBadRequest, Code: "invalid_json", Message: "request body must be a JSON object",
	}
	notFoundResponse = errorResponse{
		Status: http.StatusNotFound, Code: "not_found", Message: "no route matches the request path",
	}
	methodNotAllowedResponse = errorResponse{
		Status: http.StatusMethodNotAllowed, Code: "method_not_allowed", Message: "route does not allow this method",
	}
	bodyTooLargeResponse = errorResponse{
		Status: http.StatusRequestEntityTooLarge, Code: "body_too_large",
		Message: fmt.Sprintf("request body exceeds %d bytes", maxBodyBytes),
	}
	rateLimitedResponse = errorResponse{
		Status: http.StatusTooManyRequests, Code: "rate_limited", Message: "client address exceeded the rate limit",
	}
	internalErrorResponse = errorResponse{
		Status: http.StatusInternalServerError, Code: "internal_error", Message: "internal server error",
	}
	databaseUnavailableResponse = errorResponse{
		Status: http.StatusServiceUnavailable, Code: "database_unavailable", Message: "database is unavailable",
	}
)

func newInvalidFieldResponse(field, requirement string) errorResponse {
	return errorResponse{
		Status: http.StatusBadRequest, Code: "invalid_field", Message: field + " " + requirement, Field: field,
	}
}

// writeError sends response and skips the remaining handlers.
func writeError(c *gin.Context, response errorResponse) {
	c.AbortWithStatusJSON(response.Status, response)
}
