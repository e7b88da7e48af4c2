import { Directory, File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import type { WidgetHeadline, WidgetSnapshot } from '@/widget/WidgetSnapshot';

import type { WidgetBridge } from '../WidgetBridge';

/** Returns `headline` with the URI of a copy in `directory`, or without a thumbnail on failure. */
async function copyThumbnail(
  { thumbnailUri, ...headline }: WidgetHeadline,
  directory: Directory,
): Promise<WidgetHeadline> {
  if (thumbnailUri === undefined) return headline;
  try {
    const source = new File(thumbnailUri);
    const copy = new File(directory, source.name);
    if (!copy.exists) await source.copy(copy);
    return { ...headline, thumbnailUri: copy.uri };
  } catch {
    // The source was evicted or the disk is full. Android would draw an error for a missing file.
    return headline;
  }
}

function deleteUnusedThumbnails(directory: Directory, headlines: WidgetHeadline[]): void {
  const usedNames = headlines.flatMap(({ thumbnailUri }) =>
    thumbnailUri === undefined ? [] : [new File(thumbnailUri).name],
  );
  for (const file of directory.list()) {
    if (!usedNames.includes(file.name)) file.delete();
  }
}

export function createWidgetBridge(
  updateWidgets: (snapshot: WidgetSnapshot) => void,
): WidgetBridge {
  return {
    async writeSnapshot(snapshot) {
      // On iOS this is in the App Group container: the extension cannot read the app's own files.
      const directory = new Directory(widgetsDirectory);
      const headlines: WidgetHeadline[] = [];
      // Sequential, because two headlines can share one image.
      for (const headline of snapshot.headlines) {
        headlines.push(await copyThumbnail(headline, directory));
      }
      updateWidgets({ ...snapshot, headlines });
      deleteUnusedThumbnails(directory, headlines);
    },
  };
}
