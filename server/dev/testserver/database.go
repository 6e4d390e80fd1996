package testserver

import (
	"context"
	"database/sql"
	"net/url"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"tenfold/dev/environment"
	"tenfold/internal/database"
	"tenfold/migrations"
)

// createDatabase returns the URL of a migrated database for one test, cloned from a shared template.
func createDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := environment.GetDatabaseURL("")
	require.NoError(t, err)
	server, err := pgx.ParseConfig(serverURL.String())
	require.NoError(t, err)
	instance := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  url.QueryEscape(server.Password),
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: url.QueryEscape(server.Password)},
		ForceTerminateConnections: true,
	}, templateMigrator{})
	return instance.URL()
}

// templateMigrator implements pgtestdb.Migrator with the production migration code.
type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
