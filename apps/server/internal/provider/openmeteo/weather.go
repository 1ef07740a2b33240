package openmeteo

import (
	"context"
	"errors"
	"sync"
	"time"

	"catkin/server/internal/grid"
	"catkin/server/internal/hourly"
	"catkin/server/internal/provider"
	"catkin/server/internal/weather"
)

// WeatherCallCount is the number of calls that FetchWeather makes.
const WeatherCallCount = 2

var (
	temperature      = variable{name: "temperature_2m", min: -100, max: 70}
	humidity         = variable{name: "relative_humidity_2m", max: 100}
	windSpeed        = variable{name: "wind_speed_10m", max: 500}
	pressure         = variable{name: "pressure_msl", min: 800, max: 1100}
	precipitation    = variable{name: "precipitation", max: 500}
	weatherCode      = variable{name: "weather_code", max: 99}
	stormProbability = variable{name: "thunderstorm_probability", max: 100}

	weatherEndpoint = endpoint{
		name:             "weather",
		path:             "/v1/forecast",
		variables:        []variable{temperature, humidity, windSpeed, pressure, precipitation, weatherCode},
		pastDayCount:     3,
		forecastDayCount: 8,
	}
	// Only this model has a thunderstorm probability, and it covers the contiguous US.
	thunderstormEndpoint = endpoint{
		name:             "thunderstorm",
		path:             "/v1/forecast",
		model:            "ncep_nbm_conus",
		variables:        []variable{stormProbability},
		pastDayCount:     1,
		forecastDayCount: 8,
	}
)

// stormProbByWeatherCode holds the WMO codes for a thunderstorm, without and with hail.
var stormProbByWeatherCode = map[float64]float64{95: 60, 96: 85, 99: 85}

// FetchWeather returns the hourly weather around now. A failure of the thunderstorm call is
// not an error: it leaves StormProb missing in the hours without a thunderstorm code.
func (a Adapter) FetchWeather(ctx context.Context, cell grid.Cell, now time.Time) (weather.Forecast, error) {
	var (
		stormCall sync.WaitGroup
		modeled   hourly.Series
		stormErr  error
	)
	stormCall.Go(func() { modeled, stormErr = a.FetchStormProb(ctx, cell, now) })
	series, err := a.fetchSeries(ctx, weatherEndpoint, cell, now)
	stormCall.Wait()
	if err != nil {
		return weather.Forecast{}, err
	}

	// The provider dates precipitation at the end of its hour.
	precipMm := series[precipitation]
	precipMm.Start = precipMm.Start.Add(-time.Hour)

	return weather.Forecast{
		TempC:       series[temperature],
		Humidity:    series[humidity],
		WindKph:     series[windSpeed],
		PressureHpa: series[pressure],
		PrecipMm:    precipMm,
		StormProb:   combineStormProb(modeled, series[weatherCode], errors.Is(stormErr, provider.ErrNotCovered)),
	}, nil
}

// FetchStormProb returns the modeled thunderstorm probability, or provider.ErrNotCovered.
func (a Adapter) FetchStormProb(ctx context.Context, cell grid.Cell, now time.Time) (hourly.Series, error) {
	series, err := a.fetchSeries(ctx, thunderstormEndpoint, cell, now)
	return series[stormProbability], err
}

// combineStormProb prefers the modeled value and falls back to the weather code. A code other
// than a thunderstorm gives 0 only outside the model's area, where no better value exists.
func combineStormProb(modeled, codes hourly.Series, isOutsideModel bool) hourly.Series {
	combined := hourly.Series{Start: codes.Start, Values: make([]*float64, len(codes.Values))}
	for index, code := range codes.Values {
		probability := modeled.At(codes.Start.Add(time.Duration(index) * time.Hour))
		if probability == nil && code != nil {
			if codeProbability, isStorm := stormProbByWeatherCode[*code]; isStorm || isOutsideModel {
				probability = &codeProbability
			}
		}
		combined.Values[index] = probability
	}
	return combined
}
