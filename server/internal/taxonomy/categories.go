package taxonomy

import (
	"cmp"
	"fmt"
	"io/fs"
	"net/url"
	"slices"
	"strings"
)

const categoriesPath = "categories.yaml"

type categoriesFile struct {
	Rubrics []struct {
		RubricID   string   `yaml:"rubric"`
		Categories []string `yaml:"categories"`
		Sections   []string `yaml:"sections"`
	} `yaml:"rubrics"`
	GenericCategories       []string            `yaml:"genericCategories"`
	IgnoredCategoriesByHost map[string][]string `yaml:"ignoredCategories"`
}

// rubricTable maps a folded name, or two of them joined by a slash, to a rubric id.
type rubricTable map[string]string

// categoryMap keeps categories and URL sections apart: many outlets use categories as tags, so the
// category «Київ» says little about the rubric, while the section /kyiv/ means regional news.
type categoryMap struct {
	categories              rubricTable
	sections                rubricTable
	genericCategories       []string
	ignoredCategoriesByHost map[string][]string
}

// outletEvidence is what the outlet's own filing says about an article.
type outletEvidence struct {
	// rubricID is empty when no category or section is mapped.
	rubricID string
	// categories holds each level of each category that has a subject.
	categories []string
	// sections holds the link's mapped sections.
	sections []string
}

func loadCategoryMap(files fs.FS, rubrics []Rubric) (*categoryMap, error) {
	var file categoriesFile
	if err := decodeFile(files, categoriesPath, &file); err != nil {
		return nil, err
	}
	m := &categoryMap{
		categories:              rubricTable{},
		sections:                rubricTable{},
		genericCategories:       foldNames(file.GenericCategories),
		ignoredCategoriesByHost: map[string][]string{},
	}
	for _, entry := range file.Rubrics {
		if findRubricIndex(rubrics, entry.RubricID) < 0 {
			return nil, fmt.Errorf("%s: rubric %q is not in %s", categoriesPath, entry.RubricID, rubricsPath)
		}
		err := cmp.Or(m.categories.addNames(entry.Categories, entry.RubricID), m.sections.addNames(entry.Sections, entry.RubricID))
		if err != nil {
			return nil, fmt.Errorf("%s: rubric %q: %w", categoriesPath, entry.RubricID, err)
		}
	}
	for host, categories := range file.IgnoredCategoriesByHost {
		m.ignoredCategoriesByHost[normalizeHost(host)] = foldNames(categories)
	}
	return m, nil
}

func (m *categoryMap) findEvidence(categories []string, link string) outletEvidence {
	host, sections := splitLink(link)
	var evidence outletEvidence
	for _, category := range categories {
		if slices.Contains(m.ignoredCategoriesByHost[host], foldPhrase(category)) {
			continue
		}
		levels := slices.DeleteFunc(splitLevels(category), m.isGenericCategory)
		evidence.rubricID = cmp.Or(evidence.rubricID, m.categories.findRubricID(levels))
		evidence.categories = append(evidence.categories, levels...)
	}
	evidence.rubricID = cmp.Or(evidence.rubricID, m.sections.findRubricID(sections))
	for _, section := range sections {
		// Unmapped sections are not topics: /uk/ is a language, not the United Kingdom.
		if m.sections[foldPhrase(section)] != "" {
			evidence.sections = append(evidence.sections, section)
		}
	}
	return evidence
}

func (m *categoryMap) isGenericCategory(name string) bool {
	return slices.Contains(m.genericCategories, foldPhrase(name))
}

func (t rubricTable) addNames(names []string, rubricID string) error {
	for _, name := range names {
		levels := foldNames(splitLevels(name))
		if len(levels) == 0 || len(levels) > 2 || slices.Contains(levels, "") {
			return fmt.Errorf("name %q must have one or two non-empty levels", name)
		}
		key := strings.Join(levels, "/")
		if otherID, isMapped := t[key]; isMapped && otherID != rubricID {
			return fmt.Errorf("name %q is already mapped to rubric %q", name, otherID)
		}
		t[key] = rubricID
	}
	return nil
}

// findRubricID returns the rubric of the outermost mapped level, or an empty string.
// An entry for a level together with its child («Техно/Медицина») overrides the level's own entry.
func (t rubricTable) findRubricID(levels []string) string {
	names := foldNames(levels)
	for index, name := range names {
		if index+1 < len(names) {
			if rubricID, isMapped := t[name+"/"+names[index+1]]; isMapped {
				return rubricID
			}
		}
		if rubricID, isMapped := t[name]; isMapped {
			return rubricID
		}
	}
	return ""
}

// splitLink returns the link's host and its sections: the path segments before the article's own, then the subdomain.
func splitLink(link string) (host string, sections []string) {
	address, err := url.Parse(link)
	if err != nil {
		return "", nil
	}
	if segments := splitLevels(address.Path); len(segments) > 0 {
		sections = segments[:len(segments)-1]
	}
	host = normalizeHost(address.Hostname())
	if labels := strings.Split(host, "."); len(labels) > 2 {
		sections = append(sections, labels[0])
	}
	return host, sections
}

func normalizeHost(host string) string {
	return strings.TrimPrefix(strings.ToLower(host), "www.")
}

func splitLevels(name string) []string {
	return strings.FieldsFunc(name, func(character rune) bool { return strings.ContainsRune("/|>,", character) })
}

func foldNames(names []string) []string {
	folded := make([]string, len(names))
	for index, name := range names {
		folded[index] = foldPhrase(name)
	}
	return folded
}
