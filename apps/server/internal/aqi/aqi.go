// Package aqi computes the US Air Quality Index from hourly concentrations, by the EPA's method.
package aqi

import (
	"math"
	"time"

	"catkin/server/internal/hourly"
)

// Concentrations holds hourly values in µg/m³.
type Concentrations struct {
	PM25 hourly.Series `json:"pm25"`
	O3   hourly.Series `json:"o3"`
	NO2  hourly.Series `json:"no2"`
	SO2  hourly.Series `json:"so2"`
	CO   hourly.Series `json:"co"`
}

// SubIndex is one pollutant's index with the average, in µg/m³, from which it was computed.
// Both fields are nil when too many hours are missing.
type SubIndex struct {
	Concentration *float64
	Index         *int
}

// Result is the AQI of one hour. Overall is nil without PM2.5, which usually decides it.
type Result struct {
	Overall                *int
	PM25, O3, NO2, SO2, CO SubIndex
}

const noStepLimit = math.MaxInt

// Compute returns the AQI of the given hour.
func Compute(concentrations Concentrations, hour time.Time) Result {
	result := Result{
		PM25: computePM25(concentrations.PM25, hour),
		O3:   computeOzone(concentrations.O3, hour),
		NO2:  computeSubIndex(no2Scale, concentrations.NO2.At(hour), noStepLimit),
		SO2:  computeSO2(concentrations.SO2, hour),
		CO:   computeSubIndex(coScale, computeMean(concentrations.CO.GetTrailing(hour, 8)), noStepLimit),
	}
	if result.PM25.Index != nil {
		result.Overall = findLargest(result.PM25, result.O3, result.NO2, result.SO2, result.CO).Index
	}
	return result
}

func computePM25(series hourly.Series, hour time.Time) SubIndex {
	nowCast := computeNowCast(series.GetTrailing(hour, nowCastHourCount))
	if nowCast == nil {
		return SubIndex{}
	}
	return computeSubIndex(pm25Scale, new(truncateDecimals(*nowCast, 1)), noStepLimit)
}

// computeOzone returns the larger of the 8-hour index, which ends at 300, and the 1-hour
// index, which starts at 101.
func computeOzone(series hourly.Series, hour time.Time) SubIndex {
	eightHour := computeSubIndex(ozone8hScale, computeMean(series.GetTrailing(hour, 8)), ozone8hMaxStep)
	current := series.At(hour)
	if current == nil || ozone1hScale.truncateToStep(*current) < ozone1hMinStep {
		return eightHour
	}
	return findLargest(eightHour, computeSubIndex(ozone1hScale, current, noStepLimit))
}

// computeSO2 uses the 24-hour mean for indexes above 200, and the 1-hour value up to 200.
func computeSO2(series hourly.Series, hour time.Time) SubIndex {
	dailyMean := computeMean(series.GetTrailing(hour, 24))
	if dailyMean != nil && so2Scale.truncateToStep(*dailyMean) >= so224hMinStep {
		return computeSubIndex(so2Scale, dailyMean, noStepLimit)
	}
	return computeSubIndex(so2Scale, series.At(hour), so224hMinStep-1)
}

// computeSubIndex treats a concentration above maxStep as maxStep. Every step is a multiple of
// 0.01 µg/m³, so the reported concentration gives the same index as the exact one.
func computeSubIndex(pollutantScale scale, concentration *float64, maxStep int) SubIndex {
	if concentration == nil {
		return SubIndex{}
	}
	step := min(pollutantScale.truncateToStep(*concentration), maxStep)
	return SubIndex{
		Concentration: new(truncateDecimals(*concentration, 2)),
		Index:         new(pollutantScale.interpolateIndex(step)),
	}
}

func findLargest(subIndexes ...SubIndex) SubIndex {
	var largest SubIndex
	for _, candidate := range subIndexes {
		if candidate.Index != nil && (largest.Index == nil || *candidate.Index > *largest.Index) {
			largest = candidate
		}
	}
	return largest
}
