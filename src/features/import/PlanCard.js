import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMainContent } from './describeImport';
import { AppText } from '../../components/AppText';
import { KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { SegmentBar } from '../../components/SegmentBar';
import { formatShortMonthAndYear } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { joinDetails } from '../../i18n/joinDetails';

const SEGMENT_COLORS = {
  paid: 'chartSuccess',
  booked: 'onSurfaceInverseVariant',
  owed: 'inverseAccent',
};

export function PlanCard({ plan, isEmpty }) {
  const { t } = useTranslation();
  const months = [plan.startDate, plan.endDate].filter(Boolean).map(formatShortMonthAndYear);
  const [start, end] = new Set(months);
  const period = end ? t('importer.preview.monthRange', { start, end }) : start;
  const caption = joinDetails([t('importer.preview.ready'), period]);
  const segments = Object.entries(SEGMENT_COLORS)
    .map(([name, color]) => ({ name, color, value: plan[`${name}Cents`] }))
    .filter(({ name, value }) => value > 0 || (name !== 'booked' && plan.dayCount > 0));

  return (
    <KeyCard>
      <View accessible aria-live="polite">
        <AppText variant="caption" color="onSurfaceInverseVariant">
          {isEmpty ? t('importer.preview.nothingNewCaption') : caption}
        </AppText>
        <KeyAmount>
          {isEmpty ? t('importer.preview.nothingNew') : describeMainContent(plan)}
        </KeyAmount>
      </View>
      {plan.grossCents > 0 && (
        <>
          <SegmentBar
            label={t('importer.preview.barLabel', {
              paid: formatMoney(plan.paidCents),
              total: formatMoney(plan.grossCents),
            })}
            segments={segments}
          />
          <KeyFigures
            figures={segments.map(({ name, color, value }) => ({
              label: t(`importer.preview.${name}`),
              value: formatMoney(value),
              color,
            }))}
          />
        </>
      )}
    </KeyCard>
  );
}
