package vision

import (
	"context"
	"image"
	"slices"

	"tenfold/internal/geometry"
)

const (
	landmarkInputSidePx = 224
	// minConfirmedPresence applies to a crop that is aligned on the hand. It rejects feet and other skin.
	minConfirmedPresence = 0.9
	// minConfirmedVariantCount rejects a chance match, which does not survive a small change of the crop.
	minConfirmedVariantCount = 2
	// An aligned crop is alignedCropScale times the bounding box of stableLandmarkIndices,
	// and is centred alignedCropShift of the box's height toward the fingers.
	alignedCropScale = 2
	alignedCropShift = 0.1
)

// stableLandmarkIndices are the wrist and the lower joints, which move little when the fingers bend.
var stableLandmarkIndices = []int{0, 1, 2, 3, 5, 6, 9, 10, 13, 14, 17, 18}

// cropVariations perturb an aligned crop. The model's errors differ between them, so their mean is more accurate.
var cropVariations = []struct{ angleRad, scale float64 }{{-0.2, 1}, {0.2, 1}, {0, 0.92}, {0, 1.12}}

func (d *Detector) findLandmarks(photo *image.RGBA, region crop) (hand, error) {
	outputs, err := d.landmarkModel.Run(sampleTensor(photo, region, landmarkInputSidePx, borderRepeated))
	if err != nil {
		return hand{}, err
	}
	result := hand{presence: float64(outputs[1][0]), handedness: float64(outputs[2][0])}
	for index := range result.landmarks {
		x, y, depth := float64(outputs[0][3*index]), float64(outputs[0][3*index+1]), float64(outputs[0][3*index+2])
		result.landmarks[index] = landmark{
			Vector:  region.toPhoto(geometry.Vector{X: x, Y: y}.Scale(1.0 / landmarkInputSidePx)),
			depthPx: depth / landmarkInputSidePx * region.sizePx,
		}
	}
	return result, nil
}

// findHandsInCrops returns the hand of each of regions whose presence reaches minPresence.
func (d *Detector) findHandsInCrops(ctx context.Context, photo *image.RGBA, regions []crop, minPresence float64) ([]hand, error) {
	hands, err := mapConcurrently(ctx, regions, func(region crop) (hand, error) { return d.findLandmarks(photo, region) })
	return slices.DeleteFunc(hands, func(result hand) bool { return result.presence < minPresence }), err
}

// confirmHand measures candidate again in crops aligned on it. It returns nil when it is not a hand.
func (d *Detector) confirmHand(ctx context.Context, photo *image.RGBA, candidate hand) (*hand, error) {
	aligned, err := d.findLandmarks(photo, alignCrop(candidate))
	if err != nil || aligned.presence < minConfirmedPresence {
		return nil, err
	}
	region := alignCrop(aligned)
	var variants []crop
	for _, variation := range cropVariations {
		variants = append(variants, crop{region.center, region.sizePx * variation.scale, region.angleRad + variation.angleRad})
	}
	samples, err := d.findHandsInCrops(ctx, photo, variants, minConfirmedPresence)
	if err != nil || len(samples) < minConfirmedVariantCount {
		return nil, err
	}
	return new(averageHands(append(samples, aligned))), nil
}

// alignCrop returns the crop that the model was trained on: centred on subject, with the fingers pointing up.
func alignCrop(subject hand) crop {
	wrist := subject.getWrist().Vector
	outerKnuckles := subject.getBase(indexFinger).Add(subject.getBase(ringFinger).Vector).Scale(0.5)
	angleRad := outerKnuckles.Add(subject.getBase(middleFinger).Vector).Scale(0.5).Sub(wrist).AngleRad()
	frame := geometry.NewFrame(wrist, angleRad, 1)

	var left, right, bottom, top float64
	for _, index := range stableLandmarkIndices {
		across, along := frame.FromImage(subject.landmarks[index].Vector)
		left, right = min(left, across), max(right, across)
		bottom, top = min(bottom, along), max(top, along)
	}
	return crop{
		center:   frame.ToImage((left+right)/2, (bottom+top)/2+alignedCropShift*(top-bottom)),
		sizePx:   alignedCropScale * max(right-left, top-bottom),
		angleRad: angleRad,
	}
}
