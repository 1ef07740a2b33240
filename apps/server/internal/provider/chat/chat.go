// Package chat is the adapter for any Chat Completions endpoint.
package chat

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"catkin/server/internal/provider"
)

const (
	// maxCompletionTokens leaves room for the hidden tokens of a reasoning model.
	maxCompletionTokens = 800
	maxTextBytes        = 4_000
)

// Adapter requests completions from one model.
type Adapter struct {
	Client  *provider.Client
	Account provider.Account
	Model   string
}

type message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

type completionRequest struct {
	Model               string    `json:"model"`
	Messages            []message `json:"messages"`
	MaxCompletionTokens int       `json:"max_completion_tokens"`
	Store               bool      `json:"store"`
}

// Complete returns the model's whole answer. A refused, truncated or blank answer is an error.
func (a Adapter) Complete(ctx context.Context, instructions, input string) (string, error) {
	body, err := json.Marshal(completionRequest{
		Model:               a.Model,
		Messages:            []message{{Role: "system", Content: instructions}, {Role: "user", Content: input}},
		MaxCompletionTokens: maxCompletionTokens,
		Store:               false,
	})
	if err != nil {
		return "", fmt.Errorf("encode completion request: %w", err)
	}
	request := provider.Request{
		Endpoint: "ai",
		Account:  a.Account,
		Path:     "/chat/completions",
		Header: http.Header{
			"Authorization": {"Bearer " + a.Account.APIKey},
			"Content-Type":  {"application/json"},
		},
		JSONBody:          body,
		ParseErrorMessage: provider.ParseNestedErrorMessage,
	}
	return provider.Call(ctx, a.Client, request, decodeCompletion)
}

func decodeCompletion(body []byte) (string, error) {
	var response struct {
		Choices []struct {
			FinishReason string `json:"finish_reason"`
			Message      struct {
				Content string `json:"content"`
				Refusal string `json:"refusal"`
			} `json:"message"`
		} `json:"choices"`
	}
	if err := json.Unmarshal(body, &response); err != nil {
		return "", err
	}
	if len(response.Choices) == 0 {
		return "", errors.New("choices is empty")
	}

	choice := response.Choices[0]
	text := strings.TrimSpace(choice.Message.Content)
	switch {
	case choice.Message.Refusal != "":
		return "", errors.New("message.refusal is set")
	case choice.FinishReason != "stop":
		return "", fmt.Errorf(`finish_reason is %.20q, expected "stop"`, choice.FinishReason)
	case text == "":
		return "", errors.New("message.content is blank")
	case len(text) > maxTextBytes:
		return "", fmt.Errorf("message.content exceeds %d bytes", maxTextBytes)
	default:
		return text, nil
	}
}
