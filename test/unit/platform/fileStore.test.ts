import { once } from 'node:events';

import { createFileStore } from '@/platform/phone/fileStore';

import { device } from '../../fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/expoFileSystem'));

const IMAGE_URL = 'https://api.hortai.test/v1/media/photo';
const DIRECTORY_URI = 'file:///documents/images';
const { signal } = new AbortController();
const store = createFileStore();

function putFile(name: string, size: number): void {
  device.directoryUris.add(DIRECTORY_URI);
  device.fileSizes.set(`${DIRECTORY_URI}/${name}`, size);
}

/** Starts a download that ends only when the returned function aborts it. */
function startStalledDownload(name: string): () => Promise<unknown> {
  const controller = new AbortController();
  const { transfer } = device;
  device.transfer = (abortSignal) =>
    once(abortSignal, 'abort').then(() => Promise.reject(new Error('Aborted')));
  const result = store.downloadFile(IMAGE_URL, name, controller.signal).catch((error) => error);
  device.transfer = transfer;
  return () => {
    controller.abort();
    return result;
  };
}

beforeEach(() => {
  device.fileSizes.clear();
  device.directoryUris.clear();
  device.transfer = async () => 1000;
});

test('lists nothing before the first download', async () => {
  expect(await store.listFiles()).toEqual([]);
});

test('saves a download in the document directory only', async () => {
  const file = await store.downloadFile(IMAGE_URL, 'photo', signal);

  expect(file).toMatchObject({ name: 'photo', byteCount: 1000 });
  expect([...device.fileSizes.keys()]).toEqual([`${DIRECTORY_URI}/photo`]);
});

test('an aborted download leaves no file', async () => {
  const abortDownload = startStalledDownload('photo');

  expect(await abortDownload()).toMatchObject({ message: 'Aborted' });
  expect(device.fileSizes.size).toBe(0);
});

test('an aborted download does not damage a later one of the same name', async () => {
  const abortDownload = startStalledDownload('photo');
  device.transfer = () => abortDownload().then(() => 1000);

  const file = await store.downloadFile(IMAGE_URL, 'photo', signal);

  expect(file.byteCount).toBe(1000);
});

test('a file that a power loss left empty counts as missing', async () => {
  putFile('photo', 0);

  expect([await store.getUri('photo'), await store.listFiles()]).toEqual([null, []]);
});

test('removes the named files and ignores a missing one', async () => {
  putFile('removed', 10);
  putFile('kept', 10);

  await store.removeFiles(['missing', 'removed']);

  expect(await store.listFiles()).toMatchObject([{ name: 'kept' }]);
});

test.each<[string, (names: string[]) => Promise<unknown>]>([
  ['listing', () => store.listFiles()],
  ['removing', (names) => store.removeFiles(names)],
])('%s 1,000 files yields the JavaScript thread', async (_, action) => {
  const names = Array.from({ length: 1000 }, (_, index) => `photo-${index}`);
  for (const name of names) putFile(name, 10);
  device.synchronousCallCount = 0;
  const callCountAtNextTask = new Promise((resolve) =>
    setTimeout(() => resolve(device.synchronousCallCount)),
  );

  await action(names);

  expect(await callCountAtNextTask).toBeLessThan(100);
});
