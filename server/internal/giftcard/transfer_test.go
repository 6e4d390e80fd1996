package giftcard_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	. "tenfold/dev/testserver"
	"tenfold/internal/codes"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

func postTransfer(server *Server, sender *model.User, card *model.GiftCard, body Body) *Response {
	return server.SignIn(sender).Post("/gift-cards/"+card.ID.String()+"/transfer", body)
}

func TestTransferMovesCardToRecipient(t *testing.T) {
	server, salon, sender := StartWithSalon(t)
	recipient := server.CreateCustomer()

	postTransfer(server, sender, server.CreateGiftCard(sender, salon, 5000), Body{"email": strings.ToUpper(recipient.Email)}).RequireSuccess()

	assert.Empty(t, listBalances(server, sender))
	assert.Equal(t, []int{5000}, listBalances(server, recipient))
}

func TestTransferInvalidatesPreviousCode(t *testing.T) {
	server, salon, sender := StartWithSalon(t)
	card := server.CreateGiftCard(sender, salon, 5000)

	postTransfer(server, sender, card, Body{"email": "dana@example.com"}).RequireSuccess()

	assert.Equal(t, "code_not_found", server.SignIn(salon.Staff).Post("/staff/code-lookups", Body{"code": card.Code}).GetOutcome())
}

func TestTransferToUnknownAddressDeliversCardAtSignUp(t *testing.T) {
	server, salon, sender := StartWithSalon(t)
	postTransfer(server, sender, server.CreateGiftCard(sender, salon, 5000), Body{"email": "dana@example.com"}).RequireSuccess()

	session := Decode[openapi.Session](server.SignInWithCode("dana@example.com"))

	assert.Equal(t, []int{5000}, listBalances(server, Reload[model.User](server, session.User.ID)))
}

func TestTransferMailsNewCode(t *testing.T) {
	server, salon, sender := StartWithSalon(t)
	card := server.CreateGiftCard(sender, salon, 5000)

	postTransfer(server, sender, card, Body{"email": "dana@example.com"}).RequireSuccess()
	server.RunJobs()

	assert.Contains(t, server.Mailbox.ListMessages("dana@example.com")[0].Text, codes.Format(Reload[model.GiftCard](server, card.ID).Code))
}

func TestTransferMailEscapesMessage(t *testing.T) {
	server, salon, sender := StartWithSalon(t)

	postTransfer(server, sender, server.CreateGiftCard(sender, salon, 5000), Body{"email": "dana@example.com", "message": "<b>Enjoy</b>"}).RequireSuccess()
	server.RunJobs()

	assert.Contains(t, server.Mailbox.ListMessages("dana@example.com")[0].HTML, "&lt;b&gt;Enjoy&lt;/b&gt;")
}

func TestTransferSucceedsOnceUnderConcurrency(t *testing.T) {
	server, salon, sender := StartWithSalon(t)
	card := server.CreateGiftCard(sender, salon, 5000)

	outcomes := CountConcurrentOutcomes(10, func(int) *Response {
		return postTransfer(server, sender, card, Body{"email": server.CreateCustomer().Email})
	})

	assert.Equal(t, map[string]int{Success: 1, "not_found": 9}, outcomes)
}

func TestTransferRefusesOwnAddress(t *testing.T) {
	server, salon, sender := StartWithSalon(t)

	response := postTransfer(server, sender, server.CreateGiftCard(sender, salon, 5000), Body{"email": sender.Email})

	assert.Equal(t, "transfer_to_self", response.GetOutcome())
}
