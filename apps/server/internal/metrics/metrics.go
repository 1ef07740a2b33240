// Package metrics exposes Prometheus metrics. Every label has a fixed set of values, and none
// comes from the text of a request.
package metrics

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

var durationBuckets = []float64{0.0005, 0.001, 0.005, 0.025, 0.1, 0.25, 0.5, 1, 2.5, 5, 10}

// Metrics holds the collectors of one server.
type Metrics struct {
	registry         *prometheus.Registry
	requestDuration  *prometheus.HistogramVec
	cacheLookups     *prometheus.CounterVec
	providerCalls    *prometheus.CounterVec
	providerDuration *prometheus.HistogramVec
}

// New returns metrics on their own registry, with those of the Go runtime and the process.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "catkin_http_request_duration_seconds",
			Help:    "Time to answer a request, by route pattern and status.",
			Buckets: durationBuckets,
		}, []string{"route", "status"}),
		cacheLookups: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "catkin_cache_lookups_total",
			Help: "Cache lookups, by cache and result.",
		}, []string{"cache", "result"}),
		providerCalls: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "catkin_provider_calls_total",
			Help: "Provider calls, by endpoint and outcome.",
		}, []string{"endpoint", "outcome"}),
		providerDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "catkin_provider_call_duration_seconds",
			Help:    "Duration of provider calls, by endpoint.",
			Buckets: durationBuckets,
		}, []string{"endpoint"}),
	}
}

// Handler serves GET /metrics.
func (m *Metrics) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// ObserveRequest records one answered request.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveCacheLookup records one lookup.
func (m *Metrics) ObserveCacheLookup(cacheName string, isHit bool) {
	result := "miss"
	if isHit {
		result = "hit"
	}
	m.cacheLookups.WithLabelValues(cacheName, result).Inc()
}

// ObserveProviderCall records one call.
func (m *Metrics) ObserveProviderCall(endpoint, outcome string, duration time.Duration) {
	m.providerCalls.WithLabelValues(endpoint, outcome).Inc()
	m.providerDuration.WithLabelValues(endpoint).Observe(duration.Seconds())
}

// RegisterBudget adds a gauge that calls getRemaining on each scrape, and is NaN when it fails.
func (m *Metrics) RegisterBudget(providerName string, getRemaining func(context.Context) (int, error)) {
	promauto.With(m.registry).NewGaugeFunc(prometheus.GaugeOpts{
		Name:        "catkin_budget_remaining_calls",
		Help:        "Provider calls left in the current UTC day, across all replicas.",
		ConstLabels: prometheus.Labels{"provider": providerName},
	}, func() float64 {
		remaining, err := getRemaining(context.Background())
		if err != nil {
			return math.NaN()
		}
		return float64(remaining)
	})
}
