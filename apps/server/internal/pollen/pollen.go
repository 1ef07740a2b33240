// Package pollen holds daily pollen values and estimates the days that a forecast lacks.
package pollen

import (
	"math"
	"time"
)

// MaxUPI is the top of the Universal Pollen Index, which starts at 0.
const MaxUPI = 5

// Type is a group of plants.
type Type string

// The pollen types.
const (
	Tree  Type = "tree"
	Grass Type = "grass"
	Weed  Type = "weed"
)

// Reading is the index of one plant, or of a whole type when Plant is empty.
type Reading struct {
	Type     Type   `json:"type"`
	Plant    string `json:"plant,omitempty"`
	UPI      int    `json:"upi"`
	InSeason bool   `json:"inSeason"`
}

// Day holds the readings of one date. The provider's dates are labels without a time zone.
type Day struct {
	Date     time.Time `json:"date"`
	Readings []Reading `json:"readings"`
}

// Forecast is the result of one provider call. Days is empty when IsCovered is false.
type Forecast struct {
	IsCovered bool  `json:"isCovered"`
	Days      []Day `json:"days"`
}

// GetMaxUPI returns the largest index of the day, or nil without readings.
func (d Day) GetMaxUPI() *int {
	return d.findMaxUPI(func(Reading) bool { return true })
}

// GetTypeUPI returns the largest of a type's total and its plants, or nil without either.
func (d Day) GetTypeUPI(pollenType Type) *int {
	return d.findMaxUPI(func(reading Reading) bool { return reading.Type == pollenType })
}

func (d Day) findMaxUPI(isIncluded func(Reading) bool) *int {
	var largest *int
	for _, reading := range d.Readings {
		if isIncluded(reading) && (largest == nil || reading.UPI > *largest) {
			largest = new(reading.UPI)
		}
	}
	return largest
}

// ComputeMeanUPI returns the mean of indexes rounded half up, or nil when there are none.
func ComputeMeanUPI(indexes []int) *int {
	if len(indexes) == 0 {
		return nil
	}
	sum := 0
	for _, index := range indexes {
		sum += index
	}
	return new(int(math.Round(float64(sum) / float64(len(indexes)))))
}
