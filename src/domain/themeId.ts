export const THEME_IDS = ['light', 'graphite', 'midnight', 'forest', 'ocean', 'plum'] as const;

export type ThemeId = (typeof THEME_IDS)[number];
