package nailrender_test

import (
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"tenfold/internal/nail"
	"tenfold/internal/nailrender"
)

var (
	lightSkin = color.RGBA{R: 230, G: 180, B: 160, A: 255}
	deepSkin  = color.RGBA{R: 90, G: 55, B: 40, A: 255}
	white     = color.RGBA{R: 255, G: 255, B: 255, A: 255}
	blue      = color.RGBA{B: 255, A: 255}
	green     = color.RGBA{G: 255, A: 255}

	uprightBox = nail.Box{CenterXPx: 200, CenterYPx: 200, WidthPx: 60, LengthPx: 70}
)

func fillRectangle(target *image.RGBA, bounds image.Rectangle, fill color.RGBA) *image.RGBA {
	draw.Draw(target, bounds, image.NewUniform(fill), image.Point{}, draw.Src)
	return target
}

func createImage(fill color.RGBA) *image.RGBA {
	bounds := image.Rect(0, 0, 400, 400)
	return fillRectangle(image.NewRGBA(bounds), bounds, fill)
}

// renderFrench renders blue polish whose top quarter is green.
func renderFrench(box nail.Box, shape nail.Shape, length nail.Length) *image.RGBA {
	texture := fillRectangle(createImage(blue), image.Rect(0, 0, 400, 100), green)
	return nailrender.RenderNails(createImage(lightSkin), []nail.Box{box}, nailrender.Manicure{Texture: texture, Shape: shape, Length: length})
}

func renderWhitePolish(photo *image.RGBA) color.RGBA {
	manicure := nailrender.Manicure{Texture: createImage(white), Shape: nail.ShapeRound, Length: nail.LengthShort}
	return nailrender.RenderNails(photo, []nail.Box{uprightBox}, manicure).RGBAAt(208, 200)
}

func isPolish(pixel color.RGBA) bool {
	return max(pixel.G, pixel.B) > pixel.R
}

func findTipRow(rendered *image.RGBA) int {
	row := 200
	for isPolish(rendered.RGBAAt(200, row-1)) {
		row--
	}
	return row
}

func countCoverageDifferences(first, second *image.RGBA) (pixelCount int) {
	for y := range first.Rect.Dy() {
		for x := range first.Rect.Dx() {
			if isPolish(first.RGBAAt(x, y)) != isPolish(second.RGBAAt(x, y)) {
				pixelCount++
			}
		}
	}
	return pixelCount
}

func renderEveryShapeAndLength() map[string]*image.RGBA {
	rendersByName := map[string]*image.RGBA{}
	for _, shape := range nail.ListShapes() {
		for _, length := range []nail.Length{nail.LengthShort, nail.LengthMedium, nail.LengthLong} {
			rendersByName[fmt.Sprint(length, " ", shape)] = renderFrench(uprightBox, shape, length)
		}
	}
	return rendersByName
}

func TestRenderNailsGivesEachShapeAndLengthADistinctSilhouette(t *testing.T) {
	rendersByName := renderEveryShapeAndLength()

	for name, rendered := range rendersByName {
		for otherName, other := range rendersByName {
			if name < otherName {
				assert.Greater(t, countCoverageDifferences(rendered, other), 100, "%s and %s", name, otherName)
			}
		}
	}
}

func TestRenderNailsKeepsAFrenchTipAtTheTip(t *testing.T) {
	for name, rendered := range renderEveryShapeAndLength() {
		tip, bed := rendered.RGBAAt(200, findTipRow(rendered)+6), rendered.RGBAAt(200, 200)

		assert.Greater(t, tip.G, tip.B, name)
		assert.Greater(t, bed.B, bed.G, name)
	}
}

func TestRenderNailsCoversTheOutlineOfTheNaturalNail(t *testing.T) {
	squareOff := func(value float64) float64 { return math.Copysign(math.Pow(math.Abs(value), 0.8), value) }

	for name, rendered := range renderEveryShapeAndLength() {
		for angleRad := 0.0; angleRad < 2*math.Pi; angleRad += 0.1 {
			x, y := 200+squareOff(math.Cos(angleRad))*uprightBox.WidthPx/2, 200+squareOff(math.Sin(angleRad))*uprightBox.LengthPx/2
			assert.True(t, isPolish(rendered.RGBAAt(int(x), int(y))), "%s at (%.0f, %.0f)", name, x, y)
		}
	}
}

func TestRenderNailsExtendsTheNailInTheDirectionOfItsBox(t *testing.T) {
	box := uprightBox
	box.AngleDeg = 90

	rendered := renderFrench(box, nail.ShapeSquare, nail.LengthLong)

	assert.True(t, isPolish(rendered.RGBAAt(280, 200)))
	assert.Equal(t, lightSkin, rendered.RGBAAt(120, 200))
}

func TestRenderNailsClipsABoxAtTheCornerOfThePhoto(t *testing.T) {
	rendered := renderFrench(nail.Box{WidthPx: nail.MinBoxSidePx, LengthPx: nail.MaxBoxSidePx}, nail.ShapeStiletto, nail.LengthLong)

	assert.True(t, isPolish(rendered.RGBAAt(0, 0)))
}

func TestRenderNailsDoesNotModifyThePhoto(t *testing.T) {
	photo := createImage(lightSkin)

	renderWhitePolish(photo)

	assert.Equal(t, lightSkin, photo.RGBAAt(200, 200))
}

func TestRenderNailsKeepsWhitePolishBrightOnDeepSkin(t *testing.T) {
	photo := fillRectangle(createImage(white), image.Rect(150, 150, 250, 400), deepSkin)

	assert.Greater(t, renderWhitePolish(photo).G, uint8(210))
}

func TestRenderNailsDarkensPolishInADimPhoto(t *testing.T) {
	assert.Less(t, renderWhitePolish(createImage(deepSkin)).G, uint8(180))
}

func TestRenderThumbnailDrawsAnOpaqueNailOnATransparentBackground(t *testing.T) {
	thumbnail := nailrender.RenderThumbnail(createImage(blue), nail.ShapeAlmond)

	assert.Zero(t, thumbnail.NRGBAAt(0, 0).A)
	assert.Equal(t, uint8(255), thumbnail.NRGBAAt(thumbnail.Rect.Dx()/2, thumbnail.Rect.Dy()/2).A)
}
