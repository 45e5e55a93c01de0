import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SuggestionGroup } from './SuggestionGroup';
import { describeProduction } from '../../../common/productions/describeProduction';
import { useProAccess } from '../../../common/subscription/useProAccess';
import { Caption } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useRequest } from '../../../hooks/useRequest';
import { useSession } from '../../../hooks/useSession';
import { sizes, spacing } from '../../../theme';

const MAX_RESULT_COUNT = 4;
const DEBOUNCE_MS = 300;

/** Returns the `useRequest` result for `query`, which is sent once the actor stops typing. */
function useCreditsSearch(query, { isEnabled }) {
  const { credits } = useServices();
  const [debouncedQuery, setDebouncedQuery] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [query]);

  return useRequest(() => credits.searchTitles(query), {
    key: query,
    isEnabled: isEnabled && query === debouncedQuery,
  });
}

/** Renders nothing once a search has found no titles. */
export function CreditsResults({ query, onSelect }) {
  const { t } = useTranslation();
  const { hasPro, requirePro } = useProAccess();
  const isOnline = useSession((session) => session.isOnline);
  const isEnabled = hasPro && isOnline;
  const search = useCreditsSearch(query, { isEnabled });
  if (isEnabled && search.response?.length === 0) {
    return null;
  }
  return (
    <SuggestionGroup title={t('editor.credits.title')}>
      <CreditRows {...{ search, hasPro, isOnline, requirePro, onSelect }} />
    </SuggestionGroup>
  );
}

function CreditRows({ search, hasPro, isOnline, requirePro, onSelect }) {
  const { t } = useTranslation();
  const { status, response: titles, retryRequest } = search;

  if (!hasPro) {
    return (
      <Touchable onPress={() => requirePro()}>
        <StatusRow icon="lock-closed-outline" message={t('editor.credits.locked')}>
          <Badge tone="primary" label={t('common.pro')} />
        </StatusRow>
      </Touchable>
    );
  }
  if (!isOnline) {
    return <StatusRow icon="cloud-offline-outline" message={t('common.unavailableOffline')} />;
  }
  if (status === 'loading') {
    return (
      <SkeletonGroup label={t('editor.credits.loading')} style={styles.row}>
        <Skeleton width="60%" height={sizes.iconSmall} />
      </SkeletonGroup>
    );
  }
  if (status === 'failed') {
    return (
      <StatusRow icon="alert-circle-outline" message={t('editor.credits.failed')}>
        <TextButton label={t('common.retry')} onPress={retryRequest} />
      </StatusRow>
    );
  }
  return titles
    .slice(0, MAX_RESULT_COUNT)
    .map((credit) => (
      <ListRow
        key={credit.externalId}
        title={credit.title}
        subtitle={describeProduction(credit)}
        leading={<IconCircle icon="film-outline" tone="info" />}
        onPress={() => onSelect(credit)}
      />
    ));
}

function StatusRow({ icon, message, children }) {
  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name={icon} size={sizes.iconSmall} color="onSurfaceVariant" />
      <Caption style={styles.message}>{message}</Caption>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
