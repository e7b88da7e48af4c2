// Package feedback validates readers' messages and mails the stored ones to the operator.
package feedback

import (
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"hortai/server/internal/store"
)

// Lengths are counted in Unicode code points, as the app counts them.
const (
	minTextLength      = 10
	maxTextLength      = 2000
	maxSourceURLLength = 2000
)

var sourceURLPattern = regexp.MustCompile(`^(?i:https?)://`)

// subjectsByType has a key for each valid type. A subject holds none of the reader's text.
var subjectsByType = map[string]string{
	"source":  "Hortai feedback: suggested source",
	"idea":    "Hortai feedback: idea",
	"problem": "Hortai feedback: problem",
}

// Submission is a message as the app sends it.
type Submission struct {
	ID        string  `json:"id"`
	Type      string  `json:"type"`
	Text      string  `json:"text"`
	SourceURL *string `json:"sourceUrl"`
}

// FieldError tells which field of a Submission is invalid.
type FieldError struct {
	Field       string
	Requirement string
}

func (e *FieldError) Error() string {
	return e.Field + " " + e.Requirement
}

// ParseSubmission validates submission and returns the row to store. Its error is a *FieldError.
func ParseSubmission(submission Submission, now time.Time) (store.FeedbackMessage, error) {
	if !store.IsValidID(submission.ID) {
		return store.FeedbackMessage{}, &FieldError{"id", "must be " + store.IDFormat}
	}
	if _, isKnown := subjectsByType[submission.Type]; !isKnown {
		return store.FeedbackMessage{}, &FieldError{"type", "must be source, idea or problem"}
	}
	text := strings.TrimFunc(submission.Text, isJavaScriptWhiteSpace)
	if length := utf8.RuneCountInString(text); length < minTextLength || length > maxTextLength {
		requirement := fmt.Sprintf("must have %d to %d characters, not %d", minTextLength, maxTextLength, length)
		return store.FeedbackMessage{}, &FieldError{"text", requirement}
	}

	message := store.FeedbackMessage{ID: submission.ID, Type: submission.Type, Text: replaceNUL(text), ReceivedAt: now, MailDueAt: now}
	if sourceURL := submission.SourceURL; sourceURL != nil {
		if !sourceURLPattern.MatchString(*sourceURL) || utf8.RuneCountInString(*sourceURL) > maxSourceURLLength {
			requirement := fmt.Sprintf("must start with http:// or https:// and have at most %d characters", maxSourceURLLength)
			return store.FeedbackMessage{}, &FieldError{"sourceUrl", requirement}
		}
		message.SourceURL = new(replaceNUL(*sourceURL))
	}
	return message, nil
}

// isJavaScriptWhiteSpace matches what String.prototype.trim removes, so that the app and the
// server agree on a length. It differs from unicode.IsSpace in two code points.
func isJavaScriptWhiteSpace(character rune) bool {
	return character == '\uFEFF' || (character != '\u0085' && unicode.IsSpace(character))
}

// replaceNUL replaces the one character that PostgreSQL cannot store.
func replaceNUL(text string) string {
	return strings.ReplaceAll(text, "\x00", "\uFFFD")
}
