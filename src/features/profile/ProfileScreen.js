import { useTranslation } from 'react-i18next';

import { AboutFooter } from './AboutFooter';
import { DataSection } from './DataSection';
import { PaySection } from './PaySection';
import { PhotoFailureBanner } from './PhotoFailureBanner';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useSync } from '../../hooks/useSync';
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
