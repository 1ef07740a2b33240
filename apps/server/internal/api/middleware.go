package api

import (
	"cmp"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
)

// securityHeaders has canonical names. no-store keeps URLs, which hold coordinates, out of caches.
var securityHeaders = http.Header{
	"Cache-Control":             {"no-store"},
	"Content-Security-Policy":   {"default-src 'none'; frame-ancestors 'none'"},
	"Strict-Transport-Security": {"max-age=31536000"},
	"X-Content-Type-Options":    {"nosniff"},
}

func setSecurityHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		maps.Copy(w.Header(), securityHeaders)
		next.ServeHTTP(w, r)
	})
}

// recordRequests logs and measures by route pattern, never by URL or client address.
func (h *handlers) recordRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)

		duration := time.Since(start)
		route := cmp.Or(chi.RouteContext(r.Context()).RoutePattern(), "unmatched")
		h.Observer.ObserveRequest(route, recorder.Status(), duration)
		h.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("route", route),
			slog.Int("status", recorder.Status()),
			slog.Int64("duration_us", duration.Microseconds()))
	})
}

// recoverPanics replaces the recovery of net/http, which logs the client address.
func (h *handlers) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if recovered := recover(); recovered != nil {
				h.writeError(w, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

// limitRequestRate limits the /v1 routes. Probes are exempt.
func (h *handlers) limitRequestRate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if strings.HasPrefix(r.URL.Path, "/v1/") && h.rateLimiter.OnLimit(w, r, getClientKey(r)) {
			h.writeError(w, errRateLimited)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func newRateLimiter(requestsPerMinute int) *httprate.RateLimiter {
	return httprate.NewRateLimiter(requestsPerMinute, time.Minute,
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}))
}

// getClientKey returns the client's IPv4 address or IPv6 /64 prefix.
func getClientKey(r *http.Request) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
}
