# Institutions, companies and heads of state. docs/taxonomy.md describes the fields.
- key: eu
  labels: {uk: Європейський Союз, en: European Union, ru: Европейский союз}
  aliases: [єс, ес, євросоюз, евросоюз]
  match: [
    ЄС, Євросоюз~, Європейськ~ союз~, Єврокомісі~, Еврокомисси~, Європейськ~ комісі~, Європарламент~,
    Європейськ~ парламент~, Євроради, євроінтеграці*, Ляєн, Ляйен, Каллас, EU, European Union, European Commission,
    European Parliament,
  ]
- key: nato
  labels: {uk: НАТО, en: NATO, ru: НАТО}
  match: [НАТО, Північноатлантичн~ альянс~, Рютте, NATO, Nato]
- key: un
  labels: {uk: ООН, en: United Nations, ru: ООН}
  match: [ООН, Радбез~, ЮНІСЕФ, UN, United Nations, UNICEF]
- key: unesco
  labels: {uk: ЮНЕСКО, en: UNESCO, ru: ЮНЕСКО}
  match: [ЮНЕСКО, UNESCO]
- key: imf
  labels: {uk: МВФ, en: IMF, ru: МВФ}
  match: [МВФ, Міжнародн~ валютн~ фонд~, Международн~ валютн~ фонд~, IMF, International Monetary Fund]
- key: iaea
  labels: {uk: МАГАТЕ, en: IAEA, ru: МАГАТЭ}
  match: [МАГАТЕ, IAEA]
- key: g7
  labels: {uk: Велика сімка, en: G7, ru: Большая семёрка}
  match: [G7, Велик~ сімк~, Больш~ семерк~]
- key: verkhovna-rada
  labels: {uk: Верховна Рада, en: Verkhovna Rada, ru: Верховная Рада}
  aliases: [рада, вру]
  match: [
    Верховн~ Рад~, Рада, Ради, Раду, Раде, Радою, ВРУ, нардеп*, народн~ депутат~, Rada, Ukrainian parliament,
    Ukraine's parliament,
  ]
  except: [
    Рад~ ЄС, Рад~ Європ*, Рад~ безпеки, Рад~ національної, Рад~ миру, Рад~ міністрів, Рад~ федерації,
    Рад~ директорів, Рад~ керуючих, Рад~ Україна, Рад~ НБУ, Рад~ оборони, Рад~ суддів, Європейськ~ Рад~, Ради чего,
    Ради того, Ради этого,
  ]
- key: government
  labels: {uk: Уряд України, en: Government of Ukraine, ru: Правительство Украины}
  aliases: [уряд, кабмін, кабмин, кабінет міністрів]
  match: [
    Кабмін~, Кабінет~ міністрів, Кабинет~ министров, уряд~ України, правительств~ Украины, український уряд,
    Уряд схвалив, Уряд ухвалив, Уряд затвердив, Уряд виділив, Уряд спрямував, Уряд дозволив, Уряд розширив,
    Уряд призначив, Уряд запускає, Уряд оновив, Cabinet of Ministers, Ukrainian government, Ukraine's government,
  ]
