package media

import (
	"io/fs"
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const fileName = "ab/abc-240.jpg"

func startS3Server(t *testing.T) (*httptest.Server, S3Config) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return server, S3Config{Endpoint: server.URL, Region: "us-east-1", Bucket: "media", AccessKey: "test", SecretKey: "test"}
}

func createStorages(t *testing.T) map[string]Storage {
	t.Helper()
	inDirectory, err := NewDirectoryStorage(t.TempDir())
	require.NoError(t, err)
	_, config := startS3Server(t)
	inS3, err := NewS3Storage(t.Context(), config)
	require.NoError(t, err)
	return map[string]Storage{"directory": inDirectory, "S3": inS3}
}

func TestStorageReturnsTheLastWrittenContent(t *testing.T) {
	for name, storage := range createStorages(t) {
		t.Run(name, func(t *testing.T) {
			require.NoError(t, storage.WriteFile(t.Context(), fileName, []byte("first")))
			require.NoError(t, storage.WriteFile(t.Context(), fileName, []byte("second")))

			actual, err := storage.ReadFile(t.Context(), fileName)

			require.NoError(t, err)
			assert.Equal(t, "second", string(actual))
		})
	}
}

func TestStorageReportsADeletedFileAsAbsent(t *testing.T) {
	for name, storage := range createStorages(t) {
		t.Run(name, func(t *testing.T) {
			require.NoError(t, storage.WriteFile(t.Context(), fileName, []byte("content")))
			require.NoError(t, storage.DeleteFile(t.Context(), fileName))

			_, err := storage.ReadFile(t.Context(), fileName)

			assert.ErrorIs(t, err, fs.ErrNotExist)
		})
	}
}

func TestStorageDeletesAnAbsentFileWithoutError(t *testing.T) {
	for name, storage := range createStorages(t) {
		t.Run(name, func(t *testing.T) {
			assert.NoError(t, storage.DeleteFile(t.Context(), fileName))
		})
	}
}

func TestS3StorageDoesNotReportAnOutageAsAnAbsentFile(t *testing.T) {
	server, config := startS3Server(t)
	storage, err := NewS3Storage(t.Context(), config)
	require.NoError(t, err)
	server.Close()

	_, err = storage.ReadFile(t.Context(), fileName)

	require.Error(t, err)
	assert.NotErrorIs(t, err, fs.ErrNotExist)
}

func TestNewS3StorageNamesAMissingBucket(t *testing.T) {
	_, config := startS3Server(t)
	config.Bucket = "other"

	_, err := NewS3Storage(t.Context(), config)

	assert.ErrorContains(t, err, `bucket "other" does not exist`)
}

func TestNewS3StorageNamesAMalformedEndpoint(t *testing.T) {
	_, err := NewS3Storage(t.Context(), S3Config{Endpoint: "s3.example", Bucket: "media"})

	assert.ErrorContains(t, err, "S3_ENDPOINT must be")
}
