package googlepollen

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/internal/pollen"
)

var now = time.Date(2027, time.April, 13, 15, 0, 0, 0, time.UTC)

const (
	grassWithoutIndex = `"pollenTypeInfo":[{"code":"GRASS"}]`
	grassAt1          = `"pollenTypeInfo":[{"code":"GRASS","indexInfo":{"value":1}}]`
	grassAt2          = `"pollenTypeInfo":[{"code":"GRASS","indexInfo":{"value":2}}]`
	mixedEntries      = `"pollenTypeInfo":[
			{"code":"TREE","inSeason":true,"indexInfo":{"value":4}},
			{"code":"GRASS","indexInfo":{"category":"None"}},
			{"code":"WEED"},
			{"code":"MOLD","indexInfo":{"value":5}}],
		"plantInfo":[
			{"code":"CYPRESS_PINE","inSeason":false,"indexInfo":{"value":2}},
			{"code":"OAK","indexInfo":{"value":32767}},
			{"code":"RAGWEED","indexInfo":{"value":-1}},
			{"code":"BAMBOO","indexInfo":{"value":5}}]`
)

// buildBody returns a response with one element of dailyInfo per argument, from April 13.
func buildBody(entriesByDay ...string) []byte {
	days := make([]string, len(entriesByDay))
	for index, entries := range entriesByDay {
		days[index] = fmt.Sprintf(`{"date":{"year":2027,"month":4,"day":%d},%s}`, 13+index, entries)
	}
	return []byte(`{"dailyInfo":[` + strings.Join(days, ",") + `]}`)
}

func TestDecodeForecastKeepsKnownCodesWithValidIndexes(t *testing.T) {
	t.Parallel()

	actual, err := decodeForecast(buildBody(mixedEntries), now)

	require.NoError(t, err)
	assert.Equal(t, pollen.Forecast{IsCovered: true, Days: []pollen.Day{{
		Date: time.Date(2027, time.April, 13, 0, 0, 0, 0, time.UTC),
		Readings: []pollen.Reading{
			{Type: pollen.Tree, UPI: 4, InSeason: true},
			{Type: pollen.Grass, UPI: 0},
			{Type: pollen.Weed, UPI: 0},
			{Type: pollen.Tree, Plant: "cypress_pine", UPI: 2},
		},
	}}}, actual)
}

func TestDecodeForecastDistinguishesUnknownDaysFromZero(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		days             []string
		expectedDayCount int
	}{
		"trailing days after UPI 2 are unknown": {[]string{grassAt2, grassWithoutIndex, grassWithoutIndex}, 1},
		"trailing days after UPI 1 are 0":       {[]string{grassAt2, grassAt1, grassWithoutIndex}, 3},
		"a day between two values is 0":         {[]string{grassAt2, grassWithoutIndex, grassAt2}, 3},
		"a forecast without any index is 0":     {[]string{grassWithoutIndex, grassWithoutIndex}, 2},
		"a day without entries is unknown":      {[]string{grassAt1, `"plantInfo":[]`}, 1},
	} {
		actual, err := decodeForecast(buildBody(testCase.days...), now)

		require.NoError(t, err, name)
		assert.Len(t, actual.Days, testCase.expectedDayCount, name)
	}
}

func TestDecodeForecastRefusesDaysFarFromNow(t *testing.T) {
	t.Parallel()

	_, err := decodeForecast(buildBody(grassAt2), now.AddDate(1, 0, 0))

	assert.EqualError(t, err, "dailyInfo has no valid day near the current date")
}

func FuzzDecodeForecast(f *testing.F) {
	f.Add(buildBody(mixedEntries, grassAt2, grassWithoutIndex))
	f.Add([]byte(`{"dailyInfo":[null,{"date":{"year":2027,"month":0,"day":134},"plantInfo":[null,{"code":"OAK"}]}]}`))
	f.Add([]byte(`null`))

	f.Fuzz(func(t *testing.T, body []byte) {
		forecast, err := decodeForecast(body, now)
		if err != nil {
			return
		}
		require.NotEmpty(t, forecast.Days)
		for _, day := range forecast.Days {
			assert.WithinDuration(t, now, day.Date, maxDayLead)
			for _, reading := range day.Readings {
				assert.Contains(t, []pollen.Type{pollen.Tree, pollen.Grass, pollen.Weed}, reading.Type)
				assert.Contains(t, []int{0, 1, 2, 3, 4, 5}, reading.UPI)
			}
		}
	})
}
