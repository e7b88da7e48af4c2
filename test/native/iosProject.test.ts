import { existsSync } from 'node:fs';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { getOutputPath, readOutputFile } from './support/outputFiles';

const APP_GROUP = 'group.app.hortai.reader';

function readPlist(relativePath: string): Record<string, unknown> {
  return plist.parse(readOutputFile(`ios/${relativePath}`));
}

const project = IOSConfig.XcodeUtils.getPbxproj(getOutputPath('.'));
const [, extensionTarget] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');

describe('the widget extension', () => {
  it('is an app extension target for WidgetKit', () => {
    expect(extensionTarget.productType).toBe('"com.apple.product-type.app-extension"');
    expect(readPlist('ExpoWidgetsTarget/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  it('is a dependency of the app target', async () => {
    const appTarget = await IOSConfig.Target.findApplicationTargetWithDependenciesAsync(
      getOutputPath('.'),
      'Hortai',
    );

    expect(appTarget.dependencies?.map(({ name }) => name)).toEqual(['ExpoWidgetsTarget']);
  });

  it('offers the medium and large sizes', () => {
    expect(readOutputFile('ios/ExpoWidgetsTarget/Headlines.swift')).toContain(
      '.supportedFamilies([.systemMedium, .systemLarge])',
    );
  });

  it('bundles the gallery texts of all three languages', () => {
    const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;

    const resources = extensionTarget.buildPhases.flatMap(
      ({ value }) => resourcePhases[value]?.files ?? [],
    );

    expect(resources.map(({ comment }) => comment)).toEqual(
      Array(3).fill('Localizable.strings in Resources'),
    );
  });

  it('translates the name and description that its Swift source uses as keys', () => {
    const source = readOutputFile('ios/ExpoWidgetsTarget/Headlines.swift');
    const [, nameKey] = /configurationDisplayName\((".+")\)/.exec(source)!;
    const [, descriptionKey] = /description\((".+")\)/.exec(source)!;

    const strings = readOutputFile('ios/Hortai/Supporting/uk.lproj/Localizable.strings');

    expect(strings.split('\n')).toEqual([
      `${nameKey} = "Заголовки";`,
      `${descriptionKey} = "Найсвіжіші новини з вашої стрічки.";`,
    ]);
  });
});

describe.each(['Hortai', 'ExpoWidgetsTarget'])('the %s target', (target) => {
  it('has the App Group as its only entitlement', () => {
    expect(readPlist(`${target}/${target}.entitlements`)).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  it('stores the snapshot in that App Group', () => {
    expect(readPlist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
  });
});

describe('the iOS app', () => {
  const infoPlist = readPlist('Hortai/Info.plist');

  it('handles the app:// scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: expect.arrayContaining(['app']) },
    ]);
  });

  it('may run the background task', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('asks for no protected resource', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('excludes the saved images from backup at launch', () => {
    expect(readOutputFile('ios/Hortai/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]+isExcludedFromBackup = true/,
    );
  });

  it('supports all four orientations', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  it.each([
    ['en', 'Hortai'],
    ['uk', 'Гортай'],
    ['ru', 'Гортай'],
  ])('is named for the %s language', (language, expected) => {
    expect(infoPlist.CFBundleLocalizations).toContain(language);
    expect(readOutputFile(`ios/Hortai/Supporting/${language}.lproj/InfoPlist.strings`)).toBe(
      `"CFBundleDisplayName" = "${expected}";`,
    );
  });

  it('has an icon', () => {
    const iconSet = 'ios/Hortai/Images.xcassets/AppIcon.appiconset';

    const [{ filename }] = JSON.parse(readOutputFile(`${iconSet}/Contents.json`)).images;

    expect(existsSync(getOutputPath(`${iconSet}/${filename}`))).toBe(true);
  });
});
