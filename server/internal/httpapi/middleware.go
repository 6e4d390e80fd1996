package httpapi

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"tenfold/internal/apperror"
	"tenfold/internal/media"
)

const (
	maxBodyBytes       = 256 << 10
	maxUploadBodyBytes = media.MaxUploadBytes + maxBodyBytes
)

var requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name: "tenfold_http_request_duration_seconds",
	Help: "Duration of HTTP requests by route and status.",
}, []string{"route", "status"})

// observeRequest logs and measures each request. It records the route template and never the URL,
// a header or the client address, which can hold personal data.
func observeRequest(c *gin.Context) {
	startTime, requestID := time.Now(), uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Next()

	route := "unmatched"
	if c.FullPath() != "" {
		route = getRoute(c)
	}
	status, duration := c.Writer.Status(), time.Since(startTime)
	requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
	attributes := []any{"requestId", requestID, "route", route, "status", status, "durationMs", duration.Milliseconds()}
	if status >= http.StatusInternalServerError {
		slog.Error("request failed", append(attributes, "errors", c.Errors.Errors())...)
	} else {
		slog.Info("request", attributes...)
	}
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// limitBodySize refuses a declared oversize body without reading it, and caps a body of undeclared length.
func limitBodySize(c *gin.Context) {
	var limitBytes int64 = maxBodyBytes
	if getRoute(c) == uploadRoute {
		limitBytes = maxUploadBodyBytes
	}
	if c.Request.ContentLength > limitBytes {
		writeError(c, apperror.ErrPayloadTooLarge)
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limitBytes)
}

// getRoute returns the method and Gin path template of the request, such as "GET /salons/:id".
func getRoute(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}
