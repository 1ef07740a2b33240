package api

import (
	"context"
	"encoding/json"
	"log/slog"
	"math"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/internal/ai"
	"catkin/server/internal/conditions"
	"catkin/server/internal/gzipjson"
	"catkin/server/internal/metrics"
	"catkin/server/internal/openapi"
)

const conditionsPath = "/v1/conditions?lat=30.27&lon=-97.74&tz=America/Chicago"

type conditionsFunc func(conditions.Query) ([]byte, error)

func (f conditionsFunc) GetCompressed(_ context.Context, query conditions.Query) ([]byte, error) {
	return f(query)
}

// echoAI returns the summary that would be sent to the provider.
type echoAI struct{}

func (echoAI) Generate(_ context.Context, _ ai.Prompt, summary json.RawMessage, _ string) (string, error) {
	return string(summary), nil
}

// newTestOptions returns options whose conditions body is the query's cell, as a JSON string.
func newTestOptions() Options {
	return Options{
		Conditions: conditionsFunc(func(query conditions.Query) ([]byte, error) {
			return gzipjson.Marshal(query.Cell.String())
		}),
		AI:                   echoAI{},
		Observer:             metrics.New(),
		Logger:               slog.New(slog.DiscardHandler),
		RateLimitPerMinute:   math.MaxInt32,
		AIRateLimitPerMinute: math.MaxInt32,
	}
}

func newTestHandler(tb testing.TB, options Options) http.Handler {
	tb.Helper()
	handler, err := NewHandler(options)
	require.NoError(tb, err)
	return handler
}

func serveRequest(handler http.Handler, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, request)
	return recorder
}

// serveGet sends a GET from 192.0.2.1. header can be nil.
func serveGet(tb testing.TB, handler http.Handler, path string, header http.Header) *httptest.ResponseRecorder {
	tb.Helper()
	request := httptest.NewRequestWithContext(tb.Context(), http.MethodGet, path, http.NoBody)
	request.Header = header
	return serveRequest(handler, request)
}

func decodeProblem(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int) openapi.Problem {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, "body: %s", response.Body)
	require.Equal(t, contentTypeProblem, response.Header().Get("Content-Type"))
	var decoded openapi.Problem
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &decoded))
	return decoded
}

func TestWrongMethodGives405WithTheAllowedOne(t *testing.T) {
	t.Parallel()

	response := serveGet(t, newTestHandler(t, newTestOptions()), "/v1/ai/reading", nil)

	assert.Equal(t, "method_not_allowed", decodeProblem(t, response, http.StatusMethodNotAllowed).Code)
	assert.Equal(t, []string{http.MethodPost}, response.Header().Values("Allow"))
}

func TestConditionsAreCompressedOnlyWhenAccepted(t *testing.T) {
	t.Parallel()
	handler := newTestHandler(t, newTestOptions())
	for acceptEncoding, expected := range map[string]string{
		"gzip": "gzip", "br, GZIP, deflate": "gzip", "gzip; q=0.5": "gzip", "": "", "br": "", "gzip;q=0": "",
	} {
		response := serveGet(t, handler, conditionsPath, http.Header{"Accept-Encoding": {acceptEncoding}})

		assert.Equal(t, expected, response.Header().Get("Content-Encoding"), acceptEncoding)
		assert.Equal(t, expected == "", json.Valid(response.Body.Bytes()), acceptEncoding)
	}
}
