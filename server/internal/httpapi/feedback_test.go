package httpapi_test

import (
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/httpapi"
)

const feedbackBurst = 20

func buildFeedbackBody(id, text string) string {
	return fmt.Sprintf(`{"id": "%s", "type": "idea", "text": "%s", "sourceUrl": null}`, id, text)
}

func withRemoteAddress(address string) func(*http.Request) {
	return func(request *http.Request) { request.RemoteAddr = address }
}

func (f *fixture) postFeedback(body string, modifiers ...func(*http.Request)) response {
	f.t.Helper()
	return f.sendRequest(http.MethodPost, "/v1/feedback", strings.NewReader(body), modifiers...)
}

func (f *fixture) listStoredFeedbackTexts() []string {
	f.t.Helper()
	messages, err := f.database.ListFeedback(f.t.Context(), 100)
	require.NoError(f.t, err)
	var texts []string
	for _, message := range messages {
		texts = append(texts, message.Text)
	}
	return texts
}

func (f *fixture) exhaustRateLimit(modifiers ...func(*http.Request)) {
	f.t.Helper()
	for index := range feedbackBurst {
		require.Equal(f.t, http.StatusCreated, f.postFeedback(buildFeedbackBody(fmt.Sprint(index), "Within the limit"), modifiers...).status)
	}
}

func TestRepeatedFeedbackIDIsAcceptedAndStoredOnce(t *testing.T) {
	f := newFixture(t)

	first := f.postFeedback(buildFeedbackBody("a", "The first text"))
	repeat := f.postFeedback(buildFeedbackBody("a", "The second text"))

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, []int{first.status, repeat.status})
	assert.Equal(t, []string{"The first text"}, f.listStoredFeedbackTexts())
}

func TestLongestFeedbackFitsTheBodyLimitWhenEscaped(t *testing.T) {
	const escapedEmoji = `\ud83d\ude00`
	f := newFixture(t)

	f.postFeedback(fmt.Sprintf(`{"id": "a", "type": "source", "text": "%s", "sourceUrl": "https://%s"}`,
		strings.Repeat(escapedEmoji, 2000), strings.Repeat(escapedEmoji, 1992)))

	assert.Equal(t, []string{strings.Repeat("😀", 2000)}, f.listStoredFeedbackTexts())
}

func TestInvalidFeedbackFieldIsNamed(t *testing.T) {
	f := newFixture(t)

	assertParameterProblem(t, "text", f.postFeedback(buildFeedbackBody("a", "Too short")))
	assertParameterProblem(t, "id", f.postFeedback(`{"id": 7}`))
	assert.Empty(t, f.listStoredFeedbackTexts())
}

func TestFeedbackThatIsNoJSONObjectIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, body := range []string{"", "[]", `{"id":`, buildFeedbackBody("a", "Valid until the end") + "{}"} {
		assert.Equal(t, http.StatusBadRequest, f.postFeedback(body).status, body)
	}
}

func TestOversizedFeedbackIsRefusedWithoutBeingRead(t *testing.T) {
	body := strings.NewReader(buildFeedbackBody("a", strings.Repeat("a", 1<<20)))

	actual := newFixture(t).sendRequest(http.MethodPost, "/v1/feedback", body)

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual.status)
	assert.Greater(t, body.Len(), 900<<10)
}

func TestInterruptedFeedbackUploadIsRetryable(t *testing.T) {
	actual := newFixture(t).sendRequest(http.MethodPost, "/v1/feedback", iotest.ErrReader(io.ErrUnexpectedEOF))

	assert.Equal(t, http.StatusServiceUnavailable, actual.status)
}

func TestFeedbackPastTheRateLimitIsRefusedWithRetryAfter(t *testing.T) {
	f := newFixture(t)
	f.exhaustRateLimit()

	actual := f.postFeedback(buildFeedbackBody("extra", "Past the limit"))

	assert.Equal(t, http.StatusTooManyRequests, actual.status)
	assert.Equal(t, "30", actual.header.Get("Retry-After"))
	assert.Len(t, f.listStoredFeedbackTexts(), feedbackBurst)
}

func TestRateLimitAppliesPerClientNetwork(t *testing.T) {
	forwardedFor := func(address string) func(*http.Request) { return withHeader("X-Forwarded-For", address) }
	// httptest gives every request this remote address.
	proxyAddresses := []string{"192.0.2.1"}
	testCases := map[string]struct {
		trustedProxies []string
		first, second  func(*http.Request)
		expectedStatus int
	}{
		"other IPv4 address":   {nil, withRemoteAddress("192.0.2.1:1"), withRemoteAddress("192.0.2.2:1"), http.StatusCreated},
		"same IPv6 /64":        {nil, withRemoteAddress("[2001:db8::1]:1"), withRemoteAddress("[2001:db8::2]:1"), http.StatusTooManyRequests},
		"untrusted proxy":      {nil, forwardedFor("198.51.100.1"), forwardedFor("198.51.100.2"), http.StatusTooManyRequests},
		"behind trusted proxy": {proxyAddresses, forwardedFor("198.51.100.1"), forwardedFor("198.51.100.2"), http.StatusCreated},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, func(options *httpapi.Options) { options.TrustedProxies = testCase.trustedProxies })
			f.exhaustRateLimit(testCase.first)

			actual := f.postFeedback(buildFeedbackBody("extra", "From the second client"), testCase.second)

			assert.Equal(t, testCase.expectedStatus, actual.status)
		})
	}
}
