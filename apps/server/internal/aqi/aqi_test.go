package aqi

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/internal/hourly"
)

// Micrograms per cubic meter for 1 ppb.
const (
	ozonePPB = 1.96
	no2PPB   = 1.88
	so2PPB   = 2.62
	coPPB    = 1.146
)

var (
	currentHour = time.Date(2027, time.April, 13, 15, 0, 0, 0, time.UTC)
	missing     = math.NaN()
)

// newSeries returns a series whose last value is in currentHour.
func newSeries(values ...float64) hourly.Series {
	series := hourly.Series{Start: currentHour.Add(-time.Duration(len(values)-1) * time.Hour)}
	for _, value := range values {
		if math.IsNaN(value) {
			series.Values = append(series.Values, nil)
		} else {
			series.Values = append(series.Values, &value)
		}
	}
	return series
}

func newConstantSeries(value float64) hourly.Series {
	return newSeries(slices.Repeat([]float64{value}, 24)...)
}

// newSpikeSeries returns 23 hours of 0 and then value.
func newSpikeSeries(value float64) hourly.Series {
	return newSeries(append(make([]float64, 23), value)...)
}

func computeAll(series hourly.Series) Result {
	return Compute(Concentrations{PM25: series, O3: series, NO2: series, SO2: series, CO: series}, currentHour)
}

func TestPM25Index(t *testing.T) {
	t.Parallel()
	for concentration, expected := range map[float64]int{
		0: 0, 7.2: 40, 9.0: 50, 9.09: 50, 9.1: 51, 12.0: 56, 35.9: 102, 55.5: 151, 400: 649,
	} {
		assert.Equal(t, &expected, computeAll(newConstantSeries(concentration)).PM25.Index, "%v µg/m³", concentration)
	}
}

func TestGasIndexes(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		actual   SubIndex
		expected int
	}{
		"ozone 8 h 0.07853 ppm":       {computeAll(newConstantSeries(78.53 * ozonePPB)).O3, 126},
		"ozone 8 h 0.060 ppm":         {computeAll(newConstantSeries(60 * ozonePPB)).O3, 67},
		"ozone 1 h 0.162 ppm":         {computeAll(newSpikeSeries(162 * ozonePPB)).O3, 147},
		"ozone 1 h below its scale":   {computeAll(newSpikeSeries(120 * ozonePPB)).O3, 14},
		"ozone 8 h holds at 300":      {computeAll(newConstantSeries(300 * ozonePPB)).O3, 300},
		"ozone 1 h exceeds 300":       {computeAll(newConstantSeries(405 * ozonePPB)).O3, 301},
		"CO 8.4 ppm":                  {computeAll(newConstantSeries(8400 * coPPB)).CO, 90},
		"NO2 54 ppb":                  {computeAll(newSpikeSeries(54 * no2PPB)).NO2, 51},
		"SO2 185 ppb":                 {computeAll(newSpikeSeries(185 * so2PPB)).SO2, 150},
		"SO2 1 h alone stops at 200":  {computeAll(newSpikeSeries(900 * so2PPB)).SO2, 200},
		"SO2 24 h mean from 305 ppb":  {computeAll(newConstantSeries(305 * so2PPB)).SO2, 201},
		"NO2 extrapolated beyond 500": {computeAll(newSpikeSeries(2848 * no2PPB)).NO2, 699},
	} {
		assert.Equal(t, &testCase.expected, testCase.actual.Index, name)
	}
}

func TestNowCastWeightsRecentHours(t *testing.T) {
	t.Parallel()

	actual := computeAll(newSpikeSeries(100)).PM25

	assert.Equal(t, SubIndex{Concentration: new(50.0), Index: new(137)}, actual)
}

func TestNowCastNeedsTwoOfTheLatestThreeHours(t *testing.T) {
	t.Parallel()

	assert.Equal(t, new(50), computeAll(newSeries(9, 9, 9, missing)).PM25.Index)
	assert.Zero(t, computeAll(newSeries(9, 9, 9, missing, missing)).PM25)
}

func TestMeanNeedsSixOfEightHours(t *testing.T) {
	t.Parallel()

	assert.Equal(t, new(200.0), computeAll(newSeries(200, 200, 200, 200, 200, 200, missing, missing)).CO.Concentration)
	assert.Zero(t, computeAll(newSeries(200, 200, 200, 200, 200, missing, missing, missing)).CO)
}

func TestOverallIsTheLargestSubIndex(t *testing.T) {
	t.Parallel()

	actual := Compute(Concentrations{PM25: newConstantSeries(9), O3: newConstantSeries(60 * ozonePPB)}, currentHour)

	assert.Equal(t, new(67), actual.Overall)
}

func TestOverallIsMissingWithoutPM25(t *testing.T) {
	t.Parallel()

	actual := Compute(Concentrations{O3: newConstantSeries(60 * ozonePPB)}, currentHour)

	assert.Nil(t, actual.Overall)
}

func TestReportedConcentrationGivesTheReportedIndex(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 1))
	for range 2_000 {
		actual := computeAll(newConstantSeries(random.Float64() * 1_000))

		require.Equal(t, actual.PM25, computeAll(newConstantSeries(*actual.PM25.Concentration)).PM25)
		require.Equal(t, actual.O3, computeAll(newConstantSeries(*actual.O3.Concentration)).O3)
		require.Equal(t, actual.SO2, computeAll(newConstantSeries(*actual.SO2.Concentration)).SO2)
	}
}
