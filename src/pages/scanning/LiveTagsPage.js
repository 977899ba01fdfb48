import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY } from '../../domain/classification';
import { getTextContext } from '../../domain/tagEncoding';
import { useListName } from '../../hooks';
import {
  CATEGORY_ICONS,
  CategoryTabs,
  EmptyState,
  ItemTable,
  LoadingState,
  Page,
  PageHeader,
  SearchField,
} from '../../widgets';
import { ReaderChip } from '../../widgets/reader';
import { LiveTagRow } from './LiveTagRow';
import { ScanButton } from './ScanButton';
import { ScanFaults } from './ScanFaults';
import { useFindItem } from './useFindItem';
import { useLiveRows } from './useLiveRows';
import { useOpenSession } from './useOpenSession';

const NoRowsState = ({ category, context, count, query, isLoading }) => {
  const { t } = useTranslation('scanning');
  if (count > 0) {
    return query && !isLoading ? (
      <EmptyState
        icon="magnify"
        title={t('live.noMatch.title', { category: t(`common:category.${category}`) })}
        message={t('live.noMatch.message')}
      />
    ) : (
      <LoadingState />
    );
  }

  const tone = category === CATEGORY.MISSING ? CATEGORY.MATCHED : category;
  return (
    <EmptyState
      icon={CATEGORY_ICONS[tone]}
      tone={tone}
      title={t(`live.empty.${category}.title`)}
      message={t(`live.empty.${category}.message`, { context })}
    />
  );
};

const LiveTagsView = ({ snapshot, initialCategory }) => {
  const { t } = useTranslation('scanning');
  const [category, setCategory] = useState(initialCategory);
  const [query, setQuery] = useState('');
  const { readRate } = snapshot;
  const { id: sessionId, amountUnits, counts, status } = snapshot.session;
  const listName = useListName(snapshot.session);
  const context = getTextContext(snapshot.session);
  const count = counts[category];
  const rows = useLiveRows(sessionId, { category, count, query });
  const findItem = useFindItem(sessionId);

  const renderRow = useCallback(
    item => {
      const onFind = category === CATEGORY.MISSING ? () => findItem(item.epc) : null;
      return <LiveTagRow item={item} amountUnits={amountUnits} onFind={onFind} />;
    },
    [amountUnits, category, findItem]
  );

  return (
    <Page
      isScrollable={false}
      header={
        <PageHeader
          title={listName}
          subtitle={t(`panel.status.${status}`, { readRate })}
          status={<ReaderChip />}
        />
      }
      primaryAction={<ScanButton />}
    >
      <ScanFaults />
      <CategoryTabs counts={counts} category={category} onChange={setCategory} />
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('live.search', { context })}
      />
      <ItemTable
        key={category}
        rows={rows ?? []}
        renderRow={renderRow}
        emptyState={
          <NoRowsState
            category={category}
            context={context}
            count={count}
            query={query.trim()}
            isLoading={rows === null}
          />
        }
      />
    </Page>
  );
};

/** The tags behind a counter of the open session, which keeps scanning underneath. */
export const LiveTagsPage = ({ route: { params } }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const snapshot = useOpenSession(params.sessionId);

  useEffect(() => {
    if (isFocused && !snapshot) navigation.goBack();
  }, [isFocused, navigation, snapshot]);

  return snapshot ? (
    <LiveTagsView snapshot={snapshot} initialCategory={params.category} />
  ) : (
    <Page />
  );
};
