import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCopyProps } from './CopyButton';
import { buildHoursFigure, buildLastDayFigure, buildMoneyFigure } from './describeWeek';
import { Badge } from '../../../components/Badge';
import { InverseCaption, KeyAmount, KeyCard, KeyFigures } from '../../../components/KeyCard';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { Touchable } from '../../../components/Touchable';
import { isCommercialFee } from '../../../domain/payments/incomeKinds';

/** The totals of a ClaimWeek. A tap on a figure copies it. */
export function WeekCard({ week, title }) {
  const { t } = useTranslation();
  const getCopyProps = useCopyProps();
  const { residuals, workDayCount } = week;
  const hasFees = residuals.shares.some(({ check }) => isCommercialFee(check.payment));
  const gross = buildMoneyFigure(t('earnings.weeks.gross'), week);
  const figures = [
    buildHoursFigure(week),
    buildLastDayFigure(week),
    buildMoneyFigure(
      hasFees ? t('earnings.weeks.residualsAndFees') : t('earnings.weeks.residuals'),
      residuals,
    ),
  ];
  return (
    <KeyCard>
      <View>
        <SpreadRow style={styles.heading}>
          <InverseCaption>{title}</InverseCaption>
          {workDayCount > 0 && (
            <Badge tone="solid" label={t('common.dayCount', { count: workDayCount })} />
          )}
        </SpreadRow>
        <Touchable {...getCopyProps(gross)}>
          <KeyAmount>{gross.value}</KeyAmount>
          <InverseCaption>
            {week.isGrossEstimated
              ? t('earnings.weeks.estimatedCaption')
              : t('earnings.weeks.caption')}
          </InverseCaption>
        </Touchable>
      </View>
      <KeyFigures
        figures={figures.map((figure) => ({
          label: figure.label,
          value: figure.value,
          ...getCopyProps(figure),
        }))}
      />
    </KeyCard>
  );
}

const styles = StyleSheet.create({
  // The badge wraps above the title, which stays next to its amount.
  heading: { flexWrap: 'wrap-reverse' },
});
