package server

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"time"

	"catkin/server/internal/ai"
	"catkin/server/internal/config"
	"catkin/server/internal/grid"
	"catkin/server/internal/metrics"
	"catkin/server/internal/provider"
)

// checkCell is in Chicago, which every provider and the thunderstorm model cover.
var checkCell = grid.NewCell(41.9, -87.7)

var checkSummary = json.RawMessage(`{"allergens":["grass"],"grade":"B","pollen":[{"allergen":"grass","upi":1}]}`)

type providerCheck struct {
	name string
	call func(ctx context.Context) error
}

// CheckProviders calls each provider through its adapter and writes one line per check to output.
// It uses no database, so its calls are outside the budgets. It returns an error if a check fails.
func CheckProviders(ctx context.Context, settings config.Providers, output io.Writer, now time.Time) error {
	failureCount := 0
	for _, check := range listProviderChecks(settings, now) {
		callCtx, cancel := context.WithTimeout(ctx, settings.ProviderTimeout)
		err := check.call(callCtx)
		cancel()

		if err != nil {
			failureCount++
		}
		fmt.Fprintf(output, "%-13s%s\n", check.name, describeCheckResult(err))
	}
	if !settings.IsAIEnabled() {
		fmt.Fprintf(output, "%-13s%s\n", "ai", "skipped: AI_API_URL is not set")
	}
	if failureCount > 0 {
		return fmt.Errorf("provider checks failed: %d", failureCount)
	}
	return nil
}

func listProviderChecks(settings config.Providers, now time.Time) []providerCheck {
	providers := newAdapters(settings, provider.NewClient(metrics.New(), slog.New(slog.DiscardHandler)))
	checks := []providerCheck{
		{"pollen", func(ctx context.Context) error {
			forecast, err := providers.pollen.Fetch(ctx, checkCell, now)
			if err == nil && !forecast.IsCovered {
				return provider.ErrNotCovered
			}
			return err
		}},
		{"air", func(ctx context.Context) error {
			return dropValue(providers.air.FetchAir(ctx, checkCell, now))
		}},
		{"weather", func(ctx context.Context) error {
			return dropValue(providers.weather.FetchWeather(ctx, checkCell, now))
		}},
		{"thunderstorm", func(ctx context.Context) error {
			return dropValue(providers.weather.FetchStormProb(ctx, checkCell, now))
		}},
	}
	if settings.IsAIEnabled() {
		checks = append(checks, providerCheck{"ai", func(ctx context.Context) error {
			return dropValue(providers.chat.Complete(ctx, string(ai.ReadingPrompt), string(checkSummary)))
		}})
	}
	return checks
}

func describeCheckResult(err error) string {
	failure, isProviderError := errors.AsType[*provider.Error](err)
	switch {
	case err == nil:
		return "ok"
	case !isProviderError:
		return fmt.Sprintf("FAILED: %v", err)
	case failure.ProviderMessage == "":
		return fmt.Sprintf("FAILED: %s: %v", failure.Outcome, failure.Cause)
	default:
		return fmt.Sprintf("FAILED: %s: %v: %.300q", failure.Outcome, failure.Cause, failure.ProviderMessage)
	}
}

func dropValue[T any](_ T, err error) error { return err }
