package weburl

import (
	"net/url"
	"path"
	"regexp"
	"slices"
	"strings"
)

// minDistinctiveNameLength is the length from which a file name alone identifies an image.
const minDistinctiveNameLength = 6

var (
	imageExtensions = []string{".jpg", ".jpeg", ".png", ".webp", ".gif", ".avif"}

	placeholderNamePattern = regexp.MustCompile(`^((og|fb|site|share|social|news|img|image|icon)[-_]?)?` +
		`(default|placeholder|no[-_]?(image|img|photo|foto|pic)|blank|spacer|pixel|transparent|empty|stub|dummy|` +
		`lazy([-_]?load)?|loader|loading|spinner|logo|icon|1x1|1px|og|fb|share|social)` +
		`([-_]?(image|img|photo|post|og|fb|share|social|news|thumb|big|small|ua|uk|ru|en|\d{1,4}(x\d+)?))*$`)
	nonContentURLParts = []string{
		"feeds.feedburner.com/~", "feedproxy.google.com/~", "pixel.wp.com/", "stats.wordpress.com/", "doubleclick.net/",
		"google-analytics.com/", "facebook.com/tr?", "hit.gemius.pl/", "c.bigmir.net/", "scorecardresearch.com/",
		"gravatar.com/avatar", "/emoji.php/", "/images/core/emoji/", "/icons/", "/avatars/",
	}

	// renditionPattern matches what a CMS adds to a file name when it resizes the image.
	renditionPattern = regexp.MustCompile(`^\d{2,4}_\d{2,4}_|[-_]?\d{2,4}x\d{2,4}|-scaled$|@\dx$|[-_]w\d{3,4}`)
	genericNames     = []string{"original", "picture", "preview", "thumbnail", "medium", "hqdefault", "maxresdefault"}
)

// HasImageExtension reports whether the path of rawURL ends in a raster image extension.
func HasImageExtension(rawURL string) bool {
	return slices.Contains(imageExtensions, path.Ext(getLowerCasePath(rawURL)))
}

// IsContentImage reports whether imageURL may show something of an article. Placeholders, logos
// and tracking pixels do not, and neither do SVG files, which on news sites are icons.
func IsContentImage(imageURL string) bool {
	if imageURL == "" {
		return false
	}
	fileName := path.Base(getLowerCasePath(imageURL))
	extension := path.Ext(fileName)
	isNonContent := slices.ContainsFunc(nonContentURLParts, func(part string) bool { return strings.Contains(imageURL, part) })
	return !isNonContent && extension != ".svg" && !placeholderNamePattern.MatchString(strings.TrimSuffix(fileName, extension))
}

// IsSameImage reports whether two URLs are renditions of one image.
func IsSameImage(firstURL, secondURL string) bool {
	return firstURL != "" && secondURL != "" && (firstURL == secondURL || getImageKey(firstURL) == getImageKey(secondURL))
}

func getImageKey(imageURL string) string {
	if !HasImageExtension(imageURL) {
		return imageURL
	}
	directory, fileName := path.Split(getLowerCasePath(imageURL))
	for slices.Contains(imageExtensions, path.Ext(fileName)) {
		fileName = strings.TrimSuffix(fileName, path.Ext(fileName))
	}
	name := renditionPattern.ReplaceAllString(fileName, "")
	if len(name) < minDistinctiveNameLength || slices.Contains(genericNames, name) {
		return directory + name
	}
	return name
}

func getLowerCasePath(rawURL string) string {
	parsedURL, err := url.Parse(strings.TrimSpace(rawURL))
	if err != nil {
		return ""
	}
	return strings.ToLower(parsedURL.Path)
}
