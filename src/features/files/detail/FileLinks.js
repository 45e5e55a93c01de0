import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectPaymentCaption } from '../../../common/files/fileSelectors';
import { ReceivedCheckRow } from '../../../common/payments/ReceivedCheckRow';
import { DatedShootRow } from '../../../common/shoots/DatedShootRow';
import { ShootPickerSheet } from '../../../common/shoots/ShootPickerSheet';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SearchListSheet } from '../../../components/overlay/SearchListSheet';
import { useSave } from '../../../components/overlay/useSave';
import { RowAmount } from '../../../components/RowAmount';
import { RowGroup } from '../../../components/RowGroup';
import { TextButton } from '../../../components/TextButton';
import { formatShortDate } from '../../../domain/dateFormat';
import { listLinkFields } from '../../../domain/files';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectDatedPayments, selectDay, selectExpense } from '../../../store/selectors';

const MAX_PAYMENT_COUNT = 20;

/** Lists the records that a file is linked to, and offers the links that its kind allows. */
export function FileLinks({ attachment }) {
  const { updateRecord } = useActions();
  const saveChange = useSave();
  const payment = useStore((state) => state.payments[attachment.paymentId]);
  const expense = useStore((state) => selectExpense(state, attachment.expenseId));
  const day = useStore((state) => selectDay(state, attachment.shootId));
  const [openField, setOpenField] = useState(null);
  const linkFields = listLinkFields(attachment.kind);
  const closeSheet = () => setOpenField(null);

  async function saveLink(id) {
    if (await saveChange(() => updateRecord('attachments', attachment.id, { [openField]: id }))) {
      closeSheet();
    }
  }

  return (
    <>
      <RowGroup>
        {(payment || linkFields.includes('paymentId')) && (
          <PaymentLink payment={payment} onChange={() => setOpenField('paymentId')} />
        )}
        {(expense || linkFields.includes('expenseId')) && (
          <ExpenseLink attachment={attachment} expense={expense} />
        )}
        {(day || linkFields.includes('shootId')) && (
          <ShootLink day={day} onChange={() => setOpenField('shootId')} />
        )}
      </RowGroup>
      {openField === 'paymentId' && (
        <PaymentPickerSheet linkedId={payment?.id} onSelect={saveLink} onClose={closeSheet} />
      )}
      {openField === 'shootId' && (
        <ShootPickerSheet
          linkedId={day?.shoot.id ?? null}
          onSelect={saveLink}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function ShootLink({ day, onChange }) {
  const { t } = useTranslation();

  return day ? (
    <DatedShootRow
      day={day}
      actions={
        <TextButton
          label={t('files.link.change')}
          aria-label={t('files.link.changeLabel')}
          onPress={onChange}
        />
      }
      onPress={() => router.navigate(`/shoot/${day.shoot.id}`)}
    />
  ) : (
    <ListRow
      leading={<IconCircle icon="link-outline" tone="primary" />}
      title={t('files.link.title')}
      subtitle={t('files.link.hint')}
      hasChevron
      onPress={onChange}
    />
  );
}

/** Opens the expense that a receipt belongs to, or offers to create it. */
function ExpenseLink({ attachment, expense }) {
  const { t } = useTranslation();
  const { requirePro } = useProAccess();
  const icon = <IconCircle icon="receipt-outline" tone="success" />;

  function addExpense() {
    if (requirePro()) {
      router.navigate(`/expense/new?attachmentId=${attachment.id}`);
    }
  }

  if (expense) {
    return (
      <ListRow
        leading={icon}
        title={t('files.expense.linked')}
        subtitle={t(`expenses.categories.${expense.category}`)}
        trailing={<RowAmount amountCents={expense.amountCents} />}
        hasChevron
        onPress={() => router.navigate(`/expense/${expense.id}/edit`)}
      />
    );
  }
  return (
    <ListRow
      leading={icon}
      title={t('files.expense.add')}
      subtitle={t('files.expense.hint')}
      hasChevron
      onPress={addExpense}
    />
  );
}

/** Opens the payment that a pay stub belongs to, or offers to link it to one. */
function PaymentLink({ payment, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const caption = useStore((state) => selectPaymentCaption(state, payment?.id));
  const icon = <IconCircle icon="cash-outline" tone="success" />;

  return payment ? (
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
          onPress={onChange}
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
      onPress={onChange}
    />
  );
}

/** `onSelect` receives a payment's id, or null to remove the link to `linkedId`. */
function PaymentPickerSheet({ linkedId, onSelect, onClose }) {
  const { t } = useTranslation();
  const latestPayments = useStore(selectDatedPayments).slice(-MAX_PAYMENT_COUNT).reverse();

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
      maxRowCount={MAX_PAYMENT_COUNT}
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
