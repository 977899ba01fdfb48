import { useEffect } from 'react';

import { useImportDraft } from '../../hooks';
import { findDefaultTable } from '../../importer';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

/** With `route.params.listId`, the import replaces the items of that list. */
export const ImportPage = ({ route }) => {
  const listId = route.params?.listId;
  const { draft, setDraft } = useImportDraft();

  useEffect(() => () => setDraft(null), [setDraft]);

  return draft ? (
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
      onRead={source => setDraft({ source, table: findDefaultTable(source.sheets) })}
    />
  );
};
