import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from './CategoryIcon';
import { ExpenseRow } from './ExpenseRow';
import { SpendingCard } from './SpendingCard';
import { describeMileage } from '../../common/expenses/describeMileage';
import { ProLockedState } from '../../common/subscription/ProLockedState';
import { ReadOnlyBanner } from '../../common/subscription/ReadOnlyBanner';
import { useProAccess } from '../../common/subscription/useProAccess';
import { listMonthSections } from '../../common/years/listMonthSections';
import { ChipGroup } from '../../components/ChipGroup';
import { ChipScroller } from '../../components/ChipScroller';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { CardList } from '../../components/layout/CardList';
import { DestinationHeader } from '../../components/layout/DestinationHeader';
import { ListScreen } from '../../components/layout/ListScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { RowGroup } from '../../components/RowGroup';
import { getYear } from '../../domain/dates';
import { MILEAGE_CATEGORY, sumExpenseCents } from '../../domain/earnings/expenses';
import { formatMoney } from '../../domain/money';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { selectExpenseYears, selectYearSpending } from '../../store/selectors';

/** The expenses of `selectedYear` while that year has any, else of the latest year that has. */
export function ExpensesScreen({ selectedYear }) {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  const years = useStore(selectExpenseYears);
  const currentYear = getYear(useToday());
  const year = years.includes(selectedYear) ? selectedYear : (years[0] ?? currentYear);
  const spending = useStore((state) => selectYearSpending(state, year));
  const { hasPro, requirePro } = useProAccess({ promptsOnOpen: years.length === 0 });
  const hasExpenses = spending.expenses.length > 0;

  function addExpense() {
    if (requirePro()) {
      router.navigate('/expense/new?from=expenses');
    }
  }

  if (!hasPro && years.length === 0) {
    return (
      <ScrollScreen header={<DestinationHeader title={t('expenses.title')} />}>
        <ProLockedState title={t('expenses.locked.title')} message={t('expenses.locked.message')} />
      </ScrollScreen>
    );
  }

  const addButton = (
    <IconButton icon="add" tone="solid" label={t('expenses.add')} onPress={addExpense} />
  );
  const summary = (
    <>
      {!hasPro && <ReadOnlyBanner message={t('expenses.locked.readOnly')} />}
      <YearChips
        years={years}
        value={year}
        onChange={(value) => router.setParams({ year: value })}
      />
      {hasExpenses && <SpendingCard spending={spending} />}
      <MileageLogCard mileageLog={spending.mileageLog} year={year} />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="receipt-outline"
      title={t('expenses.empty.title', { year })}
      message={t('expenses.empty.message')}
      actionLabel={t('expenses.add')}
      onAction={addExpense}
    />
  );
  return (
    <ListScreen
      header={
        <DestinationHeader
          title={t('expenses.title')}
          subtitle={String(year)}
          action={hasExpenses && addButton}
        />
      }
    >
      <CardList
        header={summary}
        sections={listMonthSections(
          spending.expenses,
          (expense) => expense.date,
          (expenses) => formatMoney(sumExpenseCents(expenses)),
        )}
        getItemKey={(expense) => expense.id}
        renderItem={(expense) => (
          <ExpenseRow expense={expense} editorParams={{ from: 'expenses' }} />
        )}
        emptyState={emptyState}
        onRefresh={syncNow}
      />
    </ListScreen>
  );
}

function MileageLogCard({ mileageLog, year }) {
  const { t } = useTranslation();
  const hasTrips = mileageLog.entries.length > 0;
  const noRateCaption =
    mileageLog.valueCents === null && t('expenses.mileage.noRateCaption', { year });
  return (
    <RowGroup>
      <ListRow
        leading={<CategoryIcon category={MILEAGE_CATEGORY} />}
        title={t('expenses.mileage.title')}
        subtitle={
          hasTrips
            ? joinDetails([describeMileage(mileageLog), noRateCaption])
            : t('expenses.mileage.hint')
        }
        trailing={
          hasTrips &&
          mileageLog.valueCents !== null && <RowAmount amountCents={mileageLog.valueCents} />
        }
        hasChevron
        onPress={() => router.navigate(`/mileage?year=${year}`)}
      />
    </RowGroup>
  );
}

/** Chooses among `years`. Hidden when there is only one. */
function YearChips({ years, value, onChange }) {
  const { t } = useTranslation();
  if (years.length <= 1) {
    return null;
  }
  return (
    <ChipScroller>
      <ChipGroup
        label={t('expenses.year')}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={value}
        onChange={onChange}
      />
    </ChipScroller>
  );
}
