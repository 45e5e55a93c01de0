import { useTranslation } from 'react-i18next';

import { AboutFooter } from './AboutFooter';
import { DataSection } from './DataSection';
import { PaySection } from './PaySection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';
import { useUpload } from '../../common/files/useUpload';
import { Banner } from '../../components/Banner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useStore } from '../../hooks/useStore';
import { useSync } from '../../hooks/useSync';
import { selectProfilePhotoId } from '../../store/selectors';
import { AccountSection } from '../auth/AccountSection';
import { MembershipSection } from '../subscription/MembershipSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  return (
    <ScrollScreen header={<TabHeader title={t('profile.title')} />} onRefresh={syncNow}>
      <ProfileCard />
      <PhotoFailureBanner />
      <MembershipSection />
      <PaySection />
      <PreferencesSection />
      <DataSection />
      <AccountSection />
      <AboutFooter />
    </ScrollScreen>
  );
}

function PhotoFailureBanner() {
  const { t } = useTranslation();
  const { failureReason, retryUpload } = useUpload(useStore(selectProfilePhotoId));
  if (!failureReason) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={t('profile.photo.failed')}
      message={failureReason}
      actions={[{ label: t('common.retry'), onPress: retryUpload }]}
    />
  );
}
