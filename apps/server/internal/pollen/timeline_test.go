package pollen

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func newAprilDate(day int) time.Time { return time.Date(2027, time.April, day, 0, 0, 0, 0, time.UTC) }

// newGrassForecast returns consecutive days from firstDay of April.
func newGrassForecast(firstDay int, indexes ...int) Forecast {
	forecast := Forecast{IsCovered: true}
	for offset, upi := range indexes {
		forecast.Days = append(forecast.Days, Day{Date: newAprilDate(firstDay + offset), Readings: []Reading{{Type: Grass, UPI: upi}}})
	}
	return forecast
}

func TestMergeForecastsKeepsEarlierDatesAndTheNewestValues(t *testing.T) {
	t.Parallel()

	actual := MergeForecasts([]Forecast{newGrassForecast(12, 1, 2, 3), newGrassForecast(13, 5, 4, 0)})

	assert.Equal(t, Timeline(newGrassForecast(12, 1, 5, 4, 0).Days), actual)
}

func TestGetDay(t *testing.T) {
	t.Parallel()
	timeline := Timeline(newGrassForecast(13, 1, 0, 5, 4, 2).Days)
	for name, testCase := range map[string]struct {
		day                 int
		expectedUPI         int
		expectedIsEstimated bool
	}{
		"a known day is not estimated":               {15, 5, false},
		"an earlier day copies the first day":        {12, 1, true},
		"a later day is the mean of the last three":  {18, 4, true},
		"an estimate does not use earlier estimates": {19, 4, true},
	} {
		actual, isEstimated := timeline.GetDay(newAprilDate(testCase.day))

		assert.Equal(t, newGrassForecast(testCase.day, testCase.expectedUPI).Days[0], actual, name)
		assert.Equal(t, testCase.expectedIsEstimated, isEstimated, name)
	}
}

func TestGetDayOfAnEmptyTimelineHasNoValues(t *testing.T) {
	t.Parallel()

	actual, isEstimated := Timeline{}.GetDay(newAprilDate(13))

	assert.Nil(t, actual.GetMaxUPI())
	assert.False(t, isEstimated)
}

func TestGetTypeUPIIsTheLargestOfTheTotalAndItsPlants(t *testing.T) {
	t.Parallel()
	day := Day{Readings: []Reading{{Type: Tree, UPI: 2}, {Type: Tree, Plant: "oak", UPI: 4}, {Type: Grass, UPI: 0}}}

	assert.Equal(t, new(4), day.GetTypeUPI(Tree))
	assert.Equal(t, new(0), day.GetTypeUPI(Grass))
	assert.Nil(t, day.GetTypeUPI(Weed))
}
