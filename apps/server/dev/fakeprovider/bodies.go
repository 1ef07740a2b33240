package fakeprovider

import (
	"hash/crc32"
	"math"
	"math/rand/v2"
	"net/http"
	"strconv"
	"strings"
	"time"
)

type object = map[string]any

// valueRange describes the values of an hourly variable.
type valueRange struct {
	min, max     float64
	decimalCount int
}

var rangesByVariable = map[string]valueRange{
	"pm2_5":                    {2, 40, 1},
	"ozone":                    {20, 140, 0},
	"nitrogen_dioxide":         {2, 60, 1},
	"sulphur_dioxide":          {0, 12, 1},
	"carbon_monoxide":          {120, 600, 0},
	"temperature_2m":           {5, 30, 1},
	"relative_humidity_2m":     {30, 95, 0},
	"wind_speed_10m":           {0, 35, 1},
	"pressure_msl":             {1005, 1025, 1},
	"precipitation":            {0, 2, 1},
	"weather_code":             {0, 3, 0},
	"thunderstorm_probability": {0, 35, 0},
}

var usPlantCodes = []string{
	"MAPLE", "ELM", "COTTONWOOD", "ALDER", "BIRCH", "ASH", "PINE", "OAK", "JUNIPER", "GRAMINALES", "RAGWEED",
}

// newRandom is seeded by the query, so one cell always has the same values. Random values
// compress worse than real ones, which makes measured sizes an upper bound.
func newRandom(r *http.Request) *rand.Rand {
	return rand.New(rand.NewPCG(uint64(crc32.ChecksumIEEE([]byte(r.URL.RawQuery))), 0))
}

func (s *Server) buildPollenForecast(r *http.Request) any {
	random := newRandom(r)
	buildEntries := func(codes ...string) []object {
		entries := make([]object, len(codes))
		for index, code := range codes {
			upi := random.IntN(6)
			entries[index] = object{"code": code, "inSeason": upi > 1, "indexInfo": object{"value": upi}}
		}
		return entries
	}

	days := make([]object, getIntParameter(r, "days"))
	for index := range days {
		year, month, day := s.now().UTC().AddDate(0, 0, index).Date()
		days[index] = object{
			"date":           object{"year": year, "month": month, "day": day},
			"pollenTypeInfo": buildEntries("GRASS", "TREE", "WEED"),
			"plantInfo":      buildEntries(usPlantCodes...),
		}
	}
	return object{"dailyInfo": days}
}

func (s *Server) buildHourlyForecast(r *http.Request) any {
	pastDayCount := getIntParameter(r, "past_days")
	start := s.now().UTC().Truncate(24*time.Hour).AddDate(0, 0, -pastDayCount)
	timestamps := make([]int64, 24*(pastDayCount+getIntParameter(r, "forecast_days")))
	for index := range timestamps {
		timestamps[index] = start.Add(time.Duration(index) * time.Hour).Unix()
	}

	random := newRandom(r)
	hourly := object{"time": timestamps}
	for name := range strings.SplitSeq(r.URL.Query().Get("hourly"), ",") {
		bounds := rangesByVariable[name]
		factor := math.Pow10(bounds.decimalCount)
		values := make([]float64, len(timestamps))
		for index := range values {
			values[index] = math.Round((bounds.min+random.Float64()*(bounds.max-bounds.min))*factor) / factor
		}
		hourly[name] = values
	}
	return object{"hourly": hourly}
}

func buildCompletion(*http.Request) any {
	return object{"choices": []object{{"finish_reason": "stop", "message": object{"content": AIText, "refusal": nil}}}}
}

// getIntParameter returns 0 for a missing or malformed parameter, which gives an empty forecast.
func getIntParameter(r *http.Request, name string) int {
	value, _ := strconv.Atoi(r.URL.Query().Get(name))
	return value
}
