package catalog

import (
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"hortai/server/internal/taxonomy"
)

// Sponsor is one labelled card in the app's feed.
type Sponsor struct {
	ID         string                 `yaml:"id"`
	Advertiser string                 `yaml:"advertiser"`
	Title      taxonomy.LocalizedText `yaml:"title"`
	Text       taxonomy.LocalizedText `yaml:"text"`
	Link       string                 `yaml:"link"`
}

func loadSponsors(files fs.FS) ([]Sponsor, error) {
	sponsors, err := readList[Sponsor](files, sponsorsFileName)
	if err != nil {
		return nil, err
	}
	for index, sponsor := range sponsors {
		if err := sponsor.validate(sponsors[:index]); err != nil {
			return nil, fmt.Errorf("entry %d (%s): %w", index+1, sponsor.ID, err)
		}
	}
	return sponsors, nil
}

func (s Sponsor) validate(preceding []Sponsor) error {
	if err := validateID(s.ID); err != nil {
		return err
	}
	if slices.ContainsFunc(preceding, func(other Sponsor) bool { return other.ID == s.ID }) {
		return errors.New("id is repeated")
	}
	if strings.TrimSpace(s.Advertiser) == "" {
		return errors.New("advertiser is missing")
	}
	if !hasEveryLanguage(s.Title) {
		return errors.New("title needs uk, en and ru")
	}
	if !hasEveryLanguage(s.Text) {
		return errors.New("text needs uk, en and ru")
	}
	return validateURL("link", s.Link)
}

func hasEveryLanguage(text taxonomy.LocalizedText) bool {
	return text.UK != "" && text.EN != "" && text.RU != ""
}
