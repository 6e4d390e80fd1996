package nailrender

import (
	"image/color"
	"math"

	"tenfold/internal/geometry"
)

const displayGamma = 2.2

// linearColor is RGB in proportion to physical light, in which shading and blending are correct. White is 1.
type linearColor [3]float64

// Lookup tables replace math.Pow in the per-pixel conversions.
var (
	linearValueByByte = buildLinearValues()
	byteByLinearStep  = buildEncodedBytes()
)

func buildEncodedBytes() (values [math.MaxUint16 + 1]uint8) {
	for index := range values {
		values[index] = uint8(math.Round(math.MaxUint8 * math.Pow(float64(index)/math.MaxUint16, 1/displayGamma)))
	}
	return values
}

func buildLinearValues() (values [math.MaxUint8 + 1]float64) {
	for index := range values {
		values[index] = math.Pow(float64(index)/math.MaxUint8, displayGamma)
	}
	return values
}

func decodeColor(pixel color.RGBA) linearColor {
	return linearColor{linearValueByByte[pixel.R], linearValueByByte[pixel.G], linearValueByByte[pixel.B]}
}

func (c linearColor) encode(alpha float64) color.NRGBA {
	encodeChannel := func(value float64) uint8 {
		return byteByLinearStep[int(geometry.Clamp(value, 0, 1)*math.MaxUint16)]
	}
	return color.NRGBA{R: encodeChannel(c[0]), G: encodeChannel(c[1]), B: encodeChannel(c[2]), A: uint8(math.Round(math.MaxUint8 * alpha))}
}

// calculateLuminance uses the Rec. 709 weights.
func (c linearColor) calculateLuminance() float64 {
	return 0.2126*c[0] + 0.7152*c[1] + 0.0722*c[2]
}

func (c linearColor) add(other linearColor) linearColor {
	return linearColor{c[0] + other[0], c[1] + other[1], c[2] + other[2]}
}

func (c linearColor) multiply(other linearColor) linearColor {
	return linearColor{c[0] * other[0], c[1] * other[1], c[2] * other[2]}
}

func (c linearColor) scale(factor float64) linearColor {
	return linearColor{c[0] * factor, c[1] * factor, c[2] * factor}
}

// darken removes the fraction amount of the light. Light that skin scatters into a shadow is red,
// so red falls least; a neutral shadow looks like a grey outline.
func (c linearColor) darken(amount float64) linearColor {
	const redShare = 0.75
	return c.multiply(linearColor{1 - redShare*amount, 1 - amount, 1 - amount})
}

func (c linearColor) blend(other linearColor, fraction float64) linearColor {
	return c.scale(1 - fraction).add(other.scale(fraction))
}

// smoothstep rises from 0 at start to 1 at end, with no slope at either.
func smoothstep(start, end, value float64) float64 {
	fraction := geometry.Clamp((value-start)/(end-start), 0, 1)
	return fraction * fraction * (3 - 2*fraction)
}
