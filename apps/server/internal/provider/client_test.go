package provider_test

import (
	"compress/gzip"
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/metrics"
	"catkin/server/internal/provider"
)

const apiKey = "secret-key"

func callHandler(ctx context.Context, handler http.Handler) error {
	server := httptest.NewServer(handler)
	defer server.Close()
	request := provider.Request{
		Endpoint:          "test",
		Account:           provider.Account{BaseURL: server.URL, APIKey: apiKey},
		Query:             url.Values{"key": {apiKey}},
		ParseErrorMessage: provider.ParseNestedErrorMessage,
		NotCoveredPrefix:  "No data",
	}
	client := provider.NewClient(metrics.New(), slog.New(slog.DiscardHandler))
	_, err := provider.Call(ctx, client, request, func(body []byte) (value any, err error) {
		return value, json.Unmarshal(body, &value)
	})
	return err
}

func requireFailure(t *testing.T, err error) *provider.Error {
	t.Helper()
	var failure *provider.Error
	require.ErrorAs(t, err, &failure)
	return failure
}

func writeCompressedOversizedBody(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Encoding", "gzip")
	writer := gzip.NewWriter(w)
	defer writer.Close()
	_, _ = writer.Write(make([]byte, provider.MaxBodyBytes+1))
}

func TestCallClassifiesFailures(t *testing.T) {
	t.Parallel()
	respond := func(status int, body string) http.Handler { return fakeprovider.Respond(status, body)(nil) }
	for name, testCase := range map[string]struct {
		handler  http.Handler
		expected provider.Outcome
	}{
		"bad key":         {respond(400, `{"error":{"code":null,"message":"Bad key `+apiKey+`"}}`), provider.OutcomeRejected},
		"over quota":      {respond(403, ""), provider.OutcomeUnauthorized},
		"rate limited":    {respond(429, ""), provider.OutcomeRateLimited},
		"server error":    {respond(502, "<html>"), provider.OutcomeServerError},
		"invalid JSON":    {respond(200, "{"), provider.OutcomeInvalidResponse},
		"redirect":        {http.RedirectHandler("/other", http.StatusFound), provider.OutcomeRejected},
		"truncated body":  {fakeprovider.TruncateBody(nil), provider.OutcomeNetworkError},
		"large when read": {http.HandlerFunc(writeCompressedOversizedBody), provider.OutcomeOversized},
	} {
		failure := requireFailure(t, callHandler(t.Context(), testCase.handler))

		assert.Equal(t, testCase.expected, failure.Outcome, name)
		assert.NotContains(t, failure.Error()+failure.ProviderMessage, apiKey, name)
	}
}

func TestCallReportsATimeoutWithoutTheURL(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	err := callHandler(ctx, fakeprovider.BlockUntil(nil)(nil))

	assert.EqualError(t, err, "test: timeout: context deadline exceeded")
}

func TestCallRecognizesAnUncoveredLocation(t *testing.T) {
	t.Parallel()

	err := callHandler(t.Context(), fakeprovider.Respond(400, `{"error":{"message":"No data here"}}`)(nil))

	assert.ErrorIs(t, err, provider.ErrNotCovered)
}

func TestCallReadsRetryAfter(t *testing.T) {
	t.Parallel()

	err := callHandler(t.Context(), http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Retry-After", "120")
		w.WriteHeader(http.StatusTooManyRequests)
	}))

	assert.Equal(t, 2*time.Minute, requireFailure(t, err).RetryAfter)
}
