package config

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres://localhost/catkin",
	"POLLEN_API_URL=https://pollen.example", "POLLEN_API_KEY=key",
	"AIR_API_URL=https://air.example/prefix", "AIR_API_KEY=key",
	"WEATHER_API_URL=https://weather.example", "WEATHER_API_KEY=key",
}

func loadWith(variables ...string) (Config, error) {
	return Load(slices.Concat(requiredVariables, variables))
}

func TestOptionalFeaturesAreOffByDefault(t *testing.T) {
	t.Parallel()

	actual, err := loadWith()

	require.NoError(t, err)
	assert.False(t, actual.IsAIEnabled())
	assert.False(t, actual.PollenMapEnabled)
	assert.Empty(t, actual.MetricsAddr)
	assert.Empty(t, actual.CORSOrigins)
	assert.Empty(t, actual.TrustedProxyCIDRs)
}

func TestEmptyVariableTakesItsDefault(t *testing.T) {
	t.Parallel()

	actual, err := loadWith("PROVIDER_TIMEOUT=")

	require.NoError(t, err)
	assert.Equal(t, 8*time.Second, actual.ProviderTimeout)
}

func TestListsAllowSpaces(t *testing.T) {
	t.Parallel()

	actual, err := loadWith("TRUSTED_PROXY_CIDRS=10.0.0.0/8, fd00::/8")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "fd00::/8"}, actual.TrustedProxyCIDRs)
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	t.Parallel()

	_, err := Load([]string{"LOG_LEVEL=info"})

	for _, name := range []string{"DATABASE_URL", "POLLEN_API_URL", "AIR_API_KEY", "WEATHER_API_KEY"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesTheInvalidVariable(t *testing.T) {
	t.Parallel()
	for variable, expected := range map[string]string{
		"AIR_API_KEY=":                   "AIR_API_KEY",
		"AIR_API_URL=air.example":        "AIR_API_URL must be an http or https URL",
		"AI_API_URL=https://ai.example":  "AI_API_URL, AI_API_KEY and AI_MODEL must be all set or all unset",
		"AI_DAILY_BUDGET=-1":             "AI_DAILY_BUDGET must be at least 0, received -1",
		"AI_DAILY_BUDGET=many":           "AI_DAILY_BUDGET is invalid",
		"LISTEN_ADDR=8080":               `LISTEN_ADDR must have the form host:port or :port, received "8080"`,
		"LOG_LEVEL=loud":                 "LOG_LEVEL is invalid",
		"PROVIDER_TIMEOUT=1m":            "PROVIDER_TIMEOUT must be in (0s, 9s], received 1m0s",
		"PROVIDER_TIMEOUT=8":             "PROVIDER_TIMEOUT is invalid",
		"RATE_LIMIT_PER_MINUTE=0":        "RATE_LIMIT_PER_MINUTE must be at least 1, received 0",
		"TRUSTED_PROXY_CIDRS=10.0.0.256": "TRUSTED_PROXY_CIDRS must hold prefixes",
	} {
		_, err := loadWith(variable)

		assert.ErrorContains(t, err, expected, variable)
	}
}

func TestURLWithAKeyIsRefusedWithoutPrintingIt(t *testing.T) {
	t.Parallel()

	_, err := loadWith("POLLEN_API_URL=https://pollen.example?key=secret")

	assert.EqualError(t, err, "POLLEN_API_URL must be an http or https URL without credentials, query or fragment")
}
