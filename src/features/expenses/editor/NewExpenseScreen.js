import { ExpenseEditor } from './ExpenseEditor';
import { useServices } from '../../../context/ServicesContext';
import { getDateInZone } from '../../../domain/dates';
import { getDefaultExpenseDate } from '../../../domain/earnings/expenses';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';

/** Creates an expense. The optional `shootId` and `attachmentId` prefill its shoot and receipt. */
export function NewExpenseScreen({ shootId, attachmentId, returnsToList }) {
  const { getTimeZone } = useServices();
  const today = useToday();
  const receipt = useStore((state) => state.attachments[attachmentId]);
  const shoot = useStore((state) => state.shoots[shootId ?? receipt?.shootId]);
  const receiptDate = receipt && getDateInZone(Date.parse(receipt.createdAt), getTimeZone());
  const date = getDefaultExpenseDate({ shootDate: shoot?.date, receiptDate }, today);
  return (
    <ExpenseEditor
      expense={{ date, category: null, note: '', shootId: shoot?.id ?? null }}
      receipts={receipt ? [receipt] : []}
      returnsToList={returnsToList}
    />
  );
}
