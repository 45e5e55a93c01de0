import { useState } from 'react';
import { Platform } from 'react-native';

import { ActivitySections } from './ActivitySections';
import { BillingSection } from './BillingSection';
import { CalendarSection } from './CalendarSection';
import { DeviceSection } from './DeviceSection';
import { NotificationSections } from './NotificationSections';
import { PanelWindow } from './PanelWindow';
import { ProvidersSection } from './ProvidersSection';
import { useOpenTrigger } from './useOpenTrigger';

// A phone has real permissions, notifications, calendar and links, which its system apps show.
const HAS_FAKE_DEVICE = Platform.OS === 'web';

export function DeveloperPanel() {
  const [isOpen, setIsOpen] = useState(false);
  useOpenTrigger(() => setIsOpen(true));

  function closePanel() {
    setIsOpen(false);
    if (HAS_FAKE_DEVICE) {
      // Emits a foreground event, so the app rereads permissions as it does after Settings.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }

  if (!isOpen) {
    return null;
  }
  return (
    <PanelWindow onClose={closePanel}>
      <BillingSection />
      <ProvidersSection />
      {HAS_FAKE_DEVICE && (
        <>
          <DeviceSection />
          <NotificationSections onClose={closePanel} />
          <CalendarSection />
          <ActivitySections />
        </>
      )}
    </PanelWindow>
  );
}
