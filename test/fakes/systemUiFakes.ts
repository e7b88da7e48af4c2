import type { LinkSource } from '@/platform/LinkSource';
import type { SharedLink, ShareSheet } from '@/platform/ShareSheet';
import { Emitter } from '@/utils/Emitter';

export class FakeLinkSource extends Emitter<string> implements LinkSource {
  initialUrl: string | null = null;

  async getInitialUrl() {
    return this.initialUrl;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedLinks: SharedLink[] = [];

  async shareLink(sharedLink: SharedLink) {
    this.sharedLinks.push(sharedLink);
  }
}
