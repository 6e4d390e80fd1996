package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// slogLogger implements asynq.Logger, so that asynq's messages have the format of the other logs.
type slogLogger struct{}

func (slogLogger) Debug(args ...any) { slog.Debug(fmt.Sprint(args...)) }
func (slogLogger) Info(args ...any)  { slog.Debug(fmt.Sprint(args...)) }
func (slogLogger) Warn(args ...any)  { slog.Warn(fmt.Sprint(args...)) }
func (slogLogger) Error(args ...any) { slog.Error(fmt.Sprint(args...)) }

func (l slogLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
