// Package apperror declares the errors that package api maps to HTTP responses.
package apperror

import (
	"errors"
	"time"
)

// The message of each error is sent to the client.
var (
	ErrBudgetExhausted      = errors.New("the daily budget of provider calls is exhausted until 00:00 UTC")
	ErrDatabaseUnavailable  = errors.New("the database is unavailable")
	ErrProvidersUnavailable = errors.New("no provider returned data and none is cached")
	ErrPollenMapDisabled    = errors.New("the pollen map is disabled on this server")
	ErrAIDisabled           = errors.New("no AI provider is configured on this server")
	ErrAIFailed             = errors.New("the AI provider returned no usable text")
)

// ClientLimitError reports that one client has caused too many provider calls today.
type ClientLimitError struct {
	ClientKey  string
	RetryAfter time.Duration
}

// Error omits ClientKey, because it is an address and errors are logged.
func (*ClientLimitError) Error() string {
	return "this address has reached its daily limit of provider calls"
}
