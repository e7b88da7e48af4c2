// Package weburl resolves and compares the http(s) URLs found in feeds and pages.
package weburl

import (
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
)

// maxURLLength keeps a link within what a PostgreSQL B-tree entry can hold.
const maxURLLength = 2048

var (
	// Browsers ignore tabs and newlines in a URL and encode spaces, so outlets ship all three.
	whitespaceReplacer = strings.NewReplacer("\t", "", "\n", "", "\r", "", "\uFFFD", "", " ", "%20")
	percentSignPattern = regexp.MustCompile(`%([0-9a-fA-F]{2})?`)

	trackingParameterPrefixes = []string{"utm_", "mtm_", "pk_", "at_", "ns_"}
	trackingParameters        = []string{
		"fbclid", "gclid", "dclid", "gbraid", "wbraid", "msclkid", "yclid", "ysclid", "twclid", "ttclid",
		"igshid", "mc_cid", "mc_eid", "_ga", "_gl", "_openstat", "xtor", "ocid", "maca", "ref_src",
		"from=rss", "ref=rss", "source=rss", "traffic_source=rss",
	}
)

// Parse returns rawURL as an absolute http(s) URL.
func Parse(rawURL string) (*url.URL, error) {
	parsedURL := resolveReference(&url.URL{}, rawURL)
	if parsedURL == nil {
		return nil, fmt.Errorf("%q is not an absolute http(s) URL", rawURL)
	}
	return parsedURL, nil
}

// Resolve returns reference as an absolute http(s) URL, or "" when it is empty or has another scheme.
func Resolve(baseURL *url.URL, reference string) string {
	resolvedURL := resolveReference(baseURL, reference)
	if resolvedURL == nil {
		return ""
	}
	return resolvedURL.String()
}

// ResolveLink resolves reference and removes its tracking parameters. It returns "" where Resolve does.
func ResolveLink(baseURL *url.URL, reference string) string {
	resolvedURL := resolveReference(baseURL, reference)
	if resolvedURL == nil {
		return ""
	}
	resolvedURL.RawQuery = removeTrackingParameters(resolvedURL.RawQuery)
	return resolvedURL.String()
}

// Canonicalize returns the form of reference that identifies an article: absolute, without
// tracking parameters, default port or fragment. It returns nil where Resolve returns "".
func Canonicalize(baseURL *url.URL, reference string) *url.URL {
	link := resolveReference(baseURL, reference)
	if link == nil {
		return nil
	}
	link.RawQuery = removeTrackingParameters(link.RawQuery)
	link.ForceQuery = false
	if port := link.Port(); (link.Scheme == "http" && port == "80") || (link.Scheme == "https" && port == "443") {
		link.Host = strings.TrimSuffix(link.Host, ":"+port)
	}
	if link.Path == "" {
		link.Path = "/"
	}
	isClientSideRoute := strings.HasPrefix(link.Fragment, "!") || strings.HasPrefix(link.Fragment, "/")
	if !isClientSideRoute {
		link.Fragment, link.RawFragment = "", ""
	}
	return link
}

// GetSiteName returns the host of rawURL without a "www." prefix, or "" when rawURL is malformed.
func GetSiteName(rawURL string) string {
	parsedURL, err := url.Parse(rawURL)
	if err != nil {
		return ""
	}
	return strings.TrimPrefix(parsedURL.Hostname(), "www.")
}

func resolveReference(baseURL *url.URL, reference string) *url.URL {
	reference = whitespaceReplacer.Replace(strings.ToValidUTF8(strings.TrimSpace(reference), ""))
	if reference == "" {
		return nil
	}
	resolvedURL, err := baseURL.Parse(escapeBarePercentSigns(reference))
	if err != nil || resolvedURL.Hostname() == "" || (resolvedURL.Scheme != "http" && resolvedURL.Scheme != "https") {
		return nil
	}
	resolvedURL.User = nil
	resolvedURL.Host = strings.ToLower(resolvedURL.Host)
	if len(resolvedURL.String()) > maxURLLength {
		return nil
	}
	return resolvedURL
}

// escapeBarePercentSigns repairs paths such as "/100%-result", which net/url rejects.
func escapeBarePercentSigns(reference string) string {
	if !strings.Contains(reference, "%") {
		return reference
	}
	return percentSignPattern.ReplaceAllStringFunc(reference, func(match string) string {
		if match == "%" {
			return "%25"
		}
		return match
	})
}

// removeTrackingParameters keeps the order and spelling of the other parameters, which url.Values would not.
func removeTrackingParameters(rawQuery string) string {
	if rawQuery == "" {
		return ""
	}
	return strings.Join(slices.DeleteFunc(strings.Split(rawQuery, "&"), isTrackingParameter), "&")
}

func isTrackingParameter(parameter string) bool {
	// "amp;" is what a twice-escaped ampersand leaves in front of the name.
	parameter = strings.TrimPrefix(strings.ToLower(parameter), "amp;")
	name, _, _ := strings.Cut(parameter, "=")
	hasTrackingPrefix := slices.ContainsFunc(trackingParameterPrefixes, func(prefix string) bool {
		return strings.HasPrefix(name, prefix)
	})
	return parameter == "" || hasTrackingPrefix ||
		slices.Contains(trackingParameters, name) || slices.Contains(trackingParameters, parameter)
}
