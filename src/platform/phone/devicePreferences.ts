import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { DevicePreferences } from '../DevicePreferences';

export function createDevicePreferences(): DevicePreferences {
  return {
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    isDarkMode: () => Appearance.getColorScheme() === 'dark',
  };
}
