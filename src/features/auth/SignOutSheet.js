import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeUnsyncedItems } from '../../common/account/describeUnsyncedItems';
import { useSignOut } from '../../common/account/useSignOut';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { useStore } from '../../hooks/useStore';

/** Confirms signing out. The count of unsynced items updates while the sheet is open. */
export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const unsyncedItems = useStore(describeUnsyncedItems);
  const signOut = useSignOut();

  function confirmSignOut() {
    onClose();
    signOut();
  }

  function openBackup() {
    onClose();
    router.navigate('/backup');
  }

  return (
    <Sheet title={t('auth.signOut.title')} onClose={onClose}>
      {unsyncedItems ? (
        <>
          <Banner
            tone="error"
            icon="warning"
            title={t('auth.signOut.warningTitle', { items: unsyncedItems })}
            message={t('auth.signOut.warningMessage')}
          />
          <Button label={t('auth.signOut.backUp')} onPress={openBackup} />
        </>
      ) : (
        <AppText color="onSurfaceVariant">{t('auth.signOut.message')}</AppText>
      )}
      <Button
        variant="danger"
        label={unsyncedItems ? t('auth.signOut.confirmLoss') : t('auth.signOut.action')}
        onPress={confirmSignOut}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
