import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CancelRenewalBanner } from './CancelRenewalBanner';
import { useMembership } from './useMembership';
import { usePendingPurchase } from './usePendingPurchase';
import { useAccountRefresh } from '../../common/account/useAccountRefresh';
import { openPlanSheet } from '../../common/subscription/openPlanSheet';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSession } from '../../hooks/useSession';

const PRO_ICON = { icon: 'star', tone: 'primary' };
const FREE_ICON = { icon: 'star-outline', tone: 'neutral' };
const FAILURE_ICON = { icon: 'alert', tone: 'error' };
const STATE_ICONS = {
  past_due: FAILURE_ICON,
  payment_failed: FAILURE_ICON,
  renewal_unconfirmed: FREE_ICON,
  trial_ended: FREE_ICON,
  plan_ended: FREE_ICON,
};

export function MembershipSection() {
  const { t } = useTranslation();
  const { state, textValues } = useMembership();
  const { pendingPlanId } = usePendingPurchase();
  const monthsEarned = useSession((session) => session.account.referral.monthsEarned);
  const canChangePlan = state !== 'lifetime';
  useAccountRefresh();

  return (
    <Section title={t('subscription.membership')}>
      {state === 'lifetime' && <CancelRenewalBanner />}
      <RowGroup>
        <ListRow
          leading={<IconCircle {...(STATE_ICONS[state] ?? PRO_ICON)} />}
          title={t(`subscription.states.${state}.title`, textValues)}
          subtitle={
            pendingPlanId
              ? t('subscription.pending.title')
              : t(`subscription.states.${state}.caption`, textValues)
          }
          hasChevron={canChangePlan}
          onPress={canChangePlan ? openPlanSheet : undefined}
        />
        <ListRow
          leading={<IconCircle icon="gift-outline" tone="success" />}
          title={t('subscription.referrals.title')}
          subtitle={t('subscription.referrals.caption', { count: monthsEarned })}
          hasChevron
          onPress={() => router.navigate('/referrals')}
        />
      </RowGroup>
    </Section>
  );
}
