// Package ai turns a summary of conditions into plain-language text. It stores and logs nothing.
package ai

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"catkin/server/internal/apperror"
)

// Completer answers input according to instructions.
type Completer interface {
	Complete(ctx context.Context, instructions, input string) (string, error)
}

// Guard runs fetch if the budgets allow it.
type Guard interface {
	Run(ctx context.Context, clientKey string, fetch func() error) error
}

// Service generates text within the AI budget.
type Service struct {
	Completer Completer
	Guard     Guard
	Timeout   time.Duration
}

// Generate makes one attempt. summary must be a validated AiSummary.
func (s Service) Generate(ctx context.Context, prompt Prompt, summary json.RawMessage, clientKey string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, s.Timeout)
	defer cancel()

	var text string
	err := s.Guard.Run(ctx, clientKey, func() (err error) {
		text, err = s.Completer.Complete(ctx, string(prompt), string(summary))
		return err
	})
	if err != nil {
		return "", errors.Join(apperror.ErrAIFailed, err)
	}
	return text, nil
}
