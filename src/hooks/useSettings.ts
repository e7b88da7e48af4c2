import { useStore } from 'zustand';

import type { Season } from '@/domain/season';
import { getEffectiveThemeId, type Settings } from '@/domain/settings';
import type { ThemeId } from '@/domain/themeId';

import { useRuntime } from './useRuntime';

/** Re-renders only when the setting `key` changes. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings.state, (settings) => settings[key]);
}

export function useSettings(): Settings {
  return useStore(useRuntime().settings.state);
}

export function useSeason(): Season {
  return useStore(useRuntime().settings.seasonState, ({ season }) => season);
}

/** The theme in effect: the season's while the automatic switch is on. */
export function useThemeId(): ThemeId {
  const season = useSeason();
  return useStore(useRuntime().settings.state, (settings) => getEffectiveThemeId(settings, season));
}
