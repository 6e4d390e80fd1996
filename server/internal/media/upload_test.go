package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/media"
	"tenfold/internal/openapi"
)

const privateMetadata = "GPS 30.2672 N 97.7431 W"

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, source, format))
	return content.Bytes()
}

// createJPEG returns a photo whose left half is white and right half is black.
func createJPEG(t *testing.T, widthPx, heightPx int) []byte {
	photo := imaging.Paste(imaging.New(widthPx, heightPx, color.Black), imaging.New(widthPx/2, heightPx, color.White), image.Point{})
	return encodeImage(t, photo, imaging.JPEG)
}

// insertEXIF adds a segment with privateMetadata and orientation 6, a clockwise quarter turn.
func insertEXIF(content []byte) []byte {
	const (
		header           = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01"
		orientationEntry = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
		payload          = header + orientationEntry + "\x00\x00\x00\x00" + privateMetadata
	)
	marker := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(content[:2], marker, []byte(payload), content[2:])
}

// createPNGDeclaringSize returns a tiny PNG file whose header declares a square of sidePx.
func createPNGDeclaringSize(t *testing.T, sidePx uint32) []byte {
	const chunkOffset, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	content := encodeImage(t, imaging.New(1, 1, color.Black), imaging.PNG)
	binary.BigEndian.PutUint32(content[widthOffset:], sidePx)
	binary.BigEndian.PutUint32(content[heightOffset:], sidePx)
	binary.BigEndian.PutUint32(content[checksumOffset:], crc32.ChecksumIEEE(content[chunkOffset:checksumOffset]))
	return content
}

func startCustomerClient(t *testing.T) (*Server, *Client) {
	server := Start(t)
	return server, server.SignIn(server.CreateCustomer())
}

func uploadHandPhoto(client *Client, content []byte) openapi.Media {
	return Decode[openapi.Media](client.Upload("hand", content))
}

func downloadImage(t *testing.T, client *Client, url string) *image.RGBA {
	photo, err := media.DecodeImage(client.Get("%s", url).Body)
	require.NoError(t, err)
	return photo
}

func TestUploadAppliesEXIFOrientation(t *testing.T) {
	_, client := startCustomerClient(t)

	stored := downloadImage(t, client, uploadHandPhoto(client, insertEXIF(createJPEG(t, 80, 40))).URL)

	assert.Equal(t, image.Pt(40, 80), stored.Rect.Size())
	assert.Greater(t, stored.RGBAAt(20, 10).R, stored.RGBAAt(20, 70).R)
}

func TestUploadRemovesMetadata(t *testing.T) {
	_, client := startCustomerClient(t)

	response := client.Get("%s", uploadHandPhoto(client, insertEXIF(createJPEG(t, 80, 40))).URL)

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), privateMetadata)
}

func TestUploadShrinksTheLongerSideTo1600Pixels(t *testing.T) {
	_, client := startCustomerClient(t)

	uploaded := uploadHandPhoto(client, createJPEG(t, 2000, 1000))

	assert.Equal(t, image.Pt(1600, 800), image.Pt(*uploaded.WidthPx, *uploaded.HeightPx))
}

func TestUploadCreatesAThumbnail(t *testing.T) {
	_, client := startCustomerClient(t)

	uploaded := uploadHandPhoto(client, createJPEG(t, 960, 480))

	assert.Equal(t, image.Pt(480, 240), downloadImage(t, client, uploaded.ThumbnailURL).Rect.Size())
}

func TestUploadFlattensATransparentPNGOnWhite(t *testing.T) {
	_, client := startCustomerClient(t)

	uploaded := uploadHandPhoto(client, encodeImage(t, imaging.New(16, 16, color.Transparent), imaging.PNG))

	assert.Equal(t, color.RGBA{R: 255, G: 255, B: 255, A: 255}, downloadImage(t, client, uploaded.URL).RGBAAt(8, 8))
}

func TestUploadRejectsInvalidFile(t *testing.T) {
	_, client := startCustomerClient(t)
	photo := createJPEG(t, 400, 400)
	for name, testCase := range map[string]struct {
		content      []byte
		expectedCode string
	}{
		"empty":                   {nil, "image_invalid"},
		"text":                    {[]byte("not an image"), "image_invalid"},
		"GIF":                     {encodeImage(t, imaging.New(8, 8, color.Black), imaging.GIF), "image_invalid"},
		"truncated JPEG":          {photo[:len(photo)/2], "image_invalid"},
		"10 MB":                   {slices.Concat(photo, make([]byte, media.MaxUploadBytes-len(photo))), "image_too_large"},
		"more than 25 megapixels": {createPNGDeclaringSize(t, 5001), "image_too_large"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedCode, client.Upload("hand", testCase.content).GetOutcome())
		})
	}
}

func TestUploadRejectsThePurposeOfRenderedResults(t *testing.T) {
	_, client := startCustomerClient(t)

	assert.Contains(t, client.Upload("try_on", createJPEG(t, 8, 8)).GetError().Fields, "purpose")
}

func TestUploadForbidsAPortfolioPhotoFromACustomer(t *testing.T) {
	_, client := startCustomerClient(t)

	assert.Equal(t, "forbidden", client.Upload("portfolio", createJPEG(t, 8, 8)).GetOutcome())
}
