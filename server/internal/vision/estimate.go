package vision

import (
	"math"

	"tenfold/internal/geometry"
)

// The hand scale is about the length of a finger's last segment. Nail sizes and offsets are multiples of it.
const (
	backScalePerSegmentLength = 0.8
	backScalePerKnuckleSpan   = 0.07
	// Curled fingers point at the camera, so their segment lengths are unreliable.
	curledScalePerKnuckleSpan = 0.41

	nailOffsetFromTip = -0.05
	// thumbOutwardOffset accounts for the thumb being seen from its side.
	thumbOutwardOffset = 0.1
	// minCurledFingerCount folded fingers show their nails on the palm side.
	minCurledFingerCount = 3
)

var typicalNailSizes = [fingerCount]struct{ width, length float64 }{
	thumb:        {0.52, 0.76},
	indexFinger:  {0.56, 0.70},
	middleFinger: {0.59, 0.76},
	ringFinger:   {0.55, 0.71},
	littleFinger: {0.45, 0.62},
}

// nailEstimate is a nail of typical size at a fingertip. width and length are multiples of scalePx.
type nailEstimate struct {
	center        geometry.Vector
	angleRad      float64
	scalePx       float64
	width, length float64
}

// estimateNails returns an estimate for each nail of subject that faces the camera.
func estimateNails(subject hand) []nailEstimate {
	scalePx := subject.calculateScalePx()
	var estimates []nailEstimate
	for _, f := range subject.listFingersWithVisibleNail() {
		angleRad := subject.getTipDirection(f).AngleRad()
		var acrossOffset float64
		if f == thumb {
			acrossOffset = -thumbOutwardOffset * subject.calculateWinding()
		}
		estimates = append(estimates, nailEstimate{
			center:   geometry.NewFrame(subject.getTip(f).Vector, angleRad, scalePx).ToImage(acrossOffset, nailOffsetFromTip),
			angleRad: angleRad,
			scalePx:  scalePx,
			width:    typicalNailSizes[f].width,
			length:   typicalNailSizes[f].length,
		})
	}
	return estimates
}

func (h hand) listFingersWithVisibleNail() []finger {
	extended := []finger{thumb}
	for f := indexFinger; f < fingerCount; f++ {
		if h.getTipDirection(f).Dot(h.getBaseDirection(f)) >= 0 {
			extended = append(extended, f)
		}
	}
	if h.isBackVisible() {
		return extended
	}
	if int(fingerCount)-len(extended) >= minCurledFingerCount {
		return []finger{thumb, indexFinger, middleFinger, ringFinger, littleFinger}
	}
	return nil
}

func (h hand) getTipDirection(f finger) geometry.Vector {
	return h.getTip(f).Sub(h.getLastJoint(f).Vector)
}

func (h hand) getBaseDirection(f finger) geometry.Vector {
	return h.getBase(f).Sub(h.getWrist().Vector)
}

// calculateWinding returns 1 when the fingers run clockwise around the wrist from index to little, and otherwise -1.
func (h hand) calculateWinding() float64 {
	return math.Copysign(1, h.getBaseDirection(indexFinger).Cross(h.getBaseDirection(littleFinger)))
}

// isBackVisible uses the fact that the fingers of a right hand run clockwise when seen from its back.
func (h hand) isBackVisible() bool {
	return (h.calculateWinding() > 0) == (h.handedness > 0.5)
}

func (h hand) calculateScalePx() float64 {
	knuckleSpanPx := measureDistance3D(h.getBase(indexFinger), h.getBase(littleFinger))
	if !h.isBackVisible() {
		return curledScalePerKnuckleSpan * knuckleSpanPx
	}
	var meanSegmentLengthPx float64
	for f := indexFinger; f < fingerCount; f++ {
		meanSegmentLengthPx += measureDistance3D(h.getTip(f), h.getLastJoint(f)) / float64(fingerCount-indexFinger)
	}
	return backScalePerSegmentLength*meanSegmentLengthPx + backScalePerKnuckleSpan*knuckleSpanPx
}
