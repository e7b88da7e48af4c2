package feedback

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/wneessen/go-mail"

	"hortai/server/internal/config"
	"hortai/server/internal/store"
)

// SMTPSender is the Sender that mails through an SMTP server.
type SMTPSender struct {
	client *mail.Client
	from   string
	to     string
}

// NewSMTPSender returns a sender for settings. It does not connect.
func NewSMTPSender(settings config.Mail) (*SMTPSender, error) {
	// Without RSET nothing follows the server's acceptance that could report a delivered mail as failed.
	options := []mail.Option{mail.WithPort(int(settings.Port)), mail.WithoutRset()}
	switch settings.Security {
	case config.SecurityStartTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case config.SecurityTLS:
		options = append(options, mail.WithSSL())
	case config.SecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			mail.WithOpportunisticSMTPAuth(mail.SMTPAuthPlain), mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_HOST or SMTP_PORT is invalid: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From, to: settings.To}, nil
}

// Send mails message. The reader's text goes into a plain-text body and into no header.
func (s *SMTPSender) Send(ctx context.Context, message store.FeedbackMessage) error {
	email := mail.NewMsg()
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set FEEDBACK_FROM: %w", err)
	}
	if err := email.To(s.to); err != nil {
		return fmt.Errorf("set FEEDBACK_TO: %w", err)
	}
	email.Subject(subjectsByType[message.Type])
	// A stable Message-ID lets the inbox merge the copy that follows a crash between sending and recording.
	email.SetMessageIDWithValue(message.ID + "@feedback.hortai.invalid")
	email.SetBodyString(mail.TypeTextPlain, formatBody(message))

	connection, err := s.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// A failed QUIT does not undo a delivery, so its error must not cause a retry.
	defer func() { _ = s.client.CloseWithSMTPClient(connection) }()
	if err := s.client.SendWithSMTPClient(connection, email); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func formatBody(message store.FeedbackMessage) string {
	lines := []string{"Id: " + message.ID, "Received: " + message.ReceivedAt.UTC().Format(time.RFC3339)}
	if message.SourceURL != nil {
		lines = append(lines, "Source URL: "+*message.SourceURL)
	}
	return strings.Join(append(lines, "", message.Text, ""), "\n")
}
