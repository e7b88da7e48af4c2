// Package config reads and validates the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"os"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings of `hortai serve`. docs/server.md describes each of them.
type Config struct {
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	RedisURL               string     `env:"REDIS_URL,notEmpty"`
	PublicURL              string     `env:"PUBLIC_URL"`
	ListenAddress          string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	CatalogDirectory       string     `env:"CATALOG_DIRECTORY"`
	ResponseCacheMegabytes uint16     `env:"RESPONSE_CACHE_MB" envDefault:"8"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	MediaDirectory         string     `env:"MEDIA_DIRECTORY" envDefault:"data/media"`
	S3                     S3
	Mail                   Mail
}

// S3 locates the bucket that holds images. Without Endpoint, they are kept in MediaDirectory.
type S3 struct {
	Endpoint  string `env:"S3_ENDPOINT"`
	Region    string `env:"S3_REGION"`
	Bucket    string `env:"S3_BUCKET"`
	AccessKey string `env:"S3_ACCESS_KEY"`
	SecretKey string `env:"S3_SECRET_KEY"`
}

// Mail holds the settings for mailing feedback. Without Host, feedback is stored and not mailed.
type Mail struct {
	Host     string `env:"SMTP_HOST"`
	Port     uint16 `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"FEEDBACK_FROM"`
	To       string `env:"FEEDBACK_TO"`
}

// The values of Mail.Security.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// Load reads the settings from the process's environment.
func Load() (Config, error) {
	return Parse(env.ToMap(os.Environ()))
}

// LoadDatabaseURL reads DATABASE_URL alone.
func LoadDatabaseURL() (string, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return "", errors.New("DATABASE_URL is not set")
	}
	return databaseURL, nil
}

// Parse reads the settings from variables. Its error names the first variable at fault.
func Parse(variables map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, describeParseError(err)
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	for index, proxy := range settings.TrustedProxies {
		settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return settings, settings.validate()
}

// describeParseError names the variable, where the library names the struct field.
func describeParseError(err error) error {
	if emptyError, ok := errors.AsType[env.EmptyVarError](err); ok {
		return fmt.Errorf("%s is not set", emptyError.Key)
	}
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		for _, structType := range []reflect.Type{reflect.TypeFor[Config](), reflect.TypeFor[Mail]()} {
			if field, found := structType.FieldByName(parseError.Name); found {
				return fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
			}
		}
	}
	return err
}

func (c Config) validate() error {
	if c.PublicURL != "" && !isBaseURL(c.PublicURL) {
		return fmt.Errorf("PUBLIC_URL must be an http or https URL without a query, such as https://api.example.org, not %q", c.PublicURL)
	}
	if _, _, err := net.SplitHostPort(c.ListenAddress); err != nil {
		return fmt.Errorf("LISTEN_ADDRESS must be host:port or :port, not %q", c.ListenAddress)
	}
	for _, proxy := range c.TrustedProxies {
		_, addressError := netip.ParseAddr(proxy)
		_, prefixError := netip.ParsePrefix(proxy)
		if addressError != nil && prefixError != nil {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, not %q", proxy)
		}
	}
	if (c.S3.Endpoint == "") != (c.S3.Bucket == "") {
		return errors.New("S3_ENDPOINT and S3_BUCKET must be set together")
	}
	return c.Mail.validate()
}

func isBaseURL(text string) bool {
	parsedURL, err := url.Parse(text)
	return err == nil && slices.Contains([]string{"http", "https"}, parsedURL.Scheme) && parsedURL.Host != "" &&
		!strings.ContainsAny(text, `?#"<> `)
}

func (m Mail) validate() error {
	if m.Host == "" {
		if m.To != "" {
			return errors.New("SMTP_HOST is not set, although FEEDBACK_TO is")
		}
		return nil
	}
	if !slices.Contains([]string{SecurityStartTLS, SecurityTLS, SecurityNone}, m.Security) {
		return fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, not %q", m.Security)
	}
	if (m.Username == "") != (m.Password == "") {
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	if _, err := mail.ParseAddress(m.From); err != nil {
		return fmt.Errorf("FEEDBACK_FROM must be a mail address when SMTP_HOST is set, not %q", m.From)
	}
	if _, err := mail.ParseAddress(m.To); err != nil {
		return fmt.Errorf("FEEDBACK_TO must be a mail address when SMTP_HOST is set, not %q", m.To)
	}
	return nil
}
