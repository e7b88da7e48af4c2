package media

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"io/fs"
	"net/url"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// S3Config locates an existing bucket on an S3-compatible service.
type S3Config struct {
	// Endpoint is a URL such as https://s3.example.org.
	Endpoint  string
	Region    string
	Bucket    string
	AccessKey string
	SecretKey string
}

type s3Storage struct {
	client *minio.Client
	bucket string
}

// NewS3Storage returns a Storage in the bucket of config, after verifying that the bucket is accessible.
func NewS3Storage(ctx context.Context, config S3Config) (Storage, error) {
	endpoint, err := url.Parse(config.Endpoint)
	if err != nil || !isOriginURL(endpoint) {
		return nil, fmt.Errorf("S3_ENDPOINT must be an http or https URL without a path, not %q", config.Endpoint)
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:  credentials.NewStaticV4(config.AccessKey, config.SecretKey, ""),
		Secure: endpoint.Scheme == "https",
		Region: config.Region,
		// A reader is waiting for the image, so an outage must show soon.
		MaxRetries: 3,
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client: %w", err)
	}
	exists, err := client.BucketExists(ctx, config.Bucket)
	if err != nil {
		return nil, fmt.Errorf("access S3 bucket %q at %s: %w", config.Bucket, config.Endpoint, err)
	}
	if !exists {
		return nil, fmt.Errorf("S3 bucket %q does not exist at %s", config.Bucket, config.Endpoint)
	}
	return s3Storage{client: client, bucket: config.Bucket}, nil
}

func isOriginURL(endpoint *url.URL) bool {
	return (endpoint.Scheme == "http" || endpoint.Scheme == "https") && endpoint.Host != "" &&
		(endpoint.Path == "" || endpoint.Path == "/")
}

func (s s3Storage) ReadFile(ctx context.Context, name string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, s.bucket, name, minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	defer func() { _ = object.Close() }()
	// The request is sent by the first read.
	content, err := io.ReadAll(object)
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		return nil, fs.ErrNotExist
	}
	return content, err
}

func (s s3Storage) WriteFile(ctx context.Context, name string, content []byte) error {
	_, err := s.client.PutObject(ctx, s.bucket, name, bytes.NewReader(content), int64(len(content)),
		minio.PutObjectOptions{ContentType: ContentType})
	return err
}

func (s s3Storage) DeleteFile(ctx context.Context, name string) error {
	return s.client.RemoveObject(ctx, s.bucket, name, minio.RemoveObjectOptions{})
}
