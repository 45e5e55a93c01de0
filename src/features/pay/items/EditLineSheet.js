import { AdjustmentSheet } from './AdjustmentSheet';
import { CalculatedLineSheet } from './CalculatedLineSheet';
import { CustomLineSheet } from './CustomLineSheet';
import { getAdjustmentLineId } from '../../../domain/pay/allowances';
import { getCustomLineId, getOverrideKey, mergeMealPenalties } from '../../../domain/pay/payEdits';

/** An adjustment's line edits the adjustment itself, so that overtime follows its amount. */
export function EditLineSheet({ line, draft, onClose }) {
  const { day, pay, adjustments, customLines } = draft;
  const adjustment = adjustments.items.find(({ id }) => getAdjustmentLineId(id) === line.id);
  if (adjustment && !line.isEdited) {
    return (
      <AdjustmentSheet
        shoot={day.shoot}
        adjustment={adjustment}
        adjustments={adjustments}
        onClose={onClose}
      />
    );
  }
  const customLine = customLines.items.find(({ id }) => getCustomLineId(id) === line.id);
  if (customLine) {
    return <CustomLineSheet line={customLine} customLines={customLines} onClose={onClose} />;
  }
  // The line is gone if another device has removed what it paid for.
  const keyedLine = mergeMealPenalties(pay.payLines).find(({ id }) => id === getOverrideKey(line));
  return keyedLine && <CalculatedLineSheet line={keyedLine} draft={draft} onClose={onClose} />;
}
