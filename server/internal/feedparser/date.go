package feedparser

import (
	"regexp"
	"strconv"
	"strings"
	"time"
	_ "time/tzdata" // The container image has no zone database.

	"github.com/mmcdole/gofeed"
)

// minPublicationYear rejects the Unix epoch and other zero values that a CMS prints for a missing date.
const minPublicationYear = 1990

var (
	kyivLocation = mustLoadLocation("Europe/Kyiv")

	// zoneSuffixPattern captures everything after the time of day.
	zoneSuffixPattern = regexp.MustCompile(`(?i)\d:\d\d?(?::\d\d?(?:[.,]\d+)?)?\s*(?:[ap]\.?m\.?)?\s*(.*)$`)
	zonePattern       = regexp.MustCompile(`(?i)[a-z]|(^|\s)[+-]\d`)
	gmtOffsetPattern  = regexp.MustCompile(`^GMT([+-]\d\d?)$`)
)

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

func findPublicationTime(source *gofeed.Item, now time.Time) time.Time {
	text, parsed := source.Published, source.PublishedParsed
	if parsed == nil {
		text, parsed = source.Updated, source.UpdatedParsed
	}
	if parsed == nil || parsed.Year() < minPublicationYear {
		return now
	}
	publishedAt := parsed.UTC()
	if location := findMisreadLocation(text); location != nil {
		year, month, day := publishedAt.Date()
		hour, minute, second := publishedAt.Clock()
		publishedAt = time.Date(year, month, day, hour, minute, second, 0, location).UTC()
	}
	if publishedAt.After(now) {
		return now
	}
	return publishedAt
}

// findMisreadLocation returns the zone of a date whose wall clock gofeed reads as UTC, or nil
// when gofeed applies the zone itself.
func findMisreadLocation(date string) *time.Location {
	match := zoneSuffixPattern.FindStringSubmatch(strings.Join(strings.Fields(date), " "))
	if match == nil || !zonePattern.MatchString(match[1]) {
		return kyivLocation
	}
	if match[1] == "MSK" {
		return time.FixedZone(match[1], 3*int(time.Hour.Seconds()))
	}
	if offset := gmtOffsetPattern.FindStringSubmatch(match[1]); offset != nil {
		hourCount, _ := strconv.Atoi(offset[1])
		return time.FixedZone(match[1], hourCount*int(time.Hour.Seconds()))
	}
	return nil
}
