//go:build system

package system_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

const (
	writerCount     = 8
	roundsPerWriter = 100
	slotCapacity    = 2
)

// writer is one customer and the IDs that the server acknowledged to it.
type writer struct {
	customer   *model.User
	client     *Client
	bookingIDs []uuid.UUID
	voucherIDs []uuid.UUID
}

// postUntilDecided repeats one request with one idempotency key while it gets a 5xx, for up to a minute.
func (w *writer) postUntilDecided(path string, body Body) *Response {
	client, deadline := w.client.WithHeader("Idempotency-Key", uuid.NewString()), time.Now().Add(time.Minute)
	for retryTicks := time.Tick(100 * time.Millisecond); ; <-retryTicks {
		if response := client.Post(path, body); response.Status < http.StatusInternalServerError || time.Now().After(deadline) {
			return response
		}
	}
}

// runRound competes with the other writers for one slot, and redeems one voucher.
func (w *writer) runRound(serviceID uuid.UUID, startAt time.Time) {
	if response := w.postUntilDecided("/bookings", Body{"serviceId": serviceID, "startAt": startAt}); response.GetOutcome() == Success {
		w.bookingIDs = append(w.bookingIDs, Decode[openapi.Booking](response).ID)
	}
	if response := w.postUntilDecided("/vouchers", Body{"pointsCost": 500}); response.GetOutcome() == Success {
		w.voucherIDs = append(w.voucherIDs, Decode[openapi.Voucher](response).ID)
	}
}

// runLoadWithFaults flushes Redis, restarts PostgreSQL and kills one instance while the writers run.
func runLoadWithFaults(t *testing.T, d *deployment) []*writer {
	salon := d.CreateSalon(fixture.WithCapacity(slotCapacity), func(row *model.Salon) { row.AutoConfirm = true })
	writers := make([]*writer, writerCount)
	for index := range writers {
		customer := d.CreateCustomer()
		d.GrantPoints(customer, salon, 1000*roundsPerWriter)
		writers[index] = &writer{customer: customer, client: d.SignIn(customer)}
	}
	completedRounds := make(chan struct{}, writerCount*roundsPerWriter)
	var load sync.WaitGroup
	for _, w := range writers {
		load.Go(func() {
			for round := range roundsPerWriter {
				w.runRound(salon.Service.ID, d.GetLocalInstant(salon, 3+round/10, 9+round%10, 0))
				completedRounds <- struct{}{}
			}
		})
	}
	faults := []func(){
		func() { runCommand(t, "redis-cli", "-u", d.redisURL, "flushall") },
		func() { d.postgres.controlServer("restart") },
		func() { require.NoError(t, d.instances[0].Process.Kill()) },
	}
	for _, injectFault := range faults {
		for range cap(completedRounds) / (len(faults) + 1) {
			<-completedRounds
		}
		injectFault()
	}
	load.Wait()
	return writers
}

func TestWriteLoadWithFaults(t *testing.T) {
	d := startDeployment(t)
	writers := runLoadWithFaults(t, d)
	var bookingIDs, voucherIDs []uuid.UUID
	for _, w := range writers {
		bookingIDs, voucherIDs = append(bookingIDs, w.bookingIDs...), append(voucherIDs, w.voucherIDs...)
	}

	t.Run("stores exactly the acknowledged writes", func(t *testing.T) {
		var storedIDs []uuid.UUID
		require.NoError(t, d.DB.Raw("SELECT id FROM bookings UNION ALL SELECT id FROM vouchers").Scan(&storedIDs).Error)
		assert.ElementsMatch(t, slices.Concat(bookingIDs, voucherIDs), storedIDs)
	})
	t.Run("fills each slot exactly to capacity", func(t *testing.T) {
		var occupancies []int
		require.NoError(t, d.DB.Raw("SELECT count(*) FROM bookings GROUP BY start_at").Scan(&occupancies).Error)
		assert.Equal(t, slices.Repeat([]int{slotCapacity}, roundsPerWriter), occupancies)
	})
	t.Run("leaves the ledgers balanced", func(t *testing.T) {
		assert.Equal(t, "Every balance equals its ledger.", d.runAdmin("verify-ledger"))
	})
	t.Run("delivers a confirmation for each booking", func(t *testing.T) {
		for _, w := range writers {
			hasAllMail := func() bool { return len(d.smtpServer.Mailbox.ListMessages(w.customer.Email)) >= len(w.bookingIDs) }
			require.Eventually(t, hasAllMail, 4*time.Minute, time.Second)
		}
	})
}
