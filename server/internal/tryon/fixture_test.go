package tryon_test

import (
	"context"
	"image"
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/media"
	"tenfold/internal/model"
	"tenfold/internal/nail"
	"tenfold/internal/openapi"
	"tenfold/internal/services"
)

const (
	daisyDesignID = "00000000-0000-4000-8000-000000000005"
	skyDesignID   = "00000000-0000-4000-8000-000000000019"
)

var manualBox = nail.Box{CenterXPx: 480, CenterYPx: 900, WidthPx: 50, LengthPx: 60, AngleDeg: 15}

// detectorFunc is a tryon.NailDetector that ignores the photo.
type detectorFunc func() []nail.Box

func (detect detectorFunc) DetectNails(context.Context, *image.RGBA) ([]nail.Box, error) {
	return detect(), nil
}

func replaceDetector(detect detectorFunc) func(*services.Dependencies) {
	return func(dependencies *services.Dependencies) { dependencies.NailDetector = detect }
}

// tryOnFixture is a signed-in customer who has uploaded a sample hand.
type tryOnFixture struct {
	*Server
	t        testing.TB
	customer *model.User
	client   *Client
	photo    openapi.Media
}

func createFixture(t testing.TB, modifiers ...func(*services.Dependencies)) *tryOnFixture {
	server := Start(t, modifiers...)
	customer := server.CreateCustomer()
	client := server.SignIn(customer)
	content, err := fixture.ReadSampleHand("tan")
	require.NoError(t, err)
	return &tryOnFixture{Server: server, t: t, customer: customer, client: client, photo: Decode[openapi.Media](client.Upload("hand", content))}
}

// postTryOn requests the blue Sky design, almond and medium, with overrides.
func (f *tryOnFixture) postTryOn(overrides Body) *Response {
	body := Body{"mediaId": f.photo.ID, "designId": skyDesignID, "shape": "almond", "length": "medium"}
	maps.Copy(body, overrides)
	return f.client.Post("/tryons", body)
}

func (f *tryOnFixture) createManualTryOn() openapi.TryOn {
	return Decode[openapi.TryOn](f.postTryOn(Body{"nailBoxes": []nail.Box{manualBox}}))
}

func (f *tryOnFixture) setSaved(tryOn openapi.TryOn, isSaved bool) openapi.TryOn {
	return Decode[openapi.TryOn](f.client.Patch("/tryons/"+tryOn.ID.String(), Body{"isSaved": isSaved}))
}

func (f *tryOnFixture) listTryOns(query string) []openapi.TryOn {
	return Decode[openapi.TryOnList](f.client.Get("/tryons%s", query)).Items
}

func (f *tryOnFixture) downloadImage(url string) *image.RGBA {
	photo, err := media.DecodeImage(f.client.Get("%s", url).Body)
	require.NoError(f.t, err)
	return photo
}

func (f *tryOnFixture) canRead(url string) bool {
	return f.client.Get("%s", url).GetOutcome() == Success
}

func (f *tryOnFixture) runJobsAfter(duration time.Duration) {
	f.Clock.Advance(duration)
	f.RunJobs()
}

func isBlueAt(photo *image.RGBA, x, y float64) bool {
	pixel := photo.RGBAAt(int(x), int(y))
	return pixel.B > pixel.R
}
