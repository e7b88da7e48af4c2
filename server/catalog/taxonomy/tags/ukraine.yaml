# Oblasts and cities. A city adds its oblast through `parent`. docs/taxonomy.md describes the fields.
- key: cherkasy-oblast
  labels: {uk: Черкаська область, en: Cherkasy Oblast, ru: Черкасская область}
  aliases: [черкащина, cherkasy region]
  match: [черкаськ~, черкасск~, Черкащин~, Cherkasy Oblast~, Cherkasy region~]
- key: cherkasy
  labels: {uk: Черкаси, en: Cherkasy, ru: Черкассы}
  parent: cherkasy-oblast
  match: [Черкас~, Черкасс~, Cherkasy]
  except: [Cherkasy Oblast~, Cherkasy region~]
- key: chernihiv-oblast
  labels: {uk: Чернігівська область, en: Chernihiv Oblast, ru: Черниговская область}
  aliases: [чернігівщина, chernihiv region]
  match: [чернігівськ~, черниговск~, Чернігівщин~, Черниговщин~, Chernihiv Oblast~, Chernihiv region~]
- key: chernihiv
  labels: {uk: Чернігів, en: Chernihiv, ru: Чернигов}
  parent: chernihiv-oblast
  match: [Чернігів, Чернігов~, Chernihiv]
  except: [Chernihiv Oblast~, Chernihiv region~]
- key: chernivtsi-oblast
  labels: {uk: Чернівецька область, en: Chernivtsi Oblast, ru: Черновицкая область}
  aliases: [буковина, chernivtsi region]
  match: [чернівецьк~, черновицк~, Буковин~, Chernivtsi Oblast~, Chernivtsi region~, буковинськ~, Bukovyna]
- key: chernivtsi
  labels: {uk: Чернівці, en: Chernivtsi, ru: Черновцы}
  parent: chernivtsi-oblast
  match: [Чернівц~, Черновц~, Chernivtsi]
  except: [Chernivtsi Oblast~, Chernivtsi region~]
- key: dnipropetrovsk-oblast
  labels: {uk: Дніпропетровська область, en: Dnipropetrovsk Oblast, ru: Днепропетровская область}
  aliases: [дніпропетровщина, dnipropetrovsk region]
  match: [
    дніпропетровськ~, днепропетровск~, Дніпропетровщин~, Днепропетровщин~, Dnipropetrovsk Oblast~,
    Dnipropetrovsk region~,
  ]
- key: donetsk-oblast
  labels: {uk: Донецька область, en: Donetsk Oblast, ru: Донецкая область}
  aliases: [донеччина, donetsk region]
  match: [донецьк~, Донеччин~, Donetsk Oblast~, Donetsk region~]
- key: donetsk
  labels: {uk: Донецьк, en: Donetsk, ru: Донецк}
  parent: donetsk-oblast
  match: [Донецьк, Донецьку, Донецька, Донецке, Донецьком, Donetsk]
  except: [Donetsk Oblast~, Donetsk region~, Донецьк~ обл*]
- key: ivano-frankivsk-oblast
  labels: {uk: Івано-Франківська область, en: Ivano-Frankivsk Oblast, ru: Ивано-Франковская область}
  aliases: [прикарпаття, ivano-frankivsk region]
  match: [
    івано-франківськ~, ивано-франковск~, Прикарпатт~, Ivano-Frankivsk Oblast~, Ivano-Frankivsk region~, Прикарпать~,
    Франківщин~,
  ]
- key: ivano-frankivsk
  labels: {uk: Івано-Франківськ, en: Ivano-Frankivsk, ru: Ивано-Франковск}
  parent: ivano-frankivsk-oblast
  match: [Франківськ, Франківську, Франківська, Франковск, Франковске, Франковска, Ivano-Frankivsk]
  except: [Ivano-Frankivsk Oblast~, Ivano-Frankivsk region~, Франківськ~ обл*]
- key: kharkiv-oblast
  labels: {uk: Харківська область, en: Kharkiv Oblast, ru: Харьковская область}
  aliases: [харківщина, kharkiv region]
  match: [харківськ~, харьковск~, Харківщин~, Харьковщин~, Kharkiv Oblast~, Kharkiv region~]
