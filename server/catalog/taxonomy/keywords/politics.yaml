# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: politics
strong: [
  # Ukrainian and Russian
  Верховн~ Рад~, нардеп*, народн~ депутат~, законопроєкт*, ЦВК, ЦИК, Офіс~ президента, ОП, Зеленськ*, Сибіг*, Сибиг*,
  Стефанчук*, Порошенк*, Тимошенко, Єрмак*, Арахамі*, Слуг~ народу, Слуг~ народа, фракці*, РНБО, СНБО,
  євроінтеграці*, вступ~ до ЄС, вступ~ України, вступлени~ в ЕС, членств~ України, мирн~ переговор*, мирн~ план~,
  мирн~ угод~, гаранті~ безпеки, гаранти~ безопасности, Банков~ вулиц~, переговорн~ кластер~,
  # English
  Zelensky*, Verkhovna Rada, Rada, Sybiha, Yermak, Poroshenko, President's Office, Presidential Office,
  Ukrainian parliament, Ukraine's parliament, Ukrainian lawmaker~, peace talks, peace plan, peace deal,
  security guarantees, EU accession, accession talks, EU membership, NABU, draft law, reshuffle,
  Servant of the People,
]
weak: [
  # Ukrainian and Russian
  Рад~, Кабмін*, уряд~, правительств~, президент~, прем'єр*, премьер*, міністр~, МЗС, МИД, депутат*, парламент*,
  парті~, вибор~, виборч*, избирател*, коаліці*, опозиці*, оппозици*, політи*, дипломат*, посол, посл~, переговор*,
  перемовин*, саміт~, саммит~, санкці*, відставк*, отставк*, призначи*, призначен*, назначи*, назначен*, звільни*,
  уволи*, указ~, закон~, конституці*, референдум*, реформ*, голосуван*, голосован*, проголосув*, проголосов*, НАБУ,
  САП, ВАКС, НАЗК, антикорупці*, антикоррупци*, генпрокурор*, обговори*, обсуди*, візит~, делегаці*, перемир'*,
  припинення вогню, прекращени~ огня, Умєров*, Буданов*, Свириденко, Шмигал*, Віткофф*, Уиткофф*, ратифік*,
  # English
  parliament*, lawmaker~, MP, MPs, bill, minister~, cabinet, government, president~, election~, vote~, party,
  coalition, opposition, politic*, diplomat*, ambassador~, negotiat*, talks, summit, sanction~, resign*, appoint*,
  dismiss*, decree, reform~, ceasefire, corruption, delegation, discuss*,
]
