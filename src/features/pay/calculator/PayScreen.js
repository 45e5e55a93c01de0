import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PaidPayView } from './PaidPayView';
import { PayEditor } from './PayEditor';
import { UndoWrapButton } from './UndoWrapButton';
import { usePaycheckForm } from './usePaycheckForm';
import { usePayDraft } from './usePayDraft';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { formatShortDate } from '../../../domain/dateFormat';
import { isPaid } from '../../../domain/payments/paycheckStatus';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { NotFoundScreen } from '../../../shared/navigation/NotFoundScreen';
import { selectDay } from '../../../store/selectors';
import { DayTimesSheet } from '../../clock/DayTimesSheet';

export function PayScreen({ shootId }) {
  const row = useStore((state) => selectDay(state, shootId));
  return row ? <PayCalculator key={shootId} row={row} /> : <NotFoundScreen />;
}

// This component holds the draft, because PayEditor unmounts while the wrap time is cleared.
function PayCalculator({ row }) {
  const { shoot, production, payment } = row;
  const { t } = useTranslation();
  const today = useToday();
  const draft = usePayDraft(row);
  const paycheckForm = usePaycheckForm(row, draft);
  const hasWrapTime = shoot.wrapTime !== null;
  const [isEditing, setIsEditing] = useState(!isPaid(payment));
  const [isTimesSheetOpen, setIsTimesSheetOpen] = useState(isEditing && !hasWrapTime);
  const isReadOnly = isPaid(payment) && !isEditing;
  const date = formatShortDate(shoot.date, today);
  const header = (
    <ScreenHeader
      title={t('pay.title')}
      subtitle={t('pay.subtitle', { title: production.title, date })}
      action={<UndoWrapButton row={row} />}
    />
  );

  function openTimesSheet() {
    setIsTimesSheetOpen(true);
  }

  if (isReadOnly) {
    return (
      <PaidPayView
        header={header}
        row={row}
        recalculatedPaycheck={draft.paycheck}
        onEdit={() => setIsEditing(true)}
      />
    );
  }
  return (
    <>
      {hasWrapTime ? (
        <PayEditor
          header={header}
          row={row}
          draft={draft}
          paycheckForm={paycheckForm}
          onEditTimes={openTimesSheet}
        />
      ) : (
        <ScrollScreen header={header}>
          <EmptyState
            icon="flag-outline"
            title={t('pay.missingWrap.title')}
            message={t('pay.missingWrap.message')}
            actionLabel={t('pay.missingWrap.action')}
            onAction={openTimesSheet}
          />
        </ScrollScreen>
      )}
      {isTimesSheetOpen && (
        <DayTimesSheet
          shoot={shoot}
          asksForWrap={!hasWrapTime}
          onClose={() => setIsTimesSheetOpen(false)}
        />
      )}
    </>
  );
}
