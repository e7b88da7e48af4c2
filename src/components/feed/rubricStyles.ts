import type { IconName } from '@/components/ui/Icon';
import { SOLID_COLORS } from '@/theme/palette';

export interface RubricStyle {
  icon: IconName;
  /** A background for white text and icons. */
  color: string;
}

const RUBRIC_STYLES: Record<string, RubricStyle> = {
  war: { icon: 'shield', color: SOLID_COLORS.olive },
  politics: { icon: 'flag', color: SOLID_COLORS.blue },
  economy: { icon: 'trending-up', color: SOLID_COLORS.teal },
  world: { icon: 'globe', color: SOLID_COLORS.amber },
  society: { icon: 'users', color: SOLID_COLORS.crimson },
  regions: { icon: 'map-pin', color: SOLID_COLORS.sky },
  technology: { icon: 'cpu', color: SOLID_COLORS.violet },
  sport: { icon: 'award', color: SOLID_COLORS.green },
  culture: { icon: 'film', color: SOLID_COLORS.magenta },
  health: { icon: 'heart', color: SOLID_COLORS.pink },
  lifestyle: { icon: 'coffee', color: SOLID_COLORS.orange },
  opinion: { icon: 'message-circle', color: SOLID_COLORS.slate },
};

/** For a rubric that the server added after this release. */
const DEFAULT_STYLE: RubricStyle = { icon: 'hash', color: SOLID_COLORS.slate };

export function getRubricStyle(rubricId: string): RubricStyle {
  return RUBRIC_STYLES[rubricId] ?? DEFAULT_STYLE;
}
