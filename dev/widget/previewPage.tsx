import './previewPage.css';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import {
  createLayoutRenderer,
  type LayoutRenderer,
  type WidgetBundle,
  type WidgetPlatform,
} from './layoutRuntime';
import { LayoutView } from './LayoutView';
import { PREVIEW_FRAMES, type PreviewFrame } from './previewFrames';
import { readStoredSnapshot } from './snapshotStorage';

/** Defined by buildPreviewPage. */
declare const WIDGET_BUNDLES: Record<WidgetPlatform, WidgetBundle>;

function loadRuntime(platform: WidgetPlatform): LayoutRenderer {
  const iframe = document.body.appendChild(document.createElement('iframe'));
  const scope = iframe.contentWindow as unknown as typeof globalThis;
  return createLayoutRenderer(scope.eval, WIDGET_BUNDLES[platform].runtimeScript);
}

const renderers = { ios: loadRuntime('ios'), android: loadRuntime('android') };

function WidgetFigure({ frame }: { frame: PreviewFrame }): ReactElement {
  const { title, platform, width, height, fontScale = 1 } = frame;
  const { layout, initialProps } = WIDGET_BUNDLES[platform].widgets[frame.widgetName]!;
  const colorScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const node = renderers[platform](
    layout,
    { ...initialProps, snapshot: readStoredSnapshot() },
    { ...frame.environment, colorScheme },
  );
  return (
    <figure aria-label={title}>
      <figcaption>{title}</figcaption>
      <div className={frame.isTinted ? 'widget tinted' : 'widget'} style={{ width, height }}>
        <LayoutView node={node} platform={platform} fontScale={fontScale} />
      </div>
    </figure>
  );
}

const root = createRoot(document.querySelector('main')!);

function renderPage(): void {
  root.render(PREVIEW_FRAMES.map((frame) => <WidgetFigure key={frame.title} frame={frame} />));
}

renderPage();
addEventListener('storage', renderPage);
