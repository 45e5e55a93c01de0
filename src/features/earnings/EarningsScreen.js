import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountantSheet } from './accountant/AccountantSheet';
import { EarningsBreakdown, EstimateNotices } from './EarningsBreakdown';
import { EarningsCard } from './EarningsCard';
import { ReimbursementSection } from './ReimbursementSection';
import { UnionProgressCard } from './union/UnionProgressCard';
import { ProLockedState } from '../../common/subscription/ProLockedState';
import { useProAccess } from '../../common/subscription/useProAccess';
import { useSelectedYear } from '../../common/years/useSelectedYear';
import { YearChips } from '../../common/years/YearChips';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Columns } from '../../components/layout/Columns';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import {
  selectEarningsYears,
  selectLatestPaymentYear,
  selectYearEarnings,
} from '../../store/selectors';
import { sizes } from '../../theme';

export function EarningsScreen() {
  const { t } = useTranslation();
  const { hasPro } = useProAccess({ promptsOnOpen: true });

  if (!hasPro) {
    return (
      <ScrollScreen header={<DestinationHeader title={t('earnings.title')} />}>
        <ProLockedState title={t('earnings.locked.title')} message={t('earnings.locked.message')} />
      </ScrollScreen>
    );
  }
  return <YearEarningsScreen />;
}

function YearEarningsScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const years = useStore(selectEarningsYears);
  const [year, setYear] = useSelectedYear(years, useStore(selectLatestPaymentYear));
  const earnings = useStore((state) => selectYearEarnings(state, year));
  const [isAccountantSheetOpen, setIsAccountantSheetOpen] = useState(false);
  const hasChecks = earnings.parts.length > 0;

  const emptyCard = (
    <Card>
      <EmptyState
        icon="cash-outline"
        title={t('earnings.empty.title', { year })}
        message={t('earnings.empty.message')}
        actionLabel={t('earnings.empty.action')}
        onAction={() => router.navigate('/payment/new')}
      />
    </Card>
  );
  return (
    <ScrollScreen
      header={<DestinationHeader title={t('earnings.title')} subtitle={t('earnings.subtitle')} />}
      footer={
        years.length > 0 && (
          <Button
            icon="share-outline"
            label={t('accountant.title')}
            onPress={() => setIsAccountantSheetOpen(true)}
          />
        )
      }
      maxWidth={sizes.contentMaxWidth}
      onRefresh={syncNow}
    >
      <YearChips years={years} value={year} onChange={setYear} />
      <Columns
        first={
          <>
            {hasChecks ? <EarningsCard year={year} earnings={earnings} /> : emptyCard}
            <EstimateNotices year={year} earnings={earnings} />
          </>
        }
        second={
          <>
            {hasChecks && <EarningsBreakdown year={year} earnings={earnings} />}
            <ReimbursementSection earnings={earnings} />
            <UnionProgressCard year={year} />
          </>
        }
      />
      {isAccountantSheetOpen && (
        <AccountantSheet year={year} onClose={() => setIsAccountantSheetOpen(false)} />
      )}
    </ScrollScreen>
  );
}
