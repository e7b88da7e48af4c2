import { useLingui } from '@lingui/react/macro';

import {
  MAX_FILTER_NAME_LENGTH,
  MAX_FILTER_TAG_COUNT,
  type FilterErrorCode,
} from '@/domain/filters';
import { MAX_TAG_LENGTH } from '@/domain/tags';

export function useFilterErrorMessage(error: { message?: string } | undefined): string | undefined {
  const { t } = useLingui();
  const messages: Record<FilterErrorCode, string> = {
    nameRequired: t`Enter a name`,
    nameTooLong: t`A name can have at most ${MAX_FILTER_NAME_LENGTH} characters`,
    nameTaken: t`You already have a filter with this name`,
    tooManyTags: t`A filter can have at most ${MAX_FILTER_TAG_COUNT} tags`,
    tagTooLong: t`A tag can have at most ${MAX_TAG_LENGTH} characters`,
    tagConflict: t`A tag cannot be both included and excluded`,
  };
  return error && messages[error.message as FilterErrorCode];
}
