import type { WidgetBridge } from '@/platform/WidgetBridge';
import type { WidgetHeadline } from '@/widget/WidgetSnapshot';

import { writeStoredSnapshot } from './snapshotStorage';

async function readDataUri(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** An object URL is revoked with the app's page, and the preview is another page. */
async function embedThumbnail(headline: WidgetHeadline): Promise<WidgetHeadline> {
  if (headline.thumbnailUri === undefined) return headline;
  const thumbnailUri = await readDataUri(headline.thumbnailUri).catch(() => undefined);
  return { ...headline, thumbnailUri };
}

export function createBrowserWidgetBridge(): WidgetBridge {
  return {
    async writeSnapshot(snapshot) {
      const headlines = await Promise.all(snapshot.headlines.map(embedThumbnail));
      writeStoredSnapshot({ ...snapshot, headlines });
    },
  };
}
