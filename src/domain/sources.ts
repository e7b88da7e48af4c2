import type { Language } from './language';
import type { Settings } from './settings';

export type LocalizedText = Record<Language, string>;

export interface Publisher {
  id: string;
  name: string;
  logoUrl: string | null;
  language: Language;
  /** False when the operator has stopped collecting this outlet. */
  enabled: boolean;
}

export interface Rubric {
  id: string;
  titles: LocalizedText;
  position: number;
  enabled: boolean;
}

export interface DictionaryTag {
  key: string;
  labels: LocalizedText;
  aliases: string[];
}

export interface Sponsor {
  id: string;
  advertiser: string;
  title: LocalizedText;
  text: LocalizedText;
  link: string;
}

/** The server's records. The reader's choices about them are in `Settings`. */
export interface Sources {
  publishers: Publisher[];
  rubrics: Rubric[];
  tags: DictionaryTag[];
  frequentTags: string[];
  sponsors: Sponsor[];
}

export function isPublisherEnabled(publisher: Publisher, settings: Settings): boolean {
  const isInNewsLanguage = publisher.language === 'uk' || publisher.language === settings.language;
  return publisher.enabled && (settings.publisherChoices[publisher.id] ?? isInNewsLanguage);
}

export function isRubricEnabled(rubric: Rubric, settings: Settings): boolean {
  return rubric.enabled && !settings.disabledRubricIds.includes(rubric.id);
}

/** Rubrics that `rubricOrder` does not list follow the others, in the server's order. */
export function sortRubrics(rubrics: readonly Rubric[], rubricOrder: readonly string[]): Rubric[] {
  const getRank = (rubric: Rubric): number =>
    rubricOrder.includes(rubric.id) ? rubricOrder.indexOf(rubric.id) : rubricOrder.length;
  return [...rubrics].sort((a, b) => getRank(a) - getRank(b) || a.position - b.position);
}
