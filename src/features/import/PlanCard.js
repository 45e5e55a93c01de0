import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMainContent } from './describeImport';
import { InverseCaption, KeyAmount, KeyCard, KeyFigures } from '../../components/KeyCard';
import { SegmentBar } from '../../components/SegmentBar';
import { sumBy } from '../../domain/collections';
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

  const totalCents = sumBy(segments, ({ value }) => value);
  const differenceCount = new Set(plan.differences.map(({ id }) => id)).size;
  const emptyTitle =
    differenceCount > 0
      ? t('importer.differences.count', { count: differenceCount })
      : t('importer.preview.nothingNew');

  return (
    <KeyCard>
      <View accessible aria-live="polite">
        <InverseCaption>
          {isEmpty ? t('importer.preview.nothingNewCaption') : caption}
        </InverseCaption>
        <KeyAmount>{isEmpty ? emptyTitle : describeMainContent(plan)}</KeyAmount>
      </View>
      {totalCents > 0 && (
        <>
          <SegmentBar
            label={t('importer.preview.barLabel', {
              paid: formatMoney(plan.paidCents),
              total: formatMoney(totalCents),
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
          {plan.paidCents > 0 && !plan.isReceivedEstimated && (
            <InverseCaption>
              {t('importer.preview.received', { amount: formatMoney(plan.receivedCents) })}
            </InverseCaption>
          )}
        </>
      )}
    </KeyCard>
  );
}
