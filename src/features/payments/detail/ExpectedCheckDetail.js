import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckCard } from './CheckCard';
import { DaysSection } from './DaysSection';
import { DueDateSheet } from './DueDateSheet';
import { LabeledValue } from './LabeledValue';
import { LateFeeCard } from './LateFeeCard';
import { ProductionSection } from './ProductionSection';
import { formatDateRange } from '../../../common/payments/describeCheck';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EditButton } from '../../../components/EditButton';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { formatShortDate, formatWeekdayDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { calculateTakeHome } from '../../../domain/pay/takeHome';
import { listLateFees } from '../../../domain/payments/lateFees';
import { useStore } from '../../../hooks/useStore';
import { useSync } from '../../../hooks/useSync';
import { useToday } from '../../../hooks/useToday';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectProfile, selectRates, selectUndatedPayment } from '../../../store/selectors';
import { FollowUpButtons } from '../followUps/FollowUpButtons';
import { FollowUpSection } from '../followUps/FollowUpSection';

function buildCardContent(check, today) {
  const { production, days, daysLate } = check;
  const captionKey = check.isEstimate ? 'owedEstimate' : 'owed';
  const payer = production.payrollCompany;
  const date = formatShortDate(check.expectedDate, today);
  return {
    caption: i18n.t(`payments.check.${captionKey}`, { count: days.length }),
    amountCents: check.grossCents,
    details: i18n.t(payer ? 'payments.check.expectedFrom' : 'payments.expectedOn', {
      payer,
      date,
    }),
    badge:
      daysLate > 0
        ? { tone: 'error', label: i18n.t('payments.check.daysOverdue', { count: daysLate }) }
        : { tone: 'inverse', label: i18n.t('payments.status.expected') },
  };
}

export function ExpectedCheckDetail({ check }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const today = useToday();
  const { production, days } = check;
  const { lateFeeRules } = useStore(selectRates);
  const taxRatePct = useStore((state) => selectProfile(state).taxRatePct);
  const undatedPayment = useStore((state) => selectUndatedPayment(state, days));
  const [isEditing, setIsEditing] = useState(false);
  const openDueDateSheet = () => setIsEditing(true);
  const lateFees = listLateFees(check, { lateFeeRules, today });
  const formHref = undatedPayment
    ? `/payment/${undatedPayment.id}/edit`
    : `/payment/new?shootId=${days[0].shoot.id}&from=check`;

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('payments.check.title')}
          subtitle={joinDetails([production.title, formatDateRange(days, today)])}
          action={<EditButton variant="bodyStrong" onPress={openDueDateSheet} />}
        />
      }
      footer={
        <Button label={t('payments.check.record')} onPress={() => router.navigate(formHref)} />
      }
      onRefresh={syncNow}
    >
      <CheckCard {...buildCardContent(check, today)}>
        <FollowUpButtons check={check} lateFees={lateFees} today={today} />
      </CheckCard>
      {undatedPayment && <Banner message={t('payments.check.undated')} />}
      <LateFeeCard check={check} lateFees={lateFees} today={today} />
      <DaysSection check={check} lateFees={lateFees} today={today} />
      <FollowUpSection check={check} today={today} />
      <Section title={t('payments.check.figures')}>
        <RowGroup>
          <LabeledValue
            label={t('payments.check.expectedDate')}
            value={formatWeekdayDate(check.expectedDate, today)}
            onPress={openDueDateSheet}
          />
          <LabeledValue
            label={t('payments.check.overdueDate')}
            value={formatWeekdayDate(check.overdueDate, today)}
            onPress={openDueDateSheet}
          />
          <LabeledValue
            label={t('payments.check.takeHome')}
            value={formatMoney(calculateTakeHome(check.grossCents, taxRatePct).takeHomeCents)}
          />
        </RowGroup>
      </Section>
      <ProductionSection production={production} />
      {isEditing && (
        <DueDateSheet check={check} today={today} onClose={() => setIsEditing(false)} />
      )}
    </ScrollScreen>
  );
}
