// Package tflite reads the subset of the TensorFlow Lite model format that the MediaPipe hand models use.
package tflite

// OperatorCode is a value of BuiltinOperator in the TensorFlow Lite schema.
type OperatorCode int64

// OperatorCode values.
const (
	OperatorAdd             OperatorCode = 0
	OperatorConcatenation   OperatorCode = 2
	OperatorConv2D          OperatorCode = 3
	OperatorDepthwiseConv2D OperatorCode = 4
	OperatorDequantize      OperatorCode = 6
	OperatorFullyConnected  OperatorCode = 9
	OperatorLogistic        OperatorCode = 14
	OperatorMaxPool2D       OperatorCode = 17
	OperatorReshape         OperatorCode = 22
	OperatorResizeBilinear  OperatorCode = 23
	OperatorPad             OperatorCode = 34
	OperatorMean            OperatorCode = 40
	OperatorPReLU           OperatorCode = 54
)

// ElementType is a value of TensorType in the TensorFlow Lite schema.
type ElementType byte

// ElementType values.
const (
	Float32 ElementType = 0
	Float16 ElementType = 1
)

// Model is a computation graph. Operators are in execution order.
type Model struct {
	Tensors   []*Tensor
	Inputs    []*Tensor
	Outputs   []*Tensor
	Operators []Operator
}

// Tensor is a value in a Model. An image tensor has the axes batch, height, width, channels (NHWC).
type Tensor struct {
	Index       int
	Shape       []int64
	ElementType ElementType
	// Data holds the little-endian elements of a constant, and is empty for a computed value.
	Data []byte
}

// Operator is one step of a Model.
type Operator struct {
	Code   OperatorCode
	Inputs []*Tensor
	Output *Tensor
	// Window is set for convolutions and pooling.
	Window WindowOptions
}

// WindowOptions describes how a kernel slides over an image.
type WindowOptions struct {
	IsPadded bool
	// Strides holds the vertical, then the horizontal step.
	Strides []int64
	// HasReLU6 reports that the output is clamped to [0, 6].
	HasReLU6 bool
}
