import { formatInstant } from './formatInstant';
import { ListSection } from './ListSection';
import { useDeviceField } from './useDeviceField';
import { Badge } from '../../src/components/Badge';
import { ListRow } from '../../src/components/ListRow';
import { useServices } from '../../src/context/ServicesContext';
import { isDelivered } from '../fakes/notifier';

export function NotificationSections({ onClose }) {
  const { notifier } = useServices();
  const [notifications] = useDeviceField('notifications');

  function openNotification(id) {
    onClose();
    notifier.simulateOpen(id);
  }

  function renderRow({ id, title, body, deliveryTimestamp, isCanceled }, index) {
    return (
      <ListRow
        key={index}
        title={title}
        subtitle={`${body}\n${formatInstant(deliveryTimestamp)}`}
        trailing={isCanceled && <Badge tone="neutral" label="Removed" />}
        hasChevron
        onPress={() => openNotification(id)}
      />
    );
  }

  return (
    <>
      <ListSection title="Delivered notifications">
        {notifications.filter(isDelivered).map(renderRow)}
      </ListSection>
      <ListSection title="Scheduled notifications">
        {notifications.filter((notification) => !isDelivered(notification)).map(renderRow)}
      </ListSection>
    </>
  );
}
