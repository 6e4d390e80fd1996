package nailrender

import (
	"image"

	"tenfold/internal/geometry"
	"tenfold/internal/nail"
)

const thumbnailSidePx = 192

var (
	thumbnailBox   = nail.Box{WidthPx: 84, LengthPx: 84}
	thumbnailLight = lighting{color: linearColor{1, 1, 1}, side: -0.42}
)

// RenderThumbnail returns one nail of medium length, centred on a transparent square.
func RenderThumbnail(texture *image.RGBA, shape nail.Shape) *image.NRGBA {
	manicure := Manicure{Texture: shrinkTexture(texture, thumbnailBox.WidthPx), Shape: shape, Length: nail.LengthMedium}
	nailLayer := newLayer(thumbnailBox, manicure, thumbnailLight)
	cuticle := geometry.Vector{X: thumbnailSidePx / 2, Y: (thumbnailSidePx + nailLayer.totalLength*nailLayer.widthPx) / 2}
	nailLayer.frame = geometry.NewFrame(cuticle, 0, nailLayer.widthPx)

	thumbnail := image.NewNRGBA(image.Rect(0, 0, thumbnailSidePx, thumbnailSidePx))
	nailLayer.forEachFragment(thumbnail.Rect, func(x, y int, result fragment) {
		thumbnail.SetNRGBA(x, y, result.color.encode(result.alpha))
	})
	return thumbnail
}
