package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"hortai/server/internal/feedback"
)

// maxFeedbackBodyBytes admits the longest valid message even if every character is a \u escape pair.
const maxFeedbackBodyBytes = 64 << 10

func (a *api) sendFeedback(c *gin.Context) error {
	submission, err := readSubmission(c)
	if err != nil {
		return err
	}
	message, err := feedback.ParseSubmission(submission, time.Now())
	if fieldError, ok := errors.AsType[*feedback.FieldError](err); ok {
		return newParameterProblem(fieldError.Field, fieldError.Requirement)
	}
	if !a.feedbackLimiter.allowRequest(c.ClientIP()) {
		c.Header("Retry-After", strconv.Itoa(int(feedbackInterval.Seconds())))
		return newProblem(http.StatusTooManyRequests, "too many feedback messages from this address; retry later")
	}
	if err := a.Store.SaveFeedback(c.Request.Context(), message); err != nil {
		return err
	}
	c.Status(http.StatusCreated)
	return nil
}

func readSubmission(c *gin.Context) (feedback.Submission, error) {
	var submission feedback.Submission
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxFeedbackBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return submission, newProblem(http.StatusRequestEntityTooLarge, fmt.Sprintf("the body must have at most %d bytes", maxFeedbackBodyBytes))
	}
	if err != nil {
		// Not 400, on which the app gives up. The cause is left out because it names the client's address.
		return submission, newProblem(http.StatusServiceUnavailable, "the body was not received completely; retry later")
	}

	err = json.Unmarshal(body, &submission)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return submission, newParameterProblem(typeError.Field, "must be a string")
	}
	if err != nil {
		return submission, newProblem(http.StatusBadRequest, "the body must be a JSON object")
	}
	return submission, nil
}
