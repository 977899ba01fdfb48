import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { connectLastReader } from '../../actions/readerActions';
import { isProductRow } from '../../domain/products';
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
import { useSearchQueue } from './find/useSearchQueue';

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
      const items = await orderForSearch(filterByScope(missingItems, scope), firstEpc, options);
      return {
        items,
        readEpcs: items.some(isProductRow) ? await owner.listReadEpcs(sessionId) : [],
      };
    },
    [firstEpc, owner, scope, sessionId]
  );
  const { data, error, reload } = useAsyncData(loadItems);
  const queue = useSearchQueue(data, firstEpc);

  useEffect(() => {
    if (hasAccess) dispatch(connectLastReader());
  }, [dispatch, hasAccess]);

  if (!queue) {
    return (
      <Page header={<PageHeader title={t('title')} />}>
        {error ? <ErrorState error={error} onRetry={reload} /> : null}
        {data ? (
          <EmptyState
            icon="check-circle"
            tone="matched"
            title={t('notMissing.title')}
            message={t('notMissing.message')}
          >
            <Button label={t('notMissing.action')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : null}
        {error || data ? null : <LoadingState />}
      </Page>
    );
  }

  const { step, progress } = queue;
  const markFound = async find => {
    await owner.markFound(sessionId, find);
    queue.setFoundEpc(find.epc);
  };

  const undoFound = async () => {
    await owner.undoFound(sessionId, step.foundEpc);
    queue.setFoundEpc(null);
  };

  const context = queue.countedEpcs ? 'product' : undefined;
  const status =
    progress.foundCount > 0
      ? t('progress', progress)
      : t('position', { ...queue.position, context });
  const subtitle = scope ? `${status} · ${formatFilterValue(scope.value)}` : status;

  return (
    <ItemFinder
      key={step.number}
      header={<PageHeader title={t('title')} subtitle={subtitle} status={<ReaderChip />} />}
      item={queue.item}
      countedEpcs={queue.countedEpcs}
      power={power}
      isFound={step.foundEpc !== null}
      nextLabel={t(queue.isItemNext ? 'nextUnit' : 'nextItem')}
      onMarkFound={markFound}
      onUndo={undoFound}
      onNext={queue.moveToNext}
    />
  );
};
