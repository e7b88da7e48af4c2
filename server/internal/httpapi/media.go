package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"

	"github.com/gin-gonic/gin"

	"hortai/server/internal/media"
	"hortai/server/internal/store"
)

const mediaCacheControl = "public, max-age=31536000, immutable"

func (a *api) getMedia(c *gin.Context) error {
	id := c.Param("id")
	if !store.IsValidID(id) {
		return newParameterProblem("id", "must be "+store.IDFormat)
	}
	values, err := parseQueryString(c.Request)
	if err != nil {
		return err
	}
	width, err := parseWidth(values)
	if err != nil {
		return err
	}
	image, err := a.Images.GetImage(c.Request.Context(), id, width)
	if errors.Is(err, media.ErrNotFound) {
		return newProblem(http.StatusNotFound, "no image has this id")
	}
	if err != nil {
		return err
	}

	etag := fmt.Sprintf(`"%s-%d"`, id, width)
	c.Header("Cache-Control", mediaCacheControl)
	c.Header("ETag", etag)
	if matchesETag(c.Request, etag) {
		c.Status(http.StatusNotModified)
		return nil
	}
	c.Data(http.StatusOK, media.ContentType, image)
	return nil
}

func parseWidth(values url.Values) (int, error) {
	if !values.Has("width") {
		return media.WidthLead, nil
	}
	width, err := strconv.Atoi(values.Get("width"))
	if err != nil || !media.IsSupportedWidth(width) {
		requirement := fmt.Sprintf("must be %d, %d, %d or %d", media.WidthLogo, media.WidthThumbnail, media.WidthLead, media.WidthZoom)
		return 0, newParameterProblem("width", requirement)
	}
	return width, nil
}

func buildMediaURL(baseURL string, imageID *string, width int) *string {
	if imageID == nil {
		return nil
	}
	return new(baseURL + media.FormatPath(*imageID, width))
}
