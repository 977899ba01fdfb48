import { useCallback, useState } from 'react';

import { guessCountColumns, planCounts } from '../../exporter/counts';
import { useAsyncData } from '../../hooks';
import { createTable, findDefaultTable } from '../../importer';

/**
 * Holds the sheet and the columns that the user confirms. `plan` is the `CountPlan` for exactly
 * those, so it is `null` while a column is open or the next plan loads.
 */
export const useCountPlan = (source, check) => {
  const guessChoices = table => ({ table, columns: guessCountColumns(table, check) });
  const [choices, setChoices] = useState(() => guessChoices(findDefaultTable(source.sheets)));
  const { table, columns } = choices;
  const isComplete = Boolean(columns.product && columns.count);

  const loadPlan = useCallback(
    async options => {
      const plan = isComplete
        ? await planCounts(choices.table, choices.columns, check, options)
        : null;
      return { plan, choices, check };
    },
    [choices, check, isComplete]
  );
  const { data, error, progress } = useAsyncData(loadPlan);

  // One column cannot have two roles: the counts would replace the products' codes.
  const chooseColumn = (role, header) => {
    const otherEntries = Object.entries(columns).map(([key, value]) => [
      key,
      value === header ? null : value,
    ]);
    setChoices({ table, columns: { ...Object.fromEntries(otherEntries), [role]: header } });
  };

  return {
    table,
    columns,
    isComplete,
    plan: data?.choices === choices && data.check === check ? data.plan : null,
    error,
    progress,
    chooseColumn,
    chooseSheet: sheet => setChoices(guessChoices(createTable(sheet))),
  };
};
