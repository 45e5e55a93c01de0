import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { useSession } from '../../hooks/useSession';

/** Shown for an unknown link, and by a detail screen whose record no longer exists. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  // The router ignores a navigation to a protected route.
  const homePath = useSession(({ status }) => (status === 'signed_in' ? '/' : '/sign-in'));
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
