import { v4 as createUuid } from 'uuid';

import { createCorrectionDraft } from '../domain/activity';
import { AppError } from '../domain/AppError';
import { convertItems } from '../queries/layoutItems';
import { StepRunner } from '../tasks';
import { catchDamage } from './accountStorage';
import { appendEvents } from './activityEvents';
import { writeChunks } from './chunks';
import { releaseSnapshot } from './deletion';
import { COLLECTION } from './format';
import { ITEM_CODEC } from './rowCodecs';
import { getPendingList, putListVersion, putRefresh } from './stockLists';

/*
 * A correction passes no `lastRefreshedAt`, so it counts as the next edit after the version that it
 * corrects, and never replaces a later refresh. The server hands that refresh the layout instead,
 * as `pendingTagLayout`.
 */

const LIST_CHANGED_CODE = 'layout_list_changed';

const getLayoutFields = ({ importOptions }, tagLayout) => ({
  importOptions: { ...importOptions, tagLayout, pendingTagLayout: null },
});

/** Returns the stored version of `list`, unless a sync has replaced its items meanwhile. */
const requireSameItems = (transaction, { id, snapshotId }) => {
  const list = transaction.get(COLLECTION.STOCK_LIST, id);
  if (list?.snapshotId === snapshotId) return list;
  throw new AppError(LIST_CHANGED_CODE, `List ${id} no longer has snapshot ${snapshotId}`);
};

export const createLayoutOperations = (store, tagNotes, readItems) => {
  const convertSnapshot = async ({ snapshotId, importOptions }, tagLayout, options) =>
    convertItems(await readItems(snapshotId, options), { ...importOptions, tagLayout }, options);

  /** Writes chunks, and resolves to a function that stores the list's next version and its notes. */
  const prepareListCorrection = async (writer, { list, tagLayout, converted }, options) => {
    const { items, epcsByPreviousEpc } = converted;
    const chunkIds = await writeChunks(writer, items, ITEM_CODEC, options);
    const putNotes = await tagNotes.prepareMove(writer, list.id, epcsByPreviousEpc);
    return transaction => {
      const previousList = requireSameItems(transaction, list);
      const fields = getLayoutFields(previousList, tagLayout);
      const correctedList = putListVersion(transaction, previousList, fields, { chunkIds, items });
      putNotes(transaction);
      return correctedList;
    };
  };

  /** Resolves to a function that stores items for `session` alone, and returns its new fields. */
  const prepareSessionItems = async (writer, items, options) => {
    const chunkIds = await writeChunks(writer, items, ITEM_CODEC, options);
    return transaction => {
      const document = { id: createUuid(), chunkIds, rowCount: items.length };
      return { snapshotId: transaction.put(COLLECTION.ITEMS, document).id };
    };
  };

  /**
   * Gives an open session and its list the layout, all or nothing, and resolves to the session. A
   * list that was refreshed since the session started keeps its newer items, under the same layout.
   *
   * @param {object} correction
   * @param {import('../queries/layoutItems').LayoutItems} correction.converted The session's items.
   * @param {object[]} correction.changedReads Rows to append to `correction.journal`.
   */
  const correctLayout = async (correction, options) => {
    const { session, tagLayout, converted, journal, changedReads, deviceTime } = correction;
    const list = store.get(COLLECTION.STOCK_LIST, session.listId);
    const sharesItems = list?.snapshotId === session.snapshotId;
    const isRefreshed = !sharesItems && list?.importOptions.tagEncoding === session.tagEncoding;
    const steps = new StepRunner(isRefreshed ? 3 : 1, options);
    const listItems = isRefreshed
      ? await steps.runNext(step => convertSnapshot(list, tagLayout, step))
      : sharesItems && converted;

    return store.runBulkWrite(async writer => {
      const listCorrection = { list, tagLayout, converted: listItems };
      const putList =
        listItems?.epcsByPreviousEpc?.size > 0 &&
        (await steps.runNext(step => prepareListCorrection(writer, listCorrection, step)));
      const putSessionItems =
        !sharesItems &&
        (await steps.runNext(step => prepareSessionItems(writer, converted.items, step)));

      return writer.runTransaction(transaction => {
        const correctedList = putList && putList(transaction);
        if (correctedList) {
          const draft = createCorrectionDraft(list, listItems.epcsByPreviousEpc.size, deviceTime);
          appendEvents(transaction, list, [draft]);
        }
        const itemFields = sharesItems
          ? { snapshotId: correctedList.snapshotId, listVersion: correctedList.version }
          : putSessionItems(transaction);
        const correctedSession = { ...session, ...itemFields };
        journal.putReads(transaction, correctedSession, changedReads);
        releaseSnapshot(transaction, session.snapshotId);
        return correctedSession;
      });
    });
  };

  const applyPendingLayout = async list => {
    const tagLayout = list.importOptions.pendingTagLayout;
    const converted = await convertSnapshot(list, tagLayout);
    await store.runBulkWrite(async writer => {
      // If two items would get one EPC, they stay as they are, and Refresh reports the duplicate.
      const putLayout = transaction =>
        putRefresh(
          transaction,
          requireSameItems(transaction, list),
          getLayoutFields(list, tagLayout),
          ['source']
        );
      await writer.runTransaction(
        converted ? await prepareListCorrection(writer, { list, tagLayout, converted }) : putLayout
      );
    });
  };

  /** Corrects each list that a phone refreshed without knowing of its layout. */
  const applyPendingLayouts = async () => {
    for (const list of store.getAll(COLLECTION.STOCK_LIST)) {
      if (!list.importOptions.pendingTagLayout || getPendingList(store, list.id)) continue;
      await catchDamage(applyPendingLayout(list), () => null);
    }
  };

  return { correctLayout, applyPendingLayouts };
};
