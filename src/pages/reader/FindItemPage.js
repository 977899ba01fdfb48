import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { connectLastReader } from '../../actions/readerActions';
import {
  useAsyncData,
  useFormatters,
  useHasScanAccess,
  useScanSnapshot,
  useServices,
} from '../../hooks';
import { filterByScope } from '../../queries/rollUps';
import { orderForSearch } from '../../queries/searchOrder';
import { Button, EmptyState, ErrorState, LoadingState, Page, PageHeader } from '../../widgets';
import { ReaderChip } from '../../widgets/reader';
import { ItemFinder } from './find/ItemFinder';
import { useSearchPower } from './find/useSearchPower';

/** Returns the first item after `index` that is neither noted nor in `foundEpcs`. It wraps round. */
const findNextItem = (items, index, foundEpcs) => {
  for (let offset = 1; offset < items.length; offset += 1) {
    const item = items[(index + offset) % items.length];
    if (!item.note && !foundEpcs.includes(item.epc)) return item;
  }
  return null;
};

/** Route parameters: `sessionId`, the first `epc`, and the `scope` of Results that Next keeps to. */
export const FindItemPage = ({ route, navigation }) => {
  const { sessionId, epc: firstEpc, scope } = route.params;
  const { t } = useTranslation('find');
  const dispatch = useDispatch();
  const { formatFilterValue } = useFormatters();
  const hasAccess = useHasScanAccess();
  const power = useSearchPower();
  const { resultRepository, scanner } = useServices();
  const isOpen = useScanSnapshot(({ session }) => session?.id === sessionId);
  const owner = isOpen ? scanner : resultRepository;
  // The items load once, so that each keeps its position while others are marked as found.
  const loadItems = useCallback(
    async options => {
      const missingItems = await owner.listMissingItems(sessionId);
      return orderForSearch(filterByScope(missingItems, scope), firstEpc, options);
    },
    [firstEpc, owner, scope, sessionId]
  );
  const { data: items, error, reload } = useAsyncData(loadItems);
  const [epc, setEpc] = useState(firstEpc);
  const [foundEpcs, setFoundEpcs] = useState([]);
  const index = items?.findIndex(item => item.epc === epc) ?? -1;

  useEffect(() => {
    if (hasAccess) dispatch(connectLastReader());
  }, [dispatch, hasAccess]);

  if (index === -1) {
    return (
      <Page header={<PageHeader title={t('title')} />}>
        {error ? <ErrorState error={error} onRetry={reload} /> : null}
        {items ? (
          <EmptyState
            icon="check-circle"
            tone="matched"
            title={t('notMissing.title')}
            message={t('notMissing.message')}
          >
            <Button label={t('notMissing.action')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : null}
        {error || items ? null : <LoadingState />}
      </Page>
    );
  }

  const markFound = async readSummary => {
    await owner.markFound(sessionId, { epc, ...readSummary });
    setFoundEpcs(current => [...current, epc]);
  };

  const undoFound = async () => {
    await owner.undoFound(sessionId, epc);
    setFoundEpcs(current => current.filter(foundEpc => foundEpc !== epc));
  };

  const progress =
    foundEpcs.length > 0
      ? t('progress', {
          foundCount: foundEpcs.length,
          missingCount: items.length - foundEpcs.length,
        })
      : t('position', { itemNumber: index + 1, itemCount: items.length });
  const subtitle = scope ? `${progress} · ${formatFilterValue(scope.value)}` : progress;
  const nextItem = findNextItem(items, index, foundEpcs);

  return (
    <ItemFinder
      key={epc}
      header={<PageHeader title={t('title')} subtitle={subtitle} status={<ReaderChip />} />}
      item={items[index]}
      power={power}
      isFound={foundEpcs.includes(epc)}
      onMarkFound={markFound}
      onUndo={undoFound}
      onNext={nextItem ? () => setEpc(nextItem.epc) : null}
    />
  );
};
