package fetcher

import (
	"fmt"
	"net/http"
	"os"
	"sync"
)

// Parsing takes many times a document's size in memory, so the feeds and pages that callers hold
// at once are limited to documentBudget bytes. A larger document is held alone.
const (
	documentBudget = 4 << 20
	// minDocumentWeight also limits their number.
	minDocumentWeight = documentBudget / 32
)

// fetchDocument downloads to a temporary file, and loads the file when the budget has room. A slow
// or hanging download therefore takes no memory and no part of the budget.
func (f *Fetcher) fetchDocument(client *http.Client, request *http.Request, maxSize int64) (Response, error) {
	file, err := os.CreateTemp("", "hortai-download-")
	if err != nil {
		return Response{}, fmt.Errorf("create download file: %w", err)
	}
	// A killed process leaves no file behind on the systems that can remove an open one.
	_ = os.Remove(file.Name())
	defer func() {
		_ = file.Close()
		_ = os.Remove(file.Name())
	}()
	response, err := sendRequest(client, request, maxSize, file)
	if err != nil || response.IsNotModified {
		return response, err
	}
	info, err := file.Stat()
	if err != nil {
		return Response{}, fmt.Errorf("read size of download file: %w", err)
	}

	weight := min(max(info.Size(), minDocumentWeight), documentBudget)
	if err := f.documentBytes.Acquire(request.Context(), weight); err != nil {
		return Response{}, fmt.Errorf("load %s: %w: %w", request.URL.Redacted(), ErrOverloaded, err)
	}
	response.release = sync.OnceFunc(func() { f.documentBytes.Release(weight) })
	response.Body = make([]byte, info.Size())
	if _, err := file.ReadAt(response.Body, 0); err != nil {
		response.Release()
		return Response{}, fmt.Errorf("read download file: %w", err)
	}
	return response, nil
}

// Release lets other feeds and pages be loaded. Call it when the work on Body is done.
func (r Response) Release() {
	if r.release != nil {
		r.release()
	}
}
