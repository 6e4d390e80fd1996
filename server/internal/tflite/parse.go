package tflite

import flatbuffers "github.com/google/flatbuffers/go"

// Field indices of the TensorFlow Lite schema, named by table and field.
const (
	modelOperatorCodes = 1
	modelSubgraphs     = 2
	modelBuffers       = 4

	subgraphTensors   = 0
	subgraphInputs    = 1
	subgraphOutputs   = 2
	subgraphOperators = 3

	tensorShape       = 0
	tensorElementType = 1
	tensorBufferIndex = 2

	bufferData = 0

	operatorCodeLegacyValue = 0
	operatorCodeValue       = 3

	operatorCodeIndex = 0
	operatorInputs    = 1
	operatorOutputs   = 2
	operatorOptions   = 4

	windowPadding      = 0
	windowStrideWidth  = 1
	windowStrideHeight = 2
)

// Enum values of the TensorFlow Lite schema.
const (
	paddingSame     = 0
	activationReLU6 = 3
)

var activationFieldByWindowOperator = map[OperatorCode]int{
	OperatorConv2D:          3,
	OperatorDepthwiseConv2D: 4,
	OperatorMaxPool2D:       5,
}

// ParseModel returns the first subgraph of content. FlatBuffers does not validate offsets,
// so ParseModel panics on a malformed file: verify the checksum of content first.
func ParseModel(content []byte) *Model {
	root := table{flatbuffers.Table{Bytes: content, Pos: flatbuffers.GetUOffsetT(content)}}
	subgraph := root.readTables(modelSubgraphs)[0]
	buffers := root.readTables(modelBuffers)
	operatorCodes := root.readTables(modelOperatorCodes)

	model := &Model{}
	for index, tensor := range subgraph.readTables(subgraphTensors) {
		model.Tensors = append(model.Tensors, &Tensor{
			Index:       index,
			Shape:       tensor.readInts(tensorShape),
			ElementType: ElementType(tensor.readByte(tensorElementType)),
			Data:        buffers[tensor.readInt(tensorBufferIndex)].readBytes(bufferData),
		})
	}
	model.Inputs = model.selectTensors(subgraph.readInts(subgraphInputs))
	model.Outputs = model.selectTensors(subgraph.readInts(subgraphOutputs))
	for _, operator := range subgraph.readTables(subgraphOperators) {
		code := parseOperatorCode(operatorCodes[operator.readInt(operatorCodeIndex)])
		model.Operators = append(model.Operators, Operator{
			Code:   code,
			Inputs: model.selectTensors(operator.readInts(operatorInputs)),
			Output: model.Tensors[operator.readInts(operatorOutputs)[0]],
			Window: parseWindowOptions(operator, code),
		})
	}
	return model
}

func (m *Model) selectTensors(indices []int64) []*Tensor {
	var tensors []*Tensor
	for _, index := range indices {
		tensors = append(tensors, m.Tensors[index])
	}
	return tensors
}

// parseOperatorCode reads both code fields, because older files set only the legacy one.
func parseOperatorCode(code table) OperatorCode {
	return OperatorCode(max(int64(code.readByte(operatorCodeLegacyValue)), code.readInt(operatorCodeValue)))
}

func parseWindowOptions(operator table, code OperatorCode) WindowOptions {
	activationField, hasWindow := activationFieldByWindowOperator[code]
	if !hasWindow {
		return WindowOptions{}
	}
	options := operator.readTable(operatorOptions)
	return WindowOptions{
		IsPadded: options.readByte(windowPadding) == paddingSame,
		Strides:  []int64{options.readInt(windowStrideHeight), options.readInt(windowStrideWidth)},
		HasReLU6: options.readByte(activationField) == activationReLU6,
	}
}
