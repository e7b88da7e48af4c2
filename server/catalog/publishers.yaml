# The outlets that Hortai collects. docs/sources.md describes the fields.
# The addresses come from public lists and have not been checked live.

- id: pravda
  name: Українська правда
  language: uk
  siteUrl: https://www.pravda.com.ua/
  feedUrl: https://www.pravda.com.ua/rss/view_news/
  bodyMode: feed # Article pages answer with a browser challenge.

- id: pravda-ru
  name: Украинская правда
  language: ru
  siteUrl: https://www.pravda.com.ua/rus/
  feedUrl: https://www.pravda.com.ua/rus/rss/
  bodyMode: feed # Article pages answer with a browser challenge.

- id: pravda-en
  name: Ukrainska Pravda
  language: en
  siteUrl: https://www.pravda.com.ua/eng/
  feedUrl: https://www.pravda.com.ua/eng/rss/
  bodyMode: feed # Article pages answer with a browser challenge.

- id: epravda
  name: Економічна правда
  language: uk
  siteUrl: https://epravda.com.ua/
  feedUrl: https://epravda.com.ua/rss/news/
  bodyMode: page
  defaultRubric: economy

- id: eurointegration
  name: Європейська правда
  language: uk
  siteUrl: https://www.eurointegration.com.ua/
  feedUrl: https://www.eurointegration.com.ua/rss/
  bodyMode: page
  defaultRubric: world

- id: suspilne
  name: Суспільне Новини
  language: uk
  siteUrl: https://suspilne.media/
  feedUrl: https://suspilne.media/rss/all.rss
  bodyMode: page

- id: ukrinform
  name: Укрінформ
  language: uk
  siteUrl: https://www.ukrinform.ua/
  feedUrl: https://www.ukrinform.ua/rss/block-lastnews
  bodyMode: page

- id: ukrinform-en
  name: Ukrinform
  language: en
  siteUrl: https://www.ukrinform.net/
  feedUrl: https://www.ukrinform.net/rss/block-lastnews
  bodyMode: page

- id: unian
  name: УНІАН
  language: uk
  siteUrl: https://www.unian.ua/
  feedUrl: https://rss.unian.net/site/news_ukr.rss
  bodyMode: page

- id: unian-ru
  name: УНИАН
  language: ru
  siteUrl: https://www.unian.net/
  feedUrl: https://rss.unian.net/site/news_rus.rss
  bodyMode: page

- id: tsn
  name: ТСН
  language: uk
  siteUrl: https://tsn.ua/
  feedUrl: https://tsn.ua/rss/full.rss
  bodyMode: page

- id: nv
  name: NV
  language: uk
  siteUrl: https://nv.ua/ukr/
  feedUrl: https://nv.ua/ukr/rss/all.xml
  bodyMode: page

- id: nv-ru
  name: NV (на русском)
  language: ru
  siteUrl: https://nv.ua/
  feedUrl: https://nv.ua/rss/all.xml
  bodyMode: page

- id: nv-en
  name: The New Voice of Ukraine
  language: en
  siteUrl: https://english.nv.ua/
  feedUrl: https://english.nv.ua/rss/all_english.xml
  bodyMode: page

- id: liga
  name: LIGA.net
  language: ru
  siteUrl: https://www.liga.net/
  feedUrl: https://www.liga.net/news/all/rss.xml
  bodyMode: page

- id: rbc-ukraine
  name: РБК-Україна
  language: uk
  siteUrl: https://www.rbc.ua/
  feedUrl: https://www.rbc.ua/static/rss/all.ukr.rss.xml
  bodyMode: page

- id: babel
  name: Бабель
  language: uk
  siteUrl: https://babel.ua/
  feedUrl: https://babel.ua/rss.xml
  bodyMode: page

- id: censor
  name: Цензор.НЕТ
  language: uk
  siteUrl: https://censor.net/
  feedUrl: https://assets.censor.net/rss/censor.net/rss_uk_news.xml
  bodyMode: page

- id: interfax-ukraine
  name: Інтерфакс-Україна
  language: uk
  siteUrl: https://interfax.com.ua/
  feedUrl: https://interfax.com.ua/news/last.rss
  bodyMode: page

- id: radio-svoboda
  name: Радіо Свобода
  language: uk
  siteUrl: https://www.radiosvoboda.org/
  feedUrl: https://www.radiosvoboda.org/api/zrqitl-vomx-tpeoumq
  bodyMode: page

- id: bbc-ukrainian
  name: BBC News Україна
  language: uk
  siteUrl: https://www.bbc.com/ukrainian
  feedUrl: https://feeds.bbci.co.uk/ukrainian/rss.xml
  bodyMode: page

- id: dw-ukrainian
  name: DW Українською
  language: uk
  siteUrl: https://www.dw.com/uk/
  feedUrl: https://rss.dw.com/xml/rss-ukr-all
  bodyMode: page

- id: kyiv-independent
  name: The Kyiv Independent
  language: en
  siteUrl: https://kyivindependent.com/
  feedUrl: https://kyivindependent.com/news-archive/rss/
  bodyMode: page

