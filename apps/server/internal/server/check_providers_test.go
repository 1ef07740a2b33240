package server_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/config"
	"catkin/server/internal/server"
)

// checkProviders runs the checks against fake providers, with fault applied to endpoint.
func checkProviders(t *testing.T, fault fakeprovider.Middleware, endpoint fakeprovider.Endpoint) (string, error) {
	t.Helper()
	providers := fakeprovider.Start(func() time.Time { return startTime })
	defer providers.Close()
	providers.SetMiddleware(fault, endpoint)
	settings, err := config.LoadProviders(providers.GetEnvironment())
	require.NoError(t, err)

	var output strings.Builder
	err = server.CheckProviders(t.Context(), settings, &output, startTime)
	return output.String(), err
}

func TestCheckProvidersReportsEveryEndpoint(t *testing.T) {
	t.Parallel()

	output, err := checkProviders(t, nil, fakeprovider.Pollen)

	require.NoError(t, err)
	assert.Equal(t, "pollen       ok\nair          ok\nweather      ok\nthunderstorm ok\nai           ok\n", output)
}

func TestCheckProvidersShowsTheProvidersMessageWithoutTheKey(t *testing.T) {
	t.Parallel()
	fault := fakeprovider.Respond(http.StatusBadRequest, `{"error":{"message":"Key `+fakeprovider.APIKey+` is invalid"}}`)

	output, err := checkProviders(t, fault, fakeprovider.Pollen)

	require.EqualError(t, err, "provider checks failed: 1")
	assert.Contains(t, output, `pollen       FAILED: rejected: status 400: "Key [redacted] is invalid"`)
}

func TestCheckProvidersFailsWhenOnlyTheThunderstormCallFails(t *testing.T) {
	t.Parallel()

	output, err := checkProviders(t, serverError, fakeprovider.Thunderstorm)

	require.Error(t, err)
	assert.Contains(t, output, "weather      ok\nthunderstorm FAILED: server_error: status 500\n")
}
