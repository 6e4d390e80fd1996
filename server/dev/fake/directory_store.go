package fake

import (
	"context"
	"os"
	"path/filepath"
)

// DirectoryStore is a media.ObjectStore with one file per key in an existing directory.
type DirectoryStore struct {
	Directory string
}

// PutObject writes the file of key.
func (d DirectoryStore) PutObject(_ context.Context, key string, content []byte) error {
	return os.WriteFile(filepath.Join(d.Directory, key), content, 0o600)
}

// GetObject reads the file of key.
func (d DirectoryStore) GetObject(_ context.Context, key string) ([]byte, error) {
	return os.ReadFile(filepath.Join(d.Directory, key))
}

// DeleteObject removes the file of key if it exists.
func (d DirectoryStore) DeleteObject(_ context.Context, key string) error {
	return os.RemoveAll(filepath.Join(d.Directory, key))
}
