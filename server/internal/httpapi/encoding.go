package httpapi

import (
	"bytes"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"time"

	sonic "github.com/bytedance/sonic/encoder"
	"github.com/cespare/xxhash/v2"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzip"
)

const (
	jsonCacheControl = "public, max-age=5"
	timestampLayout  = "2006-01-02T15:04:05.000Z"
	// Compression is most of a page's processor time. Level 5 takes twice as long for a tenth fewer bytes.
	gzipLevel = 2
)

// encodedResponse is a JSON body in its transfer form, so that a cached one is not compressed again.
type encodedResponse struct {
	body      []byte
	etag      string
	isGzipped bool
}

// responseEncoder holds the buffers and compression tables that are too large to allocate per response.
type responseEncoder struct {
	plain      []byte
	compressed bytes.Buffer
	gzipWriter *gzip.Writer
}

var responseEncoders = sync.Pool{New: func() any {
	// The only error is an invalid level.
	gzipWriter, _ := gzip.NewWriterLevel(nil, gzipLevel)
	return &responseEncoder{gzipWriter: gzipWriter}
}}

func encodeResponse(value any, useGzip bool) (encodedResponse, error) {
	encoder := responseEncoders.Get().(*responseEncoder)
	defer responseEncoders.Put(encoder)

	encoder.plain = encoder.plain[:0]
	// encoding/json decodes each Cyrillic character to validate it, which PostgreSQL has done already.
	// sonic copies strings instead, and leaves the angle brackets of bodyHtml unescaped.
	if err := sonic.EncodeInto(&encoder.plain, value, 0); err != nil {
		return encodedResponse{}, fmt.Errorf("encode JSON: %w", err)
	}
	body := encoder.plain
	// The tag is weak because the plain and the gzipped form share it.
	etag := fmt.Sprintf(`W/"%016x"`, xxhash.Sum64(body))

	if useGzip {
		var err error
		if body, err = encoder.compress(body); err != nil {
			return encodedResponse{}, fmt.Errorf("compress JSON: %w", err)
		}
	}
	return encodedResponse{body: bytes.Clone(body), etag: etag, isGzipped: useGzip}, nil
}

func (e *responseEncoder) compress(plain []byte) ([]byte, error) {
	e.compressed.Reset()
	e.gzipWriter.Reset(&e.compressed)
	if _, err := e.gzipWriter.Write(plain); err != nil {
		return nil, err
	}
	err := e.gzipWriter.Close()
	return e.compressed.Bytes(), err
}

func writeResponse(c *gin.Context, response encodedResponse) {
	c.Header("Cache-Control", jsonCacheControl)
	c.Header("ETag", response.etag)
	c.Writer.Header().Add("Vary", "Accept-Encoding")
	if matchesETag(c.Request, response.etag) {
		c.Status(http.StatusNotModified)
		return
	}
	if response.isGzipped {
		c.Header("Content-Encoding", "gzip")
	}
	c.Data(http.StatusOK, "application/json; charset=utf-8", response.body)
}

// matchesETag evaluates If-None-Match with the weak comparison of RFC 9110.
func matchesETag(request *http.Request, etag string) bool {
	for _, candidate := range splitList(request.Header.Values("If-None-Match")) {
		if candidate == "*" || strings.TrimPrefix(candidate, "W/") == strings.TrimPrefix(etag, "W/") {
			return true
		}
	}
	return false
}

func acceptsGzip(request *http.Request) bool {
	for _, entry := range splitList(request.Header.Values("Accept-Encoding")) {
		coding, parameter, _ := strings.Cut(strings.ToLower(entry), ";")
		if strings.TrimSpace(coding) == "gzip" {
			quality, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
			return err != nil || quality > 0
		}
	}
	return false
}

// splitList returns the non-empty items of comma-separated values, without surrounding white space.
func splitList(values []string) []string {
	var items []string
	for _, value := range values {
		for item := range strings.SplitSeq(value, ",") {
			if item = strings.TrimSpace(item); item != "" {
				items = append(items, item)
			}
		}
	}
	return items
}

func formatTimestamp(instant time.Time) string {
	return instant.UTC().Format(timestampLayout)
}
