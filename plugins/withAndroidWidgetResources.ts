import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withFinalizedMod,
  withStringsXml,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const DRAWABLES = [
  { asset: 'widget-logo.png', resource: 'drawable-xxhdpi/widget_logo.png' },
  { asset: 'widget-preview-medium.png', resource: 'drawable-nodpi/widget_preview_medium.png' },
  { asset: 'widget-preview-large.png', resource: 'drawable-nodpi/widget_preview_large.png' },
];

const PROVIDERS = [
  { resource: 'xml/headlines_info.xml', previewImage: '@drawable/widget_preview_medium' },
  { resource: 'xml/large_headlines_info.xml', previewImage: '@drawable/widget_preview_large' },
];

const PROVIDER_ATTRIBUTES = {
  // expo-widgets disables periodic rendering, but times must gain their date after midnight.
  // 30 minutes is the system's minimum, and must equal renderPeriodMs in widgets.android.tsx.
  'android:updatePeriodMillis': String(30 * 60 * 1000),
  'android:minResizeWidth': '180dp',
  'android:minResizeHeight': '110dp',
};

async function extendProvider(filePath: string, previewImage: string): Promise<void> {
  const xml = await XML.readXMLAsync({ path: filePath });
  const provider = xml['appwidget-provider'] as { $: Record<string, string> };
  Object.assign(provider.$, PROVIDER_ATTRIBUTES, { 'android:previewImage': previewImage });
  await XML.writeXMLAsync({ path: filePath, xml });
}

/** Replaces the English text that expo-widgets displays until the first render. */
const withLoadingText: ConfigPlugin = (config) =>
  withStringsXml(config, (stringsConfig) => {
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(
      [{ $: { name: 'expo_widgets_initial_layout' }, _: config.name }],
      stringsConfig.modResults,
    );
    return stringsConfig;
  });

/** Adds what expo-widgets has no option for. A finalized mod runs after it has written its files. */
const withAndroidWidgetResources: ConfigPlugin = (config) =>
  withFinalizedMod(withLoadingText(config), [
    'android',
    async (finalConfig) => {
      const { projectRoot } = finalConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const { asset, resource } of DRAWABLES) {
        await cp(path.join(projectRoot, 'assets', asset), path.join(resourceDirectory, resource));
      }
      for (const { resource, previewImage } of PROVIDERS) {
        await extendProvider(path.join(resourceDirectory, resource), previewImage);
      }
      return finalConfig;
    },
  ]);

export default withAndroidWidgetResources;
