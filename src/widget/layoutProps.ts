// The native build bundles this file with every non-relative import emptied, so neither `@/`
// nor a default import, which requires a Babel helper, can be used here or in the layouts.
import { THEMES, type Theme } from '../theme/themes';
import { en, ru, uk } from './systemTexts.json';
import type { WidgetColors, WidgetSnapshot } from './WidgetSnapshot';

interface PlaceholderTexts {
  appName: string;
  noSnapshot: string;
}

export interface LayoutProps {
  /** The state without a usable snapshot, which follows the device's language and appearance. */
  placeholder: {
    textsByLanguage: { en: PlaceholderTexts } & Record<string, PlaceholderTexts>;
    colorsByScheme: Record<Theme['kind'], WidgetColors>;
  };
  logoUri: string;
  feedUrl: string;
  snapshot?: WidgetSnapshot;
}

export function getWidgetColors({ colors }: Theme): WidgetColors {
  const { surface, border, textPrimary, textSecondary } = colors;
  return { background: surface, border, textPrimary, textSecondary };
}

/** Returns the props that a widget has from installation until the first snapshot. */
export function createInitialProps(logoUri: string): LayoutProps {
  return {
    placeholder: {
      textsByLanguage: { en, ru, uk },
      colorsByScheme: {
        light: getWidgetColors(THEMES.light),
        dark: getWidgetColors(THEMES.graphite),
      },
    },
    logoUri,
    feedUrl: 'app://feed',
  };
}
