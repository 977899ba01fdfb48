import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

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
  const isRemappingRef = useRef(false);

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
    if (!layoutChange?.isSheetMissing)
      navigation.navigate(ROUTE.COLUMN_MAPPING, { listId: list.id });
  };

  const handleSource = (source, options) =>
    isRemappingRef.current ? openMapping(source) : compareSource(source, options);

  const readSavedSource = () =>
    action.run(async options => {
      const source = await sourceReader.readListSource(list, options);
      if (source) await handleSource(source, options);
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
