// Command dev runs the API with fake external services, seed data and the /dev routes.
package main

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"flag"
	"fmt"
	"log"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"tenfold/dev/environment"
	"tenfold/dev/fake"
	"tenfold/dev/fixture"
	"tenfold/dev/seed"
	"tenfold/internal/app"
	"tenfold/internal/database"
	"tenfold/internal/model"
	"tenfold/internal/services"
	"tenfold/internal/vision"
)

// devServer holds the fakes behind the domain services, for the /dev routes.
type devServer struct {
	pool          *sql.DB
	dependencies  services.Dependencies
	domain        *services.Services
	mailbox       *fake.Mailbox
	pushRecorder  *fake.PushRecorder
	cardProcessor *fake.CardProcessor
}

func main() {
	scratchSuffix := flag.String("scratch-suffix", "", "drop, recreate and use the database whose name is that of DATABASE_URL plus this suffix")
	flag.Parse()
	log.SetOutput(os.Stdout) // The default slog handler writes through package log.
	if err := runServer(*scratchSuffix); err != nil {
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer(scratchSuffix string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	databaseURL, err := environment.GetDatabaseURL(scratchSuffix)
	if err != nil {
		return err
	}
	mediaDirectory := environment.GetProjectPath("server", ".media", databaseURL.Path)
	if scratchSuffix != "" {
		if err := errors.Join(environment.DropDatabase(ctx, databaseURL), os.RemoveAll(mediaDirectory)); err != nil {
			return err
		}
	}
	pool, err := environment.PrepareDatabase(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	server, err := newDevServer(pool, mediaDirectory)
	if err != nil {
		return err
	}
	if err := server.seedEmptyDatabase(ctx); err != nil {
		return err
	}
	config := app.Config{
		DatabaseURL: databaseURL.String(),
		RedisURL:    environment.GetRedisURL(),
		HTTPAddress: cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080"),
	}
	return app.Run(ctx, config, server.domain, server.registerRoutes)
}

func newDevServer(pool *sql.DB, mediaDirectory string) (*devServer, error) {
	if err := os.MkdirAll(mediaDirectory, 0o750); err != nil {
		return nil, err
	}
	db, err := database.Open(pool, time.Now)
	if err != nil {
		return nil, err
	}
	detector, err := vision.NewDetector(environment.GetVisionConfig())
	if err != nil {
		return nil, err
	}
	server := &devServer{
		pool:          pool,
		mailbox:       &fake.Mailbox{},
		pushRecorder:  &fake.PushRecorder{},
		cardProcessor: fake.NewCardProcessor(time.Now),
	}
	server.dependencies = services.Dependencies{
		DB:            db,
		AuthConfig:    environment.AuthConfig,
		MailSender:    server.mailbox,
		ObjectStore:   fake.DirectoryStore{Directory: mediaDirectory},
		NailDetector:  detector,
		CardProcessor: server.cardProcessor,
		PushSender:    server.pushRecorder,
	}
	server.domain = services.New(server.dependencies)
	return server, nil
}

func (s *devServer) seedEmptyDatabase(ctx context.Context) error {
	salonCount, err := database.CountRows[model.Salon](s.domain.DB)
	if err == nil && salonCount == 0 {
		// An interrupt must not leave a partly seeded database.
		seed.CreateSeedData(s.newBuilder(context.WithoutCancel(ctx)))
	}
	return err
}

// newBuilder returns a fixture builder with its own clock, so that it can create history while the server runs.
func (s *devServer) newBuilder(ctx context.Context) *fixture.Builder {
	builder := &fixture.Builder{
		Context:       ctx,
		Clock:         fake.NewClock(time.Now()),
		CardProcessor: s.cardProcessor,
		Fail:          func(err error) { panic(err) },
	}
	db, err := database.Open(s.pool, builder.Clock.Now)
	builder.RequireNoError(err)
	dependencies := s.dependencies
	dependencies.DB = db
	builder.Services = services.New(dependencies)
	return builder
}
