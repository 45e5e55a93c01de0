import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOpenChecks } from './paymentDefaults';
import { describeWorkDates, getCheckHref } from '../../../common/payments/describeCheck';
import { ExpectedCheckRow } from '../../../common/payments/ExpectedCheckRow';
import { createDayMatcher } from '../../../common/shoots/shootSearch';
import { AppText } from '../../../components/AppText';
import { SearchInput } from '../../../components/form/SearchInput';
import { ListRow } from '../../../components/ListRow';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { RemainderRow } from '../RemainderRow';

// A sheet is not virtualized, so further checks are reached through the search.
const MAX_ROW_COUNT = 12;

/** Shows which work the draft pays, and offers the open checks if there are several. */
export function CheckPicker({ draftCheck: { production, days }, today, onSelect }) {
  const { t } = useTranslation();
  const checks = useClockSelector(selectOpenChecks);
  const [isOpen, setIsOpen] = useState(false);

  if (checks.length < 2) {
    return null;
  }

  function selectCheck(check) {
    setIsOpen(false);
    onSelect(check);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={production?.title ?? t('payments.form.chooseCheck')}
          subtitle={days.length > 0 && describeWorkDates(days, today)}
          trailing={
            <AppText variant="captionStrong" color="onPrimaryContainer">
              {t('payments.form.change')}
            </AppText>
          }
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title={t('payments.form.chooseCheck')} onClose={() => setIsOpen(false)}>
          <CheckList checks={checks} today={today} onSelect={selectCheck} />
        </Sheet>
      )}
    </>
  );
}

function CheckList({ checks, today, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchesDay = createDayMatcher(query);
  const matches = checks.filter(({ days }) => days.some(matchesDay));

  function renderRow(check) {
    const Row = check.type === 'received' ? RemainderRow : ExpectedCheckRow;
    return (
      <Row key={getCheckHref(check)} check={check} today={today} onPress={() => onSelect(check)} />
    );
  }

  return (
    <>
      {checks.length > MAX_ROW_COUNT && (
        <SearchInput
          label={t('payments.form.searchChecks')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length > 0 ? (
        <RowGroup>{matches.slice(0, MAX_ROW_COUNT).map(renderRow)}</RowGroup>
      ) : (
        <NoMatchesState onReset={() => setQuery('')} />
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('payments.form.hiddenCheckCount', { count: matches.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </>
  );
}
