package media_test

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	. "tenfold/dev/testserver"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func TestHandPhotoIsNotFoundForAnyoneButItsOwner(t *testing.T) {
	server, owner := startCustomerClient(t)
	uploaded := uploadHandPhoto(owner, createJPEG(t, 8, 8))

	for name, reader := range map[string]*Client{
		"anonymous":        server.NewAnonymousClient(),
		"another customer": server.SignIn(server.CreateCustomer()),
		"staff":            server.SignIn(server.CreateSalon().Staff),
	} {
		assert.Equal(t, "not_found", reader.Get("%s", uploaded.URL).GetOutcome(), name)
		assert.Equal(t, "not_found", reader.Get("%s", uploaded.ThumbnailURL).GetOutcome(), name)
	}
}

func TestHandPhotoIsNotCacheable(t *testing.T) {
	_, client := startCustomerClient(t)

	response := client.Get("%s", uploadHandPhoto(client, createJPEG(t, 8, 8)).URL)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestPortfolioPhotoIsPublic(t *testing.T) {
	server := Start(t)

	uploaded := Decode[openapi.Media](server.SignIn(server.CreateSalon().Staff).Upload("portfolio", createJPEG(t, 8, 8)))

	assert.Equal(t, Success, server.NewAnonymousClient().Get("%s", uploaded.URL).GetOutcome())
}

func TestHandPhotoIsNotFoundAfter24HoursBeforeTheJobRuns(t *testing.T) {
	server, client := startCustomerClient(t)
	uploaded := uploadHandPhoto(client, createJPEG(t, 8, 8))

	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, "not_found", client.Get("%s", uploaded.URL).GetOutcome())
}

func TestDeleteExpiredMediaRemovesTheRowAndItsObjects(t *testing.T) {
	server, client := startCustomerClient(t)
	uploadHandPhoto(client, createJPEG(t, 8, 8))
	server.Clock.Advance(24 * time.Hour)

	server.RunJobs()

	objects, err := os.ReadDir(server.ObjectStore.Directory)
	require.NoError(t, err)
	assert.Empty(t, objects)
	assert.Zero(t, CountRows[model.Media](server))
}
