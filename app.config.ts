import type { ConfigContext, ExpoConfig } from 'expo/config';

import systemTexts from './src/widget/systemTexts.json';

const BRAND_COLOR = '#0A66C2';
const DARK_BACKGROUND_COLOR = '#111113';

/** Returns the texts that the system displays, keyed as each platform looks them up. */
function createNativeTexts(texts: typeof systemTexts.en): object {
  return {
    ios: {
      CFBundleDisplayName: texts.appName,
      // SwiftUI uses the English text as the key.
      'Localizable.strings': {
        [systemTexts.en.widgetName]: texts.widgetName,
        [systemTexts.en.widgetDescription]: texts.widgetDescription,
      },
    },
    android: {
      app_name: texts.appName,
      headlines_display_name: texts.widgetName,
      headlines_description: texts.widgetDescription,
      large_headlines_display_name: texts.largeWidgetName,
      large_headlines_description: texts.widgetDescription,
      expo_widgets_initial_layout: texts.appName,
    },
  };
}

const locales = Object.fromEntries(
  Object.entries(systemTexts).map(([language, texts]) => [language, createNativeTexts(texts)]),
);

const androidLayout = './src/widget/widgets.android.tsx';

// An Android layout is not told its size, so there the large widget is a separate picker entry.
const widgets = [
  {
    name: 'Headlines',
    displayName: systemTexts.en.widgetName,
    description: systemTexts.en.widgetDescription,
    ios: {
      supportedFamilies: ['systemMedium', 'systemLarge'],
      contentMarginsDisabled: true,
      initialLayout: './src/widget/widgets.ios.tsx',
    },
    android: { minWidth: 250, minHeight: 110, targetCellHeight: 2, initialLayout: androidLayout },
  },
  {
    name: 'LargeHeadlines',
    displayName: systemTexts.en.largeWidgetName,
    description: systemTexts.en.widgetDescription,
    ios: null,
    android: { minWidth: 250, minHeight: 250, targetCellHeight: 4, initialLayout: androidLayout },
  },
];

// The app's theme is independent of the system's, so neither variant may be white.
const splashScreen = {
  image: './assets/splash-icon.png',
  imageWidth: 160,
  backgroundColor: BRAND_COLOR,
  dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
};

const ios: ExpoConfig['ios'] = {
  config: { usesNonExemptEncryption: false },
  privacyManifests: {
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        // Apple's reason codes for the app's own defaults and for those of its App Group.
        NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  adaptiveIcon: {
    foregroundImage: './assets/icon-foreground.png',
    monochromeImage: './assets/icon-monochrome.png',
    backgroundColor: BRAND_COLOR,
  },
  // Cloud backup is limited to 25 MB, and the article cache shares one database with the settings.
  allowBackup: false,
  softwareKeyboardLayoutMode: 'resize',
  blockedPermissions: [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
};

/** Extends app.json, which holds the identity that the development root in dev/ shares. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const bundleIdentifier = config.ios?.bundleIdentifier;
  return {
    ...config,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    primaryColor: BRAND_COLOR,
    // The window's colour until the app has loaded its theme.
    backgroundColor: DARK_BACKGROUND_COLOR,
    locales,
    ios: { ...config.ios, ...ios },
    android: { ...config.android, ...android },
    plugins: [
      'expo-background-task',
      ['expo-localization', { supportedLocales: Object.keys(locales), supportsRTL: false }],
      ['expo-splash-screen', splashScreen],
      [
        'expo-widgets',
        {
          bundleIdentifier: `${bundleIdentifier}.widget`,
          groupIdentifier: `group.${bundleIdentifier}`,
          enableAndroid: true,
          widgets,
        },
      ],
      './plugins/withAndroidLaunchLink',
      './plugins/withAndroidWidgetResources',
      './plugins/withAsyncStorageSize',
      './plugins/withIosBackupExclusion',
    ],
  };
}
