package grid

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNewCellRoundsToTheNearestTenthOfADegree(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		lat, lon float64
		expected string
	}{
		{30.27, -97.74, "30.3,-97.7"},
		{-33.87, 151.21, "-33.9,151.2"},
		{0, -0.004, "0.0,0.0"},
		{90, -180, "90.0,-180.0"},
		{-90, 179.96, "-90.0,-180.0"},
	} {
		assert.Equal(t, testCase.expected, NewCell(testCase.lat, testCase.lon).String())
	}
}
