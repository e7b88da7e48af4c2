package fetcher

import (
	"bytes"
	"fmt"
	"os"
)

// ReadFile returns the file at path as if documentURL had served it, under the same size limit.
func ReadFile(path, documentURL string, maxSize int64) (Response, error) {
	file, err := os.Open(path)
	if err != nil {
		return Response{}, err
	}
	defer func() { _ = file.Close() }()
	var body bytes.Buffer
	if err := copyLimited(&body, file, maxSize); err != nil {
		return Response{}, fmt.Errorf("%s: %w", path, err)
	}
	return Response{URL: documentURL, Body: body.Bytes()}, nil
}
