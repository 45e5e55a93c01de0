import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { KeyAmount } from '../../../components/KeyAmount';
import { KeyCard } from '../../../components/KeyCard';
import { KeyFigure } from '../../../components/KeyFigure';
import { SegmentBar } from '../../../components/SegmentBar';
import { formatMoney } from '../../../domain/money';
import { useStore } from '../../../hooks/useStore';
import { spacing } from '../../../theme';
import { selectOwedSummary } from '../paymentSelectors';

export function OwedCard({ today }) {
  const { t } = useTranslation();
  const summary = useStore((state) => selectOwedSummary(state, today));

  return (
    <KeyCard>
      <View accessible>
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {t('payments.owed')}
        </AppText>
        <KeyAmount>{formatMoney(summary.totalCents)}</KeyAmount>
      </View>
      {summary.totalCents > 0 ? (
        <OwedBreakdown summary={summary} />
      ) : (
        <AppText color="onSurfaceInverse">{t('payments.list.nothingOwed')}</AppText>
      )}
    </KeyCard>
  );
}

function OwedBreakdown({ summary: { overdueCents, expectedCents } }) {
  const { t } = useTranslation();
  const overdue = formatMoney(overdueCents);
  const expected = formatMoney(expectedCents);

  return (
    <>
      <SegmentBar
        label={t('payments.list.owedChart', { overdue, expected })}
        segments={[
          { value: overdueCents, color: 'chartError' },
          { value: expectedCents, color: 'primary' },
        ]}
      />
      <View style={styles.figures}>
        <KeyFigure
          label={t('payments.status.overdue')}
          value={overdue}
          color={overdueCents > 0 ? 'inverseError' : 'onSurfaceInverse'}
        />
        <KeyFigure label={t('payments.status.expected')} value={expected} align="right" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
