// Package push sends push messages through a self-hosted gorush gateway.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"tenfold/internal/notification"
)

const (
	platformIOS     = 1
	platformAndroid = 2
	requestTimeout  = 4 * time.Second
)

// invalidTokenPattern matches the APNs reasons and FCM messages for a token that will never work again.
var invalidTokenPattern = regexp.MustCompile(
	`BadDeviceToken|Unregistered|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token`)

// Config locates the gateway. An empty GatewayURL disables push.
type Config struct {
	GatewayURL  string `env:"GATEWAY_URL"`
	IOSBundleID string `env:"IOS_BUNDLE_ID" envDefault:"app.tenfold.mobile"`
}

// GorushSender implements notification.PushSender.
// The gateway must run with core.sync enabled, or it reports no delivery failures.
type GorushSender struct {
	config     Config
	httpClient *http.Client
}

type gatewayResponse struct {
	AcceptedCount int `json:"counts"`
	Logs          []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// NewGorushSender returns a sender for config.
func NewGorushSender(config Config) *GorushSender {
	return &GorushSender{config: config, httpClient: &http.Client{Timeout: requestTimeout}}
}

// Send posts message. The gateway answers 200 even when delivery fails, so the result is in the response body.
func (g *GorushSender) Send(ctx context.Context, message notification.PushMessage) error {
	response, err := g.postNotification(ctx, g.buildNotification(message))
	if err != nil {
		return fmt.Errorf("post to PUSH_GATEWAY_URL: %w", err)
	}
	if response.AcceptedCount == 0 {
		return fmt.Errorf("push gateway has platform %s disabled", message.Platform)
	}
	for _, entry := range response.Logs {
		if invalidTokenPattern.MatchString(entry.Error) {
			return notification.ErrPushTokenInvalid
		}
		if entry.Type == "failed-push" {
			return fmt.Errorf("push to %s failed: %s", message.Platform, strings.ReplaceAll(entry.Error, message.Token, "[token]"))
		}
	}
	return nil
}

// buildNotification sets topic only for iOS: on Android, gorush would also broadcast to the FCM topic of that name.
func (g *GorushSender) buildNotification(message notification.PushMessage) map[string]any {
	fields := map[string]any{
		"tokens":  []string{message.Token},
		"title":   message.Title,
		"message": message.Body,
		"sound":   "default",
		"data":    map[string]string{"link": message.Link},
	}
	if message.Platform == "ios" {
		fields["platform"], fields["topic"] = platformIOS, g.config.IOSBundleID
	} else {
		fields["platform"] = platformAndroid
		fields["android"] = map[string]any{"notification": map[string]string{"channel_id": message.Category}}
	}
	return fields
}

func (g *GorushSender) postNotification(ctx context.Context, fields map[string]any) (*gatewayResponse, error) {
	body, err := json.Marshal(map[string]any{"notifications": []any{fields}})
	if err != nil {
		return nil, err
	}
	endpoint := strings.TrimSuffix(g.config.GatewayURL, "/") + "/api/push"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := g.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("status %d, expected 200", response.StatusCode)
	}
	var decoded gatewayResponse
	return &decoded, json.NewDecoder(response.Body).Decode(&decoded)
}
