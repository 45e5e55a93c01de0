import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpRow } from './FollowUpRow';
import { FollowUpSheet } from './FollowUpSheet';
import { DeleteButton } from '../../../components/DeleteButton';
import { RowSection } from '../../../components/RowSection';
import { useActions } from '../../../hooks/useActions';
import { useStore } from '../../../hooks/useStore';
import { selectShootFollowUps } from '../../../store/selectors';
import { createSelector } from '../../../store/selectors/createSelector';

const selectLatestFollowUps = createSelector([selectShootFollowUps], (followUps) =>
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
