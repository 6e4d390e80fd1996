package nailrender

import (
	"math"

	"tenfold/internal/geometry"
	"tenfold/internal/nail"
)

// Lengths in this package are in nail widths. "along" is 0 at the cuticle, and "across" is 0 on the centre line.
const (
	fullHalfWidth = 0.5
	// The cuticle end is a superellipse: an ellipse with squarer corners.
	cuticleCurveLength   = 0.45
	cuticleCurveExponent = 2.3
	// taperStartFraction is the part of the nail bed that keeps its full width, and so covers the natural nail.
	taperStartFraction = 0.75
)

// extensionByLength is the distance by which the design passes the end of the natural nail.
var extensionByLength = map[nail.Length]float64{nail.LengthShort: 0.2, nail.LengthMedium: 0.55, nail.LengthLong: 1}

// tipProfile narrows a nail by the factor (1 - taper * progress^taperExponent)^fullnessExponent,
// where progress runs from 0 at the start of the taper to 1 at the tip.
type tipProfile struct {
	extension, taper, taperExponent, fullnessExponent, cornerRadius float64
}

var tipProfileByShape = map[nail.Shape]tipProfile{
	nail.ShapeSquare:   {taper: 0.06, taperExponent: 1, fullnessExponent: 1, cornerRadius: 0.12},
	nail.ShapeRound:    {taperExponent: 1, fullnessExponent: 1, cornerRadius: fullHalfWidth},
	nail.ShapeAlmond:   {extension: 0.2, taper: 1, taperExponent: 1.9, fullnessExponent: 0.62},
	nail.ShapeCoffin:   {extension: 0.15, taper: 0.48, taperExponent: 1.3, fullnessExponent: 1, cornerRadius: 0.05},
	nail.ShapeStiletto: {extension: 0.45, taper: 0.93, taperExponent: 1.45, fullnessExponent: 1, cornerRadius: 0.035},
}

// outline is the silhouette of a finished nail. The bed is the part that lies on the finger.
type outline struct {
	tip                    tipProfile
	bedLength, totalLength float64
}

func newOutline(bedLength float64, shape nail.Shape, length nail.Length) outline {
	tip := tipProfileByShape[shape]
	return outline{tip: tip, bedLength: bedLength, totalLength: bedLength + extensionByLength[length] + tip.extension}
}

// calculateHalfWidth requires along to be in [0, totalLength].
func (o outline) calculateHalfWidth(along float64) float64 {
	halfWidth := fullHalfWidth
	if along < cuticleCurveLength {
		halfWidth *= math.Pow(1-math.Pow(1-along/cuticleCurveLength, cuticleCurveExponent), 1/cuticleCurveExponent)
	}
	taperStart := taperStartFraction * o.bedLength
	progress := geometry.Clamp((along-taperStart)/(o.totalLength-taperStart), 0, 1)
	halfWidth *= math.Pow(1-o.tip.taper*math.Pow(progress, o.tip.taperExponent), o.tip.fullnessExponent)

	radius := o.tip.cornerRadius
	if cornerDepth := along - (o.totalLength - radius); cornerDepth > 0 {
		halfWidth -= radius - math.Sqrt(max(radius*radius-cornerDepth*cornerDepth, 0))
	}
	return max(halfWidth, 0)
}

// traceRightSide returns a polyline from the middle of the cuticle to the middle of the tip.
// Its points are densest at both ends, where the outline curves most.
func (o outline) traceRightSide() []geometry.Vector {
	const segmentCount = 40
	var points []geometry.Vector
	for index := range segmentCount + 1 {
		along := o.totalLength * (1 - math.Cos(math.Pi*float64(index)/segmentCount)) / 2
		points = append(points, geometry.Vector{X: o.calculateHalfWidth(along), Y: along})
	}
	return append(points, geometry.Vector{Y: o.totalLength})
}
