# Recurring topics of the war. docs/taxonomy.md describes the fields.
- key: shelling
  labels: {uk: Обстріли, en: Russian attacks, ru: Обстрелы}
  aliases: [обстріл, обстрел, shelling, російська атака, ворожа атака, російські обстріли]
  match: [
    обстріл*, обстрел*, авіаудар~, авіабомб~, КАБ~, ракетн~ удар~, масован~ атак~, массированн~ атак~,
    масован~ удар~, російськ~ атак~, российск~ атак~, російськ~ удар~, российск~ удар~, ворож~ атак~, ворож~ удар~,
    атак~ рф, атаці рф, удар~ рф, атак~ росії, удар~ росії, атак~ росіян, росіяни атакували, росіяни вдарили,
    россияне атаковали, россияне ударили, рф атакувал~, рф вдарил~, росія атакувала, росія вдарила, Россия атаковала,
    війська атакували, ворог атакував, ворог вдарив, окупанти атакували, окупанти вдарили, завдал~ удар*,
    завдав удар*, shelling, shelled, forces shell, Russian forces attack*, glide bomb~, Russian attack~,
    Russian strike~, Russia attacks, Russia strikes, Russians attack*, Russians strike, Russians hit,
  ]
- key: air-raid
  labels: {uk: Повітряна тривога, en: Air raid alert, ru: Воздушная тревога}
  aliases: [тривога, тревога]
  match: [
    повітрян~ тривог~, воздушн~ тревог~, відбій тривоги, отбой тревоги, оголосили тривогу, під час тривог~,
    air raid~, air alert~,
  ]
- key: air-defense
  labels: {uk: ППО, en: Air defense, ru: ПВО}
  aliases: [протиповітряна оборона, air defence]
  match: [ППО, ПВО, протиповітрян~, противовоздушн~, ЗРК, Patriot, NASAMS, IRIS-T, air defense~, air defence~]
- key: drones
  labels: {uk: Дрони, en: Drones, ru: Дроны}
  aliases: [бпла, безпілотники, беспилотники, шахеди]
  match: [дрон~, дронов~, безпілотник~, беспилотник~, бпла, шахед~, FPV, drone~, Shahed~, UAV, UAVs]
- key: missiles
  labels: {uk: Ракети, en: Missiles, ru: Ракеты}
  aliases: [балістика]
  match: [ракет~, ракетн~, балістик~, балістичн~, баллистик~, баллистическ~, Іскандер~, ATACMS, Tomahawk, missile~]
  except: [ракет~ носі~, ракет~ носител~, ракет~ Starship, ракет~ Falcon, ракет~ SpaceX]
- key: front-line
  labels: {uk: Фронт, en: Front line, ru: Фронт}
  aliases: [ситуація на фронті, frontline]
  match: [
    фронт~, передовій, передовую, боєзіткнен*, бойов~ зіткнен*, боестолкновен*, контрнаступ*, DeepState, ISW,
    frontline, front line~, battlefield, combat clashes,
  ]
  except: [атмосферн~ фронт~, холодн~ фронт~, тепл~ фронт~]
- key: russian-losses
  labels: {uk: Втрати Росії, en: Russian losses, ru: Потери России}
  aliases: [втрати ворога, втрати рф]
  match: [
    втрат~ ворога, втрат~ рф, втрат~ росі*, втрат~ окупантів, втрат~ противника, втрат~ армії рф, потер~ врага,
    потер~ рф, потер~ росси*, Russian losses, war casualty toll, Russia loses, Russia has lost,
  ]
- key: weapons
  labels: {uk: Зброя, en: Weapons, ru: Оружие}
  aliases: [озброєння]
  match: [
    зброя, зброї, зброю, зброєю, озброєнн~, оружи~, вооружени~, боєприпас~, снаряд~, винищувач~, истребител~,
    бронетехнік~, ОПК, оборонпром*, F-16, Gripen, HIMARS, weapon~, ammunition, fighter jet~,
  ]
- key: military
  labels: {uk: Військові, en: Service members, ru: Военные}
  aliases: [військо, армія]
  match: [
    військовослужбов*, военнослужащ*, військовий, військового, військові, військових, військовим, бійц~, боєць,
    бригад~, батальйон~, воїн, воїна, воїнів, воїни, захисник~ України, СЗЧ, soldier~, servicemen, brigade~,
  ]
  except: [аварійн~ бригад~, ремонтн~ бригад~, бригад~ швидкої]
