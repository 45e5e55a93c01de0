import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChartBar } from '../../components/chart/ChartBar';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { formatMonth } from '../../domain/dateFormat';
import { listMonths } from '../../domain/dates';
import { formatMoney } from '../../domain/money';
import { spacing } from '../../theme';

const CHART_HEIGHT = 78;
const WIDE_CHART_HEIGHT = 200;

/** Twelve bars of gross on a `KeyCard`, with the best month highlighted. */
export function MonthlyChart({ year, monthGroups }) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoints();
  const chartHeight = isWide ? WIDE_CHART_HEIGHT : CHART_HEIGHT;
  const maxCents = Math.max(1, ...monthGroups.map((group) => group.grossCents));
  const months = monthGroups
    .map(({ name, grossCents }) =>
      t('earnings.chartMonth', { month: formatMonth(name), amount: formatMoney(grossCents) }),
    )
    .join(t('earnings.listSeparator'));
  return (
    <View accessible role="img" aria-label={t('earnings.chart', { months })} style={styles.chart}>
      {listMonths(`${year}-01`).map((month) => {
        const grossCents = monthGroups.find(({ name }) => name === month)?.grossCents ?? 0;
        const height = (chartHeight * grossCents) / maxCents;
        return (
          <View key={month} style={styles.column}>
            <ChartBar
              totalHeight={height}
              solidHeight={grossCents === maxCents ? height : 0}
              emptyColor="inverseContainer"
            />
            <AppText variant="overline" color="onSurfaceInverseVariant" maxFontSizeMultiplier={1}>
              {formatMonth(month)[0]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
});
