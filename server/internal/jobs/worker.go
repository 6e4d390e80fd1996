package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	jobTimeout = 5 * time.Minute
	// uniqueLockTTL bounds how long a task that a crashed instance held can block the next run of its job.
	uniqueLockTTL = 30 * time.Second
)

// Worker schedules and runs jobs.
type Worker struct {
	scheduler *asynq.Scheduler
	server    *asynq.Server
}

// StartWorker runs jobs from queueName until Stop. Instances that share a database must share queueName.
func StartWorker(redisURL, queueName string, jobs []Job) (*Worker, error) {
	parsedURL, err := redis.ParseURL(redisURL) // asynq's own parser drops the user name.
	if err != nil {
		return nil, errors.New("REDIS_URL is not a redis:// or rediss:// URL") // err can quote the password.
	}
	redisOptions := asynq.RedisClientOpt{
		Network:   parsedURL.Network,
		Addr:      parsedURL.Addr,
		Username:  parsedURL.Username,
		Password:  parsedURL.Password,
		DB:        parsedURL.DB,
		TLSConfig: parsedURL.TLSConfig,
	}
	worker := &Worker{
		scheduler: asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{Logger: slogLogger{}}),
		server: asynq.NewServer(redisOptions, asynq.Config{
			Concurrency: 6,
			Queues:      map[string]int{queueName: 1},
			Logger:      slogLogger{},
		}),
	}
	if err := worker.server.Ping(); err != nil {
		return nil, fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	handlers := asynq.NewServeMux()
	for _, job := range jobs {
		handlers.HandleFunc(job.Name, job.handleTask)
		_, err := worker.scheduler.Register("@every "+job.Interval.String(), asynq.NewTask(job.Name, nil),
			asynq.Queue(queueName), asynq.MaxRetry(0), asynq.Timeout(jobTimeout), asynq.Unique(uniqueLockTTL))
		if err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	return worker, errors.Join(worker.server.Start(handlers), worker.scheduler.Start())
}

// Stop ends scheduling and waits for the running jobs.
func (w *Worker) Stop() {
	w.scheduler.Shutdown()
	w.server.Shutdown()
}

// handleTask logs a failure and reports success. The next scheduled run is the retry,
// and a failed task would block that run for uniqueLockTTL.
func (j Job) handleTask(ctx context.Context, _ *asynq.Task) error {
	if err := j.Run(ctx); err != nil {
		slog.ErrorContext(ctx, "job failed", "job", j.Name, "error", err)
	}
	return nil
}
