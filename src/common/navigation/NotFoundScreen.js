import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { goBack } from '../../components/layout/goBack';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../hooks/useSession';

/**
 * Shown for an unknown link, and by a detail screen whose record no longer exists. If it mounts
 * while another screen is focused, it navigates back as soon as it gains focus.
 */
export function NotFoundScreen() {
  const { t } = useTranslation();
  // The router ignores a navigation to a protected route.
  const homePath = useSession(({ status }) => (status === 'signed_in' ? '/' : '/sign-in'));
  const isFocused = useIsFocused();
  const [isSkipped] = useState(!isFocused);

  useEffect(() => {
    if (isSkipped && isFocused) {
      goBack();
    }
  }, [isSkipped, isFocused]);

  if (isSkipped) {
    return <Screen />;
  }
  return (
    <CenteredScreen>
      <EmptyState
        icon="compass-outline"
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        actionLabel={t('navigation.notFound.action')}
        onAction={() => router.dismissTo(homePath)}
      />
    </CenteredScreen>
  );
}
