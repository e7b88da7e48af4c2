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

	// clockPattern captures the hour, minute, second, half of the day, and everything after them.
	clockPattern = regexp.MustCompile(`(?i)(\d\d?):(\d\d?)(?::(\d\d?)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(.*)$`)
	zonePattern  = regexp.MustCompile(`(?i)[a-z]|(^|\s)[+-]\d`)
	// misreadZonePattern matches the zones that gofeed may accept and then read as UTC.
	misreadZonePattern = regexp.MustCompile(`^(MSK|(GMT|UTC)?[+-]\d\d?)$`)
	offsetPattern      = regexp.MustCompile(`^(?:GMT|UTC)?\s?([+-])(\d\d?):?(\d\d)?\b`)

	dayPatterns = []*regexp.Regexp{
		regexp.MustCompile(`(?P<year>\d{4})-(?P<month>\d\d)-(?P<day>\d\d)`),
		regexp.MustCompile(`(?P<day>\d\d?)[. ](?P<month>\d\d?|\pL+)[., ]+(?P<year>\d{4}|\d\d )`),
		regexp.MustCompile(`(?P<month>\pL+)\.? (?P<day>\d\d?),? (?P<year>\d{4})`),
	}

	// monthPrefixes start every form of a month's name in Ukrainian, Russian and English.
	monthPrefixes = map[time.Month][]string{
		time.January: {"січ", "янв", "jan"}, time.February: {"лют", "фев", "feb"}, time.March: {"бер", "мар", "mar"},
		time.April: {"кві", "апр", "apr"}, time.May: {"тра", "май", "мая", "may"}, time.June: {"чер", "июн", "jun"},
		time.July: {"лип", "июл", "jul"}, time.August: {"сер", "авг", "aug"}, time.September: {"вер", "сен", "sep"},
		time.October: {"жов", "окт", "oct"}, time.November: {"лис", "ноя", "nov"}, time.December: {"гру", "дек", "dec"},
	}
)

// timeOfDay is the part of a date from its hour on. The zero value is midnight without a zone.
type timeOfDay struct {
	hour, minute, second int
	zone                 string
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

func findPublicationTime(source *gofeed.Item, now time.Time) time.Time {
	publishedAt := resolveDate(source.Published, source.PublishedParsed)
	if publishedAt.Year() < minPublicationYear {
		publishedAt = resolveDate(source.Updated, source.UpdatedParsed)
	}
	if publishedAt.Year() < minPublicationYear || publishedAt.After(now) {
		return now
	}
	return publishedAt.UTC()
}

// resolveDate corrects gofeed's reading of text, which is nil for a spelling that it does not know.
// It returns the zero time for an unreadable date.
func resolveDate(text string, parsed *time.Time) time.Time {
	text = strings.Join(strings.Fields(text), " ")
	clock := parseTimeOfDay(text)
	switch {
	case parsed == nil || misreadZonePattern.MatchString(clock.zone):
		return parseDate(text, clock)
	case !zonePattern.MatchString(clock.zone):
		year, month, day := parsed.UTC().Date()
		hour, minute, second := parsed.UTC().Clock()
		return time.Date(year, month, day, hour, minute, second, 0, kyivLocation)
	default:
		return *parsed
	}
}

func parseTimeOfDay(text string) timeOfDay {
	match := clockPattern.FindStringSubmatch(text)
	if match == nil {
		return timeOfDay{}
	}
	clock := timeOfDay{hour: parseNumber(match[1]), minute: parseNumber(match[2]), second: parseNumber(match[3]), zone: match[5]}
	switch strings.ToLower(match[4]) {
	case "a":
		clock.hour %= 12
	case "p":
		clock.hour = clock.hour%12 + 12
	}
	return clock
}

func parseDate(text string, clock timeOfDay) time.Time {
	for _, pattern := range dayPatterns {
		match := pattern.FindStringSubmatch(text)
		if match == nil {
			continue
		}
		year, day := parseYear(match[pattern.SubexpIndex("year")]), parseNumber(match[pattern.SubexpIndex("day")])
		month := parseMonth(match[pattern.SubexpIndex("month")])
		date := time.Date(year, month, day, clock.hour, clock.minute, clock.second, 0, findLocation(clock.zone))
		// time.Date moves an impossible day, such as 31 February, into another month.
		if date.Month() == month {
			return date
		}
	}
	return time.Time{}
}

// parseYear reads a two-digit year as one of this century.
func parseYear(text string) int {
	year := parseNumber(strings.TrimSpace(text))
	if year < 100 {
		return 2000 + year
	}
	return year
}

// parseMonth reads a month's name or number. It returns 0 for anything else.
func parseMonth(text string) time.Month {
	text = strings.ToLower(text)
	for month, prefixes := range monthPrefixes {
		for _, prefix := range prefixes {
			if strings.HasPrefix(text, prefix) {
				return month
			}
		}
	}
	return time.Month(parseNumber(text))
}

// findLocation returns Kyiv for every zone that it does not know, which covers EET and EEST.
func findLocation(zone string) *time.Location {
	if match := offsetPattern.FindStringSubmatch(zone); match != nil {
		sign, hours, minutes := match[1], match[2], match[3]
		return time.FixedZone(zone, parseNumber(sign+hours)*60*60+parseNumber(sign+minutes)*60)
	}
	switch zone {
	case "Z", "UT", "UTC", "GMT":
		return time.UTC
	case "MSK":
		return time.FixedZone(zone, 3*60*60)
	default:
		return kyivLocation
	}
}

// parseNumber returns 0 for the empty text of an optional group.
func parseNumber(text string) int {
	number, _ := strconv.Atoi(text)
	return number
}
