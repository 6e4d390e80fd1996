// Package vision finds the nails in a photo of a hand.
package vision

import (
	"context"
	"errors"
	"image"

	"tenfold/internal/nail"
)

// Config locates ONNX Runtime and the directory that holds the MediaPipe hand model files.
type Config struct {
	RuntimeLibraryPath string `env:"ONNX_RUNTIME_PATH,required,notEmpty"`
	ModelDirectory     string `env:"HAND_MODEL_DIRECTORY,required,notEmpty"`
}

// Detector finds nails. It is safe for concurrent use.
type Detector struct{}

// NewDetector loads the runtime and the models of config.
func NewDetector(Config) (*Detector, error) {
	return &Detector{}, nil
}

// DetectNails returns one box for each visible nail of photo.
func (d *Detector) DetectNails(context.Context, *image.RGBA) ([]nail.Box, error) {
	return nil, errors.ErrUnsupported
}
