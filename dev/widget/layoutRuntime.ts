import type { LayoutProps } from '@/widget/layoutProps';

export const PLATFORMS = ['ios', 'android'] as const;

export type WidgetPlatform = (typeof PLATFORMS)[number];

export interface RegisteredWidget {
  /** The source text of the layout function. */
  layout: string;
  initialProps: LayoutProps;
}

/** The widget runtime of one platform, and the layouts that it executes. */
export interface WidgetBundle {
  runtimeScript: string;
  widgets: Record<string, RegisteredWidget>;
}

type LengthParameter =
  | 'width'
  | 'height'
  | 'maxWidth'
  | 'maxHeight'
  | 'start'
  | 'top'
  | 'end'
  | 'bottom'
  | 'horizontal'
  | 'radius'
  | 'cornerRadius';

/** The parameters of every modifier that the layouts use; `$type` decides which are present. */
export interface LayoutModifier extends Partial<Record<LengthParameter, number>> {
  $type: string;
  alignment?: string;
  color?: string;
  label?: string;
  limit?: number;
  renderingMode?: string;
  style?: { color: string };
  textStyle?: string;
  url?: string;
  weight?: string;
}

/** The props of every view that the layouts use. */
interface LayoutNodeProps {
  children?: unknown;
  modifiers?: LayoutModifier[];
  color?: string;
  contentAlignment?: string;
  destination?: string;
  fontSize?: number;
  fontWeight?: string;
  maxLines?: number;
  source?: { uri: string };
  spacing?: number;
  text?: string;
  textAlign?: 'start' | 'end';
  uiImage?: string;
}

/** A view in a layout's output, as the native renderer receives it. */
export interface LayoutNode {
  type: string;
  props: LayoutNodeProps;
}

/** Evaluates `script` in a global scope of its own: the runtime defines `Text` and `Image`. */
export type ScriptEvaluator = (script: string) => unknown;

export type LayoutRenderer = (layout: string, props: object, environment: object) => LayoutNode;

/** Loads the widget runtime, and returns a function that calls it as the native code does. */
export function createLayoutRenderer(
  evaluateScript: ScriptEvaluator,
  runtimeScript: string,
): LayoutRenderer {
  evaluateScript(runtimeScript);
  return (layout, props, environment) => {
    evaluateScript(`globalThis.__expoWidgetLayout = (${layout})`);
    const call = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
    return evaluateScript(call) as LayoutNode;
  };
}

export function getChildren(node: LayoutNode): LayoutNode[] {
  return [node.props.children].flat(Infinity).filter(Boolean) as LayoutNode[];
}

export function findModifier(node: LayoutNode, type: string): LayoutModifier | undefined {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

export function getLinkUrl(node: LayoutNode): string | undefined {
  return node.props.destination ?? findModifier(node, 'openURL')?.url;
}

export function getImageUri(node: LayoutNode): string | undefined {
  return node.props.uiImage ?? node.props.source?.uri;
}

export function getLineLimit(node: LayoutNode): number | undefined {
  return node.props.maxLines ?? findModifier(node, 'lineLimit')?.limit;
}

/** Returns the environment that WidgetKit supplies on iOS 17 and later. */
export function createIosEnvironment(overrides: object): object {
  return {
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    ...overrides,
  };
}
