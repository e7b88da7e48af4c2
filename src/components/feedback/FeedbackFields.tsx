import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldError } from 'react-hook-form';
import { View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import {
  countFeedbackLength,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
  type FeedbackDraft,
  type FeedbackErrorCode,
} from '@/domain/feedback';
import type { SectionScroll } from '@/hooks/useSectionScroll';

import { FeedbackTypePicker } from './FeedbackTypePicker';
import { FEEDBACK_TYPE_DETAILS } from './feedbackTypes';

interface FeedbackFieldsProps {
  control: Control<FeedbackDraft>;
  /** Keeps the focused field above the keyboard. */
  sectionScroll: SectionScroll<keyof FeedbackDraft>;
}

export function FeedbackFields({ control, sectionScroll }: FeedbackFieldsProps): ReactElement {
  const { t } = useLingui();
  const type = useController({ control, name: 'type' });
  const text = useController({ control, name: 'text' });
  const sourceUrl = useController({ control, name: 'sourceUrl' });

  const errorMessages: Record<FeedbackErrorCode, string> = {
    textTooShort: t`Write at least ${MIN_FEEDBACK_LENGTH} characters`,
    textTooLong: t`Shorten the message to ${MAX_FEEDBACK_LENGTH} characters`,
    urlInvalid: t`Enter a web address, such as example.com`,
  };

  function translateError(error: FieldError | undefined): string | undefined {
    return error && errorMessages[error.message as FeedbackErrorCode];
  }

  return (
    <>
      <FeedbackTypePicker value={type.field.value} onChange={type.field.onChange} />
      <View onLayout={(event) => sectionScroll.recordOffset('text', event)}>
        <TextField
          field={text.field}
          label={t`Message`}
          placeholder={t(FEEDBACK_TYPE_DETAILS[type.field.value].placeholder)}
          multiline
          counter={{ count: countFeedbackLength(text.field.value), limit: MAX_FEEDBACK_LENGTH }}
          error={translateError(text.fieldState.error)}
          onFocus={() => sectionScroll.scrollToSection('text')}
        />
      </View>
      <View onLayout={(event) => sectionScroll.recordOffset('sourceUrl', event)}>
        <TextField
          field={sourceUrl.field}
          label={t`Source URL (optional)`}
          placeholder="https://"
          inputMode="url"
          enterKeyHint="done"
          autoCapitalize="none"
          autoCorrect={false}
          error={translateError(sourceUrl.fieldState.error)}
          onFocus={() => sectionScroll.scrollToSection('sourceUrl')}
        />
      </View>
    </>
  );
}
