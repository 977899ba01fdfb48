import { useCallback, useState } from 'react';

import { countsProducts } from '../../domain/tagEncoding';
import { useAsyncData } from '../../hooks';
import {
  DECIMAL_MARK,
  findBarcodeHeader,
  guessChoices,
  guessTagEncoding,
  listUnmappedFields,
  restoreChoices,
  validateTable,
} from '../../importer';

/**
 * Holds the `choices` of the Column mapping page, and validates `table` after each change. They
 * start from those of `list`, if there is one. `version` is `null` until they can be saved.
 */
export const useMappingForm = ({ source, table }, list) => {
  const [initialChoices] = useState(() =>
    list ? restoreChoices(table, list) : guessChoices(table)
  );
  const [editedChoices, setChoices] = useState(initialChoices);
  const [isEncodingChosen, setIsEncodingChosen] = useState(Boolean(list));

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

  const changeChoices = changes => {
    const nextChoices = { ...editedChoices, ...changes };
    // The layout describes the column and the encoding for which a check found it.
    const keepsLayout =
      nextChoices.tagEncoding === initialChoices.tagEncoding &&
      nextChoices.mapping.epc === initialChoices.mapping.epc;
    setChoices({ ...nextChoices, tagLayout: keepsLayout ? initialChoices.tagLayout : null });
  };

  const getMappingWith = (field, header) => {
    const entries = Object.entries({ ...choices.mapping, [field]: header });
    return Object.fromEntries(entries.filter(([, value]) => value));
  };

  const mapField = (field, header) => {
    const isGuessed = field === 'epc' && !isEncodingChosen;
    const tagEncoding = isGuessed ? guessTagEncoding(table, header) : choices.tagEncoding;
    changeChoices({ mapping: getMappingWith(field, header), tagEncoding });
  };

  const changeTagEncoding = tagEncoding => {
    const { epc } = choices.mapping;
    const header = countsProducts({ tagEncoding }) ? findBarcodeHeader(table, epc) : epc;
    setIsEncodingChosen(true);
    changeChoices({ mapping: getMappingWith('epc', header), tagEncoding });
  };

  return {
    choices,
    result,
    hasChanges: editedChoices !== initialChoices,
    error: validation.error,
    progress: validation.isLoading ? validation.progress : null,
    version: canSave ? { source, table, choices, result } : null,
    changeChoices,
    changeTagEncoding,
    mapField,
  };
};
