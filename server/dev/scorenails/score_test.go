package main

import (
	"image"
	"image/draw"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenfold/internal/nail"
)

var exactBox = nail.Box{CenterXPx: 20, CenterYPx: 20, WidthPx: 20, LengthPx: 20}

// extractTwoNails returns the nail under exactBox, and another far from it.
func extractTwoNails() []labelledNail {
	mask := image.NewRGBA(image.Rect(0, 0, 100, 100))
	draw.Draw(mask, image.Rect(10, 10, 30, 30), image.White, image.Point{}, draw.Src)
	draw.Draw(mask, image.Rect(70, 70, 90, 90), image.White, image.Point{}, draw.Src)
	return extractNails(mask)
}

func TestScorePhotoCountsAMissedNailAsZero(t *testing.T) {
	actual := scorePhoto([]nail.Box{exactBox}, extractTwoNails())

	assert.Equal(t, score{photoCount: 1, detectedPhotoCount: 1, nailCount: 2, centeredNailCount: 1, totalIoU: 1}, actual)
}

func TestScorePhotoCountsASecondBoxOnOneNailAsStray(t *testing.T) {
	assert.Equal(t, 1, scorePhoto([]nail.Box{exactBox, exactBox}, extractTwoNails()).strayBoxCount)
}
