import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { FeedbackFields } from '@/components/feedback/FeedbackFields';
import { FeedbackHistory } from '@/components/feedback/FeedbackHistory';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { useShowToast } from '@/components/ui/ToastProvider';
import { feedbackFormSchema, type FeedbackDraft, type FeedbackMessage } from '@/domain/feedback';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { useSectionScroll } from '@/hooks/useSectionScroll';
import { useIsOffline } from '@/hooks/useSyncStatus';

const EMPTY_DRAFT: FeedbackDraft = { type: 'source', text: '', sourceUrl: '' };

function toDraft({ type, text, sourceUrl }: FeedbackMessage): FeedbackDraft {
  return { type, text, sourceUrl: sourceUrl ?? '' };
}

export function FeedbackScreen(): ReactElement {
  const { t } = useLingui();
  const { feedback } = useRuntime();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const sectionScroll = useSectionScroll<keyof FeedbackDraft>();
  const { scrollRef } = sectionScroll;
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: EMPTY_DRAFT,
  });
  const hasTypedText = Boolean(formState.dirtyFields.text || formState.dirtyFields.sourceUrl);
  const discardGuard = useDiscardGuard(hasTypedText);
  const [editedId, setEditedId] = useState<string>();
  // Set while the reader is asked whether typed text may be replaced; null stands for an empty form.
  const [pendingLoad, setPendingLoad] = useState<{ message: FeedbackMessage | null }>();

  function loadMessage(message: FeedbackMessage | null): void {
    setPendingLoad(undefined);
    setEditedId(message?.id);
    reset(message ? toDraft(message) : EMPTY_DRAFT);
    if (message) scrollRef.current?.scrollTo({ y: 0 });
  }

  function requestLoad(message: FeedbackMessage | null): void {
    Keyboard.dismiss();
    if (hasTypedText) {
      setPendingLoad({ message });
    } else {
      loadMessage(message);
    }
  }

  async function sendDraft(draft: FeedbackDraft): Promise<void> {
    const status = await feedback.submit(draft, editedId);
    // The other outcomes have their toasts on every screen, since a retry can end at any time.
    if (status === 'queued') {
      showToast({ icon: 'clock', message: t`Saved. We will send it as soon as we can.` });
    }
  }

  // The queue stores the message before it sends, so the form does not wait for the network.
  function submitDraft(draft: FeedbackDraft): void {
    void sendDraft(draft);
    Keyboard.dismiss();
    loadMessage(null);
  }

  return (
    <FormScreen title={t`Feedback`} scrollRef={scrollRef}>
      {isOffline && (
        <Banner
          icon="wifi-off"
          title={t`You are offline`}
          description={t`Your message will be sent when the connection returns.`}
        />
      )}
      {editedId && <Banner icon="edit-2" tone="accent" title={t`Editing an unsent message`} />}
      <FeedbackFields control={control} sectionScroll={sectionScroll} />
      <View className="gap-2">
        <Button label={t`Send`} icon="send" onPress={() => handleSubmit(submitDraft)()} />
        {editedId && (
          <Button label={t`Cancel editing`} variant="secondary" onPress={() => requestLoad(null)} />
        )}
      </View>
      <FeedbackHistory editedId={editedId} onEdit={requestLoad} />
      {pendingLoad && (
        <DiscardSheet
          description={t`The text you typed has not been sent.`}
          onConfirm={() => loadMessage(pendingLoad.message)}
          onCancel={() => setPendingLoad(undefined)}
        />
      )}
      {discardGuard.isConfirming && (
        <DiscardSheet
          description={t`The text you typed has not been sent.`}
          onConfirm={discardGuard.confirm}
          onCancel={discardGuard.cancel}
        />
      )}
    </FormScreen>
  );
}
