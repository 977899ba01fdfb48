import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDiscardGuard, useImportDraft, useSourceReader } from '../../hooks';
import { findDefaultTable, findSavedTable } from '../../importer';
import { selectStockList } from '../../selectors/recordSelectors';
import { DiscardChangesSheet } from '../../widgets';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

/** With `route.params.listId`, the import replaces the items of that list. */
export const ImportPage = ({ route }) => {
  const listId = route.params?.listId;
  const list = useSelector(state => selectStockList(state, listId));
  const { draft, setDraft } = useImportDraft();
  const [link, setLink] = useState('');
  const reading = useSourceReader();
  // A user who leaves after a link was refused has no further use for it.
  const discardGuard = useDiscardGuard(link.trim() !== '' && !reading.error);

  useEffect(() => () => setDraft(null), [setDraft]);

  const openSource = source => {
    const { sheets } = source;
    setDraft({
      source,
      table: list ? findSavedTable(sheets, list).table : findDefaultTable(sheets),
    });
  };

  return (
    <>
      {draft ? (
        <PreviewStep
          listId={listId}
          source={draft.source}
          table={draft.table}
          onChangeTable={table => setDraft({ source: draft.source, table })}
          onChangeSource={() => setDraft(null)}
        />
      ) : (
        <SourceStep
          listId={listId}
          reading={reading}
          link={link}
          onChangeLink={setLink}
          onRead={openSource}
        />
      )}
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </>
  );
};
