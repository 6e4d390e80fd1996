package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenfold/internal/config"
)

func setRequiredVariables(t *testing.T, sessionSecret string) {
	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "SMTP_HOST", "SMTP_FROM", "S3_BUCKET", "ONNX_RUNTIME_PATH", "HAND_MODEL_DIRECTORY"} {
		t.Setenv(name, "value")
	}
	t.Setenv("SESSION_SECRET", sessionSecret)
}

func TestLoadAcceptsRandomSecretWithoutOptionalServices(t *testing.T) {
	setRequiredVariables(t, "q3Zr8vN1xT6mK0pWc5YhJ9dLs2GfB7aE")

	_, err := config.Load()

	assert.NoError(t, err)
}

func TestLoadRefusesMissingOrWeakSecret(t *testing.T) {
	for _, secret := range []string{"", "changeme", strings.Repeat("secret", 10)} {
		setRequiredVariables(t, secret)

		_, err := config.Load()

		assert.ErrorContains(t, err, "SESSION_SECRET")
	}
}
