import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { FollowUpSheet } from './FollowUpSheet';
import { Caption } from '../../../components/AppText';
import { DeleteButton } from '../../../components/DeleteButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowSection } from '../../../components/RowSection';
import { useServices } from '../../../context/ServicesContext';
import { formatShortDate } from '../../../domain/dateFormat';
import { getDateInZone } from '../../../domain/dates';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectCheckFollowUps } from '../../../store/selectors';

/** The follow-up log of a check. A new follow-up is stored on the check's first day. */
export function FollowUpSection({ check, today }) {
  const { t } = useTranslation();
  const { deleteRecord } = useActions();
  const followUps = useStore(useShallow((state) => selectCheckFollowUps(state, check)));
  // The follow-up as it was when its sheet opened. A new one has no id.
  const [openFollowUp, setOpenFollowUp] = useState(null);
  const openNewFollowUp = () =>
    setOpenFollowUp({ shootId: check.days[0].shoot.id, method: 'call', recipient: 'payroll' });
  const closeSheet = () => setOpenFollowUp(null);

  return (
    <>
      <RowSection
        title={t('payments.followUps.title')}
        buttonProps={{ label: t('payments.followUps.addShort') }}
        emptyChip={{ icon: 'chatbubbles-outline', label: t('payments.followUps.addShort') }}
        onAdd={openNewFollowUp}
      >
        {followUps.map((followUp) => (
          <FollowUpRow
            key={followUp.id}
            followUp={followUp}
            today={today}
            onPress={() => setOpenFollowUp(followUp)}
          />
        ))}
      </RowSection>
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
    </>
  );
}

const METHOD_STYLES = {
  call: { icon: 'call-outline', tone: 'success' },
  email: { icon: 'mail-outline', tone: 'info' },
  text: { icon: 'chatbubble-outline', tone: 'primary' },
};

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
        <Caption>
          {formatShortDate(getDateInZone(Date.parse(followUp.at), getTimeZone()), today)}
        </Caption>
      }
      onPress={onPress}
    />
  );
}
