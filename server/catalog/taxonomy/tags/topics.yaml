# Other recurring topics. docs/taxonomy.md describes the fields.
- key: energy
  labels: {uk: Енергетика, en: Energy, ru: Энергетика}
  aliases: [energetics, energetyka, електроенергія]
  match: [
    енергетик~, енергетиці, енергетичн~, энергетическ~, електроенергі~, енергосистем~, енергооб'єкт~, энергообъект~,
    енергоінфраструктур~, електростанці~, підстанці~, Міненерго, Укренерго, ДТЕК, ТЕС, ТЕЦ, ГЕС, energy,
    power plant~, power grid, electricity,
  ]
  except: [енергетичн~ нап*, energy drink~, dark energy]
- key: outages
  labels: {uk: Відключення світла, en: Power outages, ru: Отключения света}
  aliases: [відключення, блекаут, знеструмлення, відключення електроенергії, blackout]
  parent: energy
  match: [
    відключен* світла, відключен* електро*, вимкнен* світла, вимкнен* електро*, відключат* світло, вимикат* світло,
    графік~ відключень, графік~ погодинних, аварійн~ відключен*, екстрен~ відключен*, без світла, без електро*,
    знеструм*, блекаут~, отключени~ света, отключени~ электро*, график~ отключений, без света, обесточ*, outage~,
    blackout~, power cut~, without power,
  ]
- key: nuclear-power
  labels: {uk: Атомна енергетика, en: Nuclear power, ru: Атомная энергетика}
  aliases: [аес, заес]
  parent: energy
  match: [
    АЕС, ЗАЕС, Енергоатом~, атомн~ станці~, атомн~ електростанці~, атомн~ енерг*, nuclear plant~, nuclear power, NPP,
    Energoatom,
  ]
- key: nuclear-weapons
  labels: {uk: Ядерна зброя, en: Nuclear weapons, ru: Ядерное оружие}
  match: [
    ядерн~ збро~, ядерн~ оружи~, ядерн~ удар~, ядерн~ випробуван*, ядерн~ програм*, ядерн~ стримуванн~,
    nuclear weapon~, nuclear test~, nuclear strike~,
  ]
- key: oil-and-gas
  labels: {uk: Нафта і газ, en: Oil and gas, ru: Нефть и газ}
  aliases: [нафта, газ, нефть]
  match: [
    нафт*, нефт*, газ, газу, газом, газопров*, газовидобу*, Газпром~, НПЗ, СПГ, ОПЕК, Brent, oil, natural gas, LNG,
    Gazprom, refinery, refineries,
  ]
  except: [сектор~ Газ~, сльозогінн~ газ~, чадн~ газ~, угарн~ газ~, olive oil, sunflower oil]
- key: fuel
  labels: {uk: Пальне, en: Fuel, ru: Топливо}
  aliases: [бензин]
  match: [
    пальне, пального, пальним, бензин~, дизел~, дизпалив~, автогаз~, АЗС, топлив~, fuel, gasoline, petrol, diesel,
  ]
- key: utilities
  labels: {uk: Комунальні послуги, en: Utilities, ru: Коммунальные услуги}
  aliases: [комуналка, жкг, опалення]
  match: [
    комунальн~ послуг~, комуналк~, комунальник~, коммуналк~, коммунальн~ услуг~, ЖКГ, ЖКХ, опаленн~, опалювальн~,
    отоплени~, отопительн~, теплопостачанн~, водопостачанн~, водоснабжени~, водоканал~, без води, без тепла,
    тариф~ на вод~, тариф~ на світло, heating, water supply,
  ]
- key: prices
  labels: {uk: Ціни, en: Prices, ru: Цены}
  aliases: [інфляція, инфляция, inflation]
  match: [
    ціни, цін, цінах, цінами, ціна на, ціну на, цены, цен, ценах, інфляці*, подорожча*, здорожча*, дорожча*,
    подорожа*, подешевша*, здешев*, дешевша*, подешеве*, prices, inflation,
  ]
- key: exchange-rate
  labels: {uk: Курс валют, en: Exchange rates, ru: Курс валют}
  aliases: [курс долара]
  match: [
    курс~ валют, курс~ долар*, курс~ доллар*, курс~ євро, курс~ гривн~, валютн~ курс~, валютн~ рин*, міжбанк~,
    exchange rate~,
  ]
