package nailrender

import (
	"image"
	"math"

	"golang.org/x/image/draw"

	"tenfold/internal/geometry"
)

// texelsPerPixel keeps detail through the interpolation in sampleTexture, without visible aliasing.
const texelsPerPixel = 1.5

// shrinkTexture averages texture down for a nail that is widthPx wide, so that glitter and thin lines do not alias.
func shrinkTexture(texture *image.RGBA, widthPx float64) *image.RGBA {
	width := int(math.Ceil(widthPx * texelsPerPixel))
	if width >= texture.Rect.Dx() {
		return texture
	}
	shrunk := image.NewRGBA(image.Rect(0, 0, width, max(1, width*texture.Rect.Dy()/texture.Rect.Dx())))
	draw.BiLinear.Scale(shrunk, shrunk.Rect, texture, texture.Rect, draw.Src, nil)
	return shrunk
}

// sampleTexture interpolates texture at position, which is (0, 0) at its top left and (1, 1) at its bottom right.
func sampleTexture(texture *image.RGBA, position geometry.Vector) linearColor {
	lastColumn, lastRow := texture.Rect.Dx()-1, texture.Rect.Dy()-1
	x, y := geometry.Clamp(position.X, 0, 1)*float64(lastColumn), geometry.Clamp(position.Y, 0, 1)*float64(lastRow)
	left, top := int(x), int(y)
	sampleRow := func(row int) linearColor {
		return decodeColor(texture.RGBAAt(left, row)).blend(decodeColor(texture.RGBAAt(min(left+1, lastColumn), row)), x-float64(left))
	}
	return sampleRow(top).blend(sampleRow(min(top+1, lastRow)), y-float64(top))
}
