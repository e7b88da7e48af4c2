import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSeason, type Season } from '@/domain/season';
import {
  applySettingsChanges,
  createDefaultSettings,
  getEffectiveThemeId,
  settingsSchema,
  type Settings,
} from '@/domain/settings';
import type { ThemeId } from '@/domain/themeId';
import type { Clock } from '@/platform/Clock';
import type { DevicePreferences } from '@/platform/DevicePreferences';
import type { DurableStorage } from '@/storage/DurableStorage';
import { loadDurableStore } from '@/storage/loadDurableStore';

export class SettingsStore {
  readonly seasonState: StoreApi<{ season: Season }>;

  private constructor(
    readonly state: StoreApi<Settings>,
    private readonly clock: Clock,
  ) {
    this.seasonState = createStore(() => ({ season: getSeason(clock.now()) }));
  }

  static async load(
    storage: DurableStorage,
    preferences: DevicePreferences,
    clock: Clock,
  ): Promise<SettingsStore> {
    const defaults = createDefaultSettings(
      preferences.getLanguageCodes(),
      preferences.isDarkMode(),
    );
    const state = await loadDurableStore(storage, 'settings', settingsSchema, defaults);
    return new SettingsStore(state, clock);
  }

  getThemeId(): ThemeId {
    return getEffectiveThemeId(this.state.getState(), this.seasonState.getState().season);
  }

  update(changes: Partial<Settings>): void {
    this.state.setState((settings) => applySettingsChanges(settings, changes));
  }

  /** A manual choice ends the automatic switch; the screen asks before calling this. */
  selectTheme(themeId: ThemeId): void {
    this.update({ themeId, seasonAuto: false });
  }

  setSeasonTheme(season: Season, themeId: ThemeId): void {
    this.update({ seasonThemes: { ...this.state.getState().seasonThemes, [season]: themeId } });
  }

  setRubricEnabled(rubricId: string, isEnabled: boolean): void {
    const others = this.state.getState().disabledRubricIds.filter((id) => id !== rubricId);
    this.update({ disabledRubricIds: isEnabled ? others : [...others, rubricId] });
  }

  setPublisherEnabled(publisherId: string, isEnabled: boolean): void {
    const { publisherChoices } = this.state.getState();
    this.update({ publisherChoices: { ...publisherChoices, [publisherId]: isEnabled } });
  }

  updateSeason(): void {
    const season = getSeason(this.clock.now());
    if (season !== this.seasonState.getState().season) this.seasonState.setState({ season });
  }
}