- key: budget
  labels: {uk: Бюджет, en: Budget, ru: Бюджет}
  aliases: [держбюджет]
  match: [бюджет~, бюджетн~ дефіцит~, держбюджет~, госбюджет~, бюджетн~ дефіцит~, держборг~, budget~]
- key: taxes
  labels: {uk: Податки, en: Taxes, ru: Налоги}
  match: [податок, податк*, оподаткуванн~, налог*, ПДВ, НДС, ПДФО, акциз*, ФОП~, tax, taxes, taxation, VAT]
- key: banks
  labels: {uk: Банки, en: Banks, ru: Банки}
  match: [
    банк, банку, банком, банки, банків, банкам, банками, банківськ~, банковск~, ПриватБанк~, Ощадбанк~, monobank,
    центробанк~, іпотек~, bank~, banking,
  ]
  except: [West Bank, left bank, right bank]
- key: business
  labels: {uk: Бізнес, en: Business, ru: Бизнес}
  aliases: [biznes]
  match: [бізнес~, бізнесмен~, підприєм*, предпринимател*, ритейл*, business*, entrepreneur~]
  except: [шоу-бізнес~]
- key: investment
  labels: {uk: Інвестиції, en: Investment, ru: Инвестиции}
  aliases: [investments]
  match: [інвестиці*, інвестор~, інвесту*, инвестир*, investment~, investor~, invest, invests]
- key: trade
  labels: {uk: Зовнішня торгівля, en: Foreign trade, ru: Внешняя торговля}
  aliases: [експорт, імпорт]
  match: [
    експорт*, імпорт*, мито, мита, мит!, митниц~, пошлин~, таможн~, export*, import~, trade deal~, trade war~,
    customs,
  ]
- key: agriculture
  labels: {uk: Агросектор, en: Agriculture, ru: Агросектор}
  aliases: [агро, сільське господарство]
  match: [
    аграрі~, аграрн~, агросектор~, агрохолдинг~, сільгосп*, сільськ~ господарств~, сельск~ хозяйств~, фермер*,
    врожа*, урожа*, зернов~, пшениц~, посівн~, agricultur*, farmer~, grain, wheat,
  ]
- key: real-estate
  labels: {uk: Нерухомість, en: Real estate, ru: Недвижимость}
  aliases: [житло]
  match: [
    нерухом*, недвижимост~, житла, житло, жилье, жилья, забудовник~, застройщик~, новобудов~, єОсел~,
    оренд~ квартир~, real estate, housing,
  ]
- key: jobs
  labels: {uk: Робота і зарплати, en: Jobs and wages, ru: Работа и зарплаты}
  aliases: [ринок праці, зарплата]
  match: [
    зарплат*, заробітн~ плат~, вакансі~, безробіт*, безработ*, рин* праці, рын* труда, працевлаштуванн~, wage~,
    salary, salaries, unemployment, labor market, labour market,
  ]
- key: pensions
  labels: {uk: Пенсії і виплати, en: Pensions and benefits, ru: Пенсии и выплаты}
  aliases: [пенсії, пенсии]
  match: [пенсі*, субсиді~, соцвиплат~, соціальн~ виплат~, Мінсоц*, прожитков~ мінімум~, pension*]
- key: cryptocurrency
  labels: {uk: Криптовалюта, en: Cryptocurrency, ru: Криптовалюта}
  aliases: [біткоїн, crypto]
  match: [криптовалют*, криптобірж~, біткоїн~, біткойн~, bitcoin, crypto, cryptocurrenc*, Ethereum]
- key: transport
  labels: {uk: Транспорт, en: Transport, ru: Транспорт}
  match: [
    транспорт~, метро, метрополітен~, автобус*, тролейбус*, троллейбус*, трамва*, маршрутк~, потяги, потягів, поїзд~,
    поезд~, залізни*, Укрзалізниц~, железнодорожн~, електричк~, public transport, railway~, subway, metro, trains,
  ]
  except: [залізни~ купол~]
