//go:build system

package system_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// postgresCluster is a temporary cluster, created with the programs that pg_config locates.
type postgresCluster struct {
	t         *testing.T
	directory string
	port      string
}

func startPostgres(t *testing.T) *postgresCluster {
	// t.TempDir is unreadable to the postgres user.
	cluster := &postgresCluster{t: t, directory: filepath.Join(os.TempDir(), "tenfold-"+uuid.NewString()), port: findFreePort(t)}
	cluster.runProgram("initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8", cluster.directory)
	cluster.controlServer("start")
	t.Cleanup(func() {
		cluster.controlServer("stop")
		require.NoError(t, os.RemoveAll(cluster.directory))
	})
	return cluster
}

func (c *postgresCluster) getURL(databaseName string) string {
	return "postgres://postgres@127.0.0.1:" + c.port + "/" + databaseName + "?sslmode=disable"
}

// controlServer stops in immediate mode, so a restart goes through crash recovery.
func (c *postgresCluster) controlServer(action string) {
	c.runProgram("pg_ctl", action, "--mode=immediate", "--pgdata", c.directory,
		"--log", filepath.Join(c.directory, "server.log"), "--options", "-p "+c.port+" -k "+c.directory)
}

func (c *postgresCluster) runProgram(name string, args ...string) string {
	executable := filepath.Join(runCommand(c.t, "pg_config", "--bindir"), name)
	if os.Geteuid() == 0 { // PostgreSQL refuses to run as root.
		return runCommand(c.t, "runuser", append([]string{"--user=postgres", "--", executable}, args...)...)
	}
	return runCommand(c.t, executable, args...)
}
