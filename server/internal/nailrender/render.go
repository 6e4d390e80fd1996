// Package nailrender draws a design on the nails of a photo. It needs only the photo and the boxes,
// so detected and adjusted boxes take the same path. Each stage has a file:
//
//  1. lighting.go estimates the brightness, colour and direction of the light on each finger.
//  2. outline.go defines the silhouette of each shape and length, and distance.go the distance to it.
//  3. layer.go positions that silhouette on a box, with soft edges and shadows.
//  4. texture.go and shading.go give each pixel its polish colour, curvature and gloss.
//
// docs/try-on.md gives the reasons.
package nailrender

import (
	"image"
	"image/color"
	"math/rand/v2"
	"slices"
	"sync"

	"tenfold/internal/geometry"
	"tenfold/internal/nail"
)

// grainAmplitude is the relative noise on the polish, which would otherwise be smoother than any photo.
const grainAmplitude = 0.04

// bandHeightPx divides the photo for parallel drawing. Nails can overlap, but bands cannot.
const bandHeightPx = 64

// Manicure is the finish of every nail in a render.
type Manicure struct {
	// Texture is an opaque, flat picture of one nail with the tip at the top. Its bounds start at (0, 0).
	Texture *image.RGBA
	Shape   nail.Shape
	Length  nail.Length
}

// RenderNails returns a copy of photo with manicure on each of boxes. The bounds of photo must start at (0, 0).
func RenderNails(photo *image.RGBA, boxes []nail.Box, manicure Manicure) *image.RGBA {
	var maxWidthPx float64
	for _, box := range boxes {
		maxWidthPx = max(maxWidthPx, box.WidthPx)
	}
	manicure.Texture = shrinkTexture(manicure.Texture, maxWidthPx)

	layers := make([]*layer, len(boxes))
	var tasks sync.WaitGroup
	for index, light := range estimateLighting(photo, boxes) {
		tasks.Go(func() { layers[index] = newLayer(boxes[index], manicure, light) })
	}
	canvas := &image.RGBA{Pix: slices.Clone(photo.Pix), Stride: photo.Stride, Rect: photo.Rect}
	tasks.Wait()

	for top := 0; top < canvas.Rect.Dy(); top += bandHeightPx {
		band := image.Rect(0, top, canvas.Rect.Dx(), top+bandHeightPx).Intersect(canvas.Rect)
		tasks.Go(func() { drawLayers(canvas, band, layers) })
	}
	tasks.Wait()
	return canvas
}

func drawLayers(canvas *image.RGBA, band image.Rectangle, layers []*layer) {
	// A fixed seed makes each render reproducible.
	random := rand.New(rand.NewPCG(uint64(band.Min.Y), 0))
	for _, nailLayer := range layers {
		nailLayer.forEachFragment(band, func(x, y int, result fragment) {
			background := decodeColor(canvas.RGBAAt(x, y)).darken(result.shadowOpacity)
			grain := geometry.Interpolate(1-grainAmplitude, 1+grainAmplitude, random.Float64())
			canvas.SetRGBA(x, y, color.RGBA(background.blend(result.color.scale(grain), result.alpha).encode(1)))
		})
	}
}