- key: aviation
  labels: {uk: Авіація, en: Aviation, ru: Авиация}
  aliases: [літаки]
  match: [літак~, самолет~, аеропорт~, авіакомпані~, авіарейс~, авіакатастроф~, aircraft, airport~, airline~, plane~]
- key: cars
  labels: {uk: Авто, en: Cars, ru: Авто}
  aliases: [автомобілі, auto]
  match: [
    електромобіл~, електрокар~, авторин*, автовиробник~, автопром~, кросовер~, кроссовер~, легковик~, вживан~ авто*,
    нов~ авто, Tesla, Toyota, Volkswagen, BMW, electric car~, electric vehicle~, carmaker~,
  ]
- key: border
  labels: {uk: Кордон, en: Border, ru: Граница}
  match: [
    на кордоні, через кордон, перетин* кордон~, пункт~ пропуск~, прикордонник~, ДПСУ, Держприкордон*, на границе,
    через границу, пограничник~, border crossing~, border guard~,
  ]
- key: elections
  labels: {uk: Вибори, en: Elections, ru: Выборы}
  match: [
    вибори, виборів, виборах, виборами, выборов, виборч~, виборц~, передвиборч~, предвыборн~, избирател*, ЦВК,
    референдум~, election~, electoral, referendum,
  ]
- key: legislation
  labels: {uk: Законопроєкти, en: Legislation, ru: Законопроекты}
  aliases: [законодавство]
  match: [законопроєкт~, ухвали* закон, підписа* закон, приня* закон, подписа* закон, draft law~, legislation]
- key: diplomacy
  labels: {uk: Дипломатія, en: Diplomacy, ru: Дипломатия}
  match: [
    дипломат*, посол, посла, посольств~, МЗС, МИД, закордонних справ, иностранных дел, саміт~, саммит~, diplomat*,
    diplomacy, ambassador~, embassy, foreign minister~, summit,
  ]
- key: corruption
  labels: {uk: Корупція, en: Corruption, ru: Коррупция}
  aliases: [антикорупція, anticorruption]
  match: [
    корупці*, корумпован~, антикорупці*, коррупци*, антикоррупци*, хабар*, взятк~, розкраданн~, хищени~,
    неправомірн~ вигод~, незаконн~ збагаченн~, НАБУ, НАЗК, ВАКС, corrupt*, bribe*, embezzl*,
  ]
- key: courts
  labels: {uk: Суди, en: Courts, ru: Суды}
  aliases: [суд, вирок]
  match: [
    суд, суду, суді, судом, суде, судах, суддя, судді, суддю, суддів, судов~, судебн~, вирок~, приговор*, судитимуть,
    засудили до, засуджен~ до, ВАКС, court~, verdict, sentenced,
  ]
- key: crime
  labels: {uk: Кримінал, en: Crime, ru: Криминал}
  aliases: [kryminal]
  match: [
    вбивств~, убивств~, убийств~, шахра*, мошенни*, крадіжк~, пограбуванн~, ограблени~, зґвалтуванн~, контрабанд*,
    наркотик~, стрілянин~, про підозру, підозрюван~, подозреваем~, murder*, fraud*, robbery, smuggl*,
  ]
- key: road-accidents
  labels: {uk: ДТП, en: Road accidents, ru: ДТП}
  match: [ДТП, автотрощ~, автокатастроф~, road accident~, car crash*, traffic accident~]
- key: fires
  labels: {uk: Пожежі, en: Fires, ru: Пожары}
  aliases: [пожежа]
  match: [пожеж*, пожар*, займанн~, возгорани~, wildfire~, blaze, firefighter~]
- key: natural-disasters
  labels: {uk: Стихійні лиха, en: Natural disasters, ru: Стихийные бедствия}
  match: [
    землетрус~, землетрясени~, повінь, повені, повеней, паводок, паводк~, наводнени~, тайфун~, цунамі, виверженн~,
    извержени~, торнадо, earthquake~, flood~, flooding, hurricane~, tsunami,
  ]
- key: protests
  labels: {uk: Протести, en: Protests, ru: Протесты}
  match: [протест~, протестувальник~, протестующ~, мітинг~, страйк~, забастовк~, protest~, protester~]
  except: [нот~ протесту, нот~ протеста]
