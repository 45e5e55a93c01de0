import { describeDateAndRole } from '../../../common/shoots/describeShoot';
import { DateTile } from '../../../components/DateTile';
import { ListRow } from '../../../components/ListRow';
import { useToday } from '../../../hooks/useToday';

/** Identifies a shoot outside a list by month: its caption has the full date and no pay. */
export function DatedShootRow({ day: { shoot, production }, ...listRowProps }) {
  const today = useToday();
  return (
    <ListRow
      leading={<DateTile date={shoot.date} tone={shoot.date === today ? 'solid' : 'neutral'} />}
      title={production.title}
      subtitle={describeDateAndRole(shoot, today)}
      {...listRowProps}
    />
  );
}
