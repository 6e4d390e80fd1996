package media

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEncodeJPEGDecodesToTheSamePixelsAsTheStandardEncoder(t *testing.T) {
	for _, size := range []image.Point{{1, 1}, {16, 64}, {33, 17}, {50, 65}, {301, 399}} {
		t.Run(size.String(), func(t *testing.T) {
			photo := image.NewRGBA(image.Rectangle{Max: size})
			for index := range photo.Pix {
				photo.Pix[index] = byte(index * index / 7)
			}
			var standardContent bytes.Buffer
			require.NoError(t, jpeg.Encode(&standardContent, photo, &jpeg.Options{Quality: jpegQuality}))
			expected, err := jpeg.Decode(&standardContent)
			require.NoError(t, err)

			content, err := encodeJPEG(photo)

			require.NoError(t, err)
			actual, err := jpeg.Decode(bytes.NewReader(content))
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}
