package tflite

import flatbuffers "github.com/google/flatbuffers/go"

// table reads the fields of a FlatBuffers table by their index in the schema. An absent field is zero or empty.
type table struct {
	flatbuffers.Table
}

func getVTableSlot(fieldIndex int) flatbuffers.VOffsetT {
	return flatbuffers.VOffsetT((flatbuffers.VtableMetadataFields + fieldIndex) * flatbuffers.SizeVOffsetT)
}

func (t table) getFieldOffset(fieldIndex int) flatbuffers.UOffsetT {
	return flatbuffers.UOffsetT(t.Offset(getVTableSlot(fieldIndex)))
}

func (t table) readByte(fieldIndex int) byte {
	return t.GetByteSlot(getVTableSlot(fieldIndex), 0)
}

func (t table) readInt(fieldIndex int) int64 {
	return int64(t.GetInt32Slot(getVTableSlot(fieldIndex), 0))
}

func (t table) readBytes(fieldIndex int) []byte {
	offset := t.getFieldOffset(fieldIndex)
	if offset == 0 {
		return nil
	}
	return t.ByteVector(t.Pos + offset)
}

func (t table) readInts(fieldIndex int) []int64 {
	return readVector(t, fieldIndex, func(position flatbuffers.UOffsetT) int64 { return int64(t.GetInt32(position)) })
}

// readTable requires the field to be present.
func (t table) readTable(fieldIndex int) table {
	return t.readTableAt(t.Pos + t.getFieldOffset(fieldIndex))
}

func (t table) readTables(fieldIndex int) []table {
	return readVector(t, fieldIndex, t.readTableAt)
}

func (t table) readTableAt(position flatbuffers.UOffsetT) table {
	return table{flatbuffers.Table{Bytes: t.Bytes, Pos: t.Indirect(position)}}
}

// readVector reads a vector whose elements are 4 bytes each: integers, or offsets of tables.
func readVector[Element any](parent table, fieldIndex int, readElement func(flatbuffers.UOffsetT) Element) []Element {
	offset := parent.getFieldOffset(fieldIndex)
	if offset == 0 {
		return nil
	}
	elements := make([]Element, parent.VectorLen(offset))
	for index := range elements {
		elements[index] = readElement(parent.Vector(offset) + flatbuffers.UOffsetT(index*flatbuffers.SizeInt32))
	}
	return elements
}
