package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// Storage keeps encoded images under slash-separated names.
type Storage interface {
	// ReadFile returns an error that matches fs.ErrNotExist if name is absent.
	ReadFile(ctx context.Context, name string) ([]byte, error)
	// WriteFile stores content atomically: a reader never sees a part of it.
	WriteFile(ctx context.Context, name string, content []byte) error
	// DeleteFile succeeds if name is absent.
	DeleteFile(ctx context.Context, name string) error
}

const directoryPermissions = 0o750

type directoryStorage struct {
	root string
}

// NewDirectoryStorage returns a Storage in the directory root, which it creates.
func NewDirectoryStorage(root string) (Storage, error) {
	if err := os.MkdirAll(root, directoryPermissions); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	return directoryStorage{root: root}, nil
}

func (s directoryStorage) ReadFile(_ context.Context, name string) ([]byte, error) {
	return fs.ReadFile(os.DirFS(s.root), name)
}

func (s directoryStorage) WriteFile(_ context.Context, name string, content []byte) error {
	path := filepath.Join(s.root, name)
	if err := os.MkdirAll(filepath.Dir(path), directoryPermissions); err != nil {
		return err
	}
	file, err := os.CreateTemp(filepath.Dir(path), "*.tmp")
	if err != nil {
		return err
	}
	defer func() { _ = os.Remove(file.Name()) }()
	_, err = file.Write(content)
	// Clients cache an image for ever, so a power failure must not leave a truncated file under its name.
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return err
	}
	return os.Rename(file.Name(), path)
}

func (s directoryStorage) DeleteFile(_ context.Context, name string) error {
	if err := os.Remove(filepath.Join(s.root, name)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
