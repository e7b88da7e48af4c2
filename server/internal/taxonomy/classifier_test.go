package taxonomy_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hortai/server/internal/taxonomy"
)

func TestTextDecidesRubricInThreeLanguages(t *testing.T) {
	subject := loadCatalogTaxonomy(t)
	titlesByRubricID := map[string][]string{
		"war": {
			"Сили ППО за ніч збили сорок ворожих безпілотників",
			"Оккупанты обстреляли прифронтовое село из артиллерии",
			"Air defense downs forty drones in overnight Russian attack",
		},
		"politics": {
			"Нардепи розглянуть законопроєкт про вибори у другому читанні",
			"Фракции Верховной Рады не договорились об отставке министра",
			"Rada dismisses two ministers in cabinet reshuffle",
		},
		"economy": {
			"Нацбанк погіршив прогноз інфляції на наступний рік",
			"Экспорт зерна вырос, а налоги принесли бюджету меньше",
			"Central bank cuts interest rate as inflation slows",
		},
		"world": {
			"Сенат США заблокував рішення Трампа щодо Ірану",
			"В Японии произошло сильное землетрясение",
			"Israel and Lebanon reopen a crossing after months of tension",
		},
		"society": {
			"Синоптики попередили про ожеледицю та снігопад у вихідні",
			"Полиция задержала мошенников, которые обманывали пенсионеров",
			"Schools extend winter break as teachers run short",
		},
		"technology": {
			"Новий смартфон перекладає розмови за допомогою штучного інтелекту",
			"Астрономы нашли планету у соседней звезды с помощью телескопа",
			"Startup unveils a chip that runs AI on a laptop",
		},
		"sport": {
			"Українська тенісистка вийшла до півфіналу турніру",
			"Вратарь отбил пенальти и принес сборной победу",
			"Late goal sends Dynamo into the Europa League playoffs",
		},
		"culture": {
			"Музей відкриває виставку забутих художниць",
			"Режиссер представил новый фильм на фестивале",
			"Debut novel wins the country's top literary prize",
		},
		"health": {
			"Лікарі назвали ранні симптоми діабету",
			"Врачи советуют сделать прививку от гриппа до зимы",
			"New vaccine lowers the risk of infection in older patients",
		},
		"lifestyle": {
			"Рецепт пирога з гарбузом, який легко приготувати",
			"Гороскоп на неделю для всех знаков зодиака",
			"Five soup recipes for a quick dinner",
		},
	}
	for expected, titles := range titlesByRubricID {
		for _, title := range titles {
			t.Run(title, func(t *testing.T) {
				assert.Equal(t, expected, subject.Classify(taxonomy.Input{Title: title}).RubricID)
			})
		}
	}
}

func TestTextNeverYieldsOutletOnlyRubric(t *testing.T) {
	subject := loadCatalogTaxonomy(t)

	actual := subject.Classify(taxonomy.Input{Title: "Погляди: колонка про регіони, Львівщину та місцеву владу"})

	assert.NotContains(t, []string{"regions", "opinion"}, actual.RubricID)
}

func TestKeywordScoring(t *testing.T) {
	subject := loadTaxonomy(t, map[string]string{
		"keywords/economy.yaml": "rubric: economy\nstrong: [бюджет~]\nweak: [ціна]",
	})
	cases := []struct {
		name     string
		input    taxonomy.Input
		expected string
	}{
		{"a strong keyword outweighs a weak one", taxonomy.Input{Title: "Ціна футболу"}, "sport"},
		{"the title outweighs the summary", taxonomy.Input{Title: "Бюджет", Summary: "Футбол"}, "economy"},
		{"a repeated keyword counts once", taxonomy.Input{Title: "Футбол", Summary: "Бюджет, бюджету, бюджетом"}, "sport"},
		{"text after the lead is not read", taxonomy.Input{BodyText: strings.Repeat("слово ", 50) + "футбол"}, "society"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, subject.Classify(testCase.input).RubricID)
		})
	}
}

func TestStemWeights(t *testing.T) {
	cases := []struct{ name, weights, title, expected string }{
		{"apply to every form of a word", "аукціон economy:1", "Аукционы", "economy"},
		{"cancel a keyword when negative", "футбол sport:-2", "Футболка", "society"},
		{"leave the fallback when too small", "аукціон economy:0.1", "Аукціон", "society"},
		{"load with a BOM, comments and CRLF", "\ufeff# note\r\n\r\nаукціон economy:1\r\n", "Аукціон", "economy"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			subject := loadTaxonomy(t, map[string]string{taxonomy.WeightsPath: testCase.weights})

			assert.Equal(t, testCase.expected, subject.Classify(taxonomy.Input{Title: testCase.title}).RubricID)
		})
	}
}
