import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SearchListSheet } from '../../../components/overlay/SearchListSheet';
import { RowSection } from '../../../components/RowSection';
import { useRetainedRecords } from '../../../context/ScreenStoreContext';
import { useStore } from '../../../hooks/useStore';
import { sizes } from '../../../theme';

/**
 * Lists a production's contacts or a contact's productions, and opens the sheet that changes them.
 * @param {object} props
 * @param {'contacts' | 'productions'} props.collection The collection of the listed records.
 * @param {string} [props.emptyIcon] Without it, a section without `rows` is hidden.
 * @param {string} props.ownerName The name of the record that they are linked to.
 * @param {(state: object, query: string) => object[]} props.selectMatches
 * @param {(record: object) => { title: string, subtitle: string }} props.describeRecord
 * @param {(record: object, isLinked: boolean) => void} props.onChange
 */
export function LinkSection({ emptyIcon, banner, rows, ...sheetProps }) {
  const { collection } = sheetProps;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeProps = rows.length > 0 && { icon: undefined, label: t('contacts.links.change') };
  return (
    <>
      <RowSection
        title={t(`contacts.links.${collection}.title`)}
        buttonProps={{ 'aria-label': t(`contacts.links.${collection}.change`), ...changeProps }}
        banner={banner}
        emptyRow={
          emptyIcon && {
            icon: emptyIcon,
            title: t(`contacts.links.${collection}.emptyTitle`),
            subtitle: t(`contacts.links.${collection}.emptyMessage`),
          }
        }
        onAdd={() => setIsSheetOpen(true)}
      >
        {rows}
      </RowSection>
      {isSheetOpen && <LinkSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** A checklist that links and unlinks records. Each change is saved at once. */
export function LinkSheet({
  collection,
  ownerName,
  selectMatches,
  describeRecord,
  linkedIds,
  onChange,
  onCreate,
  onClose,
}) {
  const { t } = useTranslation();
  const state = useStore((currentState) => currentState);
  useRetainedRecords();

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

  function createContact() {
    onClose();
    onCreate();
  }

  return (
    <SearchListSheet
      title={t(`contacts.links.${collection}.title`)}
      subtitle={t(`contacts.links.${collection}.hint`, { name: ownerName })}
      header={
        onCreate && (
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('contacts.editor.newTitle')}
            onPress={createContact}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
      searchLabel={t(`contacts.links.${collection}.search`)}
      checkedIds={linkedIds}
      listMatches={(query) => selectMatches(state, query)}
      renderRow={renderRow}
      onClose={onClose}
    />
  );
}
