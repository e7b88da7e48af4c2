import { createStore, delMany, get, set, values } from 'idb-keyval';

import type { FileStore, StoredFile } from '@/platform/FileStore';

function describeFile(file: File): StoredFile {
  return { name: file.name, byteCount: file.size, savedAtMs: file.lastModified };
}

export function createBrowserFileStore(): FileStore {
  const store = createStore('hortai-files', 'files');

  return {
    async downloadFile(url, name, signal) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const blob = await response.blob();
      const file = new File([blob], name, { type: blob.type });
      await set(name, file, store);
      return describeFile(file);
    },
    async getUri(name) {
      const file = await get<File>(name, store);
      return file ? URL.createObjectURL(file) : null;
    },
    listFiles: async () => (await values<File>(store)).map(describeFile),
    removeFiles: (names) => delMany([...names], store),
  };
}
