package store

import (
	"crypto/sha256"
	"encoding/base32"
	"fmt"
)

// idLength characters carry 100 bits.
const idLength = 20

// Lower case only, because ids become file names on case-insensitive file systems too.
var idEncoding = base32.NewEncoding("abcdefghijklmnopqrstuvwxyz234567")

// DeriveID returns a URL-safe hash of parts. Stored ids and keys depend on it, so it must never change.
func DeriveID(parts ...string) string {
	var input []byte
	for _, part := range parts {
		input = fmt.Appendf(input, "%d:%s", len(part), part)
	}
	digest := sha256.Sum256(input)
	return idEncoding.EncodeToString(digest[:])[:idLength]
}
