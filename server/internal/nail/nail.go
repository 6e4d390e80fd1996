// Package nail holds the types that nail detection, rendering and storage share.
package nail

// Box is an oriented rectangle around one nail, in photo pixels.
// AngleDeg is the direction from cuticle to tip, clockwise from up.
type Box struct {
	AngleDeg  float64 `json:"angleDeg"`
	CenterXPx float64 `json:"centerXPx"`
	CenterYPx float64 `json:"centerYPx"`
	LengthPx  float64 `json:"lengthPx"`
	WidthPx   float64 `json:"widthPx"`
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

// Length is the extension of a nail past the fingertip.
type Length string

// Length values.
const (
	LengthShort  Length = "short"
	LengthMedium Length = "medium"
	LengthLong   Length = "long"
)
