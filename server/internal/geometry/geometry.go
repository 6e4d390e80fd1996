// Package geometry provides vectors and rotated frames in image coordinates: x runs right, y runs down,
// pixel centres are at +0.5, and angles are clockwise from up.
package geometry

import "math"

// RadiansPerDegree converts an angle in degrees by multiplication.
const RadiansPerDegree = math.Pi / 180

// Vector is a point or a displacement.
type Vector struct {
	X, Y float64
}

// Add returns v + other.
func (v Vector) Add(other Vector) Vector {
	return Vector{v.X + other.X, v.Y + other.Y}
}

// Sub returns v - other.
func (v Vector) Sub(other Vector) Vector {
	return Vector{v.X - other.X, v.Y - other.Y}
}

// Scale returns v multiplied by factor.
func (v Vector) Scale(factor float64) Vector {
	return Vector{v.X * factor, v.Y * factor}
}

// Dot returns the dot product of v and other.
func (v Vector) Dot(other Vector) float64 {
	return v.X*other.X + v.Y*other.Y
}

// Cross returns the cross product of v and other, which is positive when other is clockwise from v.
func (v Vector) Cross(other Vector) float64 {
	return v.X*other.Y - v.Y*other.X
}

// Length returns the Euclidean norm of v.
func (v Vector) Length() float64 {
	return math.Sqrt(v.Dot(v))
}

// AngleRad returns the direction of v.
func (v Vector) AngleRad() float64 {
	return math.Atan2(v.X, -v.Y)
}

// Frame is a rotated coordinate system. Its "along" axis points in the direction of its angle,
// and its "across" axis a quarter turn clockwise from that.
type Frame struct {
	origin, across, along Vector
	unitPx                float64
}

// NewFrame returns the Frame at origin whose unit of length is unitPx pixels.
func NewFrame(origin Vector, angleRad, unitPx float64) Frame {
	sine, cosine := math.Sincos(angleRad)
	return Frame{origin: origin, across: Vector{cosine, sine}, along: Vector{sine, -cosine}, unitPx: unitPx}
}

// ToImage converts frame coordinates to image pixels.
func (f Frame) ToImage(across, along float64) Vector {
	return f.origin.Add(f.across.Scale(across * f.unitPx)).Add(f.along.Scale(along * f.unitPx))
}

// FromImage converts point from image pixels to frame coordinates.
func (f Frame) FromImage(point Vector) (across, along float64) {
	offset := point.Sub(f.origin)
	return offset.Dot(f.across) / f.unitPx, offset.Dot(f.along) / f.unitPx
}

// Clamp limits value to [lower, upper].
func Clamp[Number int | float64](value, lower, upper Number) Number {
	return min(max(value, lower), upper)
}

// Interpolate returns start at fraction 0 and end at fraction 1.
func Interpolate(start, end, fraction float64) float64 {
	return start + (end-start)*fraction
}

// Square returns value * value.
func Square(value float64) float64 {
	return value * value
}
