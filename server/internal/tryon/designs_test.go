package tryon_test

import (
	"bytes"
	"image/color"
	"image/png"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/apperror"
	"tenfold/internal/nail"
	"tenfold/internal/openapi"
	"tenfold/internal/tryon"
)

func createBlueTexture(t *testing.T, sidePx int) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, imaging.New(sidePx, sidePx, color.RGBA{B: 255, A: 255})))
	return content.Bytes()
}

func buildNewDesign(t *testing.T) tryon.NewDesign {
	return tryon.NewDesign{Name: "Cobalt", Style: "solid", Shapes: []nail.Shape{nail.ShapeAlmond}, Texture: createBlueTexture(t, 64)}
}

func TestCatalogueHas24DesignsWithDistinctThumbnails(t *testing.T) {
	server := Start(t)
	thumbnails := map[string]bool{}

	for _, design := range Decode[openapi.DesignList](server.SignIn(server.CreateCustomer()).Get("/designs")).Items {
		response := server.NewAnonymousClient().Get("%s", design.ImageURL)
		response.RequireSuccess()
		thumbnails[string(response.Body)] = true
	}

	assert.Len(t, thumbnails, 24)
}

func TestGetDesignThumbnailDoesNotFindAnUnknownDesign(t *testing.T) {
	assert.Equal(t, "not_found", Start(t).NewAnonymousClient().Get("/designs/%s/thumbnail", uuid.New()).GetOutcome())
}

func TestAddDesignMakesItsTextureAvailableToTryOns(t *testing.T) {
	f := createFixture(t)

	design, err := tryon.NewService(f.DB, nil, nil).AddDesign(t.Context(), buildNewDesign(t))

	require.NoError(t, err)
	tryOn := Decode[openapi.TryOn](f.postTryOn(Body{"designId": design.ID, "nailBoxes": []nail.Box{manualBox}}))
	assert.True(t, isBlueAt(f.downloadImage(tryOn.ResultURL), manualBox.CenterXPx, manualBox.CenterYPx))
}

func TestAddDesignNamesTheInvalidField(t *testing.T) {
	server := Start(t)
	for name, testCase := range map[string]struct {
		expectedField string
		modify        func(*tryon.NewDesign)
	}{
		"blank name":        {"name", func(design *tryon.NewDesign) { design.Name = " " }},
		"duplicate name":    {"name", func(design *tryon.NewDesign) { design.Name = " peach  aura" }},
		"unknown style":     {"style", func(design *tryon.NewDesign) { design.Style = "matte" }},
		"no shapes":         {"shapes", func(design *tryon.NewDesign) { design.Shapes = nil }},
		"unknown shape":     {"shapes", func(design *tryon.NewDesign) { design.Shapes = []nail.Shape{"oval"} }},
		"truncated texture": {"texture", func(design *tryon.NewDesign) { design.Texture = design.Texture[:60] }},
		"oversized texture": {"texture", func(design *tryon.NewDesign) { design.Texture = createBlueTexture(t, 1025) }},
	} {
		t.Run(name, func(t *testing.T) {
			newDesign := buildNewDesign(t)
			testCase.modify(&newDesign)

			_, err := server.TryOns.AddDesign(t.Context(), newDesign)

			var validationError *apperror.Error
			require.ErrorAs(t, err, &validationError)
			assert.Contains(t, validationError.Fields, testCase.expectedField)
		})
	}
}
