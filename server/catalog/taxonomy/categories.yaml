# Outlets' categories and URL sections, by rubric. Letter case, punctuation and mixed scripts do not matter.
# "Parent/Child" overrides the entry for "Parent". Names without a subject (Новини, Події, Україна) stay
# unmapped, so that the text decides. So do place names as categories, which outlets also use as tags.
rubrics:
  - rubric: war
    categories: [Війна, Война, War, Війна в Україні, Война в Украине, War in Ukraine, Russia's War, Російсько-Українська війна,
      Війна Росії проти України, Війна з Росією, Повномасштабна війна, Фронт, Frontline, Ситуація на фронті, Військо, Армія, Армия,
      Оборона, Defense, Defence, Military, Обстріл, Обстріли, Обстрелы, В окупації, Тимчасово окуповані, АТО, ООС]
    sections: [war, viyna, vijna, voyna, ato, rubric-ato, rubric-defense, front, frontline, viyskovi, sytuatsiia-na-fronti, bezpeka,
      defense, defence, military, army, weapons, russianworld, war-in-ukraine, rubric-tymchasovo-okupovani]
  - rubric: politics
    categories: [Політика, Политика, Politics, Political, Влада, Власть, Вибори, Выборы, Антикорупція, Реформи, Реформы, Верховна Рада, Парламент]
    sections: [politics, politic, political, polityka, politika, rubric-polytics, anticorruption, reforms, reformy, vybory, elections,
      verkhovna-rada, zakoproyekty]
  - rubric: economy
    categories: [Економіка, Экономика, Economy, Economics, Бізнес, Business, Фінанси, Finance, Гроші, Деньги, Money, Макроекономіка,
      Енергетика, Energy, Інвестиції, Investments, Ринки, Рынки, Markets, Компанії, Companies, Банки, Нерухомість, Недвижимость,
      Агро, Сільське господарство, Сельское хозяйство, Agriculture, Відбудова, Промисловість, Особисті фінанси]
    sections: [economy, economic, economics, ekonomika, rubric-economy, rubric-vidbudova, business, biznes, biz, finance, finances,
      financial, finansy, osobysti-finansy, money, groshi, markets, consmarket, companies, sviy-biznes, macroeconomics, energetics,
      energetyka, energy, investments, agro, agriculture, ariculture, realty, real-estate, crypt]
  - rubric: world
    categories: [Світ, Мир, World, У світі, В мире, Новини світу, Новости мира, World News, Міжнародні, Международные, International,
      Міжнародна політика, Геополітика, Geopolitics, За кордоном, За рубежом, Діаспора, Diaspora]
    sections: [world, svit, mir, rubric-world, rubric-diaspora, international, europe, europa, usa, china, asia, aziia, afryka,
      middle-east, heopolityka, geopolitics, pivnichna-ameryka, latynska-ameryka]
  - rubric: society
    categories: [Суспільство, Общество, Society, Соціум, Освіта, Образование, Education, Право, Кримінал, Crime, Межа закону,
      Надзвичайні події, Происшествия, Emergencies, Екологія, Релігія, Погода, Свобода слова]
    sections: [society, suspilstvo, obshchestvo, socium, social, rubric-society, rubric-crime, rubric-emergencies, education, osvita,
      law, pravo, kryminal, crime, incidents, veterany, ecology, religion, weather, pogoda]
  - rubric: regions
    categories: [Регіони, Регионы, Regions, Місцева влада, Місцеві новини, Столиця, Столица]
    sections: [regions, regional, rehiony, rubric-regions, rubric-kyiv, local-government, cherkasy, chernihiv, chernivtsi, crimea, krym,
      dnipro, donbas, ivano-frankivsk, kharkiv, kherson, khmelnytskiy, kropyvnytskiy, kyiv, kyyiv, kiev, lutsk, lviv, mykolaiv, odesa,
      poltava, rivne, sumy, ternopil, uzhhorod, vinnytsia, zaporizhzhia, zhytomyr]
  - rubric: technology
    categories: [Технології, Технологии, Technology, Technologies, Tech, Техно, Наука, Science, Наука і технології, Наука та технології,
      Наука и технологии, Наука та IT, Наука и IT, Наука и техника, Наукпоп, Попнаука, IT, Телеком, Telecom, Гаджети, Gadgets,
      Космос, Space, Ігри, Games, Defense Tech, Штучний інтелект, Бізнес/Телеком]
    sections: [technology, technologies, tech, techno, rubric-technology, science, nauka, popscience, nauka-i-tekhnolohiyi,
      science-and-space, kosmos, space, innovations, it-industry, work-in-it, gadgets, gadzhety, games, telecom, miltech, shi,
      artificial-intelligence]
  - rubric: sport
    categories: [Спорт, Sport, Sports, Новини спорту, Новости спорта, Футбол, Football, Бокс, Boxing, Теніс, Теннис, Tennis, Баскетбол,
      Хокей, Хоккей, Біатлон, ММА]
    sections: [sport, sports, rubric-sports, football, boxing, tennis, basketball, hockey, biathlon, mma, other-sport, champion]
  - rubric: culture
    categories: [Культура, Culture, Мистецтво, Искусство, Art, Arts, Кіно, Cinema, Музика, Music, Театр, Книги, Книжки, Books,
      Література, Історія, History, Рецензії, Life/Євробачення]
    sections: [culture, kultura, rubric-culture, art, arts, kino, cinema, muzyka, music, teatr, books, knyhy, istoriia, history, evrovision]
  - rubric: health
    categories: [Здоров'я, Здоровье, Health, Медицина, Medicine, Healthcare, Коронавірус, Техно/Медицина, Life/Здоров'я, Life/Здоровье]
    sections: [health, health-news, zdorovya, zdorovia, zdorove, medicine, medytsyna, pharmacy, techno/medicine, life/health]
  - rubric: lifestyle
    categories: [Стиль життя, Стиль жизни, Lifestyle, Лайфстайл, Life, Lite, LOL, Food, Їжа, Еда, Рецепти, Recipes, Шоу, Шоу-бізнес, Showbiz,
      Гламур, Знаменитості, Celebrities, Мода, Fashion, Краса, Красота, Подорожі, Путешествия, Туризм, Travel, Авто, Auto,
      Гороскоп, Гороскопи, Курйози, Курьезы, Практичні поради, Лайфхаки]
    sections: [lifestyle, life, lite, styler, food, food-drink, yiza, recipes, showbiz, glamur, stars, znamenitosti, fashion,
      krasota-i-moda, travel, tourism, rubric-tourism, podorozi, auto, horoscope, curiosities, practical-tips, life-hacks]
  - rubric: opinion
    categories: [Погляди, Погляд, Думки, Мнения, Opinion, Opinions, Опінії, Колонки, Columns, Блоги, Blogs, Блоги.Life, Op-ed, Editorial,
      Точка зору, Openmind, Бізнес/Експерти]
    sections: [opinion, opinions, columns, column, kolonka, blog, blogs, pogljad, openmind, expert, experts, editorial]

# Categories without a subject. All other categories are kept as the article's tags.
genericCategories: [Новини, Новости, News, Всі новини, Усі новини, Все новости, Останні новини, Останні публікації, Стрічка новин,
  Latest, Latest News, News Feed, Головне, Главное, Головна, Main, Top, Top News, Топ, Featured, Don't miss, Важливі, Важливе, Важное,
  Актуально, Події, События, Events, Публікації, Publications, Статті, Статьи, Articles, Інше, Другое, Other, General,
  Без категорії, Без рубрики, Uncategorized]

# Categories that an outlet puts on every item, whatever its subject.
ignoredCategories:
  texty.org.ua: [Политика]
