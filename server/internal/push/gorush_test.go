package push_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenfold/internal/notification"
	"tenfold/internal/push"
)

const deliveredResponse = `{"success": "ok", "counts": 1, "logs": []}`

// sendToGateway returns the request body that the gateway received, and the result of Send.
func sendToGateway(t *testing.T, platform, responseBody string) (string, error) {
	var requestBody []byte
	gateway := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "/api/push", request.URL.Path)
		requestBody, _ = io.ReadAll(request.Body)
		_, _ = io.WriteString(writer, responseBody)
	}))
	defer gateway.Close()
	err := push.NewGorushSender(push.Config{GatewayURL: gateway.URL, IOSBundleID: "app.example"}).Send(t.Context(), notification.PushMessage{
		Token: "device-token", Platform: platform, Category: "rewards", Title: "+420 points", Body: "Earned", Link: "tenfold://points",
	})
	return string(requestBody), err
}

func TestSendAddressesIOSMessageToBundleID(t *testing.T) {
	requestBody, err := sendToGateway(t, "ios", deliveredResponse)

	require.NoError(t, err)
	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["device-token"], "platform": 1, "topic": "app.example", "title": "+420 points", "message": "Earned",
		"sound": "default", "data": {"link": "tenfold://points"}
	}]}`, requestBody)
}

func TestSendGivesAndroidMessageChannelAndNoTopic(t *testing.T) {
	requestBody, err := sendToGateway(t, "android", deliveredResponse)

	require.NoError(t, err)
	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["device-token"], "platform": 2, "title": "+420 points", "message": "Earned",
		"sound": "default", "data": {"link": "tenfold://points"}, "android": {"notification": {"channel_id": "rewards"}}
	}]}`, requestBody)
}

func TestSendReportsUnregisteredTokenAsInvalid(t *testing.T) {
	_, err := sendToGateway(t, "ios", `{"counts": 1, "logs": [{"type": "failed-push", "error": "Unregistered"}]}`)

	assert.ErrorIs(t, err, notification.ErrPushTokenInvalid)
}

func TestSendReportsOtherFailureAsRetryable(t *testing.T) {
	_, err := sendToGateway(t, "ios", `{"counts": 1, "logs": [{"type": "failed-push", "error": "ServiceUnavailable"}]}`)

	assert.EqualError(t, err, "push to ios failed: ServiceUnavailable")
}

func TestSendFailsWhenGatewayDropsPlatform(t *testing.T) {
	_, err := sendToGateway(t, "android", `{"success": "ok", "counts": 0, "logs": []}`)

	assert.EqualError(t, err, "push gateway has platform android disabled")
}
