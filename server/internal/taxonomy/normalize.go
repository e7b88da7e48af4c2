package taxonomy

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

// maxTagLength is the API's limit on a tag, in characters.
const maxTagLength = 40

var apostropheReplacer = strings.NewReplacer("’", "'", "ʼ", "'")

// NormalizeTag returns the spelling in which tags are stored and compared.
// The app applies the same rules; both are tested against api/tag-normalization.json.
func NormalizeTag(text string) string {
	collapsed := strings.Join(strings.Fields(norm.NFC.String(text)), " ")
	return apostropheReplacer.Replace(strings.ToLower(collapsed))
}

// normalizeOwnTags splits the outlet's tags on commas, which separate values in the API's query string.
func normalizeOwnTags(rawTags []string) []string {
	var tags []string
	for _, rawTag := range rawTags {
		for part := range strings.SplitSeq(rawTag, ",") {
			if tag := truncateTag(NormalizeTag(part)); tag != "" {
				tags = append(tags, tag)
			}
		}
	}
	return tags
}

// truncateTag shortens tag to maxTagLength characters, at a word boundary where there is one.
func truncateTag(tag string) string {
	characters := []rune(tag)
	if len(characters) <= maxTagLength {
		return tag
	}
	prefix := string(characters[:maxTagLength+1])
	if spaceIndex := strings.LastIndexByte(prefix, ' '); spaceIndex > 0 {
		return prefix[:spaceIndex]
	}
	return string(characters[:maxTagLength])
}
