import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSession } from '../../hooks/useSession';

export function AccountSection() {
  const { t } = useTranslation();
  const email = useSession((session) => session.account.email);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title={t('auth.account')}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="log-out-outline" />}
          title={t('auth.signOut.action')}
          subtitle={email}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          leading={<IconCircle icon="trash-outline" tone="error" />}
          title={t('auth.deleteAccount.action')}
          titleColor="onErrorContainer"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Section>
  );
}
