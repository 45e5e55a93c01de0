import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DismissShortfallRow } from './DismissShortfallRow';
import { DueDateSheet } from './DueDateSheet';
import { PayBreakdownRow } from './PayBreakdownRow';
import { PaycheckCard } from './PaycheckCard';
import { PaycheckFigures } from './PaycheckFigures';
import { PaymentSheet } from './PaymentSheet';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { TextButton } from '../../../components/TextButton';
import { formatShortDate, formatWeekdayDate } from '../../../domain/dateFormat';
import { isPaid } from '../../../domain/payments/paycheckStatus';
import { findShortfall } from '../../../domain/payments/shortfall';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { selectShootRow } from '../../../store/selectors';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { FollowUpButtons } from '../followUps/FollowUpButtons';
import { FollowUpSection } from '../followUps/FollowUpSection';
import { getPaymentStatus } from '../paymentStatus';

export function PaycheckScreen({ paycheckId }) {
  const row = useStore((state) => selectShootRow(state, paycheckId));
  return row?.paycheck ? <PaycheckDetail row={row} /> : <NotFoundScreen />;
}

function PaycheckDetail({ row }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState(null);
  const { shoot, production, paycheck, payment } = row;
  const status = getPaymentStatus(row, today);
  const needsFollowUp = status === 'overdue' || status === 'short';
  const separator = t('payments.separator');
  const openEditSheet = () => setOpenSheet(isPaid(payment) ? 'payment' : 'dueDate');
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('payments.paycheck.title')}
          subtitle={[production.title, formatShortDate(shoot.date, today)].join(separator)}
          action={
            <TextButton variant="bodyStrong" label={t('common.edit')} onPress={openEditSheet} />
          }
        />
      }
      footer={<FollowUpButtons row={row} today={today} isEmphasized={needsFollowUp} />}
      onRefresh={syncNow}
    >
      <PaycheckCard row={row} today={today}>
        {!isPaid(payment) && (
          <Button
            variant={needsFollowUp ? 'inverse' : 'primary'}
            icon="checkmark"
            label={t('payments.paycheck.markPaid')}
            onPress={() => setOpenSheet('payment')}
          />
        )}
      </PaycheckCard>
      <PaycheckFigures row={row} today={today} onEdit={openEditSheet} />
      <FollowUpSection paycheckId={paycheck.id} today={today} />
      <RowGroup>
        <PayBreakdownRow row={row} />
        <ListRow
          leading={<IconCircle icon="film-outline" />}
          title={t('payments.paycheck.shoot')}
          subtitle={[
            formatWeekdayDate(shoot.date, today),
            t(`common.roles.${shoot.roleType}`),
          ].join(separator)}
          hasChevron
          onPress={() => router.navigate(`/shoot/${shoot.id}`)}
        />
        {findShortfall(paycheck, payment) && <DismissShortfallRow payment={payment} />}
      </RowGroup>
      {openSheet === 'payment' && <PaymentSheet row={row} today={today} onClose={closeSheet} />}
      {openSheet === 'dueDate' && <DueDateSheet row={row} today={today} onClose={closeSheet} />}
    </ScrollScreen>
  );
}
