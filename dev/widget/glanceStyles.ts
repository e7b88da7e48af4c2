import type { CSSProperties } from 'react';

import type { LayoutModifier, LayoutNode } from './layoutRuntime';

function getModifierStyle(modifier: LayoutModifier): CSSProperties {
  const { start, top, end, bottom, width, height, color, radius } = modifier;
  switch (modifier.$type) {
    case 'padding':
      return { padding: `${top}px ${end}px ${bottom}px ${start}px` };
    case 'size':
    case 'height':
      return { width, height, flexShrink: 0 };
    case 'fillMaxWidth':
      return { width: '100%', flexShrink: 1 };
    case 'fillMaxSize':
      return { width: '100%', flex: '1 1 0' };
    case 'background':
      return { backgroundColor: color };
    case 'cornerRadius':
      return { borderRadius: radius, overflow: 'hidden' };
    default:
      return {};
  }
}

function getViewStyle({ type, props }: LayoutNode, fontScale: number): CSSProperties {
  const { color, fontSize, fontWeight, textAlign } = props;
  switch (type) {
    case 'ColumnView':
      return { display: 'flex', flexDirection: 'column' };
    case 'RowView':
      return { display: 'flex', alignItems: 'center' };
    case 'BoxView':
      return {
        display: 'grid',
        gridTemplate: '"stack" / minmax(0, 1fr)',
        placeItems: props.contentAlignment === 'centerEnd' ? 'center end' : 'center start',
      };
    case 'LazyColumnView':
      return { overflowY: 'auto', scrollbarWidth: 'none' };
    case 'TextView':
      return {
        color,
        fontSize: (fontSize ?? 14) * fontScale,
        // The line height of Roboto, and the font padding that a TextView adds around its lines.
        lineHeight: 1.172,
        marginBlock: '0.078em',
        fontWeight,
        textAlign,
        flexShrink: 0,
      };
    default:
      return {};
  }
}

/** Approximates in CSS how Glance draws `node`. */
export function getGlanceStyle(node: LayoutNode, fontScale: number): CSSProperties {
  return Object.assign(
    // The children of a box overlap in its only grid area.
    { gridArea: 'stack' },
    getViewStyle(node, fontScale),
    ...(node.props.modifiers ?? []).map(getModifierStyle),
  );
}
