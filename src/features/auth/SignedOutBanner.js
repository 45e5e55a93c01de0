import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeUnsyncedItems } from '../../common/account/describeUnsyncedItems';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { useClient } from '../../hooks/useClient';
import { i18n } from '../../i18n';

function describeAccount({ email, reason, hasData }) {
  const sentences = [
    reason && i18n.t(`auth.signedOut.reasons.${reason}`),
    hasData && i18n.t(`auth.signedOut.${email ? 'data' : 'unnamedData'}`, { email }),
    hasData && reason === 'invalid_token' && i18n.t('auth.signedOut.recoveryHint'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/**
 * Says why an account was signed out, and offers to remove its data from the device.
 * @param {{ account: object }} props One of the session's `signedOutAccounts`.
 */
export function SignedOutBanner({ account, onRemoved }) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const showToast = useToast();
  const [storedState, setStoredState] = useState(null);
  const closeSheet = () => setStoredState(null);
  const showFailure = () => showToast(t('auth.removeData.failed'), 'error');

  function openSheet() {
    auth.readStoredState(account.userId).then(setStoredState, showFailure);
  }

  function handleRemoval() {
    showToast(t('auth.removeData.done'));
    onRemoved();
  }

  function removeData() {
    closeSheet();
    auth.eraseAccount(account.userId).then(handleRemoval, showFailure);
  }

  function dismissBanner() {
    auth.eraseAccount(account.userId).catch(showFailure);
  }

  const action = account.hasData
    ? { label: t('auth.removeData.action'), onPress: openSheet }
    : { label: t('auth.signedOut.dismiss'), onPress: dismissBanner };
  return (
    <>
      <Banner
        title={t('auth.signedOut.title')}
        message={describeAccount(account)}
        actions={[action]}
      />
      {storedState && (
        <RemoveDataSheet storedState={storedState} onConfirm={removeData} onClose={closeSheet} />
      )}
    </>
  );
}

function RemoveDataSheet({ storedState, onConfirm, onClose }) {
  const { t } = useTranslation();
  const unsyncedItems = describeUnsyncedItems(storedState);
  return (
    <Sheet title={t('auth.removeData.title')} onClose={onClose}>
      {unsyncedItems && (
        <Banner
          tone="error"
          icon="warning"
          title={t('auth.signOut.warningTitle', { items: unsyncedItems })}
          message={t('auth.removeData.warningMessage')}
        />
      )}
      <AppText color="onSurfaceVariant">{t('auth.removeData.message')}</AppText>
      <Button
        variant="danger"
        label={t(`auth.removeData.${unsyncedItems ? 'confirmLoss' : 'confirm'}`)}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
