package conditions

import (
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"catkin/server/internal/aqi"
	"catkin/server/internal/calendar"
	"catkin/server/internal/openapi"
	"catkin/server/internal/pollen"
	"catkin/server/internal/sourcecache"
	"catkin/server/internal/weather"
)

const (
	forecastDayCount = 7
	hourlyDayCount   = 2
	// maxZoneOffset bounds the offset of every time zone from UTC.
	maxZoneOffset = 15 * time.Hour
)

// sourceResults holds the provider data of one grid cell.
type sourceResults struct {
	pollen  sourcecache.Result[pollen.Forecast]
	air     sourcecache.Result[aqi.Concentrations]
	weather sourcecache.Result[weather.Forecast]
}

// buildConditions arranges results by the local dates from today in zone.
func buildConditions(results sourceResults, zone *time.Location, today time.Time) openapi.Conditions {
	conditions := openapi.Conditions{Timezone: zone.String(), Sources: buildSources(results)}
	timeline := pollen.MergeForecasts(results.pollen.Values)
	concentrations, weatherForecast := results.air.GetLatest(), results.weather.GetLatest()

	for dayIndex := range forecastDayCount {
		date := today.AddDate(0, 0, dayIndex)
		day := buildPollenDay(timeline.GetDay(date))
		for _, hour := range listHours(date, zone) {
			day.StormProb = getLarger(day.StormProb, weatherForecast.GetStormProb(hour))
			if dayIndex < hourlyDayCount {
				conditions.Hourly = appendHour(conditions.Hourly, openapi.HourlyConditions{
					Time:      hour.In(zone),
					PollenMax: day.PollenMax,
					Aqi:       buildAirQuality(aqi.Compute(concentrations, hour)),
					Weather:   buildWeather(weatherForecast, hour),
				})
			}
		}
		conditions.Forecast = append(conditions.Forecast, day)
	}
	return conditions
}

// listHours returns the starts of the UTC hours that overlap date in zone. It filters hours
// instead of starting at local midnight, which a daylight saving change can skip.
func listHours(date time.Time, zone *time.Location) []time.Time {
	var hours []time.Time
	end := date.AddDate(0, 0, 1).Add(maxZoneOffset)
	for hour := date.Add(-maxZoneOffset); hour.Before(end); hour = hour.Add(time.Hour) {
		lastSecond := hour.Add(time.Hour - time.Second)
		if calendar.GetDate(hour, zone).Equal(date) || calendar.GetDate(lastSecond, zone).Equal(date) {
			hours = append(hours, hour)
		}
	}
	return hours
}

// appendHour adds row to rows. In a zone with a fractional offset one hour spans midnight; it
// appears once, with the larger pollen value of its two days.
func appendHour(rows []openapi.HourlyConditions, row openapi.HourlyConditions) []openapi.HourlyConditions {
	index := slices.IndexFunc(rows, func(other openapi.HourlyConditions) bool { return other.Time.Equal(row.Time) })
	if index < 0 {
		return append(rows, row)
	}
	rows[index].PollenMax = getLarger(rows[index].PollenMax, row.PollenMax)
	return rows
}

func buildSources(results sourceResults) openapi.Sources {
	sources := openapi.Sources{
		Pollen:  buildSourceState(results.pollen),
		Air:     buildSourceState(results.air),
		Weather: buildSourceState(results.weather),
	}
	if len(results.pollen.Values) > 0 && !results.pollen.GetLatest().IsCovered {
		sources.Pollen.Status = openapi.SourceStatusNotCovered
	}
	return sources
}

func buildSourceState[T any](result sourcecache.Result[T]) openapi.SourceState {
	if len(result.Values) == 0 {
		return openapi.SourceState{Status: openapi.SourceStatusUnavailable}
	}
	state := openapi.SourceState{Status: openapi.SourceStatusOk, FetchedAt: new(result.FetchedAt.UTC())}
	if result.Err != nil {
		state.Status = openapi.SourceStatusStale
	}
	return state
}

func buildPollenDay(day pollen.Day, isEstimated bool) openapi.ForecastDay {
	readings := make([]openapi.PollenReading, len(day.Readings))
	for index, reading := range day.Readings {
		readings[index] = openapi.PollenReading{
			Type:     openapi.PollenType(reading.Type),
			Upi:      reading.UPI,
			InSeason: reading.InSeason,
		}
		if reading.Plant != "" {
			readings[index].Plant = new(reading.Plant)
		}
	}
	return openapi.ForecastDay{
		LocalDate: types.Date{Time: day.Date},
		PollenMax: day.GetMaxUPI(),
		ByType: openapi.PollenByType{
			Tree:  day.GetTypeUPI(pollen.Tree),
			Grass: day.GetTypeUPI(pollen.Grass),
			Weed:  day.GetTypeUPI(pollen.Weed),
		},
		Pollen:    readings,
		Estimated: isEstimated,
	}
}

func buildAirQuality(result aqi.Result) openapi.AirQuality {
	return openapi.AirQuality{
		Overall: result.Overall,
		Pm25:    result.PM25.Concentration,
		O3:      result.O3.Concentration,
		No2:     result.NO2.Concentration,
		So2:     result.SO2.Concentration,
		Co:      result.CO.Concentration,
		SubAqi: openapi.SubAqi{
			Pm25: result.PM25.Index,
			O3:   result.O3.Index,
			No2:  result.NO2.Index,
			So2:  result.SO2.Index,
			Co:   result.CO.Index,
		},
	}
}

func buildWeather(forecast weather.Forecast, hour time.Time) openapi.Weather {
	return openapi.Weather{
		TempC:                forecast.TempC.At(hour),
		Humidity:             forecast.Humidity.At(hour),
		WindKph:              forecast.WindKph.At(hour),
		PressureHpa:          forecast.PressureHpa.At(hour),
		PressureChange12hHpa: forecast.ComputePressureChange(hour, 12*time.Hour),
		PressureChange24hHpa: forecast.ComputePressureChange(hour, 24*time.Hour),
		PrecipMm:             forecast.PrecipMm.At(hour),
		StormProb:            forecast.GetStormProb(hour),
	}
}

// getLarger returns nil only when both arguments are nil.
func getLarger(first, second *int) *int {
	if first == nil || (second != nil && *second > *first) {
		return second
	}
	return first
}
