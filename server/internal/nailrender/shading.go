package nailrender

import (
	"math"

	"tenfold/internal/geometry"
)

// A nail is shaded as part of a cylinder that also arches from cuticle to tip.
const (
	// sideSlope is the sine of the surface's tilt at the side edges.
	sideSlope    = 0.8
	ambientShare = 0.35
	archApex     = 0.42
	archFalloff  = 0.5
	// The polish rounds off within rimWidth of the outline, and darkens there by rimDarkening.
	rimWidth     = 0.09
	rimDarkening = 0.25
)

// reflection is an elliptical highlight on the top coat, in the coordinates of surfacePoint.
// It is at full intensity within coreRadius, as a fraction of its size, and fades out toward its edge.
type reflection struct {
	intensity, center, halfWidth, halfLength, coreRadius float64
}

var reflections = []reflection{
	{intensity: 0.5, center: 0.38, halfWidth: 0.17, halfLength: 0.26, coreRadius: 0.33},
	{intensity: 0.035, center: 0.4, halfWidth: 0.8, halfLength: 0.6},
}

// reflectionBend curves a highlight toward the centre line at both ends, as the arch of the nail does.
const reflectionBend = 2

// surfacePoint is a position on a nail.
type surfacePoint struct {
	// side runs from -1 at the left edge to 1 at the right edge.
	side float64
	// progress runs from 0 at the cuticle to 1 at the tip.
	progress float64
	// distance is the distance to the outline, negative inside it.
	distance float64
}

// shadePolish returns the colour of polish at point under light.
func shadePolish(polish linearColor, point surfacePoint, light lighting) linearColor {
	specular := calculateSpecular(point, light)
	diffuse := polish.scale(calculateDiffuse(point, light)).darken(rimDarkening * smoothstep(-rimWidth, 0, point.distance))
	return diffuse.add(linearColor{specular, specular, specular}).multiply(light.color)
}

func calculateDiffuse(point surfacePoint, light lighting) float64 {
	tilt := sideSlope * point.side
	incidenceCosine := tilt*light.side + math.Sqrt((1-tilt*tilt)*(1-light.side*light.side))
	cylinder := geometry.Interpolate(ambientShare, 1, max(incidenceCosine, 0))
	arch := 1 - archFalloff*geometry.Square(point.progress-archApex)
	return cylinder * arch
}

func calculateSpecular(point surfacePoint, light lighting) float64 {
	sideOffset := point.side - light.side*(1-reflectionBend*geometry.Square(point.progress-archApex))
	var specular float64
	for _, highlight := range reflections {
		offset := geometry.Vector{X: sideOffset / highlight.halfWidth, Y: (point.progress - highlight.center) / highlight.halfLength}
		specular += highlight.intensity * (1 - smoothstep(highlight.coreRadius, 1, offset.Length()))
	}
	return specular
}
