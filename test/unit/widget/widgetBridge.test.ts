import { createWidgetBridge } from '@/platform/phone/widgetBridge';
import type { WidgetHeadline, WidgetSnapshot } from '@/widget/WidgetSnapshot';

import { buildWidgetHeadline, buildWidgetSnapshot } from '../../fakes/buildWidgetSnapshot';

const mockFileUris = new Set<string>();
const mockUpdateWidgets = jest.fn<void, [WidgetSnapshot]>();

jest.mock('expo-widgets', () => ({ widgetsDirectory: 'file:///shared' }));
jest.mock('expo-file-system', () => {
  class File {
    uri: string;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    async copy(destination) {
      if (!this.exists || destination.exists) throw new Error(`Cannot copy ${this.uri}.`);
      mockFileUris.add(destination.uri);
    }
    delete() {
      mockFileUris.delete(this.uri);
    }
  }
  class Directory extends File {
    list() {
      return [...mockFileUris]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new File(uri));
    }
  }
  return { Directory, File };
});

async function writeHeadlines(headlines: WidgetHeadline[]): Promise<WidgetHeadline[]> {
  await createWidgetBridge(mockUpdateWidgets).writeSnapshot(buildWidgetSnapshot({ headlines }));
  return mockUpdateWidgets.mock.lastCall![0].headlines;
}

beforeEach(() => {
  mockUpdateWidgets.mockReset();
  mockFileUris.clear();
  mockFileUris.add('file:///images/a1.jpg').add('file:///images/a2.jpg');
});

it('gives the widget a copy of the thumbnail in the shared directory', async () => {
  const [headline] = await writeHeadlines([buildWidgetHeadline(1)]);

  expect(headline?.thumbnailUri).toBe('file:///shared/a1.jpg');
  expect(mockFileUris).toContain('file:///shared/a1.jpg');
});

it('gives two headlines with one image the same copy', async () => {
  const thumbnailUri = 'file:///images/a1.jpg';

  const headlines = await writeHeadlines([
    buildWidgetHeadline(1, { thumbnailUri }),
    buildWidgetHeadline(2, { thumbnailUri }),
  ]);

  expect(headlines[1]?.thumbnailUri).toBe('file:///shared/a1.jpg');
});

it('omits a thumbnail that cannot be copied', async () => {
  const [headline] = await writeHeadlines([buildWidgetHeadline(3)]);

  expect(headline).not.toHaveProperty('thumbnailUri');
});

it('deletes the copies that the new snapshot does not use', async () => {
  await writeHeadlines([buildWidgetHeadline(1), buildWidgetHeadline(2)]);

  await writeHeadlines([buildWidgetHeadline(2)]);

  const copies = [...mockFileUris].filter((uri) => uri.startsWith('file:///shared'));
  expect(copies).toEqual(['file:///shared/a2.jpg']);
});

it('keeps the copies of the displayed snapshot when the update fails', async () => {
  await writeHeadlines([buildWidgetHeadline(1)]);
  mockUpdateWidgets.mockImplementation(() => {
    throw new Error('Storage is unavailable.');
  });

  await expect(writeHeadlines([buildWidgetHeadline(2)])).rejects.toThrow();

  expect(mockFileUris).toContain('file:///shared/a1.jpg');
});
