import { useTranslation } from 'react-i18next';

import { ContactEditor } from './ContactEditor';
import { useRetainedSelector } from '../../../common/forms/useRecordForm';
import { NotFoundScreen } from '../../../common/navigation/NotFoundScreen';

export function EditContactScreen({ contactId }) {
  const { t } = useTranslation();
  const contact = useRetainedSelector((state) => state.contacts[contactId]);
  if (!contact) {
    return <NotFoundScreen />;
  }
  return <ContactEditor title={t('contacts.editor.editTitle')} contact={contact} />;
}
