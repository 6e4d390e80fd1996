package media

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/jpeg"
	"slices"

	"golang.org/x/sync/errgroup"
)

const (
	jpegQuality = 85
	// maxStripCount must not exceed 8, the number of distinct restart markers.
	maxStripCount = 4
	// unitSidePx is the side of the squares in which image/jpeg encodes a colour image.
	unitSidePx = 16
)

// A JPEG file is a sequence of segments. Each starts with a marker: markerPrefix and one of these codes.
const (
	markerPrefix          = 0xFF
	markerFrame           = 0xC0
	markerFirstRestart    = 0xD0
	markerEndOfImage      = 0xD9
	markerScan            = 0xDA
	markerRestartInterval = 0xDD

	markerSize        = 2
	frameHeightOffset = 5
)

// encodeJPEG writes pixels only, so the result has no metadata. Encoding is the slowest step of a try-on
// and image/jpeg uses one thread, so it encodes horizontal strips in parallel and joins them.
func encodeJPEG(photo *image.RGBA) ([]byte, error) {
	width, height := photo.Rect.Dx(), photo.Rect.Dy()
	unitRowsPerStrip := divideRoundingUp(height, unitSidePx*maxStripCount)
	stripHeight := unitRowsPerStrip * unitSidePx
	strips := make([]bytes.Buffer, divideRoundingUp(height, stripHeight))
	var encoders errgroup.Group
	for index := range strips {
		strip := photo.SubImage(image.Rect(0, index*stripHeight, width, (index+1)*stripHeight).Add(photo.Rect.Min))
		encoders.Go(func() error { return jpeg.Encode(&strips[index], strip, &jpeg.Options{Quality: jpegQuality}) })
	}
	if err := encoders.Wait(); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return joinStrips(strips, height, unitRowsPerStrip*divideRoundingUp(width, unitSidePx)), nil
}

// joinStrips writes the header of the first strip, then the pixel data of all strips with restart markers between them.
// At a restart marker a decoder resets its state, as it would at the start of a separate file.
func joinStrips(strips []bytes.Buffer, heightPx, unitsPerStrip int) []byte {
	first := strips[0].Bytes()
	frameStart, _ := findSegment(first, markerFrame)
	scanStart, pixelDataStart := findSegment(first, markerScan)
	restartInterval := binary.BigEndian.AppendUint16([]byte{markerPrefix, markerRestartInterval, 0, 4}, uint16(unitsPerStrip))
	joined := slices.Concat(first[:scanStart], restartInterval, first[scanStart:pixelDataStart])
	binary.BigEndian.PutUint16(joined[frameStart+frameHeightOffset:], uint16(heightPx))

	for index, strip := range strips {
		if index > 0 {
			joined = append(joined, markerPrefix, markerFirstRestart+byte(index-1))
		}
		joined = append(joined, strip.Bytes()[pixelDataStart:strip.Len()-markerSize]...)
	}
	return append(joined, markerPrefix, markerEndOfImage)
}

// findSegment returns the byte range of the segment with markerCode in content, which image/jpeg has written.
func findSegment(content []byte, markerCode byte) (start, end int) {
	for start = markerSize; ; start = end {
		end = start + markerSize + int(binary.BigEndian.Uint16(content[start+markerSize:]))
		if content[start+1] == markerCode {
			return start, end
		}
	}
}

func divideRoundingUp(dividend, divisor int) int {
	return (dividend + divisor - 1) / divisor
}
