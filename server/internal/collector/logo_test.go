package collector

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hortai/server/internal/media"
)

const (
	largeIconURL = "https://visnyk.example/large.png"
	smallIconURL = "https://visnyk.example/small.png"
)

func (f *fixture) serveSiteWithIcons() {
	f.outlets.SetBody(feedPublisher.SiteURL, "text/html", renderPage(`
		<link rel="apple-touch-icon" sizes="180x180" href="/large.png">
		<link rel="icon" sizes="96x96" type="image/png" href="/small.png">`, ""))
	f.outlets.SetBody(largeIconURL, "image/png", encodePNG(f.t))
	f.outlets.SetBody(smallIconURL, "image/png", encodePNG(f.t))
}

func (f *fixture) getLogoID() string {
	f.t.Helper()
	publishers, err := f.store.ListPublishers(f.t.Context())
	require.NoError(f.t, err)
	require.NotNil(f.t, publishers[0].LogoID)
	return *publishers[0].LogoID
}

func TestLogoIsTheSitesBestIcon(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.serveSiteWithIcons()

	f.findLogos()

	assert.Equal(t, largeIconURL, getSourceURL(f, f.getLogoID()))
}

func TestLogoSearchSkipsAnUnusableIcon(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.serveSiteWithIcons()
	f.outlets.SetBody(largeIconURL, "image/png", []byte("<html>Not found</html>"))

	f.findLogos()

	assert.Equal(t, smallIconURL, getSourceURL(f, f.getLogoID()))
}

func TestLogoURLInTheCatalogReplacesTheSearch(t *testing.T) {
	publisher := feedPublisher
	publisher.LogoURL = smallIconURL
	f := newFixture(t, publisher)
	f.serveSiteWithIcons()

	f.findLogos()

	assert.Equal(t, smallIconURL, getSourceURL(f, f.getLogoID()))
}

func TestLogoSearchIsRetriedAfterAFailure(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.outlets.SetResponse(feedPublisher.SiteURL, http.StatusBadGateway, nil, nil)
	f.findLogos()
	f.serveSiteWithIcons()

	f.advanceClock(logoRetryDelay)
	f.findLogos()

	assert.Equal(t, largeIconURL, getSourceURL(f, f.getLogoID()))
}

func TestLogoSurvivesAFailedSearchAndThePurge(t *testing.T) {
	f := newFixture(t, feedPublisher)
	f.serveSiteWithIcons()
	f.findLogos()
	f.outlets.SetResponse(feedPublisher.SiteURL, http.StatusForbidden, nil, nil)

	f.advanceClock(2 * retentionPeriod)
	f.findLogos()
	f.purgeExpired()

	_, err := f.collector.media.GetImage(t.Context(), f.getLogoID(), media.WidthLogo)
	assert.NoError(t, err)
}
