package vision

import (
	"context"
	"image"
	"image/draw"
	"slices"
)

// A hand is hidden under maskStepCount squares between its wrist and each landmark.
// maskRadius is half the side of a square, in hand scales.
const (
	maskStepCount = 4
	maskRadius    = 0.8
)

// appendSecondHand searches photo again with the one hand of hands hidden,
// because the palm model often reports only the clearer of two hands that touch.
// Most photos show one hand, so only the first and cheapest round runs.
func (d *Detector) appendSecondHand(ctx context.Context, photo *image.RGBA, hands []hand) ([]hand, error) {
	if len(hands) == maxHandCount {
		return hands, nil
	}
	others, err := d.findHands(ctx, maskHand(photo, hands[0]), searchRounds[0])
	hands = append(hands, slices.DeleteFunc(others, hands[0].isSameHand)...)
	return hands[:min(len(hands), maxHandCount)], err
}

// maskHand returns a copy of photo in which subject is black.
func maskHand(photo *image.RGBA, subject hand) *image.RGBA {
	masked := &image.RGBA{Pix: slices.Clone(photo.Pix), Stride: photo.Stride, Rect: photo.Rect}
	wrist, radiusPx := subject.getWrist().Vector, int(maskRadius*subject.calculateScalePx())
	for _, joint := range subject.landmarks {
		for step := 1; step <= maskStepCount; step++ {
			center := wrist.Add(joint.Sub(wrist).Scale(float64(step) / maskStepCount))
			square := image.Rect(-radiusPx, -radiusPx, radiusPx, radiusPx).Add(image.Pt(int(center.X), int(center.Y)))
			draw.Draw(masked, square, image.Black, image.Point{}, draw.Src)
		}
	}
	return masked
}
