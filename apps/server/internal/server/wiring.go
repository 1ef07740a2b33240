package server

import (
	"log/slog"
	"net/http"
	"time"

	"catkin/server/internal/ai"
	"catkin/server/internal/api"
	"catkin/server/internal/aqi"
	"catkin/server/internal/budget"
	"catkin/server/internal/conditions"
	"catkin/server/internal/config"
	"catkin/server/internal/metrics"
	"catkin/server/internal/pollen"
	"catkin/server/internal/pollenmap"
	"catkin/server/internal/postgres"
	"catkin/server/internal/provider"
	"catkin/server/internal/provider/chat"
	"catkin/server/internal/provider/googlepollen"
	"catkin/server/internal/provider/openmeteo"
	"catkin/server/internal/sourcecache"
	"catkin/server/internal/weather"
)

const (
	pollenFreshFor  = 6 * time.Hour
	airFreshFor     = time.Hour
	weatherFreshFor = time.Hour
)

type adapters struct {
	pollen       googlepollen.Adapter
	air, weather openmeteo.Adapter
	chat         chat.Adapter
}

func newAdapters(settings config.Providers, client *provider.Client) adapters {
	return adapters{
		pollen:  googlepollen.Adapter{Client: client, Account: provider.Account{BaseURL: settings.PollenURL, APIKey: settings.PollenKey}},
		air:     openmeteo.Adapter{Client: client, Account: provider.Account{BaseURL: settings.AirURL, APIKey: settings.AirKey}},
		weather: openmeteo.Adapter{Client: client, Account: provider.Account{BaseURL: settings.WeatherURL, APIKey: settings.WeatherKey}},
		chat:    chat.Adapter{Client: client, Account: provider.Account{BaseURL: settings.AIURL, APIKey: settings.AIKey}, Model: settings.AIModel},
	}
}

// newAPIHandler connects the adapters, budgets, caches and services to the routes.
func newAPIHandler(
	settings config.Config, db *postgres.DB, serverMetrics *metrics.Metrics, logger *slog.Logger, now func() time.Time,
) (http.Handler, error) {
	providers := newAdapters(settings.Providers, provider.NewClient(serverMetrics, logger))
	clients := budget.NewClientLimiter(settings.ProviderCallLimitPerDay)
	newGuard := func(providerName string, dailyLimit, callsPerFetch int) *budget.Guard {
		policy := budget.Policy{ProviderName: providerName, DailyLimit: dailyLimit, CallsPerFetch: callsPerFetch}
		guard := budget.NewGuard(policy, db, clients, now)
		serverMetrics.RegisterBudget(providerName, guard.GetRemaining)
		return guard
	}

	dependencies := sourcecache.Dependencies{
		Store:          db,
		Observer:       serverMetrics,
		Logger:         logger,
		Now:            now,
		RefreshTimeout: settings.ProviderTimeout,
	}
	sources := conditions.Sources{
		Pollen: sourcecache.New(sourcecache.Source[pollen.Forecast]{
			Name:         "pollen",
			Origin:       settings.PollenURL,
			FreshFor:     pollenFreshFor,
			KeepsHistory: true,
			Guard:        newGuard("pollen", settings.PollenDailyBudget, 1),
			Fetch:        providers.pollen.Fetch,
		}, dependencies),
		Air: sourcecache.New(sourcecache.Source[aqi.Concentrations]{
			Name:     "air",
			Origin:   settings.AirURL,
			FreshFor: airFreshFor,
			Guard:    newGuard("air", settings.AirDailyBudget, 1),
			Fetch:    providers.air.FetchAir,
		}, dependencies),
		Weather: sourcecache.New(sourcecache.Source[weather.Forecast]{
			Name:     "weather",
			Origin:   settings.WeatherURL,
			FreshFor: weatherFreshFor,
			Guard:    newGuard("weather", settings.WeatherDailyBudget, openmeteo.WeatherCallCount),
			Fetch:    providers.weather.FetchWeather,
		}, dependencies),
	}

	options := api.Options{
		Conditions:           conditions.NewService(sources, serverMetrics, now),
		Database:             db,
		Observer:             serverMetrics,
		Logger:               logger,
		RateLimitPerMinute:   settings.RateLimitPerMinute,
		AIRateLimitPerMinute: settings.AIRateLimitPerMinute,
		TrustedProxyCIDRs:    settings.TrustedProxyCIDRs,
		CORSOrigins:          settings.CORSOrigins,
	}
	if settings.PollenMapEnabled {
		options.PollenMap = &pollenmap.Service{Source: sources.Pollen, Store: db, Origin: settings.PollenURL, Now: now}
	}
	if settings.IsAIEnabled() {
		options.AI = ai.Service{
			Completer: providers.chat,
			Guard:     newGuard("ai", settings.AIDailyBudget, 1),
			Timeout:   settings.ProviderTimeout,
		}
	}
	return api.NewHandler(options)
}
