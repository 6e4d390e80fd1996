package vision

import (
	"image"
	"math"

	"tenfold/internal/geometry"
)

const channelCount = 3

// crop is a rotated square of the photo.
type crop struct {
	center   geometry.Vector
	sizePx   float64
	angleRad float64
}

// borderMode is the content of a crop outside the photo.
type borderMode int

const (
	borderBlack borderMode = iota
	borderRepeated
)

// getFrame returns the frame in which the crop spans -0.5 to 0.5 on both axes.
func (c crop) getFrame() geometry.Frame {
	return geometry.NewFrame(c.center, c.angleRad, c.sizePx)
}

// toPhoto converts point, which is (0, 0) at the crop's top left and (1, 1) at its bottom right, to photo pixels.
func (c crop) toPhoto(point geometry.Vector) geometry.Vector {
	return c.getFrame().ToImage(point.X-0.5, 0.5-point.Y)
}

// sampleTensor resamples region to a model input: sidePx rows of sidePx RGB values in [0, 1].
func sampleTensor(photo *image.RGBA, region crop, sidePx int, border borderMode) []float32 {
	frame, side := region.getFrame(), float64(sidePx)
	width, height := float64(photo.Rect.Dx()), float64(photo.Rect.Dy())
	tensor := make([]float32, 0, sidePx*sidePx*channelCount)
	for row := range sidePx {
		for column := range sidePx {
			point := frame.ToImage((float64(column)+0.5)/side-0.5, 0.5-(float64(row)+0.5)/side)
			isInPhoto := point.X >= 0 && point.Y >= 0 && point.X < width && point.Y < height
			var color [channelCount]float64
			if isInPhoto || border == borderRepeated {
				color = sampleColor(photo, point)
			}
			tensor = append(tensor, float32(color[0]/math.MaxUint8), float32(color[1]/math.MaxUint8), float32(color[2]/math.MaxUint8))
		}
	}
	return tensor
}

// sampleColor interpolates the 8-bit RGB values of the four pixels around point. Edge pixels repeat outside photo.
func sampleColor(photo *image.RGBA, point geometry.Vector) (color [channelCount]float64) {
	lastColumn, lastRow := photo.Rect.Dx()-1, photo.Rect.Dy()-1
	x := geometry.Clamp(point.X-0.5, 0, float64(lastColumn))
	y := geometry.Clamp(point.Y-0.5, 0, float64(lastRow))
	left, top := int(x), int(y)
	right, bottom := min(left+1, lastColumn), min(top+1, lastRow)
	topLeft, topRight := photo.Pix[photo.PixOffset(left, top):], photo.Pix[photo.PixOffset(right, top):]
	bottomLeft, bottomRight := photo.Pix[photo.PixOffset(left, bottom):], photo.Pix[photo.PixOffset(right, bottom):]
	for channel := range color {
		upper := geometry.Interpolate(float64(topLeft[channel]), float64(topRight[channel]), x-float64(left))
		lower := geometry.Interpolate(float64(bottomLeft[channel]), float64(bottomRight[channel]), x-float64(left))
		color[channel] = geometry.Interpolate(upper, lower, y-float64(top))
	}
	return color
}
