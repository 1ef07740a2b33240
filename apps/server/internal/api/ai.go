package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"catkin/server/internal/ai"
	"catkin/server/internal/apperror"
	"catkin/server/internal/openapi"
)

const maxBodyBytes = 8 << 10

// CreateAiReading implements POST /v1/ai/reading.
func (h *handlers) CreateAiReading(w http.ResponseWriter, r *http.Request) {
	text, err := h.generateText(w, r, ai.ReadingPrompt)
	h.writeResult(w, openapi.AiText{Text: text}, err)
}

// CreateAiExplanation implements POST /v1/ai/explain.
func (h *handlers) CreateAiExplanation(w http.ResponseWriter, r *http.Request) {
	text, err := h.generateText(w, r, ai.ExplanationPrompt)
	h.writeResult(w, openapi.AiText{Text: text}, err)
}

func (h *handlers) generateText(w http.ResponseWriter, r *http.Request, prompt ai.Prompt) (string, error) {
	if h.AI == nil {
		return "", apperror.ErrAIDisabled
	}
	clientKey := getClientKey(r)
	if h.aiRateLimiter.OnLimit(w, r, clientKey) {
		return "", errRateLimited
	}
	body, err := readJSONBody(w, r)
	if err != nil {
		return "", err
	}
	summary, err := h.validateSummary(body)
	if err != nil {
		return "", err
	}
	return h.AI.Generate(r.Context(), prompt, summary, clientKey)
}

func readJSONBody(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	if r.ContentLength > maxBodyBytes {
		return nil, errBodyTooLarge
	}
	if mediaType, _, _ := mime.ParseMediaType(r.Header.Get("Content-Type")); mediaType != contentTypeJSON {
		return nil, newBodyProblem("Content-Type must be %s, received %.64q", contentTypeJSON, mediaType)
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, errBodyTooLarge
	}
	if err != nil {
		return nil, newBodyProblem("body was not received completely")
	}
	return body, nil
}

// validateSummary returns the validated value encoded again. Passing on the original bytes would
// let text under a duplicate key reach the prompt without validation.
func (h *handlers) validateSummary(body []byte) (json.RawMessage, error) {
	var summary any
	if err := json.Unmarshal(body, &summary); err != nil {
		return nil, newBodyProblem("body must be JSON: %v", err)
	}
	err := h.summarySchema.VisitJSON(summary)
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		path := strings.Join(append([]string{"body"}, schemaError.JSONPointer()...), ".")
		return nil, newBodyProblem("%s: %.400s", path, schemaError.Reason)
	}
	if err != nil {
		return nil, newBodyProblem("body must be an AiSummary")
	}
	return json.Marshal(summary)
}

func newBodyProblem(format string, arguments ...any) error {
	return &problem{http.StatusBadRequest, "invalid_body", fmt.Sprintf(format, arguments...)}
}
