import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountantSheet } from './accountant/AccountantSheet';
import { EarningsBreakdown, EarningsLinks } from './EarningsBreakdown';
import { EarningsCard } from './EarningsCard';
import { ReimbursementSection } from './ReimbursementSection';
import { selectEarnings } from './selectEarnings';
import { UnionProgressCard } from './union/UnionProgressCard';
import { YearButton } from './YearButton';
import { ADD_SHOOT_HREF } from '../../common/navigation/destinations';
import { ProLockedState } from '../../common/subscription/ProLockedState';
import { useProAccess } from '../../common/subscription/useProAccess';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Columns } from '../../components/layout/Columns';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getYear } from '../../domain/dates';
import { YEAR_BASES } from '../../domain/earnings/years';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { translateOptions } from '../../i18n/translateOptions';
import { selectEarningsYears, selectLatestPaymentYear } from '../../store/selectors';
import { sizes } from '../../theme';

const EMPTY_ACTION_HREFS = { paid: '/payment/new', worked: ADD_SHOOT_HREF };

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
  const years = useClockSelector(selectEarningsYears);
  const currentYear = getYear(useToday());
  const defaultYear = useStore(selectLatestPaymentYear) ?? years[0] ?? currentYear;
  const [selectedYear, setYear] = useState(null);
  const year = years.includes(selectedYear) ? selectedYear : defaultYear;
  const [basis, setBasis] = useState('paid');
  const earnings = useClockSelector((state, clock) => selectEarnings(state, clock, year, basis));
  const [isAccountantSheetOpen, setIsAccountantSheetOpen] = useState(false);
  const hasIncome = earnings.groups.month.length > 0;
  const yearProps = { year, basis, earnings };

  const emptyCard = (
    <Card>
      <EmptyState
        icon="cash-outline"
        title={t(`earnings.empty.${basis}.title`, { year })}
        message={t(`earnings.empty.${basis}.message`)}
        actionLabel={t(`earnings.empty.${basis}.action`)}
        onAction={() => router.navigate(EMPTY_ACTION_HREFS[basis])}
      />
    </Card>
  );
  return (
    <ScrollScreen
      header={
        <DestinationHeader
          title={t('earnings.title')}
          action={<YearButton years={years} value={year} onChange={setYear} />}
        />
      }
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
      <SegmentedControl
        label={t('earnings.basis')}
        options={translateOptions('earnings.bases', YEAR_BASES)}
        value={basis}
        onChange={setBasis}
      />
      <Columns
        first={
          <>
            {hasIncome ? <EarningsCard {...yearProps} /> : emptyCard}
            <EarningsLinks {...yearProps} />
          </>
        }
        second={
          <>
            {hasIncome && <EarningsBreakdown {...yearProps} />}
            <ReimbursementSection {...yearProps} />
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
