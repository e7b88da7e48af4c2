import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { IconName } from '@/components/ui/Icon';
import type { FeedbackType } from '@/domain/feedback';
import type { IconTint } from '@/theme/palette';

interface FeedbackTypeDetails {
  name: MessageDescriptor;
  placeholder: MessageDescriptor;
  icon: IconName;
  tint: IconTint;
}

export const FEEDBACK_TYPE_DETAILS: Record<FeedbackType, FeedbackTypeDetails> = {
  source: {
    name: msg`Suggest source`,
    placeholder: msg`Which publisher should we add, and why?`,
    icon: 'rss',
    tint: 'sky',
  },
  idea: {
    name: msg`Idea`,
    placeholder: msg`What would make Hortai better?`,
    icon: 'star',
    tint: 'amber',
  },
  problem: {
    name: msg`Problem`,
    placeholder: msg`What went wrong, and on which screen?`,
    icon: 'alert-triangle',
    tint: 'red',
  },
};
