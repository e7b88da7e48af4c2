# Rubrics in their default order. Each is also a tag: its id is the key and its titles are the labels.
- id: war
  titles: {uk: Війна, en: War, ru: Война}
  aliases: [війна в україні, російсько-українська війна, війна росії проти україни, війна з росією, война в украине, war in ukraine, russo-ukrainian war]
- id: politics
  titles: {uk: Політика, en: Politics, ru: Политика}
- id: economy
  titles: {uk: Економіка, en: Economy, ru: Экономика}
  aliases: [economics, макроекономіка, макроэкономика]
- id: world
  titles: {uk: Світ, en: World, ru: Мир}
  aliases: [у світі, в мире, міжнародні новини]
- id: society
  titles: {uk: Суспільство, en: Society, ru: Общество}
  aliases: [соціум, социум]
- id: regions
  titles: {uk: Регіони, en: Regions, ru: Регионы}
  outletOnly: true
- id: technology
  titles: {uk: Технології, en: Technology, ru: Технологии}
  aliases: [tech, техно]
- id: sport
  titles: {uk: Спорт, en: Sport, ru: Спорт}
  aliases: [sports]
- id: culture
  titles: {uk: Культура, en: Culture, ru: Культура}
- id: health
  titles: {uk: Здоров’я, en: Health, ru: Здоровье}
- id: lifestyle
  titles: {uk: Стиль життя, en: Lifestyle, ru: Стиль жизни}
  aliases: [лайфстайл]
- id: opinion
  titles: {uk: Погляди, en: Opinion, ru: Мнения}
  aliases: [думки, колонки, opinions]
  outletOnly: true
