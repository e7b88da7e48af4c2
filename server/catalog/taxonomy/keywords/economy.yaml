# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: economy
strong: [
  # Ukrainian and Russian
  економік*, економічн*, экономическ*, ВВП, інфляці*, НБУ, Нацбанк*, облігаці*, ОВДП, МВФ, Мінфін*, Мінекономіки,
  Минэкономики, Держстат*, Госстат*, експорт*, імпорт*, подат*, налог*, ПДВ, НДС, ФОП~, акциз*, мито, мита, пошлин*,
  митниц*, таможн*, кредит*, депозит*, іпотек*, інвест*, бірж*, валют*, курс~ долара, курс~ доллара, курс~ гривні,
  облікова ставка, тариф*, прибут~ компанії, прибуток, прибутку, прибыль, виторг*, виручк*, дивіденд*, приватизаці*,
  банкрут*, банкрот*, Нафтогаз*, Укрнафт*, ПриватБанк*, Ощадбанк*, Brent, барел*, баррел*, подорожча*, здорожча*,
  подорожа*, подешевша*, подешеве*, підприєм*, предпринимател*, ритейл*, аграрі*, агросектор*, агрохолдинг*,
  держбюджет*, госбюджет*, держборг*, госдолг*, криптовалют*, біткоїн*, біткойн*, нерухом*, недвижим*, НКРЕКП, АМКУ,
  ЄБРР, макрофін*,
  # English
  economy, economic*, GDP, inflation, central bank, National Bank, NBU, IMF, EBRD, World Bank, export*, import~, tax,
  taxes, VAT, customs, loan~, bonds, mortgage~, invest, invests, investor~, investment~, stock market~, stocks,
  currency, exchange rate~, interest rate~, hryvnia~, tariff~, profit~, revenue~, dividend~, privatiz*, privatis*,
  bankrupt*, Naftogaz, barrel~, price~, retail*, agricultur*, budget, deficit, bitcoin, crypto*, real estate,
  unemployment, recession, earnings, Finance Ministry,
]
weak: [
  # Ukrainian and Russian
  бізнес*, банк~, банківськ*, банковск*, ринок, ринк~, ціна, ціни, цін, цінах, ціну, цена, цены, цен, вартіст*,
  стоимост*, грн, гривн*, гривен*, долар*, доллар*, євро, млрд, млн, мільярд*, миллиард*, фінанс*, бюджет*, борг~,
  долг~, дефіцит*, компані*, завод~, виробни*, производ*, промислов*, промышлен*, торгівл*, торговл*, торгов~,
  продаж*, нафт*, нефт*, газ~, бензин*, дизел*, пальн~, палив*, топлив*, АЗС, енерг*, електроенерг*, Укренерго, ДТЕК,
  Укрзалізниц*, зерн*, пшениц*, врожа*, урожа*, фермер*, зарплат*, транш*, актив~, акцій, аукціон*, логісти*,
  вантаж*, груз~, металург*, тонн, зрост*, зросл*, вырос*, квартал*, страхув*, споживач*, потребител*, оренд*,
  аренд*, МВт,
  # English
  business*, bank~, banking, market~, billion~, million~, financ*, debt~, company, companies, factory, production,
  industry, industrial, trade, sales, oil, gas, fuel, energy, electricity, grain, wheat, harvest, farmer~, wage~,
  salary, salaries, tranche, assets, auction, cargo, steel, growth, consumer~, funding, UAH, shares,
]
