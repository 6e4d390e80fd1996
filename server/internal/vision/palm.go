package vision

import (
	"cmp"
	"image"
	"math"
	"slices"

	"tenfold/internal/geometry"
)

const (
	palmInputSidePx = 192
	// palmValueCount is the number of outputs per anchor: x and y of the centre, the size and seven keypoints.
	palmValueCount = 18
	// minPalmScore is low because the landmark model confirms each palm afterwards.
	minPalmScore = 0.25
	// minSamePalmOverlap is the intersection over union above which two detections are one palm.
	minSamePalmOverlap = 0.3
	// A crop of the whole hand is palmCropScale palms wide, and is centred palmCropShift palms toward the fingers.
	palmCropScale = 2.6
	palmCropShift = 0.5
)

// palmAnchors are the fixed points of a view from which the model reports offsets, in output order.
var palmAnchors = slices.Concat(listGridAnchors(24, 2), listGridAnchors(12, 6))

// palm is a detection in the coordinates of its view, which run from 0 to 1.
type palm struct {
	score                              float64
	center, size, wrist, middleKnuckle geometry.Vector
}

// findPalmCrops returns a crop of the whole hand for each palm in view, best first.
func (d *Detector) findPalmCrops(photo *image.RGBA, view crop) ([]crop, error) {
	outputs, err := d.palmModel.Run(sampleTensor(photo, view, palmInputSidePx, borderBlack))
	if err != nil {
		return nil, err
	}
	var crops []crop
	for _, detection := range mergePalms(decodePalms(outputs[0], outputs[1])) {
		angleRad := detection.middleKnuckle.Sub(detection.wrist).AngleRad()
		crops = append(crops, crop{
			center:   view.toPhoto(geometry.NewFrame(detection.center, angleRad, detection.size.Y).ToImage(0, palmCropShift)),
			sizePx:   palmCropScale * max(detection.size.X, detection.size.Y) * view.sizePx,
			angleRad: angleRad + view.angleRad,
		})
	}
	return crops, nil
}

func listGridAnchors(cellsPerSide, anchorsPerCell int) []geometry.Vector {
	var anchors []geometry.Vector
	for row := range cellsPerSide {
		for column := range cellsPerSide {
			center := geometry.Vector{X: float64(column) + 0.5, Y: float64(row) + 0.5}.Scale(1 / float64(cellsPerSide))
			anchors = append(anchors, slices.Repeat([]geometry.Vector{center}, anchorsPerCell)...)
		}
	}
	return anchors
}

// decodePalms returns the detections that reach minPalmScore, best first.
func decodePalms(values, logits []float32) []palm {
	var palms []palm
	for anchorIndex, anchor := range palmAnchors {
		score := 1 / (1 + math.Exp(-float64(logits[anchorIndex])))
		if score < minPalmScore {
			continue
		}
		readPair := func(pairIndex int) geometry.Vector {
			pair := values[anchorIndex*palmValueCount+2*pairIndex:]
			return geometry.Vector{X: float64(pair[0]), Y: float64(pair[1])}.Scale(1.0 / palmInputSidePx)
		}
		palms = append(palms, palm{
			score:         score,
			center:        anchor.Add(readPair(0)),
			size:          readPair(1),
			wrist:         anchor.Add(readPair(2)),
			middleKnuckle: anchor.Add(readPair(4)),
		})
	}
	slices.SortFunc(palms, func(first, second palm) int { return cmp.Compare(second.score, first.score) })
	return palms
}

// mergePalms replaces each group of overlapping detections, which neighbouring anchors produce, with its mean.
func mergePalms(sortedPalms []palm) []palm {
	var merged []palm
	for len(sortedPalms) > 0 && len(merged) < maxHandCount {
		group := []palm{sortedPalms[0]}
		var remaining []palm
		for _, other := range sortedPalms[1:] {
			if calculatePalmOverlap(group[0], other) > minSamePalmOverlap {
				group = append(group, other)
			} else {
				remaining = append(remaining, other)
			}
		}
		merged, sortedPalms = append(merged, averagePalms(group)), remaining
	}
	return merged
}

func calculatePalmOverlap(first, second palm) float64 {
	offset := first.center.Sub(second.center)
	width := min(first.size.X, second.size.X, (first.size.X+second.size.X)/2-math.Abs(offset.X))
	height := min(first.size.Y, second.size.Y, (first.size.Y+second.size.Y)/2-math.Abs(offset.Y))
	intersection := max(width, 0) * max(height, 0)
	return intersection / (first.size.X*first.size.Y + second.size.X*second.size.Y - intersection)
}

// averagePalms weights each of palms by its score.
func averagePalms(palms []palm) palm {
	var totalScore float64
	for _, detection := range palms {
		totalScore += detection.score
	}
	mean := palm{score: totalScore / float64(len(palms))}
	for _, detection := range palms {
		weight := detection.score / totalScore
		mean.center = mean.center.Add(detection.center.Scale(weight))
		mean.size = mean.size.Add(detection.size.Scale(weight))
		mean.wrist = mean.wrist.Add(detection.wrist.Scale(weight))
		mean.middleKnuckle = mean.middleKnuckle.Add(detection.middleKnuckle.Scale(weight))
	}
	return mean
}
