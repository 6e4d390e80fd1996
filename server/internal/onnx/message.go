package onnx

import "google.golang.org/protobuf/encoding/protowire"

// Field numbers of onnx.proto, named by message and field.
const (
	modelIRVersion     = 1
	modelGraph         = 7
	modelOperatorSet   = 8
	operatorSetVersion = 2

	graphNode        = 1
	graphName        = 2
	graphInitializer = 5
	graphInput       = 11
	graphOutput      = 12

	nodeInput        = 1
	nodeOutput       = 2
	nodeOperatorType = 4
	nodeAttribute    = 5

	attributeName   = 1
	attributeInt    = 3
	attributeString = 4
	attributeInts   = 8
	attributeType   = 20

	tensorDimensions  = 1
	tensorElementType = 2
	tensorName        = 8
	tensorRawData     = 9

	valueInfoName         = 1
	valueInfoType         = 2
	typeTensor            = 1
	tensorTypeElementType = 1
	tensorTypeShape       = 2
	shapeDimension        = 1
	dimensionValue        = 1
)

// Enum values of onnx.proto.
const (
	attributeTypeInt    = 2
	attributeTypeString = 3
	attributeTypeInts   = 7

	elementTypeFloat32 = 1
	elementTypeInt64   = 7
	elementTypeFloat16 = 10
)

// message is an encoded protobuf message. Each method appends one field.
type message []byte

func (m message) appendInts(field protowire.Number, values ...int64) message {
	for _, value := range values {
		m = protowire.AppendVarint(protowire.AppendTag(m, field, protowire.VarintType), uint64(value))
	}
	return m
}

func (m message) appendBytes(field protowire.Number, value []byte) message {
	return protowire.AppendBytes(protowire.AppendTag(m, field, protowire.BytesType), value)
}

func (m message) appendString(field protowire.Number, value string) message {
	return m.appendBytes(field, []byte(value))
}

func newAttribute(name string, valueType int64) message {
	return message{}.appendString(attributeName, name).appendInts(attributeType, valueType)
}

func newIntAttribute(name string, value int64) message {
	return newAttribute(name, attributeTypeInt).appendInts(attributeInt, value)
}

func newIntsAttribute(name string, values ...int64) message {
	return newAttribute(name, attributeTypeInts).appendInts(attributeInts, values...)
}

func newStringAttribute(name, value string) message {
	return newAttribute(name, attributeTypeString).appendString(attributeString, value)
}

// newValueInfo declares a float32 input or output of a graph.
func newValueInfo(name string, shape []int64) message {
	var dimensions message
	for _, size := range shape {
		dimensions = dimensions.appendBytes(shapeDimension, message{}.appendInts(dimensionValue, size))
	}
	tensorType := message{}.appendInts(tensorTypeElementType, elementTypeFloat32).appendBytes(tensorTypeShape, dimensions)
	return message{}.appendString(valueInfoName, name).appendBytes(valueInfoType, message{}.appendBytes(typeTensor, tensorType))
}
