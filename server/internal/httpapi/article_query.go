package httpapi

import (
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"hortai/server/internal/store"
)

const (
	maxPageSize     = 100
	maxTagCount     = 100
	maxTagLength    = 40
	maxIDCount      = 200
	cursorSeparator = "_"
)

// parseQueryString fails on a malformed pair. Gin would drop it, and with it a filter.
func parseQueryString(request *http.Request) (url.Values, error) {
	values, err := url.ParseQuery(request.URL.RawQuery)
	if err != nil {
		return nil, newProblem(http.StatusBadRequest, "the query string is malformed: "+err.Error())
	}
	return values, nil
}

// parseArticleQuery validates the parameters of GET /v1/articles. Its error is a *problem.
func parseArticleQuery(values url.Values, resolveTag func(string) string) (query store.ArticleQuery, err error) {
	if query.Since, err = parseSince(values); err != nil {
		return query, err
	}
	if query.Before, err = parseBefore(values); err != nil {
		return query, err
	}
	if query.Limit, err = parseLimit(values); err != nil {
		return query, err
	}
	if query.Tags, err = parseTags(values, resolveTag); err != nil {
		return query, err
	}
	if query.RubricIDs, err = parseIDs(values, "rubricIds"); err != nil {
		return query, err
	}
	if query.PublisherIDs, err = parseIDs(values, "publisherIds"); err != nil {
		return query, err
	}
	query.IDs, err = parseIDs(values, "ids")
	return query, err
}

func parseSince(values url.Values) (*time.Time, error) {
	if !values.Has("since") {
		return nil, nil
	}
	since, err := time.Parse(time.RFC3339, values.Get("since"))
	if err != nil {
		return nil, newParameterProblem("since", "must be a URL-encoded RFC 3339 time, such as 2027-01-11T07:41:00.000Z")
	}
	return &since, nil
}

func parseBefore(values url.Values) (*store.Cursor, error) {
	if !values.Has("before") {
		return nil, nil
	}
	timestamp, id, hasSeparator := strings.Cut(values.Get("before"), cursorSeparator)
	publishedAt, err := time.Parse(time.RFC3339, timestamp)
	if err != nil || !hasSeparator || (id != "" && !store.IsValidID(id)) {
		return nil, newParameterProblem("before", "must be a nextBefore value or <publishedAt>_<id>")
	}
	return &store.Cursor{PublishedAt: publishedAt, ID: id}, nil
}

func formatCursor(cursor *store.Cursor) *string {
	if cursor == nil {
		return nil
	}
	return new(formatTimestamp(cursor.PublishedAt) + cursorSeparator + cursor.ID)
}

func parseLimit(values url.Values) (int, error) {
	if !values.Has("limit") {
		return maxPageSize, nil
	}
	limit, err := strconv.Atoi(values.Get("limit"))
	if err != nil || limit < 1 || limit > maxPageSize {
		return 0, newParameterProblem("limit", fmt.Sprintf("must be an integer from 1 to %d", maxPageSize))
	}
	return limit, nil
}

func parseTags(values url.Values, resolveTag func(string) string) ([]string, error) {
	tags := splitList(values["tags"])
	if len(tags) > maxTagCount {
		return nil, newParameterProblem("tags", fmt.Sprintf("must have at most %d values", maxTagCount))
	}
	for index, tag := range tags {
		if !utf8.ValidString(tag) || strings.ContainsRune(tag, 0) || utf8.RuneCountInString(tag) > maxTagLength {
			return nil, newParameterProblem("tags", fmt.Sprintf("values must be UTF-8 text of at most %d characters", maxTagLength))
		}
		tags[index] = resolveTag(tag)
	}
	return tags, nil
}

func parseIDs(values url.Values, parameter string) ([]string, error) {
	ids := splitList(values[parameter])
	if len(ids) > maxIDCount {
		return nil, newParameterProblem(parameter, fmt.Sprintf("must have at most %d values", maxIDCount))
	}
	for _, id := range ids {
		if !store.IsValidID(id) {
			return nil, newParameterProblem(parameter, "values must be "+store.IDFormat)
		}
	}
	return ids, nil
}
