import { useTranslation } from 'react-i18next';

import { selectIsPermissionDenied } from './alertPermission';
import { REMINDER_VALUES } from './describeNotification';
import { Card } from '../../components/Card';
import { useSave } from '../../components/overlay/useSave';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { REMINDER_FIELDS } from '../../domain/clock/reminders';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { selectProfile } from '../../store/selectors';

export function RemindersSection() {
  const { t } = useTranslation();
  const profile = useStore(selectProfile);
  const isDenied = useStore(selectIsPermissionDenied);
  const { updateProfile } = useActions();
  const saveChange = useSave();
  const hasEnabledReminder = Object.values(REMINDER_FIELDS).some((field) => profile[field]);
  return (
    <Section title={t('alerts.reminders.title')}>
      {isDenied && hasEnabledReminder && (
        <PermissionBanner
          icon="notifications-off-outline"
          title={t('alerts.reminders.deniedTitle')}
          message={t('alerts.reminders.deniedMessage')}
        />
      )}
      <Card>
        {Object.entries(REMINDER_FIELDS).map(([type, field]) => (
          <SwitchRow
            key={type}
            label={t(`alerts.reminders.${type}.label`)}
            hint={t(`alerts.reminders.${type}.hint`, REMINDER_VALUES)}
            value={profile[field]}
            onChange={(isEnabled) => saveChange(() => updateProfile({ [field]: isEnabled }))}
          />
        ))}
      </Card>
    </Section>
  );
}
