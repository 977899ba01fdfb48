import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters, useListName } from '../../hooks';

/** @returns {import('../../exporter/resultFiles').ResultExport} With the list's current name. */
export const useExportSource = (session, results, removedRows) => {
  const { t } = useTranslation('results');
  const formatters = useFormatters();
  const listName = useListName(session);
  return useMemo(
    () => ({ session: { ...session, listName }, results, removedRows, t, formatters }),
    [session, listName, results, removedRows, t, formatters]
  );
};
