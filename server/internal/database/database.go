// Package database opens and migrates PostgreSQL and holds the query helpers that domain packages share.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"tenfold/migrations"
)

const maxConnectionCount = 20

// Connect returns a verified connection pool for databaseURL.
func Connect(ctx context.Context, databaseURL string) (*sql.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return pool, nil
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	// uuid.UUID binds as a string, for which pgx's binary format takes a slow fallback path.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "uuid",
		OID:   pgtype.UUIDOID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}},
	})
	// The default codec scans timestamptz in the host's time zone.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Open returns a GORM handle on pool. Its NowFunc calls getCurrentTime, and is the only clock of the domain packages.
func Open(pool *sql.DB, getCurrentTime func() time.Time) (*gorm.DB, error) {
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                func() time.Time { return getCurrentTime().UTC().Truncate(time.Microsecond) },
		Logger:                 logger.Discard, // The default logger prints bound values, which include codes.
		SkipDefaultTransaction: true,
		TranslateError:         true,
		QueryFields:            true,
		CreateBatchSize:        1000,
	})
}

// Migrate applies pending migrations under an advisory lock, so that instances can start concurrently.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration locker: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// Ping returns an error when PostgreSQL is unreachable.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// IsDataException reports whether PostgreSQL refused a value, such as text with a NUL byte or a date out of range.
func IsDataException(err error) bool {
	const dataExceptionClass = "22"
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && strings.HasPrefix(postgresError.Code, dataExceptionClass)
}
