# Countries and parts of the world. docs/taxonomy.md describes the fields.
- key: russia
  labels: {uk: Росія, en: Russia, ru: Россия}
  aliases: [рф, російська федерація]
  match: [
    росія, росії, росію, росією, росси~, рф, російськ~, российск~, росіян*, россиян*, кремл*, москв~, Держдум~,
    Госдум~, Russia, Russian~, Kremlin, Moscow,
  ]
  except: [російськ~ мов~, російською]
- key: usa
  labels: {uk: США, en: United States, ru: США}
  aliases: [us, сполучені штати, америка]
  match: [
    США, американськ~, американц~, Сполучен~ Штат~, Соединенн~ Штат~, Вашингтон~, Біл~ дім, Біл~ дом~, Бел~ дом~,
    Пентагон~, Держдеп*, Госдеп*, Нью-Йорк~, US, USA, U S, United States, Washington, White House, Pentagon,
  ]
  except: [Washington Post]
- key: united-kingdom
  labels: {uk: Велика Британія, en: United Kingdom, ru: Великобритания}
  aliases: [британія, великобританія, uk, britain]
  match: [
    Британі~, Великобритані~, британськ~, британц~, Лондон~, Стармер~, UK, Britain, British, United Kingdom, London,
  ]
- key: poland
  labels: {uk: Польща, en: Poland, ru: Польша}
  match: [Польщ~, Польш~, польськ~, поляк~, Варшав~, Туск~, Навроцьк~, Poland, Polish, Warsaw]
- key: germany
  labels: {uk: Німеччина, en: Germany, ru: Германия}
  aliases: [фрн]
  match: [
    Німеччин~, Германи~, німецьк~, немецк~, ФРН, ФРГ, Берлін~, Бундестаг~, Бундесвер~, Мерц~, Germany, German~,
    Berlin,
  ]
- key: france
  labels: {uk: Франція, en: France, ru: Франция}
  match: [Франці~, французьк~, французск~, Париж~, Макрон~, France, French, Paris, Macron]
- key: italy
  labels: {uk: Італія, en: Italy, ru: Италия}
  match: [Італі~, італійськ~, итальянск~, Мелоні, Italy, Italian~]
- key: spain
  labels: {uk: Іспанія, en: Spain, ru: Испания}
  match: [Іспані~, іспанськ~, Spain, Spanish]
- key: portugal
  labels: {uk: Португалія, en: Portugal, ru: Португалия}
  match: [Португалі~, португальськ~, Portugal, Portuguese]
- key: netherlands
  labels: {uk: Нідерланди, en: Netherlands, ru: Нидерланды}
  match: [Нідерланд*, нідерландськ~, Netherlands, Dutch]
- key: belgium
  labels: {uk: Бельгія, en: Belgium, ru: Бельгия}
  match: [Бельгі~, бельгійськ~, Belgium, Belgian~]
- key: austria
  labels: {uk: Австрія, en: Austria, ru: Австрия}
  match: [Австрі~, австрійськ~, Austria, Austrian~]
- key: switzerland
  labels: {uk: Швейцарія, en: Switzerland, ru: Швейцария}
  match: [Швейцарі~, швейцарськ~, Switzerland, Swiss]
- key: ireland
  labels: {uk: Ірландія, en: Ireland, ru: Ирландия}
  match: [Ірланді~, ірландськ~, Ireland, Irish]
- key: czechia
  labels: {uk: Чехія, en: Czechia, ru: Чехия}
  aliases: [czech republic]
  match: [Чехі~, чеськ~, чешск~, Праг~, Празі, Бабіш~, Czech*, Prague]
- key: slovakia
  labels: {uk: Словаччина, en: Slovakia, ru: Словакия}
  match: [Словаччин~, Словаки~, словацьк~, Фіцо, Slovak*, Fico]
- key: hungary
  labels: {uk: Угорщина, en: Hungary, ru: Венгрия}
  match: [Угорщин~, Венгри~, угорськ~, венгерск~, Будапешт~, Орбан~, Hungar*, Budapest, Orban, Orbán]
- key: romania
  labels: {uk: Румунія, en: Romania, ru: Румыния}
  match: [Румуні~, Румыни~, румунськ~, румынск~, Бухарест~, Romania*]
- key: moldova
  labels: {uk: Молдова, en: Moldova, ru: Молдова}
  match: [Молдов~, молдовськ~, молдавськ~, Кишинів, Кишинев~, Придністров*, Приднестров*, Moldova*, Transnistria*]
