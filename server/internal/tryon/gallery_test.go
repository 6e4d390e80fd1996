package tryon_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/dev/fixture"
	. "tenfold/dev/testserver"
	"tenfold/internal/booking"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func (f *tryOnFixture) bookTryOn(tryOn openapi.TryOn, salon *fixture.Salon) *model.Booking {
	return f.RequestBooking(f.customer, booking.Request{ServiceID: salon.Service.ID, StartAt: f.GetLocalInstant(salon, 3, 10, 0), TryOnID: &tryOn.ID})
}

func TestListTryOnsSeparatesRecentFromSaved(t *testing.T) {
	f := createFixture(t)

	recent, saved := f.createManualTryOn(), f.setSaved(f.createManualTryOn(), true)

	assert.Equal(t, []openapi.TryOn{recent}, f.listTryOns("?isSaved=false"))
	assert.Equal(t, []openapi.TryOn{saved}, f.listTryOns("?isSaved=true"))
}

func TestListOmitsTryOnOfAnotherUser(t *testing.T) {
	f := createFixture(t)
	f.createManualTryOn()

	f.client = f.SignIn(f.CreateCustomer())

	assert.Empty(t, f.listTryOns(""))
}

func TestResultImageIsUnreadableToAnotherUser(t *testing.T) {
	f := createFixture(t)
	tryOn := f.createManualTryOn()

	f.client = f.SignIn(f.CreateCustomer())

	assert.False(t, f.canRead(tryOn.ResultURL))
}

func TestRecentTryOnAndItsPhotoAreDeletedAfter24Hours(t *testing.T) {
	f := createFixture(t)
	f.postTryOn(nil).RequireSuccess()

	f.runJobsAfter(24 * time.Hour)

	assert.Zero(t, CountRows[model.TryOn](f.Server))
	assert.Zero(t, CountRows[model.Media](f.Server))
	assert.Zero(t, CountRows[model.NailDetection](f.Server))
}

func TestNewTryOnExtendsTheExpiryOfItsPhoto(t *testing.T) {
	f := createFixture(t)
	f.Clock.Advance(23 * time.Hour)
	f.createManualTryOn()

	f.runJobsAfter(23 * time.Hour)

	assert.True(t, f.canRead(f.photo.URL))
}

func TestSavedTryOnAndItsPhotoOutlastANewerRecentOne(t *testing.T) {
	f := createFixture(t)
	saved := f.setSaved(f.createManualTryOn(), true)
	f.createManualTryOn()

	f.runJobsAfter(48 * time.Hour)

	assert.Equal(t, []openapi.TryOn{saved}, f.listTryOns(""))
	assert.True(t, f.canRead(saved.ResultURL))
	assert.True(t, f.canRead(f.photo.URL))
}

func TestUnsavedTryOnExpiresAgain(t *testing.T) {
	f := createFixture(t)
	f.setSaved(f.setSaved(f.createManualTryOn(), true), false)

	f.runJobsAfter(24 * time.Hour)

	assert.Zero(t, CountRows[model.Media](f.Server))
}

func TestBookedTryOnDoesNotExpire(t *testing.T) {
	f := createFixture(t)
	tryOn := f.createManualTryOn()
	f.bookTryOn(tryOn, f.CreateSalon())

	f.runJobsAfter(25 * time.Hour)

	assert.True(t, f.canRead(tryOn.ResultURL))
}

func TestBookedTryOnDoesNotExpireWhenUnsaved(t *testing.T) {
	f := createFixture(t)
	tryOn := f.createManualTryOn()
	f.bookTryOn(tryOn, f.CreateSalon())
	f.setSaved(tryOn, false)

	f.runJobsAfter(25 * time.Hour)

	assert.True(t, f.canRead(tryOn.ResultURL))
}

func TestDeleteTryOnRetainsAPhotoThatAnotherTryOnUses(t *testing.T) {
	f := createFixture(t)
	f.createManualTryOn()
	deleted := f.createManualTryOn()

	f.client.Delete("/tryons/%s", deleted.ID).RequireSuccess()

	assert.False(t, f.canRead(deleted.ResultURL))
	assert.True(t, f.canRead(f.photo.URL))
}

func TestDeleteTryOnRemovesThePhotoWithItsLastTryOn(t *testing.T) {
	f := createFixture(t)

	f.client.Delete("/tryons/%s", f.createManualTryOn().ID).RequireSuccess()

	assert.False(t, f.canRead(f.photo.URL))
}

func TestStaffSeeTheDesignShapeAndLengthOfABookedTryOnButNoImage(t *testing.T) {
	f := createFixture(t)
	salon, tryOn := f.CreateSalon(), f.createManualTryOn()
	booked := f.bookTryOn(tryOn, salon)

	f.client = f.SignIn(salon.Staff)

	design := Decode[openapi.StaffBooking](f.client.PostAction("/staff/bookings/%s/confirm", booked.ID)).Design
	require.NotNil(t, design)
	assert.Equal(t, openapi.BookingDesign{Name: "Sky", ImageURL: tryOn.Design.ImageURL, Shape: "almond", Length: "medium"}, *design)
	assert.False(t, f.canRead(tryOn.ResultURL))
}
