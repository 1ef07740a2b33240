package pollen

import (
	"slices"
	"time"
)

// estimateDayCount is the number of known days from which a later day is estimated.
const estimateDayCount = 3

// Timeline holds the known days of a grid cell, ordered by date.
type Timeline []Day

// MergeForecasts combines forecasts, which are ordered oldest first; the newest value of each
// date is kept. The provider's first day is the UTC date, so on an American evening only an
// earlier forecast has the local today.
func MergeForecasts(forecasts []Forecast) Timeline {
	var timeline Timeline
	for _, forecast := range forecasts {
		for _, day := range forecast.Days {
			if index, isKnown := timeline.searchDate(day.Date); isKnown {
				timeline[index] = day
			} else {
				timeline = slices.Insert(timeline, index, day)
			}
		}
	}
	return timeline
}

// GetDay returns the day with the given date. An unknown day is estimated from the known days
// before it, or copies the first known day. An empty timeline gives a day without readings.
func (t Timeline) GetDay(date time.Time) (day Day, isEstimated bool) {
	index, isKnown := t.searchDate(date)
	switch {
	case len(t) == 0:
		return Day{Date: date}, false
	case isKnown:
		return t[index], false
	case index == 0:
		return Day{Date: date, Readings: t[0].Readings}, true
	default:
		return Day{Date: date, Readings: averageReadings(t[max(0, index-estimateDayCount):index])}, true
	}
}

func (t Timeline) searchDate(date time.Time) (index int, isKnown bool) {
	return slices.BinarySearchFunc(t, date, func(day Day, target time.Time) int {
		return day.Date.Compare(target)
	})
}

// averageReadings returns the readings of the last day, each with its mean index over days.
func averageReadings(days []Day) []Reading {
	averages := slices.Clone(days[len(days)-1].Readings)
	for position, average := range averages {
		var indexes []int
		for _, day := range days {
			for _, reading := range day.Readings {
				if reading.Type == average.Type && reading.Plant == average.Plant {
					indexes = append(indexes, reading.UPI)
				}
			}
		}
		averages[position].UPI = *ComputeMeanUPI(indexes)
	}
	return averages
}