- key: bulgaria
  labels: {uk: Болгарія, en: Bulgaria, ru: Болгария}
  match: [Болгарі~, болгарськ~, Bulgaria*]
  except: [болгарськ~ пер*]
- key: greece
  labels: {uk: Греція, en: Greece, ru: Греция}
  match: [Греці~, грецьк~, греческ~, Greece, Greek]
  except: [грецьк~ горіх~, грецк~ орех~, грецьк~ йогурт~]
- key: serbia
  labels: {uk: Сербія, en: Serbia, ru: Сербия}
  match: [Сербі~, сербськ~, Вучич~, Serbia*]
- key: croatia
  labels: {uk: Хорватія, en: Croatia, ru: Хорватия}
  match: [Хорваті~, хорватськ~, Croatia*]
- key: slovenia
  labels: {uk: Словенія, en: Slovenia, ru: Словения}
  match: [Словені~, словенськ~, Slovenia*]
- key: lithuania
  labels: {uk: Литва, en: Lithuania, ru: Литва}
  match: [Литв~, литовськ~, Вільнюс~, Lithuania*, Vilnius]
- key: latvia
  labels: {uk: Латвія, en: Latvia, ru: Латвия}
  match: [Латві~, латвійськ~, Latvia*]
- key: estonia
  labels: {uk: Естонія, en: Estonia, ru: Эстония}
  match: [Естоні~, естонськ~, Таллінн~, Estonia*]
- key: finland
  labels: {uk: Фінляндія, en: Finland, ru: Финляндия}
  match: [Фінлянді~, фінськ~, Стубб~, Finland, Finnish]
- key: sweden
  labels: {uk: Швеція, en: Sweden, ru: Швеция}
  match: [Швеці~, шведськ~, Sweden, Swedish]
- key: norway
  labels: {uk: Норвегія, en: Norway, ru: Норвегия}
  match: [Норвегі~, норвезьк~, норвежск~, Norway, Norwegian~]
- key: denmark
  labels: {uk: Данія, en: Denmark, ru: Дания}
  match: [Данія, Данії, Данію, Данією, данськ~, датск~, Denmark, Danish]
- key: greenland
  labels: {uk: Гренландія, en: Greenland, ru: Гренландия}
  match: [Гренланді~, Greenland]
- key: belarus
  labels: {uk: Білорусь, en: Belarus, ru: Беларусь}
  match: [білорус*, беларус*, белорус*, лукашенк~, Мінськ, Мінську, Минске, Belarus*, Lukashenko]
- key: georgia
  labels: {uk: Грузія, en: Georgia, ru: Грузия}
  match: [Грузі~, грузинськ~, Тбілісі, Georgia, Georgian~, Tbilisi]
  except: [state of Georgia]
- key: armenia
  labels: {uk: Вірменія, en: Armenia, ru: Армения}
  match: [Вірмені~, Армени~, вірменськ~, армянск~, Пашинян~, Armenia*]
- key: azerbaijan
  labels: {uk: Азербайджан, en: Azerbaijan, ru: Азербайджан}
  match: [азербайджан*, Баку, Azerbaijan*]
- key: kazakhstan
  labels: {uk: Казахстан, en: Kazakhstan, ru: Казахстан}
  match: [казахстан*, Kazakh*]
- key: turkey
  labels: {uk: Туреччина, en: Turkey, ru: Турция}
  aliases: [türkiye]
  match: [Туреччин~, Турци~, турецьк~, Ердоган~, Стамбул~, Анкар~, Turkey, Türkiye, Turkish, Erdogan, Istanbul]
- key: israel
  labels: {uk: Ізраїль, en: Israel, ru: Израиль}
  match: [ізраїл*, Нетаньягу, Нетаньяху, ЦАХАЛ~, Israel*, Netanyahu]
- key: palestine
  labels: {uk: Палестина, en: Palestine, ru: Палестина}
  aliases: [сектор гази, сектор газа, gaza]
  match: [палестин*, сектор~ Газ~, ХАМАС~, Palestin*, Gaza, Hamas]
- key: iran
  labels: {uk: Іран, en: Iran, ru: Иран}
  match: [Іран~, іранськ~, Тегеран~, Iran, Iranian~, Tehran]
- key: iraq
  labels: {uk: Ірак, en: Iraq, ru: Ирак}
  match: [Ірак~, іракськ~, Iraq*]
- key: syria
  labels: {uk: Сирія, en: Syria, ru: Сирия}
  match: [Сирія, Сирії, Сирію, Сирією, сирійськ~, Syria*]
