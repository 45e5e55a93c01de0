import { formatInstant } from './formatInstant';
import { ListSection } from './ListSection';
import { useDeviceField } from './useDeviceField';
import { IconButton } from '../../src/components/IconButton';
import { ListRow } from '../../src/components/ListRow';
import { useServices } from '../../src/context/ServicesContext';
import { removeCalendarEvent } from '../fakes/calendar';

export function CalendarSection() {
  const { deviceStore } = useServices();
  const [calendarEvents] = useDeviceField('calendarEvents');
  return (
    <ListSection title="Calendar events">
      {calendarEvents.map(({ id, title, startDate, endDate }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={`${formatInstant(startDate)} to ${formatInstant(endDate)}`}
          actions={
            <IconButton
              icon="trash-outline"
              label={`Delete ${title}`}
              onPress={() => removeCalendarEvent(deviceStore, id)}
            />
          }
        />
      ))}
    </ListSection>
  );
}
