// Package googlepollen is the adapter for the Google Pollen API.
package googlepollen

import (
	"context"
	"errors"
	"net/url"
	"time"

	"catkin/server/internal/grid"
	"catkin/server/internal/pollen"
	"catkin/server/internal/provider"
)

// Adapter fetches pollen forecasts.
type Adapter struct {
	Client  *provider.Client
	Account provider.Account
}

// Fetch returns up to five days from the UTC date of now. An uncovered cell is not an error.
func (a Adapter) Fetch(ctx context.Context, cell grid.Cell, now time.Time) (pollen.Forecast, error) {
	request := provider.Request{
		Endpoint: "pollen",
		Account:  a.Account,
		Path:     "/v1/forecast:lookup",
		Query: url.Values{
			"location.latitude":  {cell.FormatLat()},
			"location.longitude": {cell.FormatLon()},
			"days":               {"5"},
			"plantsDescription":  {"false"},
			"languageCode":       {"en"},
			"key":                {a.Account.APIKey},
		},
		ParseErrorMessage: provider.ParseNestedErrorMessage,
		NotCoveredPrefix:  "Information is unavailable for this location",
	}
	forecast, err := provider.Call(ctx, a.Client, request, func(body []byte) (pollen.Forecast, error) {
		return decodeForecast(body, now)
	})
	if errors.Is(err, provider.ErrNotCovered) {
		return pollen.Forecast{IsCovered: false}, nil
	}
	return forecast, err
}
