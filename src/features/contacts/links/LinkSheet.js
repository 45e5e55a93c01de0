import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SearchInput } from '../../../components/form/SearchInput';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { Sheet } from '../../../components/overlay/Sheet';
import { RowGroup } from '../../../components/RowGroup';
import { useStore } from '../../../hooks/useStore';
import { sizes } from '../../../theme';

// A sheet is not virtualized, so further records are reached through the search.
const MAX_UNLINKED_ROW_COUNT = 6;

/**
 * A searchable checklist that links and unlinks records. Each change is saved at once.
 * @param {object} props
 * @param {'contacts' | 'productions'} props.collection The collection of the listed records.
 * @param {string} props.ownerName The name of the record that they are linked to.
 * @param {(state: object, query: string) => object[]} props.selectMatches
 * @param {(record: object) => { title: string, subtitle: string }} props.describeRecord
 * @param {(record: object, isLinked: boolean) => void} props.onChange
 */
export function LinkSheet({ collection, ownerName, createButton, onClose, ...checklistProps }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`contacts.links.${collection}.title`)}
      subtitle={t(`contacts.links.${collection}.hint`, { name: ownerName })}
      onClose={onClose}
    >
      {createButton}
      <Checklist searchLabel={t(`contacts.links.${collection}.search`)} {...checklistProps} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

function Checklist({ searchLabel, selectMatches, describeRecord, linkedIds, onChange }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Linked rows come first. They regroup only with the query, so none moves when it is toggled.
  const [pinnedIds, setPinnedIds] = useState(() => new Set(linkedIds));
  const matches = useStore((state) => selectMatches(state, query));
  const visibleRecords = [
    ...matches.filter(({ id }) => pinnedIds.has(id)),
    ...matches.filter(({ id }) => !pinnedIds.has(id)).slice(0, MAX_UNLINKED_ROW_COUNT),
  ];
  const hiddenCount = matches.length - visibleRecords.length;

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    setPinnedIds(new Set([...pinnedIds, ...linkedIds]));
  }

  function renderRow(record) {
    const isLinked = linkedIds.includes(record.id);
    return (
      <ListRow
        key={record.id}
        role="checkbox"
        aria-checked={isLinked}
        leading={
          <Icon
            name={isLinked ? 'checkmark-circle' : 'ellipse-outline'}
            size={sizes.iconLarge}
            color={isLinked ? 'onPrimaryContainer' : 'onSurfaceVariant'}
          />
        }
        {...describeRecord(record)}
        onPress={() => onChange(record, !isLinked)}
      />
    );
  }

  return (
    <>
      <SearchInput label={searchLabel} value={query} onChangeText={changeQuery} />
      {matches.length > 0 ? (
        <RowGroup>{visibleRecords.map(renderRow)}</RowGroup>
      ) : (
        <NoMatchesState onReset={() => changeQuery('')} />
      )}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('contacts.links.hiddenCount', { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}
