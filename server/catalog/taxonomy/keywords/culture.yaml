# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: culture
strong: [
  # Ukrainian and Russian
  культур~, культурн*, Мінкульт*, мистец*, мистецьк*, митц*, митець, мисткин*, искусство, искусства, фільм*, кіно*,
  серіал*, режисер*, режиссер*, трейлер*, екранізаці*, сиквел*, мультфільм*, анімаці*, документалк*, Оскар~, Греммі,
  Грэмми, Еммі, Каннськ*, Берлінале, бієнале, биеннале, фестивал*, театр*, вистав~, спектакл*, балет*, опера, опери,
  оперн*, оркестр*, філармоні*, композитор*, диригент*, дирижер*, музик*, музичн*, альбом*, сингл~, кліп~, концерт*,
  гурт~, Євробаченн*, Евровидени*, нацвідбір, нацвідбор*, музе*, галере*, виставк*, выставк*, художни*, живопис*,
  скульпт*, письменни*, писател*, поет~, поетес*, поетк*, поезі*, літератур*, книг~, книжк*, книжок, книгарн*,
  видавни*, издательств*, бібліотек*, Букер*, ЮНЕСКО, спадщин*, наследи*, реставр*, Держкіно,
  # English
  cultur*, art, arts, artist~, artwork~, film, films, filmmaker~, movie~, cinema*, trailer, sequel, documentary,
  box office, Oscar~, Grammy~, Emmy~, Cannes, Berlinale, Biennale, festival~, theater~, theatre~, ballet, opera,
  orchestra~, composer~, music*, album~, concert~, Eurovision, museum~, gallery, exhibition~, painter~, painting~,
  sculpt*, writer~, novel, novels, novelist~, poet*, literature, literary, book~, library, Booker, UNESCO, heritage,
  Netflix, HBO, Disney, Marvel, premiere~,
]
weak: [
  # Ukrainian and Russian
  актор*, акторк*, актер*, актрис*, співак*, співач*, певец, певиц*, пісн*, пісень, песн*, прем'єра, прем'єру,
  прем'єри, стрічк~, прокат~, роман, роману, премі~, лауреат*, номіна*, картин~, архітект*, пам'ятк*, переклад*,
  творч*, сцен~, роль, ролі, зйомк*, съемк*, глядач*, зрител*, артист*, Голлівуд*, фотограф*, історик*, жанр*, трек~,
  # English
  actor~, actress*, singer~, song~, band, director, series, award~, prize, nominat*, architect*, author~, Hollywood,
  photographer~, historian~, Spotify,
]
