package vision

import (
	"image"
	"math"

	"tenfold/internal/geometry"
	"tenfold/internal/nail"
)

// The outline of a nail is a superellipse: an ellipse with squarer corners.
const (
	outlinePointCount  = 32
	outlineExponent    = 0.8
	typicalAspectRatio = 1.25
)

// The search tries every combination of these offsets, in patch cells, and size steps.
const (
	maxAcrossOffset              = 10
	maxAlongOffset               = 12
	minWidthStep, maxWidthStep   = -5, 4
	minLengthStep, maxLengthStep = -4, 6
	logScalePerStep              = 0.07
)

// A candidate loses deviationPenalty for each squared standard deviation by which it differs from the estimate.
const (
	deviationPenalty   = 0.015
	acrossDeviation    = 3
	alongDeviation     = 4
	logWidthDeviation  = 0.12
	logLengthDeviation = 0.2
)

const (
	// scoreTemperature is the loss of score that divides a candidate's weight by e.
	scoreTemperature = 0.03
	// minContourConfidence rejects the hidden fingertips that the landmark model also reports.
	minContourConfidence = 0.25
)

// contourFit is a nail box and the mean edge response on its outline.
type contourFit struct {
	box        nail.Box
	confidence float64
}

// outlinePoint is a point on the outline of a nail of half width 1 and half length 1.
type outlinePoint struct {
	position geometry.Vector
	// responses holds the edge response of each patch cell for the outline's direction at position.
	responses []float64
}

// candidate is a change to a nailEstimate, and the mean edge response on the changed outline.
type candidate struct {
	across, along, logWidth, logLength, score float64
}

// offsetScores holds the score of one outline size at each offset, by row and column.
type offsetScores [2*maxAlongOffset + 1][2*maxAcrossOffset + 1]float64

// fitContour returns the weighted mean of all candidates, which is more stable than the best one on faint edges.
func fitContour(photo *image.RGBA, estimate nailEstimate) contourFit {
	frame := geometry.NewFrame(estimate.center, estimate.angleRad, estimate.scalePx/patchCellsPerScale)
	outline := buildOutline(measureGradients(photo, frame))
	var mean candidateMean
	for widthStep := minWidthStep; widthStep <= maxWidthStep; widthStep++ {
		for lengthStep := minLengthStep; lengthStep <= maxLengthStep; lengthStep++ {
			logWidth, logLength := float64(widthStep)*logScalePerStep, float64(lengthStep)*logScalePerStep
			for row, scores := range scoreOffsets(outline, estimate.width*math.Exp(logWidth), estimate.length*math.Exp(logLength)) {
				for column, score := range scores {
					mean.add(candidate{float64(column - maxAcrossOffset), float64(row - maxAlongOffset), logWidth, logLength, score})
				}
			}
		}
	}
	center := frame.ToImage(mean.across, mean.along)
	return contourFit{confidence: mean.score, box: nail.Box{
		CenterXPx: center.X,
		CenterYPx: center.Y,
		WidthPx:   geometry.Clamp(estimate.width*estimate.scalePx*math.Exp(mean.logWidth), nail.MinBoxSidePx, nail.MaxBoxSidePx),
		LengthPx:  geometry.Clamp(estimate.length*estimate.scalePx*math.Exp(mean.logLength), nail.MinBoxSidePx, nail.MaxBoxSidePx),
		AngleDeg:  estimate.angleRad / geometry.RadiansPerDegree,
	}}
}

func buildOutline(gradients []gradient) []outlinePoint {
	raiseSigned := func(base, exponent float64) float64 { return math.Copysign(math.Pow(math.Abs(base), exponent), base) }
	var outline []outlinePoint
	for index := range outlinePointCount / 2 {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / outlinePointCount)
		position := geometry.Vector{X: raiseSigned(cosine, outlineExponent), Y: raiseSigned(sine, outlineExponent)}
		normal := geometry.Vector{X: raiseSigned(cosine, 2-outlineExponent), Y: raiseSigned(sine, 2-outlineExponent) / typicalAspectRatio}
		// Opposite points have parallel tangents, so they share their responses.
		responses := calculateEdgeResponses(gradients, normal.Scale(1/normal.Length()))
		outline = append(outline, outlinePoint{position, responses}, outlinePoint{position.Scale(-1), responses})
	}
	return outline
}

// scoreOffsets slides outline over the patch. width and length are multiples of the hand scale.
func scoreOffsets(outline []outlinePoint, width, length float64) *offsetScores {
	var scores offsetScores
	for _, point := range outline {
		firstColumn := int(math.Round(point.position.X*width/2*patchCellsPerScale)) - maxAcrossOffset
		firstRow := int(math.Round(point.position.Y*length/2*patchCellsPerScale)) - maxAlongOffset
		for row := range scores {
			startIndex := patchCenterIndex + (firstRow+row)*patchSide + firstColumn
			for column, response := range point.responses[startIndex : startIndex+len(scores[row])] {
				scores[row][column] += response / outlinePointCount
			}
		}
	}
	return &scores
}

// candidateMean is a running mean in which a candidate's weight grows exponentially with its penalised score.
type candidateMean struct {
	candidate
	totalWeight float64
}

func (m *candidateMean) add(next candidate) {
	squaredDeviation := geometry.Square(next.across/acrossDeviation) + geometry.Square(next.along/alongDeviation) +
		geometry.Square(next.logWidth/logWidthDeviation) + geometry.Square(next.logLength/logLengthDeviation)
	weight := math.Exp((next.score - deviationPenalty*squaredDeviation) / scoreTemperature)
	m.totalWeight += weight
	share := weight / m.totalWeight
	m.across = geometry.Interpolate(m.across, next.across, share)
	m.along = geometry.Interpolate(m.along, next.along, share)
	m.logWidth = geometry.Interpolate(m.logWidth, next.logWidth, share)
	m.logLength = geometry.Interpolate(m.logLength, next.logLength, share)
	m.score = geometry.Interpolate(m.score, next.score, share)
}
