// Package environment supplies the local settings that the dev server, tests and benchmarks share.
package environment

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"runtime"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tenfold/internal/auth"
	"tenfold/internal/database"
	"tenfold/internal/vision"
)

// AuthConfig has a per-IP limit high enough for end-to-end tests, which all come from one address.
var AuthConfig = auth.Config{Secret: "development-only-session-secret", MaxCodesPerIPPerHour: 100_000}

// GetDatabaseURL returns DATABASE_URL or the local default, with nameSuffix appended to the database name.
func GetDatabaseURL(nameSuffix string) (*url.URL, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres:postgres@127.0.0.1:5432/tenfold?sslmode=disable"))
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path += nameSuffix
	return databaseURL, nil
}

// GetRedisURL returns REDIS_URL or the local default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// GetProjectPath returns the absolute path of pathSegments under the repository root.
func GetProjectPath(pathSegments ...string) string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "..", filepath.Join(pathSegments...))
}

// GetVisionConfig returns the paths of the runtime and models that "npm ci" installs.
func GetVisionConfig() vision.Config {
	platformDirectory := map[string]string{"linux": "linux", "darwin": "darwin", "windows": "win32"}[runtime.GOOS]
	architectureDirectory := map[string]string{"amd64": "x64", "arm64": "arm64"}[runtime.GOARCH]
	libraryName := map[string]string{
		"linux":   "libonnxruntime.so.1",
		"darwin":  "libonnxruntime.1.dylib",
		"windows": "onnxruntime.dll",
	}[runtime.GOOS]
	return vision.Config{
		RuntimeLibraryPath: GetProjectPath("node_modules", "onnxruntime-node", "bin", "napi-v6", platformDirectory, architectureDirectory, libraryName),
		ModelDirectory:     GetProjectPath("node_modules", "@mediapipe", "hands"),
	}
}

// PrepareDatabase creates the database of databaseURL when it is missing, migrates it and returns a pool on it.
func PrepareDatabase(ctx context.Context, databaseURL *url.URL) (*sql.DB, error) {
	const undefinedDatabaseCode = "3D000"
	pool, err := database.Connect(ctx, databaseURL.String())
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError && postgresError.Code == undefinedDatabaseCode {
		if err := executeOnServer(ctx, databaseURL, "CREATE DATABASE %s"); err != nil {
			return nil, err
		}
		pool, err = database.Connect(ctx, databaseURL.String())
	}
	if err != nil {
		return nil, err
	}
	return pool, database.Migrate(ctx, pool)
}

// DropDatabase drops the database of databaseURL if it exists.
func DropDatabase(ctx context.Context, databaseURL *url.URL) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnServer runs statementFormat, with the quoted database name for %s, in the server's maintenance database.
func executeOnServer(ctx context.Context, databaseURL *url.URL, statementFormat string) error {
	maintenanceURL := *databaseURL
	maintenanceURL.Path = "/postgres"
	pool, err := database.Connect(ctx, maintenanceURL.String())
	if err != nil {
		return err
	}
	defer pool.Close()
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{strings.TrimPrefix(databaseURL.Path, "/")}.Sanitize())
	if _, err := pool.ExecContext(ctx, statement); err != nil {
		return fmt.Errorf("%s at DATABASE_URL: %w", statement, err)
	}
	return nil
}
