package feedback_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/feedback"
)

func buildSubmission(modify func(*feedback.Submission)) feedback.Submission {
	submission := feedback.Submission{ID: "tz4a98xxat96iws9zmbrgj3a", Type: "idea", Text: "Додайте розділ про науку"}
	modify(&submission)
	return submission
}

func withText(text string) func(*feedback.Submission) {
	return func(submission *feedback.Submission) { submission.Text = text }
}

func TestParseSubmissionAcceptsText(t *testing.T) {
	testCases := map[string]struct{ text, expected string }{
		"10 code points":                    {strings.Repeat("ї", 10), strings.Repeat("ї", 10)},
		"2000 code points outside the BMP":  {strings.Repeat("😀", 2000), strings.Repeat("😀", 2000)},
		"white space that JavaScript trims": {"\uFEFF \n0123456789\u00A0", "0123456789"},
		"U+0085, which JavaScript keeps":    {"012345678\u0085", "012345678\u0085"},
		"NUL":                               {"01234\x006789", "01234\uFFFD6789"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			message, err := feedback.ParseSubmission(buildSubmission(withText(testCase.text)), time.Now())

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, message.Text)
		})
	}
}

func TestParseSubmissionNamesTheInvalidField(t *testing.T) {
	testCases := map[string]struct {
		modify        func(*feedback.Submission)
		expectedField string
	}{
		"missing id":              {func(s *feedback.Submission) { s.ID = "" }, "id"},
		"id with a line break":    {func(s *feedback.Submission) { s.ID = "abc\n" }, "id"},
		"unknown type":            {func(s *feedback.Submission) { s.Type = "praise" }, "type"},
		"9 code points":           {withText(strings.Repeat("😀", 9)), "text"},
		"9 code points and space": {withText("  012345678  "), "text"},
		"2001 code points":        {withText(strings.Repeat("a", 2001)), "text"},
		"URL of another scheme":   {func(s *feedback.Submission) { s.SourceURL = new("ftp://news.example") }, "sourceUrl"},
		"URL of 2001 code points": {func(s *feedback.Submission) { s.SourceURL = new("https://" + strings.Repeat("a", 1993)) }, "sourceUrl"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := feedback.ParseSubmission(buildSubmission(testCase.modify), time.Now())

			var fieldError *feedback.FieldError
			require.ErrorAs(t, err, &fieldError)
			assert.Equal(t, testCase.expectedField, fieldError.Field)
		})
	}
}
