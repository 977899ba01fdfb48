import { useCallback, useState } from 'react';

import { useAsyncData } from '../../hooks';
import {
  guessMapping,
  listHeaders,
  listUnmappedFields,
  restoreMapping,
  validateTable,
} from '../../importer';

/**
 * Holds the choices of the Column mapping page, and validates `table` after each change. They start
 * from those of `list`, if there is one. `version` is `null` until the choices can be saved.
 */
export const useMappingForm = ({ source, table }, list) => {
  const [initialOptions] = useState(() => {
    const headers = listHeaders(table);
    return {
      mapping: list ? restoreMapping(list.mapping, headers) : guessMapping(headers),
      skipZeroQty: list?.importOptions.skipZeroQty ?? false,
    };
  });
  const [options, setOptions] = useState(initialOptions);

  const validation = useAsyncData(
    useCallback(
      async taskOptions =>
        listUnmappedFields(options.mapping).length === 0
          ? { options, result: await validateTable(table, options, taskOptions) }
          : null,
      [table, options]
    )
  );
  const result = validation.data?.result ?? null;
  const canSave = validation.data?.options === options && result.items.length > 0;

  const mapField = (field, header) => {
    const entries = Object.entries({ ...options.mapping, [field]: header });
    setOptions({ ...options, mapping: Object.fromEntries(entries.filter(([, value]) => value)) });
  };

  return {
    ...options,
    result,
    hasChanges: options !== initialOptions,
    error: validation.error,
    progress: validation.isLoading ? validation.progress : null,
    version: canSave ? { source, table, ...options, result } : null,
    mapField,
    setSkipZeroQty: skipZeroQty => setOptions({ ...options, skipZeroQty }),
  };
};
