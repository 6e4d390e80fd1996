package nailrender

import (
	"image"
	"math"

	"tenfold/internal/geometry"
	"tenfold/internal/nail"
)

const (
	// The design is wider than its box and starts before it, because any uncovered natural nail is conspicuous.
	widthCoverage  = 1.06
	cuticleOverlap = 0.04
	// maxBoxAspectRatio widens an implausibly narrow box, which also bounds the size of its distanceField.
	maxBoxAspectRatio = 4
)

// The edge is antialiased over featherPx, and is softer within cuticleFeatherLength of the cuticle.
const (
	featherPx            = 0.9
	minFeather           = 0.012
	cuticleFeather       = 0.025
	cuticleFeatherLength = 0.6
)

// The contact shadow darkens the skin next to the nail bed, and fades where the nail leaves the finger.
const (
	contactShadowOpacity = 0.35
	contactShadowInset   = 0.02
	contactShadowWidth   = 0.1
	fingertipFadeLength  = 0.15
)

// layer is one finished nail, positioned in an image.
type layer struct {
	outline
	frame     geometry.Frame
	widthPx   float64
	distances distanceField
	texture   *image.RGBA
	light     lighting
}

// fragment is the contribution of a layer to one pixel: a shadow on the background, then color over it.
type fragment struct {
	color                linearColor
	alpha, shadowOpacity float64
}

func newLayer(box nail.Box, manicure Manicure, light lighting) *layer {
	widthPx := widthCoverage * max(box.WidthPx, box.LengthPx/maxBoxAspectRatio)
	boxLength := box.LengthPx / widthPx
	cuticle := box.GetFrame(widthPx).ToImage(0, -boxLength/2-cuticleOverlap)
	silhouette := newOutline(boxLength+cuticleOverlap, manicure.Shape, manicure.Length)
	return &layer{
		outline:   silhouette,
		frame:     geometry.NewFrame(cuticle, box.AngleDeg*geometry.RadiansPerDegree, widthPx),
		widthPx:   widthPx,
		distances: newDistanceField(silhouette),
		texture:   manicure.Texture,
		light:     light,
	}
}

// forEachFragment calls visit for each pixel within clip that the layer changes.
func (l *layer) forEachFragment(clip image.Rectangle, visit func(x, y int, result fragment)) {
	bounds := l.calculateBounds().Intersect(clip)
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		for x := bounds.Min.X; x < bounds.Max.X; x++ {
			result := l.shadeFragment(l.frame.FromImage(geometry.Vector{X: float64(x) + 0.5, Y: float64(y) + 0.5}))
			if result.alpha > 0 || result.shadowOpacity > 0 {
				visit(x, y, result)
			}
		}
	}
}

func (l *layer) calculateBounds() image.Rectangle {
	var bounds image.Rectangle
	for _, across := range []float64{-fullHalfWidth - outlineMargin, fullHalfWidth + outlineMargin} {
		for _, along := range []float64{-outlineMargin, l.totalLength + outlineMargin} {
			corner := l.frame.ToImage(across, along)
			bounds = bounds.Union(image.Rect(int(corner.X), int(corner.Y), int(corner.X)+1, int(corner.Y)+1))
		}
	}
	return bounds
}

func (l *layer) shadeFragment(across, along float64) fragment {
	distance := l.distances.getDistance(across, along)
	if distance >= outlineMargin {
		return fragment{}
	}
	feather := max(featherPx/l.widthPx, minFeather) + cuticleFeather*(1-smoothstep(0, cuticleFeatherLength, along))
	result := fragment{alpha: 1 - smoothstep(-feather, feather, distance), shadowOpacity: l.calculateShadowOpacity(along, distance)}
	if result.alpha > 0 {
		along = geometry.Clamp(along, 0, l.totalLength)
		side := geometry.Clamp(across/max(l.calculateHalfWidth(along), minFeather), -1, 1)
		point := surfacePoint{side: side, progress: along / l.totalLength, distance: distance}
		// The texture spans the whole length, so that a French tip stays at the tip of every shape.
		polish := sampleTexture(l.texture, geometry.Vector{X: wrapAcross(across), Y: 1 - point.progress})
		result.color = shadePolish(polish, point, l.light)
	}
	return result
}

func (l *layer) calculateShadowOpacity(along, distance float64) float64 {
	onFinger := 1 - smoothstep(l.bedLength-fingertipFadeLength, l.bedLength+fingertipFadeLength, along)
	return contactShadowOpacity * onFinger * (1 - smoothstep(-contactShadowInset, contactShadowWidth, distance))
}

// wrapAcross returns the texture's x at across. A pattern is compressed toward the sides, where the nail curves away.
func wrapAcross(across float64) float64 {
	return 0.5 + 0.5*math.Asin(sideSlope*geometry.Clamp(across/fullHalfWidth, -1, 1))/math.Asin(sideSlope)
}
