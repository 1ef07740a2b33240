package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"time"
)

// maxProviderTimeout keeps a response within the app's timeout of 10 seconds.
const maxProviderTimeout = 9 * time.Second

func (p Providers) validate() error {
	errs := []error{
		validateURL("POLLEN_API_URL", p.PollenURL),
		validateURL("AIR_API_URL", p.AirURL),
		validateURL("WEATHER_API_URL", p.WeatherURL),
	}
	if p.IsAIEnabled() {
		errs = append(errs, validateURL("AI_API_URL", p.AIURL))
	}
	if (p.AIKey != "") != p.IsAIEnabled() || (p.AIModel != "") != p.IsAIEnabled() {
		errs = append(errs, errors.New("AI_API_URL, AI_API_KEY and AI_MODEL must be all set or all unset"))
	}
	if p.ProviderTimeout <= 0 || p.ProviderTimeout > maxProviderTimeout {
		errs = append(errs, fmt.Errorf("PROVIDER_TIMEOUT must be in (0s, %s], received %s", maxProviderTimeout, p.ProviderTimeout))
	}
	return errors.Join(errs...)
}

func (c Config) validate() error {
	errs := []error{
		validateAddress("LISTEN_ADDR", c.ListenAddr),
		validateMinimum("POLLEN_DAILY_BUDGET", c.PollenDailyBudget, 0),
		validateMinimum("AIR_DAILY_BUDGET", c.AirDailyBudget, 0),
		validateMinimum("WEATHER_DAILY_BUDGET", c.WeatherDailyBudget, 0),
		validateMinimum("AI_DAILY_BUDGET", c.AIDailyBudget, 0),
		validateMinimum("RATE_LIMIT_PER_MINUTE", c.RateLimitPerMinute, 1),
		validateMinimum("AI_RATE_LIMIT_PER_MINUTE", c.AIRateLimitPerMinute, 1),
		validateMinimum("PROVIDER_CALL_LIMIT_PER_DAY", c.ProviderCallLimitPerDay, 1),
	}
	if c.MetricsAddr != "" {
		errs = append(errs, validateAddress("METRICS_ADDR", c.MetricsAddr))
	}
	for _, cidr := range c.TrustedProxyCIDRs {
		if _, err := netip.ParsePrefix(cidr); err != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXY_CIDRS must hold prefixes such as 10.0.0.0/8, received %q", cidr))
		}
	}
	return errors.Join(errs...)
}

// validateURL refuses credentials and queries, because a provider's URL is stored as part of the
// cache key. Its error omits the value, which could hold a key.
func validateURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" ||
		parsed.User != nil || parsed.RawQuery != "" || parsed.Fragment != "" {
		return fmt.Errorf("%s must be an http or https URL without credentials, query or fragment", name)
	}
	return nil
}

func validateAddress(name, value string) error {
	if _, _, err := net.SplitHostPort(value); err != nil {
		return fmt.Errorf("%s must have the form host:port or :port, received %q", name, value)
	}
	return nil
}

func validateMinimum(name string, value, minimum int) error {
	if value < minimum {
		return fmt.Errorf("%s must be at least %d, received %d", name, minimum, value)
	}
	return nil
}
