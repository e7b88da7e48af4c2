# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: world
strong: [
  # Ukrainian and Russian
  Трамп*, Байден*, Венс~, Вэнс~, Біл~ дім, Біл~ дом~, Бел~ дом~, Конгрес~ США, Сенат~, республіканц*, республиканц*,
  демократ~, Пентагон*, Іран*, Ізраїл*, Нетаньягу, Нетаньяху, ХАМАС, Хезболл*, Сектор~ Газ~, палестин*, Ліван*,
  Сирі~, Ємен*, хусит*, Тайван*, КНДР, Кім Чен, Сі Цзіньпін*, Венесуел*, Пакистан*, Афганістан*, Судан*, Гренланді*,
  Бундестаг*, АдН, Ормузьк*, Ормузск*, Близьк~ Схід, Близьк~ Сход~, Ближн~ Восток~, Держдум*, Госдум*, Лукашенк*,
  Орбан*, Фіцо, Вучич*, Ердоган*, Пашинян*, Ле Пен, землетрус*, землетрясен*,
  # English
  Trump, Biden, Vance, White House, Congress, Senate, Republican~, Democrat~, Pentagon, Iran*, Israel*, Netanyahu,
  Hamas, Hezbollah, Gaza, Palestin*, Lebanon, Syria*, Yemen*, Houthi~, Taiwan*, North Korea*, Xi Jinping, Venezuela*,
  Pakistan*, Afghan*, Sudan*, Greenland, Bundestag, AfD, Hormuz, Middle East, State Duma, Lukashenko, Orban, Orbán,
  Fico, Erdogan, earthquake~,
]
weak: [
  # Ukrainian and Russian
  США, американськ*, Вашингтон*, Кита*, Пекін*, Німеччин*, німецьк*, Германи*, немецк*, Берлін*, Мерц~, Франці*,
  французьк*, французск*, Париж*, Макрон*, Британі*, британськ*, Великобритані*, Лондон*, Стармер*, Польщ*, Польш*,
  польськ*, Варшав*, Туск~, Навроцьк*, Угорщин*, угорськ*, Венгри*, Словаччин*, Словаки*, Чехі*, Румуні*, Румыни*,
  Молдов*, Болгарі*, Сербі*, Литв~, Латві*, Естоні*, Фінлянді*, Швеці*, Норвегі*, Данії, Данія, Нідерланд*, Бельгі*,
  Іспані*, Італі*, Греці*, Австрі*, Швейцарі*, Туреччин*, Турци*, Грузі*, Вірмені*, Армени*, Азербайджан*,
  Казахстан*, Білорус*, Беларус*, Японі*, Коре~, Інді~, Канад*, Мексик*, Бразилі*, Аргентин*, Австралі*, Африк*,
  Саудівськ*, Саудовск*, Ірак~, Єгип*, Куб~, НАТО, ЄС, Євросоюз*, Єврокомісі*, Еврокомисси*, Брюссел*, ООН, Кремл*,
  Путін*, Пєсков*, Лавров*, у Росії, в России, канцлер*, Папа, мігрант*, протест*, ультраправ*, штат~, Reuters,
  Bloomberg, Politico, Європ~, Європарламент*, Словені*, Хорваті*, Португалі*, Ірланді*, Шотланді*, Ісланді*,
  Чорногорі*, Косов~, Босні*, Албані*, Придністров*, Приднестров*, Гагаузі*, Узбекистан*, Киргиз*, Таджик*,
  Індонезі*, Філіппін*, Таїланд*, В'єтнам*, М'янм*, Непал*, Бангладеш*, Нігері*, Ефіопі*, Лівії, Сомалі, Колумбі*,
  Болівія, Чилі, Перу, Еквадор*, Гаїті, Катар~, ОАЕ, Тегеран*, Каліфорні*, Техас*, Флорид*, Нью-Йорк*, ФБР, ЦРУ,
  Рубіо, Гегсет*, Хегсет*, Мелоні, Бабіш*, Санду, Рютте, Бернем*, Фарадж*, іммігра*, депортаці*, стрілянин*,
  стрельб~, теракт*, наводнени*, ураган*, тайфун*, вулкан~, страти*, казни*, переворот*, імпічмент*, губернатор*,
  євродепутат*, у Москві, в Москве, російськ~ влад~, Роскомнагляд*, Роскомнадзор*, повінь!, повені, повеней,
  # English
  US, USA, United States, Washington, China, Chinese, Beijing, German*, Berlin, Merz, France, French, Macron, UK,
  Britain, British, London, Starmer, Poland, Polish, Warsaw, Tusk, Hungar*, Slovak*, Czech*, Romania*, Moldova*,
  Bulgaria*, Serbia*, Lithuania*, Latvia*, Estonia*, Finland, Finnish, Sweden, Swedish, Norway, Denmark, Netherlands,
  Dutch, Belgium, Spain, Italy, Italian, Greece, Austria*, Switzerland, Turkey, Turkish, Georgia*, Armenia*,
  Azerbaijan*, Kazakhstan, Belarus*, Japan*, Korea*, India*, Canada, Mexico, Brazil*, Australia*, Africa*, Saudi,
  Iraq*, Egypt*, Cuba*, NATO, EU, Europe*, Brussels, UN, Kremlin, Putin, Peskov, Lavrov, chancellor, Pope, migrant~,
  protest*, far right,
]
