package vision

import (
	"image"
	"math"

	"tenfold/internal/geometry"
)

// A patch is the photo around one nail estimate, resampled to a fixed scale.
// Columns run across the finger, and rows run toward its tip.
const (
	patchCellsPerScale = 40
	patchRadius        = 60
	patchSide          = 2*patchRadius + 1
	patchCellCount     = patchSide * patchSide
	patchCenterIndex   = patchRadius*patchSide + patchRadius
)

const (
	// darkNoiseOffset keeps the logarithm from amplifying sensor noise in dark pixels.
	darkNoiseOffset = 16
	// chromaGain favours changes of hue, since a bare nail is about as bright as the skin around it.
	chromaGain = 3
	// gradientNoiseFloor is the gradient at which an edge gets half of the full response.
	gradientNoiseFloor = 0.01
)

// blurKernel is a Gaussian with a standard deviation of one cell.
var blurKernel = [...]float64{0.054, 0.244, 0.404, 0.244, 0.054}

// gradient holds the products of a cell's derivatives across (x) and along (y), summed over the channels.
// They give the strength of the colour change in any direction.
type gradient struct {
	xx, xy, yy float64
}

func measureGradients(photo *image.RGBA, frame geometry.Frame) []gradient {
	gradients := make([]gradient, patchCellCount)
	for _, channel := range samplePatch(photo, frame) {
		blurred := blurAxis(blurAxis(channel, 1), patchSide)
		for index := patchSide; index < patchCellCount-patchSide; index++ {
			x := (blurred[index+1] - blurred[index-1]) / 2
			y := (blurred[index+patchSide] - blurred[index-patchSide]) / 2
			gradients[index].xx += x * x
			gradients[index].xy += x * y
			gradients[index].yy += y * y
		}
	}
	return gradients
}

// samplePatch returns brightness and two colour differences. They are logarithmic,
// so that an edge has the same strength on light and dark skin, and in bright and dim light.
func samplePatch(photo *image.RGBA, frame geometry.Frame) (channels [channelCount][]float64) {
	for index := range channels {
		channels[index] = make([]float64, patchCellCount)
	}
	for index := range patchCellCount {
		color := sampleCell(photo, frame, float64(index%patchSide-patchRadius), float64(index/patchSide-patchRadius))
		red, green, blue := math.Log(color[0]+darkNoiseOffset), math.Log(color[1]+darkNoiseOffset), math.Log(color[2]+darkNoiseOffset)
		channels[0][index] = (red + green + blue) / channelCount
		channels[1][index] = chromaGain * (red - green)
		channels[2][index] = chromaGain * (green - blue)
	}
	return channels
}

// sampleCell averages four points, because a cell can span several photo pixels.
func sampleCell(photo *image.RGBA, frame geometry.Frame, across, along float64) (mean [channelCount]float64) {
	offsets := [...]geometry.Vector{{X: -0.25, Y: -0.25}, {X: 0.25, Y: -0.25}, {X: -0.25, Y: 0.25}, {X: 0.25, Y: 0.25}}
	for _, offset := range offsets {
		for channel, value := range sampleColor(photo, frame.ToImage(across+offset.X, along+offset.Y)) {
			mean[channel] += value / float64(len(offsets))
		}
	}
	return mean
}

// blurAxis blurs along the axis on which neighbouring cells are stride apart.
// Cells at the border mix with the opposite border; no outline reaches them.
func blurAxis(values []float64, stride int) []float64 {
	margin := len(blurKernel) / 2 * stride
	blurred := make([]float64, len(values))
	for index := margin; index < len(values)-margin; index++ {
		for tapIndex, weight := range blurKernel {
			blurred[index] += weight * values[index-margin+tapIndex*stride]
		}
	}
	return blurred
}

// calculateEdgeResponses scores each cell for an outline with the unit vector normal:
// near 1 where an edge follows the outline, near -1 where one crosses it, and 0 where the colour is flat.
func calculateEdgeResponses(gradients []gradient, normal geometry.Vector) []float64 {
	responses := make([]float64, len(gradients))
	for index, cell := range gradients {
		totalEnergy := cell.xx + cell.yy
		normalEnergy := normal.X*normal.X*cell.xx + 2*normal.X*normal.Y*cell.xy + normal.Y*normal.Y*cell.yy
		// Rounding can make either energy slightly negative.
		normalChange, tangentChange := math.Sqrt(math.Abs(normalEnergy)), math.Sqrt(math.Abs(totalEnergy-normalEnergy))
		responses[index] = (normalChange - tangentChange) / (math.Sqrt(totalEnergy) + gradientNoiseFloor)
	}
	return responses
}
