import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isWholeFile } from '../../domain/filter';
import { hasSeveralLocations, listExpectedLocations } from '../../domain/locationProgress';
import { useFormatters, useListName } from '../../hooks';
import { ROUTE } from '../../navigation/routes';
import { AuditLabel, Button, ItemTable, Page, PageHeader, SectionHeader } from '../../widgets';
import { ReaderChip } from '../../widgets/reader';
import { CategoryCounters } from './CategoryCounters';
import { FinishButton } from './FinishButton';
import { LocationRow } from './LocationRow';
import { NoTagsCard } from './NoTagsCard';
import { ProgressPanel } from './ProgressPanel';
import { RecentTagRow } from './RecentTagRow';
import { ScanBanners } from './ScanBanners';
import { ScanButton } from './ScanButton';
import { ScanFaults } from './ScanFaults';
import { ScanToolbar } from './ScanToolbar';
import { useReaderControl } from './useReaderControl';

// Every row can be new on each update, so the table mounts little more than the visible ones.
const TABLE_WINDOW_SIZE = 2;
// Mounting more rows in one task would stall the screen as the first tags arrive.
const TABLE_BATCH_SIZE = 3;

const renderTag = result => <RecentTagRow {...result} />;
const renderLocation = ({ location, counts }) => <LocationRow location={location} {...counts} />;
// Updating a mounted row costs less than mounting one for each new tag.
const getIndexKey = (row, index) => String(index);

const shouldSkipRender = (previousProps, { isFocused }) => !isFocused;

/** The open session. It skips progress updates while a live list covers it. */
export const ScanView = memo(({ snapshot: { session, recentResults, locations, readRate } }) => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const { formatAuditLabel } = useFormatters();
  const [isByLocation, setIsByLocation] = useState(false);
  const { id: sessionId, counts, filter } = session;
  const listName = useListName(session);
  useReaderControl();

  const openLiveTags = useCallback(
    category => navigation.navigate(ROUTE.LIVE_TAGS, { sessionId, category }),
    [navigation, sessionId]
  );

  // React renders deferred rows after the counters, in slices that a press can interrupt.
  const { rows, renderRow } = useDeferredValue(
    isByLocation
      ? { rows: listExpectedLocations(locations), renderRow: renderLocation }
      : { rows: recentResults, renderRow: renderTag }
  );

  const tableHeader = (
    <>
      <ScanBanners session={session} />
      <AuditLabel filter={filter} />
      <ProgressPanel session={session} readRate={readRate} />
      <CategoryCounters counts={counts} onSelect={openLiveTags} />
      <ScanToolbar sessionId={sessionId} />
      <SectionHeader title={t(isByLocation ? 'locations.title' : 'recentTags.title')}>
        {hasSeveralLocations(locations) ? (
          <Button
            isCompact
            variant="text"
            label={t(isByLocation ? 'recentTags.show' : 'locations.show')}
            onPress={() => setIsByLocation(!isByLocation)}
          />
        ) : null}
      </SectionHeader>
    </>
  );

  return (
    <Page
      isScrollable={false}
      header={
        <PageHeader
          title={listName}
          subtitle={isWholeFile(filter) ? formatAuditLabel(filter) : null}
          status={<ReaderChip />}
        />
      }
      primaryAction={<ScanButton />}
      secondaryAction={<FinishButton session={session} locations={locations} />}
    >
      <ScanFaults />
      <ItemTable
        rows={rows}
        renderRow={renderRow}
        getRowKey={getIndexKey}
        header={tableHeader}
        emptyState={<NoTagsCard />}
        windowSize={TABLE_WINDOW_SIZE}
        initialNumToRender={TABLE_BATCH_SIZE}
        maxToRenderPerBatch={TABLE_BATCH_SIZE}
      />
    </Page>
  );
}, shouldSkipRender);
