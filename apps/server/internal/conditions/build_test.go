package conditions

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/internal/calendar"
	"catkin/server/internal/hourly"
	"catkin/server/internal/openapi"
	"catkin/server/internal/pollen"
	"catkin/server/internal/weather"
)

func parseDate(t *testing.T, text string) time.Time {
	t.Helper()
	date, err := time.Parse(time.DateOnly, text)
	require.NoError(t, err)
	return date
}

func buildInZone(t *testing.T, results sourceResults, zoneName, today string) openapi.Conditions {
	t.Helper()
	zone, err := calendar.LoadZone(zoneName)
	require.NoError(t, err)
	return buildConditions(results, zone, parseDate(t, today))
}

func TestHourlyRowsCoverTodayAndTomorrow(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		zoneName, today   string
		expectedRowCount  int
		expectedFirstTime string
	}{
		"23-hour day":          {"America/New_York", "2027-03-14", 23 + 24, "2027-03-14T00:00:00-05:00"},
		"25-hour day":          {"America/New_York", "2027-11-07", 25 + 24, "2027-11-07T00:00:00-04:00"},
		"day without midnight": {"America/Havana", "2027-03-14", 23 + 24, "2027-03-14T01:00:00-04:00"},
		"half-hour offset":     {"Asia/Kolkata", "2027-04-13", 49, "2027-04-12T23:30:00+05:30"},
		"UTC+14":               {"Pacific/Kiritimati", "2027-04-13", 48, "2027-04-13T00:00:00+14:00"},
		"UTC-11":               {"Pacific/Pago_Pago", "2027-04-13", 48, "2027-04-13T00:00:00-11:00"},
	} {
		rows := buildInZone(t, sourceResults{}, testCase.zoneName, testCase.today).Hourly

		require.Len(t, rows, testCase.expectedRowCount, name)
		assert.Equal(t, testCase.expectedFirstTime, rows[0].Time.Format(time.RFC3339), name)
		assert.Equal(t, time.Duration(len(rows)-1)*time.Hour, rows[len(rows)-1].Time.Sub(rows[0].Time), name)
	}
}

func TestForecastDatesAreConsecutiveAcrossDaylightSaving(t *testing.T) {
	t.Parallel()

	var actual []int
	for _, day := range buildInZone(t, sourceResults{}, "America/New_York", "2027-11-04").Forecast {
		actual = append(actual, day.LocalDate.Day())
	}

	assert.Equal(t, []int{4, 5, 6, 7, 8, 9, 10}, actual)
}

func TestMissingSourcesGiveNullsAndNoZeros(t *testing.T) {
	t.Parallel()

	actual := buildInZone(t, sourceResults{}, "UTC", "2027-04-13")

	assert.Equal(t, openapi.SourceState{Status: openapi.SourceStatusUnavailable}, actual.Sources.Air)
	assert.Equal(t, openapi.HourlyConditions{Time: actual.Hourly[0].Time}, actual.Hourly[0])
	assert.Equal(t, openapi.ForecastDay{LocalDate: actual.Forecast[0].LocalDate, Pollen: []openapi.PollenReading{}}, actual.Forecast[0])
}

func TestStormProbOfADayIsThePeakOfItsLocalHours(t *testing.T) {
	t.Parallel()
	var results sourceResults
	// 22:00 and 23:00 on April 13 and 00:00 on April 14 in Chicago.
	results.weather.Values = []weather.Forecast{{StormProb: hourly.Series{
		Start:  parseDate(t, "2027-04-14").Add(3 * time.Hour),
		Values: []*float64{new(60.0), new(20.0), new(85.0)},
	}}}

	actual := buildInZone(t, results, "America/Chicago", "2027-04-13").Forecast

	assert.Equal(t, []*int{new(60), new(85), nil}, []*int{actual[0].StormProb, actual[1].StormProb, actual[2].StormProb})
}

func TestHourRepeatsItsDaysPollenAndTakesTheLargerAcrossMidnight(t *testing.T) {
	t.Parallel()
	var results sourceResults
	results.pollen.Values = []pollen.Forecast{{IsCovered: true, Days: []pollen.Day{
		{Date: parseDate(t, "2027-04-13"), Readings: []pollen.Reading{{Type: pollen.Tree, UPI: 1}}},
		{Date: parseDate(t, "2027-04-14"), Readings: []pollen.Reading{{Type: pollen.Tree, UPI: 4}}},
	}}}

	rows := buildInZone(t, results, "Asia/Kolkata", "2027-04-13").Hourly

	// Rows 23 to 25 start at 22:30, 23:30 and 00:30.
	assert.Equal(t, []*int{new(1), new(4), new(4)}, []*int{rows[23].PollenMax, rows[24].PollenMax, rows[25].PollenMax})
}
