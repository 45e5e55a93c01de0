import { useTranslation } from 'react-i18next';

import { FailureBanner } from '../../common/account/FailureBanner';
import { useAuthRequest } from '../../common/account/useAuthRequest';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { getRenewingPlan } from '../../domain/account/membership';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';

/** Unlike `useConfirm`, this sheet stays open to show the request's progress or failure. */
export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const showToast = useToast();
  const subscription = useSession((session) => session.account.subscription);
  const request = useAuthRequest();

  async function deleteAccount() {
    await auth.deleteAccount();
    showToast(t('auth.deleteAccount.done'));
  }

  return (
    <Sheet title={t('auth.deleteAccount.title')} onClose={onClose}>
      <AppText color="onSurfaceVariant">{t('auth.deleteAccount.message')}</AppText>
      {getRenewingPlan(subscription) && (
        <Banner tone="primary" icon="card-outline" message={t('auth.deleteAccount.planWarning')} />
      )}
      <FailureBanner failure={request.failure} />
      <Button
        variant="danger"
        label={t('auth.deleteAccount.confirm')}
        isLoading={request.pendingName === 'submit'}
        onPress={() => request.sendRequest('submit', deleteAccount)}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={request.pendingName === 'submit'}
        onPress={onClose}
      />
    </Sheet>
  );
}
