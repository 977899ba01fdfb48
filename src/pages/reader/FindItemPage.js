import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { connectLastReader, preserveReaderPower } from '../../actions/readerActions';
import { useAsyncData, useScanSnapshot, useServices } from '../../hooks';
import { Button, EmptyState, ErrorState, LoadingState, Page, PageHeader } from '../../widgets';
import { ReaderChip } from '../../widgets/reader';
import { ItemFinder } from './find/ItemFinder';

/** Returns the first item after `index` that is not in `foundEpcs`, wrapping round at the end. */
const findNextItem = (items, index, foundEpcs) => {
  for (let offset = 1; offset < items.length; offset += 1) {
    const item = items[(index + offset) % items.length];
    if (!foundEpcs.includes(item.epc)) return item;
  }
  return null;
};

export const FindItemPage = ({ route, navigation }) => {
  const { sessionId, epc } = route.params;
  const { t } = useTranslation('find');
  const dispatch = useDispatch();
  const { resultRepository, scanner } = useServices();
  const isOpen = useScanSnapshot(({ session }) => session?.id === sessionId);
  const owner = isOpen ? scanner : resultRepository;
  // The items load once, so that each keeps its position while others are marked as found.
  const loadItems = useCallback(() => owner.listMissingItems(sessionId), [owner, sessionId]);
  const { data: items, error, reload } = useAsyncData(loadItems);
  const [foundEpcs, setFoundEpcs] = useState([]);
  const index = items?.findIndex(item => item.epc === epc) ?? -1;

  useEffect(() => {
    dispatch(connectLastReader());
  }, [dispatch]);

  // A search ends at low power, at which the next sweep would miss most tags.
  useEffect(() => dispatch(preserveReaderPower()), [dispatch]);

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

  const subtitle =
    foundEpcs.length > 0
      ? t('progress', {
          foundCount: foundEpcs.length,
          missingCount: items.length - foundEpcs.length,
        })
      : t('position', { itemNumber: index + 1, itemCount: items.length });
  const nextItem = findNextItem(items, index, foundEpcs);

  return (
    <ItemFinder
      key={epc}
      header={<PageHeader title={t('title')} subtitle={subtitle} status={<ReaderChip />} />}
      item={items[index]}
      isFound={foundEpcs.includes(epc)}
      onMarkFound={markFound}
      onUndo={undoFound}
      onNext={nextItem ? () => navigation.setParams({ epc: nextItem.epc }) : null}
    />
  );
};
