import { i18n } from '../../i18n';
import { buildDayListHref } from '../shoots/buildDayListHref';
import { DayTimesSheet } from '../times/DayTimesSheet';

function describeMissingTimes({ days, facts }) {
  const translate = (key) => i18n.t(`review.rules.missing_times.${key}`, { count: days.length });
  const shoots = days.map(({ shoot }) => shoot);
  const target =
    shoots.length > 1
      ? { href: buildDayListHref(shoots) }
      : { Sheet: DayTimesSheet, sheetProps: { shoot: shoots[0] } };
  const isUntimed = facts.basis === 'guarantee';
  return {
    icon: 'time-outline',
    tone: 'info',
    title: translate('title'),
    reason: translate(isUntimed || facts.basis === 'invalid' ? facts.basis : 'planned'),
    dismissLabel: translate('dismiss'),
    link: { label: translate(isUntimed ? 'add' : 'check'), ...target },
  };
}

function describePassedHold() {
  return {
    icon: 'help',
    tone: 'primary',
    title: i18n.t('review.rules.passed_hold.title'),
    reason: i18n.t('review.rules.passed_hold.reason'),
    dismissLabel: null,
    fixLabels: [i18n.t('shoots.hold.release.passedLabel'), i18n.t('shoots.hold.book.passedLabel')],
  };
}

/** By `ruleId`: see describeReviewItem.js. */
export const SCHEDULE_TEXTS = {
  missing_times: describeMissingTimes,
  passed_hold: describePassedHold,
};
