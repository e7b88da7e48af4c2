import type { CSSProperties, ReactElement } from 'react';

import logo from '../../assets/widget-logo.json';
import { getGlanceStyle } from './glanceStyles';
import {
  findModifier,
  getChildren,
  getImageUri,
  getLineLimit,
  getLinkUrl,
  type LayoutNode,
  type WidgetPlatform,
} from './layoutRuntime';
import { getSwiftUiStyle } from './swiftUiStyles';

interface LayoutViewProps {
  node: LayoutNode;
  platform: WidgetPlatform;
  fontScale: number;
}

const STYLE_MAPPERS = { ios: getSwiftUiStyle, android: getGlanceStyle };
const ANDROID_DRAWABLES: Record<string, string> = { widget_logo: logo.dataUri };

/** Returns the address that starts the app's browser preview with `link`. Other options are kept. */
function getLaunchUrl(link: string): string {
  const query = new URLSearchParams(location.search);
  query.set('link', link);
  return `/?${query}`;
}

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
  const style = STYLE_MAPPERS[platform](node, fontScale);

  if (node.type === 'TextView') {
    const textStyle = { ...style, ...getLineLimitStyle(getLineLimit(node)) };
    return <div style={textStyle}>{node.props.text}</div>;
  }

  if (node.type === 'ImageView') {
    const uri = getImageUri(node) ?? '';
    return <img src={ANDROID_DRAWABLES[uri] ?? uri} alt="" style={style} />;
  }

  const children = getChildren(node).map((child, index) => (
    <LayoutView key={index} node={child} platform={platform} fontScale={fontScale} />
  ));
  const url = getLinkUrl(node);
  if (url === undefined) return <div style={style}>{children}</div>;

  const label = findModifier(node, 'accessibilityLabel')?.label;
  return (
    <a href={getLaunchUrl(url)} aria-label={label} style={style}>
      {children}
    </a>
  );
}
