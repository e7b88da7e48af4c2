# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: technology
strong: [
  # Ukrainian and Russian
  штучн~ інтелект~, искусственн~ интеллект~, ШІ, ИИ, нейромереж*, нейросет*, чат-бот*, чатбот*, смартфон*, ноутбук*,
  планшет*, гаджет*, процесор*, процессор*, відеокарт*, чип~, напівпровідник*, полупроводник*, комп'ютер*, квантов*,
  кібер*, хакер*, програмн~ забезпечен*, операційн~ систем~, браузер*, месенджер*, мессенджер*, відеогр*, відеоігр*,
  відеоігор, геймер*, стартап*, робот-гуманоїд*, гуманоїд*, робототехн*, астроном*, астронавт*, астероїд*, галактик*,
  телескоп*, екзопланет*, планет~, комет~, метеор*, космос~, косміч*, орбіт*, Марс~, Юпітер*, Сатурн*, Всесвіт~,
  Вселенн*, чорн~ дір~, черн~ дыр~, МКС, археолог*, палеонтолог*, динозавр*, скам'яніл*, окаменел*, неандертал*,
  фізик~, Київстар*, Киевстар*, мобільн~ оператор~, телеком*, Мінцифр*, дата-центр*, навушник*, наушник*, Starlink,
  Vodafone, lifecell, 5G, 4G,
  # English
  AI, artificial intelligence, OpenAI, ChatGPT, Anthropic, Gemini, Google, Apple, iPhone, iPad, iOS, MacBook,
  Android, Samsung, Xiaomi, Huawei, Microsoft, Windows, Nvidia, Intel, AMD, Meta, WhatsApp, PlayStation, Xbox,
  Nintendo, Steam, GTA, NASA, SpaceX, Starship, chatbot~, smartphone~, laptop~, gadget~, processor~, chip~,
  semiconductor~, computer~, computing, quantum, cyber*, hacker~, malware, software, browser~, video game~, startup~,
  robot~, robotic~, astronom*, astronaut~, asteroid~, galaxy, galaxies, telescope~, exoplanet~, planet~, comet~,
  spacecraft, orbit*, Mars, black hole~, archaeolog*, dinosaur~, fossil~, physicist~, telecom*, Kyivstar,
  data center~, data centre~, app, apps,
]
weak: [
  # Ukrainian and Russian
  вчен~, учен~, науков*, научн*, наук~, дослідник*, исследовател*, дослідженн*, технолог*, інновац*, цифров*,
  інтернет*, застосун*, приложени*, користувач*, пользовател*, розробник*, разработчик*, розроби*, разработа*,
  інженер*, пристр*, устройств*, функці*, оновленн*, алгоритм*, супутник*, спутник*, акумулятор*, аккумулятор*,
  батаре*, еволюці*, давн~, стародавн*, древн*, океан*, Земл~, Сонц~, Солнц~, Місяц~, Лун~, клімат*, експеримент*,
  соцмереж*, соцсет*, сервіс~, абонент*, Маск~, ДНК,
  # English
  scientist~, science, scientific, researcher~, technolog*, tech, innovat*, digital*, internet, online, user~,
  developer~, engineer~, device~, algorithm~, satellite~, battery, batteries, evolution, ancient, species, space,
  Moon, Earth, climate, experiment~, social media, Musk, Tesla, Amazon, TikTok, YouTube, Wi-Fi,
]
