import { useTranslation } from 'react-i18next';

import { AboutFooter } from './AboutFooter';
import { DataSection } from './DataSection';
import { DefaultRatesSection } from './DefaultRatesSection';
import { PaySection } from './PaySection';
import { PermissionsSection } from './PermissionsSection';
import { PhotoFailureBanner } from './PhotoFailureBanner';
import { ProfileCard } from './ProfileCard';
import { ThemeCard } from './ThemeCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useSync } from '../../hooks/useSync';
import { RemindersSection } from '../alerts/RemindersSection';
import { AccountSection } from '../auth/AccountSection';
import { MembershipSection } from '../subscription/MembershipSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { syncNow } = useSync();
  return (
    <ScrollScreen header={<TabHeader title={t('profile.title')} />} onRefresh={syncNow}>
      <ProfileCard />
      <PhotoFailureBanner />
      <ThemeCard />
      <MembershipSection />
      <PaySection />
      <DefaultRatesSection />
      <RemindersSection />
      <DataSection />
      <PermissionsSection />
      <AccountSection />
      <AboutFooter />
    </ScrollScreen>
  );
}
