package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"reflect"
	"regexp"
	"strconv"

	"github.com/gin-gonic/gin/binding"
	"github.com/go-playground/validator/v10"
)

var itemIDPattern = regexp.MustCompile(`^(T|Q|TF)-\d{3}$`)

// init configures Gin's global validator: errors use JSON field names, and the item_id tag exists.
func init() {
	engine := binding.Validator.Engine().(*validator.Validate)
	engine.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("json") })
	if err := engine.RegisterValidation("item_id", isItemID); err != nil {
		panic(err)
	}
}

func isItemID(field validator.FieldLevel) bool {
	return itemIDPattern.MatchString(field.Field().String())
}

// convertBindingError returns the response for an error from reading, decoding or validating a body.
// The response never repeats a submitted value.
func convertBindingError(err error) errorResponse {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return bodyTooLargeResponse
	}
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		return newInvalidFieldResponse(fieldErrors[0].Field(), describeRequirement(fieldErrors[0]))
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return newInvalidFieldResponse(typeError.Field, "must be of type "+typeError.Type.String())
	}
	return invalidJSONResponse
}

func describeRequirement(fieldError validator.FieldError) string {
	switch fieldError.Tag() {
	case "required":
		return "is required"
	case "uuid":
		return "must be a UUID"
	case "item_id":
		return "must match " + itemIDPattern.String()
	case "oneof":
		return "must be one of: " + fieldError.Param()
	case "max":
		return "must have at most " + fieldError.Param() + " code points"
	case "excludesrune":
		return "must not contain " + strconv.Quote(fieldError.Param())
	case "printascii":
		return "must be printable ASCII"
	default:
		return "is invalid"
	}
}
