package vision_test

import (
	"context"
	"image"
	"image/draw"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/environment"
	"tenfold/dev/fixture"
	"tenfold/internal/geometry"
	"tenfold/internal/media"
	"tenfold/internal/nail"
	"tenfold/internal/vision"
)

var loadDetector = sync.OnceValues(func() (*vision.Detector, error) {
	return vision.NewDetector(environment.GetVisionConfig())
})

func loadSampleHand(t *testing.T, skinTone string) *image.RGBA {
	content, err := fixture.ReadSampleHand(skinTone)
	require.NoError(t, err)
	photo, err := media.DecodeImage(content)
	require.NoError(t, err)
	return photo
}

func detectNails(t *testing.T, source image.Image) []nail.Box {
	detector, err := loadDetector()
	require.NoError(t, err)
	photo := image.NewRGBA(source.Bounds())
	draw.Draw(photo, photo.Rect, source, image.Point{}, draw.Src)
	boxes, err := detector.DetectNails(t.Context(), photo)
	require.NoError(t, err)
	return boxes
}

func TestDetectNailsCentersABoxOnEachNailOfEverySkinTone(t *testing.T) {
	for _, skinTone := range fixture.SampleSkinTones {
		t.Run(skinTone, func(t *testing.T) {
			boxes := detectNails(t, loadSampleHand(t, skinTone))

			require.Len(t, boxes, 5)
			for index, expectedCenter := range fixture.SampleNailCenters {
				assert.Less(t, boxes[index].GetCenter().Sub(expectedCenter).Length(), 8.0, "finger %d", index)
			}
		})
	}
}

func TestDetectNailsFindsTheNailsOfAMirroredHand(t *testing.T) {
	boxes := detectNails(t, imaging.FlipH(loadSampleHand(t, "tan")))

	require.Len(t, boxes, 5)
	for index, center := range fixture.SampleNailCenters {
		assert.True(t, boxes[index].Contains(geometry.Vector{X: 960 - center.X, Y: center.Y}), "finger %d", index)
	}
}

func TestDetectNailsOrientsBoxesAlongTheFingers(t *testing.T) {
	boxes := detectNails(t, imaging.Rotate270(loadSampleHand(t, "tan")))

	require.Len(t, boxes, 5)
	assert.InDelta(t, 90, boxes[2].AngleDeg, 8)
}

func TestDetectNailsFindsBothOfTwoHands(t *testing.T) {
	hand := loadSampleHand(t, "medium")
	photo := imaging.Paste(imaging.New(1920, 1280, image.White), hand, image.Point{})

	assert.Len(t, detectNails(t, imaging.Paste(photo, imaging.FlipH(hand), image.Pt(960, 0))), 10)
}

func TestDetectNailsOmitsANailOutsideThePhoto(t *testing.T) {
	assert.Len(t, detectNails(t, imaging.Crop(loadSampleHand(t, "tan"), image.Rect(0, 0, 700, 1280))), 4)
}

func TestDetectNailsReturnsNoBoxesWithoutAHand(t *testing.T) {
	salonPhoto, err := imaging.Open(environment.GetProjectPath("server", "dev", "fixture", "artwork", "cover-clay.jpg"))
	require.NoError(t, err)

	assert.Empty(t, detectNails(t, salonPhoto))
}

func TestDetectNailsAcceptsAOnePixelPhoto(t *testing.T) {
	assert.Empty(t, detectNails(t, imaging.New(1, 1, image.Black)))
}

func TestDetectNailsStopsWhenContextIsCancelled(t *testing.T) {
	detector, err := loadDetector()
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err = detector.DetectNails(ctx, loadSampleHand(t, "tan"))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestNewDetectorRejectsAModelWithAnotherChecksum(t *testing.T) {
	config := environment.GetVisionConfig()
	config.ModelDirectory = t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(config.ModelDirectory, "hands_solution_packed_assets.data"), make([]byte, 3<<20), 0o600))

	_, err := vision.NewDetector(config)

	assert.ErrorContains(t, err, "SHA-256")
}
