// Package httpapi serves api/openapi.yaml on Gin. A handler converts a request, calls the domain and converts
// the result; it holds no rule and no query.
package httpapi

import (
	"fmt"
	"time"

	"github.com/gin-gonic/gin"

	"tenfold/internal/apperror"
	"tenfold/internal/openapi"
	"tenfold/internal/realtime"
	"tenfold/internal/services"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// handler implements openapi.StrictServerInterface, with one file per resource.
type handler struct {
	*services.Services
	hub *realtime.Hub
}

// NewRouter returns the API. Only trustedProxies can set the client address through X-Forwarded-For.
// options run first, so that the middleware which they add applies to every route.
func NewRouter(domain *services.Services, hub *realtime.Hub, trustedProxies []string, options ...gin.OptionFunc) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New(options...)
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(observeRequest, gin.CustomRecoveryWithWriter(nil, writePanic), setDefaultHeaders, limitBodySize)
	router.NoRoute(func(c *gin.Context) { writeError(c, apperror.ErrNotFound) })

	h := &handler{Services: domain, hub: hub}
	router.GET("/events", h.serveLiveEvents)
	router.POST("/payment-webhook", h.receivePaymentWebhook)
	router.GET("/payment-return/:id", servePaymentReturnPage)

	strictHandler := openapi.NewStrictHandlerWithOptions(h, []openapi.StrictMiddlewareFunc{detachContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeRequestError,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	contractRoutes := router.Group("", h.authorizeOperation(operations), validateOperation(operations))
	openapi.RegisterHandlersWithOptions(contractRoutes, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	return router, nil
}

// detachContext gives a handler a copy of the Gin context. Gin reuses the original after the response,
// while database/sql can still be reading it.
func detachContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func (h *handler) getCurrentTime() time.Time {
	return h.DB.NowFunc()
}
