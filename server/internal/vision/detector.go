// Package vision finds the nails in a photo of a hand. Each stage has a file:
//
//  1. palm.go finds palms in a view of the photo.
//  2. landmarks.go finds the 21 joints of the hand around a palm.
//  3. search.go chooses the views, and keeps the hands that the landmark model confirms.
//     second_hand.go repeats the search with the first hand hidden.
//  4. estimate.go derives an approximate nail from each fingertip.
//  5. edges.go measures the colour edges around that estimate.
//  6. contour.go moves and resizes the estimate until its outline lies on those edges.
//
// docs/try-on.md gives the reasons and the measured accuracy.
package vision

import (
	"context"
	"image"

	"golang.org/x/sync/errgroup"

	"tenfold/internal/nail"
	"tenfold/internal/onnx"
)

// Config locates ONNX Runtime and the directory that holds the MediaPipe hand model files.
type Config struct {
	RuntimeLibraryPath string `env:"ONNX_RUNTIME_PATH,required,notEmpty"`
	ModelDirectory     string `env:"HAND_MODEL_DIRECTORY,required,notEmpty"`
}

// Detector finds nails. It is safe for concurrent use.
type Detector struct {
	palmModel     *onnx.Session
	landmarkModel *onnx.Session
}

// NewDetector loads the runtime and the models of config.
func NewDetector(config Config) (*Detector, error) {
	if err := onnx.LoadRuntime(config.RuntimeLibraryPath); err != nil {
		return nil, err
	}
	palmModel, err := loadModel(config.ModelDirectory, palmModelFile)
	if err != nil {
		return nil, err
	}
	landmarkModel, err := loadModel(config.ModelDirectory, landmarkModelFile)
	if err != nil {
		return nil, err
	}
	return &Detector{palmModel: palmModel, landmarkModel: landmarkModel}, nil
}

// DetectNails returns one box for each visible nail of photo, thumb first for each hand.
// The bounds of photo must start at (0, 0).
func (d *Detector) DetectNails(ctx context.Context, photo *image.RGBA) ([]nail.Box, error) {
	for _, round := range searchRounds {
		hands, err := d.findHands(ctx, photo, round)
		if err != nil {
			return nil, err
		}
		if len(hands) == 0 {
			continue
		}
		if hands, err = d.appendSecondHand(ctx, photo, hands); err != nil {
			return nil, err
		}
		boxes, err := fitNails(ctx, photo, hands)
		if err != nil || len(boxes) < round.minNailCount {
			return nil, err
		}
		return boxes, nil
	}
	return nil, nil
}

func fitNails(ctx context.Context, photo *image.RGBA, hands []hand) ([]nail.Box, error) {
	var estimates []nailEstimate
	for _, hand := range hands {
		estimates = append(estimates, estimateNails(hand)...)
	}
	fits, err := mapConcurrently(ctx, estimates, func(estimate nailEstimate) (contourFit, error) {
		return fitContour(photo, estimate), nil
	})
	if err != nil {
		return nil, err
	}
	var boxes []nail.Box
	for _, fit := range fits {
		if fit.confidence >= minContourConfidence && fit.box.IsCenteredIn(photo.Bounds()) {
			boxes = append(boxes, fit.box)
		}
	}
	return boxes, nil
}

// mapConcurrently calls transform for each of inputs in its own goroutine, and returns the results in order.
func mapConcurrently[Input, Output any](ctx context.Context, inputs []Input, transform func(Input) (Output, error)) ([]Output, error) {
	if err := ctx.Err(); err != nil {
		return nil, err
	}
	outputs := make([]Output, len(inputs))
	var group errgroup.Group
	for index, input := range inputs {
		group.Go(func() (err error) {
			outputs[index], err = transform(input)
			return err
		})
	}
	return outputs, group.Wait()
}
