// Package api implements the routes of openapi.yaml.
package api

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/go-chi/httprate"

	"catkin/server/internal/ai"
	"catkin/server/internal/conditions"
	"catkin/server/internal/openapi"
	"catkin/server/internal/pollen"
)

// ConditionsService returns an openapi.Conditions as gzip-compressed JSON.
type ConditionsService interface {
	GetCompressed(ctx context.Context, query conditions.Query) ([]byte, error)
}

// PollenMapService returns the map of one pollen type.
type PollenMapService interface {
	Get(ctx context.Context, pollenType pollen.Type) (openapi.PollenMap, error)
}

// AIService generates text from a validated summary.
type AIService interface {
	Generate(ctx context.Context, prompt ai.Prompt, summary json.RawMessage, clientKey string) (string, error)
}

// Pinger checks a dependency.
type Pinger interface {
	Ping(ctx context.Context) error
}

// Observer records answered requests.
type Observer interface {
	ObserveRequest(route string, status int, duration time.Duration)
}

// Options configures the handler. A nil PollenMap or AI disables its routes.
type Options struct {
	Conditions ConditionsService
	PollenMap  PollenMapService
	AI         AIService
	Database   Pinger
	Observer   Observer
	Logger     *slog.Logger

	RateLimitPerMinute   int
	AIRateLimitPerMinute int
	TrustedProxyCIDRs    []string
	CORSOrigins          []string
}

// handlers implements openapi.ServerInterface.
type handlers struct {
	Options

	rateLimiter   *httprate.RateLimiter
	aiRateLimiter *httprate.RateLimiter
	summarySchema *openapi3.Schema
}

// NewHandler returns the handler of the public listener.
func NewHandler(options Options) (http.Handler, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI specification: %w", err)
	}
	h := &handlers{
		Options:       options,
		rateLimiter:   newRateLimiter(options.RateLimitPerMinute),
		aiRateLimiter: newRateLimiter(options.AIRateLimitPerMinute),
		summarySchema: spec.Components.Schemas["AiSummary"].Value,
	}

	router := chi.NewRouter()
	router.Use(h.recordRequests, h.recoverPanics, setSecurityHeaders)
	// The library allows every origin when the list is empty.
	if len(options.CORSOrigins) > 0 {
		router.Use(cors.Handler(cors.Options{
			AllowedOrigins: options.CORSOrigins,
			ExposedHeaders: []string{"Retry-After"},
		}))
	}
	// The peer's address remains when a trusted proxy sends no usable X-Forwarded-For.
	router.Use(middleware.ClientIPFromRemoteAddr)
	if len(options.TrustedProxyCIDRs) > 0 {
		router.Use(middleware.ClientIPFromXFF(options.TrustedProxyCIDRs...))
	}
	router.NotFound(func(w http.ResponseWriter, _ *http.Request) { h.writeError(w, errNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		for _, method := range []string{http.MethodGet, http.MethodPost} {
			if router.Match(chi.NewRouteContext(), method, r.URL.Path) {
				w.Header().Add("Allow", method)
			}
		}
		h.writeError(w, errMethodNotAllowed)
	})

	return openapi.HandlerWithOptions(h, openapi.ChiServerOptions{
		BaseRouter:       router,
		Middlewares:      []openapi.MiddlewareFunc{h.limitRequestRate},
		ErrorHandlerFunc: h.writeBindingError,
	}), nil
}

// GetLiveness implements GET /healthz.
func (h *handlers) GetLiveness(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, http.StatusOK, contentTypeJSON, openapi.ProbeResult{Status: "ok"})
}

// GetReadiness implements GET /readyz.
func (h *handlers) GetReadiness(w http.ResponseWriter, r *http.Request) {
	h.writeResult(w, openapi.ProbeResult{Status: "ok"}, h.Database.Ping(r.Context()))
}
