import { useTranslation } from 'react-i18next';

import { selectIsPermissionDenied } from './alertPermission';
import { REMINDER_VALUES } from './describeNotification';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/overlay/Sheet';
import { useSave } from '../../components/overlay/useSave';
import { PermissionBanner } from '../../components/PermissionBanner';
import { SheetRow } from '../../components/SheetRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { REMINDER_FIELDS } from '../../domain/clock/reminders';
import { useActions } from '../../hooks/useActions';
import { usePermission } from '../../hooks/usePermission';
import { useStore } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors';

const SWITCHES = [
  ...Object.entries(REMINDER_FIELDS).map(([type, field]) => ({
    field,
    textKey: `alerts.reminders.${type}`,
  })),
  { field: 'isOverdueAlertEnabled', textKey: 'alerts.overdue' },
];

/** Profile's row for the switches of the reminders and overdue alerts. */
export function RemindersRow() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const exactAlarms = usePermission({ getPermission: notifier.getExactAlarmPermission });
  const profile = useStore(selectProfile);
  const enabledCount = SWITCHES.filter(({ field }) => profile[field]).length;
  const isBlocked = useStore(selectIsPermissionDenied) && enabledCount > 0;
  const isInexact = !isBlocked && profile.isMealReminderEnabled && exactAlarms.status === 'denied';
  const summaryKey = isInexact ? 'inexactTitle' : 'summary';
  return (
    <SheetRow
      icon={isBlocked ? 'notifications-off-outline' : 'notifications-outline'}
      tone={isBlocked || isInexact ? 'primary' : 'neutral'}
      title={t('alerts.reminders.title')}
      subtitle={t(`alerts.reminders.${isBlocked ? 'deniedTitle' : summaryKey}`, {
        count: enabledCount,
      })}
      renderSheet={(closeSheet) => (
        <RemindersSheet
          profile={profile}
          isBlocked={isBlocked}
          isInexact={isInexact}
          onClose={closeSheet}
        />
      )}
    />
  );
}

function RemindersSheet({ profile, isBlocked, isInexact, onClose }) {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { updateProfile } = useActions();
  const saveChange = useSave();
  return (
    <Sheet title={t('alerts.reminders.title')} onClose={onClose}>
      {isBlocked && (
        <PermissionBanner
          icon="notifications-off-outline"
          title={t('alerts.reminders.deniedTitle')}
          message={t('alerts.reminders.deniedMessage')}
        />
      )}
      {isInexact && (
        <Banner
          tone="primary"
          icon="alarm-outline"
          title={t('alerts.reminders.inexactTitle')}
          message={t('alerts.reminders.inexactMessage')}
          actions={[{ label: t('common.openSettings'), onPress: notifier.openExactAlarmSettings }]}
        />
      )}
      {SWITCHES.map(({ field, textKey }) => (
        <SwitchRow
          key={field}
          label={t(`${textKey}.label`)}
          hint={t(`${textKey}.hint`, REMINDER_VALUES)}
          value={profile[field]}
          onChange={(isEnabled) => saveChange(() => updateProfile({ [field]: isEnabled }))}
        />
      ))}
    </Sheet>
  );
}
