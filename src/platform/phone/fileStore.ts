import { Directory, File, Paths } from 'expo-file-system';

import { splitIntoChunks } from '@/utils/collections';

import type { FileStore, StoredFile } from '../FileStore';

/** Each operation on a `File` blocks the JavaScript thread, and there are thousands of images. */
const FILES_PER_TASK = 25;

function describeFile(file: File): StoredFile {
  return { name: file.name, byteCount: file.size, savedAtMs: file.lastModified ?? 0 };
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/**
 * iOS moves the app's container on an update, so URIs are derived from names in each process.
 * A power loss can leave a file empty, so a size of 0 counts as a missing file.
 */
export function createFileStore(): FileStore {
  const directory = new Directory(Paths.document, 'images');
  let downloadCount = 0;

  async function visitFiles(names: readonly string[], visit: (file: File) => void): Promise<void> {
    for (const chunk of splitIntoChunks(names, FILES_PER_TASK)) {
      await new Promise((resolve) => setTimeout(resolve));
      for (const name of chunk) visit(new File(directory, name));
    }
  }

  return {
    async downloadFile(url, name, signal) {
      // Android streams into the destination, so an interrupted download leaves a partial file.
      downloadCount += 1;
      const temporaryName = `download-${downloadCount}`;
      const download = new File(Paths.cache, temporaryName);
      try {
        await File.downloadFileAsync(url, download, { idempotent: true, signal });
        directory.create({ idempotent: true });
        await download.move(new File(directory, name), { overwrite: true });
      } finally {
        // After a move, `download` refers to the destination.
        deleteIfExists(new File(Paths.cache, temporaryName));
      }
      return describeFile(new File(directory, name));
    },
    async getUri(name) {
      const file = new File(directory, name);
      return file.size > 0 ? file.uri : null;
    },
    async listFiles() {
      const files: StoredFile[] = [];
      // Unlike `list`, `info` returns names without constructing a `File` for each.
      await visitFiles(directory.info().files ?? [], (file) => files.push(describeFile(file)));
      return files.filter(({ byteCount }) => byteCount > 0);
    },
    removeFiles: (names) => visitFiles(names, deleteIfExists),
  };
}
