// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/deployment.md describes each variable.
type Config struct {
	Providers

	DatabaseURL      string     `env:"DATABASE_URL,notEmpty"`
	ListenAddr       string     `env:"LISTEN_ADDR" envDefault:":8080"`
	MetricsAddr      string     `env:"METRICS_ADDR"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	PollenMapEnabled bool       `env:"POLLEN_MAP_ENABLED" envDefault:"false"`

	PollenDailyBudget  int `env:"POLLEN_DAILY_BUDGET" envDefault:"10000"`
	AirDailyBudget     int `env:"AIR_DAILY_BUDGET" envDefault:"40000"`
	WeatherDailyBudget int `env:"WEATHER_DAILY_BUDGET" envDefault:"80000"`
	AIDailyBudget      int `env:"AI_DAILY_BUDGET" envDefault:"5000"`

	RateLimitPerMinute      int      `env:"RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	AIRateLimitPerMinute    int      `env:"AI_RATE_LIMIT_PER_MINUTE" envDefault:"20"`
	ProviderCallLimitPerDay int      `env:"PROVIDER_CALL_LIMIT_PER_DAY" envDefault:"1000"`
	TrustedProxyCIDRs       []string `env:"TRUSTED_PROXY_CIDRS"`
	CORSOrigins             []string `env:"CORS_ORIGINS"`
}

// Providers holds the settings that provider calls need.
type Providers struct {
	PollenURL       string        `env:"POLLEN_API_URL,notEmpty"`
	PollenKey       string        `env:"POLLEN_API_KEY,notEmpty"`
	AirURL          string        `env:"AIR_API_URL,notEmpty"`
	AirKey          string        `env:"AIR_API_KEY,notEmpty"`
	WeatherURL      string        `env:"WEATHER_API_URL,notEmpty"`
	WeatherKey      string        `env:"WEATHER_API_KEY,notEmpty"`
	AIURL           string        `env:"AI_API_URL"`
	AIKey           string        `env:"AI_API_KEY"`
	AIModel         string        `env:"AI_MODEL"`
	ProviderTimeout time.Duration `env:"PROVIDER_TIMEOUT" envDefault:"8s"`
}

// IsAIEnabled reports whether an AI provider is configured.
func (p Providers) IsAIEnabled() bool { return p.AIURL != "" }

// Load reads the configuration from environment, whose elements have the form NAME=value.
// The error names every invalid variable.
func Load(environment []string) (Config, error) {
	config, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	trimElements(config.TrustedProxyCIDRs)
	trimElements(config.CORSOrigins)
	return config, errors.Join(config.Providers.validate(), config.validate())
}

// LoadProviders is like Load, but reads only the provider settings.
func LoadProviders(environment []string) (Providers, error) {
	providers, err := parseEnvironment[Providers](environment)
	if err != nil {
		return Providers{}, err
	}
	return providers, providers.validate()
}

// parseEnvironment names the variable in each parse error; the library names the struct field.
func parseEnvironment[T any](environment []string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: env.ToMap(environment)})
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return settings, err
	}
	for index, fieldErr := range aggregate.Errors {
		if parseErr, isParseError := errors.AsType[env.ParseError](fieldErr); isParseError {
			field, _ := reflect.TypeFor[T]().FieldByName(parseErr.Name)
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseErr.Err)
		}
	}
	return settings, errors.Join(aggregate.Errors...)
}

func trimElements(values []string) {
	for index, value := range values {
		values[index] = strings.TrimSpace(value)
	}
}
