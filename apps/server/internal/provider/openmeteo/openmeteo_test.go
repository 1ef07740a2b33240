package openmeteo

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/internal/hourly"
)

// currentHour is Unix time 1807628400.
var (
	currentHour = time.Date(2027, time.April, 13, 15, 0, 0, 0, time.UTC)
	now         = currentHour.Add(20 * time.Minute)
)

const validBody = `{"hourly":{"time":[1807624800,1807628400,1807632000,1807635600],"relative_humidity_2m":[0,null,999,-1]}}`

var invalidBodies = map[string]string{
	`{}`: "hourly.time does not include the current hour",
	`{"hourly":{"time":[3600],"relative_humidity_2m":[50]}}`:                     "hourly.time does not include the current hour",
	`{"hourly":{"time":[1807628400,1807635600],"relative_humidity_2m":[50,50]}}`: "hourly.time[1] breaks the sequence",
	`{"hourly":{"time":[null,1807628400],"relative_humidity_2m":[50,50]}}`:       "hourly.time[0] breaks the sequence",
	`{"hourly":{"time":[1807628400]}}`:                                           "hourly.relative_humidity_2m has 0 elements, expected 1",
	`{"hourly":{"time":[1807628400],"relative_humidity_2m":[null]}}`:             "hourly has no valid value",
	`{"hourly":{"time":["2027-04-13T15:00"],"relative_humidity_2m":[50]}}`:       "cannot unmarshal string",
	`{"hourly":{"time":[1807628400],"relative_humidity_2m":[5`:                   "unexpected end of JSON input",
}

func TestDecodeSeriesTreatsValuesOutsideTheRangeAsMissing(t *testing.T) {
	t.Parallel()

	actual, err := decodeSeries([]byte(validBody), []variable{humidity}, now)

	require.NoError(t, err)
	assert.Equal(t, hourly.Series{Start: currentHour.Add(-time.Hour), Values: []*float64{new(0.0), nil, nil, nil}}, actual[humidity])
}

func TestDecodeSeriesNamesWhatIsInvalid(t *testing.T) {
	t.Parallel()
	for body, expected := range invalidBodies {
		_, err := decodeSeries([]byte(body), []variable{humidity}, now)

		assert.ErrorContains(t, err, expected, body)
	}
}

func FuzzDecodeSeries(f *testing.F) {
	f.Add([]byte(validBody))
	for body := range invalidBodies {
		f.Add([]byte(body))
	}

	f.Fuzz(func(t *testing.T, body []byte) {
		decoded, err := decodeSeries(body, []variable{humidity}, now)
		if err != nil {
			return
		}
		series := decoded[humidity]
		assert.WithinRange(t, now, series.Start, series.Start.Add(time.Duration(len(series.Values))*time.Hour))
		for _, value := range series.Values {
			assert.True(t, value == nil || (*value >= 0 && *value <= 100))
		}
	})
}
