package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/config"
)

func buildVariables(overrides map[string]string) map[string]string {
	variables := map[string]string{
		"DATABASE_URL":  "postgres://database.example/hortai",
		"REDIS_URL":     "redis://redis.example",
		"SMTP_HOST":     "mail.example",
		"FEEDBACK_FROM": "server@hortai.example",
		"FEEDBACK_TO":   "inbox@hortai.example",
	}
	maps.Copy(variables, overrides)
	return variables
}

func TestDefaultsTrustNoProxyAndRequireSTARTTLS(t *testing.T) {
	settings, err := config.Parse(buildVariables(map[string]string{"TRUSTED_PROXIES": "", "SMTP_SECURITY": ""}))

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
	assert.Equal(t, config.SecurityStartTLS, settings.Mail.Security)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	settings, err := config.Parse(buildVariables(map[string]string{"PUBLIC_URL": "https://hortai.example/api/"}))

	require.NoError(t, err)
	assert.Equal(t, "https://hortai.example/api", settings.PublicURL)
}

func TestTrustedProxiesMayBeSeparatedBySpaces(t *testing.T) {
	settings, err := config.Parse(buildVariables(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, ::1"}))

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, settings.TrustedProxies)
}

func TestErrorNamesTheVariableAtFault(t *testing.T) {
	invalidValues := map[string]string{
		"DATABASE_URL":      "",
		"REDIS_URL":         "",
		"PUBLIC_URL":        "hortai.example",
		"LISTEN_ADDRESS":    "8080",
		"TRUSTED_PROXIES":   "proxy.example",
		"RESPONSE_CACHE_MB": "-1",
		"LOG_LEVEL":         "verbose",
		"S3_ENDPOINT":       "https://s3.example",
		"SMTP_HOST":         "",
		"SMTP_PORT":         "70000",
		"SMTP_SECURITY":     "ssl",
		"SMTP_USERNAME":     "user-without-password",
		"FEEDBACK_FROM":     "server",
		"FEEDBACK_TO":       "",
	}
	for name, value := range invalidValues {
		t.Run(name, func(t *testing.T) {
			_, err := config.Parse(buildVariables(map[string]string{name: value}))

			require.Error(t, err)
			assert.Regexp(t, "^"+name+" ", err.Error())
		})
	}
}
