package api

import (
	"net/http"
	"strconv"
	"strings"

	"catkin/server/internal/gzipjson"
	"catkin/server/internal/openapi"
)

// GetConditions implements GET /v1/conditions.
func (h *handlers) GetConditions(w http.ResponseWriter, r *http.Request, params openapi.GetConditionsParams) {
	query, err := parseConditionsQuery(r, params)
	if err != nil {
		h.writeError(w, err)
		return
	}
	body, err := h.Conditions.GetCompressed(r.Context(), query)
	isCompressed := acceptsGzip(r.Header.Get("Accept-Encoding"))
	if err == nil && !isCompressed {
		body, err = gzipjson.Decompress(body)
	}
	if err != nil {
		h.writeError(w, err)
		return
	}

	header := w.Header()
	header.Set("Content-Type", contentTypeJSON)
	header.Set("Content-Length", strconv.Itoa(len(body)))
	header.Add("Vary", "Accept-Encoding")
	if isCompressed {
		header.Set("Content-Encoding", "gzip")
	}
	// An error means that the client has disconnected.
	_, _ = w.Write(body) //nolint:gosec // The body is encoded JSON, served with nosniff.
}

// acceptsGzip reports whether acceptEncoding lists gzip with a weight above 0.
func acceptsGzip(acceptEncoding string) bool {
	for element := range strings.SplitSeq(acceptEncoding, ",") {
		coding, parameter, hasWeight := strings.Cut(element, ";")
		if !strings.EqualFold(strings.TrimSpace(coding), "gzip") {
			continue
		}
		if !hasWeight {
			return true
		}
		weight, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
		return err == nil && weight > 0
	}
	return false
}
