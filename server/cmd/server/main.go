// Command server is the production entry point of the Tenfold API.
package main

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"tenfold/internal/app"
	"tenfold/internal/config"
	"tenfold/internal/database"
	"tenfold/internal/mail"
	"tenfold/internal/objectstore"
	"tenfold/internal/payment"
	"tenfold/internal/push"
	"tenfold/internal/services"
	"tenfold/internal/vision"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := runServer(); err != nil {
		slog.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load()
	if err != nil {
		return err
	}
	dependencies, err := createAdapters(ctx, settings)
	if err != nil {
		return err
	}
	pool, err := database.Connect(ctx, settings.App.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	if dependencies.DB, err = database.Open(pool, time.Now); err != nil {
		return err
	}
	return app.Run(ctx, settings.App, services.New(dependencies))
}

func createAdapters(ctx context.Context, settings config.Config) (dependencies services.Dependencies, err error) {
	dependencies.AuthConfig = settings.Auth
	if dependencies.MailSender, err = mail.NewSMTPSender(settings.SMTP); err != nil {
		return dependencies, err
	}
	if dependencies.ObjectStore, err = objectstore.NewS3Store(ctx, settings.S3); err != nil {
		return dependencies, err
	}
	if dependencies.NailDetector, err = vision.NewDetector(settings.Vision); err != nil {
		return dependencies, err
	}
	if settings.Push.GatewayURL != "" {
		dependencies.PushSender = push.NewGorushSender(settings.Push)
	}
	if settings.Payment.SecretKey != "" {
		dependencies.CardProcessor, err = payment.NewStripeProcessor(settings.Payment)
	}
	return dependencies, err
}
