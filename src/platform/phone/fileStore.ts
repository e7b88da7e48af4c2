import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, StoredFile } from '../FileStore';

function describeFile(file: File): StoredFile {
  return { name: file.name, byteCount: file.size, savedAtMs: file.lastModified ?? 0 };
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** iOS moves the app's container on an update, so URIs are derived from names in each process. */
export function createFileStore(): FileStore {
  const directory = new Directory(Paths.document, 'images');

  return {
    async downloadFile(url, name, signal) {
      // Android streams into the destination, so an interrupted download leaves a partial file.
      const download = new File(Paths.cache, `download-${name}`);
      try {
        await File.downloadFileAsync(url, download, { idempotent: true, signal });
        directory.create({ idempotent: true });
        await download.move(new File(directory, name), { overwrite: true });
      } finally {
        deleteIfExists(new File(Paths.cache, `download-${name}`));
      }
      return describeFile(new File(directory, name));
    },
    async getUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    async listFiles() {
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map(describeFile);
    },
    async removeFiles(names) {
      for (const name of names) deleteIfExists(new File(directory, name));
    },
  };
}
