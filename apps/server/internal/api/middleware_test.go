package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"catkin/server/internal/conditions"
)

func TestRateLimitIsKeyedByClientAddress(t *testing.T) {
	t.Parallel()
	trustedPeer := []string{"192.0.2.0/24"}
	for name, testCase := range map[string]struct {
		trustedCIDRs   []string
		first, second  string
		expectedStatus int
	}{
		"the header is ignored by default":       {nil, "203.0.113.1", "203.0.113.2", 429},
		"an untrusted peer's header is ignored":  {[]string{"10.0.0.0/8"}, "203.0.113.1", "203.0.113.2", 429},
		"a trusted proxy separates clients":      {trustedPeer, "203.0.113.1", "203.0.113.2", 200},
		"entries that a client adds are ignored": {trustedPeer, "198.51.100.1, 203.0.113.1", "198.51.100.2, 203.0.113.1", 429},
		"one IPv6 /64 is one client":             {trustedPeer, "2001:db8::1", "2001:db8::2", 429},
	} {
		options := newTestOptions()
		options.RateLimitPerMinute, options.TrustedProxyCIDRs = 1, testCase.trustedCIDRs
		handler := newTestHandler(t, options)

		serveGet(t, handler, conditionsPath, http.Header{"X-Forwarded-For": {testCase.first}})
		response := serveGet(t, handler, conditionsPath, http.Header{"X-Forwarded-For": {testCase.second}})

		assert.Equal(t, testCase.expectedStatus, response.Code, name)
	}
}

func TestTrustedProxyWithoutTheHeaderIsTheClient(t *testing.T) {
	t.Parallel()
	var actual string
	options := newTestOptions()
	options.TrustedProxyCIDRs = []string{"192.0.2.0/24"}
	options.Conditions = conditionsFunc(func(query conditions.Query) ([]byte, error) {
		actual = query.ClientKey
		return nil, errNotFound
	})

	serveGet(t, newTestHandler(t, options), conditionsPath, nil)

	assert.Equal(t, "192.0.2.1", actual)
}

func TestProbesAreNotRateLimited(t *testing.T) {
	t.Parallel()
	options := newTestOptions()
	options.RateLimitPerMinute = 1
	handler := newTestHandler(t, options)

	for range 3 {
		assert.Equal(t, http.StatusOK, serveGet(t, handler, "/healthz", nil).Code)
	}
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	const origin = "http://localhost:8081"
	for _, testCase := range []struct {
		origins  []string
		expected string
	}{{nil, ""}, {[]string{"https://other.example"}, ""}, {[]string{origin}, origin}} {
		options := newTestOptions()
		options.CORSOrigins = testCase.origins

		response := serveGet(t, newTestHandler(t, options), conditionsPath, http.Header{"Origin": {origin}})

		assert.Equal(t, testCase.expected, response.Header().Get("Access-Control-Allow-Origin"), testCase.origins)
	}
}

func TestEveryResponseHasSecurityHeaders(t *testing.T) {
	t.Parallel()
	handler := newTestHandler(t, newTestOptions())
	for _, path := range []string{conditionsPath, "/v1/conditions", "/unknown"} {
		assert.Subset(t, serveGet(t, handler, path, nil).Header(), securityHeaders, path)
	}
}

func TestPanicGives500WithoutItsText(t *testing.T) {
	t.Parallel()
	options := newTestOptions()
	options.Conditions = conditionsFunc(func(conditions.Query) ([]byte, error) { panic("internal state") })

	response := serveGet(t, newTestHandler(t, options), conditionsPath, nil)

	assert.Equal(t, errInternal.detail, decodeProblem(t, response, http.StatusInternalServerError).Detail)
}
