package outlets

import (
	"hortai/server/catalog"
	"hortai/server/internal/taxonomy"
)

var sponsors = []catalog.Sponsor{
	{
		ID:         "knyharnia-lystok",
		Advertiser: "Книгарня «Листок»",
		Title: taxonomy.LocalizedText{
			UK: "Книжка на кожен довгий вечір",
			EN: "A book for every long evening",
			RU: "Книга на каждый долгий вечер",
		},
		Text: taxonomy.LocalizedText{
			UK: "Розкажіть, що любите читати, а ми щомісяця надсилатимемо новинку.",
			EN: "Tell us what you like to read, and we will send you a new title every month.",
			RU: "Расскажите, что любите читать, а мы каждый месяц будем присылать новинку.",
		},
		Link: "https://knyharnia-lystok.example/",
	},
	{
		ID:         "kava-porom",
		Advertiser: "Кав’ярня «Пором»",
		Title: taxonomy.LocalizedText{
			UK: "Кава, обсмажена цього тижня",
			EN: "Coffee roasted this week",
			RU: "Кофе, обжаренный на этой неделе",
		},
		Text: taxonomy.LocalizedText{
			UK: "Привеземо на обидва береги Верби. Перша доставка безкоштовна.",
			EN: "We deliver to both banks of the Verba. Your first delivery is free.",
			RU: "Привезём на оба берега Вербы. Первая доставка бесплатна.",
		},
		Link: "https://kava-porom.example/",
	},
}
