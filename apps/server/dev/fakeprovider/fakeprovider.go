// Package fakeprovider serves the providers' wire formats on loopback, for Go tests and benchmarks.
package fakeprovider

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"time"
)

// Endpoint names a provider call, as in the server's metrics.
type Endpoint string

// The endpoints that the server calls.
const (
	Pollen       Endpoint = "pollen"
	Air          Endpoint = "air"
	Weather      Endpoint = "weather"
	Thunderstorm Endpoint = "thunderstorm"
	AI           Endpoint = "ai"
)

// APIKey is the key that GetEnvironment gives the server. Any other key is refused.
const APIKey = "fake-provider-key"

// AIText is the text of every successful completion.
const AIText = "Grass pollen is high today."

// ConditionsEndpoints are the endpoints that one uncached grid cell needs.
var ConditionsEndpoints = []Endpoint{Pollen, Air, Weather, Thunderstorm}

// Middleware replaces or wraps the normal handler of an endpoint.
type Middleware func(next http.Handler) http.Handler

// Server is a fake of all providers.
type Server struct {
	*httptest.Server

	now func() time.Time

	mutex       sync.Mutex
	callCounts  map[Endpoint]int
	middlewares map[Endpoint]Middleware
}

// Start returns a running server whose forecasts are dated by now.
func Start(now func() time.Time) *Server {
	server := &Server{now: now, callCounts: map[Endpoint]int{}, middlewares: map[Endpoint]Middleware{}}
	mux := http.NewServeMux()
	mux.Handle("GET /pollen/v1/forecast:lookup", server.newHandler(Pollen, server.buildPollenForecast))
	mux.Handle("GET /air/v1/air-quality", server.newHandler(Air, server.buildHourlyForecast))
	mux.HandleFunc("GET /weather/v1/forecast", func(w http.ResponseWriter, r *http.Request) {
		endpoint := Weather
		if r.URL.Query().Has("models") {
			endpoint = Thunderstorm
		}
		server.newHandler(endpoint, server.buildHourlyForecast).ServeHTTP(w, r)
	})
	mux.Handle("POST /ai/chat/completions", server.newHandler(AI, buildCompletion))
	server.Server = httptest.NewServer(mux)
	return server
}

// GetEnvironment returns the variables that point the API server at this one.
func (s *Server) GetEnvironment() []string {
	return []string{
		"POLLEN_API_URL=" + s.URL + "/pollen", "POLLEN_API_KEY=" + APIKey,
		"AIR_API_URL=" + s.URL + "/air", "AIR_API_KEY=" + APIKey,
		"WEATHER_API_URL=" + s.URL + "/weather", "WEATHER_API_KEY=" + APIKey,
		"AI_API_URL=" + s.URL + "/ai", "AI_API_KEY=" + APIKey, "AI_MODEL=fake-model",
	}
}

// SetMiddleware applies middleware to later calls of endpoints. nil restores normal responses.
func (s *Server) SetMiddleware(middleware Middleware, endpoints ...Endpoint) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, endpoint := range endpoints {
		s.middlewares[endpoint] = middleware
	}
}

// GetCallCount returns the number of calls that endpoint has received.
func (s *Server) GetCallCount(endpoint Endpoint) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.callCounts[endpoint]
}

// GetCallCounts returns the result of GetCallCount for each of endpoints.
func (s *Server) GetCallCounts(endpoints ...Endpoint) []int {
	callCounts := make([]int, len(endpoints))
	for index, endpoint := range endpoints {
		callCounts[index] = s.GetCallCount(endpoint)
	}
	return callCounts
}

// ResetCallCounts sets every call count to 0.
func (s *Server) ResetCallCounts() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	clear(s.callCounts)
}

func (s *Server) newHandler(endpoint Endpoint, buildBody func(*http.Request) any) http.Handler {
	normalHandler := http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		query := r.URL.Query()
		if query.Get("key") != APIKey && query.Get("apikey") != APIKey && r.Header.Get("Authorization") != "Bearer "+APIKey {
			http.Error(w, "invalid key", http.StatusBadRequest)
			return
		}
		_ = json.NewEncoder(w).Encode(buildBody(r)) // An error means that the client has disconnected.
	})
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		s.mutex.Lock()
		s.callCounts[endpoint]++
		middleware := s.middlewares[endpoint]
		s.mutex.Unlock()

		if middleware == nil {
			normalHandler(w, r)
			return
		}
		middleware(normalHandler).ServeHTTP(w, r)
	})
}
