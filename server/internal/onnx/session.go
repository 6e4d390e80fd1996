// Package onnx runs a TensorFlow Lite model on ONNX Runtime, by converting it in memory.
package onnx

import (
	"errors"
	"fmt"
	"os"
	"slices"
	"sync"

	ort "github.com/yalue/onnxruntime_go"

	"tenfold/internal/tflite"
)

var runtimeMutex sync.Mutex

// LoadRuntime loads the shared library at libraryPath, unless the process has already loaded the runtime.
func LoadRuntime(libraryPath string) error {
	runtimeMutex.Lock()
	defer runtimeMutex.Unlock()
	if ort.IsInitialized() {
		return nil
	}
	// Only this variable stops every telemetry upload; ort.DisableTelemetry suppresses some events.
	if err := os.Setenv("ORT_DISABLE_TELEMETRY", "1"); err != nil {
		return fmt.Errorf("set ORT_DISABLE_TELEMETRY: %w", err)
	}
	ort.SetSharedLibraryPath(libraryPath)
	if err := ort.InitializeEnvironment(); err != nil {
		return fmt.Errorf("load ONNX Runtime from %s: %w", libraryPath, err)
	}
	return nil
}

// Session is a loaded model. It is safe for concurrent use and lasts until the process exits.
type Session struct {
	session     *ort.DynamicAdvancedSession
	inputShape  ort.Shape
	outputCount int
}

// NewSession converts and loads model. LoadRuntime must have succeeded.
func NewSession(model *tflite.Model) (_ *Session, err error) {
	converted, err := convertModel(model)
	if err != nil {
		return nil, err
	}
	options, err := ort.NewSessionOptions()
	if err != nil {
		return nil, fmt.Errorf("create session options: %w", err)
	}
	defer func() { err = errors.Join(err, options.Destroy()) }()
	// Callers run independent inputs in parallel, so each run stays on its caller's thread.
	if err := options.SetIntraOpNumThreads(1); err != nil {
		return nil, fmt.Errorf("set session thread count: %w", err)
	}
	session, err := ort.NewDynamicAdvancedSessionWithONNXData(converted.content, []string{converted.inputName}, converted.outputNames, options)
	if err != nil {
		return nil, fmt.Errorf("create session: %w", err)
	}
	return &Session{session: session, inputShape: model.Inputs[0].Shape, outputCount: len(model.Outputs)}, nil
}

// Run returns the flattened outputs of the model for input, in the model's order.
func (s *Session) Run(input []float32) (_ [][]float32, err error) {
	inputTensor, err := ort.NewTensor(s.inputShape, input)
	if err != nil {
		return nil, fmt.Errorf("create input tensor of shape %v: %w", s.inputShape, err)
	}
	defer func() { err = errors.Join(err, inputTensor.Destroy()) }()
	outputTensors := make([]ort.Value, s.outputCount)
	if err := s.session.Run([]ort.Value{inputTensor}, outputTensors); err != nil {
		return nil, fmt.Errorf("run session: %w", err)
	}
	outputs := make([][]float32, s.outputCount)
	for index, tensor := range outputTensors {
		outputs[index] = slices.Clone(tensor.(*ort.Tensor[float32]).GetData())
		err = errors.Join(err, tensor.Destroy())
	}
	return outputs, err
}
