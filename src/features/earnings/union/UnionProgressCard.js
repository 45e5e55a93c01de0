import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HealthPlanSheet } from './HealthPlanSheet';
import { DESTINATIONS } from '../../../common/navigation/destinations';
import { openDestination } from '../../../common/navigation/openDestination';
import { AppText, Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { RowGroup } from '../../../components/RowGroup';
import { calculateProgressPct } from '../../../domain/arithmetic';
import { formatShortMonthAndYear } from '../../../domain/dateFormat';
import { REQUIRED_VOUCHER_COUNT } from '../../../domain/earnings/unionProgress';
import { getLastElapsedDate } from '../../../domain/earnings/years';
import { formatShortMoney, formatWholeDollars } from '../../../domain/money';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectHealthPlan, selectProfile, selectVoucherCount } from '../../../store/selectors';
import { spacing } from '../../../theme';

/** A member's progress toward the health plan, or a non-member's toward joining. */
export function UnionProgressCard({ year }) {
  const { t } = useTranslation();
  const unionStatus = useStore((state) => selectProfile(state).unionStatus);

  if (unionStatus === null) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="ribbon-outline" />}
          title={t('earnings.unionPrompt.title')}
          subtitle={t('earnings.unionPrompt.message')}
          hasChevron
          onPress={() => openDestination(DESTINATIONS.profile.href)}
        />
      </RowGroup>
    );
  }
  return unionStatus === 'sag_aftra' ? <HealthPlanCard year={year} /> : <VoucherCard />;
}

function HealthPlanCard({ year }) {
  const { t } = useTranslation();
  const date = getLastElapsedDate(year, useToday());
  const plan = useStore((state) => selectHealthPlan(state, date));
  const [sheetProps, setSheetProps] = useState(null);
  const { earnedCents, thresholdCents, progressPct: percent } = plan;
  return (
    <>
      <ProgressCard
        title={t('earnings.healthPlan.title')}
        value={formatWholeDollars(earnedCents)}
        target={thresholdCents !== null && formatShortMoney(thresholdCents)}
        percent={percent}
        progressLabel={t('earnings.healthPlan.progress', { percent })}
        caption={t('earnings.healthPlan.period', {
          start: formatShortMonthAndYear(plan.startMonth),
          end: formatShortMonthAndYear(plan.endMonth),
        })}
        footer={<ThresholdFooter plan={plan} />}
        onPress={() => setSheetProps({})}
      />
      {plan.isThresholdOutdated && (
        <Banner
          message={
            plan.thresholdYear === null
              ? t('earnings.healthPlan.undatedThreshold')
              : t('earnings.healthPlan.outdatedThreshold', { year: plan.thresholdYear })
          }
          actions={[
            {
              label: t('earnings.healthPlan.enterThreshold', { year }),
              onPress: () => setSheetProps({ confirmsThreshold: true }),
            },
          ]}
        />
      )}
      {sheetProps && (
        <HealthPlanSheet plan={plan} onClose={() => setSheetProps(null)} {...sheetProps} />
      )}
    </>
  );
}

function ThresholdFooter({ plan: { isCustomThreshold, defaultThreshold, priorCents } }) {
  const { t } = useTranslation();
  const defaultCaption =
    defaultThreshold && t('earnings.healthPlan.defaultThreshold', { year: defaultThreshold.year });
  return (
    <View style={styles.footer}>
      <Caption style={styles.caption}>
        {joinDetails([
          isCustomThreshold ? t('earnings.healthPlan.customThreshold') : defaultCaption,
          priorCents > 0 &&
            t('earnings.healthPlan.includesPrior', { amount: formatShortMoney(priorCents) }),
        ])}
      </Caption>
      <AppText variant="captionStrong" color="onPrimaryContainer">
        {t('common.edit')}
      </AppText>
    </View>
  );
}

function VoucherCard() {
  const { t } = useTranslation();
  const dayCount = useClockSelector(selectVoucherCount);
  return (
    <ProgressCard
      title={t('earnings.vouchers.title')}
      value={dayCount}
      target={REQUIRED_VOUCHER_COUNT}
      percent={calculateProgressPct(dayCount, REQUIRED_VOUCHER_COUNT)}
      progressLabel={t('earnings.vouchers.progress', {
        dayCount,
        requiredCount: REQUIRED_VOUCHER_COUNT,
      })}
      caption={
        dayCount >= REQUIRED_VOUCHER_COUNT
          ? t('earnings.vouchers.complete')
          : t('earnings.vouchers.caption')
      }
    />
  );
}

function ProgressCard({ title, value, target, percent, progressLabel, caption, footer, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <SpreadRow>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="amount">
          {value}
          {target && <Caption> {t('common.ofTarget', { target })}</Caption>}
        </AppText>
      </SpreadRow>
      <ProgressBar label={progressLabel} percent={percent} color="chartSuccess" />
      <View>
        <Caption>{caption}</Caption>
        {footer}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  footer: { flexDirection: 'row', gap: spacing.md },
  caption: { flex: 1 },
});
