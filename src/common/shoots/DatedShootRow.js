import { describeDateAndRole } from './describeShoot';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useToday';

/** A shoot's row with its date and role, and without its pay. */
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
