import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { readListSource } from '../../actions/importActions';
import { planRefresh } from '../../actions/listActions';
import { useImportDraft, useSourceReader } from '../../hooks';
import { findSavedTable } from '../../importer';
import { ROUTE } from '../../navigation/routes';

/**
 * Runs Refresh and Remap for `list` as far as the user's next decision, which `outcome` describes:
 * `{ isFileNeeded }`, `{ source, update }`, or `{ source, layoutChange }`.
 */
export const useListRefresh = list => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { setDraft } = useImportDraft();
  const action = useSourceReader();
  const [outcome, setOutcome] = useState({});
  const isRemappingRef = useRef(false);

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

  const handleSource = (source, task) =>
    isRemappingRef.current ? openMapping(source) : compareSource(source, task);

  const readSavedSource = () =>
    action.run(async task => {
      const source = await dispatch(readListSource(list, task));
      if (source) await handleSource(source, task);
      else setOutcome({ isFileNeeded: true });
    });

  const startReading = ({ isRemapping }) => {
    isRemappingRef.current = isRemapping;
    readSavedSource();
  };

  const pickFile = () => {
    clearOutcome();
    action.runWithPickedFile(handleSource);
  };

  return {
    action,
    outcome,
    clearOutcome,
    openMapping,
    pickFile,
    readSavedSource,
    refreshList: () => startReading({ isRemapping: false }),
    remapList: () => startReading({ isRemapping: true }),
  };
};
