import { CheckLink } from './CheckLink';
import { ExpenseLink } from './ExpenseLink';
import { ShootLink } from './ShootLink';
import { RowGroup } from '../../../components/RowGroup';
import { useStore } from '../../../hooks/useStore';

/** Lists what a file belongs to, and offers the other links that suit its kind. */
export function FileLinks({ attachment }) {
  const hasCheck = useStore((state) => attachment.paymentId in state.payments);
  const hasExpense = useStore((state) => attachment.expenseId in state.expenses);
  const hasShoot = useStore((state) => attachment.shootId in state.shoots);
  const isStub = attachment.kind === 'pay_stub';
  const canBeReceipt = !isStub && attachment.kind !== 'call_sheet';

  return (
    <RowGroup>
      {(hasCheck || isStub) && <CheckLink attachment={attachment} />}
      {(hasExpense || canBeReceipt) && <ExpenseLink attachment={attachment} />}
      {(hasShoot || !isStub) && <ShootLink attachment={attachment} />}
    </RowGroup>
  );
}
