// Package app runs the HTTP API, the metrics endpoint, the live event hub and the job worker as one process.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"tenfold/internal/httpapi"
	"tenfold/internal/jobs"
	"tenfold/internal/realtime"
	"tenfold/internal/services"
)

const shutdownTimeout = 20 * time.Second

// Config holds the settings that every entry point shares. An empty MetricsAddress disables the metrics endpoint.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,required,notEmpty"`
	RedisURL       string   `env:"REDIS_URL,required,notEmpty"`
	HTTPAddress    string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress string   `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// Run serves until ctx ends or a listener fails, then finishes the running requests and jobs.
// routerOptions can add routes and middleware to the API's router.
func Run(ctx context.Context, config Config, domain *services.Services, routerOptions ...gin.OptionFunc) error {
	hub := realtime.NewHub(config.DatabaseURL)
	router, err := httpapi.NewRouter(domain, hub, config.TrustedProxies, routerOptions...)
	if err != nil {
		return err
	}
	// The queue has the database's name, so that deployments which share a Redis server run only their own jobs.
	worker, err := jobs.StartWorker(config.RedisURL, domain.DB.Migrator().CurrentDatabase(), jobs.ListJobs(domain))
	if err != nil {
		return err
	}
	defer worker.Stop()

	group, ctx := errgroup.WithContext(ctx)
	go hub.Listen(ctx)
	group.Go(func() error { return serveHTTP(ctx, "HTTP_ADDRESS", config.HTTPAddress, router) })
	if config.MetricsAddress != "" {
		group.Go(func() error { return serveHTTP(ctx, "METRICS_ADDRESS", config.MetricsAddress, promhttp.Handler()) })
	}
	return group.Wait()
}

func serveHTTP(ctx context.Context, variableName, address string, handler http.Handler) error {
	server := &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       30 * time.Second,
		WriteTimeout:      45 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
	listenError := make(chan error, 1)
	go func() { listenError <- server.ListenAndServe() }()
	slog.InfoContext(ctx, "listening", variableName, address)

	select {
	case err := <-listenError:
		return fmt.Errorf("listen on %s: %w", variableName, err)
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