- key: weather
  labels: {uk: Погода, en: Weather, ru: Погода}
  aliases: [прогноз погоди, pogoda]
  match: [
    дощі, туман~, погода, погоди, погоду, погодою, погоде, погодн~, негод~, непогод~, синоптик~, гідромет*,
    Укргідромет*, ожелед*, гололед*, снігопад~, снегопад~, хуртовин~, заморозк~, похолоданн~, похолодани~,
    магнітн~ бур~, weather, snowfall, heatwave~,
  ]
- key: environment
  labels: {uk: Екологія і клімат, en: Environment and climate, ru: Экология и климат}
  aliases: [екологія, экология, клімат, ecology]
  match: [
    еколог*, довкілл~, клімат*, глобальн~ потеплінн~, забрудненн~, загрязнени~, заповідник~, нацпарк~, вирубк~,
    сміття, відход~ на, climate, environmental, pollution, global warming,
  ]
  except: [бізнес-клімат~, інвестиційн~ клімат~]
- key: animals
  labels: {uk: Тварини, en: Animals, ru: Животные}
  match: [
    тварин~, животн~, собак~, котів, коти, кішк~, кошк~, зоопарк~, зоозахис*, птах~, animal~, dog~, cats, zoo,
    wildlife,
  ]
- key: education
  labels: {uk: Освіта, en: Education, ru: Образование}
  aliases: [osvita, школа]
  match: [
    освіт~, освітн~, освітян~, образовани~, школ~, шкіл, шкільн~, школяр*, школьник~, вчител*, учител*, учнів, учні,
    студент*, абітурієнт~, НМТ, МОН, ліцей, ліцею, ліцеї, ліцеїв, дитсад*, education*, school~, teacher~, student~,
  ]
- key: children
  labels: {uk: Діти, en: Children, ru: Дети}
  match: [
    діти, дітей, дітям, дітьми, дитин~, дитяч~, дети, детей, детям, детьми, ребен*, підліт*, подрост*, неповнолітн~,
    немовл*, child, children, teenager~,
  ]
- key: human-rights
  labels: {uk: Права людини, en: Human rights, ru: Права человека}
  match: [
    прав~ людини, прав~ человека, омбудсм*, правозахисн*, правозащитн*, політв'язн~, политзаключенн~, Лубінець,
    Лубінц~, human rights, ombudsman, political prisoner~,
  ]
