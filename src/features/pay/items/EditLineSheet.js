import { AdjustmentSheet } from './AdjustmentSheet';
import { CalculatedLineSheet } from './CalculatedLineSheet';
import { CustomLineSheet } from './CustomLineSheet';
import { getAdjustmentLineId } from '../../../domain/pay/allowances';
import { isCustomPayLine } from '../../../domain/pay/payEdits';

/** An adjustment's line edits the adjustment itself, so that overtime follows its amount. */
export function EditLineSheet({ line, draft, onClose }) {
  const adjustment = draft.shoot.adjustments.find(({ id }) => getAdjustmentLineId(id) === line.id);
  if (adjustment) {
    return <AdjustmentSheet adjustment={adjustment} draft={draft} onClose={onClose} />;
  }
  const LineSheet = isCustomPayLine(line) ? CustomLineSheet : CalculatedLineSheet;
  return <LineSheet line={line} draft={draft} onClose={onClose} />;
}
