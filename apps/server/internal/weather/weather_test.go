package weather

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"catkin/server/internal/hourly"
)

func TestComputePressureChange(t *testing.T) {
	t.Parallel()
	start := time.Date(2027, time.April, 13, 0, 0, 0, 0, time.UTC)
	for name, testCase := range map[string]struct{ earlier, current, expected *float64 }{
		"a rise is rounded to 0.1 hPa": {new(1018.4), new(1024.4), new(6.0)},
		"a drop is negative":           {new(1016.0), new(1008.9), new(-7.1)},
		"the earlier value is missing": {nil, new(1016.0), nil},
		"the current value is missing": {new(1016.0), nil, nil},
	} {
		forecast := Forecast{PressureHpa: hourly.Series{Start: start, Values: []*float64{testCase.earlier, testCase.current}}}

		assert.Equal(t, testCase.expected, forecast.ComputePressureChange(start.Add(time.Hour), time.Hour), name)
	}
}
