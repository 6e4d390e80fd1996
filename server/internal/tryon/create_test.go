package tryon_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/nail"
	"tenfold/internal/openapi"
)

func TestCreateTryOnPaintsEachDetectedNail(t *testing.T) {
	f := createFixture(t)

	result := f.downloadImage(Decode[openapi.TryOn](f.postTryOn(nil)).ResultURL)

	for index, center := range fixture.SampleNailCenters {
		assert.True(t, isBlueAt(result, center.X, center.Y), "finger %d", index)
	}
}

func TestCreateTryOnLeavesTheSkinUnchanged(t *testing.T) {
	f := createFixture(t)

	result := f.downloadImage(Decode[openapi.TryOn](f.postTryOn(nil)).ResultURL)

	assert.InDelta(t, f.downloadImage(f.photo.URL).RGBAAt(467, 300).B, result.RGBAAt(467, 300).B, 3)
}

func TestCreateTryOnPaintsOnlyTheGivenBoxes(t *testing.T) {
	f := createFixture(t)

	result := f.downloadImage(f.createManualTryOn().ResultURL)

	assert.True(t, isBlueAt(result, manualBox.CenterXPx, manualBox.CenterYPx))
	assert.False(t, isBlueAt(result, fixture.SampleNailCenters[2].X, fixture.SampleNailCenters[2].Y))
}

func TestCreateTryOnSkipsDetectionForGivenBoxes(t *testing.T) {
	f := createFixture(t)

	f.createManualTryOn()

	assert.Zero(t, CountRows[model.NailDetection](f.Server))
}

func TestCreateTryOnReturns422WithoutAHand(t *testing.T) {
	f := createFixture(t)
	salonPhoto := Decode[openapi.Media](f.client.Upload("hand", f.ReadArtwork("cover-blush")))

	response := f.postTryOn(Body{"mediaId": salonPhoto.ID})

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Equal(t, "Show the back of your hand in good light", response.GetError().Message)
}

func TestCreateTryOnDetectsEachPhotoOnce(t *testing.T) {
	for expectedOutcome, boxes := range map[string][]nail.Box{Success: {manualBox}, "no_hand_detected": nil} {
		t.Run(expectedOutcome, func(t *testing.T) {
			var detectionCount atomic.Int32
			f := createFixture(t, replaceDetector(func() []nail.Box {
				detectionCount.Add(1)
				return boxes
			}))

			outcomes := CountConcurrentOutcomes(6, func(int) *Response { return f.postTryOn(nil) })

			assert.Equal(t, map[string]int{expectedOutcome: 6}, outcomes)
			assert.EqualValues(t, 1, detectionCount.Load())
		})
	}
}

func TestCreateTryOnRejectsInvalidRequest(t *testing.T) {
	f := createFixture(t)
	outsideBox := manualBox
	outsideBox.CenterXPx = 1000
	for name, testCase := range map[string]struct {
		overrides    Body
		expectedCode string
	}{
		"unknown design":              {Body{"designId": uuid.New()}, "not_found"},
		"rendered result as photo":    {Body{"mediaId": Reload[model.TryOn](f.Server, f.createManualTryOn().ID).ResultMediaID}, "not_found"},
		"shape that the design lacks": {Body{"designId": daisyDesignID, "shape": "stiletto"}, "shape_not_allowed"},
		"box outside the photo":       {Body{"nailBoxes": []nail.Box{outsideBox}}, "validation_failed"},
		"box without a size":          {Body{"nailBoxes": []nail.Box{{}}}, "validation_failed"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedCode, f.postTryOn(testCase.overrides).GetOutcome())
		})
	}
}

func TestCreateTryOnDoesNotFindTheCachedPhotoOfAnotherUser(t *testing.T) {
	f := createFixture(t)
	f.createManualTryOn()

	f.client = f.SignIn(f.CreateCustomer())

	assert.Equal(t, "not_found", f.postTryOn(nil).GetOutcome())
}

func TestCreateTryOnStoresNothingWhenTheAccountIsDeletedDuringTheRender(t *testing.T) {
	var f *tryOnFixture
	f = createFixture(t, replaceDetector(func() []nail.Box {
		assert.Equal(t, Success, f.client.Delete("/me").GetOutcome())
		return []nail.Box{manualBox}
	}))

	response := f.postTryOn(nil)

	f.RunJobs()
	assert.Equal(t, "unauthorized", response.GetOutcome())
	assert.Zero(t, CountRows[model.Media](f.Server))
}
