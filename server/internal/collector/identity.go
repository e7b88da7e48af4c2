package collector

import (
	"cmp"
	"strings"
	"time"

	"hortai/server/internal/feedparser"
	"hortai/server/internal/store"
)

// listing is one item of a feed document, with the keys that may identify its article.
type listing struct {
	item feedparser.Item
	// identityKey is specific to the publisher. It becomes the id of a new article.
	identityKey string
	// linkKey is the same for every publisher.
	linkKey string
}

// resolution assigns a listing to an article.
type resolution struct {
	item  feedparser.Item
	match store.KeyMatch
	isNew bool
	// isLinkTaken is set when the item's link belongs to an article of another publisher.
	isLinkTaken bool
	newKeys     []store.ItemKey
}

func buildListings(publisherID string, items []feedparser.Item) []listing {
	listings := make([]listing, len(items))
	for index, item := range items {
		listings[index] = listing{
			item:        item,
			identityKey: store.DeriveID(publisherID, cmp.Or(item.GUID, item.Link)),
			linkKey:     deriveLinkKey(item.Link),
		}
	}
	return listings
}

// deriveLinkKey ignores the scheme and a "www." prefix, which outlets change without moving a page.
func deriveLinkKey(link string) string {
	_, address, _ := strings.Cut(link, "://")
	return store.DeriveID(strings.TrimPrefix(address, "www."))
}

func listKeys(listings []listing) []string {
	keys := make([]string, 0, 2*len(listings))
	for _, listing := range listings {
		keys = append(keys, listing.identityKey, listing.linkKey)
	}
	return keys
}

// resolveListings assigns each listing to a stored or a new article, and adds the new keys to matchesByKey.
// It omits duplicates, and unknown items published before cutoff.
func resolveListings(publisherID string, listings []listing, matchesByKey map[string]store.KeyMatch, cutoff time.Time) []resolution {
	var resolutions []resolution
	isResolved := map[string]bool{}
	for _, listing := range listings {
		resolved, isAccepted := resolveListing(publisherID, listing, matchesByKey, cutoff)
		if !isAccepted || isResolved[resolved.match.ArticleID] {
			continue
		}
		isResolved[resolved.match.ArticleID] = true
		for _, key := range []string{listing.identityKey, listing.linkKey} {
			if _, isKnown := matchesByKey[key]; !isKnown {
				matchesByKey[key] = resolved.match
				resolved.newKeys = append(resolved.newKeys, store.ItemKey{Key: key, ArticleID: resolved.match.ArticleID})
			}
		}
		resolutions = append(resolutions, resolved)
	}
	return resolutions
}

func resolveListing(publisherID string, listing listing, matchesByKey map[string]store.KeyMatch, cutoff time.Time) (resolution, bool) {
	linkMatch, isLinkKnown := matchesByKey[listing.linkKey]
	identityMatch, isIdentityKnown := matchesByKey[listing.identityKey]
	switch {
	// The link comes before the guid, because some feeds reuse a guid for another article.
	case isLinkKnown && linkMatch.PublisherID == publisherID:
		return resolution{item: listing.item, match: linkMatch}, true
	case isIdentityKnown:
		return resolution{item: listing.item, match: identityMatch, isLinkTaken: isLinkKnown}, true
	case isLinkKnown || listing.item.PublishedAt.Before(cutoff):
		return resolution{}, false
	default:
		match := store.KeyMatch{ArticleID: listing.identityKey, PublisherID: publisherID}
		return resolution{item: listing.item, match: match, isNew: true}, true
	}
}
