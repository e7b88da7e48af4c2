package taxonomy

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

const tagsDirectory = "tags"

var keyFormat = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)

// Tag is a dictionary entry. Articles carry its Key; its labels and aliases stand for the key in a search.
type Tag struct {
	Key    string        `yaml:"key"`
	Labels LocalizedText `yaml:"labels"`
	// Aliases are normalized and never nil.
	Aliases []string `yaml:"aliases"`
}

// tagDefinition is an entry of a file in tagsDirectory.
type tagDefinition struct {
	Tag       `yaml:",inline"`
	ParentKey string   `yaml:"parent"`
	Patterns  []string `yaml:"match"`
	// Exceptions are phrases inside which Patterns do not count.
	Exceptions []string `yaml:"except"`
}

type tagRule struct {
	key         string
	isException bool
}

type dictionary struct {
	tags           []Tag
	keyBySpelling  map[string]string
	parentKeyByKey map[string]string
	rules          *matcher[tagRule]
}

func loadDictionary(files fs.FS, rubrics []Rubric) (*dictionary, error) {
	d := &dictionary{keyBySpelling: map[string]string{}, parentKeyByKey: map[string]string{}, rules: newMatcher[tagRule]()}
	for _, rubric := range rubrics {
		if err := d.addTag(Tag{Key: rubric.ID, Labels: rubric.Titles, Aliases: rubric.Aliases}); err != nil {
			return nil, fmt.Errorf("%s: rubric %q: %w", rubricsPath, rubric.ID, err)
		}
	}
	paths, err := listDataFiles(files, tagsDirectory)
	if err != nil {
		return nil, err
	}
	for _, path := range paths {
		var definitions []tagDefinition
		if err := decodeFile(files, path, &definitions); err != nil {
			return nil, err
		}
		for _, definition := range definitions {
			if err := d.addDefinition(definition); err != nil {
				return nil, fmt.Errorf("%s: tag %q: %w", path, definition.Key, err)
			}
		}
	}
	return d, nil
}

func (d *dictionary) addDefinition(definition tagDefinition) error {
	if parentKey := definition.ParentKey; parentKey != "" {
		if !d.hasKey(parentKey) {
			return fmt.Errorf("parent %q must be the key of a tag defined earlier", parentKey)
		}
		d.parentKeyByKey[definition.Key] = parentKey
	}
	return errors.Join(
		d.addTag(definition.Tag),
		d.rules.addPatterns(definition.Patterns, tagRule{key: definition.Key}),
		d.rules.addPatterns(definition.Exceptions, tagRule{key: definition.Key, isException: true}),
	)
}

func (d *dictionary) addTag(tag Tag) error {
	if !keyFormat.MatchString(tag.Key) {
		return errors.New("key must be lower-case Latin letters and digits, joined by hyphens")
	}
	if d.hasKey(tag.Key) {
		return errors.New("key is defined twice")
	}
	labels := []string{tag.Labels.UK, tag.Labels.EN, tag.Labels.RU}
	if slices.Contains(labels, "") {
		return errors.New("text is required in each of uk, en and ru")
	}
	for _, spelling := range slices.Concat([]string{tag.Key}, labels, tag.Aliases) {
		if err := d.addSpelling(NormalizeTag(spelling), tag.Key); err != nil {
			return err
		}
	}
	aliases := make([]string, len(tag.Aliases))
	for index, alias := range tag.Aliases {
		aliases[index] = NormalizeTag(alias)
	}
	d.tags = append(d.tags, Tag{Key: tag.Key, Labels: tag.Labels, Aliases: aliases})
	return nil
}

func (d *dictionary) addSpelling(spelling, key string) error {
	if spelling == "" || utf8.RuneCountInString(spelling) > maxTagLength || strings.Contains(spelling, ",") {
		return fmt.Errorf("spelling %q must have 1 to %d characters and no comma", spelling, maxTagLength)
	}
	if otherKey, isTaken := d.keyBySpelling[spelling]; isTaken && otherKey != key {
		return fmt.Errorf("spelling %q already stands for tag %q", spelling, otherKey)
	}
	d.keyBySpelling[spelling] = key
	return nil
}

func (d *dictionary) hasKey(key string) bool {
	return d.keyBySpelling[key] == key
}

// findKey returns the key that text spells exactly, as a key, a label or an alias.
func (d *dictionary) findKey(text string) (string, bool) {
	key, isKnown := d.keyBySpelling[NormalizeTag(text)]
	return key, isKnown
}

func (d *dictionary) findKeys(texts []string) []string {
	var keys []string
	for _, text := range texts {
		if key, isKnown := d.findKey(text); isKnown {
			keys = append(keys, key)
		}
	}
	return keys
}

// findSectionKeys prefers a tag's parent: a section named after a city, such as /lutsk/, covers its whole oblast.
func (d *dictionary) findSectionKeys(sections []string) []string {
	keys := d.findKeys(sections)
	for index, key := range keys {
		keys[index] = cmp.Or(d.parentKeyByKey[key], key)
	}
	return keys
}

// findParentKeys returns the ancestors of keys. A parent is defined before its child, so there is no cycle.
func (d *dictionary) findParentKeys(keys []string) []string {
	var parentKeys []string
	for _, key := range keys {
		for parentKey := d.parentKeyByKey[key]; parentKey != ""; parentKey = d.parentKeyByKey[parentKey] {
			parentKeys = append(parentKeys, parentKey)
		}
	}
	return parentKeys
}

// matchKeys returns the keys of the tags that tokens mention, in order of occurrence.
func (d *dictionary) matchKeys(tokens []token) []string {
	matches := d.rules.findMatches(tokens)
	var keys []string
	for _, candidate := range matches {
		isExcepted := slices.ContainsFunc(matches, func(other match[tagRule]) bool {
			return other.value.isException && other.value.key == candidate.value.key && other.contains(candidate)
		})
		if !isExcepted {
			keys = append(keys, candidate.value.key)
		}
	}
	return keys
}
