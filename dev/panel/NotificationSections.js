import { StyleSheet, View } from 'react-native';

import { formatInstant } from './formatInstant';
import { ListSection } from './ListSection';
import { useDeviceField } from './useDeviceField';
import { Badge } from '../../src/components/Badge';
import { ListRow } from '../../src/components/ListRow';
import { TextButton } from '../../src/components/TextButton';
import { useServices } from '../../src/context/ServicesContext';
import { listButtons } from '../../src/services/notificationButtons';
import { spacing } from '../../src/theme';
import { isDelivered, isDisplayed } from '../fakes/notifier';

export function NotificationSections({ onClose }) {
  const [notifications] = useDeviceField('notifications');

  function renderRow(notification, index) {
    return <NotificationRow key={index} notification={notification} onClose={onClose} />;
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

function NotificationRow({ notification, onClose }) {
  const { notifier } = useServices();
  const { id, title, body, category, deliveryTimestamp, isCanceled } = notification;

  function openNotification() {
    onClose();
    if (isDisplayed(notification)) {
      notifier.simulatePress(notification, null);
    } else {
      notifier.simulateOpen(id);
    }
  }

  return (
    <View>
      <ListRow
        title={title}
        subtitle={`${body}\n${formatInstant(deliveryTimestamp)}`}
        trailing={isCanceled && <Badge tone="neutral" label="Removed" />}
        hasChevron
        onPress={openNotification}
      />
      {category && isDisplayed(notification) && (
        <View style={styles.buttons}>
          {listButtons(category).map((button) => (
            <TextButton
              key={button.id}
              label={button.title}
              onPress={() => notifier.simulatePress(notification, button.id)}
            />
          ))}
          <TextButton label="Dismiss" onPress={() => notifier.cancel(id)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-around', paddingBottom: spacing.xs },
});
