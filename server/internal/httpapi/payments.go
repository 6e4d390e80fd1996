package httpapi

import (
	"context"
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"github.com/google/uuid"

	"tenfold/internal/apperror"
	"tenfold/internal/i18n"
	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

//go:embed payment_return.html.tmpl
var paymentReturnSource string

var paymentReturnTemplate = template.Must(template.New("paymentReturn").Parse(paymentReturnSource))

func (h *handler) PurchaseGiftCard(ctx context.Context, request openapi.PurchaseGiftCardRequestObject) (openapi.PurchaseGiftCardResponseObject, error) {
	key := newIdempotencyKey(ctx, request.Params.IdempotencyKey, request)
	payment, err := h.GiftCards.PurchaseCard(ctx, key, getCaller(ctx).ID, request.Body.SalonID, request.Body.AmountCents)
	if err != nil {
		return nil, err
	}
	return openapi.PurchaseGiftCard201JSONResponse(toPayment(payment)), nil
}

func (h *handler) GetPayment(ctx context.Context, request openapi.GetPaymentRequestObject) (openapi.GetPaymentResponseObject, error) {
	payment, err := h.GiftCards.GetPayment(ctx, getCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetPayment200JSONResponse(toPayment(payment)), nil
}

// receivePaymentWebhook is outside the generated server because the signature covers the raw body.
func (h *handler) receivePaymentWebhook(c *gin.Context) {
	payload, err := c.GetRawData()
	if err != nil {
		writeRequestError(c, err)
		return
	}
	if err := h.GiftCards.HandleWebhook(c.Request.Context(), payload, c.Request.Header); err != nil {
		writeError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// servePaymentReturnPage forwards the browser to the app, because the processor redirects only to an HTTPS URL.
func servePaymentReturnPage(c *gin.Context) {
	paymentID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		writeError(c, apperror.ErrNotFound)
		return
	}
	acceptLanguage := c.GetHeader("Accept-Language")
	c.Render(http.StatusOK, render.HTML{Template: paymentReturnTemplate, Data: gin.H{
		"PaymentID": paymentID,
		"Heading":   i18n.Translate(acceptLanguage, "paymentReturn.heading", nil),
		"Action":    i18n.Translate(acceptLanguage, "paymentReturn.action", nil),
	}})
}

func toPayment(payment *model.Payment) openapi.Payment {
	response := openapi.Payment{
		ID:          payment.ID,
		Status:      openapi.PaymentStatus(payment.Status),
		AmountCents: payment.AmountCents,
		Salon:       toSalonSummary(payment.Salon),
		GiftCardID:  payment.GiftCardID,
	}
	if payment.IsOpen() && payment.CheckoutURL != "" {
		response.CheckoutURL = &payment.CheckoutURL
	}
	return response
}
