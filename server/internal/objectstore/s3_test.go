package objectstore_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/loopback"
	"tenfold/internal/objectstore"
)

func createStoreWithObject(t *testing.T) *objectstore.S3Store {
	store, err := objectstore.NewS3Store(t.Context(), loopback.StartS3Server(t))
	require.NoError(t, err)
	require.NoError(t, store.PutObject(t.Context(), "photo.jpg", []byte("content")))
	return store
}

func TestGetObjectReturnsStoredContent(t *testing.T) {
	content, err := createStoreWithObject(t).GetObject(t.Context(), "photo.jpg")

	require.NoError(t, err)
	assert.Equal(t, "content", string(content))
}

func TestDeleteObjectRemovesContent(t *testing.T) {
	store := createStoreWithObject(t)

	require.NoError(t, store.DeleteObject(t.Context(), "photo.jpg"))

	_, err := store.GetObject(t.Context(), "photo.jpg")
	assert.ErrorContains(t, err, "NoSuchKey")
}

func TestDeleteObjectSucceedsForAbsentKey(t *testing.T) {
	assert.NoError(t, createStoreWithObject(t).DeleteObject(t.Context(), "absent.jpg"))
}

func TestNewS3StoreNamesMissingBucket(t *testing.T) {
	config := loopback.StartS3Server(t)
	config.Bucket = "absent"

	_, err := objectstore.NewS3Store(t.Context(), config)

	assert.ErrorContains(t, err, `S3_BUCKET "absent"`)
}
