import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOpenChecks } from './paymentDefaults';
import { describeWorkDates, getCheckHref } from '../../../common/payments/describeCheck';
import { ExpectedCheckRow } from '../../../common/payments/ExpectedCheckRow';
import { createDayMatcher } from '../../../common/shoots/shootSearch';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { SearchListSheet } from '../../../components/overlay/SearchListSheet';
import { RowGroup } from '../../../components/RowGroup';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { RemainderRow } from '../RemainderRow';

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

  function listMatches(query) {
    const matchesDay = createDayMatcher(query);
    return checks.filter((check) => check.days.some(matchesDay));
  }

  function renderRow(check) {
    const Row = check.type === 'received' ? RemainderRow : ExpectedCheckRow;
    return (
      <Row
        key={getCheckHref(check)}
        check={check}
        today={today}
        onPress={() => selectCheck(check)}
      />
    );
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
        <SearchListSheet
          title={t('payments.form.chooseCheck')}
          searchLabel={checks.length > MAX_ROW_COUNT ? t('payments.form.searchChecks') : null}
          maxRowCount={MAX_ROW_COUNT}
          listMatches={listMatches}
          renderRow={renderRow}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
