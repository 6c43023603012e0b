import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import i18next, { t } from 'i18next';

import { getIdSuffix } from '../domain/collection';

const DATE_LOCALES = { en: enUS, ar };
// Western digits in every language: they match the display of the agent's scale.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const COORDINATE_DECIMAL_COUNT = 5;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;
const NO_BREAK_SPACE = '\u00A0';
const LEFT_TO_RIGHT_MARK = '\u200E';

export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

/** @param {string} pattern A date-fns pattern. */
export function formatDate(time, pattern) {
  return format(time, pattern, { locale: DATE_LOCALES[i18next.language] });
}

export function formatTime(time) {
  return formatDate(time, 'HH:mm');
}

export function formatFullDate(time) {
  return formatDate(time, 'd MMMM yyyy');
}

/** Returns "Today", "Yesterday" or the date of `time`, with the year if it differs from `now`. */
export function formatDay(time, now) {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) return t('periods.today');
  if (dayCount === -1) return t('periods.tomorrow');
  if (dayCount === 1) return t('periods.yesterday');
  return formatDate(time, isSameYear(time, now) ? 'EEEE d MMM' : 'd MMM yyyy');
}

export function formatDayAndTime(time, now) {
  return `${formatDay(time, now)} ${formatTime(time)}`;
}

/** Returns the time of day, preceded by the date unless `time` is on the day of `now`. */
export function formatRecentTime(time, now) {
  return formatDate(time, differenceInCalendarDays(now, time) === 0 ? 'HH:mm' : 'd MMM HH:mm');
}

/** Keeps `text` in left-to-right order inside right-to-left text. */
export function isolateLeftToRight(text) {
  return t('common.leftToRight', { text });
}

/** Keeps a name or a reason, which may be in any script, from reordering the text around it. */
export function isolateUserText(text) {
  return t('common.isolated', { text });
}

/** Without the marks, a right-to-left initial would reorder the ID suffix that follows it. */
function formatInitial(initial) {
  return RIGHT_TO_LEFT_LETTER.test(initial)
    ? `${LEFT_TO_RIGHT_MARK}${initial}${LEFT_TO_RIGHT_MARK}`
    : initial;
}

/** Returns text such as "A. •••• IJKL", or "•••• IJKL" without a `recyclerInitial`. */
export function maskRecycler({ recyclerId, recyclerInitial }) {
  const prefix = recyclerInitial ? `${formatInitial(recyclerInitial)}. ` : '';
  return `${prefix}•••• ${getIdSuffix(recyclerId)}`;
}

export function formatMaskedRecycler(recycler) {
  return isolateLeftToRight(maskRecycler(recycler).replace('• ', `•${NO_BREAK_SPACE}`));
}

export function formatMaskedId(recyclerId) {
  return formatMaskedRecycler({ recyclerId });
}

export function formatCoordinates({ lat, lng }) {
  const values = [lat, lng].map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT));
  return isolateLeftToRight(values.join(', '));
}

export function formatAccuracy(accuracyM) {
  return accuracyM === null ? '' : t('units.accuracy', { value: Math.round(accuracyM) });
}

export function formatError(errorCode) {
  return t([`errors.${errorCode}`, 'errors.unknown']);
}

/** Returns why a collection was rejected or voided, or null for any other status. */
export function formatStatusReason({ status, rejectCode, voidReason }) {
  if (status === 'rejected') return t([`rejections.${rejectCode}`, 'rejections.unknown']);
  return status === 'voided' ? voidReason : null;
}

/** Returns a notice if the server's points replaced different ones from the phone, or null. */
export function formatPointsChange({ devicePoints, totalPoints }) {
  if (devicePoints === null) return null;
  return t('collection.pointsChanged', { from: devicePoints, to: totalPoints });
}

/** Joins the non-empty `parts` with bullets. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' • ');
}

export function formatLineDetails({ weightKg, grade }) {
  return joinParts(
    weightKg !== null && t('units.weight', { value: weightKg }),
    grade !== null && t('grades.label', { grade }),
  );
}
