import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

export function useUnreadLabel(count: number): string {
  const { t } = useLingui();
  return count === 0 ? t`Nothing new` : t`${plural(count, { one: '# new', other: '# new' })}`;
}
