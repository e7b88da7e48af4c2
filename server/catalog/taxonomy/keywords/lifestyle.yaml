# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: lifestyle
strong: [
  # Ukrainian and Russian
  рецепт~, приготува*, приготови*, готувати, страв~, блюд~, салат*, десерт*, пиріг, пирог~, торт~, печив*, випічк*,
  выпечк*, запікан*, запекан*, запечен*, суп~, борщ*, соус*, котлет*, млинц*, блин~, сирник*, закуск*, сніданок,
  сніданк*, завтрак*, вечер~ за, вечерю, ужин~, інгредієнт*, духовк*, сковор*, марину*, маринов*, кулінар*,
  шеф-кухар*, коктейл*, смачн*, вкусн*, гороскоп*, зодіак*, астролог*, таро, лайфхак*, манікюр*, макіяж*, зачіск*,
  прическ*, стрижк*, гардероб*, сукн~, плать~, вбранн*, модн~, мода, моди, стиліст*, парфум*, знаменитост*,
  селебріті, розлучен*, развод~, весілл*, свадьб*, заручин*, заручил*, помолвк*, кохан~, возлюбленн*, бойфренд*,
  Холостяк*, Кардаш*, Меган Маркл, принц~ Гаррі, принц~ Гарри, Міддлтон, принцес*, фотосесі*, фотосесси*, інтер'єр*,
  прибиранн*, уборк~, пранн*, стирк~, кімнатн~ рослин*, комнатн~ растени*, кросовер*, кроссовер*,
  # English
  recipe~, cook*, bake~, baking, dish*, salad~, dessert~, cake~, soup~, sauce~, pancake~, breakfast, dinner,
  ingredient~, oven, chef~, cocktail~, delicious, horoscope~, zodiac, astrolog*, life hack~, manicure, makeup,
  hairstyle~, wardrobe, outfit~, dress, dresses, fashion*, perfume~, celebrit*, divorce*, wedding~, boyfriend,
  girlfriend, Kardashian~, Meghan, Prince Harry, Princess, red carpet, skincare, houseplant~, decor, lifestyle,
  vacation~, dating,
]
weak: [
  # Ukrainian and Russian
  смак~, вкус~, кухн*, кухар*, повар*, ресторан*, їж~, еда, еды, м'яс*, курк~, куряч*, курин*, картопл*, картош*,
  картоф*, капуст*, гарбуз*, тыкв*, яблук*, яблок*, яйц*, яєць, сир, сиром, тіст~, овоч*, овощ*, кав~, кофе, чай,
  вино, вина, напій, напо~, шоколад*, зірк~, звезд~, шоу, блогер*, телеведуч*, ведуч~, ведущ~, співачк*, акторк*,
  модел~, дружин~, чоловіком, стосунк*, шлюб*, зізна*, признал*, річн~, образ~, тренд*, краса, краси, красот*,
  волосс*, подорож~, путешеств*, турист*, курорт*, відпочин*, отдых*, готел*, отел~, кіт, кота, коти, котів, кішк*,
  кошк*, собак*, порад~, секрет~, домашн*, подарун*, подарк*, Instagram,
  # English
  food, restaurant~, cuisine, kitchen, coffee, wine~, chocolate, chicken, star~, influencer~, blogger~,
  relationship~, marriage, trend~, beauty, travel*, tourist~, resort~, hotel~, cat~, dog~, pet~, tips, gift~,
  garden*, how to,
]
