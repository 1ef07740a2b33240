package aqi

import (
	"math"
	"slices"
)

const (
	nowCastHourCount = 12
	minNowCastWeight = 0.5
	minMeanCoverage  = 0.75
)

// computeNowCast returns the EPA's weighted mean of values, which are ordered newest first.
// It returns nil unless two of the latest three hours are present.
func computeNowCast(values []*float64) *float64 {
	if len(collectPresent(values[:3])) < 2 {
		return nil
	}
	present := collectPresent(values)
	highest := slices.Max(present)
	if highest == 0 {
		return new(0.0)
	}
	weight := max(minNowCastWeight, slices.Min(present)/highest)

	var weightedSum, weightSum float64
	for age, value := range values {
		if value != nil {
			hourWeight := math.Pow(weight, float64(age))
			weightedSum += hourWeight * *value
			weightSum += hourWeight
		}
	}
	return new(weightedSum / weightSum)
}

// computeMean returns nil when less than minMeanCoverage of values are present.
func computeMean(values []*float64) *float64 {
	present := collectPresent(values)
	if float64(len(present)) < minMeanCoverage*float64(len(values)) {
		return nil
	}
	var sum float64
	for _, value := range present {
		sum += value
	}
	return new(sum / float64(len(present)))
}

func collectPresent(values []*float64) []float64 {
	present := make([]float64, 0, len(values))
	for _, value := range values {
		if value != nil {
			present = append(present, *value)
		}
	}
	return present
}
