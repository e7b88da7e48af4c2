// Package feedbacktest runs an SMTP server on the loopback interface for tests.
package feedbacktest

import (
	"errors"
	"io"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/config"
)

const (
	username = "hortai"
	password = "test-password"
)

// SMTPServer records the mail of clients that have authenticated.
type SMTPServer struct {
	address  *net.TCPAddr
	server   *smtp.Server
	listener net.Listener
	mutex    sync.Mutex
	messages []string
}

// StartSMTPServer starts a server on a free port, and stops it when the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	server := &SMTPServer{address: &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)}}
	server.Start(t)
	t.Cleanup(server.Stop)
	return server
}

// Start listens again, on the same port, after Stop.
func (s *SMTPServer) Start(t testing.TB) {
	t.Helper()
	listener, err := net.ListenTCP("tcp", s.address)
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{owner: s}, nil }))
	server.AllowInsecureAuth = true
	s.server, s.listener, s.address = server, listener, listener.Addr().(*net.TCPAddr)
	go func() { _ = server.Serve(listener) }()
}

// Stop closes the port and every connection.
func (s *SMTPServer) Stop() {
	_ = s.server.Close()
	// The server does not own the listener until Serve has begun.
	_ = s.listener.Close()
}

// BuildSettings returns the settings that deliver to this server.
func (s *SMTPServer) BuildSettings() config.Mail {
	return config.Mail{
		Host:     s.address.IP.String(),
		Port:     s.address.AddrPort().Port(),
		Security: config.SecurityNone,
		Username: username,
		Password: password,
		From:     "server@hortai.example",
		To:       "inbox@hortai.example",
	}
}

// ListMessages returns the raw messages received so far.
func (s *SMTPServer) ListMessages() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

type session struct {
	owner           *SMTPServer
	isAuthenticated bool
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, actualUsername, actualPassword string) error {
		if actualUsername != username || actualPassword != password {
			return errors.New("invalid credentials")
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.owner.mutex.Lock()
	defer s.owner.mutex.Unlock()
	s.owner.messages = append(s.owner.messages, string(message))
	return nil
}

func (s *session) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }
