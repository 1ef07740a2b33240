package openmeteo

import (
	"context"
	"time"

	"catkin/server/internal/aqi"
	"catkin/server/internal/grid"
)

var (
	pm25            = variable{name: "pm2_5", max: 5_000}
	ozone           = variable{name: "ozone", max: 3_000}
	nitrogenDioxide = variable{name: "nitrogen_dioxide", max: 10_000}
	sulphurDioxide  = variable{name: "sulphur_dioxide", max: 20_000}
	carbonMonoxide  = variable{name: "carbon_monoxide", max: 200_000}

	airEndpoint = endpoint{
		name:             "air",
		path:             "/v1/air-quality",
		variables:        []variable{pm25, ozone, nitrogenDioxide, sulphurDioxide, carbonMonoxide},
		pastDayCount:     2,
		forecastDayCount: 5,
	}
)

// FetchAir returns the hourly concentrations around now.
func (a Adapter) FetchAir(ctx context.Context, cell grid.Cell, now time.Time) (aqi.Concentrations, error) {
	series, err := a.fetchSeries(ctx, airEndpoint, cell, now)
	if err != nil {
		return aqi.Concentrations{}, err
	}
	return aqi.Concentrations{
		PM25: series[pm25],
		O3:   series[ozone],
		NO2:  series[nitrogenDioxide],
		SO2:  series[sulphurDioxide],
		CO:   series[carbonMonoxide],
	}, nil
}
