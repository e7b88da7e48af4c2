import { existsSync } from 'node:fs';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { getOutputPath, readOutputFile } from './support/outputFiles';
import { getEmbeddedWidget } from './support/renderWidget';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/hortai/reader`;

let manifest: AndroidConfig.Manifest.AndroidManifest;

beforeAll(async () => {
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getOutputPath(`${MAIN_DIRECTORY}/AndroidManifest.xml`),
  );
});

function readResourceFile(relativePath: string): string {
  return readOutputFile(`${MAIN_DIRECTORY}/res/${relativePath}`);
}

async function readProviderAttributes(resourceName: string): Promise<Record<string, string>> {
  const xml = await XML.parseXMLAsync(readResourceFile(`xml/${resourceName}_info.xml`));
  return (xml['appwidget-provider'] as { $: Record<string, string> }).$;
}

describe.each([
  { name: 'Headlines', resourceName: 'headlines' },
  { name: 'LargeHeadlines', resourceName: 'large_headlines' },
])('the $name widget', ({ name, resourceName }) => {
  it('has a receiver for updates that points to its provider', () => {
    const receivers = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).receiver;

    const receiver = receivers?.find(({ $ }) => $['android:name'] === `.${name}Provider`);

    expect(JSON.stringify(receiver)).toContain('android.appwidget.action.APPWIDGET_UPDATE');
    expect(JSON.stringify(receiver)).toContain(`@xml/${resourceName}_info`);
  });

  it('has a receiver class that names its layout', () => {
    const source = readOutputFile(`${PACKAGE_DIRECTORY}/${name}Provider.kt`);

    expect(source).toContain(`ExpoWidgetsAppWidgetProvider("${name}")`);
  });

  it('resizes in both directions, down to two rows of cells', async () => {
    expect(await readProviderAttributes(resourceName)).toMatchObject({
      'android:resizeMode': 'horizontal|vertical',
      'android:minResizeHeight': '110dp',
    });
  });

  it('has a picture in the picker', async () => {
    const attributes = await readProviderAttributes(resourceName);

    const imageName = attributes['android:previewImage']?.replace('@drawable/', '');
    const imagePath = getOutputPath(`${MAIN_DIRECTORY}/res/drawable-nodpi/${imageName}.png`);
    expect(existsSync(imagePath)).toBe(true);
  });

  it('is rendered again every 30 minutes, as its layout assumes', async () => {
    const attributes = await readProviderAttributes(resourceName);

    expect(Number(attributes['android:updatePeriodMillis'])).toBe(30 * 60 * 1000);
  });

  it.each(['uk', 'ru'])('has a name and description in %s for the picker', (language) => {
    const defaultStrings = readResourceFile('values/expo_widgets.xml');
    const translatedStrings = readResourceFile(`values-b+${language}/strings.xml`);

    for (const key of [`${resourceName}_display_name`, `${resourceName}_description`]) {
      expect(defaultStrings).toContain(`name="${key}"`);
      expect(translatedStrings).toMatch(new RegExp(`name="${key}">\\p{Script=Cyrillic}`, 'u'));
    }
  });
});

describe('the Android app', () => {
  it("contains the drawable that the widget's header names", () => {
    const { logoUri } = getEmbeddedWidget({ platform: 'android', size: 'medium' }).initialProps;

    const logoPath = getOutputPath(`${MAIN_DIRECTORY}/res/drawable-xxhdpi/${logoUri}.png`);

    expect(existsSync(logoPath)).toBe(true);
  });

  it('handles the app:// scheme', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['app']);
  });

  it('clears the link of an intent that the system repeats', () => {
    expect(readOutputFile(`${PACKAGE_DIRECTORY}/MainActivity.kt`)).toMatch(
      /fun onCreate\([^}]+savedInstanceState != null \|\| isFromRecents\) intent\.data = null/,
    );
  });

  it('stores a link that arrives before JavaScript listens', () => {
    expect(readOutputFile(`${PACKAGE_DIRECTORY}/MainActivity.kt`)).toMatch(
      /fun onNewIntent\([^}]+setIntent\(intent\)/,
    );
  });

  it('raises the storage cap well above the largest cache limit', () => {
    const properties = readOutputFile('android/gradle.properties');

    expect(properties.split('\n')).toContain('AsyncStorage_db_size_in_MB=2048');
  });

  it('keeps only the permissions that it uses', () => {
    const permissions = manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissions).toEqual(['android.permission.INTERNET']);
  });

  it('stays out of cloud backup', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('rotates, and resizes for the keyboard', () => {
    expect(AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$).toMatchObject({
      'android:screenOrientation': 'unspecified',
      'android:windowSoftInputMode': 'adjustResize',
    });
  });

  it.each(['uk', 'ru'])('is named «Гортай» in %s', (language) => {
    expect(readResourceFile(`values-b+${language}/strings.xml`)).toContain('"app_name">Гортай<');
  });

  it('has an adaptive icon with a monochrome layer', () => {
    expect(readResourceFile('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });

  it.each([
    ['values', '#0A66C2'],
    ['values-night', '#111113'],
  ])('has a splash screen that is not white in %s', (directory, expected) => {
    expect(readResourceFile(`${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${expected}<`,
    );
  });
});