- id: kyiv-post
  name: Kyiv Post
  language: en
  siteUrl: https://www.kyivpost.com/
  feedUrl: https://www.kyivpost.com/feed
  bodyMode: page

- id: lb
  name: LB.ua
  language: uk
  siteUrl: https://lb.ua/
  feedUrl: https://lb.ua/rss/ukr/news.xml
  bodyMode: page

- id: zn
  name: ZN.UA
  language: uk
  siteUrl: https://zn.ua/ukr/
  feedUrl: https://zn.ua/ukr/rss/full/
  bodyMode: page

- id: espreso
  name: Еспресо
  language: uk
  siteUrl: https://espreso.tv/
  feedUrl: https://espreso.tv/rss
  bodyMode: page

- id: 24tv
  name: 24 Канал
  language: uk
  siteUrl: https://24tv.ua/
  feedUrl: https://24tv.ua/rss/all.xml
  bodyMode: page

- id: obozrevatel
  name: OBOZ.UA
  language: uk
  siteUrl: https://www.obozrevatel.com/
  feedUrl: https://www.obozrevatel.com/ukr/out/rss/lastnews.xml
  bodyMode: page

- id: focus
  name: Фокус
  language: uk
  siteUrl: https://focus.ua/uk
  feedUrl: https://focus.ua/uk/modules/rss.php
  bodyMode: page

- id: glavcom
  name: Главком
  language: uk
  siteUrl: https://glavcom.ua/
  feedUrl: https://glavcom.ua/xml/rss.xml
  bodyMode: page

- id: slovoidilo
  name: Слово і Діло
  language: uk
  siteUrl: https://www.slovoidilo.ua/
  feedUrl: https://www.slovoidilo.ua/rss.xml
  bodyMode: page

- id: hromadske-radio
  name: Громадське радіо
  language: uk
  siteUrl: https://hromadske.radio/
  feedUrl: https://hromadske.radio/feed
  bodyMode: page

- id: texty
  name: Тексти
  language: uk
  siteUrl: https://texty.org.ua/
  feedUrl: https://texty.org.ua/articles/feed.xml
  bodyMode: page

- id: detector-media
  name: Детектор медіа
  language: uk
  siteUrl: https://detector.media/
  feedUrl: https://detector.media/rss/
  bodyMode: page

- id: novynarnia
  name: Новинарня
  language: uk
  siteUrl: https://novynarnia.com/
  feedUrl: https://novynarnia.com/feed
  bodyMode: page

- id: defense-express
  name: Defense Express
  language: uk
  siteUrl: https://defence-ua.com/
  feedUrl: https://defence-ua.com/rss/feed.xml
  bodyMode: page
  defaultRubric: war

- id: mind
  name: Mind.ua
  language: uk
  siteUrl: https://mind.ua/
  feedUrl: https://s.mind.ua/rss/ua/all.xml
  bodyMode: page
  defaultRubric: economy

- id: itc
  name: ITC.ua
  language: uk
  siteUrl: https://itc.ua/ua/
  feedUrl: https://itc.ua/ua/feed/
  bodyMode: page
  defaultRubric: technology

- id: mezha
  name: Межа
  language: uk
  siteUrl: https://mezha.ua/
  feedUrl: https://mezha.ua/feed/
  bodyMode: page
  defaultRubric: technology

- id: ain
  name: AIN.UA
  language: uk
  siteUrl: https://ain.ua/
  feedUrl: https://ain.ua/feed/
  bodyMode: page
  defaultRubric: technology

- id: dou
  name: DOU
  language: uk
  siteUrl: https://dou.ua/
  feedUrl: https://dou.ua/feed/
  bodyMode: page
  defaultRubric: technology

- id: sport-ua
  name: Sport.ua
  language: uk
  siteUrl: https://sport.ua/uk
  feedUrl: https://sport.ua/uk/rss/all
  bodyMode: page
  defaultRubric: sport

- id: champion
  name: Чемпіон
  language: uk
  siteUrl: https://champion.com.ua/
  feedUrl: https://champion.com.ua/ukr/rss/
  bodyMode: page
  defaultRubric: sport

- id: tribuna
  name: Tribuna.com
  language: uk
  siteUrl: https://ua.tribuna.com/
  feedUrl: https://rss.ua.tribuna.com/uk/feed.xml
  bodyMode: page
  defaultRubric: sport

- id: zaxid
  name: ZAXID.NET
  language: uk
  siteUrl: https://zaxid.net/
  feedUrl: https://zaxid.net/rss
  bodyMode: page

- id: gwara
  name: Ґвара Медіа
  language: uk
  siteUrl: https://gwaramedia.com/
  feedUrl: https://gwaramedia.com/feed
  bodyMode: page
  defaultRubric: regions

- id: intent
  name: Інтент
  language: uk
  siteUrl: https://intent.press/
  feedUrl: https://intent.press/rss/
  bodyMode: page
  defaultRubric: regions
