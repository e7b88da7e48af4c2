package taxonomy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/taxonomy"
)

func TestDictionaryMatchesInflectedForms(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	titlesByKey := map[string][]string{
		"kyiv":           {"Київ відкрив міст", "У Києві відкрили міст", "Под Киевом открыли мост", "Kyiv's new bridge"},
		"kharkiv-oblast": {"На Харківщині", "У Харківській області", "В Харьковской области", "Kharkiv Oblast", "У Харкові"},
		"crimea":         {"Крим без води", "У Криму", "Мост в Крым", "Crimean ports"},
		"poland":         {"Угода з Польщею", "Польські фермери", "В Польше", "Polish farmers"},
		"russia":         {"Заява росії", "Заява РФ", "В России", "Russia's budget"},
		"eu":             {"Вступ до ЄС", "Рішення Єврокомісії", "Саммит ЕС", "EU leaders"},
		"outages":        {"Графіки відключень на завтра", "Район без світла", "Отключения света", "Power outages"},
		"air-raid":       {"Під час повітряної тривоги", "Воздушная тревога", "Air raid sirens"},
		"mobilization":   {"Зміни в мобілізації", "Працівники ТЦК", "О мобилизации", "Mobilisation rules"},
		"prices":         {"Ціни на хліб", "Яйця подорожчали", "Рост цен", "Bread prices"},
		"weather":        {"Прогноз погоди", "Синоптики обещают тепло", "Weekend weather"},
	}
	for key, titles := range titlesByKey {
		for _, title := range titles {
			t.Run(title, func(t *testing.T) {
				assert.Contains(t, subject.Classify(taxonomy.Input{Title: title}).Tags, key)
			})
		}
	}
}

func TestDictionaryRejectsLookalikes(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	cases := []struct{ title, unexpectedKey string }{
		{"Суми виплат зростуть", "sumy"},
		{"Кримінальна справа", "crimea"},
		{"Київстар оновив мережу", "kyiv"},
		{"Новини Київської області", "kyiv"},
		{"Новини Донецької області", "donetsk"},
		{"Kharkiv Oblast repairs roads", "kharkiv"},
		{"Пам'ятник Богдану Хмельницькому", "khmelnytskyi"},
		{"Міст через Дніпро", "dnipro"},
		{"Рада Європи ухвалила резолюцію", "verkhovna-rada"},
		{"Дані оновлено", "denmark"},
		{"Трамплін відремонтували", "trump"},
		{"Перша ракетка світу", "missiles"},
		{"Гуманітарний вантаж для Сектору Газа", "oil-and-gas"},
		{"Іде атмосферний фронт", "front-line"},
		{"У Білій Церкві ремонтують дороги", "religion"},
		{"Суд избрал: мера пресечения известна", "local-government"},
		{"Tell us how to polish a turkey", "usa"},
	}
	for _, testCase := range cases {
		t.Run(testCase.title, func(t *testing.T) {
			assert.NotContains(t, subject.Classify(taxonomy.Input{Title: testCase.title}).Tags, testCase.unexpectedKey)
		})
	}
}

// Merging Ukrainian and Russian letters can make a short pattern equal a common word of the other language.
func TestCommonWordsYieldNoTags(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	words := []string{"Крім", "Поэтому", "После", "Был", "Стали", "Мить", "Жили", "Ровно", "Лице", "Меры", "Пів", "Давно", "Who", "It"}
	for _, word := range words {
		t.Run(word, func(t *testing.T) {
			actual := subject.Classify(taxonomy.Input{Title: word, DefaultRubricID: "society"})

			assert.Equal(t, []string{"society"}, actual.Tags)
		})
	}
}

func TestTagSources(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	cases := []struct {
		name     string
		input    taxonomy.Input
		expected []string
	}{
		{"the rubric", taxonomy.Input{DefaultRubricID: "economy"}, []string{"economy"}},
		{
			"keys come before own tags",
			taxonomy.Input{Title: "Польща", Tags: []string{"Мости"}, DefaultRubricID: "world"},
			[]string{"world", "poland", "мости"},
		},
		{"an own tag adds its key", taxonomy.Input{Tags: []string{"Экономика"}}, []string{"society", "economy", "экономика"}},
		{"a category adds its key", taxonomy.Input{Categories: []string{"Спорт/Теніс"}}, []string{"sport", "tennis", "спорт", "теніс"}},
		{"an unknown category is an own tag", taxonomy.Input{Categories: []string{"Мости"}}, []string{"society", "мости"}},
		{"a generic category adds nothing", taxonomy.Input{Categories: []string{"Новини | Важливі"}}, []string{"society"}},
		{"a city adds its oblast", taxonomy.Input{Title: "Луцьк"}, []string{"society", "lutsk", "volyn-oblast"}},
		{"a city section adds only the oblast", taxonomy.Input{Link: "https://example.com/lutsk/1"}, []string{"regions", "volyn-oblast"}},
		{"a language section adds nothing", taxonomy.Input{Link: "https://example.com/uk/1"}, []string{"society"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, subject.Classify(testCase.input).Tags)
		})
	}
}

func TestResolveTag(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	cases := []struct{ name, text, expected string }{
		{"key", "economy", "economy"},
		{"Ukrainian label", " Економіка ", "economy"},
		{"Russian label", "ЭКОНОМИКА", "economy"},
		{"English label", "United States", "usa"},
		{"alias", "Львівщина", "lviv-oblast"},
		{"another apostrophe", "Здоровʼя", "health"},
		{"unknown text", " Міський  Парк", "міський парк"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, subject.ResolveTag(testCase.text))
		})
	}
}

func TestTagsHaveNormalizedAliases(t *testing.T) {
	subject := loadTaxonomy(t, map[string]string{"tags/topics.yaml": buildTagFile("aliases: [Взірець]")})

	assert.Contains(t, subject.Tags(), taxonomy.Tag{
		Key:     "sample",
		Labels:  taxonomy.LocalizedText{UK: "Зразок", EN: "Sample", RU: "Образец"},
		Aliases: []string{"взірець"},
	})
}
