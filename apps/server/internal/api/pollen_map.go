package api

import (
	"net/http"

	"catkin/server/internal/apperror"
	"catkin/server/internal/openapi"
	"catkin/server/internal/pollen"
)

// GetPollenMap implements GET /v1/pollen-map.
func (h *handlers) GetPollenMap(w http.ResponseWriter, r *http.Request, params openapi.GetPollenMapParams) {
	if !params.Type.Valid() {
		h.writeError(w, newParameterProblem(r, "type"))
		return
	}
	if h.PollenMap == nil {
		h.writeError(w, apperror.ErrPollenMapDisabled)
		return
	}
	pollenMap, err := h.PollenMap.Get(r.Context(), pollen.Type(params.Type))
	h.writeResult(w, pollenMap, err)
}
