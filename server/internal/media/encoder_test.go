package media

import (
	"bytes"
	"context"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math/rand/v2"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var red = color.NRGBA{R: 200, G: 40, B: 40, A: 255}

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

func buildPNG(t *testing.T, width, height int) []byte {
	t.Helper()
	return encodeImage(t, imaging.New(width, height, red), imaging.PNG)
}

// buildGIFHeader returns a file that announces its size and holds no pixels.
func buildGIFHeader(width, height uint16) []byte {
	header := binary.LittleEndian.AppendUint16([]byte("GIF89a"), width)
	return append(binary.LittleEndian.AppendUint16(header, height), 0, 0, 0)
}

func encodeAndDecode(t *testing.T, source []byte, width int) image.Image {
	t.Helper()
	contentsByWidth, err := newEncoder().encodeVariants(t.Context(), source)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(contentsByWidth[width]))
	require.NoError(t, err)
	return decoded
}

func getLuminance(source image.Image, x, y int) int {
	return int(color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y)
}

func TestEncodeReadsEverySupportedFormat(t *testing.T) {
	original := imaging.New(480, 320, red)
	webpFile, err := os.ReadFile("testdata/red-480x320.webp")
	require.NoError(t, err)
	sourcesByFormat := map[string][]byte{
		"JPEG": encodeImage(t, original, imaging.JPEG),
		"PNG":  encodeImage(t, original, imaging.PNG),
		"GIF":  encodeImage(t, original, imaging.GIF),
		"WebP": webpFile,
	}
	for format, source := range sourcesByFormat {
		t.Run(format, func(t *testing.T) {
			actual := encodeAndDecode(t, source, WidthThumbnail)

			assert.Equal(t, image.Pt(240, 160), actual.Bounds().Size())
			assert.InDelta(t, getLuminance(original, 0, 0), getLuminance(actual, 120, 80), 8)
		})
	}
}

func TestEncodeFitsTheImageWithoutEnlargingIt(t *testing.T) {
	tests := []struct {
		name             string
		source, expected image.Point
		width            int
	}{
		{"landscape", image.Pt(1600, 900), image.Pt(720, 405), WidthLead},
		{"smaller than the width", image.Pt(300, 200), image.Pt(300, 200), WidthZoom},
		{"tall thumbnail", image.Pt(400, 2000), image.Pt(72, 360), WidthThumbnail},
		{"one row", image.Pt(4000, 1), image.Pt(120, 1), WidthLogo},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := encodeAndDecode(t, buildPNG(t, test.source.X, test.source.Y), test.width)

			assert.Equal(t, test.expected, actual.Bounds().Size())
		})
	}
}

func TestEncodeAppliesTheExifOrientation(t *testing.T) {
	const rotateClockwiseSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	plain := encodeImage(t, imaging.New(60, 40, red), imaging.JPEG)
	source := slices.Concat(plain[:2], []byte(rotateClockwiseSegment), plain[2:])

	actual := encodeAndDecode(t, source, WidthLead)

	assert.Equal(t, image.Pt(40, 60), actual.Bounds().Size())
}

func TestEncodeKeepsATransparentLogoVisible(t *testing.T) {
	for name, inkColor := range map[string]color.Color{"black": color.Black, "white": color.White, "red": red} {
		t.Run(name, func(t *testing.T) {
			logo := image.NewNRGBA(image.Rect(0, 0, 120, 120))
			draw.Draw(logo, image.Rect(40, 40, 80, 80), image.NewUniform(inkColor), image.Point{}, draw.Src)

			actual := encodeAndDecode(t, encodeImage(t, logo, imaging.PNG), WidthLogo)

			contrast := getLuminance(actual, 60, 60) - getLuminance(actual, 5, 5)
			assert.Greater(t, max(contrast, -contrast), 150)
		})
	}
}

func TestThumbnailOfADetailedImageStaysUnder15KB(t *testing.T) {
	// Random colours in 3-pixel cells, at thumbnail size, hold more detail than a news photograph.
	noise := image.NewRGBA(image.Rect(0, 0, 80, 53))
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	for alphaIndex := 3; alphaIndex < len(noise.Pix); alphaIndex += 4 {
		noise.Pix[alphaIndex] = 255
	}
	source := encodeImage(t, imaging.Resize(noise, 1200, 0, imaging.Linear), imaging.JPEG)

	contentsByWidth, err := newEncoder().encodeVariants(t.Context(), source)

	require.NoError(t, err)
	assert.LessOrEqual(t, len(contentsByWidth[WidthThumbnail]), 15_000)
}

func TestEncodeRefusesAnUnusableFile(t *testing.T) {
	validPNG := buildPNG(t, 100, 100)
	sourcesByExpectedError := map[string][]byte{
		"size is 5001x5000": buildGIFHeader(5001, 5000),
		"size is 1x60000":   buildGIFHeader(1, 60000),
		"size is 0x0":       buildGIFHeader(0, 0),
		"unknown format":    []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"format tiff":       encodeImage(t, imaging.New(8, 8, red), imaging.TIFF),
		"png: invalid":      validPNG[:len(validPNG)/2],
	}
	for expectedError, source := range sourcesByExpectedError {
		t.Run(expectedError, func(t *testing.T) {
			_, err := newEncoder().encodeVariants(t.Context(), source)

			require.ErrorIs(t, err, errUnusableImage)
			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestEncodeDoesNotDecodeWhileThePixelBudgetIsSpent(t *testing.T) {
	encoder := newEncoder()
	require.True(t, encoder.pixelBudget.TryAcquire(maxPixelCount-100))
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	_, err := encoder.encodeVariants(ctx, buildPNG(t, 11, 10))

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
