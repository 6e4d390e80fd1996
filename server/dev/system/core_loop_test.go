//go:build system

package system_test

import (
	"errors"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/environment"
	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/openapi"
)

func (d *deployment) signInByMail(email string) *Client {
	client := d.NewAnonymousClient()
	client.Post("/auth/code", Body{"email": email}).RequireSuccess()
	code := regexp.MustCompile(`Subject: (\d{6})`).FindStringSubmatch(d.smtpServer.GetLatestMessage(email))[1]
	session := Decode[openapi.Session](client.Post("/auth/verify", Body{"email": email, "code": code}))
	return client.WithHeader("Authorization", "Bearer "+session.Token)
}

// runCoreLoop imports a salon, then books, checks in, earns, redeems and spends, and returns the last checkout.
func (d *deployment) runCoreLoop() openapi.Checkout {
	d.runAdmin("import-salons", environment.GetProjectPath("docs", "salons.example.csv"))
	d.runAdmin("link-staff", "linh@example.com", "atx-001")
	staff, customer := d.signInByMail("linh@example.com"), d.signInByMail("maya@example.com")
	staff.Patch("/staff/salon", Body{"hours": fixture.BuildDailyHours(0, 24)}).RequireSuccess()
	service := Decode[openapi.Service](staff.Post("/staff/services", Body{"name": "Dip powder", "durationMin": 60, "priceCents": 5000}))

	bookingBody := Body{"serviceId": service.ID, "startAt": time.Now().Add(Day).Truncate(time.Hour)}
	staff.PostAction("/staff/bookings/%s/confirm", Decode[openapi.Booking](customer.Post("/bookings", bookingBody)).ID).RequireSuccess()
	visit := Decode[openapi.Visit](customer.Post("/visits", Body{"code": Decode[openapi.CheckinCode](staff.Get("/staff/checkin-code")).Code}))
	staff.Post("/staff/checkouts", Body{"billCents": 5000, "visitId": visit.ID}).RequireSuccess()
	voucher := Decode[openapi.Voucher](customer.Post("/vouchers", Body{"pointsCost": 500}))
	return Decode[openapi.Checkout](staff.Post("/staff/checkouts", Body{"billCents": 5000, "voucherCode": voucher.Code}))
}

func TestCoreLoopEndsWithVoucherApplied(t *testing.T) {
	assert.Equal(t, 4500, startDeployment(t).runCoreLoop().DueCents)
}

func TestTryOnResultIsServedFromObjectStore(t *testing.T) {
	customer := startDeployment(t).signInByMail("maya@example.com")
	photo, err := fixture.ReadSampleHand("tan")
	require.NoError(t, err)

	tryOn := Decode[openapi.TryOn](customer.Post("/tryons", Body{
		"mediaId": Decode[openapi.Media](customer.Upload("hand", photo)).ID, "designId": customer.ListAllIDs("/designs")[0],
		"shape": "almond", "length": "medium",
	}))

	assert.Len(t, tryOn.NailBoxes, 5)
	assert.Equal(t, "image/jpeg", http.DetectContentType(customer.Get("%s", tryOn.ResultURL).Body))
}

func TestLogHoldsNoAddressOrToken(t *testing.T) {
	d := startDeployment(t)
	d.runCoreLoop()

	logText, err := os.ReadFile(d.getLogPath())

	require.NoError(t, err)
	require.Contains(t, string(logText), "POST /auth/verify")
	assert.NotRegexp(t, `@example\.com|eyJ`, string(logText))
}

func TestMetricsAreServedOnlyOnMetricsAddress(t *testing.T) {
	d := startDeployment(t)
	for range d.instances {
		require.Equal(t, "not_found", d.NewAnonymousClient().Get("/metrics").GetOutcome())
	}
	_, metricsPort, _ := strings.Cut(os.Getenv("METRICS_ADDRESS"), ":")

	d.Handler = newRoundRobinProxy([]string{metricsPort})

	assert.Contains(t, string(d.NewAnonymousClient().Get("/metrics").Body), "tenfold_http_request_duration_seconds_count")
}

func TestServerExitsCleanlyOnSIGTERM(t *testing.T) {
	instance := startDeployment(t).instances[0]

	require.NoError(t, instance.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, instance.Wait())
}

func TestDumpRestoresWhole(t *testing.T) {
	d := startDeployment(t)
	d.runCoreLoop()
	for _, instance := range d.instances {
		require.NoError(t, errors.Join(instance.Process.Signal(syscall.SIGTERM), instance.Wait()))
	}
	listDumpLines := func(databaseName string) []string {
		lines := strings.Split(d.postgres.runProgram("pg_dump", d.postgres.getURL(databaseName)), "\n")
		// pg_dump's \restrict and \unrestrict lines hold a random key.
		return slices.DeleteFunc(lines, func(line string) bool { return strings.Contains(line, "restrict ") })
	}
	dumpPath := filepath.Join(d.postgres.directory, "backup.dump")

	d.postgres.runProgram("pg_dump", "--format=custom", "--file", dumpPath, d.postgres.getURL("postgres"))
	require.NoError(t, d.DB.Exec("CREATE DATABASE restored").Error)
	d.postgres.runProgram("pg_restore", "--exit-on-error", "--dbname", d.postgres.getURL("restored"), dumpPath)

	assert.Equal(t, listDumpLines("postgres"), listDumpLines("restored"))
}
