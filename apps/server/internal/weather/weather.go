// Package weather holds the hourly weather forecast of a grid cell.
package weather

import (
	"math"
	"time"

	"catkin/server/internal/hourly"
)

// Forecast holds hourly values. PrecipMm is the total of the hour that starts at each timestamp.
type Forecast struct {
	TempC       hourly.Series `json:"tempC"`
	Humidity    hourly.Series `json:"humidity"`
	WindKph     hourly.Series `json:"windKph"`
	PressureHpa hourly.Series `json:"pressureHpa"`
	PrecipMm    hourly.Series `json:"precipMm"`
	StormProb   hourly.Series `json:"stormProb"`
}

// ComputePressureChange returns the change over the period that ends at hour, rounded to
// 0.1 hPa. A drop is negative. It returns nil when either pressure is missing.
func (f Forecast) ComputePressureChange(hour time.Time, period time.Duration) *float64 {
	current, earlier := f.PressureHpa.At(hour), f.PressureHpa.At(hour.Add(-period))
	if current == nil || earlier == nil {
		return nil
	}
	// The conversion to int removes the sign of a negative zero.
	tenths := int(math.Round((*current - *earlier) * 10))
	return new(float64(tenths) / 10)
}

// GetStormProb returns the thunderstorm probability of hour in whole percent, or nil.
func (f Forecast) GetStormProb(hour time.Time) *int {
	probability := f.StormProb.At(hour)
	if probability == nil {
		return nil
	}
	return new(int(math.Round(*probability)))
}
