# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: sport
strong: [
  # Ukrainian and Russian
  спорт~, спортив*, спортсмен*, футбол*, футзал*, баскетбол*, волейбол*, гандбол*, хокей*, хоке~, хокеїст*, хокке*,
  теніс*, теннис*, бокс~, боксер*, біатлон*, легкоатлет*, атлет*, гімнаст*, фехтув*, фехтов*, дзюдо*, борець,
  борчин*, плавец*, плавчин*, пловец, шахіст*, шахов~, шахмат*, фігурист*, фристайл*, скелетон*, лижн*, веслув*,
  велогон*, регбі, снукер*, кіберспорт*, матч*, чемпіон*, турнір*, тренер*, збірн~, сборн~, Олімпіад*, олімпій*,
  паралімп*, дефлімп*, півфінал*, полуфинал*, чвертьфінал*, четвертьфинал*, плей-оф, плей-офф, гол, голи, голів,
  голом, голами, хет-трик*, пенальті, воротар*, вратар*, голкіпер*, форвард*, нападник~ збірної, півзахисник*,
  полузащитник*, хавбек*, вінгер*, бомбардир~, нокаут*, суперважк*, супертяж*, ракетк~, Ліг~ чемпіонів, Ліг~ націй,
  Ліг~ Європи, Ліг~ конференцій, Прем'єр-ліг~, Бундесліг*, Ла Ліг~, Євроліг*, Кубок, Кубк~, Гран-прі, Формул~ 1, УПЛ,
  АПЛ, УЄФА, ФІФА, УАФ, МОК, НОК, НБА, НХЛ, ЧС 2026, Динамо, Шахтар~, Шахтер~, Реал~, Барселон~, Ліверпул*,
  Манчестер*, Челсі, ПСЖ, Ювентус*, Усик~, Ф'юрі, Джошуа, Світолін*, Костюк, Ястремськ*, Магучіх, Мудрик*, Довбик*,
  Забарн*, Лунін*, Трубін*, Ребров*, Мессі, Роналду, Мбаппе, Холанд*, Ферстаппен*, Джокович*,
  # English
  sport~, sporting, football*, soccer, futsal, basketball, volleyball, handball, hockey, tennis, boxing, boxer~,
  biathl*, athlet*, gymnast*, fencer~, fencing, judo*, wrestl*, swimmer~, chess, skater~, skier~, rugby, cricket,
  golf*, snooker, match, matches, champion*, tournament~, coach*, national team, Olympi*, Paralympi*, semifinal~,
  semi-final~, quarterfinal~, quarter-final~, playoff~, play-off~, hat-trick, goalkeeper~, striker~, midfielder~,
  winger~, knockout, heavyweight, Premier League, Nations League, Europa League, Conference League, La Liga,
  Bundesliga, Serie A, World Cup, Grand Prix, Grand Slam, Formula 1, Wimbledon, UEFA, FIFA, IOC, NBA, NHL, NFL, UFC,
  MMA, WTA, ATP, WBC, WBA, WBO, IBF, Dynamo, Shakhtar, Real Madrid, Liverpool, Chelsea, Usyk, Svitolina, Kostyuk,
  Mahuchikh, Messi, Ronaldo,
]
weak: [
  # Ukrainian and Russian
  перемог~, переміг, перемогл*, побед*, здолал*, здолав, обігра*, обыгра*, розгроми*, разгроми*, поразк*, нічи~,
  внічию, ничь~, програв, програл*, проигра*, вигра*, выигра*, зігра*, сыгра*, забив, забил, фінал~, медал*, золото,
  срібло, бронз*, змаган*, соревнован*, поєдин*, поединок, поединк~, суперник*, суперниц*, соперни*, гравц*, гравець,
  игрок*, клуб~, команд~, ліг~, сезон~, стадіон*, трансфер*, титул*, реванш*, рахунк~, вболівальн*, уболівальн*,
  болельщик*, дискваліфік*, допінг*, кваліфікаці*, гонк~, гонщик*, спринт*, естафет*, ринг~, раунд~, тур, туру, турі,
  Арсенал~, Баварі*, Полісс*, Карпат~,
  # English
  win~, won, beat~, defeat*, victory, draw, goal~, score*, final~, medal*, gold, silver, bronze, bout, player~,
  club~, team~, league, season, stadium, transfer, title, rematch, fans, doping, qualif*, race, sprint, relay, Cup,
  Arsenal, Barcelona,
]
