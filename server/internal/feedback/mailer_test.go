package feedback_test

import (
	"fmt"
	"io"
	"log/slog"
	"mime/quotedprintable"
	"net/mail"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"hortai/server/internal/config"
	"hortai/server/internal/feedback"
	"hortai/server/internal/feedback/feedbacktest"
	"hortai/server/internal/store"
	"hortai/server/internal/store/storetest"
)

var receivedAt = storetest.BaseTime

func newMailer(t *testing.T, database *store.Store, settings config.Mail) feedback.Mailer {
	t.Helper()
	sender, err := feedback.NewSMTPSender(settings)
	require.NoError(t, err)
	return feedback.Mailer{Store: database, Sender: sender, Logger: slog.New(slog.DiscardHandler)}
}

func saveSubmission(t *testing.T, database *store.Store, modify func(*feedback.Submission)) {
	t.Helper()
	message, err := feedback.ParseSubmission(buildSubmission(modify), receivedAt)
	require.NoError(t, err)
	require.NoError(t, database.SaveFeedback(t.Context(), message))
}

func readOnlyMessage(t *testing.T, server *feedbacktest.SMTPServer) (header mail.Header, body string) {
	t.Helper()
	require.Len(t, server.ListMessages(), 1)
	message, err := mail.ReadMessage(strings.NewReader(server.ListMessages()[0]))
	require.NoError(t, err)
	decoded, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	return message.Header, string(decoded)
}

func TestMailCarriesTheStoredMessage(t *testing.T) {
	database, server := storetest.NewStore(t), feedbacktest.StartSMTPServer(t)
	saveSubmission(t, database, func(s *feedback.Submission) { s.Type, s.SourceURL = "source", new("https://news.example/rss") })

	require.NoError(t, newMailer(t, database, server.BuildSettings()).SendDue(t.Context(), receivedAt))

	header, body := readOnlyMessage(t, server)
	assert.Equal(t, "<inbox@hortai.example>", header.Get("To"))
	assert.Equal(t, "Hortai feedback: suggested source", header.Get("Subject"))
	assert.Contains(t, body, "Додайте розділ про науку")
	assert.Contains(t, body, "https://news.example/rss")
}

func TestReaderTextStaysPlainTextInTheBody(t *testing.T) {
	const text = "<b>bold</b>\r\nBcc: other@news.example\r\n.\r\nlast line"
	database, server := storetest.NewStore(t), feedbacktest.StartSMTPServer(t)
	saveSubmission(t, database, withText(text))

	require.NoError(t, newMailer(t, database, server.BuildSettings()).SendDue(t.Context(), receivedAt))

	header, body := readOnlyMessage(t, server)
	assert.Equal(t, "text/plain; charset=UTF-8", header.Get("Content-Type"))
	assert.Empty(t, header.Get("Bcc"))
	assert.Contains(t, body, text)
}

func TestDeliveredMessageIsNotSentAgain(t *testing.T) {
	database, server := storetest.NewStore(t), feedbacktest.StartSMTPServer(t)
	saveSubmission(t, database, withText("Delivered once"))
	mailer := newMailer(t, database, server.BuildSettings())

	require.NoError(t, mailer.SendDue(t.Context(), receivedAt))
	require.NoError(t, mailer.SendDue(t.Context(), receivedAt.Add(time.Hour)))

	assert.Len(t, server.ListMessages(), 1)
}

func TestMessageIsDeliveredAfterALongOutage(t *testing.T) {
	const outageHourCount = 72
	database, server := storetest.NewStore(t), feedbacktest.StartSMTPServer(t)
	saveSubmission(t, database, withText("Sent during an outage"))
	mailer := newMailer(t, database, server.BuildSettings())
	server.Stop()
	for hour := range outageHourCount {
		require.NoError(t, mailer.SendDue(t.Context(), receivedAt.Add(time.Duration(hour)*time.Hour)))
	}

	server.Start(t)
	require.NoError(t, mailer.SendDue(t.Context(), receivedAt.Add(outageHourCount*time.Hour)))

	_, body := readOnlyMessage(t, server)
	assert.Contains(t, body, "Sent during an outage")
}

func TestFailedMessageWaitsForItsRetryDelay(t *testing.T) {
	database, server := storetest.NewStore(t), feedbacktest.StartSMTPServer(t)
	saveSubmission(t, database, withText("Retried with a delay"))
	mailer := newMailer(t, database, server.BuildSettings())
	server.Stop()
	require.NoError(t, mailer.SendDue(t.Context(), receivedAt))

	server.Start(t)
	require.NoError(t, mailer.SendDue(t.Context(), receivedAt.Add(time.Second)))

	assert.Empty(t, server.ListMessages())
}

func TestRefusedConnectionSettingsKeepTheMessageQueued(t *testing.T) {
	testCases := map[string]func(*config.Mail){
		"wrong password":          func(settings *config.Mail) { settings.Password = "wrong" },
		"server without STARTTLS": func(settings *config.Mail) { settings.Security = config.SecurityStartTLS },
	}
	for name, modify := range testCases {
		t.Run(name, func(t *testing.T) {
			database, server := storetest.NewStore(t), feedbacktest.StartSMTPServer(t)
			saveSubmission(t, database, withText("Stays in the queue"))
			settings := server.BuildSettings()
			modify(&settings)

			require.NoError(t, newMailer(t, database, settings).SendDue(t.Context(), receivedAt))

			unmailedCount, err := database.CountUnmailedFeedback(t.Context())
			require.NoError(t, err)
			assert.EqualValues(t, 1, unmailedCount)
			assert.Empty(t, server.ListMessages())
		})
	}
}

func TestTwoInstancesSendEachMessageOnce(t *testing.T) {
	const messageCount = 30
	databaseURL, server := storetest.CreateDatabase(t), feedbacktest.StartSMTPServer(t)
	databases := []*store.Store{storetest.OpenStore(t, databaseURL), storetest.OpenStore(t, databaseURL)}
	for index := range messageCount {
		saveSubmission(t, databases[0], func(s *feedback.Submission) { s.ID = fmt.Sprint("message-", index) })
	}

	var instances errgroup.Group
	for _, database := range databases {
		mailer := newMailer(t, database, server.BuildSettings())
		instances.Go(func() error { return mailer.SendDue(t.Context(), receivedAt) })
	}

	require.NoError(t, instances.Wait())
	unmailedCount, err := databases[0].CountUnmailedFeedback(t.Context())
	require.NoError(t, err)
	assert.Zero(t, unmailedCount)
	assert.Len(t, server.ListMessages(), messageCount)
}
