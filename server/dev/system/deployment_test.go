//go:build system

// Package system_test runs the production binaries against a PostgreSQL cluster and a Redis server of their own,
// which the tests can restart and flush, and against SMTP and S3-compatible servers on loopback.
package system_test

import (
	"context"
	"encoding/json"
	"net"
	"net/http"
	"net/http/httputil"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tenfold/dev/environment"
	"tenfold/dev/loopback"
	. "tenfold/dev/testserver"
	"tenfold/internal/apperror"
	"tenfold/internal/services"
)

const sessionSecret = "q3Zr8vN1xT6mK0pWc5YhJ9dLs2GfB7aE"

// deployment is two server processes behind a round-robin proxy, which the clients of Server call.
type deployment struct {
	*Server
	t               *testing.T
	postgres        *postgresCluster
	redisURL        string
	smtpServer      *loopback.SMTPServer
	outputDirectory string
	instances       []*exec.Cmd
}

func startDeployment(t *testing.T) *deployment {
	d := &deployment{t: t, postgres: startPostgres(t), smtpServer: loopback.StartSMTPServer(t), outputDirectory: t.TempDir()}
	runCommand(t, "go", "build", "-o", d.outputDirectory, "tenfold/cmd/...")
	redisPort := findFreePort(t)
	d.startListener(redisPort, "redis-server", "--bind", "127.0.0.1", "--port", redisPort, "--save", "")
	d.redisURL = "redis://127.0.0.1:" + redisPort
	d.setServerVariables()

	ports := []string{findFreePort(t), findFreePort(t)}
	for _, port := range ports {
		t.Setenv("HTTP_ADDRESS", "127.0.0.1:"+port)
		t.Setenv("METRICS_ADDRESS", "127.0.0.1:"+findFreePort(t))
		d.instances = append(d.instances, d.startListener(port, filepath.Join(d.outputDirectory, "server")))
	}
	d.Server = StartOnDatabase(t, d.postgres.getURL("postgres"), func(dependencies *services.Dependencies) {
		dependencies.AuthConfig.Secret = sessionSecret
	})
	d.Clock.Set(time.Now())
	d.Handler = newRoundRobinProxy(ports)
	return d
}

func (d *deployment) setServerVariables() {
	s3Config, visionConfig := loopback.StartS3Server(d.t), environment.GetVisionConfig()
	for name, value := range map[string]string{
		"DATABASE_URL":         d.postgres.getURL("postgres"),
		"REDIS_URL":            d.redisURL,
		"SESSION_SECRET":       sessionSecret,
		"SMTP_HOST":            d.smtpServer.Config.Host,
		"SMTP_PORT":            strconv.Itoa(d.smtpServer.Config.Port),
		"SMTP_TLS":             d.smtpServer.Config.TLS,
		"SMTP_FROM":            d.smtpServer.Config.From,
		"S3_BUCKET":            s3Config.Bucket,
		"S3_ENDPOINT":          s3Config.Endpoint,
		"ONNX_RUNTIME_PATH":    visionConfig.RuntimeLibraryPath,
		"HAND_MODEL_DIRECTORY": visionConfig.ModelDirectory,
	} {
		d.t.Setenv(name, value)
	}
}

func (d *deployment) runAdmin(args ...string) string {
	return runCommand(d.t, filepath.Join(d.outputDirectory, "admin"), args...)
}

func (d *deployment) getLogPath() string {
	return filepath.Join(d.outputDirectory, "stderr.log")
}

// startListener starts a process that is killed when the test ends, and waits until it accepts connections on port.
func (d *deployment) startListener(port, executable string, args ...string) *exec.Cmd {
	logFile, err := os.OpenFile(d.getLogPath(), os.O_CREATE|os.O_APPEND|os.O_WRONLY, 0o600)
	require.NoError(d.t, err)
	defer logFile.Close()
	process := exec.CommandContext(d.t.Context(), executable, args...)
	process.Stderr = logFile
	require.NoError(d.t, process.Start())
	d.t.Cleanup(func() { _ = process.Wait() })
	require.Eventually(d.t, func() bool {
		connection, err := new(net.Dialer).DialContext(d.t.Context(), "tcp", "127.0.0.1:"+port)
		return err == nil && connection.Close() == nil
	}, time.Minute, 50*time.Millisecond, "%s did not listen on port %s", executable, port)
	return process
}

func newRoundRobinProxy(ports []string) http.Handler {
	var requestCount atomic.Int64
	return &httputil.ReverseProxy{
		Rewrite: func(request *httputil.ProxyRequest) {
			request.SetURL(&url.URL{Scheme: "http", Host: "127.0.0.1:" + ports[int(requestCount.Add(1))%len(ports)]})
		},
		ErrorHandler: func(writer http.ResponseWriter, _ *http.Request, _ error) {
			writer.Header().Set("Content-Type", "application/json")
			writer.WriteHeader(http.StatusBadGateway)
			_ = json.NewEncoder(writer).Encode(apperror.ErrServiceUnavailable)
		},
	}
}

func findFreePort(t *testing.T) string {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

// runCommand also works in a cleanup function, where the test's context has ended.
func runCommand(t *testing.T, executable string, args ...string) string {
	output, err := exec.CommandContext(context.WithoutCancel(t.Context()), executable, args...).CombinedOutput()
	require.NoError(t, err, "%s: %s", executable, output)
	return strings.TrimSpace(string(output))
}
