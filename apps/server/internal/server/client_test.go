package server_test

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"catkin/server/internal/openapi"
)

const (
	austinPath    = "/v1/conditions?lat=30.27&lon=-97.74&tz=America/Chicago"
	seattlePath   = "/v1/conditions?lat=47.61&lon=-122.33&tz=America/Los_Angeles"
	treeMapPath   = "/v1/pollen-map?type=tree"
	readingPath   = "/v1/ai/reading"
	explainPath   = "/v1/ai/explain"
	defaultClient = "203.0.113.7"
	otherClient   = "198.51.100.9"

	validSummary = `{"allergens":["japanese_cedar"],"grade":"D","pollen":[{"allergen":"japanese_cedar","upi":4}],
		"aqi":{"overall":40,"pm25":7.2,"o3":null,"no2":null,"so2":null,"co":null,
			"subAqi":{"pm25":40,"o3":null,"no2":null,"so2":null,"co":null}},
		"weather":{"tempC":20,"humidity":50,"windKph":3,"pressureChange24hHpa":null,"precipMm":0,"stormProb":0},
		"health":{"sleepMin":{"value":412,"baseline":430},"hrvMs":{"value":61.2573,"baseline":null},
			"restingHr":{"value":null,"baseline":null}}}`
)

// httpClient opens a connection per request, so that tests share none.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

var loadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
})

// request is a POST when it has a body. client is sent as X-Forwarded-For.
type request struct {
	path   string
	body   string
	client string
}

type response struct {
	status int
	header http.Header
	body   []byte
}

// sendValidatedRequest sends one request, and returns an error if the response does not match openapi.yaml.
func sendValidatedRequest(ctx context.Context, baseURL string, outgoing request) (response, error) {
	method := http.MethodGet
	if outgoing.body != "" {
		method = http.MethodPost
	}
	httpRequest, err := http.NewRequestWithContext(ctx, method, baseURL+outgoing.path, strings.NewReader(outgoing.body))
	if err != nil {
		return response{}, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("X-Forwarded-For", cmp.Or(outgoing.client, defaultClient))

	httpResponse, err := httpClient.Do(httpRequest)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return response{}, err
	}
	received := response{status: httpResponse.StatusCode, header: httpResponse.Header, body: body}
	return received, validateResponse(ctx, httpRequest, received)
}

// validateResponse accepts any response for a path that the specification does not have.
func validateResponse(ctx context.Context, httpRequest *http.Request, received response) error {
	spec, err := loadSpec()
	if err != nil {
		return err
	}
	pathItem := spec.Paths.Value(httpRequest.URL.Path)
	if pathItem == nil {
		return nil
	}
	route := &routers.Route{Spec: spec, PathItem: pathItem, Operation: pathItem.GetOperation(httpRequest.Method)}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: httpRequest, Route: route},
		Status:                 received.status,
		Header:                 received.header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(ctx, input.SetBodyBytes(received.body))
}

func (r *replica) send(outgoing request) response {
	r.t.Helper()
	received, err := sendValidatedRequest(r.t.Context(), r.apiURL, outgoing)
	require.NoError(r.t, err)
	return received
}

func (r *replica) get(path string) response {
	r.t.Helper()
	return r.send(request{path: path})
}

func (r *replica) postSummary() response {
	r.t.Helper()
	return r.send(request{path: readingPath, body: validSummary})
}

func (r *replica) getConditions(path string) openapi.Conditions {
	r.t.Helper()
	return decodeBody[openapi.Conditions](r.t, r.get(path), http.StatusOK)
}

// getStatuses returns the statuses of the pollen, air and weather sources, separated by spaces.
func (r *replica) getStatuses(path string) string {
	r.t.Helper()
	sources := r.getConditions(path).Sources
	return fmt.Sprint(sources.Pollen.Status, " ", sources.Air.Status, " ", sources.Weather.Status)
}

func (r *replica) getMetrics() string {
	r.t.Helper()
	received, err := sendValidatedRequest(r.t.Context(), r.metricsURL, request{path: "/metrics"})
	require.NoError(r.t, err)
	return string(received.body)
}

// countStatuses sends requests at once, alternating between replicas, and counts their statuses.
// It does not validate the responses, which takes too long for 1,000 of them.
func countStatuses(t *testing.T, replicas []*replica, paths []string) map[int]int {
	t.Helper()
	statuses := make([]int, len(paths))
	var group errgroup.Group
	for index, path := range paths {
		group.Go(func() error {
			outgoing, err := http.NewRequestWithContext(t.Context(), http.MethodGet, replicas[index%len(replicas)].apiURL+path, http.NoBody)
			if err != nil {
				return err
			}
			received, err := httpClient.Do(outgoing)
			if err != nil {
				return err
			}
			statuses[index] = received.StatusCode
			return received.Body.Close()
		})
	}
	require.NoError(t, group.Wait())

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

// listCellPaths returns the conditions paths of cellCount different cells.
func listCellPaths(cellCount int) []string {
	paths := make([]string, cellCount)
	for index := range paths {
		paths[index] = fmt.Sprintf("/v1/conditions?lat=%d&lon=-100&tz=UTC", index)
	}
	return paths
}

func decodeBody[T any](t *testing.T, received response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, received.status, "body: %.300s", received.body)
	var value T
	require.NoError(t, json.Unmarshal(received.body, &value))
	return value
}

func requireProblem(t *testing.T, received response, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, decodeBody[openapi.Problem](t, received, expectedStatus).Code)
}
