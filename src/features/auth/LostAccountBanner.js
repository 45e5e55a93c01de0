import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlay/ConfirmProvider';
import { Sheet } from '../../components/overlay/Sheet';
import { useToast } from '../../components/overlay/ToastProvider';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { sumBy } from '../../domain/collections';
import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';
import { joinDetails } from '../../i18n/joinDetails';
import { createRetryingTask } from '../../sync/createRetryingTask';

const COUNTED_COLLECTIONS = ['shoots', 'payments', 'expenses', 'contacts', 'attachments'];

/** Offers to move the data of an account that a server restore lost into the signed-in one. */
export function LostAccountBanner() {
  const { t } = useTranslation();
  const { recovery } = useClient();
  const isOnline = useSession((session) => session.isOnline);
  const [lostStates, setLostStates] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    async function loadLostStates() {
      const states = await recovery.listLostAccounts();
      setLostStates(states.length > 0 ? states : null);
    }
    const task = createRetryingTask(loadLostStates, () => isOnline);
    task.requestRun();
    return task.disposeTask;
  }, [recovery, isOnline]);

  if (!lostStates) {
    return null;
  }
  return (
    <>
      <Banner
        tone="primary"
        icon="archive"
        title={t('auth.recovery.bannerTitle')}
        message={t('auth.recovery.bannerMessage')}
        actions={[{ label: t('auth.recovery.open'), onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && (
        <RecoverySheet
          lostStates={lostStates}
          onResolved={() => setLostStates(null)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function RecoverySheet({ lostStates, onResolved, onClose }) {
  const { t } = useTranslation();
  const { auth, recovery } = useClient();
  const email = useSession((session) => session.account.email);
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const [isRecovering, setIsRecovering] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const countLabels = COUNTED_COLLECTIONS.map((collection) => {
    const count = sumBy(lostStates, (state) => Object.keys(state[collection]).length);
    return count > 0 && t(`auth.recovery.counts.${collection}`, { count });
  });

  function finishWithToast(message) {
    showToast(message);
    onResolved();
  }

  function showFailure() {
    setIsRecovering(false);
    setHasFailed(true);
  }

  function recoverData() {
    setIsRecovering(true);
    setHasFailed(false);
    recovery
      .recoverLostAccounts()
      .then(() => finishWithToast(t('auth.recovery.done')), showFailure);
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.removeData.title'),
      message: t('auth.recovery.removeMessage'),
      confirmLabel: t('auth.removeData.confirmLoss'),
    });
    if (isConfirmed) {
      Promise.all(lostStates.map(({ userId }) => auth.eraseAccount(userId))).then(
        () => finishWithToast(t('auth.removeData.done')),
        () => showToast(t('auth.removeData.failed'), 'error'),
      );
    }
  }

  return (
    <Sheet title={t('auth.recovery.title')} onClose={onClose}>
      <AppText color="onSurfaceVariant">{t('auth.recovery.message', { email })}</AppText>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="archive-outline" tone="primary" />}
          title={t('auth.recovery.contents')}
          subtitle={joinDetails([...countLabels, t('auth.recovery.settings')])}
        />
      </RowGroup>
      {hasFailed && <Banner tone="error" icon="alert-circle" message={t('auth.recovery.failed')} />}
      <Button label={t('auth.recovery.confirm')} isLoading={isRecovering} onPress={recoverData} />
      {!isRecovering && <TextButton label={t('auth.removeData.action')} onPress={confirmRemoval} />}
    </Sheet>
  );
}
