import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ThemeId } from '@/domain/themeId';

export const THEME_NAMES: Record<ThemeId, MessageDescriptor> = {
  light: msg`Light`,
  graphite: msg`Graphite`,
  midnight: msg`Midnight`,
  forest: msg`Forest`,
  ocean: msg`Ocean`,
  plum: msg`Plum`,
};
