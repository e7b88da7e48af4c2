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
  Vodafone, lifecell, 5G, 4G, робот~ пилосос*, роботів, роботизован*, роботизирован*, айтівц*, айтишник*,
  програміст*, программист*, Укртелеком*, НКЕК, затемненн*, затмени*, наднов~, сверхнов~, темн~ матері~, Вебб~,
  Габбл~, Хаббл~,
  # English
  AI, artificial intelligence, OpenAI, ChatGPT, Anthropic, Gemini, Google, Apple, iPhone, iPad, iOS, MacBook,
  Android, Samsung, Xiaomi, Huawei, Microsoft, Windows, Nvidia, Intel, AMD, Meta, WhatsApp, PlayStation, Xbox,
  Nintendo, Steam, GTA, NASA, SpaceX, Starship, chatbot~, smartphone~, laptop~, gadget~, processor~, chip~,
  semiconductor~, computer~, computing, quantum, cyber*, hacker~, malware, software, browser~, video game~, startup~,
  robot~, robotic~, astronom*, astronaut~, asteroid~, galaxy, galaxies, telescope~, exoplanet~, planet~, comet~,
  spacecraft, orbit*, Mars, black hole~, archaeolog*, dinosaur~, fossil~, physicist~, telecom*, Kyivstar,
  data center~, data centre~, app, apps, DeepSeek, Claude, Grok, Copilot, Galaxy, Pixel, Sony, Lenovo, Asus,
  Qualcomm, TSMC, Linux, Chrome, Gmail, GitHub, Valve, Ubisoft, Rockstar, Blue Origin, Artemis,
]
weak: [
  # Ukrainian and Russian
  вчен~, учен~, науков*, научн*, наук~, дослідник*, исследовател*, дослідженн*, технолог*, інновац*, цифров*,
  інтернет*, застосун*, приложени*, користувач*, пользовател*, розробник*, разработчик*, розроби*, разработа*,
  інженер*, пристр*, устройств*, оновленн*, алгоритм*, супутник*, спутник*, акумулятор*, аккумулятор*, батаре*,
  еволюці*, стародавн*, древн*, океан*, Земл~, Сонц~, Солнц~, Місяц~, Лун~, клімат*, експеримент*, соцмереж*,
  соцсет*, сервіс~, абонент*, ДНК, Маск, Маска, модел~, біолог*, генетик*, геном*, бактері*, мікроб*, молекул*,
  частинк*, частиц*, лазер*, реактор*, термоядерн*, геолог*, льодовик*, ледник*, Антаркти*, розкопк*, раскопк*,
  артефакт*, гробниц*, тисячоліт*, тысячелет*, вимерл*, вымерш*, комах~, насеком*, ссавц*, млекопита*, мавп~,
  обезьян*, акул~, математик*, випробув*, испыта*, прототип*, автономн*, електромобіл*, сервер*, хмарн~, облачн~,
  платформ~, екран~, дисплей, дисплея, камер~, консол~, гри, ігор, реліз~, вразливіст*, уязвимост*, парол~,
  витік даних, утечк~ данных, домен~, провайдер*, оптоволок*, роумінг*, Укрпошт*, Нов~ пошт~, кодифік*, Brave1, ІТ,
  давніх, давньої, давнього, найдавніш*, китів,
  # English
  scientist~, science, scientific, researcher~, technolog*, tech, innovat*, digital*, internet, online, user~,
  developer~, engineer~, device~, algorithm~, satellite~, battery, batteries, evolution, ancient, species, space,
  Moon, Earth, climate, experiment~, social media, Musk, Tesla, Amazon, TikTok, YouTube, Wi-Fi,
]