- key: inclusion
  labels: {uk: Безбар’єрність, en: Accessibility, ru: Безбарьерность}
  aliases: [інклюзія]
  match: [безбар'єрн*, інклюзі~, інклюзивн*, інвалідніст~, інвалідност~, протезуванн~, disabilit*]
- key: charity
  labels: {uk: Благодійність, en: Charity, ru: Благотворительность}
  aliases: [волонтери, благодійництво]
  match: [
    благодійн*, благотворител*, волонтер*, донат~, гуманітарн~ допомог~, гуманитарн~ помощ~, charity, volunteer~,
    humanitarian aid,
  ]
- key: religion
  labels: {uk: Релігія, en: Religion, ru: Религия}
  aliases: [церква]
  match: [
    церкв~, церков~, церковн~, релігі*, ПЦУ, УПЦ, УГКЦ, РПЦ, священник~, митрополит~, Ватикан~, Пап~ Римськ~,
    Пап~ Лев~, church*, Pope, Vatican, religio*,
  ]
  except: [Біл~ Церкв~, Бел~ Церк*]
- key: holidays
  labels: {uk: Свята, en: Holidays, ru: Праздники}
  aliases: [свято]
  match: [
    свято, свят, святкуванн~, святков~, новорічн~, Нов~ рік, Новим роком, Різдв~, різдвян~, Великдень, Великодн~,
    іменин~, праздник~, новогодн~, Рождеств~, Пасх~, Christmas, Easter, New Year,
  ]
  except: [Свято-Успенськ~, Свято-Михайлівськ~, Свято-Троїцьк~, Свято-Покровськ~]
- key: history
  labels: {uk: Історія, en: History, ru: История}
  aliases: [istoriia]
  match: [
    історик~, Голодомор~, Голокост~, Холокост~, Друг~ світов~, Втор~ миров~, національної пам'яті, УНР, УПА,
    археолог*, historian~, Holodomor, Holocaust, World War, archaeolog*,
  ]
- key: language
  labels: {uk: Мова, en: Language, ru: Язык}
  aliases: [українська мова]
  match: [
    українськ~ мов~, державн~ мов~, російськ~ мов~, мовн~, украинск~ язык~, русск~ язык~, правопис~,
    Ukrainian language,
  ]
- key: media
  labels: {uk: Медіа, en: Media, ru: Медиа}
  aliases: [журналістика, свобода слова]
  match: [
    журналістик~, журналістк~, свобод~ слова, свобод~ преси, медійник~, телеканал~, телемарафон~, дезінформаці~,
    пропаганд*, press freedom, disinformation, propaganda,
  ]
- key: polls
  labels: {uk: Опитування, en: Polls, ru: Опросы}
  aliases: [соціологія]
  match: [опитуванн~, соцопитуванн~, опрос~, соцопрос~, КМІС, poll~, survey~]
- key: local-government
  labels: {uk: Місцева влада, en: Local government, ru: Местная власть}
  aliases: [місцеве самоврядування]
  match: [
    міськрад~, облрад~, міськ~ рад~, обласн~ рад~, мерія, мерії, мерію, мер, мера, мером, міськ~ голов~, горсовет~,
    місцев~ самоврядуванн~, mayor~, city council,
  ]
  except: [мер~ пресечения, ряд мер, пакет мер, мер безопасности, мер поддержки, мер по]
- key: ai
  labels: {uk: Штучний інтелект, en: Artificial intelligence, ru: Искусственный интеллект}
  aliases: [ші, ии, shi, artificial-intelligence]
  match: [
    штучн~ інтелект~, искусственн~ интеллект~, ШІ, ИИ, нейромереж~, нейросет~, AI, artificial intelligence, OpenAI,
    ChatGPT, Anthropic, DeepSeek,
  ]
- key: cybersecurity
  labels: {uk: Кібербезпека, en: Cybersecurity, ru: Кибербезопасность}
  aliases: [хакери]
  match: [кібер*, хакер*, DDoS, фішинг*, cyber*, hacker~, ransomware, phishing]
  except: [кіберспорт*, Cyberpunk, Cybertruck]
- key: gadgets
  labels: {uk: Гаджети, en: Gadgets, ru: Гаджеты}
  aliases: [gadzhety]
  match: [
    гаджет~, смартфон~, ноутбук~, планшет~, навушник~, наушник~, iPhone, iPad, MacBook, Android, Xiaomi, Samsung,
    smartphone~, laptop~, gadget~,
  ]
- key: it
  labels: {uk: IT, en: IT, ru: IT}
  aliases: [іт, стартапи]
  match: [
    IT, ІТ, айтівц~, стартап*, програміст~, программист~, Google, Microsoft, Apple, Nvidia, Meta, startup~, software,
  ]
- key: telecom
  labels: {uk: Зв’язок, en: Telecom, ru: Связь}
  aliases: [телеком]
  match: [
    мобільн~ зв'яз*, мобильн~ связ~, мобільн~ оператор~, мобільн~ інтернет~, телеком*, Київстар~, Киевстар~,
    Vodafone, lifecell, Starlink, 5G, telecom*,
  ]
- key: social-media
  labels: {uk: Соцмережі, en: Social media, ru: Соцсети}
  match: [
    TikTok, ТікТок~, соцмережі для, заборон* соцмереж, блокуванн~ Telegram, блогер*, інфлюенсер*, месенджер~,
    мессенджер~, WhatsApp, influencer~,
  ]
- key: diia
  labels: {uk: Цифрові послуги, en: Digital services, ru: Цифровые услуги}
  aliases: [дія]
  match: [у Дії, в Дії, через Дію, застосун* Дія, портал~ Дія, Мінцифр~, цифровізаці~, Diia]
- key: video-games
  labels: {uk: Відеоігри, en: Video games, ru: Видеоигры}
  aliases: [ігри, games]
  match: [відеогр~, відеоігр~, відеоігор, геймер*, кіберспорт*, PlayStation, Xbox, Nintendo, GTA, Ubisoft, video game~]
- key: science
  labels: {uk: Наука, en: Science, ru: Наука}
  aliases: [nauka, наукпоп, попнаука, вчені]
  match: [
    вчені, вчених, вчений, учені, учених, ученые, науковц~, науков~, научн~, наук~, науці, дослідники, исследователи,
    scientist~, science, scientific, researchers,
  ]
- key: space
  labels: {uk: Космос, en: Space, ru: Космос}
  aliases: [kosmos]
  match: [
    космос~, косміч*, астронавт~, астроном*, астероїд~, галактик~, телескоп~, екзопланет~, МКС, Марс~, NASA, SpaceX,
    astronaut~, astronom*, asteroid~, spacecraft, Mars, outer space,
  ]
- key: medicine
  labels: {uk: Медицина, en: Medicine, ru: Медицина}
  match: [
    медицин*, медичн~, лікар~, лікарн~, медзаклад~, врач~, пацієнт*, хвороб~, захворюванн~, заболевани~, лікуванн~,
    ліки!, ліків, лекарств~, МОЗ, НСЗУ, ВООЗ, онко*, medicine~, medical, doctor~, patient~, disease~, cancer,
  ]
- key: infections
  labels: {uk: Інфекції і вакцинація, en: Infections and vaccines, ru: Инфекции и вакцинация}
  aliases: [вакцинація, грип, коронавірус]
  match: [
    вакцин*, щепленн~, прививк~, грип~, грипп~, ГРВІ, ОРВИ, коронавірус*, ковід~, інфекці*, епідемі*, сказ, сказу,
    COVID, vaccin*, flu, infection~, epidemic~, measles,
  ]
- key: mental-health
  labels: {uk: Ментальне здоров’я, en: Mental health, ru: Ментальное здоровье}
  aliases: [психологія]
  match: [
    ментальн~ здоров*, психічн~, психолог*, психотерап*, депресі~, депресси~, ПТСР, вигоранн~, mental health, PTSD,
    psycholog*,
  ]
- key: food
  labels: {uk: Їжа, en: Food, ru: Еда}
  aliases: [рецепти, рецепты, yiza]
  match: [
    рецепт~, страв~, кулінар*, ресторан*, харчуванн~, їжа, їжі, їжу, салат~, десерт~, випічк~, приготувати,
    приготовить, дієт~, дієтолог*, recipe~, restaurant~, cuisine, cooking,
  ]
  except: [за рецептом лікаря, електронн~ рецепт~, е-рецепт~, без рецепт~]
- key: travel
  labels: {uk: Подорожі, en: Travel, ru: Путешествия}
  aliases: [туризм, podorozi]
  match: [подорож~, путешестви~, турист*, туризм~, курорт~, tourism, tourist~, traveler~, traveller~]
- key: fashion
  labels: {uk: Мода і краса, en: Fashion and beauty, ru: Мода и красота}
  aliases: [мода]
  match: [
    мода, модн~, тиж* моди, будин* моди, стиліст~, манікюр~, макіяж~, зачіск~, сукн~, гардероб~, косметик~, fashion,
    makeup,
  ]
- key: celebrities
  labels: {uk: Знаменитості, en: Celebrities, ru: Знаменитости}
  aliases: [шоу-бізнес, шоу, showbiz, znamenitosti]
  match: [знаменитост~, шоу-бізнес~, селебріті, телеведуч~, телеведущ~, шоумен~, celebrit*]
- key: horoscope
  labels: {uk: Гороскоп, en: Horoscope, ru: Гороскоп}
  match: [гороскоп~, зодіак~, астролог*, horoscope~, zodiac]
- key: cinema
  labels: {uk: Кіно, en: Cinema, ru: Кино}
  aliases: [kino, фільми, серіали]
  match: [
    фільм~, кіно, кінопоказ~, кінотеатр~, кінофестивал~, кінопремі~, кінострічк~, Держкіно, серіал~, режисер*,
    режиссер*, мультфільм~, актор~, акторк~, актер~, актрис~, Netflix, film~, movie~, cinema,
  ]
- key: music
  labels: {uk: Музика, en: Music, ru: Музыка}
  aliases: [muzyka]
  match: [
    музик~, музиці, музичн~, музыкальн~, музикант*, співак~, співачк~, певиц~, певец, пісн~, пісень, песн~, альбом~,
    концерт~, гурт~, оркестр~, music*, singer~, album~, concert~,
  ]
- key: eurovision
  labels: {uk: Євробачення, en: Eurovision, ru: Евровидение}
  aliases: [evrovision]
  parent: music
  match: [Євробаченн~, Евровидени~, Eurovision]
- key: books
  labels: {uk: Книжки, en: Books, ru: Книги}
  aliases: [література, knyhy]
  match: [
    книг~, книжк*, книжок, книгарн~, письменни*, писател*, літератур*, видавництв~, поет, поета, поети, поетів,
    поэтов, поетес~, поезі~, бібліотек~, books, writer~, novelist~, literature, literary,
  ]
  except: [Книг~ рекордів, Книг~ рекордов, Червон~ книг~, Красн~ книг~, трудов~ книжк~]
- key: theater
  labels: {uk: Театр, en: Theater, ru: Театр}
  aliases: [teatr, theatre]
  match: [театр~, театральн~, вистав~, спектакл~, балет~, драмтеатр~, theater~, theatre~, ballet]
  except: [театр~ бойових, театр~ воєнних]
- key: art
  labels: {uk: Мистецтво і музеї, en: Art and museums, ru: Искусство и музеи}
  aliases: [мистецтво, искусство, музеї]
  match: [
    мистецтв~, мистецьк~, виставк~, выставк~, художник~, художниц~, музе*, галере~, скульпт*, живопис~,
    культурн~ спадщин~, museum~, artwork~, painter~, art,
  ]
  except: [оборонн~ виставк~, виставк~ озброєнь, виставк~ CES]
- key: football
  labels: {uk: Футбол, en: Football, ru: Футбол}
  aliases: [soccer]
  match: [
    футбол*, УЄФА, ФІФА, УПЛ, АПЛ, УАФ, Ліг~ чемпіонів, Лізі чемпіонів, Ліг~ націй, Лізі націй, Ліг~ конференцій,
    Ліг~ Європи, Прем'єр-ліг~, Ла Ліг~, Бундесліг~, півзахисник~, Шахтар, Динамо, Манчестер Сіті, Манчестер Юнайтед,
    ПСЖ, Мессі, Роналду, football*, soccer, UEFA, FIFA, Premier League, Champions League, Shakhtar,
  ]
- key: boxing
  labels: {uk: Бокс, en: Boxing, ru: Бокс}
  match: [бокс, боксу, боксі, боксер*, нокаут*, суперважк~, Усик~, WBC, WBA, WBO, IBF, boxing, boxer~, Usyk]
- key: tennis
  labels: {uk: Теніс, en: Tennis, ru: Теннис}
  match: [теніс*, теннис*, Світолін~, Вімблдон~, WTA, ATP, Australian Open, tennis, Wimbledon]
- key: basketball
  labels: {uk: Баскетбол, en: Basketball, ru: Баскетбол}
  match: [баскетбол*, НБА, NBA, basketball]
- key: hockey
  labels: {uk: Хокей, en: Hockey, ru: Хоккей}
  match: [хоке*, хокке*, НХЛ, NHL, hockey]
- key: biathlon
  labels: {uk: Біатлон, en: Biathlon, ru: Биатлон}
  match: [біатлон*, biathl*]
- key: athletics
  labels: {uk: Легка атлетика, en: Athletics, ru: Лёгкая атлетика}
  match: [легкоатлет*, легк~ атлети*, Магучіх, athletics]
- key: formula-1
  labels: {uk: Формула-1, en: Formula 1, ru: Формула-1}
  aliases: [f1]
  match: [Формул~ 1, Formula 1, Formula One]
- key: olympics
  labels: {uk: Олімпійські ігри, en: Olympics, ru: Олимпийские игры}
  aliases: [олімпіада, олимпиада]
  match: [Олімпіад~, олімпійськ~, паралімп*, МОК, НОК, Olympi*, Paralympi*, IOC]
  except: [олімпіад~ з, олимпиад~ по]
