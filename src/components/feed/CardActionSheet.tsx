import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { SheetAction } from '@/components/ui/SheetAction';
import type { ArticleCard } from '@/domain/article';
import { logError } from '@/utils/logError';

import { useCardActions, type CardAction } from './useCardActions';

interface CardActionSheetProps {
  card: ArticleCard;
  onClose: () => void;
}

export function CardActionSheet({ card, onClose }: CardActionSheetProps): ReactElement {
  const actions = useCardActions(card);

  async function runAndClose(action: CardAction): Promise<void> {
    const result = action.run().catch(logError);
    // iOS dismisses the share sheet together with the modal that presented it.
    if (action.name === 'share') await result;
    onClose();
  }

  return (
    <Sheet title={card.title} onClose={onClose}>
      {actions.map((action) => (
        <SheetAction
          key={action.name}
          icon={action.icon}
          label={action.label}
          onPress={() => void runAndClose(action)}
        />
      ))}
    </Sheet>
  );
}
