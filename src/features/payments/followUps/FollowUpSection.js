import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { FollowUpRow } from './FollowUpRow';
import { FollowUpSheet } from './FollowUpSheet';
import { DeleteButton } from '../../../components/DeleteButton';
import { RowSection } from '../../../components/RowSection';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectShootFollowUps } from '../../../store/selectors';

function selectLatestFollowUps(state, days) {
  // A remainder's check covers only the short days, but continues the log of the earlier check.
  const shootIds = days.flatMap(({ shoot, payments }) => [
    shoot.id,
    ...payments.flatMap((payment) => payment.shootIds),
  ]);
  return [...new Set(shootIds)]
    .filter((shootId) => shootId in state.shoots)
    .flatMap((shootId) => selectShootFollowUps(state, shootId))
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}

/** One log for all the `days` of a check. A new follow-up refers to the first. */
export function FollowUpSection({ days, today }) {
  const { t } = useTranslation();
  const { deleteRecord } = useActions();
  const followUps = useStore(useShallow((state) => selectLatestFollowUps(state, days)));
  // The follow-up as it was when its sheet opened. A new one has no id.
  const [openFollowUp, setOpenFollowUp] = useState(null);
  const openNewFollowUp = () =>
    setOpenFollowUp({ shootId: days[0].shoot.id, method: 'call', recipient: 'payroll' });
  const closeSheet = () => setOpenFollowUp(null);

  return (
    <>
      <RowSection
        title={t('payments.followUps.title')}
        buttonProps={{ label: t('payments.followUps.addShort') }}
        emptyRow={{
          icon: 'chatbubbles-outline',
          title: t('payments.followUps.emptyTitle'),
          subtitle: t('payments.followUps.emptyMessage'),
        }}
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
