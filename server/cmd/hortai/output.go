package main

import (
	"encoding/json"
	"io"
)

// writeJSON writes value for a person to read: indented, and with its HTML unescaped.
func writeJSON(output io.Writer, value any) error {
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(value)
}
