import type { CSSProperties, ReactElement } from 'react';

import logo from '../../assets/widget-logo.json';
import { getGlanceStyle } from './glanceStyles';
import { findModifier, getChildren, type LayoutNode, type WidgetPlatform } from './layoutRuntime';
import { getSwiftUiStyle } from './swiftUiStyles';

interface LayoutViewProps {
  node: LayoutNode;
  platform: WidgetPlatform;
  fontScale: number;
}

const STYLE_MAPPERS = { ios: getSwiftUiStyle, android: getGlanceStyle };
const ANDROID_DRAWABLES: Record<string, string> = { widget_logo: logo.dataUri };

function getLineLimitStyle(lineCount: number | undefined): CSSProperties {
  if (lineCount === undefined) return {};
  if (lineCount === 1)
    return { whiteSpace: 'nowrap', overflow: 'hidden', textOverflow: 'ellipsis' };
  return {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: lineCount,
    overflow: 'hidden',
  };
}

/** Draws the output of a real layout with HTML elements. */
export function LayoutView({ node, platform, fontScale }: LayoutViewProps): ReactElement {
  const { props } = node;
  const style = STYLE_MAPPERS[platform](node, fontScale);

  if (node.type === 'TextView') {
    const lineCount = (props.maxLines ?? findModifier(node, 'lineLimit')?.limit) as number;
    return <div style={{ ...style, ...getLineLimitStyle(lineCount) }}>{props.text as string}</div>;
  }

  if (node.type === 'ImageView') {
    const uri = (props.uiImage as string | undefined) ?? (props.source as { uri: string }).uri;
    return <img src={ANDROID_DRAWABLES[uri] ?? uri} alt="" style={style} />;
  }

  const children = getChildren(node).map((child, index) => (
    <LayoutView key={index} node={child} platform={platform} fontScale={fontScale} />
  ));
  const url = (props.destination ?? findModifier(node, 'openURL')?.url) as string | undefined;
  if (url === undefined) return <div style={style}>{children}</div>;

  // In a browser, the app receives `app://<path>` as `/<path>`.
  const label = findModifier(node, 'accessibilityLabel')?.label as string | undefined;
  return (
    <a href={url.replace('app://', '/')} aria-label={label} style={style}>
      {children}
    </a>
  );
}
