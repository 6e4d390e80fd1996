package onnx

import (
	"encoding/binary"
	"fmt"
	"math"
)

const (
	targetIRVersion          = 7
	targetOperatorSetVersion = 13
)

// graphBuilder encodes an ONNX graph. Nodes refer to values by name, and each add method returns the name of its value.
type graphBuilder struct {
	graph      message
	valueCount int
}

func (b *graphBuilder) createValueName() string {
	b.valueCount++
	return fmt.Sprintf("value%d", b.valueCount)
}

func (b *graphBuilder) addInput(shape []int64) string {
	name := b.createValueName()
	b.graph = b.graph.appendBytes(graphInput, newValueInfo(name, shape))
	return name
}

func (b *graphBuilder) declareOutput(name string, shape []int64) {
	b.graph = b.graph.appendBytes(graphOutput, newValueInfo(name, shape))
}

func (b *graphBuilder) addNode(operatorType string, inputNames []string, attributes ...message) string {
	name := b.createValueName()
	node := message{}.appendString(nodeOperatorType, operatorType).appendString(nodeOutput, name)
	for _, inputName := range inputNames {
		node = node.appendString(nodeInput, inputName)
	}
	for _, attribute := range attributes {
		node = node.appendBytes(nodeAttribute, attribute)
	}
	b.graph = b.graph.appendBytes(graphNode, node)
	return name
}

func (b *graphBuilder) addTranspose(inputName string, axisOrder []int64) string {
	return b.addNode("Transpose", []string{inputName}, newIntsAttribute("perm", axisOrder...))
}

func (b *graphBuilder) addConstant(elementType int64, shape []int64, data []byte) string {
	name := b.createValueName()
	b.graph = b.graph.appendBytes(graphInitializer, message{}.
		appendString(tensorName, name).
		appendInts(tensorDimensions, shape...).
		appendInts(tensorElementType, elementType).
		appendBytes(tensorRawData, data))
	return name
}

func (b *graphBuilder) addFloatScalar(value float32) string {
	return b.addConstant(elementTypeFloat32, nil, binary.LittleEndian.AppendUint32(nil, math.Float32bits(value)))
}

func (b *graphBuilder) addIntVector(values ...int64) string {
	var data []byte
	for _, value := range values {
		data = binary.LittleEndian.AppendUint64(data, uint64(value))
	}
	return b.addConstant(elementTypeInt64, []int64{int64(len(values))}, data)
}

func (b *graphBuilder) encodeModel() []byte {
	return message{}.
		appendInts(modelIRVersion, targetIRVersion).
		appendBytes(modelOperatorSet, message{}.appendInts(operatorSetVersion, targetOperatorSetVersion)).
		appendBytes(modelGraph, b.graph.appendString(graphName, "converted"))
}
