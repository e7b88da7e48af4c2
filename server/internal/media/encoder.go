package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"maps"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder; imaging registers the others.
	"golang.org/x/sync/semaphore"
)

const (
	maxPixelCount = 25_000_000
	// maxSideLength bounds the per-row and per-column tables of the resampler.
	maxSideLength = 30_000
	// Artwork lighter than this, on a scale of 0 to 255, would vanish on white.
	lightArtworkLuminance = 215
)

var (
	errUnusableImage = errors.New("unusable image")

	supportedFormats = []string{"jpeg", "png", "gif", "webp"}
	darkBackground   = color.Gray{Y: 0x24}
)

// encoder re-encodes images. Its concurrent calls together decode at most maxPixelCount pixels.
type encoder struct {
	pixelBudget *semaphore.Weighted
}

func newEncoder() encoder {
	return encoder{pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// encodeVariants returns source as a JPEG for each width: no wider than it, upright and without metadata.
func (e encoder) encodeVariants(ctx context.Context, source []byte) (map[int][]byte, error) {
	pixelCount, err := readPixelCount(source)
	if err != nil {
		return nil, err
	}
	if err := e.pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer e.pixelBudget.Release(pixelCount)

	decoded, err := decodeImage(source)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errUnusableImage, err)
	}
	contentsByWidth := map[int][]byte{}
	// Each width is resized from the next larger one, so only the first pass reads the whole source.
	for _, width := range slices.Backward(slices.Sorted(maps.Keys(variantsByWidth))) {
		variant := variantsByWidth[width]
		resized := resizeToFit(decoded, width, variant.maxHeight)
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, removeTransparency(resized), &jpeg.Options{Quality: variant.jpegQuality}); err != nil {
			return nil, fmt.Errorf("encode JPEG of width %d: %w", width, err)
		}
		contentsByWidth[width], decoded = encoded.Bytes(), resized
	}
	return contentsByWidth, nil
}

// decodeImage runs outside any HTTP handler, where a decoder's panic on a malformed file would end the process.
func decodeImage(source []byte) (decoded image.Image, err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("decoder panicked: %v", cause)
		}
	}()
	return imaging.Decode(bytes.NewReader(source), imaging.AutoOrientation(true))
}

// readPixelCount reads only the header, so an image past the limits is refused before it takes memory.
func readPixelCount(source []byte) (int64, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(source))
	if err != nil {
		return 0, fmt.Errorf("%w: %w", errUnusableImage, err)
	}
	if !slices.Contains(supportedFormats, format) {
		return 0, fmt.Errorf("%w: format %s is not one of %v", errUnusableImage, format, supportedFormats)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 || pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSideLength {
		return 0, fmt.Errorf("%w: size is %dx%d, the limits are %d pixels and %d per side",
			errUnusableImage, header.Width, header.Height, maxPixelCount, maxSideLength)
	}
	return pixelCount, nil
}

// resizeToFit never enlarges. Unlike imaging.Fit, it leaves at least one pixel on each side.
func resizeToFit(source image.Image, maxWidth, maxHeight int) *image.NRGBA {
	size := source.Bounds().Size()
	if size.X*maxHeight >= size.Y*maxWidth {
		return imaging.Resize(source, min(size.X, maxWidth), 0, imaging.CatmullRom)
	}
	return imaging.Resize(source, 0, min(size.Y, maxHeight), imaging.CatmullRom)
}

// removeTransparency draws artwork on a background against which it is visible, whatever the app's theme.
func removeTransparency(artwork *image.NRGBA) *image.RGBA {
	var background color.Color = color.White
	if !artwork.Opaque() && computeMeanLuminance(artwork) > lightArtworkLuminance {
		background = darkBackground
	}
	canvas := image.NewRGBA(artwork.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.NewUniform(background), image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), artwork, artwork.Bounds().Min, draw.Over)
	return canvas
}

// computeMeanLuminance weights each pixel by its opacity.
func computeMeanLuminance(artwork *image.NRGBA) int64 {
	var luminanceSum, opacitySum int64
	for pixel := range slices.Chunk(artwork.Pix, 4) {
		luminance, _, _ := color.RGBToYCbCr(pixel[0], pixel[1], pixel[2])
		luminanceSum += int64(luminance) * int64(pixel[3])
		opacitySum += int64(pixel[3])
	}
	return luminanceSum / max(opacitySum, 1)
}
