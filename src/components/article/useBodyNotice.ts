import { useLingui } from '@lingui/react/macro';

import type { IconName } from '@/components/ui/Icon';
import type { BodyState } from '@/domain/bodyState';

export type NoticeStatus = Exclude<BodyState['status'], 'ready' | 'loading'>;

interface BodyNotice {
  icon: IconName;
  tone: 'accent' | 'warning';
  title: string;
  description: string;
  canRetry: boolean;
}

/** Explains why an article has no full text. */
export function useBodyNotice(status: NoticeStatus): BodyNotice {
  const { t } = useLingui();

  switch (status) {
    case 'pending':
      return {
        icon: 'clock',
        tone: 'accent',
        title: t`Preparing the full text`,
        description: t`It usually takes a minute and appears here by itself.`,
        canRetry: false,
      };
    case 'unavailable':
      return {
        icon: 'file-text',
        tone: 'accent',
        title: t`Only the summary is available`,
        description: t`The full text is on the publisher’s site.`,
        canRetry: false,
      };
    case 'offline':
      return {
        icon: 'wifi-off',
        tone: 'warning',
        title: t`Full text unavailable offline`,
        description: t`It will load as soon as you are back online.`,
        canRetry: true,
      };
    case 'failed':
      return {
        icon: 'alert-triangle',
        tone: 'warning',
        title: t`Couldn't load the article`,
        description: t`Something went wrong on our side. Try again in a moment.`,
        canRetry: true,
      };
    case 'missing':
      return {
        icon: 'archive',
        tone: 'accent',
        title: t`This article is no longer available`,
        description: t`News is kept for 30 days. Bookmark an article to keep it for good.`,
        canRetry: false,
      };
  }
}
