import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/FormField';
import type { FeedbackMessage } from '@/domain/feedback';
import { useFeedbackMessages } from '@/hooks/useFeedbackMessages';
import { useRuntime } from '@/hooks/useRuntime';

import { FeedbackMessageCard } from './FeedbackMessageCard';

interface FeedbackHistoryProps {
  /** The message that is in the form, and therefore left out of the list. */
  editedId: string | undefined;
  onEdit: (message: FeedbackMessage) => void;
}

export function FeedbackHistory({ editedId, onEdit }: FeedbackHistoryProps): ReactElement | null {
  const { t } = useLingui();
  const { feedback } = useRuntime();
  const messages = useFeedbackMessages().filter(({ id }) => id !== editedId);
  const [pendingDeletionId, setPendingDeletionId] = useState<string | null>(null);
  if (messages.length === 0) return null;

  function deleteMessage(id: string): void {
    setPendingDeletionId(null);
    feedback.remove(id);
  }

  return (
    <FormField label={t`Your messages`}>
      {messages.map((message) => (
        <FeedbackMessageCard
          key={message.id}
          message={message}
          onEdit={() => onEdit(message)}
          onDelete={() => setPendingDeletionId(message.id)}
        />
      ))}
      {pendingDeletionId !== null && (
        <ConfirmSheet
          title={t`Delete this message?`}
          description={t`It has not reached us, and you will not be able to bring it back.`}
          confirmLabel={t`Delete message`}
          cancelLabel={t`Cancel`}
          isDestructive
          onConfirm={() => deleteMessage(pendingDeletionId)}
          onCancel={() => setPendingDeletionId(null)}
        />
      )}
    </FormField>
  );
}
