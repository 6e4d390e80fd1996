package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/internal/realtime"
)

func TestSlowSubscriberOverflowsWithoutBlockingOthers(t *testing.T) {
	hub, topics := realtime.NewHub(""), []uuid.UUID{uuid.New()}
	hasOverflowed := false
	hub.Subscribe(t.Context(), topics, func() { hasOverflowed = true })
	readerEvents := hub.Subscribe(t.Context(), topics, t.Fail)

	for range 100 {
		require.NoError(t, hub.HandleBacklog(t.Context(), "", nil))
		require.Equal(t, realtime.Connected, (<-readerEvents).Type)
	}

	assert.True(t, hasOverflowed)
}
