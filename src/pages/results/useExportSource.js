import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters, useListName } from '../../hooks';
import { useCountedBy } from './useCountedBy';

/** @returns {import('../../exporter/resultFiles').ResultExport} With the current names of the list and of who counted. */
export const useExportSource = (session, results, removedRows) => {
  const { t } = useTranslation('results');
  const formatters = useFormatters();
  const listName = useListName(session);
  const countedBy = useCountedBy(session);
  return useMemo(
    () => ({ session: { ...session, listName, countedBy }, results, removedRows, t, formatters }),
    [session, listName, countedBy, results, removedRows, t, formatters]
  );
};
