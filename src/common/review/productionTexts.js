import { i18n } from '../../i18n';

function describeDuplicateProduction({ days }) {
  return {
    icon: 'git-merge-outline',
    tone: 'primary',
    title: i18n.t('review.rules.duplicate_production.title'),
    subtitle: days[0].production.title,
    reason: i18n.t('review.rules.duplicate_production.reason'),
    dismissLabel: i18n.t('review.rules.duplicate_production.dismiss'),
    fixLabels: [i18n.t('production.merge.confirm')],
  };
}

/** By `ruleId`: see describeReviewItem.js. */
export const PRODUCTION_TEXTS = { duplicate_production: describeDuplicateProduction };
