package main

import (
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"tenfold/internal/codes"
	"tenfold/internal/i18n"
	"tenfold/internal/model"
)

// approvedCardNumber is the only card that pays. Every other number declines.
const approvedCardNumber = "4242424242424242"

//go:embed payment_page.html.tmpl
var paymentPageSource string

var paymentPageTemplate = template.Must(template.New("paymentPage").Parse(paymentPageSource))

func (s *devServer) servePaymentPage(c *gin.Context) {
	request, isFound := s.cardProcessor.FindRequest(c.Param("ref"))
	if !isFound {
		c.String(http.StatusNotFound, "This payment page has expired.")
		return
	}
	c.Render(http.StatusOK, render.HTML{Template: paymentPageTemplate, Data: gin.H{
		"PaymentID": request.PaymentID,
		"SalonName": request.SalonName,
		"Amount":    i18n.FormatCents(request.AmountCents),
	}})
}

// submitPayment records the outcome for the posted card, and confirms it through the production webhook code.
func (s *devServer) submitPayment(c *gin.Context) {
	status := model.PaymentFailed
	if codes.Normalize(c.PostForm("cardNumber")) == approvedCardNumber {
		status = model.PaymentPaid
	}
	s.cardProcessor.SetStatus(c.Param("ref"), status)
	payload, header := s.cardProcessor.BuildWebhook(c.Param("ref"))
	if err := s.domain.GiftCards.HandleWebhook(c.Request.Context(), payload, header); err != nil {
		c.String(http.StatusInternalServerError, "%v", err)
		return
	}
	c.Status(http.StatusNoContent)
}
