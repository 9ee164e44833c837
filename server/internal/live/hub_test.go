package live_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"brando/server/internal/live"
	"brando/server/internal/store"
)

func TestSubscriptionsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	hub, userID := live.NewHub(nil, nil), uuid.New()
	var unsubscribe func()
	var err error
	for range 60 {
		_, unsubscribe, err = hub.Subscribe(userID)
		require.NoError(t, err)
	}

	_, _, err = hub.Subscribe(userID)
	require.ErrorAs(t, err, new(*store.RateLimitError))

	unsubscribe()
	_, _, err = hub.Subscribe(userID)
	require.NoError(t, err)
}
