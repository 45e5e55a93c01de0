import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeyAmount } from '../../components/KeyAmount';
import { KeyCard } from '../../components/KeyCard';
import { KeyFigure } from '../../components/KeyFigure';
import { SegmentBar } from '../../components/SegmentBar';
import { formatMoney } from '../../domain/money';
import { spacing } from '../../theme';

export function BudgetCard({ budget }) {
  const { t } = useTranslation();
  const { incomeCents, plannedCents, remainingCents } = budget;
  const isOver = remainingCents < 0;
  const received = formatMoney(incomeCents);
  const planned = formatMoney(plannedCents);
  return (
    <KeyCard>
      <View accessible>
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {isOver ? t('budget.over') : t('budget.left')}
        </AppText>
        <KeyAmount color={isOver ? 'inverseError' : 'onSurfaceInverse'}>
          {formatMoney(Math.abs(remainingCents))}
        </KeyAmount>
      </View>
      {incomeCents + plannedCents > 0 && (
        <SegmentBar
          label={t('budget.bar', { planned, received })}
          segments={[
            { value: Math.min(incomeCents, plannedCents), color: 'primary' },
            { value: Math.abs(remainingCents), color: isOver ? 'chartError' : 'chartSuccess' },
          ]}
        />
      )}
      <View style={styles.figures}>
        <KeyFigure label={t('budget.received')} value={received} />
        <KeyFigure label={t('budget.planned')} value={planned} align="right" />
      </View>
    </KeyCard>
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
