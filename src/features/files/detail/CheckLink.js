import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCheckCaption } from '../../../common/files/fileSelectors';
import { ReceivedCheckRow } from '../../../common/payments/ReceivedCheckRow';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SearchListSheet } from '../../../components/overlay/SearchListSheet';
import { useSave } from '../../../components/overlay/useSave';
import { TextButton } from '../../../components/TextButton';
import { formatShortDate } from '../../../domain/dateFormat';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectDatedPayments } from '../../../store/selectors';

const MAX_ROW_COUNT = 20;

/** Opens the check that a stub belongs to, or offers to link it to one. */
export function CheckLink({ attachment }) {
  const { t } = useTranslation();
  const { updateRecord } = useActions();
  const saveChange = useSave();
  const today = useToday();
  const payment = useStore((state) => state.payments[attachment.paymentId]);
  const caption = useStore((state) => selectCheckCaption(state, attachment.paymentId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const icon = <IconCircle icon="cash-outline" tone="success" />;

  async function linkCheck(paymentId) {
    if (await saveChange(() => updateRecord('attachments', attachment.id, { paymentId }))) {
      setIsSheetOpen(false);
    }
  }

  return (
    <>
      {payment ? (
        <ListRow
          leading={icon}
          title={caption}
          subtitle={
            payment.receivedDate &&
            t('files.check.received', { date: formatShortDate(payment.receivedDate, today) })
          }
          actions={
            <TextButton
              label={t('files.link.change')}
              aria-label={t('files.check.changeLabel')}
              onPress={openSheet}
            />
          }
          onPress={() => router.navigate(`/payment/${payment.id}`)}
        />
      ) : (
        <ListRow
          leading={icon}
          title={t('files.check.link')}
          subtitle={t('files.check.hint')}
          hasChevron
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <LinkCheckSheet
          linkedId={payment?.id}
          onSelect={linkCheck}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** `onSelect` receives a payment's id, or null to remove the link to `linkedId`. */
function LinkCheckSheet({ linkedId, onSelect, onClose }) {
  const { t } = useTranslation();
  const latestPayments = useStore(selectDatedPayments).slice(-MAX_ROW_COUNT).reverse();

  return (
    <SearchListSheet
      title={t('files.check.link')}
      subtitle={t('files.check.latest')}
      header={
        linkedId && (
          <Button
            variant="secondary"
            label={t('files.check.unlink')}
            onPress={() => onSelect(null)}
          />
        )
      }
      emptyMessage={t('files.check.noChecks')}
      maxRowCount={MAX_ROW_COUNT}
      listMatches={() => latestPayments}
      renderRow={(payment) => (
        <ReceivedCheckRow
          key={payment.id}
          payment={payment}
          notice={payment.id === linkedId && t('files.link.current')}
          onPress={() => onSelect(payment.id)}
        />
      )}
      onClose={onClose}
    />
  );
}
