package aqi

import "math"

// epsilon absorbs floating-point error, which would otherwise truncate a value on a
// breakpoint to the step below it.
const epsilon = 1e-6

// breakpoint maps a range of concentrations, in steps, to a range of indexes.
type breakpoint struct {
	lowStep, highStep   int
	lowIndex, highIndex int
}

// scale is one column of the EPA's 2024 breakpoint table. A step is the column's precision:
// 0.1 µg/m³ for PM2.5, 0.1 ppm for CO, and 1 ppb for the other gases.
type scale struct {
	microgramsPerStep float64
	breakpoints       []breakpoint
}

const (
	ozone1hMinStep = 125
	ozone8hMaxStep = 200
	so224hMinStep  = 305
)

var (
	pm25Scale = scale{0.1, []breakpoint{
		{0, 90, 0, 50},
		{91, 354, 51, 100},
		{355, 554, 101, 150},
		{555, 1254, 151, 200},
		{1255, 2254, 201, 300},
		{2255, 3254, 301, 500},
	}}
	ozone8hScale = scale{1.96, []breakpoint{
		{0, 54, 0, 50},
		{55, 70, 51, 100},
		{71, 85, 101, 150},
		{86, 105, 151, 200},
		{106, ozone8hMaxStep, 201, 300},
	}}
	ozone1hScale = scale{1.96, []breakpoint{
		{ozone1hMinStep, 164, 101, 150},
		{165, 204, 151, 200},
		{205, 404, 201, 300},
		{405, 604, 301, 500},
	}}
	coScale = scale{114.6, []breakpoint{
		{0, 44, 0, 50},
		{45, 94, 51, 100},
		{95, 124, 101, 150},
		{125, 154, 151, 200},
		{155, 304, 201, 300},
		{305, 504, 301, 500},
	}}
	so2Scale = scale{2.62, []breakpoint{
		{0, 35, 0, 50},
		{36, 75, 51, 100},
		{76, 185, 101, 150},
		{186, 304, 151, 200},
		{so224hMinStep, 604, 201, 300},
		{605, 1004, 301, 500},
	}}
	no2Scale = scale{1.88, []breakpoint{
		{0, 53, 0, 50},
		{54, 100, 51, 100},
		{101, 360, 101, 150},
		{361, 649, 151, 200},
		{650, 1249, 201, 300},
		{1250, 2049, 301, 500},
	}}
)

// truncateToStep converts a concentration in µg/m³ to a whole number of steps.
func (s scale) truncateToStep(concentration float64) int {
	return int(concentration/s.microgramsPerStep + epsilon)
}

// interpolateIndex rounds half up. Above the last breakpoint, its slope continues.
func (s scale) interpolateIndex(step int) int {
	segment := s.breakpoints[len(s.breakpoints)-1]
	for _, candidate := range s.breakpoints {
		if step <= candidate.highStep {
			segment = candidate
			break
		}
	}
	indexOffset := float64((segment.highIndex-segment.lowIndex)*(step-segment.lowStep)) /
		float64(segment.highStep-segment.lowStep)
	return segment.lowIndex + int(math.Round(indexOffset))
}

// truncateDecimals drops the digits of value after decimalCount decimals.
func truncateDecimals(value float64, decimalCount int) float64 {
	factor := math.Pow10(decimalCount)
	return math.Floor(value*factor+epsilon) / factor
}
