package nailrender

import (
	"math"

	"tenfold/internal/geometry"
)

const (
	// outlineMargin is the distance around an outline within which its shadows fall.
	outlineMargin = 0.3
	cellSize      = 1.0 / 40
)

// distanceField holds the distance to an outline, negative inside it, on a grid over the outline's right half.
// Soft edges and shadows are functions of that distance, and the grid makes their cost per pixel constant.
type distanceField [][]float64

func newDistanceField(silhouette outline) distanceField {
	side := silhouette.traceRightSide()
	var field distanceField
	for along := -outlineMargin; along < silhouette.totalLength+outlineMargin+cellSize; along += cellSize {
		var halfWidth float64
		if along > 0 && along < silhouette.totalLength {
			halfWidth = silhouette.calculateHalfWidth(along)
		}
		var row []float64
		for across := 0.0; across < fullHalfWidth+outlineMargin+cellSize; across += cellSize {
			row = append(row, math.Copysign(measurePolylineDistance(side, geometry.Vector{X: across, Y: along}), across-halfWidth))
		}
		field = append(field, row)
	}
	return field
}

// getDistance returns outlineMargin for a point outside the grid.
func (f distanceField) getDistance(across, along float64) float64 {
	x, y := math.Abs(across)/cellSize, (along+outlineMargin)/cellSize
	column, row := int(x), int(y)
	if y < 0 || row+1 >= len(f) || column+1 >= len(f[0]) {
		return outlineMargin
	}
	lower := geometry.Interpolate(f[row][column], f[row][column+1], x-float64(column))
	upper := geometry.Interpolate(f[row+1][column], f[row+1][column+1], x-float64(column))
	return geometry.Interpolate(lower, upper, y-float64(row))
}

func measurePolylineDistance(polyline []geometry.Vector, point geometry.Vector) float64 {
	minSquaredDistance := math.Inf(1)
	for index, end := range polyline[1:] {
		segment, offset := end.Sub(polyline[index]), point.Sub(polyline[index])
		if squaredLength := segment.Dot(segment); squaredLength > 0 {
			offset = offset.Sub(segment.Scale(geometry.Clamp(offset.Dot(segment)/squaredLength, 0, 1)))
		}
		minSquaredDistance = min(minSquaredDistance, offset.Dot(offset))
	}
	return math.Sqrt(minSquaredDistance)
}
