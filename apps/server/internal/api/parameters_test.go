package api

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"catkin/server/internal/conditions"
	"catkin/server/internal/gzipjson"
)

var detailsByInvalidQuery = map[string]string{
	"lat=91&lon=0&tz=UTC":        `lat must be one number in [-90, 90], received "91"`,
	"lat=NaN&lon=0&tz=UTC":       `lat must be one number in [-90, 90], received "NaN"`,
	"lat=north&lon=0&tz=UTC":     `lat must be one number in [-90, 90], received "north"`,
	"lat=&lon=0&tz=UTC":          `lat must be one number in [-90, 90], received ""`,
	"lon=0&tz=UTC":               `lat must be one number in [-90, 90], received 0 values`,
	"lat=1&lat=2&lon=0&tz=UTC":   `lat must be one number in [-90, 90], received 2 values`,
	"lat=0&lon=-180.01&tz=UTC":   `lon must be one number in [-180, 180], received "-180.01"`,
	"lat=0&lon=Inf&tz=UTC":       `lon must be one number in [-180, 180], received "Inf"`,
	"lat=0&lon=0&tz=Local":       `tz must be one IANA time zone name, such as America/Chicago, received "Local"`,
	"lat=0&lon=0&tz=":            `tz must be one IANA time zone name, such as America/Chicago, received ""`,
	"lat=0&lon=0&tz=Mars/Crater": `tz must be one IANA time zone name, such as America/Chicago, received "Mars/Crater"`,
}

func TestInvalidQueryGives400WithTheAllowedValues(t *testing.T) {
	t.Parallel()
	handler := newTestHandler(t, newTestOptions())
	for query, expected := range detailsByInvalidQuery {
		response := serveGet(t, handler, "/v1/conditions?"+query, nil)

		assert.Equal(t, expected, decodeProblem(t, response, http.StatusBadRequest).Detail)
	}
}

func TestZeroAndBoundaryCoordinatesAreValid(t *testing.T) {
	t.Parallel()
	handler := newTestHandler(t, newTestOptions())
	for query, expected := range map[string]string{
		"lat=0.00&lon=-0.00&tz=UTC":        `"0.0,0.0"`,
		"lat=-90&lon=180&tz=Etc%2FGMT%2B5": `"-90.0,-180.0"`,
	} {
		assert.JSONEq(t, expected, serveGet(t, handler, "/v1/conditions?"+query, nil).Body.String())
	}
}

func TestUnknownMapTypeGives400WithTheAllowedValues(t *testing.T) {
	t.Parallel()

	response := serveGet(t, newTestHandler(t, newTestOptions()), "/v1/pollen-map?type=mold", nil)

	assert.Equal(t, `type must be one of tree, grass, weed, received "mold"`, decodeProblem(t, response, http.StatusBadRequest).Detail)
}

func FuzzConditionsQuery(f *testing.F) {
	f.Add("lat=30.27&lon=-97.74&tz=America%2FChicago")
	f.Add("lat=9e1&lon=0x1p-2&tz=UTC&%zz;")
	for query := range detailsByInvalidQuery {
		f.Add(query)
	}
	var accepted conditions.Query
	options := newTestOptions()
	options.Conditions = conditionsFunc(func(query conditions.Query) ([]byte, error) {
		accepted = query
		return gzipjson.Marshal(nil)
	})
	handler := newTestHandler(f, options)

	f.Fuzz(func(t *testing.T, rawQuery string) {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/v1/conditions", http.NoBody)
		request.URL.RawQuery = rawQuery

		response := serveRequest(handler, request)

		if response.Code != http.StatusOK {
			assert.Regexp(t, `^(lat|lon|tz) must be `, decodeProblem(t, response, http.StatusBadRequest).Detail)
			return
		}
		assert.InDelta(t, 0, accepted.Cell.LatIndex, 900)
		assert.InDelta(t, 0, accepted.Cell.LonIndex, 1800)
		assert.Equal(t, request.URL.Query().Get("tz"), accepted.Zone.String())
	})
}
