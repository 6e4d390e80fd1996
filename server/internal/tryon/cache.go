package tryon

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/sync/singleflight"
)

const cacheLoadTimeout = 10 * time.Second

// cache holds the most recently used values in memory. It checks no ownership.
type cache[Value any] struct {
	values *expirable.LRU[uuid.UUID, Value]
	loads  singleflight.Group
}

// newCache returns a cache of at most maxSize values. With a lifetime of 0 they do not expire.
func newCache[Value any](maxSize int, lifetime time.Duration) *cache[Value] {
	return &cache[Value]{values: expirable.NewLRU[uuid.UUID, Value](maxSize, nil, lifetime)}
}

// getOrLoad returns the value of key, and calls load when it is absent.
// Concurrent callers share that call, so cancelling ctx does not stop it.
func (c *cache[Value]) getOrLoad(ctx context.Context, key uuid.UUID, load func(context.Context) (Value, error)) (Value, error) {
	result, err, _ := c.loads.Do(key.String(), func() (any, error) {
		if value, isCached := c.values.Get(key); isCached {
			return value, nil
		}
		loadContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), cacheLoadTimeout)
		defer cancel()
		value, err := load(loadContext)
		if err == nil {
			c.values.Add(key, value)
		}
		return value, err
	})
	return result.(Value), err
}
