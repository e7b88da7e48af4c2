package store

import "regexp"

// IDFormat describes a valid id, for error messages.
const IDFormat = "1 to 64 ASCII letters, digits, hyphens or underscores"

var idPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,64}$`)

// IsValidID reports whether text can be the id of an article, publisher, rubric, image or feedback message.
func IsValidID(text string) bool {
	return idPattern.MatchString(text)
}
