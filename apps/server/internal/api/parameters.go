package api

import (
	"errors"
	"fmt"
	"math"
	"net/http"

	"catkin/server/internal/calendar"
	"catkin/server/internal/conditions"
	"catkin/server/internal/grid"
	"catkin/server/internal/openapi"
)

var allowedValuesByParameter = map[string]string{
	"lat":  "one number in [-90, 90]",
	"lon":  "one number in [-180, 180]",
	"tz":   "one IANA time zone name, such as America/Chicago",
	"type": "one of tree, grass, weed",
}

// parseConditionsQuery checks what the generated code does not: ranges, NaN and the zone name.
func parseConditionsQuery(r *http.Request, params openapi.GetConditionsParams) (conditions.Query, error) {
	if math.IsNaN(params.Lat) || math.Abs(params.Lat) > 90 {
		return conditions.Query{}, newParameterProblem(r, "lat")
	}
	if math.IsNaN(params.Lon) || math.Abs(params.Lon) > 180 {
		return conditions.Query{}, newParameterProblem(r, "lon")
	}
	zone, err := calendar.LoadZone(params.Tz)
	if err != nil {
		return conditions.Query{}, newParameterProblem(r, "tz")
	}
	return conditions.Query{Cell: grid.NewCell(params.Lat, params.Lon), Zone: zone, ClientKey: getClientKey(r)}, nil
}

// writeBindingError answers for a parameter that the generated code found missing or malformed.
func (h *handlers) writeBindingError(w http.ResponseWriter, r *http.Request, err error) {
	if missing, isMissing := errors.AsType[*openapi.RequiredParamError](err); isMissing {
		err = newParameterProblem(r, missing.ParamName)
	} else if malformed, isMalformed := errors.AsType[*openapi.InvalidParamFormatError](err); isMalformed {
		err = newParameterProblem(r, malformed.ParamName)
	}
	h.writeError(w, err)
}

func newParameterProblem(r *http.Request, name string) error {
	values := r.URL.Query()[name]
	received := fmt.Sprintf("%d values", len(values))
	if len(values) == 1 {
		received = fmt.Sprintf("%.64q", values[0])
	}
	detail := fmt.Sprintf("%s must be %s, received %s", name, allowedValuesByParameter[name], received)
	return &problem{http.StatusBadRequest, "invalid_parameter", detail}
}
