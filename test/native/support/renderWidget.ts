import vm from 'node:vm';

import type { WidgetSnapshot } from '@/widget/WidgetSnapshot';

import {
  createIosEnvironment,
  createLayoutRenderer,
  findModifier,
  getChildren,
  getImageUri,
  getLinkUrl,
  type LayoutNode,
  type RegisteredWidget,
  type WidgetBundle,
  type WidgetPlatform,
} from '../../../dev/widget/layoutRuntime';
import { WIDGET_UPDATE_TIME } from '../../fakes/buildWidgetSnapshot';
import { readOutputFile } from './outputFiles';

export interface WidgetVariant {
  platform: WidgetPlatform;
  size: 'medium' | 'large';
}

export const VARIANTS: WidgetVariant[] = [
  { platform: 'ios', size: 'medium' },
  { platform: 'ios', size: 'large' },
  { platform: 'android', size: 'medium' },
  { platform: 'android', size: 'large' },
];

interface RenderOptions {
  snapshot?: WidgetSnapshot;
  now?: Date;
  deviceLocale?: string;
  environment?: object;
  /** Replaces the layout that the native build embeds. */
  layout?: string;
}

function readBundle(platform: WidgetPlatform): WidgetBundle {
  return JSON.parse(readOutputFile(`widget.${platform}.json`));
}

export function getEmbeddedWidget({ platform, size }: WidgetVariant): RegisteredWidget {
  const name = platform === 'android' && size === 'large' ? 'LargeHeadlines' : 'Headlines';
  return readBundle(platform).widgets[name]!;
}

/** Returns a global scope with only the language's built-ins, a fixed clock and a fixed locale. */
function createDeviceContext(now: Date, deviceLocale: string): vm.Context {
  const context = vm.createContext({});
  vm.runInContext(
    `Date.now = () => ${now.getTime()};
     Intl.DateTimeFormat = Intl.DateTimeFormat.bind(null, ${JSON.stringify(deviceLocale)});`,
    context,
  );
  return context;
}

/** Executes a real layout in the real widget runtime. */
export function renderWidget(variant: WidgetVariant, options: RenderOptions = {}): LayoutNode {
  const { snapshot, now = WIDGET_UPDATE_TIME, deviceLocale = 'en-US' } = options;
  const { layout, initialProps } = getEmbeddedWidget(variant);
  const context = createDeviceContext(now, deviceLocale);
  const render = createLayoutRenderer(
    (script) => vm.runInContext(script, context),
    readBundle(variant.platform).runtimeScript,
  );
  const widgetFamily = variant.size === 'large' ? 'systemLarge' : 'systemMedium';
  const environment =
    variant.platform === 'ios'
      ? createIosEnvironment({ widgetFamily, timestamp: now.getTime(), ...options.environment })
      : { colorScheme: 'light', ...options.environment };
  return render(options.layout ?? layout, { ...initialProps, snapshot }, environment);
}

export function listNodes(root: LayoutNode): LayoutNode[] {
  return [root, ...getChildren(root).flatMap(listNodes)];
}

export function listTexts(root: LayoutNode): string[] {
  return listNodes(root).flatMap((node) => node.props.text ?? []);
}

export function listImageUris(root: LayoutNode): string[] {
  return listNodes(root).flatMap((node) => getImageUri(node) ?? []);
}

export function getLink(root: LayoutNode, url: string): LayoutNode {
  const link = listNodes(root).find((node) => getLinkUrl(node) === url);
  if (!link) throw new Error(`The widget has no link to ${url}.`);
  return link;
}

export function getText(root: LayoutNode, text: string): LayoutNode {
  const textNode = listNodes(root).find((node) => node.props.text === text);
  if (!textNode) throw new Error(`The widget has no text "${text}".`);
  return textNode;
}

function getStyleColor(node: LayoutNode, modifierType: string): string | undefined {
  return findModifier(node, modifierType)?.style?.color;
}

export function getTextColor(root: LayoutNode, text: string): unknown {
  const node = getText(root, text);
  return node.props.color ?? getStyleColor(node, 'foregroundStyle');
}

export function getBackgroundColor(root: LayoutNode): unknown {
  return (
    getStyleColor(root, 'containerBackground') ??
    getStyleColor(root, 'background') ??
    findModifier(root, 'background')?.color
  );
}

export function listDividerColors(root: LayoutNode): unknown[] {
  return listNodes(root).flatMap((node) => {
    if (node.type === 'RectangleView') return [getStyleColor(node, 'foregroundStyle')];
    return node.type === 'SpacerView' ? (findModifier(node, 'background')?.color ?? []) : [];
  });
}
