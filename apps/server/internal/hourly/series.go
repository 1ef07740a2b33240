// Package hourly holds time series with one optional value per hour.
package hourly

import "time"

// Series has one element per consecutive hour from Start. A nil element is a missing value.
type Series struct {
	Start  time.Time  `json:"start"`
	Values []*float64 `json:"values"`
}

// At returns the value of the hour that contains instant, or nil when there is none.
func (s Series) At(instant time.Time) *float64 {
	if instant.Before(s.Start) {
		return nil
	}
	index := instant.Sub(s.Start) / time.Hour
	if index >= time.Duration(len(s.Values)) {
		return nil
	}
	return s.Values[index]
}

// GetTrailing returns the values of hourCount hours, newest first, from the hour of instant.
func (s Series) GetTrailing(instant time.Time, hourCount int) []*float64 {
	values := make([]*float64, hourCount)
	for age := range values {
		values[age] = s.At(instant.Add(-time.Duration(age) * time.Hour))
	}
	return values
}
