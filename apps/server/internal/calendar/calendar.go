// Package calendar converts instants to dates and validates time zone names.
// A date is represented as a time.Time at 00:00 UTC.
package calendar

import (
	"errors"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The container image has no zone database.
)

// ErrUnknownZone reports a name that is not in the IANA time zone database.
var ErrUnknownZone = errors.New("unknown IANA time zone")

// zoneNamePattern excludes the file names that time.LoadLocation also accepts, such as
// "localtime", "posixrules" and "right/UTC".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]{1,20}(/[A-Z][\w+-]{1,20}){0,2}$`)

// zonesByName holds valid names only, so the size of the zone database bounds it.
var zonesByName sync.Map

// LoadZone returns the IANA time zone with the given name, or ErrUnknownZone.
func LoadZone(name string) (*time.Location, error) {
	if zone, isCached := zonesByName.Load(name); isCached {
		return zone.(*time.Location), nil
	}
	if !zoneNamePattern.MatchString(name) || name == "Local" || name == "Factory" {
		return nil, ErrUnknownZone
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		return nil, ErrUnknownZone
	}
	zonesByName.Store(name, zone)
	return zone, nil
}

// GetDate returns the date of instant in zone.
func GetDate(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetNextUTCMidnight returns the end of the UTC day that contains instant.
func GetNextUTCMidnight(instant time.Time) time.Time {
	return GetDate(instant, time.UTC).AddDate(0, 0, 1)
}

// GetEarliest returns the earliest of the given instants.
func GetEarliest(first time.Time, others ...time.Time) time.Time {
	for _, other := range others {
		if other.Before(first) {
			first = other
		}
	}
	return first
}
