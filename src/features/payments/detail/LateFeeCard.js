import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledValue } from './LabeledValue';
import { PostmarkSheet } from './PostmarkSheet';
import { IconCircle } from '../../../components/IconCircle';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { ListRow } from '../../../components/ListRow';
import { RowAmount } from '../../../components/RowAmount';
import { RowGroup } from '../../../components/RowGroup';
import { formatShortDate } from '../../../domain/dateFormat';
import { getPostmarkDate } from '../../../domain/payments/lateFees';
import { i18n } from '../../../i18n';
import { describeLateFee } from '../describeLateFee';

function describeRow(lateFee, check, today) {
  const date = formatShortDate(lateFee.deadlineDate, today);
  const deadline = i18n.t('payments.lateFee.deadline', { date });
  const hasFee = lateFee.feeCents > 0;
  if (check.type === 'expected') {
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
    const [title, ...captions] = describeRow(lateFee, check, today).filter(Boolean);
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
        subtitle={captions.join('\n')}
        trailing={hasFee && <RowAmount amountCents={lateFee.feeCents} />}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {lateFees.map(renderRow)}
        {check.type === 'received' && (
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
