import { useRef, useState } from 'react';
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

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Orders the contact with more productions first, and otherwise the one saved earlier. */
function compareMergePriority(first, second) {
  return (
    second.productionIds.length - first.productionIds.length ||
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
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
  const lastKeepTime = useRef(0);

  function keepContacts(contactIds) {
    // The next pair appears at the same position, where a double tap would dismiss it unseen.
    if (Date.now() - lastKeepTime.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastKeepTime.current = Date.now();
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
