package openmeteo

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/grid"
	"catkin/server/internal/metrics"
	"catkin/server/internal/provider"
	"catkin/server/internal/weather"
)

const fourHours = `"time":[1807628400,1807632000,1807635600,1807639200]`

const weatherBody = `{"hourly":{` + fourHours + `,
	"temperature_2m":[20,20,20,20],"relative_humidity_2m":[50,50,50,50],"wind_speed_10m":[5,5,5,5],
	"pressure_msl":[1016,1016,1016,1016],"precipitation":[0,2.5,0,0],"weather_code":[3,95,99,null]}}`

func fetchWeather(t *testing.T, stormResponse fakeprovider.Middleware) weather.Forecast {
	t.Helper()
	providers := fakeprovider.Start(func() time.Time { return now })
	defer providers.Close()
	providers.SetMiddleware(fakeprovider.Respond(http.StatusOK, weatherBody), fakeprovider.Weather)
	providers.SetMiddleware(stormResponse, fakeprovider.Thunderstorm)
	adapter := Adapter{
		Client:  provider.NewClient(metrics.New(), slog.New(slog.DiscardHandler)),
		Account: provider.Account{BaseURL: providers.URL + "/weather/", APIKey: fakeprovider.APIKey},
	}

	forecast, err := adapter.FetchWeather(t.Context(), grid.NewCell(30.3, -97.7), now)
	require.NoError(t, err)
	return forecast
}

func TestPrecipitationBelongsToTheHourBeforeItsTimestamp(t *testing.T) {
	t.Parallel()

	assert.Equal(t, new(2.5), fetchWeather(t, nil).PrecipMm.At(currentHour))
}

func TestStormProbFallsBackToWeatherCodes(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		status   int
		body     string
		expected []*float64
	}{
		"modeled values are preferred": {
			http.StatusOK, `{"hourly":{` + fourHours + `,"thunderstorm_probability":[12,40,null,7]}}`,
			[]*float64{new(12.0), new(40.0), new(85.0), new(7.0)},
		},
		"outside the model other codes give 0": {
			http.StatusBadRequest, `{"error":true,"reason":"No data is available for this location"}`,
			[]*float64{new(0.0), new(60.0), new(85.0), nil},
		},
		"after a failure other codes give no value": {
			http.StatusBadRequest, `{"error":true,"reason":"The key is invalid"}`,
			[]*float64{nil, new(60.0), new(85.0), nil},
		},
	} {
		actual := fetchWeather(t, fakeprovider.Respond(testCase.status, testCase.body))

		assert.Equal(t, testCase.expected, actual.StormProb.Values, name)
	}
}
