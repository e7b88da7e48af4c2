# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: war
strong: [
  # Ukrainian and Russian
  обстріл*, обстрел*, окупант*, оккупант*, загарбник*, захватчик*, Генштаб*, Генеральн~ штаб~, ЗСУ, ВСУ,
  Сил~ оборони, Сил~ обороны, ППО, ПВО, шахед*, безпілотник~, беспилотник~, балістик*, баллистик*, балістичн*,
  баллистическ*, авіаудар*, авіабомб*, КАБ~, фронт~, боєзіткнен*, боестолкновен*, бойов~ зіткнен*, штурм*, артилері*,
  артиллери*, контрнаступ*, Повітрян~ сил~, Воздушн~ сил~, повітрян~ тривог~, воздушн~ тревог~, ДШВ, ССО, ГУР, СБС,
  бригад~, батальйон*, батальон*, ЗРК, РСЗВ, РСЗО, РЛС, Іскандер*, Кинджал~, ATACMS, HIMARS, ISW, DeepState, Сирськ*,
  Покровськ*, Куп'янськ*, Костянтинівк*, Константиновк*, Гуляйпол*, Вовчанськ*, Волчанск*, Бахмут*,
  військовополонен*, военнопленн*, лінії зіткнення, ворож~, вражеск~, втрат~ ворога, втрат~ росі*, потер~ росси*,
  росіяни атакували, росіяни вдарили, россияне атаковали, россияне ударили, РФ атакувал~, РФ вдарил~,
  Росія атакувала, Россия атаковала, російськ~ атак~, российск~ атак~, російськ~ удар~, российск~ удар~, атак~ РФ,
  удар~ РФ, російськ~ військ~, российск~ войск~, армі~ РФ, бойовик~, боевик~, АТО, ООС, Сил~ безпілотних,
  воєнн~ злочин~, военн~ преступлени~, обмін~ полонен*, обмен~ пленн*, з полону, из плена, СЗЧ, головнокомандувач*,
  главнокомандующ*, главком~, ворог атакував, ворог вдарив, враг атаковал, Пам'яті військового, Пам'яті захисника,
  Пам'яті солдата,
  # English
  shelling, shelled, airstrike~, air strike~, air raid~, air defense~, air defence~, Air Force, General Staff,
  frontline~, front line~, battlefield, Shahed~, ballistic, glide bomb~, guided bomb~, artillery, counteroffensive,
  invaders, occupiers, brigade~, battalion~, Russian forces, Russian troops, Russian army, Russian attack~,
  Russian strike~, Russian drone~, Russian missile~, Russians, Russia attack*, Russia strike~, Russia launch*,
  Russia hit~, Russia loses, Ukrainian forces, Ukrainian troops, Ukrainian drone~, Ukraine strike~, Armed Forces,
  Defense Forces, Defence Forces, drone attack~, drone strike~, missile attack~, missile strike~, prisoners of war,
  POW, POWs, Pokrovsk, Kupiansk, Kostiantynivka, Syrskyi, combat, enemy, HUR, UAV, UAVs,
]
weak: [
  # Ukrainian and Russian
  війн~, войн~, дрон~, удар~, вдари*, ударил*, атак*, взрыв*, ворог~, враг~, противник~, росіян*, россиян*, військ*,
  войск*, военн*, воєнн*, армі*, бійц*, боєць, бойц*, бойов*, боев*, бої, боїв, боях, сбил*, сбит*, знищ*, уничтож*,
  уразил*, уражен*, поранен*, ранен*, окупован*, оккупирован*, окупаці*, оккупаци*, полон~, плен~, збро*, оруж*,
  озброєн*, вооружен*, боєприпас*, снаряд*, танк~, НПЗ, нафтобаз*, нефтебаз*, ОВА, наступ~, наступлен*, напрямку,
  влучан*, попадани*, уламк*, обломк*, винищувач*, истребител*, перехоплюв*, Patriot, Міноборони, Минобороны,
  командир*, командув*, командов*, підрозділ*, подразделен*, оборон*, цивільн*, РЕБ, аеродром*, укритт*, збили,
  збила, збило, збито, збиття, ракет~, ракетн*, вибухи, БпЛА, БПЛА, FPV, позивн*, позывн*, піхот*, пехот*, розвідк~,
  разведк~, найман~, наемник*, вербу*, диверсі*, партизан*, мінування, розмінуван*, полк~, корпус~, ТОТ, прифронтов*,
  за добу, за сутки, постраждал*, пострадал*, Донеччин*, Херсон*, Запоріжж*, Сумщин*, Харківщин*, Нікопол*,
  Краматорськ*, Слов'янськ*, Бєлгород*, Курськ*, Брянськ*, захисник~, защитник~, загиблих, Нацгварді*, ВМС, флот~,
  Крим!, Крым!, Криму,
  # English
  war, drone~, missile~, strike~, struck, attack*, explosion~, troops, soldier~, military, army, weapon~, ammunition,
  occupied, occupation, offensive, assault~, killed, kills, injur*, wounded, civilian~, casualties, destroy*, downed,
  shot down, intercept*, refinery, refineries, commander~, clashes, invasion, captivity, defense, defence, Oblast,
]