- key: presidential-office
  labels: {uk: Офіс президента, en: Presidential Office, ru: Офис президента}
  aliases: [оп]
  match: [Офіс~ президента, ОП, Банковій, Presidential Office, President's Office, Office of the President]
- key: armed-forces
  labels: {uk: ЗСУ, en: Armed Forces of Ukraine, ru: ВСУ}
  aliases: [збройні сили україни, сили оборони]
  match: [
    ЗСУ, ВСУ, Збройн~ сил~ України, Сил~ оборони, Сил~ обороны, ДШВ, ССО, Нацгварді~, Сил~ безпілотних систем,
    українськ~ військов~, украинск~ военн~, Ukrainian forces, Ukrainian troops, Ukrainian army,
    Ukraine's Armed Forces, Armed Forces of Ukraine,
  ]
- key: general-staff
  labels: {uk: Генштаб, en: General Staff, ru: Генштаб}
  aliases: [генштаб зсу, генеральний штаб зсу]
  match: [Генштаб~, Генеральн~ штаб~, General Staff]
- key: defense-ministry
  labels: {uk: Міноборони, en: Defense Ministry, ru: Минобороны}
  aliases: [міністерство оборони]
  match: [Міноборони, Минобороны, Міністерств~ оборони України, Defense Ministry, Defence Ministry]
  except: [
    Міноборони рф, Міноборони росі*, Минобороны росси*, Минобороны рф, Міноборони США, Міноборони Британії,
    Міноборони Великої, Міноборони Польщі, Міноборони Німеччини, Міноборони Румунії, Міноборони Білорусі,
    Минобороны США, Минобороны Великобритании, Russian Defense Ministry, Russian Defence Ministry,
    Russia's Defense Ministry,
  ]
- key: foreign-ministry
  labels: {uk: МЗС, en: Foreign Ministry, ru: МИД}
  match: [МЗС України, МИД Украины, Сибіг~, Сибізі, Sybiha, Ukraine's Foreign Ministry]
- key: sbu
  labels: {uk: СБУ, en: Security Service of Ukraine, ru: СБУ}
  aliases: [служба безпеки україни]
  match: [СБУ, Служб~ безпеки України, SBU, Security Service of Ukraine]
- key: hur
  labels: {uk: ГУР, en: Defense Intelligence, ru: ГУР}
  match: [ГУР, Головн~ управлінн~ розвідки, HUR, Ukraine's military intelligence, Defence Intelligence of Ukraine]
- key: nabu
  labels: {uk: НАБУ і САП, en: NABU and SAPO, ru: НАБУ и САП}
  aliases: [набу, сап]
  match: [НАБУ, САП, NABU, SAPO]
- key: dbr
  labels: {uk: ДБР, en: State Bureau of Investigation, ru: ГБР}
  match: [ДБР, ГБР, бюро розслідувань, State Bureau of Investigation]
- key: prosecutors
  labels: {uk: Прокуратура, en: Prosecutors, ru: Прокуратура}
  match: [прокуратур~, прокурор~, генпрокур*, ОГП, prosecutor~]
- key: police
  labels: {uk: Поліція, en: Police, ru: Полиция}
  aliases: [нацполіція]
  match: [поліці~, поліцейськ~, полицейск~, нацполіці~, правоохоронц~, правоохранител~, патрульні, police]
- key: emergency-service
  labels: {uk: ДСНС, en: State Emergency Service, ru: ГСЧС}
  aliases: [рятувальники]
  match: [ДСНС, ГСЧС, рятувальник~, спасател~, State Emergency Service, rescuers]
- key: nbu
  labels: {uk: Нацбанк, en: National Bank of Ukraine, ru: Нацбанк}
  aliases: [нбу, національний банк]
  match: [НБУ, Нацбанк~, Національн~ банк~ України, NBU, National Bank of Ukraine]
- key: ukrzaliznytsia
  labels: {uk: Укрзалізниця, en: Ukrainian Railways, ru: Укрзализныця}
  aliases: [уз]
  match: [Укрзалізниц~, УЗ, Ukrzaliznytsia, Ukrainian Railways]
- key: naftogaz
  labels: {uk: Нафтогаз, en: Naftogaz, ru: Нафтогаз}
  match: [Нафтогаз~, Укрнафт~, Naftogaz]
- key: ukrenergo
  labels: {uk: Укренерго, en: Ukrenergo, ru: Укрэнерго}
  aliases: ['нек "укренерго"']
  match: [Укренерго, Ukrenergo]
- key: zelensky
  labels: {uk: Володимир Зеленський, en: Volodymyr Zelensky, ru: Владимир Зеленский}
  aliases: [зеленський, зеленский, zelenskyy]
  match: [Зеленський, Зеленського, Зеленському, Зеленським, Зеленском, Zelensky, Zelenskyy, Zelenskiy]
- key: trump
  labels: {uk: Дональд Трамп, en: Donald Trump, ru: Дональд Трамп}
  aliases: [трамп]
  match: [Трамп~, Trump]
- key: putin
  labels: {uk: Володимир Путін, en: Vladimir Putin, ru: Владимир Путин}
  aliases: [путін, путин]
  match: [путін~, Putin]
- key: musk
  labels: {uk: Ілон Маск, en: Elon Musk, ru: Илон Маск}
  aliases: [маск]
  match: [Маск, Маском, Ілон~ Маск~, Musk]
