package main

import (
	"image"
	"image/color"
	"math"

	"tenfold/internal/geometry"
	"tenfold/internal/nail"
)

// minNailPixelCount excludes the specks that compression leaves in a mask.
const minNailPixelCount = 20

// labelledNail holds the pixel centres of one connected white region of a mask.
type labelledNail []geometry.Vector

// extractNails returns the white regions of mask, and erases them from it.
func extractNails(mask *image.RGBA) []labelledNail {
	var nails []labelledNail
	for y := range mask.Rect.Dy() {
		for x := range mask.Rect.Dx() {
			if region := extractRegion(mask, image.Pt(x, y)); len(region) >= minNailPixelCount {
				nails = append(nails, region)
			}
		}
	}
	return nails
}

func extractRegion(mask *image.RGBA, start image.Point) labelledNail {
	var region labelledNail
	for queue := []image.Point{start}; len(queue) > 0; queue = queue[1:] {
		x, y := queue[0].X, queue[0].Y
		if mask.RGBAAt(x, y).R > math.MaxUint8/2 {
			mask.SetRGBA(x, y, color.RGBA{})
			region = append(region, geometry.Vector{X: float64(x) + 0.5, Y: float64(y) + 0.5})
			queue = append(queue, image.Pt(x-1, y), image.Pt(x+1, y), image.Pt(x, y-1), image.Pt(x, y+1))
		}
	}
	return region
}

func (n labelledNail) isCenteredIn(box nail.Box) bool {
	var sum geometry.Vector
	for _, pixel := range n {
		sum = sum.Add(pixel)
	}
	return box.Contains(sum.Scale(1 / float64(len(n))))
}

// calculateIoU returns the intersection over union of box and the nail's bounding rectangle at the angle of box.
func (n labelledNail) calculateIoU(box nail.Box) float64 {
	frame := box.GetFrame(1)
	left, right, bottom, top := math.Inf(1), math.Inf(-1), math.Inf(1), math.Inf(-1)
	for _, pixel := range n {
		across, along := frame.FromImage(pixel)
		left, right = min(left, across-0.5), max(right, across+0.5)
		bottom, top = min(bottom, along-0.5), max(top, along+0.5)
	}
	width := max(0, min(right, box.WidthPx/2)-max(left, -box.WidthPx/2))
	length := max(0, min(top, box.LengthPx/2)-max(bottom, -box.LengthPx/2))
	return width * length / (box.WidthPx*box.LengthPx + (right-left)*(top-bottom) - width*length)
}
