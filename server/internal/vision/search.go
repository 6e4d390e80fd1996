package vision

import (
	"cmp"
	"context"
	"image"
	"math"
	"slices"

	"tenfold/internal/geometry"
)

const (
	maxHandCount         = 2
	minCandidatePresence = 0.5
	// minHandSeparation is the distance, in crop sizes, below which two centroids belong to one hand.
	minHandSeparation = 0.25
)

// searchRound is one attempt to find hands. It has a view, centred on the photo, for each scale and angle.
type searchRound struct {
	// scales are the view sizes, as multiples of the photo's longer side.
	scales []float64
	// angleCount is the number of rotations, evenly spaced around the circle.
	angleCount int
	// skipsPalmModel treats each view as the crop of a hand, which finds close-ups that show no palm.
	skipsPalmModel bool
	// minNailCount discards a result with fewer nails, for a round in which a hand alone is weak evidence.
	minNailCount int
}

// searchRounds run in order until one finds a hand, so a typical photo costs only the first.
// The palm model expects a hand at a distance, so most views are larger than the photo.
var searchRounds = []searchRound{
	{scales: []float64{1, 1.6}, angleCount: 1},
	{scales: []float64{2.5}, angleCount: 4},
	{scales: []float64{0.9, 1.4}, angleCount: 8, skipsPalmModel: true, minNailCount: 4},
}

func (r searchRound) listViews(photo *image.RGBA) []crop {
	size := geometry.Vector{X: float64(photo.Rect.Dx()), Y: float64(photo.Rect.Dy())}
	var views []crop
	for _, scale := range r.scales {
		for angleIndex := range r.angleCount {
			angleRad := 2 * math.Pi * float64(angleIndex) / float64(r.angleCount)
			views = append(views, crop{center: size.Scale(0.5), sizePx: scale * max(size.X, size.Y), angleRad: angleRad})
		}
	}
	return views
}

func (d *Detector) findHands(ctx context.Context, photo *image.RGBA, round searchRound) ([]hand, error) {
	regions := round.listViews(photo)
	if !round.skipsPalmModel {
		cropsByView, err := mapConcurrently(ctx, regions, func(view crop) ([]crop, error) { return d.findPalmCrops(photo, view) })
		if err != nil {
			return nil, err
		}
		regions = slices.Concat(cropsByView...)
	}
	candidates, err := d.findHandsInCrops(ctx, photo, regions, minCandidatePresence)
	if err != nil {
		return nil, err
	}
	slices.SortStableFunc(candidates, func(first, second hand) int { return cmp.Compare(second.presence, first.presence) })
	return d.confirmDistinctHands(ctx, photo, candidates)
}

func (d *Detector) confirmDistinctHands(ctx context.Context, photo *image.RGBA, candidates []hand) ([]hand, error) {
	var hands []hand
	for _, candidate := range candidates {
		if len(hands) == maxHandCount || slices.ContainsFunc(hands, candidate.isSameHand) {
			continue
		}
		confirmed, err := d.confirmHand(ctx, photo, candidate)
		if err != nil {
			return nil, err
		}
		if confirmed != nil && !slices.ContainsFunc(hands, confirmed.isSameHand) {
			hands = append(hands, *confirmed)
		}
	}
	return hands, nil
}

func (h hand) isSameHand(other hand) bool {
	return h.calculateCentroid().Sub(other.calculateCentroid()).Length() < minHandSeparation*alignCrop(other).sizePx
}
