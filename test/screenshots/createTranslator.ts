import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatter } from '@lingui/format-po';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';

import type { Language } from '@/domain/language';

import { REPOSITORY_DIRECTORY } from '../../scripts/dev/devServer';

export type Translate = (message: string, context?: string) => string;

export function createTranslator(language: Language): Translate {
  const filename = path.join(REPOSITORY_DIRECTORY, 'src/i18n/locales', `${language}.po`);
  const options = { locale: language, sourceLocale: 'en', filename };
  const catalog = formatter().parse(readFileSync(filename, 'utf8'), options);

  return (message, context) => {
    const translation = catalog[generateMessageId(message, context)]?.translation;
    if (!translation) throw new Error(`${filename} has no translation of "${message}"`);
    return translation;
  };
}
