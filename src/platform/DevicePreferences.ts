export interface DevicePreferences {
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
  isDarkMode(): boolean;
}
