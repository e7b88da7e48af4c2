import type { CSSProperties } from 'react';

import { findModifier, getChildren, type LayoutModifier, type LayoutNode } from './layoutRuntime';

const TEXT_STYLE_SIZES: Record<string, number> = { callout: 16, footnote: 13, caption2: 11 };
const FONT_WEIGHTS: Record<string, number> = { semibold: 600, bold: 700 };

function getFrameStyle(frame: LayoutModifier): CSSProperties {
  const { width, height, maxWidth, maxHeight, alignment } = frame;
  if (width || height) return { width, height, flexShrink: 0 };
  return {
    flex: '1 1 0',
    width: maxWidth === Infinity ? '100%' : undefined,
    maxHeight: maxHeight === Infinity ? undefined : maxHeight,
    alignContent: alignment === 'leading' ? 'center' : undefined,
  };
}

function getModifierStyle(modifier: LayoutModifier, fontScale: number): CSSProperties {
  switch (modifier.$type) {
    case 'font':
      return {
        fontSize: (TEXT_STYLE_SIZES[modifier.textStyle ?? ''] ?? 17) * fontScale,
        fontWeight: FONT_WEIGHTS[modifier.weight ?? ''],
      };
    case 'foregroundStyle':
      return { color: modifier.style?.color };
    case 'background':
    case 'containerBackground':
      return { backgroundColor: modifier.style?.color };
    case 'frame':
      return getFrameStyle(modifier);
    case 'padding':
      return {
        paddingInline: modifier.horizontal,
        paddingTop: modifier.top,
        paddingBottom: modifier.bottom,
      };
    case 'clipShape':
      return { borderRadius: modifier.cornerRadius };
    default:
      return {};
  }
}

function getViewStyle(node: LayoutNode): CSSProperties {
  const gap = node.props.spacing;
  switch (node.type) {
    case 'VStackView':
      return { display: 'flex', flexDirection: 'column', gap };
    case 'HStackView':
      return { display: 'flex', alignItems: 'center', gap };
    case 'LinkView': {
      // A link takes the size of its content, which may be flexible.
      const frame = getChildren(node).map((child) => findModifier(child, 'frame'))[0];
      return { display: 'flex', flexDirection: 'column', ...(frame && getFrameStyle(frame)) };
    }
    case 'SpacerView':
      return { flex: 1 };
    case 'RectangleView':
      return { backgroundColor: 'currentcolor' };
    default:
      return {};
  }
}

/** Approximates in CSS how SwiftUI draws `node`. */
export function getSwiftUiStyle(node: LayoutNode, fontScale: number): CSSProperties {
  const modifiers = node.props.modifiers ?? [];
  return Object.assign(
    getViewStyle(node),
    ...modifiers.map((modifier) => getModifierStyle(modifier, fontScale)),
  );
}
