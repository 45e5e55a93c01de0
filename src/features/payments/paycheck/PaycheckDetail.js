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
import { EditButton } from '../../../components/EditButton';
import { IconCircle } from '../../../components/IconCircle';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { formatShortDate } from '../../../domain/dateFormat';
import { isPaid } from '../../../domain/payments/paycheckStatus';
import { findShortfall } from '../../../domain/payments/shortfall';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { getPaymentStatus } from '../../../shared/payments/paymentStatus';
import { describeDateAndRole } from '../../../shared/shoots/describeShoot';
import { FollowUpButtons } from '../followUps/FollowUpButtons';
import { FollowUpSection } from '../followUps/FollowUpSection';

export function PaycheckDetail({ row }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState(null);
  const { shoot, production, paycheck, payment } = row;
  const status = getPaymentStatus(row, today);
  const needsFollowUp = status === 'overdue' || status === 'short';
  const openEditSheet = () => setOpenSheet(isPaid(payment) ? 'payment' : 'dueDate');
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('payments.paycheck.title')}
          subtitle={joinDetails([production.title, formatShortDate(shoot.date, today)])}
          action={<EditButton variant="bodyStrong" onPress={openEditSheet} />}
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
          subtitle={describeDateAndRole(shoot, today)}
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
