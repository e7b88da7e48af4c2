// The native renderers silently ignore what they do not implement, although @expo/ui's types
// accept it. These tests compare the layouts' output with the renderers' Swift and Kotlin source.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LayoutNode, WidgetPlatform } from '../../dev/widget/layoutRuntime';
import { buildWidgetSnapshot } from '../fakes/buildWidgetSnapshot';
import { PROJECT_ROOT } from './support/outputFiles';
import { listNodes, renderWidget, VARIANTS } from './support/renderWidget';

function readPackageFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, 'node_modules', relativePath), 'utf8');
}

function listNodesOfEveryState(platform: WidgetPlatform): LayoutNode[] {
  const snapshot = buildWidgetSnapshot();
  return VARIANTS.filter((variant) => variant.platform === platform)
    .flatMap((variant) => [
      renderWidget(variant),
      renderWidget(variant, { snapshot }),
      renderWidget(variant, { snapshot, environment: { widgetContentMargins: undefined } }),
    ])
    .flatMap(listNodes);
}

function listViewTypes(nodes: LayoutNode[]): string[] {
  return [...new Set(nodes.map((node) => node.type))];
}

function listModifierTypes(nodes: LayoutNode[]): string[] {
  const modifiers = nodes.flatMap((node) => node.props.modifiers ?? []);
  return [...new Set(modifiers.map((modifier) => modifier.$type))];
}

function listPropNames(nodes: LayoutNode[]): string[] {
  const names = nodes
    .flatMap((node) => Object.entries(node.props))
    .filter(([, value]) => value !== undefined && typeof value !== 'function')
    .map(([name]) => name);
  return [...new Set(names)].filter((name) => name !== 'children' && name !== 'modifiers');
}

describe('the SwiftUI renderer', () => {
  const nodes = listNodesOfEveryState('ios');
  const rendererSource = readPackageFile('expo-widgets/ios/Widgets/ViewRenderer.swift');
  const modifierSource = [
    ...readdirSync(path.join(PROJECT_ROOT, 'node_modules/@expo/ui/ios/Modifiers')).map((fileName) =>
      readPackageFile(`@expo/ui/ios/Modifiers/${fileName}`),
    ),
    readPackageFile('expo-widgets/ios/Widgets/WidgetModifiers.swift'),
  ].join('\n');

  it.each(listViewTypes(nodes))('implements %s', (viewType) => {
    expect(rendererSource).toContain(`case "${viewType}":`);
  });

  it.each(listModifierTypes(nodes))('implements the %s modifier', (modifierType) => {
    const pattern = new RegExp(`(register\\(|case |== )"${modifierType}"`);

    expect(pattern.test(modifierSource)).toBe(true);
  });

  it.each(listViewTypes(nodes))('declares every prop passed to %s', (viewType) => {
    const viewSource = readPackageFile(`@expo/ui/ios/${viewType}.swift`);

    const propNames = listPropNames(nodes.filter((node) => node.type === viewType));

    expect(propNames.filter((name) => !viewSource.includes(`var ${name}:`))).toEqual([]);
  });
});

describe('the Glance renderer', () => {
  const nodes = listNodesOfEveryState('android');
  const rendererSource = readPackageFile(
    'expo-widgets/android/src/main/java/expo/modules/widgets/ExpoWidgetEmittableTree.kt',
  );

  it.each(listViewTypes(nodes))('implements %s', (viewType) => {
    expect(rendererSource).toContain(`"${viewType}" -> listOf(toPeek`);
  });

  it.each(listModifierTypes(nodes))('implements the %s modifier', (modifierType) => {
    expect(rendererSource).toContain(`"${modifierType}" -> asRecord`);
  });

  it.each(listPropNames(nodes))('reads the %s prop', (propName) => {
    const pattern = new RegExp(
      `props\\.${propName}\\b|\\s${propName}\\?\\.let|\\?: ${propName}\\n`,
    );

    expect(pattern.test(rendererSource)).toBe(true);
  });
});
