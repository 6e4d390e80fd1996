// Package nail holds the types that nail detection, rendering and storage share.
package nail

import (
	"image"
	"math"

	"tenfold/internal/geometry"
)

// The limits of WidthPx and LengthPx, as NailBox in openapi.yaml states them.
const (
	MinBoxSidePx = 2
	MaxBoxSidePx = 800
)

// Box is an oriented rectangle around one nail, in photo pixels.
// AngleDeg is the direction from cuticle to tip, clockwise from up.
type Box struct {
	AngleDeg  float64 `json:"angleDeg"`
	CenterXPx float64 `json:"centerXPx"`
	CenterYPx float64 `json:"centerYPx"`
	LengthPx  float64 `json:"lengthPx"`
	WidthPx   float64 `json:"widthPx"`
}

// GetCenter returns the centre of the box.
func (b Box) GetCenter() geometry.Vector {
	return geometry.Vector{X: b.CenterXPx, Y: b.CenterYPx}
}

// GetFrame returns the frame at the centre of the box that points to its tip, with a unit of unitPx pixels.
func (b Box) GetFrame(unitPx float64) geometry.Frame {
	return geometry.NewFrame(b.GetCenter(), b.AngleDeg*geometry.RadiansPerDegree, unitPx)
}

// Contains reports whether point is inside the box.
func (b Box) Contains(point geometry.Vector) bool {
	across, along := b.GetFrame(1).FromImage(point)
	return math.Abs(across) <= b.WidthPx/2 && math.Abs(along) <= b.LengthPx/2
}

// IsCenteredIn reports whether the centre of the box is inside bounds.
func (b Box) IsCenteredIn(bounds image.Rectangle) bool {
	return image.Pt(int(math.Floor(b.CenterXPx)), int(math.Floor(b.CenterYPx))).In(bounds)
}

// Shape is the outline of a nail tip.
type Shape string

// Shape values.
const (
	ShapeSquare   Shape = "square"
	ShapeRound    Shape = "round"
	ShapeAlmond   Shape = "almond"
	ShapeCoffin   Shape = "coffin"
	ShapeStiletto Shape = "stiletto"
)

// ListShapes returns every Shape, in display order.
func ListShapes() []Shape {
	return []Shape{ShapeSquare, ShapeRound, ShapeAlmond, ShapeCoffin, ShapeStiletto}
}

// Length is the extension of a nail past the fingertip.
type Length string

// Length values.
const (
	LengthShort  Length = "short"
	LengthMedium Length = "medium"
	LengthLong   Length = "long"
)
