import path from 'node:path';

import { build } from 'esbuild';

import type { WidgetBundle, WidgetPlatform } from './layoutRuntime';
import { loadAppWidgets } from './loadAppWidgets';
import { runWidgetScript } from './runWidgetScript';

function buildWidgetBundle(platform: WidgetPlatform): WidgetBundle {
  return {
    runtimeScript: runWidgetScript('build-bundle.mjs', platform),
    widgets: loadAppWidgets(platform, 'production').widgets,
  };
}

/** Returns one self-contained HTML document that executes and draws the real layouts. */
export async function buildPreviewPage(): Promise<string> {
  const bundles = { ios: buildWidgetBundle('ios'), android: buildWidgetBundle('android') };
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'previewPage.tsx')],
    define: { WIDGET_BUNDLES: JSON.stringify(bundles) },
    loader: { '.ttf': 'dataurl' },
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    bundle: true,
    minify: true,
    write: false,
    // esbuild requires a directory to name its two outputs, although it writes neither.
    outdir: 'preview',
  });
  const [script, styleSheet] = outputFiles.map((file) => file.text);
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Widget preview</title>
  <style>${styleSheet}</style>
  <body><main></main><script>${script}</script></body>
</html>`;
}
