import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { readFileSource, readListSource } from '../../actions/importActions';
import { planRefresh } from '../../actions/listActions';
import { useAsyncAction, useImportDraft, useServices } from '../../hooks';
import { findSavedTable } from '../../importer';
import { ROUTE } from '../../navigation/routes';

/**
 * Runs Refresh and Remap for `list` as far as the user's next decision, which `outcome` describes:
 * `{ pickFile }` when the phone needs the file, `{ source, update }`, or `{ source, layoutChange }`.
 */
export const useListRefresh = list => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { files } = useServices();
  const { setDraft } = useImportDraft();
  const action = useAsyncAction();
  const [outcome, setOutcome] = useState({});

  const clearOutcome = () => {
    setOutcome({});
    action.clearError();
  };

  const compareSource = async (source, task) =>
    setOutcome({ source, ...(await dispatch(planRefresh(list, source, task))) });

  const openMapping = source => {
    const { table, layoutChange } = findSavedTable(source.sheets, list);
    clearOutcome();
    setDraft({ source, table });
    navigation.navigate(ROUTE.IMPORT, { listId: list.id });
    // Without its sheet, the user first chooses another one in the preview.
    if (!layoutChange?.isSheetMissing)
      navigation.navigate(ROUTE.COLUMN_MAPPING, { listId: list.id });
  };

  const runWithPickedFile = handleSource => {
    clearOutcome();
    action.run(async task => {
      const file = await files.pickFile();
      if (file) await handleSource(await dispatch(readFileSource(file, task)), task);
    });
  };

  const runWithSavedSource = handleSource =>
    action.run(async task => {
      const source = await dispatch(readListSource(list, task));
      if (source) await handleSource(source, task);
      else setOutcome({ pickFile: () => runWithPickedFile(handleSource) });
    });

  return {
    action,
    outcome,
    clearOutcome,
    openMapping,
    refreshList: () => runWithSavedSource(compareSource),
    refreshFromOtherFile: () => runWithPickedFile(compareSource),
    remapList: () => runWithSavedSource(openMapping),
  };
};
