package server_test

import (
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"catkin/server/dev/fakeprovider"
	"catkin/server/internal/ai"
	"catkin/server/internal/openapi"
)

func TestAIRoutesSendOnlyTheFixedPromptAndTheSummary(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	providerBodies := make(chan []byte, 1)
	env.providers.SetMiddleware(func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			body, err := io.ReadAll(r.Body)
			assert.NoError(t, err)
			providerBodies <- body
			next.ServeHTTP(w, r)
		})
	}, fakeprovider.AI)
	api := env.startReplica()
	var summary any
	require.NoError(t, json.Unmarshal([]byte(validSummary), &summary))

	for path, prompt := range map[string]ai.Prompt{readingPath: ai.ReadingPrompt, explainPath: ai.ExplanationPrompt} {
		actual := decodeBody[openapi.AiText](t, api.send(request{path: path, body: validSummary}), http.StatusOK)

		assert.Equal(t, fakeprovider.AIText, actual.Text)
		assert.JSONEq(t, encodeJSON(t, map[string]any{
			"model":                 "fake-model",
			"max_completion_tokens": 800,
			"store":                 false,
			"messages": []map[string]any{
				{"role": "system", "content": prompt},
				{"role": "user", "content": encodeJSON(t, summary)},
			},
		}), string(<-providerBodies))
	}
}

func TestAIFailureGives503AfterOneAttempt(t *testing.T) {
	t.Parallel()
	faults := map[string]fakeprovider.Middleware{
		"refusal": fakeprovider.Respond(http.StatusOK,
			`{"choices":[{"finish_reason":"stop","message":{"content":null,"refusal":"I cannot help."}}]}`),
		"text truncated at the token limit": fakeprovider.Respond(http.StatusOK,
			`{"choices":[{"finish_reason":"length","message":{"content":"Grass pollen is"}}]}`),
	}
	maps.Copy(faults, providerFaults)

	for name, fault := range faults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			env := newEnvironment(t)
			env.providers.SetMiddleware(fault, fakeprovider.AI)

			received := env.startReplica(shortTimeout).postSummary()

			requireProblem(t, received, http.StatusServiceUnavailable, "ai_failed")
			assert.Equal(t, 1, env.providers.GetCallCount(fakeprovider.AI))
		})
	}
}

func TestAIRoutesGive503WithoutAProvider(t *testing.T) {
	t.Parallel()
	api := newEnvironment(t).startReplica("AI_API_URL=", "AI_API_KEY=", "AI_MODEL=")

	requireProblem(t, api.postSummary(), http.StatusServiceUnavailable, "ai_disabled")
}

func TestInvalidRequestsReachNoProvider(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	api := env.startReplica(mapEnabled)

	requireProblem(t, api.get("/v1/conditions?lat=91&lon=0&tz=UTC"), http.StatusBadRequest, "invalid_parameter")
	requireProblem(t, api.get("/v1/pollen-map?type=mold"), http.StatusBadRequest, "invalid_parameter")
	requireProblem(t, api.send(request{path: readingPath, body: "{}"}), http.StatusBadRequest, "invalid_body")
	requireProblem(t, api.send(request{path: explainPath, body: validSummary + strings.Repeat(" ", 8<<10)}),
		http.StatusRequestEntityTooLarge, "body_too_large")

	assert.Empty(t, queryColumn[string](env, `SELECT provider FROM provider_calls`))
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}
