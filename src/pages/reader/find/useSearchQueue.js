import { useMemo, useState } from 'react';

import { getRowCount, isProductRow } from '../../../domain/products';
import { sumBy } from '../../../domain/sumBy';
import { isExplained } from '../../../domain/tagNotes';

/**
 * Walks through missing `items` from `firstEpc`, one find at a time. A product stays in the queue
 * until its shortfall is found or explained. Each item keeps its position meanwhile.
 *
 * @param {?{ items: object[], readEpcs: string[] }} data
 */
export const useSearchQueue = (data, firstEpc) => {
  // `foundEpc` is the tag that was marked in this step.
  const [step, setStep] = useState({ number: 0, epc: firstEpc, foundEpc: null });
  const [earlierFinds, setEarlierFinds] = useState([]);
  const countedEpcs = useMemo(
    () => new Set(data?.readEpcs.concat(earlierFinds.map(find => find.foundEpc))),
    [data, earlierFinds]
  );
  const missingCount = useMemo(() => sumBy(data?.items ?? [], getRowCount), [data]);

  const index = data?.items.findIndex(item => item.epc === step.epc) ?? -1;
  if (index === -1) return null;

  const { items } = data;
  const finds = step.foundEpc ? [...earlierFinds, step] : earlierFinds;
  const countRemaining = item =>
    getRowCount(item) - finds.filter(({ epc }) => epc === item.epc).length;
  const isPending = item =>
    countRemaining(item) > 0 && !isExplained({ ...item, qty: countRemaining(item) });

  const findNextItem = () => {
    for (let offset = step.foundEpc ? 0 : 1; offset < items.length; offset += 1) {
      const item = items[(index + offset) % items.length];
      if (isPending(item)) return item;
    }
    return null;
  };
  const nextItem = findNextItem();
  const moveToNext = () => {
    setEarlierFinds(finds);
    setStep({ number: step.number + 1, epc: nextItem.epc, foundEpc: null });
  };

  const item = items[index];
  const isProduct = isProductRow(item);
  return {
    step,
    item: isProduct ? { ...item, qty: countRemaining(item) } : item,
    countedEpcs: isProduct ? countedEpcs : null,
    position: { itemNumber: index + 1, itemCount: items.length },
    progress: { foundCount: finds.length, missingCount: missingCount - finds.length },
    isItemNext: nextItem === item,
    moveToNext: nextItem ? moveToNext : null,
    setFoundEpc: foundEpc =>
      setStep(current => (current.number === step.number ? { ...current, foundEpc } : current)),
  };
};
