import { createKeyValueStore } from '@/platform/phone/keyValueStore';

type Callback = (errors?: { message: string }[] | null, result?: unknown) => void;

const mockValues = new Map<string, string>();
const mockUnreadableKeys = new Set<string>();

// The package's own JavaScript runs, over a native module that behaves as RNCAsyncStorage.mm does.
jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    get: () => ({
      multiGet(keys: string[], callback: Callback) {
        // An unreadable file fails the whole call, and its key is dropped from the manifest.
        const failedKeys = keys.filter((key) => mockUnreadableKeys.delete(key));
        for (const key of failedKeys) mockValues.delete(key);
        callback(
          failedKeys.length > 0 ? [{ message: 'Failed to read storage file.' }] : null,
          keys.map((key) => [key, mockValues.get(key) ?? null]).reverse(),
        );
      },
      multiSet(entries: [string, string][], callback: Callback) {
        for (const [key, value] of entries) mockValues.set(key, value);
        callback();
      },
      multiRemove(keys: string[], callback: Callback) {
        for (const key of keys) mockValues.delete(key);
        callback();
      },
      getAllKeys: (callback: Callback) => callback(null, [...mockValues.keys()]),
    }),
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/src/AsyncStorage.native'),
);

const store = createKeyValueStore();

beforeEach(async () => {
  mockValues.clear();
  await store.setMany([
    ['first', '1'],
    ['second', '2'],
  ]);
});

test('returns values in the order of the keys, and null for a missing one', async () => {
  expect(await store.getMany(['first', 'missing', 'second'])).toEqual(['1', null, '2']);
});

test('removes only the given keys', async () => {
  await store.removeMany(['first']);

  expect(await store.listKeys()).toEqual(['second']);
});

test('accepts an empty batch, which AsyncStorage rejects', async () => {
  await expect(store.setMany([])).resolves.toBeUndefined();
});

test('an unreadable value is null and fails no read that AsyncStorage batches with it', async () => {
  mockUnreadableKeys.add('first');

  const actual = await Promise.all([store.getMany(['first']), store.getMany(['second'])]);

  expect(actual).toEqual([[null], ['2']]);
});
