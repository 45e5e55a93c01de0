import { useTranslation } from 'react-i18next';

import { zContact } from '../../../api/schemas';
import { useToast } from '../../../components/overlay/ToastProvider';
import { useSave } from '../../../components/overlay/useSave';
import { getMaxItemCount } from '../../../domain/limits';
import { useActions } from '../../../hooks/useActions';

const MAX_PRODUCTION_COUNT = getMaxItemCount(zContact.shape.productionIds);

/** Returns the function that links a contact to a production, or unlinks it. */
export function useProductionLink() {
  const { t } = useTranslation();
  const { setProductionLink } = useActions();
  const saveChange = useSave();
  const showToast = useToast();

  return function saveLink(contact, productionId, isLinked) {
    if (isLinked && contact.productionIds.length >= MAX_PRODUCTION_COUNT) {
      showToast(t('contacts.links.limitReached', { maxCount: MAX_PRODUCTION_COUNT }), 'error');
      return;
    }
    saveChange(() => setProductionLink({ contactId: contact.id, productionId, isLinked }));
  };
}
