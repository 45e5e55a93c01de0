import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFollowUpDate } from './followUpRecords';
import { FollowUpSheet } from './FollowUpSheet';
import { AppText } from '../../../components/AppText';
import { DeleteButton } from '../../../components/DeleteButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../context/ServicesContext';
import { formatShortDate } from '../../../domain/dateFormat';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectPaycheckFollowUps } from '../../../store/selectors';
import { createSelector } from '../../../store/selectors/createSelector';

const METHOD_STYLES = {
  call: { icon: 'call-outline', tone: 'success' },
  email: { icon: 'mail-outline', tone: 'info' },
  text: { icon: 'chatbubble-outline', tone: 'primary' },
};

const selectLatestFollowUps = createSelector([selectPaycheckFollowUps], (followUps) =>
  [...followUps].sort((first, second) => Date.parse(second.at) - Date.parse(first.at)),
);

export function FollowUpSection({ paycheckId, today }) {
  const { t } = useTranslation();
  const { deleteRecord } = useActions();
  const followUps = useStore((state) => selectLatestFollowUps(state, paycheckId));
  // The follow-up as it was when its sheet opened. A new one has no id.
  const [openFollowUp, setOpenFollowUp] = useState(null);
  const openNewFollowUp = () =>
    setOpenFollowUp({ paycheckId, method: 'call', recipient: 'payroll' });
  const closeSheet = () => setOpenFollowUp(null);

  return (
    <Section
      title={t('payments.followUps.title')}
      action={
        <TextButton icon="add" label={t('payments.followUps.addShort')} onPress={openNewFollowUp} />
      }
    >
      <RowGroup>
        {followUps.length === 0 && (
          <ListRow
            leading={<IconCircle icon="chatbubbles-outline" />}
            title={t('payments.followUps.emptyTitle')}
            subtitle={t('payments.followUps.emptyMessage')}
            onPress={openNewFollowUp}
          />
        )}
        {followUps.map((followUp) => (
          <FollowUpRow
            key={followUp.id}
            followUp={followUp}
            today={today}
            onPress={() => setOpenFollowUp(followUp)}
          />
        ))}
      </RowGroup>
      {openFollowUp && (
        <FollowUpSheet
          title={openFollowUp.id ? t('payments.followUps.edit') : t('payments.followUps.add')}
          followUp={openFollowUp}
          today={today}
          secondaryAction={
            openFollowUp.id ? (
              <DeleteButton
                label={t('payments.followUps.delete')}
                title={t('payments.followUps.deleteTitle')}
                message={t('payments.followUps.deleteMessage')}
                onDelete={() => deleteRecord('followUps', openFollowUp.id)}
                onDeleted={closeSheet}
              />
            ) : null
          }
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

function FollowUpRow({ followUp, today, onPress }) {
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
          {formatShortDate(getFollowUpDate(followUp, getTimeZone()), today)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}
