// Package testserver runs the real router and domain services for one test, on an isolated database,
// with a fake clock and fake external services.
package testserver

import (
	"context"
	"image"
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenfold/dev/environment"
	"tenfold/dev/fake"
	"tenfold/dev/fixture"
	"tenfold/internal/database"
	"tenfold/internal/httpapi"
	"tenfold/internal/jobs"
	"tenfold/internal/model"
	"tenfold/internal/nail"
	"tenfold/internal/realtime"
	"tenfold/internal/services"
	"tenfold/internal/vision"
)

// maxConnectionCount keeps parallel test packages within PostgreSQL's default limit of 100 connections.
const maxConnectionCount = 8

// Day is 24 hours.
const Day = 24 * time.Hour

// StartTime is the initial time of each test: Monday 2027-06-07, 09:00 in the default salon's time zone.
var StartTime = time.Date(2027, time.June, 7, 14, 0, 0, 0, time.UTC)

// Server is the system under test. Its embedded Builder creates the starting state.
type Server struct {
	*fixture.Builder
	DatabaseURL  string
	Mailbox      *fake.Mailbox
	PushRecorder *fake.PushRecorder
	ObjectStore  fake.DirectoryStore
	// Handler receives the requests of each Client.
	Handler http.Handler

	t testing.TB
}

// Start returns a Server that lasts until the test ends. Each of modifiers can replace a dependency.
func Start(t testing.TB, modifiers ...func(*services.Dependencies)) *Server {
	t.Helper()
	return StartOnDatabase(t, createDatabase(t), modifiers...)
}

// StartOnDatabase is Start on the migrated database at databaseURL.
func StartOnDatabase(t testing.TB, databaseURL string, modifiers ...func(*services.Dependencies)) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	clock := fake.NewClock(StartTime)
	server := &Server{
		Builder: &fixture.Builder{
			Context:       t.Context(),
			Clock:         clock,
			CardProcessor: fake.NewCardProcessor(clock.Now),
			Fail:          func(err error) { require.NoError(t, err) },
		},
		DatabaseURL:  databaseURL,
		Mailbox:      &fake.Mailbox{},
		PushRecorder: &fake.PushRecorder{},
		ObjectStore:  fake.DirectoryStore{Directory: t.TempDir()},
		t:            t,
	}
	dependencies := services.Dependencies{
		DB:            openDatabase(t, server.DatabaseURL, clock),
		AuthConfig:    environment.AuthConfig,
		MailSender:    server.Mailbox,
		ObjectStore:   server.ObjectStore,
		NailDetector:  lazyDetector{},
		CardProcessor: server.CardProcessor,
		PushSender:    server.PushRecorder,
	}
	for _, modify := range modifiers {
		modify(&dependencies)
	}
	server.Services = services.New(dependencies)

	router, err := httpapi.NewRouter(server.Services, realtime.NewHub(server.DatabaseURL), nil)
	require.NoError(t, err)
	server.Handler = router
	return server
}

// StartWithSalon is Start with one salon, edited by modifiers, and one customer.
func StartWithSalon(t testing.TB, modifiers ...func(*model.Salon)) (*Server, *fixture.Salon, *model.User) {
	t.Helper()
	server := Start(t)
	return server, server.CreateSalon(modifiers...), server.CreateCustomer()
}

// RunJobs runs every periodic job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	for _, job := range jobs.ListJobs(s.Services) {
		require.NoError(s.t, job.Run(s.Context), job.Name)
	}
}

func openDatabase(t testing.TB, databaseURL string, clock *fake.Clock) *gorm.DB {
	t.Helper()
	pool, err := database.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	pool.SetMaxOpenConns(maxConnectionCount)
	db, err := database.Open(pool, clock.Now)
	require.NoError(t, err)
	return db
}

var loadDetector = sync.OnceValues(func() (*vision.Detector, error) {
	return vision.NewDetector(environment.GetVisionConfig())
})

// lazyDetector loads the real models once per process, on the first detection.
type lazyDetector struct{}

func (lazyDetector) DetectNails(ctx context.Context, photo *image.RGBA) ([]nail.Box, error) {
	detector, err := loadDetector()
	if err != nil {
		return nil, err
	}
	return detector.DetectNails(ctx, photo)
}
