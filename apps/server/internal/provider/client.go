// Package provider is the HTTP layer under every provider adapter. It limits response sizes,
// classifies failures, and keeps URLs and keys out of errors.
package provider

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
)

// MaxBodyBytes limits a response body after decompression. Real responses are below 50 KB.
const MaxBodyBytes = 512 << 10

const (
	maxHeaderBytes            = 32 << 10
	maxIdleConnectionsPerHost = 64
)

// Account is a provider's base URL and the key for it.
type Account struct {
	BaseURL string
	APIKey  string
}

// Request describes one call. It is a POST when JSONBody is set, and a GET otherwise.
type Request struct {
	// Endpoint names the call in logs and metrics.
	Endpoint string
	Account  Account
	Path     string
	Query    url.Values
	Header   http.Header
	JSONBody []byte
	// ParseErrorMessage extracts the provider's explanation from an error body.
	ParseErrorMessage func(body []byte) string
	// NotCoveredPrefix starts the explanation of a 400 response for an uncovered location.
	NotCoveredPrefix string
}

// Observer records the outcome of each call.
type Observer interface {
	ObserveProviderCall(endpoint, outcome string, duration time.Duration)
}

// Client calls providers. The deadline of each call comes from its context.
type Client struct {
	httpClient *http.Client
	observer   Observer
	logger     *slog.Logger
}

// NewClient returns a client that follows no redirects, which could send a key to another host.
func NewClient(observer Observer, logger *slog.Logger) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns = 0
	transport.MaxIdleConnsPerHost = maxIdleConnectionsPerHost
	transport.MaxResponseHeaderBytes = maxHeaderBytes
	return &Client{
		httpClient: &http.Client{
			Transport:     transport,
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
		observer: observer,
		logger:   logger,
	}
}

// Call makes one attempt and decodes the body of a 200 response.
// The error is ErrNotCovered or an *Error.
func Call[T any](ctx context.Context, client *Client, request Request, decode func(body []byte) (T, error)) (T, error) {
	start := time.Now()
	var value T
	body, failure := client.fetchBody(ctx, request)
	if failure == nil {
		var err error
		if value, err = decode(body); err != nil {
			failure = &Error{Outcome: OutcomeInvalidResponse, Cause: err}
		}
	}

	outcome := OutcomeOK
	if failure != nil {
		outcome = failure.Outcome
	}
	client.observer.ObserveProviderCall(request.Endpoint, string(outcome), time.Since(start))

	switch outcome {
	case OutcomeOK:
		return value, nil
	case OutcomeNotCovered:
		return value, ErrNotCovered
	default:
		failure.Endpoint = request.Endpoint
		client.logger.WarnContext(ctx, "provider call failed",
			"endpoint", request.Endpoint, "outcome", outcome, "error", failure.Cause)
		return value, failure
	}
}

func (c *Client) fetchBody(ctx context.Context, request Request) ([]byte, *Error) {
	httpRequest, err := newHTTPRequest(ctx, request)
	if err != nil {
		return nil, classifyTransportError(err)
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return nil, classifyTransportError(err)
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, MaxBodyBytes+1))
	switch {
	case response.StatusCode != http.StatusOK:
		return nil, classifyErrorResponse(request, response, body)
	case err != nil:
		return nil, classifyTransportError(err)
	case len(body) > MaxBodyBytes:
		return nil, &Error{Outcome: OutcomeOversized, Cause: fmt.Errorf("body exceeds %d bytes", MaxBodyBytes)}
	default:
		return body, nil
	}
}

func newHTTPRequest(ctx context.Context, request Request) (*http.Request, error) {
	method := http.MethodGet
	if request.JSONBody != nil {
		method = http.MethodPost
	}
	address := strings.TrimRight(request.Account.BaseURL, "/") + request.Path
	httpRequest, err := http.NewRequestWithContext(ctx, method, address, bytes.NewReader(request.JSONBody))
	if err != nil {
		return nil, err
	}
	httpRequest.URL.RawQuery = request.Query.Encode()
	if request.Header != nil {
		httpRequest.Header = request.Header
	}
	return httpRequest, nil
}

func classifyTransportError(err error) *Error {
	// A *url.Error prints the URL, which holds the key and the grid cell.
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	switch {
	case errors.Is(err, context.DeadlineExceeded):
		return &Error{Outcome: OutcomeTimeout, Cause: err}
	case errors.Is(err, context.Canceled):
		return &Error{Outcome: OutcomeCanceled, Cause: err}
	default:
		return &Error{Outcome: OutcomeNetworkError, Cause: err}
	}
}

func classifyErrorResponse(request Request, response *http.Response, body []byte) *Error {
	status, message := response.StatusCode, request.ParseErrorMessage(body)
	failure := &Error{
		Outcome:         OutcomeRejected,
		Cause:           fmt.Errorf("status %d", status),
		ProviderMessage: strings.ReplaceAll(message, request.Account.APIKey, "[redacted]"),
	}
	if seconds, err := strconv.ParseUint(response.Header.Get("Retry-After"), 10, 31); err == nil {
		failure.RetryAfter = time.Duration(seconds) * time.Second
	}

	isNotCovered := request.NotCoveredPrefix != "" && strings.HasPrefix(message, request.NotCoveredPrefix)
	switch {
	case status == http.StatusBadRequest && isNotCovered:
		failure.Outcome = OutcomeNotCovered
	case status == http.StatusUnauthorized || status == http.StatusForbidden:
		failure.Outcome = OutcomeUnauthorized
	case status == http.StatusTooManyRequests:
		failure.Outcome = OutcomeRateLimited
	case status >= http.StatusInternalServerError:
		failure.Outcome = OutcomeServerError
	}
	return failure
}
