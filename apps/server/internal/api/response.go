package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"catkin/server/internal/apperror"
	"catkin/server/internal/openapi"
)

const (
	contentTypeJSON    = "application/json"
	contentTypeProblem = "application/problem+json"
)

// problem is an error with its HTTP status and stable code. detail is sent to the client.
type problem struct {
	status int
	code   string
	detail string
}

func (p *problem) Error() string { return p.detail }

var (
	errNotFound         = &problem{http.StatusNotFound, "not_found", "no route matches the path"}
	errMethodNotAllowed = &problem{http.StatusMethodNotAllowed, "method_not_allowed", "the route does not accept the method"}
	errRateLimited      = &problem{http.StatusTooManyRequests, "rate_limited", "this address has sent too many requests in one minute"}
	errInternal         = &problem{http.StatusInternalServerError, "internal_error", "the server failed to answer"}
	errBodyTooLarge     = &problem{http.StatusRequestEntityTooLarge, "body_too_large", fmt.Sprintf("body must be at most %d bytes", maxBodyBytes)}
)

// unavailableCauses is ordered from specific to general, because an error can wrap several.
var unavailableCauses = []struct {
	err  error
	code string
}{
	{apperror.ErrBudgetExhausted, "budget_exhausted"},
	{apperror.ErrDatabaseUnavailable, "database_unavailable"},
	{apperror.ErrPollenMapDisabled, "pollen_map_disabled"},
	{apperror.ErrAIDisabled, "ai_disabled"},
	{apperror.ErrAIFailed, "ai_failed"},
	{apperror.ErrProvidersUnavailable, "providers_unavailable"},
}

// writeResult writes err if it is not nil, and value otherwise.
func (h *handlers) writeResult(w http.ResponseWriter, value any, err error) {
	if err != nil {
		h.writeError(w, err)
		return
	}
	writeJSON(w, http.StatusOK, contentTypeJSON, value)
}

// writeError is the only place that maps errors to HTTP responses.
func (h *handlers) writeError(w http.ResponseWriter, err error) {
	if known, isProblem := errors.AsType[*problem](err); isProblem {
		writeProblem(w, known)
		return
	}
	if limit, isClientLimit := errors.AsType[*apperror.ClientLimitError](err); isClientLimit {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(limit.RetryAfter.Seconds()))))
		writeProblem(w, &problem{http.StatusTooManyRequests, "provider_call_limit_reached", limit.Error()})
		return
	}
	for _, cause := range unavailableCauses {
		if errors.Is(err, cause.err) {
			writeProblem(w, &problem{http.StatusServiceUnavailable, cause.code, cause.err.Error()})
			return
		}
	}
	h.Logger.Error("request failed", "error", err)
	writeProblem(w, errInternal)
}

func writeProblem(w http.ResponseWriter, p *problem) {
	writeJSON(w, p.status, contentTypeProblem, openapi.Problem{
		Title:  http.StatusText(p.status),
		Status: p.status,
		Code:   p.code,
		Detail: p.detail,
	})
}

func writeJSON(w http.ResponseWriter, status int, contentType string, value any) {
	w.Header().Set("Content-Type", contentType)
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(value) // An error means that the client has disconnected.
}