- key: lebanon
  labels: {uk: Ліван, en: Lebanon, ru: Ливан}
  match: [Ліван~, ліванськ~, Хезболл~, Lebanon, Lebanese, Hezbollah]
- key: saudi-arabia
  labels: {uk: Саудівська Аравія, en: Saudi Arabia, ru: Саудовская Аравия}
  match: [саудівськ~, саудовск~, Saudi]
- key: uae
  labels: {uk: ОАЕ, en: United Arab Emirates, ru: ОАЭ}
  match: [ОАЕ, Емірат~, Дубай, Дубаї, Дубае, Абу-Дабі, UAE, Emirates, Dubai, Abu Dhabi]
- key: egypt
  labels: {uk: Єгипет, en: Egypt, ru: Египет}
  match: [Єгипет, Єгипт~, єгипетськ~, Egypt*]
- key: middle-east
  labels: {uk: Близький Схід, en: Middle East, ru: Ближний Восток}
  match: [
    Близьк~ Схід, Близьк~ Сход~, Ближн~ Восток~, Ормузьк~, Ормузск~, Перськ~ зато*, Ємен~, Йемен~, хусит~, Катар~,
    Middle East, Hormuz, Yemen, Houthi~, Qatar,
  ]
- key: china
  labels: {uk: Китай, en: China, ru: Китай}
  aliases: [кнр]
  match: [Китай, Китаю, Китаї, Китаєм, Китая, Китае, китайськ~, КНР, Пекін~, Цзіньпін~, China, Chinese, Beijing]
- key: taiwan
  labels: {uk: Тайвань, en: Taiwan, ru: Тайвань}
  match: [тайван*, Taiwan*]
- key: japan
  labels: {uk: Японія, en: Japan, ru: Япония}
  match: [Японі~, японськ~, Токіо, Japan, Japanese, Tokyo]
- key: south-korea
  labels: {uk: Південна Корея, en: South Korea, ru: Южная Корея}
  match: [Південн~ Коре~, Южн~ Коре~, південнокорейськ~, южнокорейск~, Сеул~, South Korea*, Seoul]
- key: north-korea
  labels: {uk: Північна Корея, en: North Korea, ru: Северная Корея}
  aliases: [кндр]
  match: [
    КНДР, Північн~ Коре~, Северн~ Коре~, північнокорейськ~, северокорейск~, Пхеньян~, Кім Чен, North Korea*,
    Pyongyang,
  ]
- key: india
  labels: {uk: Індія, en: India, ru: Индия}
  match: [Індія, Індії, Індію, Індією, індійськ~, India, Indian~]
- key: pakistan
  labels: {uk: Пакистан, en: Pakistan, ru: Пакистан}
  match: [пакистан*, Pakistan*]
- key: afghanistan
  labels: {uk: Афганістан, en: Afghanistan, ru: Афганистан}
  match: [Афганістан~, афганськ~, Талібан~, Afghan*, Taliban]
- key: canada
  labels: {uk: Канада, en: Canada, ru: Канада}
  match: [Канад~, канадськ~, Canada, Canadian~]
- key: mexico
  labels: {uk: Мексика, en: Mexico, ru: Мексика}
  match: [Мексик~, Мексиці, мексиканськ~, Mexico, Mexican~]
- key: cuba
  labels: {uk: Куба, en: Cuba, ru: Куба}
  match: [Куба, Куби, Кубу, Кубе, Кубою, кубинськ~, Cuba, Cuban~]
- key: venezuela
  labels: {uk: Венесуела, en: Venezuela, ru: Венесуэла}
  match: [венесуел*, Мадуро, Venezuela*]
- key: brazil
  labels: {uk: Бразилія, en: Brazil, ru: Бразилия}
  match: [Бразилі~, бразильськ~, Brazil*]
- key: argentina
  labels: {uk: Аргентина, en: Argentina, ru: Аргентина}
  match: [аргентин*, Argentin*]
- key: australia
  labels: {uk: Австралія, en: Australia, ru: Австралия}
  match: [Австралі~, австралійськ~, Australia*]
- key: africa
  labels: {uk: Африка, en: Africa, ru: Африка}
  match: [Африк~, Африці, африканськ~, Судан~, Нігері~, Ефіопі~, Конго, Кені~, Africa*, Sudan, Nigeria]
  except: [африканськ~ чум~]
- key: europe
  labels: {uk: Європа, en: Europe, ru: Европа}
  match: [Європ~, європейц~, Europe, Europeans]
