import { Image } from 'expo-image';

import type { ImageCache } from '../ImageCache';

export function createImageCache(): ImageCache {
  return {
    async clear() {
      await Image.clearDiskCache();
    },
  };
}
