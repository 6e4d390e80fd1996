package nailrender

import (
	"image"
	"math"
	"slices"

	"tenfold/internal/geometry"
	"tenfold/internal/nail"
)

// Exposure follows the photo's brightest areas and, only weakly, the skin:
// exposure from skin alone would turn white polish grey on dark skin.
const (
	whitePercentile        = 0.95
	exposureScale          = 1.1
	whiteExponent          = 0.4
	skinExponent           = 0.15
	referenceSkinLuminance = 0.42
	minExposureGain        = 0.35
	maxExposureGain        = 1.12
	// A finger in shadow gets a darker nail than the others, within these factors.
	minFingerGain, maxFingerGain = 0.7, 1.15
)

// The polish takes a little of the difference between the skin's hue and neutralSkinChroma, as the light's colour.
const (
	tintExponent     = 0.2
	minTint, maxTint = 0.88, 1.08
)

var neutralSkinChroma = linearColor{1.45, 0.89, 0.72}

const (
	// sideContrastGain converts the contrast between the two sides of a finger to a light direction.
	sideContrastGain = 2
	// defaultLightSide puts the light slightly to the photo's left when both sides are equally bright.
	defaultLightSide = -0.2
	maxLightSide     = 0.5
	// minSkinValue prevents a division by zero on a black photo.
	minSkinValue = 1e-4
)

// lighting is the light that falls on one nail.
type lighting struct {
	color linearColor
	// side is the sine of the light's angle across the nail: negative from the left, positive from the right.
	side float64
}

// estimateLighting returns the lighting of each of boxes, from the skin just before its cuticle.
func estimateLighting(photo *image.RGBA, boxes []nail.Box) []lighting {
	lightings := make([]lighting, len(boxes))
	fingerLuminances := make([]float64, len(boxes))
	var handSkin linearColor
	for index, box := range boxes {
		leftSkin, rightSkin := sampleSkin(photo, box, -1), sampleSkin(photo, box, 1)
		left, right := leftSkin.calculateLuminance(), rightSkin.calculateLuminance()
		side := sideContrastGain*(right-left)/(right+left) + defaultLightSide*math.Cos(box.AngleDeg*geometry.RadiansPerDegree)
		lightings[index].side = geometry.Clamp(side, -maxLightSide, maxLightSide)
		fingerLuminances[index] = (left + right) / 2
		handSkin = handSkin.add(leftSkin.blend(rightSkin, 0.5).scale(1 / float64(len(boxes))))
	}
	handLight := estimateLightColor(measureWhiteLuminance(photo), handSkin)
	for index, luminance := range fingerLuminances {
		fingerGain := math.Sqrt(luminance / handSkin.calculateLuminance())
		lightings[index].color = handLight.scale(geometry.Clamp(fingerGain, minFingerGain, maxFingerGain))
	}
	return lightings
}

func estimateLightColor(whiteLuminance float64, skin linearColor) linearColor {
	skinLuminance := skin.calculateLuminance()
	exposureGain := exposureScale * math.Pow(whiteLuminance, whiteExponent) * math.Pow(skinLuminance/referenceSkinLuminance, skinExponent)
	var tint linearColor
	for channel := range tint {
		tint[channel] = geometry.Clamp(math.Pow(skin[channel]/skinLuminance/neutralSkinChroma[channel], tintExponent), minTint, maxTint)
	}
	return tint.scale(geometry.Clamp(exposureGain, minExposureGain, maxExposureGain))
}

// sampleSkin returns the mean colour on the left (side -1) or right (side 1) of the finger of box.
func sampleSkin(photo *image.RGBA, box nail.Box, side float64) linearColor {
	acrossDistances, cuticleDistances := []float64{0.25, 0.3, 0.35}, []float64{0.2, 0.3, 0.4, 0.5}
	frame, cuticle := box.GetFrame(box.WidthPx), -box.LengthPx/box.WidthPx/2
	mean := linearColor{minSkinValue, minSkinValue, minSkinValue}
	for _, acrossDistance := range acrossDistances {
		for _, cuticleDistance := range cuticleDistances {
			point := frame.ToImage(side*acrossDistance, cuticle-cuticleDistance)
			pixel := photo.RGBAAt(geometry.Clamp(int(point.X), 0, photo.Rect.Dx()-1), geometry.Clamp(int(point.Y), 0, photo.Rect.Dy()-1))
			mean = mean.add(decodeColor(pixel).scale(1 / float64(len(acrossDistances)*len(cuticleDistances))))
		}
	}
	return mean
}

func measureWhiteLuminance(photo *image.RGBA) float64 {
	const sampleStepPx = 16
	var luminances []float64
	for y := 0; y < photo.Rect.Dy(); y += sampleStepPx {
		for x := 0; x < photo.Rect.Dx(); x += sampleStepPx {
			luminances = append(luminances, decodeColor(photo.RGBAAt(x, y)).calculateLuminance())
		}
	}
	slices.Sort(luminances)
	return luminances[int(whitePercentile*float64(len(luminances)))]
}
