package provider

import (
	"encoding/json"
	"errors"
	"fmt"
	"time"
)

// ErrNotCovered reports that the provider has no data for the location. It is not a failure.
var ErrNotCovered = errors.New("the provider does not cover the location")

// Outcome classifies a call. Its values appear in logs and metric labels.
type Outcome string

// The outcomes of a call.
const (
	OutcomeOK              Outcome = "ok"
	OutcomeNotCovered      Outcome = "not_covered"
	OutcomeCanceled        Outcome = "canceled"
	OutcomeTimeout         Outcome = "timeout"
	OutcomeNetworkError    Outcome = "network_error"
	OutcomeRateLimited     Outcome = "rate_limited"
	OutcomeUnauthorized    Outcome = "unauthorized"
	OutcomeServerError     Outcome = "server_error"
	OutcomeRejected        Outcome = "rejected"
	OutcomeOversized       Outcome = "oversized"
	OutcomeInvalidResponse Outcome = "invalid_response"
)

// Error is a failed call. Its message holds no URL and no text from the provider, so it is
// safe to log.
type Error struct {
	Endpoint string
	Outcome  Outcome
	Cause    error
	// RetryAfter is the delay that the provider asked for, or 0.
	RetryAfter time.Duration
	// ProviderMessage is the provider's explanation with the API key removed. It can repeat
	// parts of the request, so it must not be logged.
	ProviderMessage string
}

func (e *Error) Error() string { return fmt.Sprintf("%s: %s: %v", e.Endpoint, e.Outcome, e.Cause) }

func (e *Error) Unwrap() error { return e.Cause }

// IsOutage reports whether the failure is likely to affect other requests too.
func (e *Error) IsOutage() bool {
	switch e.Outcome {
	case OutcomeTimeout, OutcomeNetworkError, OutcomeRateLimited, OutcomeUnauthorized, OutcomeServerError:
		return true
	default:
		return false
	}
}

// ParseNestedErrorMessage reads a body of the form {"error": {"message": "…"}}.
// It returns "" for any other body.
func ParseNestedErrorMessage(body []byte) string {
	var response struct {
		Error struct {
			Message string `json:"message"`
		} `json:"error"`
	}
	if json.Unmarshal(body, &response) != nil {
		return ""
	}
	return response.Error.Message
}
