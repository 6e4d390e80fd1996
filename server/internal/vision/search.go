package vision

import (
	"context"
	"image"
	"slices"

	"tenfold/internal/geometry"
)

const (
	maxHandCount         = 2
	minCandidatePresence = 0.5
	// minHandSeparation is the distance, in crop sizes, below which two centroids belong to one hand.
	minHandSeparation = 0.25
)

// view is a crop centred on the photo. scale is its size as a multiple of the photo's longer side.
type view struct {
	scale, angleDeg float64
}

var searchRounds = [][]view{
	{{1, 0}, {1.6, 0}},
	{{2.5, 0}}, {{2.5, 90}}, {{2.5, 180}}, {{2.5, 270}},
}

func (v view) toCrop(photo *image.RGBA) crop {
	size := geometry.Vector{X: float64(photo.Rect.Dx()), Y: float64(photo.Rect.Dy())}
	return crop{center: size.Scale(0.5), sizePx: v.scale * max(size.X, size.Y), angleRad: v.angleDeg * geometry.RadiansPerDegree}
}

func (d *Detector) findHands(ctx context.Context, photo *image.RGBA) ([]hand, error) {
	for _, views := range searchRounds {
		cropsByView, err := mapConcurrently(ctx, views, func(v view) ([]crop, error) { return d.findPalmCrops(photo, v.toCrop(photo)) })
		if err != nil {
			return nil, err
		}
		candidates, err := d.findHandsInCrops(ctx, photo, slices.Concat(cropsByView...), minCandidatePresence)
		if err != nil {
			return nil, err
		}
		hands, err := d.confirmDistinctHands(ctx, photo, candidates)
		if err != nil || len(hands) > 0 {
			return hands, err
		}
	}
	return nil, nil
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
