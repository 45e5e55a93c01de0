import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { markDistinct } from './duplicateActions';
import { MergeSheet } from './MergeSheet';
import { Banner } from '../../../components/Banner';
import { useSave } from '../../../components/overlay/useSave';
import { useServices } from '../../../context/ServicesContext';
import { findDuplicates } from '../../../domain/contacts/duplicates';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { selectDuplicateIndex } from '../contactSelectors';

/** Returns `{ contactIds, message }` or null. The contact that was saved earlier comes first. */
function findFirstPair(contacts, duplicateIndex) {
  const contact = contacts.find(
    (candidate) => findDuplicates(candidate, duplicateIndex).length > 0,
  );
  if (!contact) {
    return null;
  }
  const [duplicate] = findDuplicates(contact, duplicateIndex);
  const [earlier, later] = [contact, duplicate.contact].sort(
    (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  );
  const messageKey = earlier.name === later.name ? 'sameNameMessage' : 'message';
  return {
    contactIds: [earlier.id, later.id],
    message: i18n.t(`contacts.duplicates.${messageKey}`, {
      firstName: earlier.name,
      secondName: later.name,
      reason: i18n.t(`contacts.duplicates.reasons.${duplicate.reasons[0]}`),
    }),
  };
}

/**
 * Offers Merge or Keep both for the first of `contacts` that duplicates any saved contact. It is
 * derived from the store, so it also covers a duplicate that arrives from another device.
 * @param {(keptId: string) => void} [props.onBeforeMerge] Runs before the other contact is deleted.
 */
export function DuplicateBanner({ contacts, onBeforeMerge }) {
  const { t } = useTranslation();
  const { getRegionCode } = useServices();
  const { runTransaction } = useActions();
  const saveChange = useSave();
  const regionCode = getRegionCode();
  const duplicateIndex = useStore((state) => selectDuplicateIndex(state, regionCode));
  // An open sheet keeps its pair when an incoming change gives the banner another.
  const [[targetId, sourceId], setMergingIds] = useState([]);
  const target = useStore((state) => state.contacts[targetId]);
  const source = useStore((state) => state.contacts[sourceId]);
  const pair = findFirstPair(contacts, duplicateIndex);

  function keepContacts(contactIds) {
    saveChange(
      () => runTransaction((transaction) => markDistinct(transaction, contactIds)),
      t('contacts.duplicates.keptBoth'),
    );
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
