import { buildCheckDraft, buildFindDraft } from '../activity';
import { ACTIVITY_TYPE } from '../domain/activity';
import { AppError } from '../domain/AppError';
import { SESSION_STATUS } from '../domain/records';
import { hasReads } from '../domain/sessions';
import { buildResult, buildResults } from './buildResults';
import { loadSession } from './sessionLoading';

/** Buffers the event of a manual find of `epc`, or of its undo, while the tag counts as found. */
export const logFind = ({ clock }, type, session, { tagIndex, journal }, epc) => {
  const fields = { type, deviceTime: clock.getTime() };
  journal.addActivityDraft(buildFindDraft(fields, session, buildResult(tagIndex, epc)));
};

/** Resolves to the drafts to store at Finish, with those that the journal could not write. */
export const listFinishDrafts = async (session, { journal }, results, options) => {
  const fields = {
    type: ACTIVITY_TYPE.CHECK_FINISHED,
    deviceTime: session.finishedAt,
    operatorName: session.countedBy,
  };
  return [...journal.listPendingDrafts(), await buildCheckDraft(fields, session, results, options)];
};

// A session can be discarded whatever has happened to its data.
const loadResults = async ({ database, resultRepository }, session, tags) => {
  try {
    const { tagIndex } = tags ?? (await loadSession(database, session)).tags;
    return await buildResults(tagIndex, await resultRepository.loadNotes(session.listId));
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
};

/** A draft session has only carried reads, which its sources keep. `tags` is `null` until loaded. */
export const listDiscardDrafts = async (services, session, tags) => {
  const drafts = tags?.journal.listPendingDrafts() ?? [];
  if (session.status === SESSION_STATUS.DRAFT || !hasReads(session)) return drafts;
  const fields = { type: ACTIVITY_TYPE.CHECK_DISCARDED, deviceTime: services.clock.getTime() };
  const results = await loadResults(services, session, tags);
  return [...drafts, await buildCheckDraft(fields, session, results)];
};
