package media

import (
	"strconv"

	"hortai/server/internal/store"
)

// ContentType is the media type of every served image.
const ContentType = "image/jpeg"

// The widths, in pixels, at which images are served.
const (
	WidthLogo      = 120
	WidthThumbnail = 240
	WidthLead      = 720
	WidthZoom      = 1280
)

// variant is the encoding of one width.
type variant struct {
	maxHeight   int
	jpegQuality int
}

// Logos have sharp edges and need a high quality. The two large widths leave room for tall infographics.
var variantsByWidth = map[int]variant{
	WidthLogo:      {maxHeight: 120, jpegQuality: 92},
	WidthThumbnail: {maxHeight: 360, jpegQuality: 72},
	WidthLead:      {maxHeight: 2880, jpegQuality: 72},
	WidthZoom:      {maxHeight: 5120, jpegQuality: 78},
}

// IsSupportedWidth reports whether images are served at width.
func IsSupportedWidth(width int) bool {
	_, isSupported := variantsByWidth[width]
	return isSupported
}

// FormatPath returns the path and query under which the API serves image id at width.
func FormatPath(id string, width int) string {
	return store.MediaPathPrefix + id + "?width=" + strconv.Itoa(width)
}
