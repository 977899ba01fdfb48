import { useCallback, useState } from 'react';

import { useAsyncData } from '../../hooks';
import {
  DECIMAL_MARK,
  guessMapping,
  listHeaders,
  listUnmappedFields,
  restoreMapping,
  validateTable,
} from '../../importer';

/**
 * Holds the `choices` of the Column mapping page, and validates `table` after each change. They
 * start from those of `list`, if there is one. `version` is `null` until they can be saved.
 */
export const useMappingForm = ({ source, table }, list) => {
  const [initialChoices] = useState(() => {
    const headers = listHeaders(table);
    return {
      mapping: list ? restoreMapping(list, headers) : guessMapping(headers),
      skipZeroQty: list?.importOptions.skipZeroQty ?? false,
      decimalMark: list?.importOptions.decimalMark ?? null,
    };
  });
  const [editedChoices, setChoices] = useState(initialChoices);

  const validation = useAsyncData(
    useCallback(
      async options =>
        listUnmappedFields(editedChoices.mapping).length === 0
          ? { editedChoices, result: await validateTable(table, editedChoices, options) }
          : null,
      [table, editedChoices]
    )
  );
  const result = validation.data?.result ?? null;
  const canSave = validation.data?.editedChoices === editedChoices && result.items.length > 0;

  // The preselection counts as an answer only if the user was asked.
  const preselectedMark = result?.ambiguousNumber ? DECIMAL_MARK.POINT : null;
  const choices = { ...editedChoices, decimalMark: editedChoices.decimalMark ?? preselectedMark };

  const changeChoices = changes => setChoices({ ...editedChoices, ...changes });

  const mapField = (field, header) => {
    const entries = Object.entries({ ...choices.mapping, [field]: header });
    changeChoices({ mapping: Object.fromEntries(entries.filter(([, value]) => value)) });
  };

  return {
    choices,
    result,
    hasChanges: editedChoices !== initialChoices,
    error: validation.error,
    progress: validation.isLoading ? validation.progress : null,
    version: canSave ? { source, table, choices, result } : null,
    changeChoices,
    mapField,
  };
};
