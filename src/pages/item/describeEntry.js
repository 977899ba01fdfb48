import { CATEGORY } from '../../domain/classification';
import { listFilterValues } from '../../domain/filter';
import { getObservationPeriod } from '../../domain/sessionHistory';
import { alignRowTime } from '../../domain/sessions';
import { getNotedCount } from '../../domain/tagNotes';
import { joinParts } from '../../domain/text';
import { formatRowNote } from '../../localization';
import { CATEGORY_ICONS } from '../../widgets';

/**
 * @typedef {object} EntryDescription
 * @property {string} icon
 * @property {string} color
 * @property {string} title
 * @property {number} time On this phone's clock.
 * @property {?string} author
 * @property {string[]} details
 */

const describeCategory = category => ({ icon: CATEGORY_ICONS[category], color: category });

const describeNote = (row, t) =>
  getNotedCount(row) > 0 ? joinParts([formatRowNote(row, t), row.note.notedBy]) : null;

const describeProduct = ({ row, tagRows }, t) => {
  const { difference, expectedCount } = row;
  const manualFindCount = tagRows.filter(({ foundManually }) => foundManually).length;
  const locations = listFilterValues(tagRows, 'foundLocation').filter(({ value }) => value);
  const getCategory = () => {
    if (difference < 0) return CATEGORY.MISSING;
    return tagRows.length > expectedCount ? CATEGORY.EXTRA : CATEGORY.MATCHED;
  };
  return {
    ...describeCategory(getCategory()),
    title: t('history.counted', { countedCount: tagRows.length, expectedCount }),
    details: [
      locations
        .map(({ value, itemCount }) => t('unitsAt', { location: value, value: itemCount }))
        .join(' · '),
      manualFindCount > 0 && t('verdict:findings.foundManually', { value: manualFindCount }),
      describeNote(row, t),
    ],
  };
};

const isCarriedAt = (time, session) =>
  session.sourceSessions.length > 0 && time < session.startedAt;

const describeRead = (row, session, t) => {
  const time = alignRowTime(session, row.lastReadAt);
  const isCarried = isCarriedAt(time, session);
  const read = {
    time,
    author: row.foundBy ?? (isCarried ? null : session.countedBy),
    details: [isCarried && t('history.carried')],
  };
  if (row.foundManually) {
    const title = t(row.readCount > 0 ? 'history.markedWithRead' : 'history.markedWithoutRead');
    return { ...read, title, icon: 'hand-back-right', color: 'warning' };
  }

  const location = row.foundLocation;
  const title = location ? t('history.readIn', { location }) : t('history.read');
  return row.isMisplaced
    ? { ...read, title, icon: 'map-marker-alert', color: 'warning' }
    : { ...read, title, ...describeCategory(CATEGORY.MATCHED) };
};

/**
 * @param {import('../../results/itemHistory').HistoryEntry} entry Of the aligned `session`.
 * @returns {EntryDescription}
 */
export const describeEntry = (entry, session, t) => {
  const { row } = entry;
  const check = { time: getObservationPeriod(session).lastReadAt, author: session.countedBy };
  if (row.gtin) return { ...check, ...describeProduct(entry, t) };
  if (row.category !== CATEGORY.MISSING) return describeRead(row, session, t);
  return {
    ...check,
    ...describeCategory(CATEGORY.MISSING),
    title: t('common:category.missing'),
    details: [isCarriedAt(check.time, session) && t('history.carried'), describeNote(row, t)],
  };
};
