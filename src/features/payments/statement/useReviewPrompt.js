import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewCards, useCheckReviewItems } from '../../../common/review/ReviewItems';
import { useReviewEntries } from '../../../common/review/useReviewEntries';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';

/**
 * Returns `requestSend`, which calls `sendStatement` at once if `check` has no review items and
 * otherwise offers them first, and the `reviewSheet` element that the caller renders.
 * @param {'email' | 'pdf'} format
 */
export function useReviewPrompt(check, format, sendStatement) {
  const items = useCheckReviewItems(check);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function closeAndSend() {
    closeSheet();
    return sendStatement();
  }

  return {
    requestSend: () => (items.length > 0 ? setIsOpen(true) : sendStatement()),
    reviewSheet: isOpen && (
      <ReviewSheet items={items} format={format} onSend={closeAndSend} onClose={closeSheet} />
    ),
  };
}

function ReviewSheet({ items, format, onSend, onClose }) {
  const { t } = useTranslation();
  const { entries, handlers } = useReviewEntries(items);
  const isSettled = items.length === 0;

  function openLink(link) {
    if (link.href) {
      onClose();
    }
    handlers.onOpenLink(link);
  }

  return (
    <Sheet
      title={t('review.prompt.title')}
      subtitle={t('review.prompt.subtitle', { count: items.length })}
      onClose={onClose}
    >
      <ReviewCards entries={entries} handlers={{ ...handlers, onOpenLink: openLink }} />
      <Button
        variant={isSettled ? 'primary' : 'secondary'}
        label={t(`review.prompt.${format}.${isSettled ? 'settled' : 'open'}`)}
        onPress={onSend}
      />
    </Sheet>
  );
}
