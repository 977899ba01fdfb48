import { useEffect, useState } from 'react';

import { useDiscardGuard, useImportDraft, useSourceReader } from '../../hooks';
import { findDefaultTable } from '../../importer';
import { DiscardChangesSheet } from '../../widgets';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

/** With `route.params.listId`, the import replaces the items of that list. */
export const ImportPage = ({ route }) => {
  const listId = route.params?.listId;
  const { draft, setDraft } = useImportDraft();
  const [link, setLink] = useState('');
  const reading = useSourceReader();
  // A user who leaves after a link was refused has no further use for it.
  const discardGuard = useDiscardGuard(link.trim() !== '' && !reading.error);

  useEffect(() => () => setDraft(null), [setDraft]);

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
          onRead={source => setDraft({ source, table: findDefaultTable(source.sheets) })}
        />
      )}
      <DiscardChangesSheet {...discardGuard.sheetProps} />
    </>
  );
};
