import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeProduction } from '../../../common/productions/describeProduction';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { formatMediumDate } from '../../../domain/dateFormat';
import { useStore } from '../../../hooks/useStore';
import { selectDays } from '../../../store/selectors';
import { selectMatchingProductions } from '../contactSelectors';
import { LinkSection } from '../links/LinkSection';
import { useProductionLink } from '../links/useProductionLink';

/** @param {{ linkedProductions: object[] }} props The result of `selectLinkedProductions`. */
export function ContactProductionsSection({ contact, linkedProductions }) {
  const { t } = useTranslation();
  const saveLink = useProductionLink();
  const hasShoots = useStore((state) => selectDays(state).length > 0);

  if (!hasShoots) {
    return null;
  }
  return (
    <LinkSection
      collection="productions"
      emptyIcon="film-outline"
      rows={linkedProductions.map(({ production, shoots }) => (
        <ListRow
          key={production.id}
          leading={<IconCircle icon="film-outline" tone="primary" />}
          title={production.title}
          subtitle={t('contacts.links.shootCount', {
            count: shoots.length,
            date: formatMediumDate(shoots[0].date),
          })}
          hasChevron
          onPress={() => router.navigate(`/production/${production.id}`)}
        />
      ))}
      ownerName={contact.name}
      selectMatches={selectMatchingProductions}
      describeRecord={(production) => ({
        title: production.title,
        subtitle: describeProduction(production),
      })}
      linkedIds={contact.productionIds}
      onChange={(production, isLinked) => saveLink(contact, production.id, isLinked)}
    />
  );
}
