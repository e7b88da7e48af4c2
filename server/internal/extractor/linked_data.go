package extractor

import (
	"encoding/json"
	"strconv"
	"strings"
)

// jsonObject is a schema.org entity. Any property may be a scalar, an object or a list of either.
type jsonObject map[string]any

// parseLinkedData returns the entities of one JSON-LD script. Malformed scripts are common and give none.
func parseLinkedData(script string) []jsonObject {
	var value any
	// Outlets paste article text into strings with its raw line breaks, which JSON forbids.
	if err := json.Unmarshal([]byte(strings.Join(strings.Fields(script), " ")), &value); err != nil {
		return nil
	}
	var entities []jsonObject
	for _, entity := range listObjects(value) {
		entities = append(append(entities, entity), listObjects(entity["@graph"])...)
	}
	return entities
}

func findArticle(entities []jsonObject) jsonObject {
	for _, entity := range entities {
		for _, typeName := range entity.listStrings("@type", "") {
			if strings.HasSuffix(typeName, "Article") || strings.HasSuffix(typeName, "BlogPosting") {
				return entity
			}
		}
	}
	return nil
}

func listValues(value any) []any {
	if values, isList := value.([]any); isList {
		return values
	}
	return []any{value}
}

func listObjects(value any) []jsonObject {
	var objects []jsonObject
	for _, element := range listValues(value) {
		if object, isObject := element.(map[string]any); isObject {
			objects = append(objects, object)
		}
	}
	return objects
}

// listStrings returns the values of a property. A value that is an object is represented by its nestedProperty.
func (object jsonObject) listStrings(property, nestedProperty string) []string {
	var values []string
	for _, element := range listValues(object[property]) {
		if nested, isObject := element.(map[string]any); isObject {
			element = nested[nestedProperty]
		}
		switch value := element.(type) {
		case string:
			values = append(values, value)
		case bool:
			values = append(values, strconv.FormatBool(value))
		}
	}
	return values
}

func (object jsonObject) getString(property string) string {
	if values := object.listStrings(property, "name"); len(values) > 0 {
		return values[0]
	}
	return ""
}
