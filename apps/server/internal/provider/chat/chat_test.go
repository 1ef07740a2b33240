package chat

import (
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildBody(finishReason, messageFields string) []byte {
	return fmt.Appendf(nil, `{"choices":[{"finish_reason":%q,"message":{%s}}]}`, finishReason, messageFields)
}

var (
	validBody = buildBody("stop", `"content":" A calm day.\n","refusal":null`)

	invalidBodiesByError = map[string][]byte{
		`choices is empty`:                                   []byte(`{"choices":[]}`),
		`message.refusal is set`:                             buildBody("stop", `"content":"Text","refusal":"No"`),
		`finish_reason is "length", expected "stop"`:         buildBody("length", `"content":"A calm"`),
		`finish_reason is "content_filter", expected "stop"`: buildBody("content_filter", `"content":null`),
		`message.content is blank`:                           buildBody("stop", `"content":" \n"`),
		`message.content exceeds 4000 bytes`:                 buildBody("stop", `"content":"`+strings.Repeat("a", 4_001)+`"`),
	}
)

func TestDecodeCompletionReturnsTrimmedText(t *testing.T) {
	t.Parallel()

	actual, err := decodeCompletion(validBody)

	require.NoError(t, err)
	assert.Equal(t, "A calm day.", actual)
}

func TestDecodeCompletionRefusesUnusableAnswers(t *testing.T) {
	t.Parallel()
	for expected, body := range invalidBodiesByError {
		_, err := decodeCompletion(body)

		assert.EqualError(t, err, expected)
	}
}

func FuzzDecodeCompletion(f *testing.F) {
	f.Add(validBody)
	for _, body := range invalidBodiesByError {
		f.Add(body)
	}

	f.Fuzz(func(t *testing.T, body []byte) {
		text, err := decodeCompletion(body)
		if err != nil {
			return
		}
		assert.NotEmpty(t, strings.TrimSpace(text))
		assert.LessOrEqual(t, len(text), maxTextBytes)
		assert.True(t, utf8.ValidString(text))
	})
}
