import { formatClockRange, formatClockTime } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { getLocalTimeAtMinute } from '../../domain/times/shootTimes';
import { i18n } from '../../i18n';
import { buildDayListHref } from '../shoots/buildDayListHref';
import { DayTimesSheet } from '../times/DayTimesSheet';
import { WrapSheet } from '../wrap/WrapSheet';

function describeMissingTimes({ days, facts }) {
  const translate = (key) => i18n.t(`review.rules.missing_times.${key}`, { count: days.length });
  const shoots = days.map(({ shoot }) => shoot);
  const target =
    facts.basis === 'invalid'
      ? { Sheet: DayTimesSheet, sheetProps: { shoot: shoots[0] } }
      : { href: buildDayListHref(shoots) };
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

function describeUnansweredMeal({ days, facts: { intervals, offer }, fixes, amountCents }) {
  const [start, end] = [intervals[0].startMinute, intervals[0].endMinute].map((minute) =>
    formatClockTime(getLocalTimeAtMinute(days[0].shoot, minute).clockTime),
  );
  const translate = (key) =>
    i18n.t(`review.rules.unanswered_meal.${key}`, {
      start,
      end,
      amount: formatMoney(amountCents ?? 0),
    });
  const fixLabels = [i18n.t('wrap.meal.none'), offer && formatClockRange(offer.start, offer.end)];
  return {
    icon: 'restaurant-outline',
    tone: 'primary',
    title: i18n.t('wrap.meal.question'),
    reason: translate(amountCents > 0 ? 'withPenalties' : 'withoutPenalties'),
    dismissLabel: null,
    fixLabels: fixLabels.slice(0, fixes.length),
    link: {
      label: fixes.length > 0 ? i18n.t('wrap.meal.other') : translate('answer'),
      Sheet: WrapSheet,
      sheetProps: { shootId: days[0].shoot.id },
    },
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
  unanswered_meal: describeUnansweredMeal,
  passed_hold: describePassedHold,
};
