import { useTranslation } from 'react-i18next';

import { SendCodeForm } from './SendCodeForm';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { useClient } from '../../hooks/useClient';

export function ChangeEmailSheet({ currentEmail, onChanged, onClose }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const showToast = useToast();

  async function changeEmail({ email }) {
    await auth.changeEmail({ email });
    showToast(t('auth.code.resent'));
    onChanged();
    onClose();
  }

  return (
    <Sheet
      title={t('auth.changeEmail.title')}
      subtitle={t('auth.changeEmail.message')}
      onClose={onClose}
    >
      <SendCodeForm initialEmail={currentEmail} onSubmit={changeEmail} />
    </Sheet>
  );
}
