import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MergeSheet } from './MergeSheet';
import { Banner } from '../../../components/Banner';
import { useSave } from '../../../components/overlay/useSave';
import { useServices } from '../../../context/ServicesContext';
import { findDuplicates } from '../../../domain/contacts/duplicates';
import { compareMergePriority } from '../../../domain/contacts/mergeContacts';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { selectDuplicateIndex } from '../contactSelectors';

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
  // The sheet's ids are held in state, so that a sync that changes `pair` does not affect it.
  const [[targetId, sourceId], setMergingIds] = useState([]);
  const target = useStore((state) => state.contacts[targetId]);
  const source = useStore((state) => state.contacts[sourceId]);
  const pair = findFirstPair(contacts, duplicateIndex);

  function markDistinct(contactIds) {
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
              onPress: () => markDistinct(pair.contactIds),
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

/** Returns `{ contactIds: [targetId, sourceId], message }`, or null. */
function findFirstPair(contacts, duplicateIndex) {
  const contact = contacts.find(
    (candidate) => findDuplicates(candidate, duplicateIndex).length > 0,
  );
  if (!contact) {
    return null;
  }
  const [duplicate] = findDuplicates(contact, duplicateIndex);
  const [target, source] = [contact, duplicate.contact].sort(compareMergePriority);
  const messageKey = target.name === source.name ? 'sameNameMessage' : 'message';
  return {
    contactIds: [target.id, source.id],
    message: i18n.t(`contacts.duplicates.${messageKey}`, {
      firstName: target.name,
      secondName: source.name,
      reason: i18n.t(`contacts.duplicates.reasons.${duplicate.reasons[0]}`),
    }),
  };
}
