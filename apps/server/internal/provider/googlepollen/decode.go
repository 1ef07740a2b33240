package googlepollen

import (
	"encoding/json"
	"errors"
	"slices"
	"strings"
	"time"

	"catkin/server/internal/pollen"
)

const (
	// A day is accepted when its start is within these distances of the current time.
	maxDayAge  = 48 * time.Hour
	maxDayLead = 7 * 24 * time.Hour

	// minUPIBeforeUnknownDays: after a day at this level, trailing days without any index mean
	// that the model has not run yet, not that the pollen has ended.
	minUPIBeforeUnknownDays = 2
)

var typesByCode = map[string]pollen.Type{"TREE": pollen.Tree, "GRASS": pollen.Grass, "WEED": pollen.Weed}

var typesByPlantCode = map[string]pollen.Type{
	"ALDER":            pollen.Tree,
	"ASH":              pollen.Tree,
	"BIRCH":            pollen.Tree,
	"COTTONWOOD":       pollen.Tree,
	"CYPRESS_PINE":     pollen.Tree,
	"ELM":              pollen.Tree,
	"HAZEL":            pollen.Tree,
	"JAPANESE_CEDAR":   pollen.Tree,
	"JAPANESE_CYPRESS": pollen.Tree,
	"JUNIPER":          pollen.Tree,
	"MAPLE":            pollen.Tree,
	"OAK":              pollen.Tree,
	"OLIVE":            pollen.Tree,
	"PINE":             pollen.Tree,
	"GRAMINALES":       pollen.Grass,
	"MUGWORT":          pollen.Weed,
	"RAGWEED":          pollen.Weed,
}

type dayInfo struct {
	Date struct {
		Year  int `json:"year"`
		Month int `json:"month"`
		Day   int `json:"day"`
	} `json:"date"`
	PollenTypeInfo []entryInfo `json:"pollenTypeInfo"`
	PlantInfo      []entryInfo `json:"plantInfo"`
}

// entryInfo is a type or a plant. The provider omits indexInfo, or its value, for an index of 0.
type entryInfo struct {
	Code      string `json:"code"`
	InSeason  bool   `json:"inSeason"`
	IndexInfo *struct {
		Value int `json:"value"`
	} `json:"indexInfo"`
}

func decodeForecast(body []byte, now time.Time) (pollen.Forecast, error) {
	var response struct {
		DailyInfo []dayInfo `json:"dailyInfo"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return pollen.Forecast{}, err
	}

	forecast := pollen.Forecast{IsCovered: true}
	for _, info := range dropUnknownTrailingDays(response.DailyInfo) {
		day := info.convertToDay()
		isCurrent := day.Date.After(now.Add(-maxDayAge)) && day.Date.Before(now.Add(maxDayLead))
		if isCurrent && len(day.Readings) > 0 {
			forecast.Days = append(forecast.Days, day)
		}
	}
	if len(forecast.Days) == 0 {
		return pollen.Forecast{}, errors.New("dailyInfo has no valid day near the current date")
	}
	return forecast, nil
}

func dropUnknownTrailingDays(days []dayInfo) []dayInfo {
	for index, day := range slices.Backward(days) {
		if !day.hasIndex() {
			continue
		}
		if maxUPI := day.convertToDay().GetMaxUPI(); maxUPI != nil && *maxUPI >= minUPIBeforeUnknownDays {
			return days[:index+1]
		}
		break
	}
	return days
}

func (d dayInfo) hasIndex() bool {
	return slices.ContainsFunc(slices.Concat(d.PollenTypeInfo, d.PlantInfo), func(entry entryInfo) bool {
		return entry.IndexInfo != nil
	})
}

// convertToDay skips unknown codes and indexes outside [0, pollen.MaxUPI].
func (d dayInfo) convertToDay() pollen.Day {
	day := pollen.Day{Date: time.Date(d.Date.Year, time.Month(d.Date.Month), d.Date.Day, 0, 0, 0, 0, time.UTC)}
	addReading := func(entry entryInfo, pollenType pollen.Type, plant string) {
		reading := pollen.Reading{Type: pollenType, Plant: plant, InSeason: entry.InSeason}
		if entry.IndexInfo != nil {
			reading.UPI = entry.IndexInfo.Value
		}
		if pollenType != "" && reading.UPI >= 0 && reading.UPI <= pollen.MaxUPI {
			day.Readings = append(day.Readings, reading)
		}
	}
	for _, entry := range d.PollenTypeInfo {
		addReading(entry, typesByCode[entry.Code], "")
	}
	for _, entry := range d.PlantInfo {
		addReading(entry, typesByPlantCode[entry.Code], strings.ToLower(entry.Code))
	}
	return day
}
