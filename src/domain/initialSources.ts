import type { LocalizedText, Sources } from './sources';

const RUBRIC_TITLES: Record<string, LocalizedText> = {
  war: { uk: 'Війна', en: 'War', ru: 'Война' },
  politics: { uk: 'Політика', en: 'Politics', ru: 'Политика' },
  economy: { uk: 'Економіка', en: 'Economy', ru: 'Экономика' },
  world: { uk: 'Світ', en: 'World', ru: 'Мир' },
  society: { uk: 'Суспільство', en: 'Society', ru: 'Общество' },
  regions: { uk: 'Регіони', en: 'Regions', ru: 'Регионы' },
  technology: { uk: 'Технології', en: 'Technology', ru: 'Технологии' },
  sport: { uk: 'Спорт', en: 'Sport', ru: 'Спорт' },
  culture: { uk: 'Культура', en: 'Culture', ru: 'Культура' },
  health: { uk: 'Здоров’я', en: 'Health', ru: 'Здоровье' },
  lifestyle: { uk: 'Стиль життя', en: 'Lifestyle', ru: 'Стиль жизни' },
  opinion: { uk: 'Погляди', en: 'Opinion', ru: 'Мнения' },
};

/** Used until the first download, so that onboarding works without a network. */
export const INITIAL_SOURCES: Sources = {
  publishers: [],
  rubrics: Object.entries(RUBRIC_TITLES).map(([id, titles], position) => ({
    id,
    titles,
    position,
    enabled: true,
  })),
  tags: [],
  frequentTags: [],
  sponsors: [],
};
