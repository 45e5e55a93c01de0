import { useTranslation } from 'react-i18next';

import { ReferralCodeCard } from './ReferralCodeCard';
import { ReferralCodeSheet } from './ReferralCodeSheet';
import { useMembership } from './useMembership';
import { useAccountRefresh } from '../../common/account/useAccountRefresh';
import { useProAccess } from '../../common/subscription/useProAccess';
import { AppText, Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { IconCircle } from '../../components/IconCircle';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SheetRow } from '../../components/SheetRow';
import { useSession } from '../../hooks/useSession';

const TOTALS = [
  { field: 'joinedCount', icon: 'people-outline', tone: 'info' },
  { field: 'subscribedCount', icon: 'star-outline', tone: 'primary' },
  { field: 'monthsEarned', icon: 'gift-outline', tone: 'success' },
];

export function ReferralScreen() {
  const { t } = useTranslation();
  const referral = useSession((session) => session.account.referral);
  const isOnline = useSession((session) => session.isOnline);
  const { state, textValues } = useMembership();
  const { hasPro } = useProAccess();
  const refreshAccount = useAccountRefresh();
  const showToast = useToast();
  const showsProEnd = referral.monthsEarned > 0 && hasPro && state !== 'lifetime';

  async function refreshTotals() {
    if (!(await refreshAccount())) {
      showToast(t('auth.errors.network'), 'error');
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('subscription.referrals.title')} />}
      onRefresh={refreshTotals}
    >
      <ReferralCodeCard code={referral.code} />
      <Section
        title={t('subscription.referrals.totalsTitle')}
        caption={isOnline ? null : t('subscription.referrals.offline')}
      >
        <RowGroup>
          {TOTALS.map(({ field, icon, tone }) => (
            <ListRow
              key={field}
              leading={<IconCircle icon={icon} tone={tone} />}
              title={t(`subscription.referrals.totals.${field}.title`)}
              subtitle={t(`subscription.referrals.totals.${field}.caption`)}
              trailing={<AppText variant="sheetTitle">{referral[field]}</AppText>}
            />
          ))}
        </RowGroup>
        {showsProEnd && (
          <Banner
            tone="success"
            icon="sparkles"
            message={t('subscription.referrals.proEnd', textValues)}
          />
        )}
        <Caption>{t('subscription.referrals.terms')}</Caption>
      </Section>
      {referral.canEnterCode && (
        <RowGroup>
          <SheetRow
            icon="ticket-outline"
            title={t('subscription.enterCode.title')}
            subtitle={t('subscription.enterCode.caption')}
            renderSheet={(closeSheet) => <ReferralCodeSheet onClose={closeSheet} />}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}
