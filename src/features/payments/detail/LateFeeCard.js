import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { LabeledValue } from './LabeledValue';
import { useRecordForm } from '../../../common/forms/useRecordForm';
import { formatWorkDates } from '../../../common/payments/describeCheck';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormSheet } from '../../../components/form/FormSheet';
import { IconCircle } from '../../../components/IconCircle';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { ListRow } from '../../../components/ListRow';
import { RowAmount } from '../../../components/RowAmount';
import { RowGroup } from '../../../components/RowGroup';
import { formatShortDate } from '../../../domain/dateFormat';
import { getPostmarkDate } from '../../../domain/payments/lateFees';
import { i18n } from '../../../i18n';
import { describeLateFee } from '../describeLateFee';

function describeRow(lateFee, today) {
  const date = formatShortDate(lateFee.deadlineDate, today);
  const deadline = i18n.t('payments.lateFee.deadline', { date });
  const hasFee = lateFee.feeCents > 0;
  if (lateFee.isRunning) {
    const title = hasFee && i18n.t('payments.lateFee.titles.pending');
    return [title, deadline, describeLateFee(lateFee)];
  }
  const title = i18n.t(`payments.lateFee.titles.${hasFee ? 'final' : 'none'}`);
  return [title, deadline, hasFee && describeLateFee(lateFee)];
}

/** The mailing deadline and late fee of each work week. A received check takes its postmark. */
export function LateFeeCard({ check, lateFees, today }) {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoints();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const postmarkDate = check.type === 'received' && getPostmarkDate(check.payment);

  if (lateFees.length === 0) {
    return null;
  }

  function renderRow(lateFee) {
    const [title, ...captions] = describeRow(lateFee, today).filter(Boolean);
    const workDates =
      lateFees.length > 1
        ? [t('payments.lateFee.days', { dates: formatWorkDates(lateFee.days, today) })]
        : [];
    const hasFee = lateFee.feeCents > 0;
    return (
      <ListRow
        key={lateFee.days[0].shoot.id}
        leading={
          !isCompact && (
            <IconCircle icon="hourglass-outline" tone={hasFee ? 'primary' : 'neutral'} />
          )
        }
        title={title}
        subtitle={[...workDates, ...captions].join('\n')}
        trailing={hasFee && <RowAmount amountCents={lateFee.feeCents} />}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {lateFees.map(renderRow)}
        {lateFees.some(({ isRunning }) => !isRunning) && (
          <LabeledValue
            label={t('payments.lateFee.postmark')}
            value={postmarkDate && formatShortDate(postmarkDate, today)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <PostmarkSheet check={check} today={today} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function createPostmarkSchema({ days, payment: { receivedDate } }, today) {
  const firstDate = days[0].shoot.date;
  const postmarkDate = z
    .string()
    .refine(
      (date) => date >= firstDate,
      i18n.t('payments.validation.beforeFirstDay', { date: formatShortDate(firstDate, today) }),
    )
    .refine(
      (date) => date <= receivedDate,
      i18n.t('payments.validation.afterArrival', { date: formatShortDate(receivedDate, today) }),
    );
  return z.object({ postmarkDate: postmarkDate.nullable() });
}

function PostmarkSheet({ check, today, onClose }) {
  const { t } = useTranslation();
  const { form, saveEdit } = useRecordForm('payments', check.payment, {
    schema: createPostmarkSchema(check, today),
    getValues: ({ postmarkDate }) => ({ postmarkDate }),
  });

  return (
    <FormSheet
      title={t('payments.lateFee.postmarkTitle')}
      subtitle={t('payments.lateFee.postmarkMessage')}
      form={form}
      onSave={saveEdit}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="postmarkDate"
        mode="date"
        label={t('payments.lateFee.postmark')}
        initialPickerValue={check.payment.receivedDate}
        isClearable
      />
    </FormSheet>
  );
}
