// Package openmeteo holds the adapters for Open-Meteo's air quality and weather APIs.
package openmeteo

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"time"

	"catkin/server/internal/grid"
	"catkin/server/internal/hourly"
	"catkin/server/internal/provider"
)

// variable is an hourly variable with its physical range. A value outside it is missing.
type variable struct {
	name     string
	min, max float64
}

// endpoint is one kind of request.
type endpoint struct {
	name             string
	path             string
	model            string
	variables        []variable
	pastDayCount     int
	forecastDayCount int
}

type seriesByVariable map[variable]hourly.Series

// Adapter fetches from one Open-Meteo host. Air quality and weather have different hosts.
type Adapter struct {
	Client  *provider.Client
	Account provider.Account
}

func (a Adapter) fetchSeries(ctx context.Context, target endpoint, cell grid.Cell, now time.Time) (seriesByVariable, error) {
	names := make([]string, len(target.variables))
	for index, requested := range target.variables {
		names[index] = requested.name
	}
	// The service applies one offset to a whole response, which is wrong across a daylight
	// saving change, so hours are requested in GMT.
	query := url.Values{
		"latitude":      {cell.FormatLat()},
		"longitude":     {cell.FormatLon()},
		"hourly":        {strings.Join(names, ",")},
		"past_days":     {strconv.Itoa(target.pastDayCount)},
		"forecast_days": {strconv.Itoa(target.forecastDayCount)},
		"timeformat":    {"unixtime"},
		"timezone":      {"GMT"},
		"apikey":        {a.Account.APIKey},
	}
	request := provider.Request{
		Endpoint:          target.name,
		Account:           a.Account,
		Path:              target.path,
		Query:             query,
		ParseErrorMessage: parseErrorMessage,
	}
	if target.model != "" {
		query.Set("models", target.model)
		request.NotCoveredPrefix = "No data is available for this location"
	}
	return provider.Call(ctx, a.Client, request, func(body []byte) (seriesByVariable, error) {
		return decodeSeries(body, target.variables, now)
	})
}

func parseErrorMessage(body []byte) string {
	var response struct {
		Reason string `json:"reason"`
	}
	if json.Unmarshal(body, &response) != nil {
		return ""
	}
	return response.Reason
}

func decodeSeries(body []byte, variables []variable, now time.Time) (seriesByVariable, error) {
	var response struct {
		Hourly map[string][]*float64 `json:"hourly"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return nil, err
	}
	timestamps := response.Hourly["time"]
	start, err := findStartHour(timestamps, now)
	if err != nil {
		return nil, err
	}

	series := seriesByVariable{}
	hasValue := false
	for _, requested := range variables {
		values := response.Hourly[requested.name]
		if len(values) != len(timestamps) {
			return nil, fmt.Errorf("hourly.%s has %d elements, expected %d", requested.name, len(values), len(timestamps))
		}
		for index, value := range values {
			if value != nil && (*value < requested.min || *value > requested.max) {
				values[index] = nil
			}
			hasValue = hasValue || values[index] != nil
		}
		series[requested] = hourly.Series{Start: start, Values: values}
	}
	if !hasValue {
		return nil, errors.New("hourly has no valid value")
	}
	return series, nil
}

// findStartHour returns the first of timestamps, which must be consecutive hours that include now.
func findStartHour(timestamps []*float64, now time.Time) (time.Time, error) {
	currentHour := now.UTC().Truncate(time.Hour)
	currentIndex := slices.IndexFunc(timestamps, func(timestamp *float64) bool {
		return isTimestampOf(timestamp, currentHour)
	})
	if currentIndex < 0 {
		return time.Time{}, errors.New("hourly.time does not include the current hour")
	}
	start := currentHour.Add(-time.Duration(currentIndex) * time.Hour)
	for index, timestamp := range timestamps {
		if !isTimestampOf(timestamp, start.Add(time.Duration(index)*time.Hour)) {
			return time.Time{}, fmt.Errorf("hourly.time[%d] breaks the sequence of consecutive hours", index)
		}
	}
	return start, nil
}

func isTimestampOf(timestamp *float64, instant time.Time) bool {
	return timestamp != nil && *timestamp == float64(instant.Unix())
}
