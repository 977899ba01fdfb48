import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useImportDraft, useServices, useSourceReader } from '../../hooks';
import { findSavedTable } from '../../importer';
import { ROUTE } from '../../navigation/routes';

/**
 * Runs Refresh and Remap for `list` as far as the user's next decision, which `outcome` describes:
 * `{ isFileNeeded }`, `{ source, update }`, or `{ source, layoutChange }`.
 */
export const useListRefresh = list => {
  const navigation = useNavigation();
  const { listRepository, sourceReader } = useServices();
  const { setDraft } = useImportDraft();
  const action = useSourceReader();
  const [outcome, setOutcome] = useState({});
  const [attempt, setAttempt] = useState({ isRemapping: false, isFilePicked: false });

  const clearOutcome = () => {
    setOutcome({});
    action.clearError();
  };

  const compareSource = async (source, options) =>
    setOutcome({ source, ...(await listRepository.planRefresh(list, source, options)) });

  const openMapping = source => {
    const { table, layoutChange } = findSavedTable(source.sheets, list);
    clearOutcome();
    setDraft({ source, table });
    navigation.navigate(ROUTE.IMPORT, { listId: list.id });
    // Without its sheet, the user first chooses another one in the preview.
    if (layoutChange?.kind !== 'sheet' && !table.sheet.error) {
      navigation.navigate(ROUTE.COLUMN_MAPPING, { listId: list.id });
    }
  };

  const remapSource = source => {
    const { layoutChange } = findSavedTable(source.sheets, list);
    if (layoutChange?.kind === 'sheet') setOutcome({ source, layoutChange });
    else openMapping(source);
  };

  const startAttempt = ({ isRemapping, isFilePicked = false }) => {
    const handleSource = isRemapping ? remapSource : compareSource;
    setAttempt({ isRemapping, isFilePicked });
    clearOutcome();
    if (isFilePicked) return action.runWithPickedFile(handleSource);
    return action.run(async options => {
      const source = await sourceReader.readListSource(list, options);
      if (source) await handleSource(source, options);
      else setOutcome({ isFileNeeded: true });
    });
  };

  return {
    action,
    outcome,
    isFilePicked: attempt.isFilePicked,
    clearOutcome,
    openMapping,
    pickFile: () => startAttempt({ ...attempt, isFilePicked: true }),
    retryAttempt: () => startAttempt(attempt),
    refreshList: () => startAttempt({ isRemapping: false }),
    remapList: () => startAttempt({ isRemapping: true }),
  };
};
