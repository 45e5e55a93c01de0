import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChartBar } from '../../components/chart/ChartBar';
import { LegendItem } from '../../components/chart/LegendItem';
import { Icon } from '../../components/Icon';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatMonth, formatMonthAndYear, formatShortMonthAndYear } from '../../domain/dateFormat';
import { addMonths, listMonths, MONTHS_PER_YEAR } from '../../domain/dates';
import { formatCompactMoney, formatMoney } from '../../domain/money';
import { i18n } from '../../i18n';
import { radius, sizes, spacing } from '../../theme';

const CHART_HEIGHT = 96;
const WIDE_CHART_HEIGHT = 200;
const SCALE_WIDTH = 36;
const MIN_SCALE_CENTS = 10000;
const SCALE_BASE = 10;
const SCALE_STEPS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];
// A month's column is narrower than a touch target, so these buttons correct a missed tap.
const MONTH_STEPS = [
  { offset: -1, icon: 'chevron-back', labelKey: 'common.previousMonth' },
  { offset: 1, icon: 'chevron-forward', labelKey: 'common.nextMonth' },
];

/** Returns the top of the scale: the smallest round amount that is at least `maxCents`. */
function getScaleCents(maxCents) {
  const cents = Math.max(maxCents, MIN_SCALE_CENTS);
  const magnitude = SCALE_BASE ** Math.floor(Math.log10(cents));
  return magnitude * SCALE_STEPS.find((step) => step * magnitude >= cents);
}

function describeAmount({ month, grossCents, isGrossEstimated }, formatName) {
  return i18n.t(isGrossEstimated ? 'earnings.chartEstimate' : 'earnings.chartMonth', {
    month: formatName(month),
    amount: formatMoney(grossCents),
  });
}

/**
 * A year's gross by month on a `KeyCard`, beside the previous year's if that has any. The legend
 * shows the amounts of the selected month.
 * @param {{ previousCents: number[] }} props The gross of each month of the previous year.
 */
export function MonthlyChart({ year, monthGroups, previousCents }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isWide } = useBreakpoints();
  const [selectedMonth, setSelectedMonth] = useState(
    monthGroups.length === 1 ? monthGroups[0].name : null,
  );
  const hasPrevious = previousCents.some((cents) => cents > 0);
  const columns = listMonths(`${year}-01`).map((month, index) => ({
    current: { month, grossCents: 0, ...monthGroups.find(({ name }) => name === month) },
    previous: { month: addMonths(month, -MONTHS_PER_YEAR), grossCents: previousCents[index] },
  }));
  const selectedColumn = columns.find(({ current }) => current.month === selectedMonth);
  const height = isWide ? WIDE_CHART_HEIGHT : CHART_HEIGHT;
  const scaleCents = getScaleCents(
    Math.max(...previousCents, ...monthGroups.map((group) => group.grossCents)),
  );
  const getBarHeight = ({ grossCents }) => (height * grossCents) / scaleCents;

  function renderColumn({ current, previous }) {
    const isSelected = current.month === selectedMonth;
    const description = (hasPrevious ? [current, previous] : [current])
      .map((amount) => describeAmount(amount, formatMonthAndYear))
      .join(t('earnings.listSeparator'));
    return (
      <Touchable
        key={current.month}
        role="radio"
        aria-label={description}
        aria-checked={isSelected}
        isRepeatable
        onPress={() => setSelectedMonth(isSelected ? null : current.month)}
        style={[styles.column, isSelected && { backgroundColor: colors.inverseContainer }]}
      >
        <View style={[styles.bars, { height }]}>
          {previous.grossCents > 0 && (
            <ChartBar width="24%" color="chartComparison" totalHeight={getBarHeight(previous)} />
          )}
          <ChartBar
            width={hasPrevious ? '50%' : '64%'}
            color="primary"
            emptyColor="inverseContainer"
            totalHeight={getBarHeight(current)}
          />
        </View>
        <ChartLabel color={isSelected ? 'onSurfaceInverse' : 'onSurfaceInverseVariant'}>
          {formatMonth(current.month)[0]}
        </ChartLabel>
      </Touchable>
    );
  }

  function renderStepButton({ offset, icon, labelKey }) {
    const column = columns[columns.indexOf(selectedColumn) + offset];
    return (
      <Touchable
        key={offset}
        aria-label={t(labelKey)}
        isDisabled={!column}
        isRepeatable
        onPress={() => setSelectedMonth(column.current.month)}
        style={styles.stepButton}
      >
        <Icon name={icon} color="onSurfaceInverse" />
      </Touchable>
    );
  }

  function renderLegendItem(series, seriesYear, color) {
    return selectedColumn ? (
      <LegendItem
        color={color}
        textColor="onSurfaceInverse"
        label={describeAmount(selectedColumn[series], formatShortMonthAndYear)}
      />
    ) : (
      <LegendItem color={color} textColor="onSurfaceInverseVariant" label={seriesYear} />
    );
  }

  return (
    <View style={styles.chart}>
      <View>
        <ScaleLine cents={scaleCents} top={0} />
        <ScaleLine cents={scaleCents / 2} top={height / 2} />
        <View role="radiogroup" aria-label={t('earnings.chart')} style={styles.columns}>
          {columns.map(renderColumn)}
        </View>
      </View>
      <View style={styles.footer}>
        <View style={styles.legend}>
          {renderLegendItem('current', year, 'primary')}
          {hasPrevious && renderLegendItem('previous', year - 1, 'chartComparison')}
        </View>
        {selectedColumn && MONTH_STEPS.map(renderStepButton)}
      </View>
    </View>
  );
}

function ScaleLine({ cents, top }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.scaleLine, { top, borderColor: colors.inverseContainer }]}>
      <ChartLabel color="onSurfaceInverseVariant">{formatCompactMoney(cents)}</ChartLabel>
    </View>
  );
}

// The chart has no room for larger text. The legend, which shows the amounts, does grow.
function ChartLabel(textProps) {
  return <AppText variant="overline" maxFontSizeMultiplier={1} {...textProps} />;
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  scaleLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'flex-end',
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
  },
  columns: { flexDirection: 'row', marginRight: SCALE_WIDTH },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    borderRadius: radius.badge,
  },
  bars: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
  },
  footer: { flexDirection: 'row', alignItems: 'center' },
  stepButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
