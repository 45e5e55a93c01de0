import { ExpenseEditor } from './ExpenseEditor';
import { useServices } from '../../../context/ServicesContext';
import { getDateInZone } from '../../../domain/dates';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';

/** Starts an expense from nothing, from the shoot `shootId` or from the receipt `attachmentId`. */
export function NewExpenseScreen({ shootId, attachmentId }) {
  const { getTimeZone } = useServices();
  const today = useToday();
  const receipt = useStore((state) => state.attachments[attachmentId]);
  const shoot = useStore((state) => state.shoots[shootId ?? receipt?.shootId]);
  const receiptDate = receipt && getDateInZone(Date.parse(receipt.createdAt), getTimeZone());
  const date =
    [shoot?.date, receiptDate].find((candidate) => candidate && candidate <= today) ?? today;
  return (
    <ExpenseEditor
      expense={{ date, category: null, note: '', shootId: shoot?.id ?? null }}
      receipts={receipt ? [receipt] : []}
    />
  );
}
