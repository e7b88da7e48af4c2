package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// problem is an RFC 9457 error response.
type problem struct {
	Title     string `json:"title"`
	Status    int    `json:"status"`
	Detail    string `json:"detail"`
	Parameter string `json:"parameter,omitempty"`
}

func (p *problem) Error() string {
	return p.Detail
}

func newProblem(status int, detail string) *problem {
	return &problem{Title: http.StatusText(status), Status: status, Detail: detail}
}

// newParameterProblem reports an invalid parameter. requirement continues the sentence that its name starts.
func newParameterProblem(parameter, requirement string) *problem {
	invalid := newProblem(http.StatusBadRequest, parameter+" "+requirement)
	invalid.Parameter = parameter
	return invalid
}

func writeProblem(c *gin.Context, failure *problem) {
	c.Header("Content-Type", "application/problem+json")
	c.Header("Cache-Control", "no-store")
	c.AbortWithStatusJSON(failure.Status, failure)
}
