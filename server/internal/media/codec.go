package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"net/http"

	"github.com/disintegration/imaging"
	"golang.org/x/image/draw"
	"golang.org/x/sync/semaphore"

	"tenfold/internal/apperror"
)

// MaxUploadBytes is the exclusive size limit of an uploaded file.
const MaxUploadBytes = 10 << 20

const (
	maxPixelCount = 25_000_000
	jpegQuality   = 85
)

var maxSidePxByVariant = map[Variant]int{VariantFull: 1600, VariantThumbnail: 480}

// Errors of UploadImage.
var (
	ErrImageInvalid  = apperror.New(http.StatusBadRequest, "image_invalid", "Choose a JPEG or PNG photo")
	ErrImageTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "image_too_large",
		"Choose a photo under 10 MB and 25 megapixels")
)

// decodePixelBudget limits the pixels that the process decodes at one time, and so the memory that uploads use.
var decodePixelBudget = semaphore.NewWeighted(maxPixelCount)

// decodeUpload is DecodeImage for untrusted content.
func decodeUpload(ctx context.Context, content []byte) (*image.RGBA, error) {
	pixelCount, err := validateHeader(content)
	if err != nil {
		return nil, err
	}
	if err := decodePixelBudget.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer decodePixelBudget.Release(pixelCount)
	return DecodeImage(content)
}

// DecodeImage returns content upright, opaque and within the size of VariantFull.
// The caller must have limited the pixel count of content.
func DecodeImage(content []byte) (*image.RGBA, error) {
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, ErrImageInvalid
	}
	return shrinkToFit(flattenOnWhite(decoded), maxSidePxByVariant[VariantFull]), nil
}

// validateHeader returns the pixel count of content without decoding it, because a small file can declare a huge image.
func validateHeader(content []byte) (int64, error) {
	if len(content) >= MaxUploadBytes {
		return 0, ErrImageTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 || (format != "jpeg" && format != "png") {
		return 0, ErrImageInvalid
	}
	if pixelCount > maxPixelCount {
		return 0, ErrImageTooLarge
	}
	return pixelCount, nil
}

// shrinkToFit at most halves the size in each pass, because the fast interpolator reads only four pixels
// and would alias at a larger ratio.
func shrinkToFit(source *image.RGBA, maxSidePx int) *image.RGBA {
	longerSidePx := max(source.Rect.Dx(), source.Rect.Dy())
	if longerSidePx <= maxSidePx {
		return source
	}
	size := source.Rect.Size().Mul(maxSidePx).Div(longerSidePx)
	shrunk := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	previousPass := shrinkToFit(source, 2*maxSidePx)
	draw.ApproxBiLinear.Scale(shrunk, shrunk.Rect, previousPass, previousPass.Rect, draw.Src, nil)
	return shrunk
}

func flattenOnWhite(source image.Image) *image.RGBA {
	flattened := image.NewRGBA(source.Bounds())
	draw.Draw(flattened, flattened.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, flattened.Bounds(), source, source.Bounds().Min, draw.Over)
	return flattened
}

// encodeJPEG writes pixels only, so the result has no metadata.
func encodeJPEG(photo *image.RGBA) ([]byte, error) {
	var content bytes.Buffer
	if err := jpeg.Encode(&content, photo, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return content.Bytes(), nil
}
