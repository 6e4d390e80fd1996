package onnx

import (
	"fmt"

	"tenfold/internal/tflite"
)

// Axes of a TensorFlow Lite image tensor, which is NHWC. The image operators of ONNX need NCHW,
// so the graph transposes its input once and keeps each image in NCHW until a reshape.
const (
	batchAxis = iota
	heightAxis
	widthAxis
	channelAxis
)

var (
	channelsFirstOrder   = []int64{batchAxis, channelAxis, heightAxis, widthAxis}
	depthwiseWeightOrder = []int64{channelAxis, batchAxis, heightAxis, widthAxis}
	// channelsLastOrder is the inverse of channelsFirstOrder.
	channelsLastOrder = []int64{0, 2, 3, 1}
)

type convertedModel struct {
	content     []byte
	inputName   string
	outputNames []string
}

type converter struct {
	graphBuilder
	// valueNames maps the index of a TensorFlow Lite tensor to its ONNX value.
	valueNames map[int]string
}

// convertModel translates source, which has one image input, operator by operator.
func convertModel(source *tflite.Model) (*convertedModel, error) {
	c := &converter{valueNames: map[int]string{}}
	converted := &convertedModel{inputName: c.addInput(source.Inputs[0].Shape)}
	c.valueNames[source.Inputs[0].Index] = c.addTranspose(converted.inputName, channelsFirstOrder)
	c.addWeights(source.Tensors)
	for _, operator := range source.Operators {
		name, err := c.addOperator(operator)
		if err != nil {
			return nil, err
		}
		if operator.Window.HasReLU6 {
			name = c.addNode("Clip", []string{name, c.addFloatScalar(0), c.addFloatScalar(6)})
		}
		c.valueNames[operator.Output.Index] = name
	}
	converted.outputNames = c.listValueNames(source.Outputs)
	for index, output := range source.Outputs {
		c.declareOutput(converted.outputNames[index], output.Shape)
	}
	converted.content = c.encodeModel()
	return converted, nil
}

// addWeights skips the integer constants: they hold sizes, which addOperator derives from the tensor shapes.
func (c *converter) addWeights(tensors []*tflite.Tensor) {
	floatTypes := map[tflite.ElementType]int64{tflite.Float32: elementTypeFloat32, tflite.Float16: elementTypeFloat16}
	for _, tensor := range tensors {
		if elementType, isFloat := floatTypes[tensor.ElementType]; isFloat && len(tensor.Data) > 0 {
			c.valueNames[tensor.Index] = c.addConstant(elementType, tensor.Shape, tensor.Data)
		}
	}
}

func (c *converter) listValueNames(tensors []*tflite.Tensor) []string {
	var names []string
	for _, tensor := range tensors {
		names = append(names, c.valueNames[tensor.Index])
	}
	return names
}

// addOperator adds casts and transposes of weights as nodes. ONNX Runtime evaluates them once, at load.
func (c *converter) addOperator(operator tflite.Operator) (string, error) {
	inputs, shape := c.listValueNames(operator.Inputs), operator.Output.Shape
	switch operator.Code {
	case tflite.OperatorDequantize:
		return c.addNode("Cast", inputs, newIntAttribute("to", elementTypeFloat32)), nil
	case tflite.OperatorConv2D:
		return c.addConvolution(operator, channelsFirstOrder, 1), nil
	case tflite.OperatorDepthwiseConv2D:
		return c.addConvolution(operator, depthwiseWeightOrder, shape[channelAxis]), nil
	case tflite.OperatorAdd:
		return c.addNode("Add", inputs), nil
	case tflite.OperatorPReLU:
		slopes := c.addNode("Reshape", []string{inputs[1], c.addIntVector(shape[channelAxis], 1, 1)})
		return c.addNode("PRelu", []string{inputs[0], slopes}), nil
	case tflite.OperatorMaxPool2D:
		attributes := append(listWindowAttributes(operator.Window), newIntsAttribute("kernel_shape", operator.Window.Strides...))
		return c.addNode("MaxPool", inputs, attributes...), nil
	case tflite.OperatorPad:
		addedChannelCount := shape[channelAxis] - operator.Inputs[0].Shape[channelAxis]
		return c.addNode("Pad", []string{inputs[0], c.addIntVector(0, 0, 0, 0, 0, addedChannelCount, 0, 0)}), nil
	case tflite.OperatorResizeBilinear:
		sizes := c.addIntVector(shape[batchAxis], shape[channelAxis], shape[heightAxis], shape[widthAxis])
		const omittedInput = ""
		return c.addNode("Resize", []string{inputs[0], omittedInput, omittedInput, sizes}, newStringAttribute("mode", "linear")), nil
	case tflite.OperatorReshape:
		return c.addNode("Reshape", []string{c.addTranspose(inputs[0], channelsLastOrder), c.addIntVector(shape...)}), nil
	case tflite.OperatorConcatenation:
		return c.addNode("Concat", inputs, newIntAttribute("axis", 1)), nil
	case tflite.OperatorMean:
		return c.addNode("Flatten", []string{c.addNode("GlobalAveragePool", inputs[:1])}), nil
	case tflite.OperatorFullyConnected:
		return c.addNode("Gemm", inputs, newIntAttribute("transB", 1)), nil
	case tflite.OperatorLogistic:
		return c.addNode("Sigmoid", inputs), nil
	default:
		return "", fmt.Errorf("unsupported TensorFlow Lite operator code %d", operator.Code)
	}
}

func (c *converter) addConvolution(operator tflite.Operator, weightOrder []int64, groupCount int64) string {
	inputs := c.listValueNames(operator.Inputs)
	inputs[1] = c.addTranspose(inputs[1], weightOrder)
	return c.addNode("Conv", inputs, append(listWindowAttributes(operator.Window), newIntAttribute("group", groupCount))...)
}

func listWindowAttributes(window tflite.WindowOptions) []message {
	padding := "VALID"
	if window.IsPadded {
		padding = "SAME_UPPER"
	}
	return []message{newStringAttribute("auto_pad", padding), newIntsAttribute("strides", window.Strides...)}
}
