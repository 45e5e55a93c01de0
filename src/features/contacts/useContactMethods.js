import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CopySheet } from '../../components/overlay/CopySheet';
import { useServices } from '../../context/ServicesContext';

const CONTACT_METHODS = [
  {
    id: 'call',
    field: 'phone',
    icon: 'call-outline',
    openApp: (links, phone) => links.openDialer(phone),
  },
  {
    id: 'text',
    field: 'phone',
    icon: 'chatbubble-outline',
    openApp: (links, phone) => links.openMessage(phone),
  },
  {
    id: 'email',
    field: 'email',
    icon: 'mail-outline',
    openApp: (links, email) => links.openMail({ to: email }),
  },
];

/**
 * Returns the `methods` for which `contact` has a value, and the `fallbackSheet` that the caller
 * renders for a device with no dialer or mail app.
 */
export function useContactMethods(contact) {
  const { t } = useTranslation();
  const { links } = useServices();
  const [fallback, setFallback] = useState(null);

  async function openMethod({ id, field, openApp }, title) {
    if (!(await openApp(links, contact[field]))) {
      setFallback({
        title,
        subtitle: t(`contacts.methods.${id}.unavailable`),
        text: contact[field],
        textType: field,
        copyLabel: t(`contacts.copy.${field}`),
      });
    }
  }

  const methods = CONTACT_METHODS.filter(({ field }) => contact[field]).map((method) => {
    const title = t(`contacts.methods.${method.id}.title`, { name: contact.name });
    return { id: method.id, icon: method.icon, title, onPress: () => openMethod(method, title) };
  });
  const fallbackSheet = fallback && <CopySheet {...fallback} onClose={() => setFallback(null)} />;
  return { methods, fallbackSheet };
}
