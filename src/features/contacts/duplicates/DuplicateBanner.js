import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MergeSheet } from './MergeSheet';
import { Banner } from '../../../components/Banner';
import { useSave } from '../../../components/overlay/useSave';
import { useServices } from '../../../context/ServicesContext';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectDuplicateIndex } from '../contactSelectors';
import { findFirstPair } from './findFirstPair';

/**
 * Offers Merge or Keep both for the first of `contacts` that duplicates any saved contact. It is
 * derived from the store, so it also covers a duplicate that arrives from another device.
 * @param {(keptId: string) => void} [props.onBeforeMerge] Runs before the other contact is deleted.
 */
export function DuplicateBanner({ contacts, onBeforeMerge }) {
  const { t } = useTranslation();
  const { getRegionCode } = useServices();
  const { markContactsDistinct } = useActions();
  const saveChange = useSave();
  const regionCode = getRegionCode();
  const duplicateIndex = useStore((state) => selectDuplicateIndex(state, regionCode));
  // An open sheet keeps its pair when an incoming change gives the banner another.
  const [[targetId, sourceId], setMergingIds] = useState([]);
  const target = useStore((state) => state.contacts[targetId]);
  const source = useStore((state) => state.contacts[sourceId]);
  const pair = findFirstPair(contacts, duplicateIndex);

  function keepContacts(contactIds) {
    saveChange(() => markContactsDistinct(contactIds), t('contacts.duplicates.keptBoth'));
  }

  return (
    <>
      {pair && (
        <Banner
          tone="primary"
          icon="people"
          title={t('contacts.duplicates.title')}
          message={pair.message}
          actions={[
            {
              label: t('contacts.duplicates.merge'),
              onPress: () => setMergingIds(pair.contactIds),
            },
            {
              label: t('contacts.duplicates.keepBoth'),
              onPress: () => keepContacts(pair.contactIds),
            },
          ]}
        />
      )}
      {target && source && (
        <MergeSheet
          target={target}
          source={source}
          regionCode={regionCode}
          onBeforeMerge={onBeforeMerge}
          onClose={() => setMergingIds([])}
        />
      )}
    </>
  );
}
