// Package config reads and validates the production settings from environment variables.
package config

import (
	"fmt"
	"slices"

	"github.com/caarlos0/env/v11"

	"tenfold/internal/app"
	"tenfold/internal/auth"
	"tenfold/internal/mail"
	"tenfold/internal/objectstore"
	"tenfold/internal/payment"
	"tenfold/internal/push"
	"tenfold/internal/vision"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 12
)

// Config holds every setting of cmd/server. docs/deployment.md describes each variable.
type Config struct {
	App     app.Config
	Auth    auth.Config
	SMTP    mail.SMTPConfig    `envPrefix:"SMTP_"`
	S3      objectstore.Config `envPrefix:"S3_"`
	Push    push.Config        `envPrefix:"PUSH_"`
	Payment payment.Config
	Vision  vision.Config
}

// Load returns the Config in the environment, or an error that names each missing or invalid variable.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, err
	}
	if isWeakSecret(config.Auth.Secret) {
		return Config{}, fmt.Errorf("SESSION_SECRET needs %d or more random characters; generate it with: openssl rand -base64 32", minSecretLength)
	}
	return config, nil
}

func isWeakSecret(secret string) bool {
	secretBytes := []byte(secret)
	slices.Sort(secretBytes)
	return len(secret) < minSecretLength || len(slices.Compact(secretBytes)) < minSecretDistinctBytes
}
