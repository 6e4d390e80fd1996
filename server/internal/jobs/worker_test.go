package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/environment"
	. "tenfold/dev/testserver"
	"tenfold/internal/jobs"
)

// deleteQueueKeys is a flush limited to one queue, because the Redis server can hold a developer's other data.
func deleteQueueKeys(t *testing.T, queueName string) {
	options, err := redis.ParseURL(environment.GetRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	keys, err := client.Keys(t.Context(), "asynq:{"+queueName+"}:*").Result()
	require.NoError(t, err)
	require.NotEmpty(t, keys)
	require.NoError(t, client.Del(t.Context(), keys...).Err())
}

func TestNotificationIsDeliveredAfterRedisLosesQueue(t *testing.T) {
	server, salon, customer := StartWithSalon(t)
	queueName := uuid.NewString()
	// The first task deletes the queue, itself included, instead of delivering anything.
	var hasLostQueue atomic.Bool
	deliveryJob := jobs.Job{Name: "deliver", Interval: time.Second, Run: func(ctx context.Context) error {
		if hasLostQueue.CompareAndSwap(false, true) {
			deleteQueueKeys(t, queueName)
			return nil
		}
		return errors.Join(server.Deliverer.DeliverNotifications(ctx), server.Deliverer.DeliverMail(ctx))
	}}
	server.CreateConfirmedBooking(customer, salon.Service, StartTime.Add(Day))

	worker, err := jobs.StartWorker(environment.GetRedisURL(), queueName, []jobs.Job{deliveryJob})
	require.NoError(t, err)
	defer worker.Stop()

	assert.Eventually(t, func() bool { return len(server.Mailbox.ListMessages(customer.Email)) == 1 }, time.Minute, 50*time.Millisecond)
}
