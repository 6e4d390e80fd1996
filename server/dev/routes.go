package main

import (
	"net/http"
	"regexp"

	"github.com/gin-gonic/gin"

	"tenfold/internal/auth"
	"tenfold/internal/i18n"
)

var loopbackOrigin = regexp.MustCompile(`^http://(localhost|127\.0\.0\.1):\d+$`)

func (s *devServer) registerRoutes(router *gin.Engine) {
	router.Use(allowBrowserPreview)
	routes := router.Group("/dev", gin.Recovery())
	routes.GET("/mail", func(c *gin.Context) { c.JSON(http.StatusOK, s.mailbox.ListMessages(c.Query("to"))) })
	routes.GET("/push", func(c *gin.Context) { c.JSON(http.StatusOK, s.pushRecorder.ListMessages(c.Query("token"))) })
	routes.POST("/sessions", s.createSession)
	routes.POST("/fixtures", s.createFixture)
	routes.GET("/payments/:ref", s.servePaymentPage)
	routes.POST("/payments/:ref", s.submitPayment)
}

// allowBrowserPreview answers CORS for the browser entry, which has its own loopback port.
func allowBrowserPreview(c *gin.Context) {
	origin := c.GetHeader("Origin")
	c.Header("Vary", "Origin")
	if !loopbackOrigin.MatchString(origin) {
		return
	}
	c.Header("Access-Control-Allow-Origin", origin)
	c.Header("Access-Control-Allow-Headers", "Authorization, Content-Type, Idempotency-Key")
	c.Header("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
	c.Header("Access-Control-Max-Age", "600")
	if c.Request.Method == http.MethodOptions {
		c.AbortWithStatus(http.StatusNoContent)
	}
}

// createSession returns a token for the email query parameter, so that parallel screenshot runs can share a login.
func (s *devServer) createSession(c *gin.Context) {
	builder := s.newBuilder(c.Request.Context())
	user, err := auth.FindOrCreateUser(builder.DB, c.Query("email"), i18n.DefaultLanguage)
	builder.RequireNoError(err)
	c.JSON(http.StatusCreated, describeUser(builder, user, "America/Chicago"))
}