- key: kharkiv
  labels: {uk: Харків, en: Kharkiv, ru: Харьков}
  parent: kharkiv-oblast
  match: [Харків, Харков~, харків'ян*, харьковчан*, Kharkiv]
  except: [Kharkiv Oblast~, Kharkiv region~]
- key: kherson-oblast
  labels: {uk: Херсонська область, en: Kherson Oblast, ru: Херсонская область}
  aliases: [херсонщина, kherson region]
  match: [херсонськ~, Херсонщин~, Kherson Oblast~, Kherson region~]
- key: kherson
  labels: {uk: Херсон, en: Kherson, ru: Херсон}
  parent: kherson-oblast
  match: [Херсон~, херсонц~, Kherson]
  except: [Kherson Oblast~, Kherson region~]
- key: khmelnytskyi-oblast
  labels: {uk: Хмельницька область, en: Khmelnytskyi Oblast, ru: Хмельницкая область}
  aliases: [хмельниччина, khmelnytskyi region]
  match: [хмельницьк~, Хмельниччин~, Khmelnytskyi Oblast~, Khmelnytskyi region~]
  except: [Богдан~ Хмельницьк~]
- key: khmelnytskyi
  labels: {uk: Хмельницький, en: Khmelnytskyi, ru: Хмельницкий}
  aliases: [khmelnytskiy]
  parent: khmelnytskyi-oblast
  match: [Хмельницький, Хмельницькому, Хмельницького, Хмельницком, Khmelnytskyi]
  except: [Khmelnytskyi Oblast~, Khmelnytskyi region~, Богдан~ Хмельницьк~]
- key: kirovohrad-oblast
  labels: {uk: Кіровоградська область, en: Kirovohrad Oblast, ru: Кировоградская область}
  aliases: [кіровоградщина, kirovohrad region]
  match: [кіровоградськ~, Кіровоградщин~, Kirovohrad Oblast~, Kirovohrad region~]
- key: luhansk-oblast
  labels: {uk: Луганська область, en: Luhansk Oblast, ru: Луганская область}
  aliases: [луганщина, luhansk region]
  match: [луганськ~, Луганщин~, Luhansk Oblast~, Luhansk region~]
- key: luhansk
  labels: {uk: Луганськ, en: Luhansk, ru: Луганск}
  parent: luhansk-oblast
  match: [Луганськ, Луганську, Луганська, Луганске, Luhansk]
  except: [Luhansk Oblast~, Luhansk region~, Луганськ~ обл*]
- key: lviv-oblast
  labels: {uk: Львівська область, en: Lviv Oblast, ru: Львовская область}
  aliases: [львівщина, lviv region]
  match: [львівськ~, львовск~, Львівщин~, Львовщин~, Lviv Oblast~, Lviv region~]
- key: lviv
  labels: {uk: Львів, en: Lviv, ru: Львов}
  parent: lviv-oblast
  match: [Львів, Львов~, львів'ян*, Lviv]
  except: [Lviv Oblast~, Lviv region~]
- key: mykolaiv-oblast
  labels: {uk: Миколаївська область, en: Mykolaiv Oblast, ru: Николаевская область}
  aliases: [миколаївщина, mykolaiv region]
  match: [миколаївськ~, николаевск~, Миколаївщин~, Николаевщин~, Mykolaiv Oblast~, Mykolaiv region~]
- key: mykolaiv
  labels: {uk: Миколаїв, en: Mykolaiv, ru: Николаев}
  parent: mykolaiv-oblast
  match: [Миколаїв, Миколаєв~, Николаев~, Mykolaiv]
  except: [Mykolaiv Oblast~, Mykolaiv region~]
- key: odesa-oblast
  labels: {uk: Одеська область, en: Odesa Oblast, ru: Одесская область}
  aliases: [одещина, odesa region]
  match: [одеськ~, одесск~, Одещин~, Odesa Oblast~, Odesa region~]
- key: odesa
  labels: {uk: Одеса, en: Odesa, ru: Одесса}
  aliases: [odessa]
  parent: odesa-oblast
  match: [Одес~, Одесс~, одесит*, одессит*, Odessa, Odesa]
  except: [Odesa Oblast~, Odesa region~]
- key: poltava-oblast
  labels: {uk: Полтавська область, en: Poltava Oblast, ru: Полтавская область}
  aliases: [полтавщина, poltava region]
  match: [полтавськ~, Полтавщин~, Poltava Oblast~, Poltava region~]
- key: poltava
  labels: {uk: Полтава, en: Poltava, ru: Полтава}
  parent: poltava-oblast
  match: [Полтав~, Poltava]
  except: [Poltava Oblast~, Poltava region~]
- key: rivne-oblast
  labels: {uk: Рівненська область, en: Rivne Oblast, ru: Ровенская область}
  aliases: [рівненщина, rivne region]
  match: [рівненськ~, ровенск~, Рівненщин~, Rivne Oblast~, Rivne region~]
- key: rivne
  labels: {uk: Рівне, en: Rivne, ru: Ровно}
  parent: rivne-oblast
  match: [Рівне!, Рівному, Рівного, в Ровно, из Ровно, Rivne]
  except: [Rivne Oblast~, Rivne region~]
- key: sumy-oblast
  labels: {uk: Сумська область, en: Sumy Oblast, ru: Сумская область}
  aliases: [сумщина, sumy region]
  match: [сумськ~, Сумщин~, Sumy Oblast~, Sumy region~]
- key: sumy
  labels: {uk: Суми, en: Sumy, ru: Сумы}
  parent: sumy-oblast
  match: [Сумах, Сумам, Сумами, Сум, на Суми, атакували Суми, атакувала Суми, атаковали Сумы, обстріляли Суми, Sumy]
  except: [Sumy Oblast~, Sumy region~]
- key: ternopil-oblast
  labels: {uk: Тернопільська область, en: Ternopil Oblast, ru: Тернопольская область}
  aliases: [тернопільщина, ternopil region]
  match: [тернопільськ~, тернопольск~, Тернопільщин~, Ternopil Oblast~, Ternopil region~]
- key: ternopil
  labels: {uk: Тернопіль, en: Ternopil, ru: Тернополь}
  parent: ternopil-oblast
  match: [Тернопіль, Тернопол~, Ternopil]
  except: [Ternopil Oblast~, Ternopil region~]
- key: vinnytsia-oblast
  labels: {uk: Вінницька область, en: Vinnytsia Oblast, ru: Винницкая область}
  aliases: [вінниччина, vinnytsia region]
  match: [вінницьк~, Вінниччин~, Vinnytsia Oblast~, Vinnytsia region~]
- key: vinnytsia
  labels: {uk: Вінниця, en: Vinnytsia, ru: Винница}
  parent: vinnytsia-oblast
  match: [Вінниц~, Vinnytsia]
  except: [Vinnytsia Oblast~, Vinnytsia region~]
- key: volyn-oblast
  labels: {uk: Волинська область, en: Volyn Oblast, ru: Волынская область}
  aliases: [волинь, volyn region]
  match: [волинськ~, Volyn Oblast~, Volyn region~, Волин~, Volyn]
- key: zakarpattia-oblast
  labels: {uk: Закарпатська область, en: Zakarpattia Oblast, ru: Закарпатская область}
  aliases: [закарпаття, zakarpattia region]
  match: [закарпатськ~, Закарпатт~, Zakarpattia Oblast~, Zakarpattia region~, Закарпать~, Zakarpattia, Transcarpathia]
- key: zaporizhzhia-oblast
  labels: {uk: Запорізька область, en: Zaporizhzhia Oblast, ru: Запорожская область}
  aliases: [zaporizhzhia region]
  match: [запорізьк~, запорожск~, Zaporizhzhia Oblast~, Zaporizhzhia region~]
- key: zaporizhzhia
  labels: {uk: Запоріжжя, en: Zaporizhzhia, ru: Запорожье}
  parent: zaporizhzhia-oblast
  match: [Запоріжж~, Запорож~, Zaporizhzhia]
  except: [Zaporizhzhia Oblast~, Zaporizhzhia region~]
- key: zhytomyr-oblast
  labels: {uk: Житомирська область, en: Zhytomyr Oblast, ru: Житомирская область}
  aliases: [житомирщина, zhytomyr region]
  match: [житомирськ~, Житомирщин~, Zhytomyr Oblast~, Zhytomyr region~]
- key: zhytomyr
  labels: {uk: Житомир, en: Zhytomyr, ru: Житомир}
  parent: zhytomyr-oblast
  match: [Житомир~, Zhytomyr]
  except: [Zhytomyr Oblast~, Zhytomyr region~]
- key: kyiv-oblast
  labels: {uk: Київська область, en: Kyiv Oblast, ru: Киевская область}
  aliases: [київщина, kyiv region]
  match: [Київщин~, Киевщин~, київськ~ обл*, киевск~ обл*, Київськ~ ОВА, Kyiv Oblast, Kyiv region]
- key: kyiv
  labels: {uk: Київ, en: Kyiv, ru: Киев}
  aliases: [kiev, kyyiv]
  match: [Київ, Києв~, київськ~, киевск~, киян*, киевлян*, КМДА, КМВА, КГГА, Київрад~, Київтеплоенерго, Kyiv, Kiev]
  except: [
    київськ~ обл*, киевск~ обл*, Київськ~ ОВА, київським часом, киевскому времени, Kyiv Oblast, Kyiv region,
    Kyiv time, Kyiv Independent, Kyiv Post,
  ]
- key: crimea
  labels: {uk: Крим, en: Crimea, ru: Крым}
  aliases: [krym]
  match: [
    Крим!, Крым!, Криму, Кримом, Крыма, Крыме, кримськ~, кримськотатарськ~, Сімферопол~, Керч~, керченськ~, Crimea,
    Crimean, Kerch,
  ]
- key: sevastopol
  labels: {uk: Севастополь, en: Sevastopol, ru: Севастополь}
  parent: crimea
  match: [Севастопол~, Sevastopol]
- key: donbas
  labels: {uk: Донбас, en: Donbas, ru: Донбасс}
  match: [Донбас~, Донбасс~, Donbas, Donbass]
- key: dnipro
  labels: {uk: Дніпро, en: Dnipro, ru: Днепр}
  parent: dnipropetrovsk-oblast
  match: [Дніпр~, Днепр~, Dnipro]
  except: [
    річ* Дніпр~, рек~ Днепр~, берег~ Дніпра, березі Дніпра, берег~ Днепра, через Дніпро, через Днепр, Dnipro River,
  ]
- key: kropyvnytskyi
  labels: {uk: Кропивницький, en: Kropyvnytskyi, ru: Кропивницкий}
  aliases: [kropyvnytskiy]
  parent: kirovohrad-oblast
  match: [Кропивницьк~, Kropyvnytskyi]
- key: lutsk
  labels: {uk: Луцьк, en: Lutsk, ru: Луцк}
  parent: volyn-oblast
  match: [Луцьк~, Lutsk]
- key: uzhhorod
  labels: {uk: Ужгород, en: Uzhhorod, ru: Ужгород}
  parent: zakarpattia-oblast
  match: [Ужгород~, Uzhhorod]
- key: kryvyi-rih
  labels: {uk: Кривий Ріг, en: Kryvyi Rih, ru: Кривой Рог}
  parent: dnipropetrovsk-oblast
  match: [Крив~ Ріг, Крив~ Рог~, Крив~ Розі, криворізьк~, Kryvyi Rih]
- key: nikopol
  labels: {uk: Нікополь, en: Nikopol, ru: Никополь}
  parent: dnipropetrovsk-oblast
  match: [Нікопол*, Nikopol]
- key: pavlohrad
  labels: {uk: Павлоград, en: Pavlohrad, ru: Павлоград}
  parent: dnipropetrovsk-oblast
  match: [Павлоград*, Pavlohrad]
- key: mariupol
  labels: {uk: Маріуполь, en: Mariupol, ru: Мариуполь}
  parent: donetsk-oblast
  match: [Маріупол*, Mariupol]
- key: kramatorsk
  labels: {uk: Краматорськ, en: Kramatorsk, ru: Краматорск}
  parent: donetsk-oblast
  match: [Краматорськ~, Kramatorsk]
- key: sloviansk
  labels: {uk: Слов’янськ, en: Sloviansk, ru: Славянск}
  parent: donetsk-oblast
  match: [Слов'янськ, Слов'янську, Слов'янська, Славянск, Славянске, Славянска, Sloviansk]
  except: [Славянск~ на Кубани, Слов'янськ~ на Кубані]
- key: pokrovsk
  labels: {uk: Покровськ, en: Pokrovsk, ru: Покровск}
  parent: donetsk-oblast
  match: [Покровськ, Покровську, Покровська, Покровськом, Покровськ~ напрям*, Покровск~ направлени~, Pokrovsk]
- key: kupiansk
  labels: {uk: Куп’янськ, en: Kupiansk, ru: Купянск}
  parent: kharkiv-oblast
  match: [Куп'янськ~, Kupiansk]
- key: kremenchuk
  labels: {uk: Кременчук, en: Kremenchuk, ru: Кременчуг}
  parent: poltava-oblast
  match: [Кременчук~, Кременчуці, Кременчуг~, Kremenchuk]
- key: melitopol
  labels: {uk: Мелітополь, en: Melitopol, ru: Мелитополь}
  parent: zaporizhzhia-oblast
  match: [Мелітопол*, Melitopol]
- key: izmail
  labels: {uk: Ізмаїл, en: Izmail, ru: Измаил}
  parent: odesa-oblast
  match: [Ізмаїл~, ізмаїльськ~, Izmail]
- key: bila-tserkva
  labels: {uk: Біла Церква, en: Bila Tserkva, ru: Белая Церковь}
  parent: kyiv-oblast
  match: [Біл~ Церкв~, Бел~ Церк*, Bila Tserkva]
- key: bucha
  labels: {uk: Буча, en: Bucha, ru: Буча}
  parent: kyiv-oblast
  match: [Буч~, бучанськ~, Bucha]
- key: chornobyl
  labels: {uk: Чорнобиль, en: Chornobyl, ru: Чернобыль}
  aliases: [чаес, chernobyl]
  match: [Чорнобил*, Чернобыл*, ЧАЕС, Chornobyl, Chernobyl]
- key: carpathians
  labels: {uk: Карпати, en: Carpathians, ru: Карпаты}
  match: [Карпатах, Карпатами, Карпат, у Карпати, Говерл~, Буковел~, Carpathian~]
- key: black-sea
  labels: {uk: Чорне море, en: Black Sea, ru: Чёрное море}
  aliases: [черное море]
  match: [Чорн~ мор~, Черн~ мор~, Чорноморськ~ флот~, Черноморск~ флот~, Black Sea]
