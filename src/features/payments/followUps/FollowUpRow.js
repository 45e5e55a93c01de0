import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { formatShortDate } from '../../../domain/dateFormat';
import { getDateInZone } from '../../../domain/dates';

const METHOD_STYLES = {
  call: { icon: 'call-outline', tone: 'success' },
  email: { icon: 'mail-outline', tone: 'info' },
  text: { icon: 'chatbubble-outline', tone: 'primary' },
};

export function FollowUpRow({ followUp, today, onPress }) {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const recipient = t(`payments.followUps.summaryRecipients.${followUp.recipient}`);

  return (
    <ListRow
      leading={<IconCircle {...METHOD_STYLES[followUp.method]} />}
      title={t(`payments.followUps.summaries.${followUp.method}`, { recipient })}
      subtitle={followUp.note}
      trailing={
        <AppText variant="caption" color="onSurfaceVariant">
          {formatShortDate(getDateInZone(Date.parse(followUp.at), getTimeZone()), today)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
