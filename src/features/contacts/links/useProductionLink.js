import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/overlay/ToastProvider';
import { useSave } from '../../../components/overlay/useSave';
import { useActions } from '../../../hooks/useActions';

const MAX_PRODUCTION_COUNT = 500;

function saveProductionLink(transaction, { contactId, productionId, isLinked }) {
  const { productionIds } = transaction.requireRecord('contacts', contactId);
  const otherIds = productionIds.filter((id) => id !== productionId);
  transaction.updateRecord('contacts', contactId, {
    productionIds: isLinked ? [...otherIds, productionId] : otherIds,
  });
}

/** Returns the function that links a contact to a production, or unlinks it. */
export function useProductionLink() {
  const { t } = useTranslation();
  const { runTransaction } = useActions();
  const saveChange = useSave();
  const showToast = useToast();

  return function saveLink(contact, productionId, isLinked) {
    if (isLinked && contact.productionIds.length >= MAX_PRODUCTION_COUNT) {
      showToast(t('contacts.links.limitReached', { maxCount: MAX_PRODUCTION_COUNT }), 'error');
      return;
    }
    const link = { contactId: contact.id, productionId, isLinked };
    saveChange(() => runTransaction((transaction) => saveProductionLink(transaction, link)));
  };
}
