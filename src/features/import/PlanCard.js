import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMainContent } from './describeImport';
import { AppText } from '../../components/AppText';
import { KeyAmount } from '../../components/KeyAmount';
import { KeyCard } from '../../components/KeyCard';
import { KeyFigure } from '../../components/KeyFigure';
import { SpreadRow } from '../../components/layout/SpreadRow';
import { SegmentBar } from '../../components/SegmentBar';
import { formatShortMonth } from '../../domain/dateFormat';
import { getYear } from '../../domain/dates';
import { formatMoney } from '../../domain/money';

const SEGMENT_COLORS = {
  paid: 'chartSuccess',
  booked: 'onSurfaceInverseVariant',
  owed: 'inverseAccent',
};

export function PlanCard({ plan, isEmpty }) {
  const { t } = useTranslation();
  const months = [plan.startDate, plan.endDate]
    .filter(Boolean)
    .map((date) => `${formatShortMonth(date)} ${getYear(date)}`);
  const [start, end] = new Set(months);
  const period = end ? t('importer.preview.monthRange', { start, end }) : start;
  const caption = [t('importer.preview.ready'), period].filter(Boolean).join(t('common.separator'));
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
          <SpreadRow>
            {segments.map(({ name, color, value }) => (
              <KeyFigure
                key={name}
                label={t(`importer.preview.${name}`)}
                value={formatMoney(value)}
                color={color}
                align={name === 'owed' ? 'right' : 'left'}
              />
            ))}
          </SpreadRow>
        </>
      )}
    </KeyCard>
  );
}
