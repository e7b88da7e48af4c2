import type { ArticleCard } from './article';
import type { ExpandedMode } from './settings';
import type { Sponsor } from './sources';

export const FEATURED_INTERVAL = 6;
export const SPONSOR_INTERVAL = 10;

/** `featured` is expanded in modes "sometimes" and "always", `illustrated` in "always" only. */
export type CardForm = 'featured' | 'illustrated' | 'plain';

export interface FeedItem {
  card: ArticleCard;
  form: CardForm;
}

export type FeedRow =
  | { type: 'compact'; key: string; card: ArticleCard }
  | { type: 'expanded'; key: string; card: ArticleCard }
  | { type: 'sponsor'; key: string; sponsor: Sponsor };

export interface FeedRowOptions {
  expandedMode: ExpandedMode;
  showImages: boolean;
  /** Empty when ads are removed. */
  sponsors: readonly Sponsor[];
}

/**
 * A card in `knownForms` has been shown and keeps its form, so neither a correction nor a new
 * neighbour changes its height. Only the minimum interval between featured cards overrides that.
 */
export function assignForms(
  cards: readonly ArticleCard[],
  knownForms: ReadonlyMap<string, CardForm>,
): FeedItem[] {
  let nextFeaturedIndex = 0;

  function selectForm(card: ArticleCard, index: number): CardForm {
    const knownForm = knownForms.get(card.id);
    if (knownForm && knownForm !== 'featured') return knownForm;
    if (!knownForm && !(card.isExpandedCandidate && card.imageUrl)) return 'plain';
    if (index < nextFeaturedIndex) return 'illustrated';
    const precedesFeatured = cards
      .slice(index + 1, index + FEATURED_INTERVAL)
      .some(({ id }) => knownForms.get(id) === 'featured');
    return !knownForm && precedesFeatured ? 'illustrated' : 'featured';
  }

  return cards.map((card, index) => {
    const form = selectForm(card, index);
    if (form === 'featured') nextFeaturedIndex = index + FEATURED_INTERVAL;
    return { card, form };
  });
}

function isExpanded(form: CardForm, { expandedMode, showImages }: FeedRowOptions): boolean {
  if (!showImages || expandedMode === 'never') return false;
  return expandedMode === 'always' ? form !== 'plain' : form === 'featured';
}

export function buildFeedRows(items: readonly FeedItem[], options: FeedRowOptions): FeedRow[] {
  const rows: FeedRow[] = [];
  items.forEach(({ card, form }, index) => {
    if (index > 0 && index % SPONSOR_INTERVAL === 0) {
      const slotIndex = index / SPONSOR_INTERVAL - 1;
      const sponsor = options.sponsors[slotIndex % options.sponsors.length];
      if (sponsor) rows.push({ type: 'sponsor', key: `sponsor:${slotIndex}`, sponsor });
    }
    rows.push({ type: isExpanded(form, options) ? 'expanded' : 'compact', key: card.id, card });
  });
  return rows;
}