- key: aid-to-ukraine
  labels: {uk: Допомога Україні, en: Aid to Ukraine, ru: Помощь Украине}
  aliases: [військова допомога]
  match: [
    допомог~ Україні, допомог~ для України, помощ~ Украине, військов~ допомог~, военн~ помощ~, пакет~ допомоги,
    підтримк~ України, поддержк~ Украины, Рамштайн~, PURL, military aid, aid to Ukraine, aid for Ukraine,
    aid package~, support for Ukraine,
  ]
- key: mobilization
  labels: {uk: Мобілізація, en: Mobilization, ru: Мобилизация}
  aliases: [тцк, тцк та сп]
  match: [
    мобілізаці*, мобілізован*, ТЦК, військкомат~, военкомат~, військовозобов'язан~, военнообязанн~, ухилянт~,
    уклонист~, повістк~, ВЛК, військов~ облік~, відстрочк~ від, бронюванн~ працівників, mobiliz*, mobilis*,
    conscript*, enlistment,
  ]
- key: prisoners-of-war
  labels: {uk: Полонені, en: Prisoners of war, ru: Пленные}
  aliases: [полон, обмін полоненими]
  match: [
    полон~, полонен~, військовополонен~, плен~, пленн~, военнопленн~, prisoner~ of war, POW, POWs, captivity,
    prisoner exchange~, prisoner swap~,
  ]
- key: occupation
  labels: {uk: Окупація, en: Occupation, ru: Оккупация}
  aliases: [в окупації, тимчасово окуповані]
  match: [окупаці*, окупован*, оккупаци*, оккупирован*, ТОТ, occupied, Russian occupation]
- key: war-crimes
  labels: {uk: Воєнні злочини, en: War crimes, ru: Военные преступления}
  aliases: [воєнні злочини рф]
  match: [воєнн~ злочин~, военн~ преступлени~, спецтрибунал~, war crime~]
- key: evacuation
  labels: {uk: Евакуація, en: Evacuation, ru: Эвакуация}
  match: [евакуаці*, евакуюва*, евакуйова*, эвакуирова*, evacuat*]
- key: shelters
  labels: {uk: Укриття, en: Shelters, ru: Укрытия}
  match: [укритт~, укрыти~, бомбосховищ~, бомбоубежищ~, bomb shelter~]
- key: demining
  labels: {uk: Розмінування, en: Demining, ru: Разминирование}
  match: [розмінуванн~, разминировани~, сапер~, demining, landmine~]
- key: veterans
  labels: {uk: Ветерани, en: Veterans, ru: Ветераны}
  match: [ветеран*, Мінветеран*, veteran~]
- key: refugees
  labels: {uk: Біженці та ВПО, en: Refugees and IDPs, ru: Беженцы и ВПЛ}
  aliases: [біженці, впо, переселенці, беженцы]
  match: [
    біженц~, біженець, беженц~, ВПО, переселенц~, переселенець, переселенк~, внутрішньо переміщен~,
    тимчасов~ захист~, refugee~, displaced, IDPs,
  ]
- key: peace-talks
  labels: {uk: Мирні переговори, en: Peace talks, ru: Мирные переговоры}
  aliases: [перемир'я, перемирие]
  match: [
    мирн~ переговор~, мирн~ перемовин~, мирн~ план~, мирн~ угод~, мирн~ соглашени~, мирн~ процес*,
    мирн~ врегулюванн~, перемир'я*, перемири~, припиненн~ вогню, прекращени~ огня, завершенн~ війни,
    закінченн~ війни, гаранті~ безпеки, Віткофф~, Уиткофф~, peace talks, peace plan~, peace deal~, ceasefire, truce,
    security guarantees,
  ]
- key: sanctions
  labels: {uk: Санкції, en: Sanctions, ru: Санкции}
  match: [санкці*, підсанкційн~, тіньов~ флот~, тенев~ флот~, sanction*, shadow fleet]
  except: [санкці~ статт~, санкци~ стать~, санкці~ інкримінован~]
- key: treason
  labels: {uk: Держзрада і шпигунство, en: Treason and espionage, ru: Госизмена и шпионаж}
  aliases: [державна зрада, колаборанти, колабораціонізм]
  match: [
    держзрад~, державн~ зрад~, госизмен~, колабора*, коллабора*, шпигун*, шпион*, коригувальник~, агент~ фсб,
    агент~ рф, російськ~ агент~, treason, espionage, spy, spying, collaborator~,
  ]
- key: reconstruction
  labels: {uk: Відбудова, en: Reconstruction, ru: Восстановление}
  aliases: [відбудова україни]
  match: [відбудов*, відбудув*, єВідновленн~, відновленн~ України, восстановлени~ Украины, reconstruction]
