package illustration

import (
	"bytes"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEverySceneRendersAsJPEGOfFullSize(t *testing.T) {
	for sceneName := range scenes {
		encoded, err := RenderJPEG(sceneName + "-day")
		require.NoError(t, err)

		actual, err := jpeg.DecodeConfig(bytes.NewReader(encoded))

		require.NoError(t, err)
		assert.Equal(t, []int{Width, Height}, []int{actual.Width, actual.Height}, sceneName)
	}
}

func TestUnknownPaletteIsRejected(t *testing.T) {
	_, err := RenderJPEG("pylon-neon")

	assert.EqualError(t, err, `unknown illustration "pylon-neon"`)
}
